import type { Coordinate } from '../geo';
import type { ActivitySport } from '../sports';
import { type BestEffort, findBestEfforts } from './best-efforts';
import { findSampleAtDistance } from './samples';
import type { ProcessedTrack, TrackSample } from './track';

const SPLIT_DISTANCE_M = 1000;
const MIN_LAST_SPLIT_DISTANCE_M = 50;
const MAX_SPLIT_COUNT = 1000;
const MAX_CHART_INTERVAL_COUNT = 120;
const MIN_CHART_INTERVAL_M = 20;
const MIN_SPEED_WINDOW_M = 200;

export interface Split {
  distanceM: number;
  movingS: number;
  elevChangeM: number | null;
}

export interface ChartPoint extends Coordinate {
  distanceM: number;
  altM: number | null;
  speedMps: number | null;
}

export interface TrackAnalysis {
  splits: Split[];
  chartPoints: ChartPoint[];
  bestEfforts: BestEffort[];
}

const roundToDigits = (value: number, digitCount: number) =>
  Math.round(value * 10 ** digitCount) / 10 ** digitCount;
const getTotalDistance = (samples: TrackSample[]) => samples[samples.length - 1]?.distanceM ?? 0;

export function analyzeTrack(track: ProcessedTrack, sport: ActivitySport): TrackAnalysis {
  return {
    splits: calculateSplits(track),
    chartPoints: calculateChartPoints(track),
    bestEfforts: findBestEfforts(track, sport),
  };
}

/** Returns one split per kilometre, and a shorter last one. */
export function calculateSplits({ samples, hasTimeReversal }: ProcessedTrack): Split[] {
  if (hasTimeReversal) return [];
  const splitCount = Math.ceil((getTotalDistance(samples) - MIN_LAST_SPLIT_DISTANCE_M) / SPLIT_DISTANCE_M);
  return Array.from({ length: Math.min(splitCount, MAX_SPLIT_COUNT) }, (_item, index) => {
    const start = findSampleAtDistance(samples, index * SPLIT_DISTANCE_M);
    const end = findSampleAtDistance(samples, (index + 1) * SPLIT_DISTANCE_M);
    return {
      distanceM: Math.round(end.distanceM - start.distanceM),
      movingS: roundToDigits(end.movingS - start.movingS, 1),
      elevChangeM: start.altM === null || end.altM === null ? null : Math.round(end.altM - start.altM),
    };
  });
}

/** Returns a bounded number of points at equal distances, so that a chart costs the same for any track. */
export function calculateChartPoints({ samples, hasTimeReversal }: ProcessedTrack): ChartPoint[] {
  const totalM = getTotalDistance(samples);
  const intervalCount = Math.min(MAX_CHART_INTERVAL_COUNT, Math.floor(totalM / MIN_CHART_INTERVAL_M));
  if (intervalCount === 0) return [];
  const intervalM = totalM / intervalCount;
  const windowRadiusM = Math.max(intervalM, MIN_SPEED_WINDOW_M / 2);

  return Array.from({ length: intervalCount + 1 }, (_item, index) => {
    const { lat, lon, altM, distanceM } = findSampleAtDistance(samples, index * intervalM);
    const windowStart = findSampleAtDistance(samples, distanceM - windowRadiusM);
    const windowEnd = findSampleAtDistance(samples, distanceM + windowRadiusM);
    const windowS = hasTimeReversal ? 0 : windowEnd.movingS - windowStart.movingS;
    return {
      lat: roundToDigits(lat, 5),
      lon: roundToDigits(lon, 5),
      distanceM: Math.round(distanceM),
      altM: altM === null ? null : roundToDigits(altM, 1),
      speedMps:
        windowS >= 1 ? roundToDigits((windowEnd.distanceM - windowStart.distanceM) / windowS, 2) : null,
    };
  });
}
