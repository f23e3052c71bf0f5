import type { ActivitySport, Coordinate } from '@outdo/domain';
import sql, { empty } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import { isRecordVisibleTo } from '../common/visibility.sql';
import type { User } from '../users/entities/user.entity';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import { type ActivitySummaryRow, selectActivitySummary } from './activity.sql';
import type { ActivityListQuery } from './dto/activity.dto';
import { Activity } from './entities/activity.entity';
import { DeletedActivity } from './entities/deleted-activity.entity';

export type NewActivity = Omit<Activity, 'sequenceNumber'>;
export type UploadSettings = Pick<User, 'id' | 'routeSecret' | 'healthOptIn'>;
export type ActivityHeader = Pick<
  Activity,
  'id' | 'userId' | 'sport' | 'visibility' | 'startedAt' | 'endedAt' | 'exclusionReason'
>;

export interface ChangedActivity {
  id: string;
  sport: ActivitySport;
  startedAt: Date;
}

interface ActivityDetailRow extends Pick<Activity, 'maxSpeedMps' | 'avgHr' | 'notes'> {
  summary: ActivitySummaryRow;
  user: UserSummaryRow;
  hiddenZones: Coordinate[];
}

export function findUploadSettings(executor: Executor, userId: string): Promise<UploadSettings | undefined> {
  return executor.queryFirst(sql`
    SELECT id, route_secret, health_opt_in FROM users WHERE id = ${userId} AND deleted_at IS NULL`);
}

/** Returns who has used the id, also for an activity that was deleted since. */
export function findIdUse(
  executor: Executor,
  activityId: string,
): Promise<{ userId: string; isDeleted: boolean } | undefined> {
  return executor.queryFirst(sql`
    SELECT user_id, false AS is_deleted FROM activities WHERE id = ${activityId}
    UNION ALL SELECT user_id, true FROM deleted_activities WHERE id = ${activityId}`);
}

/** Returns false when the id is in use. */
export async function insertActivity(transaction: Transaction, a: NewActivity): Promise<boolean> {
  const insertedCount = await transaction.execute(sql`
    INSERT INTO activities (id, user_id, sport, title, notes, visibility, source, started_at, ended_at,
      distance_m, duration_s, moving_s, avg_pace_s_per_km, avg_speed_mps, max_speed_mps, elev_gain_m, avg_hr,
      exclusion_reason, polyline, polyline_gap_indexes, trimmed_polyline, trimmed_polyline_gap_indexes, created_at)
    SELECT ${a.id}, ${a.userId}, ${a.sport}, ${a.title}, ${a.notes}, ${a.visibility}, ${a.source}, ${a.startedAt}, ${a.endedAt},
      ${a.distanceM}, ${a.durationS}, ${a.movingS}, ${a.avgPaceSPerKm}, ${a.avgSpeedMps}, ${a.maxSpeedMps}, ${a.elevGainM}, ${a.avgHr},
      ${a.exclusionReason}, ${a.polyline}, ${a.polylineGapIndexes}, ${a.trimmedPolyline}, ${a.trimmedPolylineGapIndexes}, ${a.createdAt}
    WHERE NOT EXISTS (SELECT FROM deleted_activities WHERE id = ${a.id})
    ON CONFLICT (id) DO NOTHING`);
  return insertedCount === 1;
}

export async function updateActivity(
  transaction: Transaction,
  activityId: string,
  changes: Partial<NewActivity>,
): Promise<void> {
  if (Object.keys(changes).length > 0) await transaction.manager.update(Activity, activityId, changes);
}

export async function deleteActivity(
  transaction: Transaction,
  { id, userId }: ActivityHeader,
): Promise<void> {
  await transaction.manager.delete(Activity, id);
  await transaction.manager.insert(DeletedActivity, { id, userId });
}

export function findVisibleActivityHeader(
  executor: Executor,
  viewerId: string,
  activityId: string,
): Promise<ActivityHeader | undefined> {
  return executor.queryFirst(sql`
    SELECT a.id, a.user_id, a.sport, a.visibility, a.started_at, a.ended_at, a.exclusion_reason
    FROM activities a JOIN users u ON u.id = a.user_id
    WHERE a.id = ${activityId} AND ${isRecordVisibleTo(viewerId, 'u', 'a.visibility')}`);
}

export function findActivityDetail(
  executor: Executor,
  viewerId: string,
  activityId: string,
): Promise<ActivityDetailRow | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectActivitySummary(viewerId, 'a')} AS summary, ${selectUserSummary('u')} AS user,
      a.max_speed_mps, own.avg_hr, own.notes, coalesce(own.hidden_zones, '[]') AS hidden_zones
    FROM activities a JOIN users u ON u.id = a.user_id
    LEFT JOIN LATERAL (SELECT a.avg_hr, a.notes, t.hidden_zones FROM activity_tracks t
      WHERE t.activity_id = a.id AND a.user_id = ${viewerId}) own ON true
    WHERE a.id = ${activityId} AND ${isRecordVisibleTo(viewerId, 'u', 'a.visibility')}`);
}

export function listActivities(
  executor: Executor,
  viewerId: string,
  userId: string,
  { sport, cursor }: ActivityListQuery,
): Promise<{ summary: ActivitySummaryRow }[]> {
  return executor.queryRows(sql`
    SELECT ${selectActivitySummary(viewerId, 'a')} AS summary FROM activities a JOIN users u ON u.id = a.user_id
    WHERE a.user_id = ${userId} AND ${isRecordVisibleTo(viewerId, 'u', 'a.visibility')}
      ${sport ? sql`AND a.sport = ${sport}` : empty}
      ${cursor ? sql`AND (a.started_at, a.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY a.started_at DESC, a.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}

/**
 * Evaluates the duplicate rule for the athlete's activities that overlap `changed`, and returns those
 * whose state changed. An activity that is too fast never displaces another.
 */
export function updateDuplicateStates(
  transaction: Transaction,
  changed: Pick<Activity, 'userId' | 'startedAt' | 'endedAt'>,
): Promise<ChangedActivity[]> {
  return transaction.queryRows(sql`
    UPDATE activities SET exclusion_reason = state.exclusion_reason
    FROM (
      SELECT a.id, (SELECT 'duplicate' FROM activities other
        WHERE other.user_id = a.user_id AND other.ended_at > a.started_at AND other.started_at < a.ended_at
          AND other.exclusion_reason IS DISTINCT FROM 'tooFast'
          AND (other.duration_s, -other.sequence_number) > (a.duration_s, -a.sequence_number)
          AND 2 * (least(other.ended_at, a.ended_at) - greatest(other.started_at, a.started_at)) > a.ended_at - a.started_at
        LIMIT 1) AS exclusion_reason
      FROM activities a
      WHERE a.user_id = ${changed.userId} AND a.ended_at > ${changed.startedAt} AND a.started_at < ${changed.endedAt}
        AND a.exclusion_reason IS DISTINCT FROM 'tooFast') state
    WHERE activities.id = state.id AND activities.exclusion_reason IS DISTINCT FROM state.exclusion_reason
    RETURNING activities.id, activities.sport, activities.started_at`);
}
