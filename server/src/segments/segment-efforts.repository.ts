import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../common/pagination';
import type { ActivityEffort, OwnEffort } from './dto/segment.dto';
import type { SegmentEffort } from './entities/segment-effort.entity';

const MAX_ACTIVITY_EFFORT_COUNT = 200;

export type NewEffort = Omit<SegmentEffort, 'id' | 'userId'>;

interface BestTimeRow {
  segmentId: string;
  timeZone: string;
  userId: string;
  /** Null when none of the athlete's efforts counts. */
  value: number | null;
  sourceCount: number;
}

/** The athlete's best time on the segment in `segmentIdColumn`, from counted activities of any visibility. */
export function selectBestTime(userId: string, segmentIdColumn: string): Sql {
  return sql`(SELECT min(own.elapsed_s) FROM segment_efforts own JOIN activities own_activity ON own_activity.id = own.activity_id
    WHERE own.segment_id = ${raw(segmentIdColumn)} AND own.user_id = ${userId} AND own_activity.exclusion_reason IS NULL)`;
}

/** Skips an effort whose activity or segment was deleted, or changed sport, after it was matched. */
export async function insertEfforts(transaction: Transaction, efforts: NewEffort[]): Promise<void> {
  if (efforts.length === 0) return;
  await transaction.execute(sql`
    INSERT INTO segment_efforts (segment_id, activity_id, user_id, lap_index, elapsed_s, started_at, is_in_hidden_zone)
    SELECT s.id, a.id, a.user_id, e."lapIndex", e."elapsedS", e."startedAt", e."isInHiddenZone"
    FROM json_to_recordset(${JSON.stringify(efforts)}) AS e ("segmentId" uuid, "activityId" uuid, "lapIndex" integer,
      "elapsedS" integer, "startedAt" timestamptz, "isInHiddenZone" boolean)
    JOIN activities a ON a.id = e."activityId" JOIN segments s ON s.id = e."segmentId" AND s.sport = a.sport
    ON CONFLICT (activity_id, segment_id, lap_index) DO NOTHING`);
}

/** Returns the ids of the segments that lost an effort. */
export async function deleteEfforts(transaction: Transaction, activityId: string): Promise<string[]> {
  const rows = await transaction.queryRows<{ segmentId: string }>(sql`
    DELETE FROM segment_efforts WHERE activity_id = ${activityId} RETURNING segment_id`);
  return rows.map(({ segmentId }) => segmentId);
}

export async function listMatchedSegmentIds(executor: Executor, activityIds: string[]): Promise<string[]> {
  const rows = await executor.queryRows<{ segmentId: string }>(sql`
    SELECT DISTINCT segment_id FROM segment_efforts WHERE activity_id = ANY (${activityIds})`);
  return rows.map(({ segmentId }) => segmentId);
}

export async function listActivityOwnerIds(executor: Executor, activityIds: string[]): Promise<string[]> {
  const rows = await executor.queryRows<{ userId: string }>(sql`
    SELECT DISTINCT user_id FROM activities WHERE id = ANY (${activityIds})`);
  return rows.map(({ userId }) => userId);
}

/** Returns a row for each pair of segment and active athlete, ordered by segment. Only public activities count. */
export function listBestTimes(
  executor: Executor,
  segmentIds: string[],
  userIds: string[],
): Promise<BestTimeRow[]> {
  return executor.queryRows(sql`
    SELECT s.id AS segment_id, s.time_zone, u.id AS user_id, best.* FROM segments s CROSS JOIN users u
    CROSS JOIN LATERAL (SELECT min(e.elapsed_s) AS value, count(*) AS source_count
      FROM segment_efforts e JOIN activities a ON a.id = e.activity_id
      WHERE e.segment_id = s.id AND e.user_id = u.id AND a.visibility = 'public' AND a.exclusion_reason IS NULL) best
    WHERE s.id = ANY (${segmentIds}) AND u.id = ANY (${userIds}) AND u.deleted_at IS NULL ORDER BY s.id`);
}

export function listOwnEfforts(
  executor: Executor,
  userId: string,
  segmentId: string,
  cursor: InstantCursor,
): Promise<OwnEffort[]> {
  return executor.queryRows(sql`
    SELECT e.id, e.segment_id, e.activity_id, e.user_id, e.elapsed_s, e.started_at,
      a.visibility, a.title AS activity_title, a.exclusion_reason
    FROM segment_efforts e JOIN activities a ON a.id = e.activity_id
    WHERE e.segment_id = ${segmentId} AND e.user_id = ${userId}
      ${cursor ? sql`AND (e.started_at, e.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY e.started_at DESC, e.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}

/** The caller checks that the viewer may see the activity. */
export function listActivityEfforts(
  executor: Executor,
  viewerId: string,
  activityId: string,
): Promise<ActivityEffort[]> {
  return executor.queryRows(sql`
    SELECT e.id, e.segment_id, e.activity_id, e.user_id, e.elapsed_s, a.visibility, s.name AS segment_name, s.distance_m,
      (e.user_id = ${viewerId} AND a.exclusion_reason IS NULL AND e.elapsed_s = ${selectBestTime(viewerId, 's.id')}) AS is_personal_best
    FROM segment_efforts e JOIN segments s ON s.id = e.segment_id JOIN activities a ON a.id = e.activity_id
    WHERE e.activity_id = ${activityId} AND (e.user_id = ${viewerId} OR NOT e.is_in_hidden_zone)
    ORDER BY e.started_at, s.name LIMIT ${MAX_ACTIVITY_EFFORT_COUNT}`);
}
