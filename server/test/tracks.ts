import { type Coordinate, offsetCoordinate, type TrackPoint } from '@outdo/domain';

export const TRACK_ORIGIN: Coordinate = { lat: 38.7223, lon: -9.1393 };
export const TRACK_START_TIME_MS = Date.parse('2027-01-15T08:00:00Z');

/** Metres north and east of the track's origin. */
export type Waypoint = [northM: number, eastM: number];

export interface TrackOptions {
  /** The length of a straight line to the north. Ignored when `waypoints` is set. */
  distanceM?: number;
  waypoints?: Waypoint[];
  /** By default, the time that a pace of 5:00 per km takes. */
  durationS?: number;
  intervalS?: number;
  startTimeMs?: number;
  origin?: Coordinate;
  hr?: number;
}

/** Returns the fixes of a movement at constant speed, which climbs 1 m per 100 m. */
export function buildTrack({
  distanceM = 5000,
  waypoints = [
    [0, 0],
    [distanceM, 0],
  ],
  durationS,
  intervalS = 5,
  startTimeMs = TRACK_START_TIME_MS,
  origin = TRACK_ORIGIN,
  hr,
}: TrackOptions = {}): TrackPoint[] {
  const legs = waypoints.slice(1).map((to, index) => {
    const from = waypoints[index] ?? to;
    return { from, to, lengthM: Math.hypot(to[0] - from[0], to[1] - from[1]) };
  });
  const totalM = legs.reduce((sumM, leg) => sumM + leg.lengthM, 0);
  const totalS = durationS ?? totalM * 0.3;

  const findCoordinate = (travelledM: number): Coordinate => {
    let remainingM = travelledM;
    for (const { from, to, lengthM } of legs) {
      if (remainingM < lengthM) {
        const fraction = remainingM / lengthM;
        return offsetCoordinate(
          origin,
          from[0] + (to[0] - from[0]) * fraction,
          from[1] + (to[1] - from[1]) * fraction,
        );
      }
      remainingM -= lengthM;
    }
    return offsetCoordinate(origin, ...(waypoints[waypoints.length - 1] ?? [0, 0]));
  };

  return Array.from({ length: Math.ceil(totalS / intervalS) + 1 }, (_item, index) => {
    const elapsedS = Math.min(index * intervalS, totalS);
    const travelledM = (totalM * elapsedS) / totalS;
    const t = startTimeMs + Math.round(elapsedS * 1000);
    return { ...findCoordinate(travelledM), t, altM: 20 + travelledM / 100, hr };
  });
}

/** Appends a track that starts at the time and position of the last of `points`. */
export function extendTrack(points: TrackPoint[], options: TrackOptions): TrackPoint[] {
  const last = points[points.length - 1];
  return [...points, ...buildTrack({ origin: last, startTimeMs: last?.t, ...options }).slice(1)];
}
