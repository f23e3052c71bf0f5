import {
  type Coordinate,
  type ProcessedTrack,
  processTrack,
  type RawTrack,
  type TrackAnalysis,
} from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { isRecordVisibleTo } from '../common/visibility.sql';
import { type ComparisonCandidate, SIMILAR_DISTANCE_RATIO } from './activity-comparison';
import { ActivityTrack } from './entities/activity-track.entity';
import { decodePoints } from './track-codec';

const COMPARISON_CANDIDATE_COUNT = 15;

export type StoredTrack = RawTrack & { hiddenZones: Coordinate[] };

type TrackRow = Pick<ActivityTrack, 'points' | 'heartRates' | 'pauses' | 'hiddenZones'>;

interface AnalysisRow {
  userId: string;
  distanceM: number;
  routeSignature: Coordinate[];
  analysis: TrackAnalysis;
}

export async function insertTrack(transaction: Transaction, track: ActivityTrack): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO activity_tracks (activity_id, points, heart_rates, cell_ids, pauses, hidden_zones, route_signature,
      analysis, trimmed_analysis)
    VALUES (${track.activityId}, ${track.points}, ${track.heartRates}, ${track.cellIds}, ${JSON.stringify(track.pauses)},
      ${JSON.stringify(track.hiddenZones)}, ${JSON.stringify(track.routeSignature)},
      ${JSON.stringify(track.analysis)}, ${JSON.stringify(track.trimmedAnalysis)})`);
}

export async function updateAnalyses(
  transaction: Transaction,
  activityId: string,
  analyses: Pick<ActivityTrack, 'analysis' | 'trimmedAnalysis'>,
): Promise<void> {
  await transaction.manager.update(ActivityTrack, activityId, analyses);
}

/** Returns the points as they were uploaded. The caller checks access. */
export async function findStoredTrack(
  executor: Executor,
  activityId: string,
): Promise<StoredTrack | undefined> {
  const row = await executor.queryFirst<TrackRow>(sql`
    SELECT points, heart_rates, pauses, hidden_zones FROM activity_tracks WHERE activity_id = ${activityId}`);
  return row && toStoredTrack(row);
}

export async function findVisibleTrack(
  executor: Executor,
  viewerId: string,
  activityId: string,
): Promise<(StoredTrack & { userId: string }) | undefined> {
  const row = await executor.queryFirst<TrackRow & { userId: string }>(sql`
    SELECT a.user_id, t.points, t.heart_rates, t.pauses, t.hidden_zones
    FROM activities a JOIN users u ON u.id = a.user_id JOIN activity_tracks t ON t.activity_id = a.id
    WHERE a.id = ${activityId} AND ${isRecordVisibleTo(viewerId, 'u', 'a.visibility')}`);
  return row && { ...toStoredTrack(row), userId: row.userId };
}

function toStoredTrack({ points, heartRates, pauses, hiddenZones }: TrackRow): StoredTrack {
  return { points: decodePoints(points, heartRates), pauses, hiddenZones };
}

/** Returns the input of `findFastestEffort` and of segment matching. The caller checks access. */
export async function findProcessedTrack(
  executor: Executor,
  activityId: string,
): Promise<ProcessedTrack | undefined> {
  const track = await findStoredTrack(executor, activityId);
  return track && processTrack(track.points, track.pauses);
}

export function findVisibleAnalysis(
  executor: Executor,
  viewerId: string,
  activityId: string,
): Promise<AnalysisRow | undefined> {
  return executor.queryFirst(sql`
    SELECT a.user_id, a.distance_m, t.route_signature,
      CASE WHEN a.user_id = ${viewerId} THEN t.analysis ELSE t.trimmed_analysis END AS analysis
    FROM activities a JOIN users u ON u.id = a.user_id JOIN activity_tracks t ON t.activity_id = a.id
    WHERE a.id = ${activityId} AND ${isRecordVisibleTo(viewerId, 'u', 'a.visibility')}`);
}

/** Lists the owner's earlier counted activities of the same sport and a similar distance, newest first. */
export function listComparisonCandidates(
  executor: Executor,
  activityId: string,
): Promise<ComparisonCandidate[]> {
  return executor.queryRows(sql`
    SELECT earlier.*, t.route_signature FROM activities a
    CROSS JOIN LATERAL (SELECT id AS activity_id, started_at, distance_m, moving_s, avg_speed_mps FROM activities
      WHERE user_id = a.user_id AND ended_at <= a.started_at AND sport = a.sport AND exclusion_reason IS NULL
        AND avg_speed_mps > 0 AND abs(distance_m - a.distance_m) <= a.distance_m * ${SIMILAR_DISTANCE_RATIO}
      ORDER BY ended_at DESC LIMIT ${COMPARISON_CANDIDATE_COUNT}) earlier
    JOIN activity_tracks t ON t.activity_id = earlier.activity_id
    WHERE a.id = ${activityId} AND a.exclusion_reason IS NULL AND a.avg_speed_mps > 0
    ORDER BY earlier.started_at DESC`);
}

export async function eraseHeartRates(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`
    UPDATE activity_tracks SET heart_rates = NULL
    WHERE heart_rates IS NOT NULL AND activity_id IN (SELECT id FROM activities WHERE user_id = ${userId})`);
  await transaction.execute(
    sql`UPDATE activities SET avg_hr = NULL WHERE user_id = ${userId} AND avg_hr IS NOT NULL`,
  );
}
