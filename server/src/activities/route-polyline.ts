import polylineCodec from '@googlemaps/polyline-codec';
import {
  type Coordinate,
  downsampleLine,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  splitAtGaps,
  type TrackSample,
} from '@outdo/domain';
import simplify from 'simplify-js';

/** Bounds the size of a polyline, and the quadratic worst case of simplifying it. */
const MAX_ROUTE_POINT_COUNT = 1500;
const MAX_LINE_COUNT = 200;
const MIN_TOLERANCE_M = 2;
const TOLERANCE_PER_ROUTE_METRE = 1 / 3000;

interface EncodedRoute {
  polyline: string;
  gapIndexes: number[];
}

/** Returns a subset of the points that stays within `toleranceM` of the line. */
export function simplifyLine(line: Coordinate[], toleranceM: number): Coordinate[] {
  const lonScale = Math.cos((line[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  const points = line.map(({ lat, lon }) => ({ x: lon * lonScale, y: lat }));
  return simplify(points, toleranceM / METRES_PER_DEGREE).map(({ x, y }) => ({ lat: y, lon: x / lonScale }));
}

export function encodePolyline(line: Coordinate[]): string {
  return polylineCodec.encode(line.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): Coordinate[] {
  return polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}

/** Returns the route at the detail that a map of all of it can show. */
export function encodeRoute(samples: TrackSample[]): EncodedRoute {
  const toleranceM = Math.max(MIN_TOLERANCE_M, (samples.at(-1)?.distanceM ?? 0) * TOLERANCE_PER_ROUTE_METRE);
  const points: Coordinate[] = [];
  const gapIndexes: number[] = [];
  for (const line of downsampleLine(splitAtGaps(samples), MAX_LINE_COUNT)) {
    const maxPointCount = Math.ceil((MAX_ROUTE_POINT_COUNT * line.length) / samples.length);
    if (points.length > 0) gapIndexes.push(points.length);
    points.push(...simplifyLine(downsampleLine(line, maxPointCount), toleranceM));
  }
  return { polyline: encodePolyline(points), gapIndexes };
}
