import { MAX_ACCURACY_M } from '@outdo/domain';
import type { LocationFix } from '../../gateways/recording.gateways';
import type { Timeline, TrackSnapshot } from './LiveTrack';

const MAX_GOOD_ACCURACY_M = 15;
const MAX_FIX_AGE_MS = 15_000;
/** The calculator treats a longer signal gap as a pause. */
const MAX_SIGNAL_GAP_MS = 300_000;

/** `weak` fixes still count; `none` also covers fixes that are too inaccurate to count. */
export type GpsQuality = 'searching' | 'good' | 'weak' | 'none';

export interface LiveMetrics {
  track: TrackSnapshot;
  /** The moving time, which keeps running between fixes. */
  timerS: number;
  /** Whole seconds until the recording starts, or 0. */
  countdownS: number;
  gpsQuality: GpsQuality;
}

export function getGpsQuality(fix: LocationFix | null, currentTimeMs: number): GpsQuality {
  if (!fix) return 'searching';
  const accuracyM = fix.accuracyM ?? 0;
  if (currentTimeMs - fix.t > MAX_FIX_AGE_MS || accuracyM > MAX_ACCURACY_M) return 'none';
  return accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'weak';
}

/** Every duration is a difference of timestamps, so none depends on a timer that the system can suspend. */
export function calculateLiveMetrics(
  track: TrackSnapshot,
  timeline: Timeline,
  isRecording: boolean,
  currentTimeMs: number,
): LiveMetrics {
  const resumeTimeMs = timeline.pauses.at(-1)?.endTimeMs ?? 0;
  const sampleAgeMs = currentTimeMs - Math.max(track.lastSampleTimeMs ?? currentTimeMs, resumeTimeMs);
  const isTimerRunning = isRecording && !track.isAutoPaused && sampleAgeMs <= MAX_SIGNAL_GAP_MS;
  return {
    track,
    timerS: track.metrics.movingS + (isTimerRunning ? Math.max(0, Math.floor(sampleAgeMs / 1000)) : 0),
    countdownS: isRecording ? Math.max(0, Math.ceil((timeline.startTimeMs - currentTimeMs) / 1000)) : 0,
    gpsQuality: getGpsQuality(track.lastFix, currentTimeMs),
  };
}
