import { BADGES, SPORT_CATALOGUE } from '@outdo/domain';
import escapeHtml from 'escape-html';
import { NotFoundError } from '../common/errors';

/** Returns an SVG hexagon with the badge's name and sport. */
export function renderBadgeIcon(badgeId: string): string {
  const badge = BADGES.find(({ id }) => id === badgeId);
  if (!badge) throw new NotFoundError('badge', badgeId);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" font-family="sans-serif" text-anchor="middle">
<path d="M50 3 90.7 26.5V73.5L50 97 9.3 73.5V26.5Z" fill="#2E1A19" stroke="#FF6B3D" stroke-width="4"/>
<text x="50" y="50" font-size="9" font-weight="700" fill="#F4F4FB">${escapeHtml(badge.name)}</text>
<text x="50" y="63" font-size="7" fill="#FF6B3D">${SPORT_CATALOGUE[badge.sport].label}</text>
</svg>`;
}
