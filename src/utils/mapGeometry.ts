import { type Coordinate, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@outdo/domain';
import type { MapContent } from '../gateways/map.gateways';

/** The camera never zooms in beyond this span, so a single point still has surroundings. */
const MIN_SPAN_M = 300;
const MAX_DRAWN_POINT_COUNT = 1000;

interface MapBounds {
  center: Coordinate;
  latSpan: number;
  lonSpan: number;
}

/** Returns `lon - referenceLon` along the shorter way, also across the antimeridian. */
function getLonOffset(lon: number, referenceLon: number): number {
  return ((lon - referenceLon + 540) % 360) - 180;
}

/** Keeps evenly spaced points and the last one, so that drawing costs the same for any route length. */
export function downsampleRoute(route: Coordinate[]): Coordinate[] {
  const stride = Math.ceil(route.length / MAX_DRAWN_POINT_COUNT);
  if (stride <= 1) return route;
  const pointCount = Math.ceil((route.length - 1) / stride) + 1;
  return Array.from(
    { length: pointCount },
    (_, index) => route[Math.min(index * stride, route.length - 1)] as Coordinate,
  );
}

export function findBounds({ routes = [], mutedRoutes = [], markers = [] }: MapContent): MapBounds | null {
  const coordinates = [
    ...[...routes, ...mutedRoutes].flatMap(downsampleRoute),
    ...markers.map(({ coordinate }) => coordinate),
  ];
  const origin = coordinates[0];
  if (!origin) return null;
  let [south, north, west, east] = [origin.lat, origin.lat, 0, 0];
  for (const { lat, lon } of coordinates) {
    const lonOffset = getLonOffset(lon, origin.lon);
    [south, north, west, east] = [
      Math.min(south, lat),
      Math.max(north, lat),
      Math.min(west, lonOffset),
      Math.max(east, lonOffset),
    ];
  }
  const center = { lat: (south + north) / 2, lon: getLonOffset(origin.lon + (west + east) / 2, 0) };
  const minLatSpan = MIN_SPAN_M / METRES_PER_DEGREE;
  return {
    center,
    latSpan: Math.max(north - south, minLatSpan),
    lonSpan: Math.max(east - west, minLatSpan / Math.cos(center.lat * RADIANS_PER_DEGREE)),
  };
}

/** Returns the function that maps a coordinate to a position, so that `bounds` fits into `frame`. */
export function createProjection(
  bounds: MapBounds,
  frame: { x: number; y: number; width: number; height: number },
) {
  const lonScale = Math.cos(bounds.center.lat * RADIANS_PER_DEGREE);
  const pixelsPerDegree = Math.min(frame.width / (bounds.lonSpan * lonScale), frame.height / bounds.latSpan);
  return ({ lat, lon }: Coordinate) => ({
    x: frame.x + frame.width / 2 + getLonOffset(lon, bounds.center.lon) * lonScale * pixelsPerDegree,
    y: frame.y + frame.height / 2 - (lat - bounds.center.lat) * pixelsPerDegree,
  });
}
