import type { ActivitySport } from '@outdo/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import type { NearbySegmentQuery, SegmentDto, SegmentSummary } from './dto/segment.dto';
import { Segment } from './entities/segment.entity';
import { selectBestTime } from './segment-efforts.repository';

export const LEADERBOARD_KIND = 'segment';

export type SegmentLine = Pick<Segment, 'id' | 'sport' | 'polyline'>;

/**
 * Matching takes the lock shared; adding or removing a segment takes it exclusively. So an upload either
 * sees a new segment, or commits before the job that matches that segment starts.
 */
export async function lockSegmentSet(transaction: Transaction, mode: 'shared' | 'exclusive'): Promise<void> {
  await transaction.execute(
    mode === 'shared'
      ? sql`SELECT pg_advisory_xact_lock_shared(hashtext('segments'))`
      : sql`SELECT pg_advisory_xact_lock(hashtext('segments'))`,
  );
}

export function insertSegment(transaction: Transaction, segment: Omit<Segment, 'id'>): Promise<Segment> {
  return transaction.manager.save(Segment, segment);
}

export async function deleteSegment(transaction: Transaction, segmentId: string): Promise<void> {
  await transaction.manager.delete(Segment, segmentId);
}

export function findSegmentLine(executor: Executor, segmentId: string): Promise<SegmentLine | undefined> {
  return executor.queryFirst(sql`SELECT id, sport, polyline FROM segments WHERE id = ${segmentId}`);
}

export async function hasSegment(executor: Executor, segmentId: string): Promise<boolean> {
  return (await executor.execute(sql`SELECT FROM segments WHERE id = ${segmentId}`)) > 0;
}

function selectSummaryColumns(viewerId: string): Sql {
  return sql`s.id, s.name, s.sport, s.polyline, s.distance_m, s.elev_gain_m, s.start_lat, s.start_lon, s.end_lat, s.end_lon,
    coalesce(l.entry_count, 0) AS athlete_count,
    (SELECT min(sort_key) FROM leaderboard_entries WHERE leaderboard_id = l.id) AS record_elapsed_s,
    ${selectBestTime(viewerId, 's.id')} AS viewer_best_elapsed_s`;
}

const joinLeaderboard = sql`LEFT JOIN leaderboards l ON l.key = ${`${LEADERBOARD_KIND}:`} || s.id`;

export function findSegment(
  executor: Executor,
  viewerId: string,
  segmentId: string,
): Promise<SegmentDto | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectSummaryColumns(viewerId)}, s.altitudes_m,
      CASE WHEN s.created_by = ${viewerId} THEN s.created_by END AS created_by
    FROM segments s ${joinLeaderboard} WHERE s.id = ${segmentId}`);
}

/** Lists segments by the distance to their start. The caller applies the radius. */
export function listNearestSegments(
  executor: Executor,
  viewerId: string,
  { lat, lon, sport, cursor = 0 }: NearbySegmentQuery,
): Promise<SegmentSummary[]> {
  return executor.queryRows(sql`
    SELECT ${selectSummaryColumns(viewerId)}
    FROM (SELECT *, ll_to_earth(start_lat, start_lon) <-> ll_to_earth(${lat}, ${lon}) AS chord_m FROM segments
      ${sport ? sql`WHERE sport = ${sport}` : empty}
      ORDER BY chord_m LIMIT ${PAGE_QUERY_LIMIT} OFFSET ${cursor}) s
    ${joinLeaderboard} ORDER BY s.chord_m`);
}

/** Lists the segments whose start and end both lie near the activity's route. */
export function listCandidateSegments(
  executor: Executor,
  activityId: string,
  sport: ActivitySport,
): Promise<SegmentLine[]> {
  return executor.queryRows(sql`
    SELECT s.id, s.sport, s.polyline FROM activity_tracks t
    JOIN segments s ON s.start_cell_ids && t.cell_ids AND s.end_cell_ids && t.cell_ids
    WHERE t.activity_id = ${activityId} AND s.sport = ${sport}`);
}

/** Lists the activities whose route comes near both the segment's start and its end, newest first. */
export async function listCandidateActivityIds(executor: Executor, segmentId: string): Promise<string[]> {
  const rows = await executor.queryRows<{ id: string }>(sql`
    SELECT a.id FROM segments s
    JOIN activity_tracks t ON t.cell_ids && s.start_cell_ids AND t.cell_ids && s.end_cell_ids
    JOIN activities a ON a.id = t.activity_id AND a.sport = s.sport
    WHERE s.id = ${segmentId} ORDER BY a.started_at DESC`);
  return rows.map(({ id }) => id);
}
