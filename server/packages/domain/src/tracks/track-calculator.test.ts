import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTrack, extendTrack, TRACK_ORIGIN, TRACK_START_TIME_MS } from '../../../../test/tracks';
import { formatPace } from '../format';
import { offsetCoordinate } from '../geo';
import { findFastestEffort, isTooFast } from './best-efforts';
import type { TrackPoint } from './track';
import {
  calculateTrackMetrics,
  createTrackCalculator,
  processTrack,
  TrackCalculator,
} from './track-calculator';

const SEED = 20270115;
const getTime = (elapsedS: number) => TRACK_START_TIME_MS + elapsedS * 1000;
const buildAltitudes = (altitudesM: (number | null)[]) =>
  buildTrack({ distanceM: 30 * (altitudesM.length - 1), intervalS: 9 }).map((point, index) => ({
    ...point,
    altM: altitudesM[index],
  }));

describe('pauses and gaps', () => {
  it('ignores movement during a manual pause', () => {
    const origin = offsetCoordinate(TRACK_ORIGIN, 8000, 0);
    const points = [
      ...buildTrack({ distanceM: 1000 }),
      ...buildTrack({ distanceM: 1000, origin, startTimeMs: getTime(4080) }),
    ];

    const metrics = calculateTrackMetrics(points, [{ startTimeMs: getTime(300), endTimeMs: getTime(4080) }]);

    expect([Math.round(metrics.distanceM), metrics.movingS]).toEqual([2000, 600]);
  });

  it('ignores fixes that were recorded during a manual pause', () => {
    const metrics = calculateTrackMetrics(buildTrack({ distanceM: 1000 }), [
      { startTimeMs: getTime(90), endTimeMs: getTime(150) },
    ]);

    expect([Math.round(metrics.distanceM), metrics.movingS]).toEqual([800, 240]);
  });

  it.each([
    ['counts a 50 s signal gap as a straight line', 400, 50, [1360, 170]],
    ['treats a gap of over 5 minutes as a pause', 400, 301, [960, 120]],
    ['treats a gap of over 1 km as a pause', 1001, 120, [960, 120]],
  ])('%s', (_title, distanceM, durationS, expectedTotals) => {
    const leg = { distanceM: 480, durationS: 60, intervalS: 1 };
    const points = extendTrack(
      extendTrack(buildTrack(leg), { distanceM, durationS, intervalS: durationS }),
      leg,
    );

    const metrics = calculateTrackMetrics(points);

    expect([Math.round(metrics.distanceM), metrics.movingS]).toEqual(expectedTotals);
  });
});

describe('auto-pause', () => {
  const leg = { distanceM: 180, durationS: 60, intervalS: 1 };
  const pointsUntilStop = extendTrack(buildTrack(leg), { distanceM: 0, durationS: 30, intervalS: 1 });

  it('removes a whole 30 s stop from the moving time', () => {
    expect(calculateTrackMetrics(extendTrack(pointsUntilStop, leg))).toMatchObject({
      durationS: 150,
      movingS: 120,
    });
  });

  it('reports a stop while it lasts', () => {
    const calculator = createTrackCalculator(pointsUntilStop);

    expect([calculator.isAutoPaused(), calculator.getCurrentSpeedMps()]).toEqual([true, 0]);
  });

  it('keeps moving time with one fix every 12 s', () => {
    expect(calculateTrackMetrics(buildTrack({ distanceM: 360, durationS: 120, intervalS: 12 })).movingS).toBe(
      120,
    );
  });

  it.each([1, 5])('adds under 20 m for 10 minutes of scatter with a fix every %i s', (intervalS) => {
    const draws = fc.sample(fc.noBias(fc.tuple(fc.nat(1000), fc.nat(359))), {
      seed: SEED,
      numRuns: 600 / intervalS,
    });
    const points = draws.map(([area, degrees], index) => {
      const radiusM = 2 * Math.sqrt(area / 1000);
      const bearingRad = (degrees * Math.PI) / 180;
      return {
        ...offsetCoordinate(TRACK_ORIGIN, radiusM * Math.cos(bearingRad), radiusM * Math.sin(bearingRad)),
        t: getTime(index * intervalS),
      };
    });

    expect(calculateTrackMetrics(points).distanceM).toBeLessThan(20);
  });
});

describe('bad fixes', () => {
  const replaceFix = (index: number, changes: Partial<TrackPoint>) =>
    buildTrack({ distanceM: 1000 }).map((point, pointIndex) =>
      pointIndex === index ? { ...point, ...changes } : point,
    );

  it.each([
    ['at (0, 0)', { lat: 0, lon: 0 }],
    ['200 m off the path', { lon: TRACK_ORIGIN.lon + 0.0023 }],
    ['with an accuracy of 31 m', { lon: TRACK_ORIGIN.lon + 0.0004, accuracyM: 31 }],
  ])('drops one fix %s', (_name, changes) => {
    expect(calculateTrackMetrics(replaceFix(30, changes)).distanceM).toBeCloseTo(1000, 1);
  });

  it.each([0, 60])('draws no fix at (0, 0) at index %i', (index) => {
    expect(
      processTrack(replaceFix(index, { lat: 0, lon: 0 })).samples.filter(({ lat }) => lat === 0),
    ).toEqual([]);
  });

  it.each([
    ['run', 3, 30],
    ['ride', 8, 46],
  ] as const)(
    'ignores one fast step of a %s in the maximum speed and the too-fast rule',
    (sport, speedMps, stepM) => {
      const leg = { distanceM: speedMps * 300, durationS: 300, intervalS: 1 };
      const track = processTrack(
        extendTrack(extendTrack(buildTrack(leg), { distanceM: stepM, durationS: 1 }), leg),
      );

      expect(track.metrics.maxSpeedMps).toBeCloseTo(speedMps);
      expect(isTooFast(track, sport)).toBe(false);
    },
  );

  it('gives a finite speed for two points with the same timestamp', () => {
    expect(calculateTrackMetrics(replaceFix(30, { t: getTime(145) })).maxSpeedMps).toBeCloseTo(10 / 3);
  });

  it('keeps the distance when time runs backwards', () => {
    const track = processTrack(replaceFix(30, { t: getTime(900) }));

    expect([Math.round(track.metrics.distanceM), track.metrics.movingS]).toEqual([1000, 300]);
  });

  it('gives no best time when time runs backwards', () => {
    const track = processTrack(replaceFix(30, { t: getTime(900) }));

    expect(findFastestEffort(track, 1000)).toBeNull();
  });
});

describe('elevation gain', () => {
  it.each([
    ['skips a missing altitude', [500, null, 500, 510], 10],
    ['ignores 2 m of noise', Array.from({ length: 100 }, (_item, index) => 100 + 2 * (index % 2)), 0],
    ['sums climbs from minimum to maximum', [100, 99, 105, 103, 110, 104, 108], 15],
    ['is null without altitude', [null, null, null], null],
  ])('%s', (_title, altitudesM, expectedGainM) => {
    expect(calculateTrackMetrics(buildAltitudes(altitudesM)).elevGainM).toBe(expectedGainM);
  });
});

it('shows a pace of 359.5 s/km as 6:00', () => {
  expect(formatPace(359.5)).toBe('6:00');
});

it('gives live the totals of the whole track, when each pause is added at its end', () => {
  const pause = { startTimeMs: getTime(100), endTimeMs: getTime(160) };
  const points = buildTrack();
  const calculator = new TrackCalculator();

  points.filter(({ t }) => t <= pause.startTimeMs).forEach((point) => calculator.addPoint(point));
  calculator.addPause(pause);
  points.filter(({ t }) => t >= pause.endTimeMs).forEach((point) => calculator.addPoint(point));

  expect(calculator.getMetrics()).toEqual(calculateTrackMetrics(points, [pause]));
});

it('gives finite totals and a distance that never decreases for any steps', () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(0, 1, 4, -4, 80, -80, 1500),
    fc.constantFrom(0, 1, 1, 3, 7, 400, -2),
  );
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 60 }), (steps) => {
    let point: TrackPoint = { ...TRACK_ORIGIN, t: TRACK_START_TIME_MS };
    const points = steps.map(
      ([stepM, stepS]) => (point = { ...offsetCoordinate(point, stepM, 0), t: point.t + stepS * 1000 }),
    );

    const { samples, metrics } = processTrack(points);

    const distancesM = samples.map(({ distanceM }) => distanceM);
    expect(distancesM).toEqual([...distancesM].sort((left, right) => left - right));
    expect(Object.values(metrics).every((value) => value === null || Number.isFinite(value))).toBe(true);
    expect(metrics.movingS).toBeLessThanOrEqual(metrics.durationS);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
