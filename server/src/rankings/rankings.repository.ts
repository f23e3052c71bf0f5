import type { MatchResult, Sport } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import type { City } from '../cities/entities/city.entity';

export type RankingCity = Pick<City, 'id' | 'timeZone'>;

/** One athlete's part of one ranking. `endDate` is exclusive. */
export interface SeasonScope {
  userId: string;
  sport: Sport;
  cityId: number;
  startDate: Date;
  endDate: Date;
}

/** Returns the city `cityId`, or without it the user's home city. */
export function findRankingCity(
  executor: Executor,
  userId: string,
  cityId?: number,
): Promise<RankingCity | undefined> {
  return executor.queryFirst(sql`
    SELECT id, time_zone FROM cities
    WHERE id = coalesce(${cityId ?? null}, (SELECT city_id FROM users WHERE id = ${userId}))`);
}

export async function listSeasonResults(executor: Executor, scope: SeasonScope): Promise<MatchResult[]> {
  const rows = await executor.queryRows<{ result: MatchResult }>(sql`
    SELECT p.result FROM match_participants p JOIN matches m ON m.id = p.match_id
    WHERE p.user_id = ${scope.userId} AND p.city_id = ${scope.cityId} AND m.sport = ${scope.sport} AND m.is_counted
      AND m.played_at >= ${scope.startDate} AND m.played_at < ${scope.endDate}`);
  return rows.map(({ result }) => result);
}

export function getSeasonDistance(
  executor: Executor,
  scope: SeasonScope,
): Promise<{ distanceM: number; activityCount: number }> {
  return executor.queryOne(sql`
    SELECT coalesce(sum(a.distance_m), 0) AS distance_m, count(*) AS activity_count
    FROM activities a JOIN activity_cities ac ON ac.activity_id = a.id
    WHERE a.user_id = ${scope.userId} AND ac.city_id = ${scope.cityId} AND a.sport = ${scope.sport}
      AND a.visibility = 'public' AND a.exclusion_reason IS NULL
      AND a.started_at >= ${scope.startDate} AND a.started_at < ${scope.endDate}`);
}

export async function insertActivityCity(
  executor: Executor,
  activityId: string,
  userId: string,
): Promise<void> {
  await executor.execute(sql`
    INSERT INTO activity_cities (activity_id, user_id, city_id)
    SELECT ${activityId}, id, city_id FROM users WHERE id = ${userId} AND city_id IS NOT NULL`);
}

export function findActivityCity(executor: Executor, activityId: string): Promise<RankingCity | undefined> {
  return executor.queryFirst(sql`
    SELECT c.id, c.time_zone FROM activity_cities ac JOIN cities c ON c.id = ac.city_id
    WHERE ac.activity_id = ${activityId}`);
}

/** Deletes the rows of those of `activityIds` that no longer exist. */
export async function deleteOrphanedActivityCities(executor: Executor, activityIds: string[]): Promise<void> {
  await executor.execute(sql`
    DELETE FROM activity_cities ac
    WHERE ac.activity_id = ANY (${activityIds}) AND NOT EXISTS (SELECT FROM activities WHERE id = ac.activity_id)`);
}
