import type { MatchResult, Sport } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import { isRecordVisibleTo } from '../common/visibility.sql';
import { isResultVisibleTo } from '../matches/match.sql';
import type { UserSummaryRow } from '../users/user.sql';

export interface SuggestionDetailsRow extends UserSummaryRow {
  cityName: string;
  recentResults: MatchResult[];
  lastPlayedAt: Date | null;
  followedOpponentCount: number;
  commonFolloweeCount: number;
}

/** Loads what the cards show beyond the search table, from records that the viewer may see. */
export function listSuggestionDetails(
  executor: Executor,
  viewerId: string,
  sport: Sport,
  userIds: string[],
): Promise<SuggestionDetailsRow[]> {
  // `IS TRUE` makes PostgreSQL hash the viewer's followees once, instead of joining them for every athlete.
  const followeeIds = sql`(SELECT followee_id FROM follows WHERE follower_id = ${viewerId})`;
  return executor.queryRows(sql`
    SELECT u.id, u.display_name, u.avatar_media_id, (SELECT name FROM cities WHERE id = u.city_id) AS city_name,
      coalesce(recent.results, '{}') AS recent_results, recent.last_played_at,
      (SELECT count(DISTINCT opponent.user_id)
        FROM unnest(recent.match_ids, recent.team_indexes) AS own (match_id, team_index)
        JOIN match_participants opponent ON opponent.match_id = own.match_id AND opponent.team_index <> own.team_index
        WHERE (opponent.user_id IN ${followeeIds}) IS TRUE) AS followed_opponent_count,
      CASE WHEN ${isRecordVisibleTo(viewerId, 'u', 'u.default_visibility')} THEN
        (SELECT count(*) FROM follows f WHERE f.follower_id = u.id AND (f.followee_id IN ${followeeIds}) IS TRUE)
        ELSE 0 END AS common_followee_count
    FROM users u CROSS JOIN LATERAL (
      SELECT array_agg(result ORDER BY id) AS results, max(played_at) AS last_played_at,
        array_agg(match_id) AS match_ids, array_agg(team_index) AS team_indexes
      FROM (SELECT * FROM rating_changes change
        WHERE change.user_id = u.id AND change.sport = ${sport}
          AND (SELECT ${isResultVisibleTo(viewerId, 'm')} FROM matches m WHERE m.id = change.match_id)
        ORDER BY change.id DESC LIMIT 5) last_five) recent
    WHERE u.id = ANY (${userIds})`);
}
