import { createHash } from 'node:crypto';
import {
  type ActivitySport,
  analyzeTrack,
  calculateChartPoints,
  calculateSplits,
  type Coordinate,
  findHiddenZones,
  type HiddenZoneOffset,
  isInHiddenZone,
  isTooFast,
  MAX_HIDDEN_ZONE_OFFSET_M,
  type ProcessedTrack,
  processTrack,
  trimRouteEnds,
} from '@outdo/domain';
import type { NewActivity, UploadSettings } from './activities.repository';
import { createRouteSignature } from './activity-comparison';
import type { ActivityUpload } from './dto/activity.dto';
import type { ActivityTrack } from './entities/activity-track.entity';
import { listCrossedCells } from './grid-cells';
import { encodeRoute } from './route-polyline';
import { encodeHeartRates, encodePoints } from './track-codec';

interface ActivityRows {
  track: ProcessedTrack;
  activityRow: NewActivity;
  trackRow: ActivityTrack;
}

/** Calculates everything that is stored for an upload. */
export function createActivityRows(
  user: UploadSettings,
  upload: ActivityUpload,
  createdAt: Date,
): ActivityRows {
  const { points, pauses, notes, ...fields } = upload;
  const track = processTrack(points, pauses);
  const offset = getHiddenZoneOffset(user.routeSecret);
  // The raw ends differ from the accepted ones when the first or last fixes were dropped.
  const hiddenZones = removeRepeats([
    ...findHiddenZones(track.samples, offset),
    ...findHiddenZones(points, offset),
  ]);
  const trimmedSamples = trimRouteEnds(track.samples, hiddenZones);
  const route = encodeRoute(track.samples);
  const trimmedRoute = encodeRoute(trimmedSamples);
  const startTimeMs = (track.samples[0] ?? points[0])?.t ?? createdAt.getTime();

  return {
    track,
    activityRow: {
      ...fields,
      ...track.metrics,
      userId: user.id,
      avgHr: user.healthOptIn ? track.metrics.avgHr : null,
      notes: notes || null,
      startedAt: new Date(startTimeMs),
      endedAt: new Date(startTimeMs + track.metrics.durationS * 1000),
      exclusionReason: isTooFast(track, upload.sport) ? 'tooFast' : null,
      polyline: route.polyline,
      polylineGapIndexes: route.gapIndexes,
      trimmedPolyline: trimmedRoute.polyline,
      trimmedPolylineGapIndexes: trimmedRoute.gapIndexes,
      createdAt,
    },
    trackRow: {
      activityId: upload.id,
      points: encodePoints(points),
      heartRates: user.healthOptIn ? encodeHeartRates(points) : null,
      pauses,
      hiddenZones,
      cellIds: listCrossedCells(track.samples),
      routeSignature: createRouteSignature(track),
      ...createAnalyses(track, hiddenZones, upload.sport, trimmedSamples),
    },
  };
}

export function createAnalyses(
  track: ProcessedTrack,
  hiddenZones: Coordinate[],
  sport: ActivitySport,
  trimmedSamples = trimRouteEnds(track.samples, hiddenZones),
): Pick<ActivityTrack, 'analysis' | 'trimmedAnalysis'> {
  const analysis = analyzeTrack(track, sport);
  const trimmedTrack = { ...track, samples: trimmedSamples };
  return {
    analysis,
    trimmedAnalysis: {
      splits: calculateSplits(trimmedTrack),
      // A point that is interpolated between two visible samples can lie inside a zone.
      chartPoints: calculateChartPoints(trimmedTrack).filter((point) => !isInHiddenZone(point, hiddenZones)),
      bestEfforts: analysis.bestEfforts,
    },
  };
}

/** Fixed per athlete, so that averaging many of their routes does not reveal the true centre. */
function getHiddenZoneOffset(routeSecret: string): HiddenZoneOffset {
  const digest = createHash('sha256').update(routeSecret).digest();
  const bearingRad = (2 * Math.PI * digest.readUInt32BE(0)) / 2 ** 32;
  const offsetM = MAX_HIDDEN_ZONE_OFFSET_M * Math.sqrt(digest.readUInt32BE(4) / 2 ** 32);
  return { northM: offsetM * Math.cos(bearingRad), eastM: offsetM * Math.sin(bearingRad) };
}

function removeRepeats(coordinates: Coordinate[]): Coordinate[] {
  return [...new Map(coordinates.map((point) => [`${point.lat},${point.lon}`, point])).values()];
}
