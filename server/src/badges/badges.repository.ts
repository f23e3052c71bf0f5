import type { BadgeMetricValue } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import { isRecordVisibleTo } from '../common/visibility.sql';
import { isResultVisibleTo } from '../matches/match.sql';

/** Aggregates the user's activities and results that count and that the viewer may see. */
export function listMetricValues(
  executor: Executor,
  viewerId: string,
  userId: string,
): Promise<BadgeMetricValue[]> {
  return executor.queryRows(sql`
    SELECT a.sport, unnest(ARRAY['activityCount', 'totalDistanceM', 'longestDistanceM', 'totalElevGainM']) AS metric,
      unnest(ARRAY[count(*), sum(a.distance_m), max(a.distance_m), coalesce(sum(a.elev_gain_m), 0)]) AS value
    FROM activities a JOIN users owner ON owner.id = a.user_id
    WHERE a.user_id = ${userId} AND a.exclusion_reason IS NULL AND ${isRecordVisibleTo(viewerId, 'owner', 'a.visibility')}
    GROUP BY a.sport
    UNION ALL
    SELECT m.sport, unnest(ARRAY['matchCount', 'winCount']),
      unnest(ARRAY[count(*), count(*) FILTER (WHERE participant.result = 'win')])
    FROM match_participants participant JOIN matches m ON m.id = participant.match_id
    WHERE participant.user_id = ${userId} AND participant.result IS NOT NULL AND ${isResultVisibleTo(viewerId, 'm')}
    GROUP BY m.sport`);
}

/** Returns the unlock times by badge id, or undefined if the user's default visibility excludes the viewer. */
export async function findVisibleUnlocks(
  executor: Executor,
  viewerId: string,
  userId: string,
): Promise<Map<string, Date> | undefined> {
  const rows = await executor.queryRows<{ badgeId: string | null; unlockedAt: Date }>(sql`
    SELECT unlock.badge_id, unlock.unlocked_at FROM users u LEFT JOIN user_badges unlock ON unlock.user_id = u.id
    WHERE u.id = ${userId} AND ${isRecordVisibleTo(viewerId, 'u', 'u.default_visibility')}`);
  if (rows.length === 0) return undefined;
  return new Map(rows.flatMap(({ badgeId, unlockedAt }) => (badgeId ? [[badgeId, unlockedAt]] : [])));
}

/** Returns the ids of the badges that were still locked. */
export async function insertUnlocks(
  executor: Executor,
  userId: string,
  badgeIds: string[],
  unlockedAt: Date,
): Promise<string[]> {
  const rows = await executor.queryRows<{ badgeId: string }>(sql`
    INSERT INTO user_badges (user_id, badge_id, unlocked_at)
    SELECT id, unnest(${badgeIds}::text[]), ${unlockedAt} FROM users WHERE id = ${userId} AND deleted_at IS NULL
    ON CONFLICT DO NOTHING RETURNING badge_id`);
  return rows.map(({ badgeId }) => badgeId);
}
