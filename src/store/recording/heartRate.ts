import type { TrackPoint } from '@outdo/domain';
import type { HeartRateSample } from '../../gateways/recording.gateways';

const MAX_SAMPLE_OFFSET_MS = 15_000;
const MIN_HEART_RATE = 25;
const MAX_HEART_RATE = 250;

/** Gives each point the heart rate of the nearest sample, if one is close enough in time. */
export function addHeartRate(points: TrackPoint[], samples: HeartRateSample[]): TrackPoint[] {
  const orderedSamples = samples
    .filter(({ beatsPerMinute }) => beatsPerMinute >= MIN_HEART_RATE && beatsPerMinute <= MAX_HEART_RATE)
    .sort((left, right) => left.t - right.t);
  let sampleIndex = 0;
  return points.map((point) => {
    const getOffsetMs = (index: number) => Math.abs((orderedSamples[index]?.t ?? Infinity) - point.t);
    while (
      sampleIndex + 1 < orderedSamples.length &&
      getOffsetMs(sampleIndex + 1) <= getOffsetMs(sampleIndex)
    )
      sampleIndex++;
    const sample = orderedSamples[sampleIndex];
    return sample && getOffsetMs(sampleIndex) <= MAX_SAMPLE_OFFSET_MS
      ? { ...point, hr: Math.round(sample.beatsPerMinute) }
      : point;
  });
}
