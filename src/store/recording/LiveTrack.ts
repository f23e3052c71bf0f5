import {
  calculateDistance,
  type Coordinate,
  createTrackCalculator,
  type RawTrack,
  type TrackCalculator,
  type TrackMetrics,
  type TrackPause,
} from '@outdo/domain';
import type { LocationFix } from '../../gateways/recording.gateways';
import { LiveRoute } from './LiveRoute';

/** A detour this small is scatter, so it does not show that a fix belongs elsewhere in the track. */
const MAX_SCATTER_M = 10;

/** When the athlete started, paused and resumed, on the clock of the fixes. */
export interface Timeline {
  startTimeMs: number;
  pauses: TrackPause[];
  /** The start of the current pause. */
  pauseTimeMs: number | null;
}

export interface TrackSnapshot {
  metrics: TrackMetrics;
  currentSpeedMps: number;
  isAutoPaused: boolean;
  routes: Coordinate[][];
  /** The time of the last fix that counted. */
  lastSampleTimeMs: number | null;
  /** The last fix that arrived, whether or not it counted. */
  lastFix: LocationFix | null;
}

/** The fixes of one recording and their metrics. A fix that arrives in order has a constant cost. */
export class LiveTrack {
  private readonly fixes: LocationFix[] = [];
  private readonly fixKeys = new Set<string>();
  private lastFix: LocationFix | null = null;
  private hasTimeReversal = false;
  private calculator: TrackCalculator;
  private route = new LiveRoute();

  constructor(private timeline: Timeline) {
    this.calculator = createTrackCalculator([], timeline.pauses);
  }

  /** `timeline.pauses` must start with the pauses that the track already has. */
  setTimeline(timeline: Timeline): void {
    for (const pause of timeline.pauses.slice(this.timeline.pauses.length)) this.calculator.addPause(pause);
    this.timeline = timeline;
  }

  addFixes(fixes: LocationFix[]): void {
    let hasLateFix = false;
    for (const fix of fixes) {
      const key = `${fix.t} ${fix.lat} ${fix.lon}`;
      if (this.fixKeys.has(key)) continue;
      this.fixKeys.add(key);
      if (fix.t >= (this.lastFix?.t ?? 0)) this.lastFix = fix;
      if (!this.isInRecordedTime(fix)) continue;

      const lateIndex = this.findLateIndex(fix);
      if (lateIndex === null) this.appendFix(fix);
      else this.fixes.splice(lateIndex, 0, fix);
      hasLateFix ||= lateIndex !== null;
    }
    if (hasLateFix) {
      this.calculator = createTrackCalculator(this.fixes, this.timeline.pauses);
      this.route = new LiveRoute();
    }
  }

  getSnapshot(): TrackSnapshot {
    const samples = this.calculator.getSamples();
    return {
      metrics: this.calculator.getMetrics(),
      currentSpeedMps: this.calculator.getCurrentSpeedMps(),
      isAutoPaused: this.calculator.isAutoPaused(),
      routes: this.route.getLines(samples),
      lastSampleTimeMs: samples.at(-1)?.t ?? null,
      lastFix: this.lastFix,
    };
  }

  getRawTrack(): RawTrack {
    return { points: [...this.fixes], pauses: this.timeline.pauses };
  }

  private isInRecordedTime({ t }: LocationFix): boolean {
    const { startTimeMs, pauses, pauseTimeMs } = this.timeline;
    // A receiver starts with a cached fix, and keeps reporting during the countdown.
    if (t < startTimeMs) return false;
    if (pauseTimeMs !== null && t > pauseTimeMs) return false;
    return !pauses.some((pause) => pause.startTimeMs < t && t < pause.endTimeMs);
  }

  private appendFix(fix: LocationFix): void {
    this.hasTimeReversal ||= fix.t < (this.fixes.at(-1)?.t ?? 0);
    this.fixes.push(fix);
    this.calculator.addPoint(fix);
  }

  /**
   * A fix that is older than the last one either arrived late or has a wrong timestamp. It arrived late if
   * its position fits the path at that time. Returns its index in that case, and null to keep the order.
   */
  private findLateIndex(fix: LocationFix): number | null {
    const last = this.fixes.at(-1);
    if (!last || fix.t >= last.t || this.hasTimeReversal) return null;
    let index = this.fixes.length - 1;
    while ((this.fixes[index - 1]?.t ?? 0) > fix.t) index--;
    const next = this.fixes[index] ?? last;
    const previous = this.fixes[index - 1] ?? fix;
    const detourM =
      calculateDistance(previous, fix) + calculateDistance(fix, next) - calculateDistance(previous, next);
    return detourM <= Math.max(MAX_SCATTER_M, calculateDistance(last, fix)) ? index : null;
  }
}
