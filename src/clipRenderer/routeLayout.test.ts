import { getLongitudeDifference, trimRouteEnds } from '@outdo/domain';
import fc from 'fast-check';
import {
  buildLayout,
  buildSamples,
  PROPERTY_OPTIONS,
  ROUTE_START,
  routeLayoutArbitrary,
} from '../../test/builders/clips';
import { getItem } from './route';
import { createRouteLayout } from './routeLayout';

const NORTH = { bearingRad: 0, stepCount: 40 };
const EAST = { bearingRad: Math.PI / 2, stepCount: 40 };

it('fits every route into the unit circle', () => {
  fc.assert(
    fc.property(routeLayoutArbitrary, ({ points }) =>
      points.every(({ x, y }) => Math.hypot(x, y) <= 1 + 1e-9),
    ),
    PROPERTY_OPTIONS,
  );
});

it('centres the wide map region on the route', () => {
  const samples = buildSamples([NORTH]);

  const { center } = getItem(buildLayout(samples).regions, 0);

  expect(center.lat).toBeCloseTo(getItem(samples, 20).lat, 5);
  expect(center.lon).toBeCloseTo(ROUTE_START.lon, 5);
});

it('keeps a route across the antimeridian in one piece', () => {
  const samples = buildSamples([EAST], { lat: -16.8, lon: 179.99 }).map((sample) => ({
    ...sample,
    lon: getLongitudeDifference(0, sample.lon),
  }));

  expect(getItem(buildLayout(samples).regions, 0).sideLonDegrees).toBeLessThan(1);
});

it('crosses a hidden zone in the middle of the route without a line or distance', () => {
  const samples = buildSamples([NORTH]);

  const { points } = buildLayout(trimRouteEnds(samples, [getItem(samples, 20)]));

  const middlePoints = points.filter(({ y }) => Math.abs(y) < 0.29);
  expect(middlePoints.every(({ isAfterGap }) => isAfterGap)).toBe(true);
  expect(new Set(middlePoints.map(({ distanceFraction }) => distanceFraction)).size).toBe(1);
});

it.each([0, 1])('has no layout for %i samples', (sampleCount) => {
  expect(createRouteLayout(buildSamples([NORTH]).slice(0, sampleCount))).toBeNull();
});
