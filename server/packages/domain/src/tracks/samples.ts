import type { Coordinate } from '../geo';
import type { TrackSample } from './track';

export function getSample(samples: TrackSample[], index: number): TrackSample {
  const sample = samples[index];
  if (!sample) throw new RangeError(`index ${index} is outside ${samples.length} samples`);
  return sample;
}

export function getElapsedSeconds(from: { t: number }, to: { t: number }): number {
  return (to.t - from.t) / 1000;
}

/** Returns `toLon - fromLon` along the shorter way, which can cross the antimeridian. */
export function getLongitudeDifference(fromLon: number, toLon: number): number {
  const difference = toLon - fromLon;
  return difference - 360 * Math.round(difference / 360);
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  const lon = from.lon + getLongitudeDifference(from.lon, to.lon) * fraction;
  return { lat: interpolateNumber(from.lat, to.lat, fraction), lon: getLongitudeDifference(0, lon) };
}

export function interpolateSample(from: TrackSample, to: TrackSample, fraction: number): TrackSample {
  const { lat, lon } = interpolateCoordinate(from, to, fraction);
  return {
    lat,
    lon,
    t: interpolateNumber(from.t, to.t, fraction),
    altM:
      from.altM === null || to.altM === null
        ? (from.altM ?? to.altM)
        : interpolateNumber(from.altM, to.altM, fraction),
    distanceM: interpolateNumber(from.distanceM, to.distanceM, fraction),
    movingS: interpolateNumber(from.movingS, to.movingS, fraction),
    isAfterGap: false,
  };
}

/** Returns the state at which the track first reaches `distanceM`. `samples` must not be empty. */
export function findSampleAtDistance(samples: TrackSample[], distanceM: number): TrackSample {
  let lowIndex = 0;
  let highIndex = samples.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (getSample(samples, middleIndex).distanceM < distanceM) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  const to = getSample(samples, lowIndex);
  const from = samples[lowIndex - 1];
  if (!from || to.distanceM <= distanceM) return to;
  return interpolateSample(from, to, (distanceM - from.distanceM) / (to.distanceM - from.distanceM));
}

/** Returns the part of the track between two distances, with interpolated ends. */
export function sliceSamples(
  samples: TrackSample[],
  startDistanceM: number,
  endDistanceM: number,
): TrackSample[] {
  return [
    findSampleAtDistance(samples, startDistanceM),
    ...samples.filter(({ distanceM }) => distanceM > startDistanceM && distanceM < endDistanceM),
    findSampleAtDistance(samples, endDistanceM),
  ];
}

/** Splits the track at its gaps into lines to draw. */
export function splitAtGaps(samples: TrackSample[]): TrackSample[][] {
  const lines: TrackSample[][] = [];
  for (const sample of samples) {
    const line = lines[lines.length - 1];
    if (line && !sample.isAfterGap) line.push(sample);
    else lines.push([sample]);
  }
  return lines.filter((line) => line.length > 1);
}

/** Keeps evenly spaced items, with the first and the last. */
export function downsampleLine<Item>(line: Item[], maxItemCount: number): Item[] {
  const stride = Math.ceil((line.length - 1) / Math.max(1, maxItemCount - 1));
  return stride > 1 ? line.filter((_item, index) => index % stride === 0 || index === line.length - 1) : line;
}
