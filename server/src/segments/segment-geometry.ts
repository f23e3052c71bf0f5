import {
  calculateTrackMetrics,
  downsampleLine,
  findSampleAtDistance,
  getRangeLength,
  getSample,
  hasPositionJump,
  MAX_SEGMENT_DISTANCE_M,
  MIN_SEGMENT_DISTANCE_M,
  type ProcessedTrack,
  SEGMENT_TOLERANCE_M,
  type SegmentRange,
  sliceSamples,
} from '@outdo/domain';
import findTimeZone from '@photostructure/tz-lookup';
import { listCellsAround } from '../activities/grid-cells';
import { encodePolyline, simplifyLine } from '../activities/route-polyline';
import { ValidationError } from '../common/errors';
import type { Segment } from './entities/segment.entity';

const LINE_TOLERANCE_M = 4;
const MAX_LINE_POINT_COUNT = 10_000;
const ALTITUDE_INTERVAL_COUNT = 40;
/** A client can send the activity's distance rounded up. */
const ROUNDING_TOLERANCE_M = 1;

type SegmentGeometry = Omit<Segment, 'id' | 'name' | 'sport' | 'createdBy' | 'createdAt'>;

/** Cuts `range` out of the track, or throws `ValidationError`. */
export function cutSegment(track: ProcessedTrack, range: SegmentRange): SegmentGeometry {
  assertValidRange(range, track.metrics.distanceM);
  const samples = sliceSamples(track.samples, range.startDistanceM, range.endDistanceM);
  if (hasPositionJump(samples))
    throw new ValidationError({ endDistanceM: 'must not enclose a gap in the recording' }, 'segment_has_gap');

  const start = getSample(samples, 0);
  const end = getSample(samples, samples.length - 1);
  const distanceM = end.distanceM - start.distanceM;
  const altitudesM = Array.from(
    { length: ALTITUDE_INTERVAL_COUNT + 1 },
    (_item, index) =>
      findSampleAtDistance(samples, start.distanceM + (distanceM * index) / ALTITUDE_INTERVAL_COUNT).altM,
  );
  return {
    polyline: encodePolyline(simplifyLine(downsampleLine(samples, MAX_LINE_POINT_COUNT), LINE_TOLERANCE_M)),
    distanceM,
    elevGainM: calculateTrackMetrics(samples).elevGainM,
    altitudesM: altitudesM.every((altM) => altM !== null)
      ? altitudesM.map((altM) => Number(altM.toFixed(1)))
      : [],
    startLat: start.lat,
    startLon: start.lon,
    endLat: end.lat,
    endLon: end.lon,
    startCellIds: listCellsAround(start, SEGMENT_TOLERANCE_M),
    endCellIds: listCellsAround(end, SEGMENT_TOLERANCE_M),
    timeZone: findTimeZone(start.lat, start.lon),
  };
}

function assertValidRange(range: SegmentRange, activityDistanceM: number): void {
  const createError = (rule: string) => new ValidationError({ endDistanceM: rule }, 'invalid_segment_range');
  const lengthM = getRangeLength(range);
  if (range.endDistanceM > activityDistanceM + ROUNDING_TOLERANCE_M)
    throw createError(`must be at most the activity's distanceM ${Math.round(activityDistanceM)}`);
  if (lengthM < MIN_SEGMENT_DISTANCE_M || lengthM > MAX_SEGMENT_DISTANCE_M)
    throw createError(
      `must be ${MIN_SEGMENT_DISTANCE_M} to ${MAX_SEGMENT_DISTANCE_M} m after startDistanceM`,
    );
}
