import { expect, it } from 'vitest';
import { classifyEvenness, type Competitor } from './suggestion-order';

it('classifies two runners of one level as even when only one has a pace', () => {
  const candidate: Competitor = {
    level: 'intermediate',
    rating: 1500,
    deviation: 350,
    training: null,
    availabilityMask: 0,
    inactiveDayCount: null,
  };
  const viewer = { ...candidate, training: { speedMps: 4, weeklyDistanceM: 20_000 } };

  expect(classifyEvenness('run', viewer, candidate)).toBe('even');
});
