import { calculateDistance, type Coordinate, METRES_PER_DEGREE, offsetCoordinate } from '../geo';
import type { TrackSample } from './track';

const HIDDEN_ZONE_RADIUS_M = 300;
export const MAX_HIDDEN_ZONE_OFFSET_M = 100;

export interface HiddenZoneOffset {
  northM: number;
  eastM: number;
}

/** Returns the centres of the circles that hide the first and the last of `points` from other athletes. */
export function findHiddenZones(points: Coordinate[], { northM, eastM }: HiddenZoneOffset): Coordinate[] {
  return [...points.slice(0, 1), ...points.slice(-1)].map((point) => offsetCoordinate(point, northM, eastM));
}

export function isInHiddenZone(point: Coordinate, hiddenZones: Coordinate[]): boolean {
  return hiddenZones.some(
    (center) =>
      // The latitude test rejects most points without trigonometry.
      Math.abs(center.lat - point.lat) * METRES_PER_DEGREE <= HIDDEN_ZONE_RADIUS_M &&
      calculateDistance(center, point) <= HIDDEN_ZONE_RADIUS_M,
  );
}

/**
 * Removes the samples inside the zones, anywhere in the track. The totals of the others skip the removed
 * parts, because the distance from a route's start to its first visible point would locate that start.
 */
export function trimRouteEnds(samples: TrackSample[], hiddenZones: Coordinate[]): TrackSample[] {
  const visibleSamples: TrackSample[] = [];
  let previous: TrackSample | null = null;
  let distanceM = 0;
  let movingS = 0;
  for (const sample of samples) {
    if (isInHiddenZone(sample, hiddenZones)) {
      previous = null;
      continue;
    }
    distanceM += sample.distanceM - (previous ?? sample).distanceM;
    movingS += sample.movingS - (previous ?? sample).movingS;
    const { lat, lon, t, altM } = sample;
    visibleSamples.push({
      lat,
      lon,
      t,
      altM,
      distanceM,
      movingS,
      isAfterGap: sample.isAfterGap || !previous,
    });
    previous = sample;
  }
  return visibleSamples;
}
