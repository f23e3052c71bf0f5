import { processTrack, trimRouteEnds } from '@outdo/domain';
import type { Context } from '../common/context';
import type { Executor } from '../common/database';
import { ForbiddenError, NotFoundError } from '../common/errors';
import { createPage, type Page } from '../common/pagination';
import { toUserSummary } from '../users/user.mapper';
import type { UsersService } from '../users/users.service';
import {
  type ActivityHeader,
  findActivityDetail,
  findVisibleActivityHeader,
  listActivities,
} from './activities.repository';
import { selectComparison } from './activity-comparison';
import {
  findStoredTrack,
  findVisibleAnalysis,
  findVisibleTrack,
  listComparisonCandidates,
  type StoredTrack,
} from './activity-tracks.repository';
import { toActivitySummary } from './activity.mapper';
import type {
  ActivityAnalysisDto,
  ActivityDto,
  ActivityListQuery,
  ActivitySummary,
  ActivityTrackDto,
} from './dto/activity.dto';

export class ActivityReadsService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
  ) {}

  async getActivity(viewerId: string, activityId: string): Promise<ActivityDto> {
    const row = await findActivityDetail(this.context.database, viewerId, activityId);
    if (!row) throw new NotFoundError('activity', activityId);
    const { summary, user, ...details } = row;
    return {
      ...toActivitySummary(summary),
      ...details,
      user: toUserSummary(user, this.context.mediaUrls),
      syncState: 'synced',
    };
  }

  async listActivities(
    viewerId: string,
    userId: string,
    query: ActivityListQuery,
  ): Promise<Page<ActivitySummary>> {
    const rows = await listActivities(this.context.database, viewerId, userId, query);
    if (rows.length === 0) await this.users.getVisibleUser(viewerId, userId);
    return createPage(
      rows.map(({ summary }) => toActivitySummary(summary)),
      (activity) => [activity.startedAt, activity.id],
      (activity) => activity,
    );
  }

  async getTrack(viewerId: string, activityId: string): Promise<ActivityTrackDto> {
    const track = await findVisibleTrack(this.context.database, viewerId, activityId);
    if (!track) throw new NotFoundError('activity', activityId);
    const { userId, points, pauses, hiddenZones } = track;
    if (userId === viewerId) return { points, pauses };
    const samples = trimRouteEnds(processTrack(points, pauses).samples, hiddenZones);
    return { points: samples.map(({ lat, lon, t, altM }) => ({ lat, lon, t, altM })), pauses: [] };
  }

  async getAnalysis(viewerId: string, activityId: string): Promise<ActivityAnalysisDto> {
    const { database } = this.context;
    const row = await findVisibleAnalysis(database, viewerId, activityId);
    if (!row) throw new NotFoundError('activity', activityId);
    const candidates = row.userId === viewerId ? await listComparisonCandidates(database, activityId) : [];
    return { ...row.analysis, comparison: selectComparison(row, candidates) };
  }

  async getVisibleActivityHeader(
    executor: Executor,
    viewerId: string,
    activityId: string,
  ): Promise<ActivityHeader> {
    const activity = await findVisibleActivityHeader(executor, viewerId, activityId);
    if (!activity) throw new NotFoundError('activity', activityId);
    return activity;
  }

  async getOwnActivityHeader(
    executor: Executor,
    userId: string,
    activityId: string,
  ): Promise<ActivityHeader> {
    const activity = await this.getVisibleActivityHeader(executor, userId, activityId);
    if (activity.userId !== userId)
      throw new ForbiddenError('not_activity_owner', `activity ${activityId} belongs to another user`);
    return activity;
  }

  /** The caller checks access. */
  async getStoredTrack(executor: Executor, activityId: string): Promise<StoredTrack> {
    const track = await findStoredTrack(executor, activityId);
    if (!track) throw new NotFoundError('activity', activityId);
    return track;
  }
}
