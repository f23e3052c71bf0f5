import { randomUUID } from 'node:crypto';
import type { ActivityAnalysisDto, ActivityDto, ActivityUpload } from '../src/activities/dto/activity.dto';
import type { Json, TestServer } from './test-server';
import { buildTrack, type TrackOptions } from './tracks';

export { buildTrack };

export interface UploadOptions extends Partial<ActivityUpload>, Omit<TrackOptions, 'startTimeMs'> {
  startedAt?: Date | string;
}

const START_SPACING_MS = 60_000;
const nextEndTimesMs = new Map<string, number>();

/** Returns the body of a public 5 km run at 5:00 per km. */
export function buildUpload({ startedAt, ...options }: UploadOptions = {}): ActivityUpload {
  const {
    id = randomUUID(),
    sport = 'run',
    title = 'Morning run',
    visibility = 'public',
    source = 'phone',
  } = options;
  const startTimeMs = startedAt === undefined ? undefined : new Date(startedAt).getTime();
  const points = options.points ?? buildTrack({ ...options, startTimeMs });
  return { id, sport, title, notes: options.notes, visibility, source, points, pauses: options.pauses ?? [] };
}

/**
 * Uploads an activity. Without `startedAt` or `points` it ends just before the server's current time,
 * or before the athlete's previous such upload, so that the two are not duplicates.
 */
export function uploadActivity(
  server: TestServer,
  user: { id: string },
  options: UploadOptions = {},
): Promise<Json<ActivityDto>> {
  let { startedAt } = options;
  if (startedAt === undefined && !options.points) {
    const key = `${user.id}/${server.getDate().getTime()}`;
    const durationMs = buildTrack({ ...options, startTimeMs: 0 }).at(-1)?.t ?? 0;
    startedAt = new Date((nextEndTimesMs.get(key) ?? server.getDate().getTime()) - durationMs);
    nextEndTimesMs.set(key, startedAt.getTime() - START_SPACING_MS);
  }
  return server.fetchBody<ActivityDto>(user, 'post', '/activities', buildUpload({ ...options, startedAt }));
}

export function getAnalysis(
  server: TestServer,
  viewer: { id: string },
  activity: { id: string },
): Promise<Json<ActivityAnalysisDto>> {
  return server.fetchBody<ActivityAnalysisDto>(viewer, 'get', `/activities/${activity.id}/analysis`);
}
