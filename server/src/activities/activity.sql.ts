import sql, { raw, type Sql } from 'sql-template-tag';
import type { ActivitySummary } from './dto/activity.dto';

export type ActivitySummaryRow = Omit<ActivitySummary, 'startedAt'> & { startedAt: string };

/**
 * One JSON column of type `ActivitySummaryRow`, for the row of `activities` under `activityAlias`.
 * It hides the route ends from other athletes. The caller checks `isRecordVisibleTo`.
 */
export function selectActivitySummary(viewerId: string, activityAlias: string): Sql {
  const a = raw(activityAlias);
  const isOwner = sql`${a}.user_id = ${viewerId}`;
  return sql`json_build_object('id', ${a}.id, 'userId', ${a}.user_id, 'sport', ${a}.sport, 'title', ${a}.title,
    'visibility', ${a}.visibility, 'source', ${a}.source, 'startedAt', ${a}.started_at, 'distanceM', ${a}.distance_m,
    'durationS', ${a}.duration_s, 'movingS', ${a}.moving_s, 'avgPaceSPerKm', ${a}.avg_pace_s_per_km,
    'avgSpeedMps', ${a}.avg_speed_mps, 'elevGainM', ${a}.elev_gain_m,
    'exclusionReason', CASE WHEN ${isOwner} THEN ${a}.exclusion_reason END,
    'polyline', CASE WHEN ${isOwner} THEN ${a}.polyline ELSE ${a}.trimmed_polyline END,
    'polylineGapIndexes', CASE WHEN ${isOwner} THEN ${a}.polyline_gap_indexes ELSE ${a}.trimmed_polyline_gap_indexes END)`;
}
