import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SPORTS } from '../sports';
import { BADGES } from './catalogue';
import { describeBadge, formatBadgeProgress, isBadgeEarned } from './progress';

it('has a badge for each sport', () => {
  expect(new Set(BADGES.map(({ sport }) => sport))).toEqual(new Set(SPORTS));
});

it.each(['id', 'name'] as const)('gives each badge its own %s', (field) => {
  expect(new Set(BADGES.map((badge) => badge[field])).size).toBe(BADGES.length);
});

it('describes the "10 km" badge as a running total', () => {
  expect(BADGES.filter(({ name }) => name === '10 km').map(describeBadge)).toEqual(['Run 10 km in total']);
});

it('earns a badge exactly from its threshold', () => {
  const property = fc.property(
    fc.constantFrom(...BADGES),
    fc.integer({ min: -1, max: 1000 }),
    (badge, offset) => {
      const metricValue = {
        sport: badge.sport,
        metric: badge.rule.metric,
        value: badge.rule.threshold + offset,
      };
      return isBadgeEarned(badge, [metricValue]) === offset >= 0;
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('earns no badge from the metric of another sport', () => {
  const earnedBadges = BADGES.filter((badge) =>
    isBadgeEarned(badge, [{ sport: 'ride', metric: 'totalDistanceM', value: 10_000 }]),
  );

  expect(earnedBadges).toEqual([]);
});

it.each([
  ['totalDistanceM', 500_000, 312_900, '312 of 500 km'],
  ['totalDistanceM', 10_000, 9990, '9.9 of 10 km'],
  ['totalElevGainM', 1000, 212, '212 of 1000 m'],
  ['winCount', 5, 3, '3 of 5 wins'],
] as const)('formats %s with threshold %i and value %i as "%s"', (metric, threshold, value, expectedText) => {
  expect(formatBadgeProgress({ metric, threshold }, value)).toBe(expectedText);
});
