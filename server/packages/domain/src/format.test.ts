import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatDistance, formatDuration, formatOrdinal, formatPace } from './format';

it('rounds a pace of 359.5 s/km to 6:00', () => {
  expect(formatPace(359.5)).toBe('6:00');
});

it('formats a duration that parses back to its rounded seconds', () => {
  const durationArbitrary = fc.double({ min: 0, max: 500_000, noNaN: true });
  const property = fc.property(durationArbitrary, (durationS) => {
    const parts = formatDuration(durationS).split(':').map(Number);
    expect(parts.reduce((totalS, part) => totalS * 60 + part, 0)).toBe(Math.round(durationS));
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  [850, '850 m'],
  [999.7, '1 km'],
  [1300, '1.3 km'],
  [100_000, '100 km'],
])('formats %d m as %s', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [11, '11th'],
  [22, '22nd'],
  [113, '113th'],
])('formats rank %d as %s', (rank, expectedText) => {
  expect(formatOrdinal(rank)).toBe(expectedText);
});
