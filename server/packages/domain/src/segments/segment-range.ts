import { calculateDistance, type Coordinate } from '../geo';
import { isInHiddenZone, type TrackSample } from '../tracks';
import { SEGMENT_TOLERANCE_M } from './segment-matching';

export const MIN_SEGMENT_DISTANCE_M = 100;
export const MAX_SEGMENT_DISTANCE_M = 200_000;
export const NEARBY_SEGMENT_RADIUS_M = 10_000;

/** Distances along an activity. */
export interface SegmentRange {
  startDistanceM: number;
  endDistanceM: number;
}

/** True when the position jumps across a pause or a signal gap, so that no athlete could follow the line. */
export function hasPositionJump(samples: TrackSample[]): boolean {
  return samples.some((sample, index) => {
    const previous = samples[index - 1];
    return (
      sample.isAfterGap && previous !== undefined && calculateDistance(previous, sample) > SEGMENT_TOLERANCE_M
    );
  });
}

/** Returns the longest range that stays outside the hidden zones, or null if none is long enough for a segment. */
export function findLongestVisibleRange(
  samples: TrackSample[],
  hiddenZones: Coordinate[],
): SegmentRange | null {
  let longest: SegmentRange = { startDistanceM: 0, endDistanceM: 0 };
  let startDistanceM: number | null = null;
  for (const sample of samples) {
    startDistanceM = isInHiddenZone(sample, hiddenZones) ? null : (startDistanceM ?? sample.distanceM);
    if (startDistanceM !== null && sample.distanceM - startDistanceM > getRangeLength(longest))
      longest = { startDistanceM, endDistanceM: sample.distanceM };
  }
  return getRangeLength(longest) >= MIN_SEGMENT_DISTANCE_M ? longest : null;
}

export function getRangeLength({ startDistanceM, endDistanceM }: SegmentRange): number {
  return endDistanceM - startDistanceM;
}
