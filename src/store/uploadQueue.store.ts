import {
  type ActivitySport,
  type Coordinate,
  downsampleLine,
  MINUTE_MS,
  processTrack,
  splitAtGaps,
  type TrackMetrics,
  type Visibility,
} from '@outdo/domain';
import { createStore } from 'zustand';
import type { Gateways } from '../gateways';
import type { ApiBody } from '../services/api.types';
import { ApiError, isTransientError } from '../services/ApiError';
import { StoredValue } from './StoredValue';

const FORMAT_VERSION = 1;
const THUMBNAIL_POINT_COUNT = 150;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** A finished activity from the recorder or the watch, as `POST /activities` takes it. */
export type FinishedActivity = ApiBody<'post', '/activities'>;

export interface Refusal {
  code: string;
  /** The names of the fields that the server rejected. */
  fieldNames: string[];
}

type SyncStatus =
  { syncState: 'local' | 'uploading' | 'synced' } | { syncState: 'refused'; refusal: Refusal };

/** An entry of the queue. Its points are in a file of their own. */
export type QueuedActivity = {
  id: string;
  sport: ActivitySport;
  title: string;
  visibility: Visibility;
  source: FinishedActivity['source'];
  startTimeMs: number;
  metrics: TrackMetrics;
  /** A thinned copy of the route, for a thumbnail. */
  routes: Coordinate[][];
} & SyncStatus;

interface UploadQueueDependencies extends Pick<Gateways, 'storage' | 'files'> {
  userId: string;
  uploadActivity: (activity: FinishedActivity) => Promise<unknown>;
  isOnline: () => boolean;
  onUploaded: () => void;
}

/**
 * The account's unsent activities. Each is stored first, and removed only after the server confirmed it.
 * The server ignores a repeated id, so a retry after a lost response creates no second activity.
 */
export class UploadQueue {
  /** In the order of saving. A synced activity stays until the app closes, for the screen that shows it. */
  readonly state = createStore<{ activities: QueuedActivity[] }>(() => ({ activities: [] }));
  private readonly storedActivities: StoredValue<QueuedActivity[]>;
  private isLoaded = false;
  private lastChange: Promise<unknown> = Promise.resolve();
  private isStarted = false;
  private isUploading = false;
  private isPassRequested = false;
  private failedPassCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: UploadQueueDependencies) {
    const { storage, userId } = dependencies;
    this.storedActivities = new StoredValue(storage, `upload-queue.${userId}`, FORMAT_VERSION);
  }

  start(): void {
    this.isStarted = true;
    this.uploadNow();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the activity is on the device. An id that is already queued changes nothing. */
  async enqueueActivity(activity: FinishedActivity): Promise<void> {
    await this.runExclusively(async () => {
      if (this.findActivity(activity.id)) return;
      await this.dependencies.files.writeText(this.getFileName(activity.id), JSON.stringify(activity));
      await this.saveActivities([...this.state.getState().activities, createEntry(activity)]);
    });
    this.uploadNow();
  }

  async readActivity(id: string): Promise<FinishedActivity> {
    const json = await this.dependencies.files.readText(this.getFileName(id));
    if (json === null) throw new Error(`activity ${id} has no file on this device`);
    return JSON.parse(json) as FinishedActivity;
  }

  /** Sends a refused activity again. */
  async retryUpload(id: string): Promise<void> {
    await this.updateActivity(id, { syncState: 'local' });
    this.uploadNow();
  }

  async removeActivity(id: string): Promise<void> {
    await this.runExclusively(() =>
      this.saveActivities(this.state.getState().activities.filter((activity) => activity.id !== id)),
    );
    await this.dependencies.files.deleteFile(this.getFileName(id));
  }

  /** Skips the backoff. Call it when the connection is likely to be back. */
  uploadNow(): void {
    this.failedPassCount = 0;
    void this.runPasses();
  }

  private async runPasses(): Promise<void> {
    this.isPassRequested = true;
    if (this.isUploading) return;
    this.isUploading = true;
    clearTimeout(this.retryTimer);
    let isComplete = true;
    while (this.isPassRequested && this.isStarted) {
      this.isPassRequested = false;
      isComplete = await this.uploadWaitingActivities().catch(() => false);
    }
    this.isUploading = false;
    if (isComplete || !this.isStarted) return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** this.failedPassCount++);
    this.retryTimer = setTimeout(() => void this.runPasses(), delayMs);
  }

  /** Tries each activity once, so that none blocks another. Resolves to whether none is left waiting. */
  private async uploadWaitingActivities(): Promise<boolean> {
    const listWaiting = () =>
      this.state.getState().activities.filter(({ syncState }) => ['local', 'uploading'].includes(syncState));
    for (const { id } of await this.runExclusively(listWaiting)) {
      if (this.isStarted && this.dependencies.isOnline() && this.findActivity(id))
        await this.attemptUpload(id);
    }
    return listWaiting().length === 0;
  }

  private async attemptUpload(id: string): Promise<void> {
    await this.updateActivity(id, { syncState: 'uploading' });
    try {
      await this.dependencies.uploadActivity(await this.readActivity(id));
    } catch (error) {
      if (!this.isStarted) return;
      const refusal = toRefusal(error);
      // An earlier attempt reached the server, and the athlete has deleted the activity since.
      if (refusal?.code === 'activity_deleted') return this.removeActivity(id);
      return this.updateActivity(id, refusal ? { syncState: 'refused', refusal } : { syncState: 'local' });
    }
    // After a sign-out the stored queue belongs to the next sign-in, which repeats the upload harmlessly.
    if (!this.isStarted) return;
    await this.updateActivity(id, { syncState: 'synced' });
    this.dependencies.onUploaded();
    await this.dependencies.files.deleteFile(this.getFileName(id));
  }

  private updateActivity(id: string, change: SyncStatus): Promise<void> {
    return this.runExclusively(() =>
      this.saveActivities(
        this.state
          .getState()
          .activities.map((activity) => (activity.id === id ? { ...activity, ...change } : activity)),
      ),
    );
  }

  private async saveActivities(activities: QueuedActivity[]): Promise<void> {
    await this.storedActivities.write(
      activities
        .filter(({ syncState }) => syncState !== 'synced')
        .map((activity) =>
          activity.syncState === 'uploading' ? { ...activity, syncState: 'local' } : activity,
        ),
    );
    this.state.setState({ activities });
  }

  /** Runs changes one at a time, and only after the stored queue is loaded, so that none overwrites another. */
  private runExclusively<Result>(applyChange: () => Result | Promise<Result>): Promise<Result> {
    const result = this.lastChange.then(async () => {
      if (!this.isLoaded) this.state.setState({ activities: (await this.storedActivities.read()) ?? [] });
      this.isLoaded = true;
      return applyChange();
    });
    this.lastChange = result.catch(() => undefined);
    return result;
  }

  private findActivity(id: string): QueuedActivity | undefined {
    return this.state.getState().activities.find((activity) => activity.id === id);
  }

  private getFileName(id: string): string {
    return `upload.v${FORMAT_VERSION}.${this.dependencies.userId}.${id}.json`;
  }
}

function createEntry({
  id,
  sport,
  title,
  visibility,
  source,
  points,
  pauses,
}: FinishedActivity): QueuedActivity {
  const { samples, metrics } = processTrack(points, pauses);
  const routes = splitAtGaps(samples).map((line) =>
    downsampleLine(line, Math.ceil((THUMBNAIL_POINT_COUNT * line.length) / samples.length)).map(
      ({ lat, lon }) => ({ lat, lon }),
    ),
  );
  const startTimeMs = points[0]?.t ?? Date.now();
  return { id, sport, title, visibility, source, startTimeMs, metrics, routes, syncState: 'local' };
}

/** Returns null if the same upload can succeed later, which includes after signing in again. */
function toRefusal(error: unknown): Refusal | null {
  if (!(error instanceof ApiError) || isTransientError(error) || error.status === 401) return null;
  return { code: error.code, fieldNames: Object.keys(error.fields) };
}
