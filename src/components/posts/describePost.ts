import { formatDuration, formatKilometres, SPORT_CATALOGUE } from '@outdo/domain';
import type { Post } from '../../models/post.model';
import { formatTimeAgo } from '../../utils/dates';
import { formatScoreLine } from '../../utils/matchText';

/** "Run · 35 min ago", or "Tennis · confirmed · 2 h ago". */
export function describePost({ activity, match, challenge, createdAt }: Post): string {
  const sport = (activity ?? match)?.sport;
  const parts = [
    sport && SPORT_CATALOGUE[sport].label,
    match?.isVerified && 'confirmed',
    challenge && 'Challenge',
    formatTimeAgo(createdAt),
  ];
  return parts.filter(Boolean).join(' · ');
}

function describeAttachment({ activity, match, challenge, authorId }: Post): string | undefined {
  if (activity) {
    return `${activity.title}: ${formatKilometres(activity.distanceM, 2)} km in ${formatDuration(activity.movingS)}`;
  }
  if (match)
    return `${SPORT_CATALOGUE[match.sport].label}: ${formatScoreLine(match, match.findTeamIndex(authorId))}`;
  return challenge?.title;
}

/** The link opens the post in the app, for those who may see it. */
export function createShareMessage(post: Post, serverUrl: string): string {
  const link = `${serverUrl}/open?path=${encodeURIComponent(`/posts/${post.id}`)}`;
  return [`${post.author.displayName} on Outdo`, post.text, describeAttachment(post), link]
    .filter(Boolean)
    .join('\n');
}
