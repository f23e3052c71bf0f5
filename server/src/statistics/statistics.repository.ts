import { BEST_EFFORT_DISTANCES_M, type BestEffort, type Sport } from '@outdo/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { isRecordVisibleTo, isUserVisibleTo } from '../common/visibility.sql';
import { isResultVisibleTo } from '../matches/match.sql';
import type { PersonalBest, Totals } from './dto/statistics.dto';

/** The totals of a week, of a month, or of all time when both are null. */
interface TotalsRow {
  sport: Sport;
  week: string | null;
  month: string | null;
  totals: Totals;
  recentPaceSPerKm: number | null;
}

interface TotalsFilter {
  timeZone: string;
  /** The start dates, as YYYY-MM-DD, of the earliest periods to return. */
  firstWeek: string;
  firstMonth: string;
  recentPaceSince: Date;
}

function selectCountedActivities(viewerId: string, userId: string): Sql {
  return sql`SELECT a.id, a.sport, a.started_at, a.distance_m, a.moving_s, a.elev_gain_m
    FROM activities a JOIN users owner ON owner.id = a.user_id
    WHERE a.user_id = ${userId} AND a.exclusion_reason IS NULL AND ${isRecordVisibleTo(viewerId, 'owner', 'a.visibility')}`;
}

/** Returns undefined for a user whom the viewer cannot find, and UTC for one without a city. */
export function findLocalDate(
  executor: Executor,
  viewerId: string,
  userId: string,
  now: Date,
): Promise<{ timeZone: string; localDate: string } | undefined> {
  return executor.queryFirst(sql`
    SELECT coalesce(city.time_zone, 'UTC') AS time_zone,
      to_char(${now}::timestamptz AT TIME ZONE coalesce(city.time_zone, 'UTC'), 'YYYY-MM-DD') AS local_date
    FROM users u LEFT JOIN cities city ON city.id = u.city_id
    WHERE u.id = ${userId} AND ${isUserVisibleTo(viewerId, 'u')}`);
}

export function listTotals(
  executor: Executor,
  viewerId: string,
  userId: string,
  filter: TotalsFilter,
): Promise<TotalsRow[]> {
  const periodsStart = sql`(SELECT least(${filter.firstWeek}::date, ${filter.firstMonth}::date)::timestamp AT TIME ZONE ${filter.timeZone})`;
  const isRecent = sql`occurred_at >= ${filter.recentPaceSince}`;
  // Time zone arithmetic is the largest cost, so older records get no period and count only in the total.
  return executor.queryRows(sql`
    WITH records AS (
      SELECT sport, started_at AS occurred_at, distance_m, moving_s, elev_gain_m, NULL AS result
      FROM (${selectCountedActivities(viewerId, userId)}) counted
      UNION ALL
      SELECT m.sport, m.played_at, NULL, NULL, NULL, participant.result
      FROM match_participants participant JOIN matches m ON m.id = participant.match_id
      WHERE participant.user_id = ${userId} AND participant.result IS NOT NULL AND ${isResultVisibleTo(viewerId, 'm')}
    ), dated_records AS (
      SELECT *, date_trunc('week', local_time)::date AS week, date_trunc('month', local_time)::date AS month
      FROM (SELECT *, CASE WHEN occurred_at >= ${periodsStart} THEN occurred_at AT TIME ZONE ${filter.timeZone} END AS local_time
        FROM records OFFSET 0) local_records)
    SELECT sport, week, month,
      json_build_object('activityCount', count(distance_m), 'distanceM', round(coalesce(sum(distance_m), 0)),
        'movingS', coalesce(sum(moving_s), 0), 'elevGainM', round(coalesce(sum(elev_gain_m), 0)),
        'winCount', count(*) FILTER (WHERE result = 'win'), 'drawCount', count(*) FILTER (WHERE result = 'draw'),
        'lossCount', count(*) FILTER (WHERE result = 'loss')) AS totals,
      1000 * sum(moving_s) FILTER (WHERE ${isRecent}) / nullif(sum(distance_m) FILTER (WHERE ${isRecent}), 0) AS recent_pace_s_per_km
    FROM dated_records GROUP BY sport, GROUPING SETS ((), week, month)
    HAVING grouping(week, month) = 3 OR week >= ${filter.firstWeek} OR month >= ${filter.firstMonth}`);
}

/** Of equal values, the earliest holds the record. */
export function listPersonalBests(
  executor: Executor,
  viewerId: string,
  userId: string,
): Promise<(PersonalBest & { sport: Sport })[]> {
  const activities = selectCountedActivities(viewerId, userId);
  const standardDistances = Object.entries(BEST_EFFORT_DISTANCES_M).flatMap(([sport, distancesM]) =>
    distancesM.map((distanceM) => ({ sport, distanceM })),
  );
  const selectHighest = (kind: PersonalBest['kind'], column: string) => sql`
    SELECT DISTINCT ON (sport) ${kind}::text, sport, NULL::float8, ${raw(column)}, id, started_at FROM counted
    WHERE ${raw(column)} > 0 AND (sport, ${raw(column)}) IN (SELECT sport, max(${raw(column)}) FROM counted GROUP BY sport)
    ORDER BY sport, started_at`;
  return executor.queryRows(sql`
    WITH counted AS (${activities})
    SELECT 'time' AS kind, standard.sport, standard."distanceM" AS distance_m, fastest.*
    FROM json_to_recordset(${JSON.stringify(standardDistances)}) AS standard (sport text, "distanceM" float8)
    CROSS JOIN LATERAL (
      SELECT e.elapsed_s AS value, a.id AS activity_id, a.started_at
      FROM best_efforts e CROSS JOIN LATERAL (${activities} AND a.id = e.activity_id OFFSET 0) a
      WHERE e.user_id = ${userId} AND e.sport = standard.sport AND e.distance_m = standard."distanceM" AND e.elapsed_s > 0
      ORDER BY e.elapsed_s, a.started_at LIMIT 1) fastest
    UNION ALL (${selectHighest('elevGain', 'elev_gain_m')})
    UNION ALL (${selectHighest('distance', 'distance_m')})
    ORDER BY kind DESC, sport, distance_m`);
}

export async function replaceBestEfforts(
  transaction: Transaction,
  activityId: string,
  efforts: BestEffort[],
): Promise<void> {
  await transaction.execute(sql`DELETE FROM best_efforts WHERE activity_id = ${activityId}`);
  await transaction.execute(sql`
    INSERT INTO best_efforts (activity_id, user_id, sport, distance_m, elapsed_s)
    SELECT a.id, a.user_id, a.sport, effort.* FROM activities a,
      unnest(${efforts.map(({ distanceM }) => distanceM)}::float8[], ${efforts.map(({ elapsedS }) => elapsedS)}::integer[]) effort
    WHERE a.id = ${activityId}`);
}
