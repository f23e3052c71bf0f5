import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateWinProbability } from './rating';
import { calculateSuggestionSortKey, classifyEvenness, type Competitor } from './suggestion-order';

function buildCompetitor(overrides: Partial<Competitor> = {}): Competitor {
  return {
    level: 'intermediate',
    rating: 1500,
    deviation: 80,
    training: null,
    availabilityMask: 0,
    inactiveDayCount: null,
    ...overrides,
  };
}

const viewer = buildCompetitor({
  availabilityMask: 0b111,
  training: { speedMps: 3, weeklyDistanceM: 20_000 },
});
const getTennisKey = (overrides: Partial<Competitor>) =>
  calculateSuggestionSortKey('tennis', viewer, buildCompetitor(overrides));

it('gives two athletes win probabilities that sum to 1', () => {
  const estimate = fc.record({
    rating: fc.integer({ min: 0, max: 3000 }),
    deviation: fc.integer({ min: 30, max: 350 }),
  });
  fc.assert(
    fc.property(estimate, estimate, (left, right) => {
      expect(calculateWinProbability(left, right) + calculateWinProbability(right, left)).toBeCloseTo(1);
    }),
    { seed: 1 },
  );
});

it('prefers a recently active athlete among equals', () => {
  expect(getTennisKey({ inactiveDayCount: 2 })).toBeLessThan(getTennisKey({ inactiveDayCount: 60 }));
});

it('prefers a shared free time to a slightly closer rating', () => {
  expect(getTennisKey({ rating: 1540, availabilityMask: 0b1 })).toBeLessThan(
    getTennisKey({ availabilityMask: 0b1000 }),
  );
});

it('never lets the bonuses outweigh a whole level', () => {
  expect(getTennisKey({ rating: 1800, availabilityMask: 0b111, inactiveDayCount: 0 })).toBeGreaterThan(
    getTennisKey({}),
  );
});

it('prefers a similar weekly distance at the same pace', () => {
  const getRunKey = (weeklyDistanceM: number) =>
    calculateSuggestionSortKey(
      'run',
      viewer,
      buildCompetitor({ training: { speedMps: 3, weeklyDistanceM } }),
    );

  expect(getRunKey(22_000)).toBeLessThan(getRunKey(80_000));
});

it.each([
  ['beginner', 'weaker'],
  ['intermediate', 'even'],
  ['advanced', 'stronger'],
] as const)('classifies a runner of the level %s without a visible run as %s', (level, expectedEvenness) => {
  expect(classifyEvenness('run', viewer, buildCompetitor({ level }))).toBe(expectedEvenness);
});
