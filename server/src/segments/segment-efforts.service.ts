import { createCheckpoints, findSegmentMatches, isInHiddenZone, processTrack } from '@outdo/domain';
import type { ActivitiesChangedEvent, TrackProcessedEvent } from '../activities/activities.service';
import { findStoredTrack } from '../activities/activity-tracks.repository';
import { decodePolyline } from '../activities/route-polyline';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import type { Job } from '../common/job-queue';
import type { LeaderboardDefinition, LeaderboardsService } from '../leaderboards/leaderboards.service';
import { lockUsers } from '../users/users.repository';
import {
  deleteEfforts,
  insertEfforts,
  listActivityOwnerIds,
  listBestTimes,
  listMatchedSegmentIds,
  type NewEffort,
} from './segment-efforts.repository';
import {
  findSegmentLine,
  LEADERBOARD_KIND,
  listCandidateActivityIds,
  listCandidateSegments,
  lockSegmentSet,
  type SegmentLine,
} from './segments.repository';

const BACKFILL_BATCH_SIZE = 50;

type MatchInput = Pick<TrackProcessedEvent, 'activityId' | 'track' | 'hiddenZones'>;

export function getLeaderboardKey(segmentId: string): string {
  return `${LEADERBOARD_KIND}:${segmentId}`;
}

/** Matches activities with segments, and keeps the segments' leaderboards current. */
export class SegmentEffortsService {
  private readonly backfillJob: Job<{ segmentId: string }>;
  private readonly batchJob: Job<{ segmentId: string; activityIds: string[] }>;

  constructor(
    private readonly context: Context,
    private readonly leaderboards: LeaderboardsService,
  ) {
    this.backfillJob = context.jobs.defineJob('backfill-segment', ({ segmentId }) =>
      this.enqueueBatches(segmentId),
    );
    this.batchJob = context.jobs.defineJob('match-segment-batch', ({ segmentId, activityIds }) =>
      this.matchBatch(segmentId, activityIds),
    );
  }

  /** Matches the source activity at once, and the other existing ones in a job. */
  async matchNewSegment(
    transaction: Transaction,
    segment: SegmentLine,
    source: TrackProcessedEvent,
  ): Promise<void> {
    await insertEfforts(transaction, findEfforts(segment, source));
    await this.recalculateEntries(transaction, [segment.id], [source.userId]);
    await this.backfillJob.enqueue(transaction, { segmentId: segment.id });
  }

  /** Replaces the activity's efforts. `handleActivitiesChanged` follows, and updates their leaderboards. */
  async matchActivity(transaction: Transaction, event: TrackProcessedEvent): Promise<void> {
    await this.removeEfforts(transaction, event);
    const segments = await listCandidateSegments(transaction, event.activityId, event.sport);
    await insertEfforts(
      transaction,
      segments.flatMap((segment) => findEfforts(segment, event)),
    );
  }

  async removeEfforts(
    transaction: Transaction,
    { userId, activityId }: { userId: string; activityId: string },
  ): Promise<void> {
    await lockSegmentSet(transaction, 'shared');
    await this.recalculateEntries(transaction, await deleteEfforts(transaction, activityId), [userId]);
  }

  async handleActivitiesChanged(
    transaction: Transaction,
    { userId, activities }: ActivitiesChangedEvent,
  ): Promise<void> {
    const segmentIds = await listMatchedSegmentIds(
      transaction,
      activities.map(({ id }) => id),
    );
    await this.recalculateEntries(transaction, segmentIds, [userId]);
  }

  private async enqueueBatches(segmentId: string): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      const activityIds = await listCandidateActivityIds(transaction, segmentId);
      for (let index = 0; index < activityIds.length; index += BACKFILL_BATCH_SIZE)
        await this.batchJob.enqueue(transaction, {
          segmentId,
          activityIds: activityIds.slice(index, index + BACKFILL_BATCH_SIZE),
        });
    });
  }

  private async matchBatch(segmentId: string, activityIds: string[]): Promise<void> {
    const { database } = this.context;
    const segment = await findSegmentLine(database, segmentId);
    if (!segment) return;
    const efforts: NewEffort[] = [];
    // One track at a time, because a single one can take megabytes.
    for (const activityId of activityIds) {
      const stored = await findStoredTrack(database, activityId);
      if (!stored) continue;
      const track = processTrack(stored.points, stored.pauses);
      efforts.push(...findEfforts(segment, { activityId, track, hiddenZones: stored.hiddenZones }));
    }

    await database.runTransaction(async (transaction) => {
      const userIds = await listActivityOwnerIds(
        transaction,
        efforts.map(({ activityId }) => activityId),
      );
      await lockUsers(transaction, userIds);
      await lockSegmentSet(transaction, 'shared');
      await insertEfforts(transaction, efforts);
      await this.recalculateEntries(transaction, [segmentId], userIds);
    });
  }

  private async recalculateEntries(
    transaction: Transaction,
    segmentIds: string[],
    userIds: string[],
  ): Promise<void> {
    if (segmentIds.length === 0) return;
    const rows = await listBestTimes(transaction, segmentIds, userIds);
    for (const [segmentId, timeZone] of new Map(rows.map((row) => [row.segmentId, row.timeZone]))) {
      const definition: LeaderboardDefinition = {
        key: getLeaderboardKey(segmentId),
        order: 'lowestWins',
        timeZone,
      };
      const segmentRows = rows.filter((row) => row.segmentId === segmentId);
      const entries = segmentRows.filter(({ value }) => value !== null);
      const removedUserIds = segmentRows.filter(({ value }) => value === null).map(({ userId }) => userId);
      if (entries.length > 0) await this.leaderboards.saveEntries(transaction, definition, entries);
      if (removedUserIds.length > 0)
        await this.leaderboards.removeEntries(transaction, definition, removedUserIds);
    }
  }
}

function findEfforts(segment: SegmentLine, { activityId, track, hiddenZones }: MatchInput): NewEffort[] {
  const checkpoints = createCheckpoints(decodePolyline(segment.polyline));
  return findSegmentMatches(track, checkpoints).map(({ startTimeMs, elapsedS }, lapIndex) => ({
    segmentId: segment.id,
    activityId,
    lapIndex,
    elapsedS: Math.round(elapsedS),
    startedAt: new Date(startTimeMs),
    isInHiddenZone: checkpoints.some((checkpoint) => isInHiddenZone(checkpoint, hiddenZones)),
  }));
}
