import { createActivityFigures } from './statisticsFormat';

const MATCH_COUNTS = { winCount: 0, drawCount: 0, lossCount: 0 };

it.each([
  ['a week', { distanceM: 31_200, movingS: 9480, elevGainM: 212 }, ['31.2', '2:38', '212']],
  [
    'several years',
    { distanceM: 24_123_400, movingS: 3_157_380, elevGainM: 242_574 },
    ['24,123', '877', '242,574'],
  ],
])('formats the totals of %s', (_period, totals, expectedValues) => {
  const figures = createActivityFigures({ ...totals, ...MATCH_COUNTS, activityCount: 3 }, 'Rides');

  expect(figures.map(({ value }) => value)).toEqual(expectedValues);
});
