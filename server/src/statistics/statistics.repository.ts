import type { BestEffort, Sport } from '@outdo/domain';
import sql, { type Sql } from 'sql-template-tag';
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
  const isRecent = sql`occurred_at >= ${filter.recentPaceSince}`;
  return executor.queryRows(sql`
    WITH records AS (
      SELECT sport, started_at AS occurred_at, distance_m, moving_s, elev_gain_m, NULL AS result
      FROM (${selectCountedActivities(viewerId, userId)}) counted
      UNION ALL
      SELECT m.sport, m.played_at, NULL, NULL, NULL, participant.result
      FROM match_participants participant JOIN matches m ON m.id = participant.match_id
      WHERE participant.user_id = ${userId} AND participant.result IS NOT NULL AND ${isResultVisibleTo(viewerId, 'm')}
    ), dated_records AS (
      SELECT *, to_char(date_trunc('week', occurred_at AT TIME ZONE ${filter.timeZone}), 'YYYY-MM-DD') AS week,
        to_char(occurred_at AT TIME ZONE ${filter.timeZone}, 'YYYY-MM-01') AS month
      FROM records)
    SELECT sport, week, month,
      json_build_object('activityCount', count(distance_m), 'distanceM', round(coalesce(sum(distance_m), 0)),
        'movingS', coalesce(sum(moving_s), 0), 'elevGainM', round(coalesce(sum(elev_gain_m), 0)),
        'winCount', count(*) FILTER (WHERE result = 'win'), 'drawCount', count(*) FILTER (WHERE result = 'draw'),
        'lossCount', count(*) FILTER (WHERE result = 'loss')) AS totals,
      1000 * sum(moving_s) FILTER (WHERE ${isRecent}) / nullif(sum(distance_m) FILTER (WHERE ${isRecent}), 0) AS recent_pace_s_per_km
    FROM dated_records GROUP BY sport, GROUPING SETS ((), week, month)
    HAVING coalesce(week >= ${filter.firstWeek}, month >= ${filter.firstMonth}, true)`);
}

/** Of equal values, the earliest holds the record. */
export function listPersonalBests(
  executor: Executor,
  viewerId: string,
  userId: string,
): Promise<(PersonalBest & { sport: Sport })[]> {
  return executor.queryRows(sql`
    SELECT DISTINCT ON (best.kind, a.sport, best.distance_m) a.sport, best.*, a.id AS activity_id, a.started_at
    FROM (${selectCountedActivities(viewerId, userId)}) a CROSS JOIN LATERAL (
      SELECT 'time' AS kind, distance_m, elapsed_s AS value FROM best_efforts WHERE activity_id = a.id
      UNION ALL SELECT 'distance', NULL, a.distance_m
      UNION ALL SELECT 'elevGain', NULL, a.elev_gain_m) best
    WHERE best.value > 0
    ORDER BY best.kind DESC, a.sport, best.distance_m,
      CASE WHEN best.kind = 'time' THEN best.value ELSE -best.value END, a.started_at`);
}

export async function replaceBestEfforts(
  transaction: Transaction,
  activityId: string,
  efforts: BestEffort[],
): Promise<void> {
  await transaction.execute(sql`DELETE FROM best_efforts WHERE activity_id = ${activityId}`);
  await transaction.execute(sql`
    INSERT INTO best_efforts (activity_id, distance_m, elapsed_s)
    SELECT ${activityId}, * FROM unnest(${efforts.map(({ distanceM }) => distanceM)}::float8[], ${efforts.map(({ elapsedS }) => elapsedS)}::integer[])`);
}
