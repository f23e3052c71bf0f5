import { randomUUID } from 'node:crypto';
import { buildTrack, type TrackOptions } from '../../server/test/tracks';
import type { ApiSchemas } from '../../src/services/api.types';
import type { TestAthlete } from './api';

type RunOptions = TrackOptions &
  Partial<Pick<ApiSchemas['ActivityUpload'], 'sport' | 'title' | 'notes' | 'visibility'>>;

const nextEndTimesMs = new Map<string, number>();

/**
 * Uploads a public 5 km run at 5:00 per km. Without `startTimeMs` it ends now, or before the athlete's
 * previous such run, so that the two are not duplicates.
 */
export function uploadRun(athlete: TestAthlete, options: RunOptions = {}): Promise<ApiSchemas['Activity']> {
  const { sport = 'run', title = 'Morning run', visibility = 'public', notes } = options;
  const durationMs = buildTrack({ ...options, startTimeMs: 0 }).at(-1)?.t ?? 0;
  const startTimeMs = options.startTimeMs ?? (nextEndTimesMs.get(athlete.id) ?? Date.now()) - durationMs;
  if (options.startTimeMs === undefined) nextEndTimesMs.set(athlete.id, startTimeMs);
  const points = buildTrack({ ...options, startTimeMs });
  return athlete.api.post('/activities', {
    body: { id: randomUUID(), sport, title, notes, visibility, source: 'phone', points, pauses: [] },
  });
}
