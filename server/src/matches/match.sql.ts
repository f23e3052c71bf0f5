import type { Level } from '@outdo/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { isNotBlocked, isRecordVisibleTo } from '../common/visibility.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { Match } from './entities/match.entity';

export interface ParticipantRow {
  /** Null for a deleted account. */
  user: UserSummaryRow | null;
  teamIndex: number;
  hasAccepted: boolean;
  hasSubmitted: boolean;
  isWithheld: boolean;
  /** The invitation is withheld, and a block exists between this participant and the viewer. */
  isHiddenFromViewer: boolean;
  cityId: number | null;
}

export interface MatchRow extends Match {
  participants: ParticipantRow[];
  venue: { id: string; name: string } | null;
  /** The venue's time zone, or else that of `cityId`. */
  timeZone: string;
  /** The viewer's level in the sport. Read only while the match is listed. */
  viewerLevel: Level | null;
  isViewerRemoved: boolean;
}

/** The columns of `MatchRow`, for the row of `matches` under `matchAlias`. A job has no viewer. */
export function selectMatchColumns(viewerId: string | null, matchAlias: string): Sql {
  const match = raw(matchAlias);
  const isHiddenFromViewer = viewerId
    ? sql`member.is_withheld AND NOT (${isNotBlocked(viewerId, 'member.user_id')})`
    : sql`false`;
  return sql`${match}.*,
    (SELECT coalesce(json_agg(json_build_object('teamIndex', member.team_index, 'hasAccepted', member.has_accepted,
        'hasSubmitted', member.has_submitted, 'isWithheld', member.is_withheld,
        'isHiddenFromViewer', ${isHiddenFromViewer}, 'cityId', member.city_id,
        'user', (SELECT ${selectUserSummary('member_user')} FROM users member_user WHERE member_user.id = member.user_id))
      ORDER BY member.id), '[]') FROM match_participants member WHERE member.match_id = ${match}.id) AS participants,
    (SELECT json_build_object('id', id, 'name', name) FROM venues WHERE id = ${match}.venue_id) AS venue,
    coalesce((SELECT time_zone FROM venues WHERE id = ${match}.venue_id),
      (SELECT time_zone FROM cities WHERE id = ${match}.city_id), 'UTC') AS time_zone,
    (SELECT level FROM user_sports
      WHERE ${match}.is_listed AND user_id = ${viewerId} AND sport = ${match}.sport) AS viewer_level,
    (${match}.is_listed AND EXISTS (SELECT FROM match_removals
      WHERE match_id = ${match}.id AND user_id = ${viewerId})) AS is_viewer_removed`;
}

// OFFSET 0 keeps the subquery correlated. PostgreSQL may otherwise hash every match of the user.
export function hasMatchParticipant(userId: string, matchAlias: string): Sql {
  return sql`EXISTS (SELECT FROM match_participants own_member
    WHERE own_member.match_id = ${raw(matchAlias)}.id AND own_member.user_id = ${userId} OFFSET 0)`;
}

/**
 * True when the match under `matchAlias` is confirmed and the viewer may see its result: as a participant,
 * or because it is verified and the default visibility of every participant includes the viewer.
 */
export function isResultVisibleTo(viewerId: string, matchAlias: string): Sql {
  const match = raw(matchAlias);
  return sql`(${match}.state = 'confirmed' AND (${hasMatchParticipant(viewerId, matchAlias)} OR (
    ${match}.is_verified AND NOT EXISTS (
      SELECT FROM match_participants member JOIN users member_user ON member_user.id = member.user_id
      WHERE member.match_id = ${match}.id
        AND ${isRecordVisibleTo(viewerId, 'member_user', 'member_user.default_visibility')} IS NOT TRUE OFFSET 0))))`;
}

export function hasNoBlockedParticipant(viewerId: string, matchAlias: string): Sql {
  return sql`NOT EXISTS (SELECT FROM match_participants member
    WHERE member.match_id = ${raw(matchAlias)}.id AND NOT (${isNotBlocked(viewerId, 'member.user_id')}) OFFSET 0)`;
}

/** True for a participant whose invitation is not withheld, for a public match without a result, and for a visible result. */
export function isMatchVisibleTo(viewerId: string, matchAlias: string): Sql {
  const match = raw(matchAlias);
  return sql`(EXISTS (SELECT FROM match_participants
      WHERE match_id = ${match}.id AND user_id = ${viewerId} AND NOT is_withheld OFFSET 0)
    OR (${match}.access = 'public' AND ${match}.submitted_at IS NULL AND ${hasNoBlockedParticipant(viewerId, matchAlias)})
    OR ${isResultVisibleTo(viewerId, matchAlias)})`;
}
