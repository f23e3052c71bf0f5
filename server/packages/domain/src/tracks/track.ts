import type { Coordinate } from '../geo';

/** A GPS fix as it was recorded. */
export interface TrackPoint extends Coordinate {
  /** Epoch milliseconds. */
  t: number;
  altM?: number | null;
  hr?: number | null;
  accuracyM?: number | null;
}

/** A manual pause, in epoch milliseconds. */
export interface TrackPause {
  startTimeMs: number;
  endTimeMs: number;
}

export interface RawTrack {
  points: TrackPoint[];
  pauses: TrackPause[];
}

/** An accepted fix, with the totals from the start of the track up to it. */
export interface TrackSample extends Coordinate {
  t: number;
  altM: number | null;
  distanceM: number;
  movingS: number;
  /** True when a pause, a long signal gap or a hidden zone precedes the sample. */
  isAfterGap: boolean;
}

export interface TrackMetrics {
  distanceM: number;
  durationS: number;
  movingS: number;
  avgPaceSPerKm: number | null;
  avgSpeedMps: number;
  maxSpeedMps: number;
  elevGainM: number | null;
  avgHr: number | null;
}

export interface ProcessedTrack {
  samples: TrackSample[];
  metrics: TrackMetrics;
  /** True when a timestamp precedes the one before it. Such a track gives no best time or segment effort. */
  hasTimeReversal: boolean;
}

export const MAX_ACCURACY_M = 30;
/** Below either minimum, the recorder offers to discard the activity. */
export const MIN_ACTIVITY_DISTANCE_M = 100;
export const MIN_ACTIVITY_DURATION_S = 60;

export const ACTIVITY_SOURCES = ['phone', 'watch'] as const;
export type ActivitySource = (typeof ACTIVITY_SOURCES)[number];

/** Why an activity counts in no competition or badge. */
export const ACTIVITY_EXCLUSION_REASONS = ['tooFast', 'duplicate'] as const;
export type ActivityExclusionReason = (typeof ACTIVITY_EXCLUSION_REASONS)[number];
