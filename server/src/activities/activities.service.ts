import {
  type ActivitySport,
  type Coordinate,
  isTooFast,
  type ProcessedTrack,
  processTrack,
  type TrackPoint,
  trimRouteEnds,
} from '@outdo/domain';
import { MINUTE_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Executor, Transaction } from '../common/database';
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from '../common/errors';
import { createPage, type Page } from '../common/pagination';
import { TransactionHook } from '../common/transaction-hook';
import { toUserSummary } from '../users/user.mapper';
import { lockUsers } from '../users/users.repository';
import type { UsersService } from '../users/users.service';
import {
  type ActivityHeader,
  type ChangedActivity,
  deleteActivity,
  findActivityDetail,
  findIdUse,
  findUploadSettings,
  findVisibleActivityHeader,
  insertActivity,
  listActivities,
  updateActivity,
  updateDuplicateStates,
} from './activities.repository';
import { selectComparison } from './activity-comparison';
import { createActivityRows, createAnalyses } from './activity-rows';
import {
  findStoredTrack,
  findVisibleAnalysis,
  insertTrack,
  listComparisonCandidates,
  type StoredTrack,
  updateAnalyses,
} from './activity-tracks.repository';
import { toActivitySummary } from './activity.mapper';
import type {
  ActivityAnalysisDto,
  ActivityChanges,
  ActivityDto,
  ActivityListQuery,
  ActivitySummary,
  ActivityTrackDto,
  ActivityUpload,
} from './dto/activity.dto';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface ActivitiesChangedEvent {
  userId: string;
  /** The old and new values of the activity, and every activity whose duplicate state changed. */
  activities: ChangedActivity[];
  uploadedActivityId?: string;
  /** Set with `uploadedActivityId`, which saves a handler from loading the track. */
  uploadedTrack?: ProcessedTrack;
}

export interface TrackProcessedEvent {
  userId: string;
  activityId: string;
  sport: ActivitySport;
  track: ProcessedTrack;
  hiddenZones: Coordinate[];
}

/** Every hook runs under `lockUsers`. */
export class ActivitiesService {
  /** Runs last in an upload, an edit or a deletion. */
  readonly onActivitiesChanged = new TransactionHook<ActivitiesChangedEvent>();
  /** Runs in an upload and in a change of sport. */
  readonly onTrackProcessed = new TransactionHook<TrackProcessedEvent>();
  /** Runs while the rows that reference the activity still exist. */
  readonly onActivityDeleting = new TransactionHook<{ userId: string; activityId: string }>();

  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
  ) {}

  /** Repeating an upload changes nothing, and returns the stored activity. */
  async uploadActivity(
    userId: string,
    upload: ActivityUpload,
  ): Promise<{ activity: ActivityDto; isNew: boolean }> {
    this.assertNotInFuture(upload.points);
    const isNew = await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const idUse = await findIdUse(transaction, upload.id);
      if (!idUse) await this.storeUpload(transaction, userId, upload);
      else if (idUse.userId !== userId) throw createIdConflict(upload.id);
      else if (idUse.isDeleted)
        throw new ConflictError('activity_deleted', `activity ${upload.id} was deleted`);
      return !idUse;
    });
    return { activity: await this.getActivity(userId, upload.id), isNew };
  }

  async updateActivity(userId: string, activityId: string, changes: ActivityChanges): Promise<ActivityDto> {
    await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const activity = await this.getOwnActivityHeader(transaction, userId, activityId);
      const { sport = activity.sport } = changes;
      await updateActivity(
        transaction,
        activityId,
        changes.notes === '' ? { ...changes, notes: null } : changes,
      );
      if (sport !== activity.sport) await this.reprocessTrack(transaction, { ...activity, sport });
      await this.publishChange(transaction, activity, { activities: [activity, { ...activity, sport }] });
    });
    return this.getActivity(userId, activityId);
  }

  async deleteActivity(userId: string, activityId: string): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const activity = await this.getOwnActivityHeader(transaction, userId, activityId);
      await this.onActivityDeleting.runHandlers(transaction, { userId, activityId });
      await deleteActivity(transaction, activity);
      await this.publishChange(transaction, activity, { activities: [activity] });
    });
  }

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
    const { database } = this.context;
    const { userId } = await this.getVisibleActivityHeader(database, viewerId, activityId);
    const { points, pauses, hiddenZones } = await this.getStoredTrack(database, activityId);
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

  private assertNotInFuture(points: TrackPoint[]): void {
    const maxTimeMs = this.context.clock.getCurrentDate().getTime() + MAX_CLOCK_SKEW_MS;
    const index = points.findIndex(({ t }) => t > maxTimeMs);
    if (index >= 0)
      throw new ValidationError(
        { [`points.${index}.t`]: 'must be at most 5 minutes in the future' },
        'points_in_future',
      );
  }

  private async storeUpload(transaction: Transaction, userId: string, upload: ActivityUpload): Promise<void> {
    // Read under the lock, so that a concurrent opt-out cannot leave heart rate behind.
    const user = await findUploadSettings(transaction, userId);
    if (!user) throw new NotFoundError('user', userId);
    const { track, activityRow, trackRow } = createActivityRows(
      user,
      upload,
      this.context.clock.getCurrentDate(),
    );
    const { id, sport } = upload;

    if (!(await insertActivity(transaction, activityRow))) throw createIdConflict(id);
    await insertTrack(transaction, trackRow);
    await this.onTrackProcessed.runHandlers(transaction, {
      userId,
      activityId: id,
      sport,
      track,
      hiddenZones: trackRow.hiddenZones,
    });
    await this.publishChange(transaction, activityRow, {
      activities: [activityRow],
      uploadedActivityId: id,
      uploadedTrack: track,
    });
  }

  private async reprocessTrack(
    transaction: Transaction,
    { id, userId, sport }: ActivityHeader,
  ): Promise<void> {
    const { points, pauses, hiddenZones } = await this.getStoredTrack(transaction, id);
    const track = processTrack(points, pauses);
    await updateActivity(transaction, id, { exclusionReason: isTooFast(track, sport) ? 'tooFast' : null });
    await updateAnalyses(transaction, id, createAnalyses(track, hiddenZones, sport));
    await this.onTrackProcessed.runHandlers(transaction, {
      userId,
      activityId: id,
      sport,
      track,
      hiddenZones,
    });
  }

  private async publishChange(
    transaction: Transaction,
    activity: ActivityHeader,
    event: Omit<ActivitiesChangedEvent, 'userId'>,
  ): Promise<void> {
    const changed = [...event.activities, ...(await updateDuplicateStates(transaction, activity))];
    const distinct = new Map(
      changed.map(({ id, sport, startedAt }) => [`${id}/${sport}`, { id, sport, startedAt }]),
    );
    await this.onActivitiesChanged.runHandlers(transaction, {
      ...event,
      userId: activity.userId,
      activities: [...distinct.values()],
    });
  }
}

function createIdConflict(activityId: string): ConflictError {
  return new ConflictError('activity_id_taken', `id ${activityId} belongs to an activity of another user`);
}
