import { decode } from '@googlemaps/polyline-codec';
import { type Coordinate, createCheckpoints, isInHiddenZone } from '@outdo/domain';

/** Returns the unbroken lines of an encoded route. A route that is hidden entirely has none. */
export function decodeRoutes(polyline: string, gapIndexes: number[] = []): Coordinate[][] {
  const points = decode(polyline).map(([lat, lon]) => ({ lat, lon }));
  return [0, ...gapIndexes]
    .map((startIndex, lineIndex) => points.slice(startIndex, gapIndexes[lineIndex]))
    .filter((line) => line.length > 1);
}

/** Cuts the hidden zones out of an own route, as other athletes see it. */
export function removeHiddenParts(routes: Coordinate[][], hiddenZones: Coordinate[]): Coordinate[][] {
  const lines: Coordinate[][] = [];
  for (const route of routes) {
    let line: Coordinate[] = [];
    lines.push(line);
    // A simplified route has long straight steps, so it needs points in between.
    for (const point of createCheckpoints(route)) {
      if (!isInHiddenZone(point, hiddenZones)) line.push(point);
      else if (line.length > 0) lines.push((line = []));
    }
  }
  return lines.filter((line) => line.length > 1);
}
