import { describe, expect, it } from 'vitest';
import { calculateChallengeValue, calculateDailyValues, calculateGoalPace } from './values';
import { calculateChallengeWindow } from './window';

const DATES = { startDate: '2027-01-01', endDate: '2027-01-10' };

describe('calculateChallengeValue', () => {
  it('rounds the sum, not each distance', () => {
    expect(calculateChallengeValue('distanceTotal', [1000.4, 1000.4])).toBe(2001);
  });

  it('takes the lowest time', () => {
    expect(calculateChallengeValue('bestTime', [1400, 1305.6])).toBe(1306);
  });

  it('is null without a source', () => {
    expect(calculateChallengeValue('matchWins', [])).toBeNull();
  });
});

describe('calculateDailyValues', () => {
  const challenge = { ...DATES, type: 'distanceTotal', timeZone: 'America/New_York' } as const;

  it("accumulates by the days of the challenge's time zone, up to today", () => {
    const contributions = [
      { occurredAt: new Date('2027-01-03T02:00Z'), value: 5000 },
      { occurredAt: new Date('2027-01-04T15:00Z'), value: 3000 },
    ];

    expect(calculateDailyValues(challenge, contributions, new Date('2027-01-04T20:00Z'))).toEqual([
      null,
      5000,
      5000,
      8000,
    ]);
  });

  it.each([
    ['2026-12-20T12:00Z', 0],
    ['2027-02-01T12:00Z', 10],
  ])('has at %s a length of %i', (now, expectedLength) => {
    expect(calculateDailyValues(challenge, [], new Date(now))).toHaveLength(expectedLength);
  });
});

it('measures the lead over an even pace, and the daily value that the goal still needs', () => {
  const goalPace = calculateGoalPace(
    calculateChallengeWindow(DATES, 'UTC'),
    100_000,
    40_000,
    new Date('2027-01-06T00:00Z'),
  );

  expect(goalPace).toEqual({ remainingValue: 60_000, leadValue: -10_000, requiredDailyValue: 12_000 });
});
