import sql, { type Sql } from 'sql-template-tag';
import { type ActivitySummaryRow, selectActivitySummary } from '../activities/activity.sql';
import { isChallengeVisibleTo } from '../challenges/challenge.sql';
import { isRecordVisibleTo } from '../common/visibility.sql';
import { isResultVisibleTo } from '../matches/match.sql';
import { type MediaRow, selectMedia } from '../media/media.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { Post } from './entities/post.entity';

// These fragments read the post as `p`, and its author's row of `users` as `author`.
// Each scalar subquery is one lookup by key; PostgreSQL could plan an EXISTS as a hash of the whole table.

export interface PostRow extends Post {
  author: UserSummaryRow;
  media: MediaRow[];
  activity: ActivitySummaryRow | null;
  isLiked: boolean;
}

export function selectPostColumns(viewerId: string): Sql {
  return sql`p.*, ${selectUserSummary('author')} AS author,
    (SELECT coalesce(json_agg(${selectMedia('m')} ORDER BY link.sort_index), '[]')
      FROM post_media link JOIN media m ON m.id = link.media_id WHERE link.post_id = p.id) AS media,
    (SELECT ${selectActivitySummary(viewerId, 'a')} FROM activities a WHERE a.id = p.activity_id) AS activity,
    (SELECT true FROM likes WHERE post_id = p.id AND user_id = ${viewerId}) IS NOT NULL AS is_liked`;
}

/** Null when the attachment was deleted. An attached activity always belongs to the author. */
function isAttachmentVisibleTo(viewerId: string): Sql {
  return sql`CASE p.attachment_type
    WHEN 'activity' THEN (
      SELECT ${isRecordVisibleTo(viewerId, 'author', 'a.visibility')} FROM activities a WHERE a.id = p.activity_id)
    WHEN 'match' THEN (SELECT ${isResultVisibleTo(viewerId, 'm')} FROM matches m WHERE m.id = p.match_id)
    WHEN 'challenge' THEN (
      SELECT ${isChallengeVisibleTo(viewerId, 'challenge')} FROM challenges challenge WHERE challenge.id = p.challenge_id)
    ELSE true END`;
}

/** True for the author, and for a viewer who may see both the post and its attachment as they are now. */
export function isPostVisibleTo(viewerId: string): Sql {
  return sql`(p.author_id = ${viewerId} OR (
    ${isRecordVisibleTo(viewerId, 'author', 'p.visibility')} AND ${isAttachmentVisibleTo(viewerId)}))`;
}

/** Like `isPostVisibleTo`, but a private activity keeps the post out of its author's own feed too. */
export function isInFeedOf(viewerId: string): Sql {
  return sql`(${isPostVisibleTo(viewerId)} AND (p.author_id <> ${viewerId}
    OR (SELECT visibility FROM activities WHERE id = p.activity_id) IS DISTINCT FROM 'private'))`;
}
