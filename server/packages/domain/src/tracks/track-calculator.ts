import { calculateDistance } from '../geo';
import { AutoPause } from './auto-pause';
import { addAltitude, addStepSpeed, EMPTY_TOTALS } from './running-totals';
import { getElapsedSeconds, getSample } from './samples';
import {
  MAX_ACCURACY_M,
  type ProcessedTrack,
  type TrackMetrics,
  type TrackPause,
  type TrackPoint,
  type TrackSample,
} from './track';

const MAX_SIGNAL_GAP_S = 300;
const MAX_SIGNAL_GAP_M = 1000;
const MIN_OUTLIER_OFFSET_M = 50;
const MIN_OUTLIER_SPEED_MPS = 12;
const MIN_OUTLIER_DETOUR_RATIO = 3;
const CURRENT_SPEED_WINDOW_S = 10;
const CURRENT_SPEED_MAX_SAMPLE_COUNT = 30;

/**
 * Calculates a track's metrics one fix at a time, at constant amortised cost.
 * The recorder and the server both use it, so live and final values agree.
 */
export class TrackCalculator {
  private readonly pauses: TrackPause[] = [];
  private readonly samples: TrackSample[] = [];
  private readonly autoPause = new AutoPause(this.samples);
  private totals = EMPTY_TOTALS;
  private previousTotals = EMPTY_TOTALS;
  private pauseIndex = 0;
  private hasPassedPause = false;
  /** The indexes of the samples that follow a manual pause. */
  private readonly resumeIndexes = new Set<number>();
  private hasTimeReversal = false;

  /** Add pauses in the order of their starts, and each before any point that is later than its start. */
  addPause(pause: TrackPause): void {
    this.pauses.push(pause);
  }

  /** Add points in their recorded order. */
  addPoint(point: TrackPoint): void {
    if ((point.accuracyM ?? 0) > MAX_ACCURACY_M || this.isDuringPause(point.t)) return;
    if (this.isLastSampleOutlier(point)) this.removeLastSample();

    const previous = this.samples[this.samples.length - 1];
    if (previous && point.t < previous.t && !this.hasTimeReversal) this.disableTimeRules();
    if (this.hasPassedPause) this.resumeIndexes.add(this.samples.length);
    this.hasPassedPause = false;

    const sample = this.createSample(point, this.samples.length);
    this.samples.push(sample);
    this.updateTotals(point, sample, previous);
    if (!this.hasTimeReversal) this.autoPause.checkLastSample();
  }

  getMetrics(): TrackMetrics {
    const first = this.samples[0];
    const last = this.samples[this.samples.length - 1];
    const { elevation, speed, hrSum, hrCount } = this.totals;
    const distanceM = last?.distanceM ?? 0;
    const durationS = first && last ? Math.max(0, getElapsedSeconds(first, last)) : 0;
    const movingS = Math.min(Math.max(0, last?.movingS ?? 0), durationS);
    const avgSpeedMps = movingS >= 1 ? distanceM / movingS : 0;
    return {
      distanceM,
      durationS: Math.round(durationS),
      movingS: Math.round(movingS),
      avgPaceSPerKm: distanceM >= 1 && avgSpeedMps > 0 ? Math.round(1000 / avgSpeedMps) : null,
      avgSpeedMps,
      maxSpeedMps: this.hasTimeReversal ? avgSpeedMps : (speed.maxSpeedMps ?? avgSpeedMps),
      elevGainM: elevation.gainM,
      avgHr: hrCount > 0 ? Math.round(hrSum / hrCount) : null,
    };
  }

  /** Returns the speed over the last few seconds. */
  getCurrentSpeedMps(): number {
    const recentSamples = this.samples.slice(-CURRENT_SPEED_MAX_SAMPLE_COUNT).reverse();
    const last = recentSamples[0];
    if (!last || this.isAutoPaused()) return 0;
    const first =
      recentSamples.find((sample) => last.movingS - sample.movingS >= CURRENT_SPEED_WINDOW_S) ??
      getSample(recentSamples, recentSamples.length - 1);
    const movingS = last.movingS - first.movingS;
    return movingS > 0 ? (last.distanceM - first.distanceM) / movingS : 0;
  }

  isAutoPaused(): boolean {
    return !this.hasTimeReversal && this.autoPause.isStopped();
  }

  /** Returns the calculator's own list without copying it. Later points can change its last entries. */
  getSamples(): readonly TrackSample[] {
    return this.samples;
  }

  /** Copies the samples, so its cost grows with the track. */
  getTrack(): ProcessedTrack {
    const lastIndex = this.samples.length - 1;
    // An outlier at either end has a single neighbour. It added no distance, but must not be drawn.
    const isIsolated = (index: number, neighbourIndex: number) =>
      lastIndex >= 2 &&
      calculateDistance(getSample(this.samples, index), getSample(this.samples, neighbourIndex)) >
        MAX_SIGNAL_GAP_M;
    return {
      samples: this.samples.slice(
        isIsolated(0, 1) ? 1 : 0,
        isIsolated(lastIndex, lastIndex - 1) ? -1 : undefined,
      ),
      metrics: this.getMetrics(),
      hasTimeReversal: this.hasTimeReversal,
    };
  }

  private isDuringPause(timeMs: number): boolean {
    let pause = this.pauses[this.pauseIndex];
    while (pause && pause.endTimeMs <= timeMs) {
      this.hasPassedPause ||= pause.endTimeMs > pause.startTimeMs;
      pause = this.pauses[++this.pauseIndex];
    }
    return pause !== undefined && pause.startTimeMs < timeMs;
  }

  /** An outlier is reached implausibly fast, and the next fix returns to the path. */
  private isLastSampleOutlier(next: TrackPoint): boolean {
    const last = this.samples[this.samples.length - 1];
    const previous = this.samples[this.samples.length - 2];
    if (!last || !previous) return false;
    const returnM = calculateDistance(last, next);
    if (returnM < MIN_OUTLIER_OFFSET_M) return false;
    const offsetM = Math.min(returnM, calculateDistance(previous, last));
    return (
      offsetM >= MIN_OUTLIER_OFFSET_M &&
      offsetM > MIN_OUTLIER_DETOUR_RATIO * calculateDistance(previous, next) &&
      2 * offsetM > MIN_OUTLIER_SPEED_MPS * getElapsedSeconds(previous, next)
    );
  }

  private removeLastSample(): void {
    this.samples.pop();
    this.totals = this.previousTotals;
  }

  /** Recalculates the samples once, without the rules that need reliable timestamps. */
  private disableTimeRules(): void {
    this.hasTimeReversal = true;
    this.samples.forEach((sample, index) => (this.samples[index] = this.createSample(sample, index)));
  }

  private createSample(point: TrackPoint, index: number): TrackSample {
    const previous = this.samples[index - 1];
    const stepM = previous ? calculateDistance(previous, point) : 0;
    const stepS = previous ? getElapsedSeconds(previous, point) : 0;
    const isAfterGap =
      this.resumeIndexes.has(index) ||
      stepM > MAX_SIGNAL_GAP_M ||
      (stepS > MAX_SIGNAL_GAP_S && !this.hasTimeReversal);
    return {
      lat: point.lat,
      lon: point.lon,
      t: point.t,
      altM: point.altM ?? null,
      distanceM: (previous?.distanceM ?? 0) + (isAfterGap ? 0 : stepM),
      movingS: (previous?.movingS ?? 0) + (isAfterGap ? 0 : stepS),
      isAfterGap,
    };
  }

  private updateTotals(point: TrackPoint, sample: TrackSample, previous: TrackSample | undefined): void {
    const { elevation, speed, hrSum, hrCount } = this.totals;
    const stepS = previous ? sample.movingS - previous.movingS : 0;
    this.previousTotals = this.totals;
    this.totals = {
      elevation: addAltitude(elevation, sample.altM, sample.isAfterGap),
      speed:
        previous && stepS > 0 ? addStepSpeed(speed, (sample.distanceM - previous.distanceM) / stepS) : speed,
      hrSum: hrSum + (point.hr ?? 0),
      hrCount: hrCount + (point.hr ? 1 : 0),
    };
  }
}

/** Returns a calculator that has received a whole recording, and can take further points. */
export function createTrackCalculator(points: TrackPoint[], pauses: TrackPause[] = []): TrackCalculator {
  const calculator = new TrackCalculator();
  const orderedPauses = [...pauses].sort((left, right) => left.startTimeMs - right.startTimeMs);
  for (const pause of orderedPauses) calculator.addPause(pause);
  for (const point of points) calculator.addPoint(point);
  return calculator;
}

export function processTrack(points: TrackPoint[], pauses: TrackPause[] = []): ProcessedTrack {
  return createTrackCalculator(points, pauses).getTrack();
}

export function calculateTrackMetrics(points: TrackPoint[], pauses: TrackPause[] = []): TrackMetrics {
  return createTrackCalculator(points, pauses).getMetrics();
}
