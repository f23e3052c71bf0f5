import { offsetCoordinate, processTrack, type TrackPoint, type TrackSample } from '@outdo/domain';
import fc from 'fast-check';
import { createRouteLayout, type RouteLayout } from '../../src/clipRenderer/routeLayout';

export const ROUTE_START = { lat: 38.7223, lon: -9.1393 };
export const PROPERTY_OPTIONS = { seed: 8, numRuns: 25 };
const STEP_M = 50;

interface Leg {
  bearingRad: number;
  stepCount: number;
  stepS?: number;
}

/** Returns a fix every 50 m along `legs`, each 1 m higher than the one before. */
export function buildRoutePoints(legs: Leg[], start = ROUTE_START): TrackPoint[] {
  let point = { ...start, t: 0, altM: 0 };
  const points = [point];
  for (const { bearingRad, stepCount, stepS = 15 } of legs) {
    for (let index = 0; index < stepCount; index++) {
      const coordinate = offsetCoordinate(
        point,
        STEP_M * Math.cos(bearingRad),
        STEP_M * Math.sin(bearingRad),
      );
      point = { ...coordinate, t: point.t + stepS * 1000, altM: point.altM + 1 };
      points.push(point);
    }
  }
  return points;
}

export function buildSamples(legs: Leg[], start = ROUTE_START): TrackSample[] {
  return processTrack(buildRoutePoints(legs, start)).samples;
}

export function buildLayout(samples: TrackSample[]): RouteLayout {
  const layout = createRouteLayout(samples);
  if (!layout) throw new Error(`${samples.length} samples cover no distance`);
  return layout;
}

/** Routes of 150 m to 120 km, with turns of any angle and changes of speed. */
export const routeLayoutArbitrary = fc
  .array(
    fc.record({
      bearingRad: fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180),
      stepCount: fc.integer({ min: 3, max: 200 }),
      stepS: fc.integer({ min: 5, max: 30 }),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((legs) => buildLayout(buildSamples(legs)));
