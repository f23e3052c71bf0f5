import {
  calculateDistance,
  type Coordinate,
  getLongitudeDifference,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type TrackSample,
} from '@outdo/domain';
import { GROUND_SQUARES } from './groundSquares';
import type { GroundPoint, RoutePoint } from './protocol';
import { getItem, interpolatePoint } from './route';

const POINT_COUNT = 600;
const MIN_RADIUS_M = 80;
/** The marker crosses a gap in this share of the time that it takes for a recorded step of that length. */
const GAP_TIME_RATIO = 0.4;
const MAX_MERCATOR_LAT = 85;

/** A square of a Web Mercator map. */
export interface MapRegion {
  center: Coordinate;
  sideLonDegrees: number;
}

export interface RouteLayout {
  points: RoutePoint[];
  /** The map regions of `GROUND_SQUARES`. */
  regions: MapRegion[];
}

/** Web Mercator's y, in degrees of longitude. Map images use it, so the route lies exactly on them. */
function toMercatorY(lat: number): number {
  const clampedLat = Math.min(MAX_MERCATOR_LAT, Math.max(-MAX_MERCATOR_LAT, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function toLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Fits a track into the unit circle. Returns null if `samples` cover no distance. */
export function createRouteLayout(samples: TrackSample[]): RouteLayout | null {
  const first = samples[0];
  if (!first || getItem(samples, samples.length - 1).distanceM <= first.distanceM) return null;

  const points = resamplePoints(createMercatorPoints(samples), measureTravel(samples));
  const center = findCenter(points);
  const radius = Math.max(
    MIN_RADIUS_M / (METRES_PER_DEGREE * Math.cos(toLatitude(center.y) * RADIANS_PER_DEGREE)),
    ...points.map(({ x, y }) => Math.hypot(x - center.x, y - center.y)),
  );
  return {
    points: points.map((point) => ({
      ...point,
      x: (point.x - center.x) / radius,
      y: (point.y - center.y) / radius,
    })),
    regions: GROUND_SQUARES.map((square) => ({
      center: {
        lat: toLatitude(center.y + square.center.y * radius),
        lon: getLongitudeDifference(0, first.lon + center.x + square.center.x * radius),
      },
      sideLonDegrees: square.side * radius,
    })),
  };
}

/** Returns the running sum of `measureStep` at each sample. */
function accumulateSteps(
  samples: TrackSample[],
  measureStep: (from: TrackSample, to: TrackSample) => number,
): number[] {
  let sum = 0;
  return samples.map((sample, index) => (sum += measureStep(samples[index - 1] ?? sample, sample)));
}

function toFractions(sums: number[]): number[] {
  const total = getItem(sums, sums.length - 1);
  return sums.map((sum, index) => (total > 0 ? sum / total : index / (sums.length - 1)));
}

function measureTravel(samples: TrackSample[]): number[] {
  return toFractions(
    accumulateSteps(samples, (from, to) =>
      to.isAfterGap ? calculateDistance(from, to) * GAP_TIME_RATIO : to.distanceM - from.distanceM,
    ),
  );
}

function createMercatorPoints(samples: TrackSample[]): RoutePoint[] {
  const distances = toFractions(accumulateSteps(samples, (from, to) => to.distanceM - from.distanceM));
  const times = toFractions(accumulateSteps(samples, (from, to) => Math.max(0, to.movingS - from.movingS)));
  const climbs = toFractions(
    accumulateSteps(samples, (from, to) =>
      to.isAfterGap || from.altM === null || to.altM === null ? 0 : Math.max(0, to.altM - from.altM),
    ),
  );
  return samples.map(({ lat, lon, altM, isAfterGap }, index) => ({
    x: getLongitudeDifference(getItem(samples, 0).lon, lon),
    y: toMercatorY(lat),
    distanceFraction: getItem(distances, index),
    timeFraction: getItem(times, index),
    climbFraction: getItem(climbs, index),
    altM,
    isAfterGap,
  }));
}

/** Returns `POINT_COUNT` points at equal steps of `travelFractions`, which has a value for each of `points`. */
function resamplePoints(points: RoutePoint[], travelFractions: number[]): RoutePoint[] {
  let toIndex = 1;
  const leadingPoints = Array.from({ length: POINT_COUNT - 1 }, (_item, index) => {
    const travel = index / (POINT_COUNT - 1);
    while (getItem(travelFractions, toIndex) <= travel) toIndex++;
    const [start, end] = [getItem(travelFractions, toIndex - 1), getItem(travelFractions, toIndex)];
    return interpolatePoint(
      getItem(points, toIndex - 1),
      getItem(points, toIndex),
      (travel - start) / (end - start),
    );
  });
  return [...leadingPoints, getItem(points, points.length - 1)];
}

function findCenter(points: GroundPoint[]): GroundPoint {
  const findMidpoint = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  return { x: findMidpoint(points.map(({ x }) => x)), y: findMidpoint(points.map(({ y }) => y)) };
}
