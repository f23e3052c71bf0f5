import { buildFixes, START_TIME_MS } from '../../../test/builders/recording';
import { addHeartRate } from './heartRate';

const buildSample = (offsetS: number, beatsPerMinute: number) => ({
  t: START_TIME_MS + offsetS * 1000,
  beatsPerMinute,
});

it('gives each point the nearest sample, rounded', () => {
  const points = addHeartRate(buildFixes(0, 3), [buildSample(3, 150.4), buildSample(0, 120)]);

  expect(points.map(({ hr }) => hr)).toEqual([120, 120, 150, 150]);
});

it('leaves a point without heart rate when no sample is near', () => {
  expect(addHeartRate(buildFixes(60, 60), [buildSample(0, 120)])[0]?.hr).toBeUndefined();
});

it('ignores a sample that the server would refuse', () => {
  expect(addHeartRate(buildFixes(0, 0), [buildSample(0, 0)])[0]?.hr).toBeUndefined();
});
