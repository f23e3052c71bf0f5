import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTrack, extendTrack, TRACK_START_TIME_MS } from '../../../../test/tracks';
import { calculateChartPoints, calculateSplits } from './analysis';
import { findFastestEffort, isTooFast } from './best-efforts';
import { processTrack } from './track-calculator';

describe('findFastestEffort', () => {
  it('finds the fast stretch between sparse fixes', () => {
    const warmUp = buildTrack({ distanceM: 700, durationS: 280, intervalS: 35 });
    const points = extendTrack(extendTrack(warmUp, { distanceM: 900, durationS: 180, intervalS: 36 }), {
      distanceM: 600,
      intervalS: 45,
    });

    expect(findFastestEffort(processTrack(points), 1000)).toBeCloseTo(210, 1);
  });

  it('keeps the clock running through a pause', () => {
    const pause = { startTimeMs: TRACK_START_TIME_MS + 150_000, endTimeMs: TRACK_START_TIME_MS + 210_000 };

    expect(findFastestEffort(processTrack(buildTrack({ distanceM: 1210 }), [pause]), 1000)).toBeCloseTo(
      360,
      1,
    );
  });

  it('scales the time of a track that is up to 1% short', () => {
    expect(findFastestEffort(processTrack(buildTrack({ distanceM: 4960 })), 5000)).toBeCloseTo(1500, 1);
  });

  it('returns null for a track that is more than 1% short', () => {
    expect(findFastestEffort(processTrack(buildTrack({ distanceM: 4940 })), 5000)).toBeNull();
  });

  it('equals distance over speed for any steady track', () => {
    const property = fc.property(
      fc.integer({ min: 1001, max: 6000 }),
      fc.integer({ min: 1, max: 30 }),
      (distanceM, intervalS) => {
        expect(findFastestEffort(processTrack(buildTrack({ distanceM, intervalS })), 1000)).toBeCloseTo(
          300,
          1,
        );
      },
    );
    fc.assert(property, { seed: 20270115 });
  });
});

it.each([
  ['run', 1100, 7.1, true],
  ['run', 4000, 6.9, false],
  ['run', 5100, 6.1, true],
  ['run', 19_000, 5.9, false],
  ['run', 21_000, 5.6, true],
  ['ride', 1100, 28.5, true],
  ['ride', 10_100, 20.5, true],
  ['ride', 50_000, 19, false],
  ['ride', 56_000, 15.2, true],
] as const)('finds a %s of %i m at %f m/s too fast: %s', (sport, distanceM, speedMps, isExpectedTooFast) => {
  const track = processTrack(buildTrack({ distanceM, durationS: distanceM / speedMps }));

  expect(isTooFast(track, sport)).toBe(isExpectedTooFast);
});

it('splits a track into kilometres and a remainder', () => {
  const points = extendTrack(buildTrack({ distanceM: 1000 }), { distanceM: 1500, durationS: 360 });

  expect(calculateSplits(processTrack(points))).toMatchObject([
    { distanceM: 1000, movingS: 300, elevChangeM: 10 },
    { distanceM: 1000, movingS: 240 },
    { distanceM: 500, movingS: 120 },
  ]);
});

it('spreads chart points over the whole distance', () => {
  const chartPoints = calculateChartPoints(processTrack(buildTrack({ distanceM: 6000 })));

  expect([chartPoints[0], chartPoints.at(-1)]).toMatchObject([
    { distanceM: 0, altM: 20, speedMps: 3.33 },
    { distanceM: 6000, altM: 80, speedMps: 3.33 },
  ]);
});
