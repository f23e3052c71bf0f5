import {
  type ActivitySport,
  type Coordinate,
  isTooFast,
  type ProcessedTrack,
  processTrack,
  type TrackPoint,
} from '@outdo/domain';
import { MINUTE_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { ConflictError, NotFoundError, ValidationError } from '../common/errors';
import { TransactionHook } from '../common/transaction-hook';
import { lockUsers } from '../users/users.repository';
import {
  type ActivityHeader,
  type ChangedActivity,
  deleteActivity,
  findIdUse,
  findUploadSettings,
  insertActivity,
  updateActivity,
  updateDuplicateStates,
} from './activities.repository';
import type { ActivityReadsService } from './activity-reads.service';
import { createActivityRows, createAnalyses } from './activity-rows';
import { insertTrack, updateAnalyses } from './activity-tracks.repository';
import type { ActivityChanges, ActivityDto, ActivityUpload } from './dto/activity.dto';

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

/** Uploads, edits and deletions. Every hook runs under `lockUsers`. */
export class ActivitiesService {
  /** Runs last in an upload, an edit or a deletion. */
  readonly onActivitiesChanged = new TransactionHook<ActivitiesChangedEvent>();
  /** Runs in an upload and in a change of sport. */
  readonly onTrackProcessed = new TransactionHook<TrackProcessedEvent>();
  /** Runs while the rows that reference the activity still exist. */
  readonly onActivityDeleting = new TransactionHook<{ userId: string; activityId: string }>();

  constructor(
    private readonly context: Context,
    private readonly reads: ActivityReadsService,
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
    return { activity: await this.reads.getActivity(userId, upload.id), isNew };
  }

  async updateActivity(userId: string, activityId: string, changes: ActivityChanges): Promise<ActivityDto> {
    await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const activity = await this.reads.getOwnActivityHeader(transaction, userId, activityId);
      const { sport = activity.sport } = changes;
      await updateActivity(
        transaction,
        activityId,
        changes.notes === '' ? { ...changes, notes: null } : changes,
      );
      if (sport !== activity.sport) await this.reprocessTrack(transaction, { ...activity, sport });
      await this.publishChange(transaction, activity, { activities: [activity, { ...activity, sport }] });
    });
    return this.reads.getActivity(userId, activityId);
  }

  async deleteActivity(userId: string, activityId: string): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const activity = await this.reads.getOwnActivityHeader(transaction, userId, activityId);
      await this.onActivityDeleting.runHandlers(transaction, { userId, activityId });
      await deleteActivity(transaction, activity);
      await this.publishChange(transaction, activity, { activities: [activity] });
    });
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
    const { points, pauses, hiddenZones } = await this.reads.getStoredTrack(transaction, id);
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
