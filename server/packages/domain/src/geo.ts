export interface Coordinate {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance in metres. */
export function calculateDistance(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + latScale * lonTerm)));
}

/** Moves a coordinate on the local tangent plane, which is accurate for offsets of a few kilometres. */
export function offsetCoordinate(origin: Coordinate, northM: number, eastM: number): Coordinate {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: origin.lon + eastM / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}
