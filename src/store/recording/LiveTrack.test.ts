import { calculateTrackMetrics } from '@outdo/domain';
import fc from 'fast-check';
import { buildFixes, START_TIME_MS } from '../../../test/builders/recording';
import type { LocationFix } from '../../gateways/recording.gateways';
import { MAX_DRAWN_POINT_COUNT } from './LiveRoute';
import { LiveTrack } from './LiveTrack';

const TIMELINE = { startTimeMs: START_TIME_MS, pauses: [], pauseTimeMs: null };

function createTrack(...batches: LocationFix[][]): LiveTrack {
  const track = new LiveTrack(TIMELINE);
  batches.forEach((batch) => track.addFixes(batch));
  return track;
}

function createPausedTrack(): LiveTrack {
  const track = createTrack(buildFixes(0, 300));
  const pause = { startTimeMs: START_TIME_MS + 300_000, endTimeMs: START_TIME_MS + 600_000 };
  track.setTimeline({ ...TIMELINE, pauseTimeMs: pause.startTimeMs });
  track.addFixes(buildFixes(301, 599));
  track.setTimeline({ ...TIMELINE, pauses: [pause] });
  track.addFixes(buildFixes(600, 900));
  return track;
}

it('gives the same points for batches that arrive in any order and any number of times', () => {
  const batches = Array.from({ length: 8 }, (_, index) => buildFixes(index * 10, index * 10 + 9));
  const deliveries = fc.shuffledSubarray([...batches, ...batches], { minLength: 16 });
  const property = fc.property(deliveries, (deliveredBatches) => {
    const track = createTrack(...deliveredBatches);
    expect(track.getRawTrack().points).toEqual(batches.flat());
    expect(track.getSnapshot().metrics).toEqual(calculateTrackMetrics(batches.flat()));
  });
  fc.assert(property, { seed: 1 });
});

it('keeps the order of a fix that continues the path with a wrong timestamp', () => {
  const fixes = [
    ...buildFixes(0, 60),
    ...buildFixes(61, 61, { t: START_TIME_MS + 20_500 }),
    ...buildFixes(62, 90),
  ];

  expect(createTrack(fixes).getRawTrack().points).toEqual(fixes);
});

it('ignores a cached fix from before the start', () => {
  expect(createTrack(buildFixes(-30, 10)).getRawTrack().points).toEqual(buildFixes(0, 10));
});

it('counts no movement during a pause', () => {
  expect(createPausedTrack().getSnapshot().metrics).toMatchObject({ movingS: 600, avgPaceSPerKm: 300 });
});

it('draws separate lines before and after a pause', () => {
  expect(createPausedTrack().getSnapshot().routes).toHaveLength(2);
});

it('counts a fix from before the pause that arrives during it', () => {
  const track = createTrack(buildFixes(0, 50));
  track.setTimeline({ ...TIMELINE, pauseTimeMs: START_TIME_MS + 60_000 });

  track.addFixes(buildFixes(51, 70));

  expect(track.getSnapshot().metrics.movingS).toBe(60);
});

it('draws a ten-hour track with a bounded number of points, up to its last fix', () => {
  const fixes = buildFixes(0, 36_000);

  const line = createTrack(fixes).getSnapshot().routes.flat();

  expect(line.length).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT + 1);
  expect(line.at(-1)?.lat).toBe(fixes.at(-1)?.lat);
});
