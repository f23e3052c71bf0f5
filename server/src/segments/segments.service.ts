import { calculateDistance, NEARBY_SEGMENT_RADIUS_M, PAGE_SIZE, processTrack } from '@outdo/domain';
import type { ActivityReadsService } from '../activities/activity-reads.service';
import type { Context } from '../common/context';
import { ForbiddenError, NotFoundError } from '../common/errors';
import { createPage, type InstantCursor, type Page } from '../common/pagination';
import type { LeaderboardPage, LeaderboardQuery } from '../leaderboards/dto/leaderboard.dto';
import type { LeaderboardsService } from '../leaderboards/leaderboards.service';
import { lockUsers } from '../users/users.repository';
import type {
  ActivityEffort,
  NearbySegment,
  NearbySegmentQuery,
  NewSegment,
  OwnEffort,
  SegmentDto,
} from './dto/segment.dto';
import { listActivityEfforts, listOwnEfforts } from './segment-efforts.repository';
import { getLeaderboardKey, type SegmentEffortsService } from './segment-efforts.service';
import { cutSegment } from './segment-geometry';
import {
  deleteSegment,
  findSegment,
  hasSegment,
  insertSegment,
  listNearestSegments,
  lockSegmentSet,
} from './segments.repository';

/** Every signed-in athlete may read every segment. */
export class SegmentsService {
  constructor(
    private readonly context: Context,
    private readonly activities: ActivityReadsService,
    private readonly leaderboards: LeaderboardsService,
    private readonly efforts: SegmentEffortsService,
  ) {}

  async createSegment(userId: string, { activityId, name, ...range }: NewSegment): Promise<SegmentDto> {
    const segmentId = await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const { sport } = await this.activities.getOwnActivityHeader(transaction, userId, activityId);
      const { points, pauses, hiddenZones } = await this.activities.getStoredTrack(transaction, activityId);
      const track = processTrack(points, pauses);
      const geometry = cutSegment(track, range);

      await lockSegmentSet(transaction, 'exclusive');
      const createdAt = this.context.clock.getCurrentDate();
      const segment = await insertSegment(transaction, {
        ...geometry,
        name,
        sport,
        createdBy: userId,
        createdAt,
      });
      await this.efforts.matchNewSegment(transaction, segment, {
        userId,
        activityId,
        sport,
        track,
        hiddenZones,
      });
      return segment.id;
    });
    return this.getSegment(userId, segmentId);
  }

  async deleteSegment(userId: string, segmentId: string): Promise<void> {
    const { createdBy } = await this.getSegment(userId, segmentId);
    if (createdBy !== userId)
      throw new ForbiddenError('not_segment_creator', `segment ${segmentId} was created by another user`);
    await this.context.database.runTransaction(async (transaction) => {
      await lockSegmentSet(transaction, 'exclusive');
      await deleteSegment(transaction, segmentId);
      await this.leaderboards.removeLeaderboard(transaction, getLeaderboardKey(segmentId));
    });
  }

  async getSegment(viewerId: string, segmentId: string): Promise<SegmentDto> {
    const segment = await findSegment(this.context.database, viewerId, segmentId);
    if (!segment) throw new NotFoundError('segment', segmentId);
    return segment;
  }

  async listNearbySegments(viewerId: string, query: NearbySegmentQuery): Promise<Page<NearbySegment>> {
    const rows = await listNearestSegments(this.context.database, viewerId, query);
    const segments = rows
      .map((row) => ({
        ...row,
        distanceToStartM: Math.round(calculateDistance(query, { lat: row.startLat, lon: row.startLon })),
      }))
      .filter(({ distanceToStartM }) => distanceToStartM <= NEARBY_SEGMENT_RADIUS_M);
    return createPage(
      segments,
      () => (query.cursor ?? 0) + PAGE_SIZE,
      (segment) => segment,
    );
  }

  async getLeaderboard(
    viewerId: string,
    segmentId: string,
    query: LeaderboardQuery,
  ): Promise<LeaderboardPage> {
    const page = await this.leaderboards.getPage(viewerId, getLeaderboardKey(segmentId), query);
    if (page.entryCount === 0) await this.assertSegmentExists(segmentId);
    return page;
  }

  async listOwnEfforts(userId: string, segmentId: string, cursor: InstantCursor): Promise<Page<OwnEffort>> {
    const efforts = await listOwnEfforts(this.context.database, userId, segmentId, cursor);
    if (efforts.length === 0) await this.assertSegmentExists(segmentId);
    return createPage(
      efforts,
      (effort) => [effort.startedAt, effort.id],
      (effort) => effort,
    );
  }

  async listActivityEfforts(viewerId: string, activityId: string): Promise<ActivityEffort[]> {
    await this.activities.getVisibleActivityHeader(this.context.database, viewerId, activityId);
    return listActivityEfforts(this.context.database, viewerId, activityId);
  }

  private async assertSegmentExists(segmentId: string): Promise<void> {
    if (!(await hasSegment(this.context.database, segmentId))) throw new NotFoundError('segment', segmentId);
  }
}
