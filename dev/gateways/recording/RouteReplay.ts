import { EMPTY, interval, map, switchMap } from 'rxjs';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocationFix } from '../../../src/gateways/recording.gateways';
import type { StorageGateway } from '../../../src/gateways/storage.gateway';
import { COUNTDOWN_S } from '../../../src/store/recording.store';
import type { FakeLocationGateway } from './FakeLocationGateway';
import { createReplayFix, type ReplayRoute } from './replayFixes';

const TICKS_PER_SECOND = 4;
const WEAK_ACCURACY_M = 22;

export type ReplayCondition = 'moving' | 'standing' | 'weakSignal' | 'noSignal';

interface Playback {
  trackId: string;
  route: ReplayRoute;
  startTimeMs: number;
  /** Seconds of simulated time, negative during the countdown, and how many of them the athlete moved. */
  elapsedS: number;
  movingS: number;
}

interface ReplayState {
  /** The route of the next recording. */
  route: ReplayRoute;
  /** Simulated seconds per real second. At 0 only `advanceBy` moves the athlete. */
  speedFactor: number;
  condition: ReplayCondition;
  playback: Playback | null;
}

/**
 * Moves the athlete along a route while the app records. The timestamps keep a real pace at any speed:
 * a replay starts one route duration in the past, so it ends no later than now.
 */
export class RouteReplay {
  readonly state;
  private pendingS = 0;

  constructor(
    private readonly location: FakeLocationGateway,
    storage: StorageGateway,
  ) {
    const initialState: ReplayState = {
      route: { distanceM: 5000, durationS: 1500 },
      speedFactor: 1,
      condition: 'moving',
      playback: null,
    };
    this.state = createStore<ReplayState>()(
      persist(() => initialState, {
        name: 'fake-location.replay',
        storage: createJSONStorage(() => storage),
        onRehydrateStorage: () => (state) => this.setClock(state?.playback ?? null),
      }),
    );
  }

  /** Plays the route whenever the app tracks. */
  followTracking(): void {
    this.location.trackId$.subscribe((trackId) => {
      if (trackId && trackId !== this.state.getState().playback?.trackId) this.startPlayback(trackId);
    });
    this.location.trackId$
      .pipe(
        switchMap((trackId) => (trackId ? interval(1000 / TICKS_PER_SECOND) : EMPTY)),
        map(() => this.state.getState().speedFactor / TICKS_PER_SECOND),
      )
      .subscribe((durationS) => void this.advanceBy(durationS));
  }

  /** Emits one fix for each simulated second, until the route ends or the timestamps reach now. */
  async advanceBy(durationS: number): Promise<void> {
    const { playback, condition } = this.state.getState();
    this.pendingS += durationS;
    if (!playback || this.pendingS < 1) return;
    const { route, startTimeMs } = playback;
    let { elapsedS, movingS } = playback;
    const endS = Math.min(
      elapsedS + Math.floor(this.pendingS),
      Math.floor((Date.now() - startTimeMs) / 1000),
    );
    this.pendingS %= 1;

    const fixes: LocationFix[] = [];
    while (elapsedS < endS && movingS < route.durationS) {
      elapsedS += 1;
      if (elapsedS > 0 && condition !== 'standing') movingS += 1;
      const fix = createReplayFix(route, movingS, startTimeMs + elapsedS * 1000);
      fixes.push(condition === 'weakSignal' ? { ...fix, accuracyM: WEAK_ACCURACY_M } : fix);
    }
    this.setPlayback({ ...playback, elapsedS, movingS });
    if (condition !== 'noSignal' && fixes.length > 0) await this.location.emitFixes(fixes);
  }

  private startPlayback(trackId: string): void {
    const { route, playback: previous } = this.state.getState();
    const durationMs = route.durationS * 1000;
    // The server counts only one of two overlapping activities, so a replay avoids the previous one.
    const overlapsPrevious =
      previous !== null && previous.startTimeMs + previous.elapsedS * 1000 > Date.now() - durationMs;
    const endTimeMs = overlapsPrevious ? previous.startTimeMs : Date.now();
    this.setPlayback({
      trackId,
      route,
      startTimeMs: endTimeMs - durationMs,
      elapsedS: -COUNTDOWN_S,
      movingS: 0,
    });
  }

  private setPlayback(playback: Playback): void {
    this.state.setState({ playback });
    this.setClock(playback);
  }

  private setClock(playback: Playback | null): void {
    this.location.simulatedTimeMs = playback && playback.startTimeMs + playback.elapsedS * 1000;
  }
}
