import { calculateDistance, type Coordinate, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo';
import {
  getElapsedSeconds,
  getLongitudeDifference,
  getSample,
  interpolateCoordinate,
  interpolateSample,
  type ProcessedTrack,
  type TrackSample,
} from '../tracks';

export const SEGMENT_TOLERANCE_M = 35;
const CHECKPOINT_SPACING_M = 20;
/**
 * A fix farther than this from the next checkpoint has left the segment. After a U-turn, the way out
 * satisfies checkpoints for two tolerances, and the athlete can turn one tolerance late.
 */
const MAX_CHECKPOINT_DISTANCE_M = 3 * SEGMENT_TOLERANCE_M + CHECKPOINT_SPACING_M;
/** Approaches to an end of the segment that differ by less than this are equally close. */
const GPS_NOISE_M = 5;
/** The next lap of a loop can start this far before the previous one ends. */
const MAX_LAP_OVERLAP_M = 2 * SEGMENT_TOLERANCE_M;

export interface SegmentMatch {
  startTimeMs: number;
  elapsedS: number;
}

/** The position on the step from sample `stepIndex` to the next that is closest to a target. */
interface Approach {
  stepIndex: number;
  fraction: number;
  offsetM: number;
}

/** Returns points along a segment's line, close enough together that passing them all follows it. */
export function createCheckpoints(line: Coordinate[]): Coordinate[] {
  return line.flatMap((to, index) => {
    const from = line[index - 1];
    if (!from) return [to];
    const count = Math.ceil(calculateDistance(from, to) / CHECKPOINT_SPACING_M);
    return Array.from({ length: count }, (_item, step) =>
      interpolateCoordinate(from, to, (step + 1) / count),
    );
  });
}

/** Finds each time that the track follows all checkpoints in their order. */
export function findSegmentMatches(track: ProcessedTrack, checkpoints: Coordinate[]): SegmentMatch[] {
  const { samples } = track;
  const [firstCheckpoint] = checkpoints;
  if (track.hasTimeReversal || !firstCheckpoint) return [];

  const laps: { start: TrackSample; end: TrackSample }[] = [];
  for (const startApproach of findStartApproaches(samples, firstCheckpoint)) {
    const endApproach = followCheckpoints(samples, checkpoints, startApproach.stepIndex);
    if (!endApproach) continue;
    const lap = { start: toSample(samples, startApproach), end: toSample(samples, endApproach) };
    const previous = laps[laps.length - 1];
    if (!previous || lap.start.distanceM >= previous.end.distanceM - MAX_LAP_OVERLAP_M) laps.push(lap);
    // After a false start, the later of two starts that lead to one finish counts.
    else if (lap.end.t === previous.end.t) previous.start = lap.start;
  }
  return laps
    .map(({ start, end }) => ({ startTimeMs: start.t, elapsedS: getElapsedSeconds(start, end) }))
    .filter(({ elapsedS }) => elapsedS >= 1);
}

/** Returns one approach for each visit to the start: the last of the closest, so that waiting there costs nothing. */
function findStartApproaches(samples: TrackSample[], start: Coordinate): Approach[] {
  const approaches: Approach[] = [];
  const lonScale = getLonScale(start);
  let visit: { closestM: number; previousM: number } | null = null;
  for (let stepIndex = 0; stepIndex < samples.length - 1; stepIndex++) {
    const approach = findApproach(samples, stepIndex, start, lonScale);
    const { offsetM } = approach;
    if (offsetM > SEGMENT_TOLERANCE_M) {
      visit = null;
    } else if (visit) {
      if (offsetM <= visit.previousM && offsetM <= visit.closestM + GPS_NOISE_M)
        approaches[approaches.length - 1] = approach;
      visit.closestM = Math.min(visit.closestM, offsetM);
      visit.previousM = offsetM;
    } else {
      approaches.push(approach);
      visit = { closestM: offsetM, previousM: offsetM };
    }
  }
  return approaches;
}

/** Returns the approach to the last checkpoint, or null if the track leaves the segment before it. */
function followCheckpoints(
  samples: TrackSample[],
  checkpoints: Coordinate[],
  startStepIndex: number,
): Approach | null {
  let stepIndex = startStepIndex;
  for (const checkpoint of checkpoints) {
    const lonScale = getLonScale(checkpoint);
    while (findApproach(samples, stepIndex, checkpoint, lonScale).offsetM > SEGMENT_TOLERANCE_M) {
      stepIndex++;
      const isLastSample = stepIndex === samples.length - 1;
      if (
        isLastSample ||
        calculateDistance(getSample(samples, stepIndex), checkpoint) > MAX_CHECKPOINT_DISTANCE_M
      )
        return null;
    }
  }
  const end = checkpoints[checkpoints.length - 1];
  return end ? findEndApproach(samples, stepIndex, end) : null;
}

/** Returns the first of the closest approaches, so that resting at the finish costs nothing. */
function findEndApproach(samples: TrackSample[], firstStepIndex: number, end: Coordinate): Approach {
  const lonScale = getLonScale(end);
  let closest = findApproach(samples, firstStepIndex, end, lonScale);
  for (let stepIndex = firstStepIndex + 1; stepIndex < samples.length - 1; stepIndex++) {
    const approach = findApproach(samples, stepIndex, end, lonScale);
    if (approach.offsetM > SEGMENT_TOLERANCE_M) break;
    const requiredGainM = stepIndex === closest.stepIndex + 1 ? 0 : GPS_NOISE_M;
    if (approach.offsetM < closest.offsetM - requiredGainM) closest = approach;
  }
  return closest;
}

/** Projects `target` onto a step, on the plane that is tangent at `target`. */
function findApproach(
  samples: TrackSample[],
  stepIndex: number,
  target: Coordinate,
  lonScale: number,
): Approach {
  const from = getSample(samples, stepIndex);
  const to = getSample(samples, stepIndex + 1);
  const fromX = getLongitudeDifference(target.lon, from.lon) * lonScale;
  const fromY = (from.lat - target.lat) * METRES_PER_DEGREE;
  const stepX = getLongitudeDifference(from.lon, to.lon) * lonScale;
  const stepY = (to.lat - from.lat) * METRES_PER_DEGREE;
  const squaredStepM = stepX * stepX + stepY * stepY;
  // The path across a gap is unknown, so only the position before it counts.
  const fraction =
    to.isAfterGap || squaredStepM === 0
      ? 0
      : Math.min(1, Math.max(0, -(fromX * stepX + fromY * stepY) / squaredStepM));
  const offsetX = fromX + fraction * stepX;
  const offsetY = fromY + fraction * stepY;
  return { stepIndex, fraction, offsetM: Math.sqrt(offsetX * offsetX + offsetY * offsetY) };
}

/** Returns the metres per degree of longitude. */
function getLonScale({ lat }: Coordinate): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

function toSample(samples: TrackSample[], { stepIndex, fraction }: Approach): TrackSample {
  return interpolateSample(getSample(samples, stepIndex), getSample(samples, stepIndex + 1), fraction);
}
