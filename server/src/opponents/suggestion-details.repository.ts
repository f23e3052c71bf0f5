import type { MatchResult, Sport } from '@outdo/domain';
import sql from 'sql-template-tag';
import { matchAnyOf } from '../common/array.sql';
import type { Database } from '../common/database';
import { isRecordVisibleTo } from '../common/visibility.sql';
import type { UserSummaryRow } from '../users/user.sql';

export interface RecentResultRow {
  result: MatchResult;
  /** The opponents in this match whom the viewer follows. */
  followedOpponentIds: string[] | null;
}

export interface SuggestionDetailsRow extends UserSummaryRow {
  cityName: string;
  /** The last five rated matches that the viewer may see, oldest first. */
  recentResults: RecentResultRow[];
  lastPlayedAt: Date | null;
  commonFolloweeCount: number;
}

type ResultColumns = Pick<SuggestionDetailsRow, 'recentResults' | 'lastPlayedAt'>;

/**
 * Loads what the cards show beyond the search table, from records that the viewer may see.
 *
 * A rated match is always confirmed and verified, so `isResultVisibleTo` reduces to its test of the
 * participants. Making that test here, in the pass that finds followed opponents, halves the lookups.
 */
export async function listSuggestionDetails(
  database: Database,
  viewerId: string,
  sport: Sport,
  userIds: string[],
): Promise<SuggestionDetailsRow[]> {
  // `IS TRUE` makes PostgreSQL hash the viewer's followees once, instead of joining them for every athlete.
  const followeeIds = sql`(SELECT followee_id FROM follows WHERE follower_id = ${viewerId})`;
  const users = sql`
      SELECT id, display_name, avatar_media_id, city_id,
        ${isRecordVisibleTo(viewerId, 'users', 'users.default_visibility')} IS TRUE AS has_visible_records
      FROM users WHERE id = ${matchAnyOf(userIds)} OFFSET 0`;

  const selectProfiles = sql`
    SELECT u.id, u.display_name, u.avatar_media_id, (SELECT name FROM cities WHERE id = u.city_id) AS city_name,
      (SELECT count(*) FROM follows f
        WHERE u.has_visible_records AND f.follower_id = u.id AND (f.followee_id IN ${followeeIds}) IS TRUE
      ) AS common_followee_count
    FROM (${users}) u`;

  const selectResults = sql`
    SELECT u.id, coalesce(recent.results, '[]') AS recent_results, recent.last_played_at
    FROM (${users}) u
    CROSS JOIN LATERAL (
      SELECT json_agg(json_build_object('result', result, 'followedOpponentIds', followed_opponent_ids) ORDER BY id) AS results,
        max(played_at) AS last_played_at
      FROM (
        SELECT change.id, change.result, change.played_at, others.followed_opponent_ids
        FROM rating_changes change CROSS JOIN LATERAL (
          SELECT bool_or(other.id = ${viewerId}) AS includes_viewer,
            bool_and(${isRecordVisibleTo(viewerId, 'other', 'other.default_visibility')} IS TRUE) AS are_visible,
            array_agg(other.id) FILTER (WHERE p.team_index <> change.team_index AND other.id IN ${followeeIds})
              AS followed_opponent_ids
          FROM match_participants p JOIN users other ON other.id = p.user_id
          WHERE p.match_id = change.match_id AND p.user_id <> u.id) others
        WHERE change.user_id = u.id AND change.sport = ${sport}
          AND (others.includes_viewer OR (u.has_visible_records AND others.are_visible IS NOT FALSE))
        ORDER BY change.id DESC LIMIT 5) last_five) recent`;

  // The two statements are independent, so they run on two connections at once.
  const [profiles, results] = await Promise.all([
    database.queryRows<Omit<SuggestionDetailsRow, keyof ResultColumns>>(selectProfiles),
    database.queryRows<ResultColumns & { id: string }>(selectResults),
  ]);
  return profiles.flatMap((profile) => {
    const resultColumns = results.find(({ id }) => id === profile.id);
    return resultColumns ? { ...profile, ...resultColumns } : [];
  });
}
