import { decode } from '@googlemaps/polyline-codec';
import type { Coordinate } from '@outdo/domain';

/** Returns the unbroken lines of an encoded route. A route that is hidden entirely has none. */
export function decodeRoutes(polyline: string, gapIndexes: number[] = []): Coordinate[][] {
  const points = decode(polyline).map(([lat, lon]) => ({ lat, lon }));
  return [0, ...gapIndexes]
    .map((startIndex, lineIndex) => points.slice(startIndex, gapIndexes[lineIndex]))
    .filter((line) => line.length > 1);
}
