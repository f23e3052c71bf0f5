import { DAY_MS, type Evenness, LEVEL_LABELS, type Sport } from '@outdo/domain';
import type { MatchRecord, OpponentSuggestion } from '../../models/opponent.model';

const ACTIVITY_VERBS: Partial<Record<Sport, string>> = {
  run: 'ran',
  ride: 'rode',
  swimming: 'swam',
  boxing: 'boxed',
};

export const EVENNESS_LABELS: Record<Evenness, string> = {
  even: 'Even match',
  stronger: 'A step up',
  weaker: 'You have the edge',
};

/** "Intermediate · Lisbon · played this week" */
export function describeSuggestion(
  sport: Sport,
  { level, cityName, lastActiveAt }: OpponentSuggestion,
): string {
  return [LEVEL_LABELS[level], cityName, lastActiveAt && describeLastActivity(sport, lastActiveAt)]
    .filter(Boolean)
    .join(' · ');
}

function describeLastActivity(sport: Sport, lastActiveAt: Date): string | undefined {
  const verb = ACTIVITY_VERBS[sport] ?? 'played';
  const dayCount = (Date.now() - lastActiveAt.getTime()) / DAY_MS;
  if (dayCount <= 7) return `${verb} this week`;
  return dayCount <= 30 ? `${verb} recently` : undefined;
}

/** "2–1" from the side of the other athlete, with the draws in the middle if there are any. */
export function formatRecordAgainstViewer({ winCount, drawCount, lossCount }: MatchRecord): string {
  return (drawCount > 0 ? [lossCount, drawCount, winCount] : [lossCount, winCount]).join('–');
}
