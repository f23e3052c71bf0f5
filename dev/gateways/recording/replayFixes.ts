import { type Coordinate, offsetCoordinate } from '@outdo/domain';
import type { LocationFix } from '../../../src/gateways/recording.gateways';

export interface ReplayRoute {
  distanceM: number;
  durationS: number;
}

/** In Lisbon, the city of the demo data. */
export const REPLAY_START: Coordinate = { lat: 38.7253, lon: -9.15 };

/** A loop through a street grid: the heading of each street in degrees, and its length in blocks. */
const STREETS = [
  [0, 2],
  [270, 1],
  [0, 3],
  [90, 3],
  [0, 2],
  [90, 4],
  [180, 2],
  [90, 1],
  [180, 4],
  [270, 3],
  [180, 1],
  [270, 4],
] as const;
const LOOP_BLOCK_COUNT = STREETS.reduce((total, [, blockCount]) => total + blockCount, 0);
const GRID_ROTATION_DEGREES = -15;

/** Returns the fix `movingS` seconds into a loop of the route's distance, at an even pace. */
export function createReplayFix(route: ReplayRoute, movingS: number, timeMs: number): LocationFix {
  const travelledM = (route.distanceM * movingS) / route.durationS;
  const blockM = route.distanceM / LOOP_BLOCK_COUNT;
  let remainingM = travelledM;
  let position = REPLAY_START;
  for (const [headingDegrees, blockCount] of STREETS) {
    const lengthM = Math.min(remainingM, blockCount * blockM);
    const headingRad = ((headingDegrees + GRID_ROTATION_DEGREES) * Math.PI) / 180;
    position = offsetCoordinate(position, lengthM * Math.cos(headingRad), lengthM * Math.sin(headingRad));
    remainingM -= lengthM;
  }
  return {
    lat: Number(position.lat.toFixed(7)),
    lon: Number(position.lon.toFixed(7)),
    t: timeMs,
    altM: Number((60 + 14 * Math.sin(travelledM / 450)).toFixed(1)),
    accuracyM: 5,
  };
}
