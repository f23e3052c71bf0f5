import type { ActivitySport, RawTrack } from '@outdo/domain';
import { BehaviorSubject, distinctUntilChanged, interval, map, merge, type Observable } from 'rxjs';
import { shallow } from 'zustand/shallow';
import type { LocationFix } from '../../gateways/recording.gateways';
import { calculateLiveMetrics, type LiveMetrics } from './liveMetrics';
import { LiveTrack, type Timeline, type TrackSnapshot } from './LiveTrack';

const TICK_INTERVAL_MS = 250;

/** What a restart needs besides the track file. */
export interface StoredRecording {
  id: string;
  sport: ActivitySport;
  timeline: Timeline;
}

/** `interrupted` is a recording that was found on the device at start. */
export type RecordingStatus = 'recording' | 'paused' | 'interrupted';

/** One unsaved run or ride, in memory. */
export class Recording {
  readonly id: string;
  readonly sport: ActivitySport;
  /** Emits at once, and whenever a displayed value changes. */
  readonly liveMetrics$: Observable<LiveMetrics>;
  private timeline: Timeline;
  private readonly track: LiveTrack;
  private readonly snapshot$: BehaviorSubject<TrackSnapshot>;

  constructor(
    stored: StoredRecording,
    public status: RecordingStatus,
    private readonly getCurrentTimeMs: () => number,
  ) {
    this.id = stored.id;
    this.sport = stored.sport;
    this.timeline = stored.timeline;
    this.track = new LiveTrack(stored.timeline);
    this.snapshot$ = new BehaviorSubject(this.track.getSnapshot());
    this.liveMetrics$ = merge(this.snapshot$, interval(TICK_INTERVAL_MS)).pipe(
      map(() => this.getLiveMetrics()),
      distinctUntilChanged(shallow),
    );
  }

  addFixes(fixes: LocationFix[]): void {
    this.track.addFixes(fixes);
    this.snapshot$.next(this.track.getSnapshot());
  }

  pause(): void {
    this.status = 'paused';
    this.setTimeline({ ...this.timeline, pauseTimeMs: this.timeline.pauseTimeMs ?? this.getCurrentTimeMs() });
  }

  resume(): void {
    const { pauses, pauseTimeMs } = this.timeline;
    const endTimeMs = this.getCurrentTimeMs();
    const hasPause = pauseTimeMs !== null && pauseTimeMs < endTimeMs;
    this.status = 'recording';
    this.setTimeline({
      ...this.timeline,
      pauses: hasPause ? [...pauses, { startTimeMs: pauseTimeMs, endTimeMs }] : pauses,
      pauseTimeMs: null,
    });
  }

  getLiveMetrics(): LiveMetrics {
    const isRecording = this.status === 'recording';
    return calculateLiveMetrics(this.snapshot$.value, this.timeline, isRecording, this.getCurrentTimeMs());
  }

  getRawTrack(): RawTrack {
    return this.track.getRawTrack();
  }

  toStoredRecording(): StoredRecording {
    return { id: this.id, sport: this.sport, timeline: this.timeline };
  }

  private setTimeline(timeline: Timeline): void {
    this.timeline = timeline;
    this.track.setTimeline(timeline);
    this.snapshot$.next(this.track.getSnapshot());
  }
}
