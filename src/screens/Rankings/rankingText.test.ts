import { getRankingText } from './rankingText';

it.each([
  ['points', 3, '3 points behind 6th'],
  ['distance', 1300, '1.3 km behind 6th'],
] as const)('describes a %s gap in a finished season as final', (metric, gap, expectedText) => {
  const { describeGap } = getRankingText(metric, 'run', true);

  expect(describeGap({ rank: 6, gap, user: null }, '6th')).toBe(expectedText);
});
