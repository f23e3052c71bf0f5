import fc from 'fast-check';
import { buildLayout, buildSamples, PROPERTY_OPTIONS, routeLayoutArbitrary } from '../../test/builders/clips';
import { calculateFigures } from './figures';
import type { ClipScene } from './protocol';

/** 1 km at 4:00, then 1 km at 6:00. */
const SCENE: ClipScene = {
  title: 'River loop',
  subtitle: '',
  sport: 'run',
  totals: { distanceM: 2000, movingS: 600, avgSpeedMps: 2000 / 600, elevGainM: 40 },
  metrics: ['distance', 'time', 'speed', 'climb'],
  points: buildLayout(buildSamples([12, 18].map((stepS) => ({ bearingRad: 0, stepCount: 20, stepS }))))
    .points,
};

const listValues = (scene: ClipScene, progress: number) =>
  calculateFigures(scene, progress).map(({ value }) => value);

it('shows the values reached at the marker', () => {
  expect(listValues(SCENE, 0.5)).toEqual(['1.00', '4:00', '4:00', '20']);
});

it('starts at zero with the opening pace', () => {
  expect(listValues(SCENE, 0)).toEqual(['0.00', '0:00', '4:00', '0']);
});

it("ends on the activity's totals, whatever part of the route is visible", () => {
  fc.assert(
    fc.property(routeLayoutArbitrary, ({ points }) => {
      expect(listValues({ ...SCENE, points }, 1)).toEqual(['2.00', '10:00', '5:00', '40']);
    }),
    PROPERTY_OPTIONS,
  );
});

it('shows only the chosen metric, as a speed for a ride', () => {
  expect(calculateFigures({ ...SCENE, sport: 'ride', metrics: ['speed'] }, 1)).toEqual([
    { label: 'Speed', value: '12.0', unit: 'km/h' },
  ]);
});
