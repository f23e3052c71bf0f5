import type { ActivitySport } from '../sports';
import { getSample, interpolateNumber } from './samples';
import type { ProcessedTrack, TrackSample } from './track';

const MAX_SHORTFALL_RATIO = 0.01;
const HOUR_S = 3600;

export const BEST_EFFORT_DISTANCES_M: Record<ActivitySport, number[]> = {
  run: [1000, 5000, 10_000, 21_097.5, 42_195],
  ride: [5000, 10_000, 20_000, 40_000, 100_000],
};

/** A speed limit for one hour equals that limit over the distance it covers in an hour. */
const SPEED_LIMITS: Record<ActivitySport, { distanceM: number; speedMps: number }[]> = {
  run: [
    { distanceM: 1000, speedMps: 7 },
    { distanceM: 5000, speedMps: 6 },
    { distanceM: 5.5 * HOUR_S, speedMps: 5.5 },
  ],
  ride: [
    { distanceM: 1000, speedMps: 28 },
    { distanceM: 10_000, speedMps: 20 },
    { distanceM: 15 * HOUR_S, speedMps: 15 },
  ],
};

export interface BestEffort {
  distanceM: number;
  elapsedS: number;
}

/**
 * Returns the elapsed seconds of the fastest continuous stretch of `distanceM`, with the clock running
 * through pauses. A track up to 1% short counts with its time scaled up; a shorter one gives null.
 */
export function findFastestEffort(track: ProcessedTrack, distanceM: number): number | null {
  const stretchM = Math.min(distanceM, track.metrics.distanceM);
  if (track.hasTimeReversal || stretchM <= 0 || stretchM < distanceM * (1 - MAX_SHORTFALL_RATIO)) return null;
  return findShortestTime(track.samples, stretchM) * (distanceM / stretchM);
}

export function findBestEfforts(track: ProcessedTrack, sport: ActivitySport): BestEffort[] {
  return BEST_EFFORT_DISTANCES_M[sport].flatMap((distanceM) => {
    const elapsedS = findFastestEffort(track, distanceM);
    return elapsedS === null ? [] : [{ distanceM, elapsedS: Math.round(elapsedS) }];
  });
}

export function isTooFast(
  { samples, metrics, hasTimeReversal }: ProcessedTrack,
  sport: ActivitySport,
): boolean {
  return SPEED_LIMITS[sport].some(({ distanceM, speedMps }) => {
    if (metrics.distanceM < distanceM) return false;
    return hasTimeReversal
      ? metrics.distanceM > speedMps * metrics.movingS
      : distanceM > speedMps * findShortestTime(samples, distanceM);
  });
}

/** The fastest stretch starts or ends on a sample, so both cases are scanned with two indexes. */
function findShortestTime(samples: TrackSample[], stretchM: number): number {
  let shortestMs = Infinity;
  let startIndex = 0;
  for (let endIndex = 1; endIndex < samples.length; endIndex++) {
    const end = getSample(samples, endIndex);
    const beforeEnd = getSample(samples, endIndex - 1);
    let start = getSample(samples, startIndex);
    while (end.distanceM - start.distanceM >= stretchM) {
      shortestMs = Math.min(
        shortestMs,
        interpolateTime(beforeEnd, end, start.distanceM + stretchM) - start.t,
      );
      start = getSample(samples, ++startIndex);
    }
    const beforeStart = samples[startIndex - 1];
    if (beforeStart)
      shortestMs = Math.min(
        shortestMs,
        end.t - interpolateTime(beforeStart, start, end.distanceM - stretchM),
      );
  }
  return shortestMs / 1000;
}

function interpolateTime(from: TrackSample, to: TrackSample, distanceM: number): number {
  const stepM = to.distanceM - from.distanceM;
  return interpolateNumber(from.t, to.t, stepM > 0 ? (distanceM - from.distanceM) / stepM : 0);
}
