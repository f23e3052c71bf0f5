import type { ActivitySport } from '@outdo/domain';
import { createStore } from 'zustand';
import type { StorageGateway } from '../../../src/gateways/storage.gateway';
import type { WatchGateway, WatchStatus } from '../../../src/gateways/watch.gateways';
import {
  type PhoneContext,
  type RecordedActivity,
  type ScoredMatch,
  WATCH_PROTOCOL_VERSION,
  type WatchResult,
} from '../../../src/models/watch.model';
import { createReplayFix, type ReplayRoute } from '../recording/replayFixes';
import { calculateScore, type ScoreEvent } from './calculateScore';

const STORAGE_KEY = 'dev.watch';
export const SIMULATED_HEART_RATE = 152;

interface FakeWatchState {
  status: WatchStatus;
  isInRange: boolean;
  /** Drops the phone's contexts, and with them its acknowledgements. */
  isDroppingContexts: boolean;
  /** The phone's latest context, which the watch receives once it is in range. */
  queuedContextJson: string | null;
  context: PhoneContext | null;
  outbox: WatchResult[];
  /** The phone's directory of received files, by file name. */
  receivedFiles: Record<string, string>;
}

/** Plays the watch app and the system's link to it. Its state outlives a reload. */
export class FakeWatch implements WatchGateway {
  readonly state;
  private readonly listeners = new Set<() => void>();
  private readonly restoration: Promise<void>;

  constructor(storage: StorageGateway, status: WatchStatus) {
    this.state = createStore<FakeWatchState>(() => ({
      status,
      isInRange: true,
      isDroppingContexts: false,
      queuedContextJson: null,
      context: null,
      outbox: [],
      receivedFiles: {},
    }));
    this.restoration = storage.getItem(STORAGE_KEY).then((json) => {
      if (json) this.state.setState(JSON.parse(json) as FakeWatchState);
      this.state.subscribe((state) => void storage.setItem(STORAGE_KEY, JSON.stringify(state)));
    });
  }

  async getStatus(): Promise<WatchStatus> {
    await this.restoration;
    return this.state.getState().status;
  }

  sendContext(json: string): void {
    if (this.state.getState().isDroppingContexts) return;
    this.state.setState({ queuedContextJson: json });
    this.receiveQueuedContext();
  }

  listFileNames(): Promise<string[]> {
    return Promise.resolve(Object.keys(this.state.getState().receivedFiles));
  }

  readFile(fileName: string): Promise<string> {
    return Promise.resolve(this.state.getState().receivedFiles[fileName] ?? '');
  }

  deleteFile(fileName: string): Promise<void> {
    const entries = Object.entries(this.state.getState().receivedFiles);
    this.state.setState({ receivedFiles: Object.fromEntries(entries.filter(([name]) => name !== fileName)) });
    return Promise.resolve();
  }

  onChange(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setStatus(status: WatchStatus): void {
    this.state.setState({ status });
    this.listeners.forEach((listener) => listener());
  }

  setInRange(isInRange: boolean): void {
    this.state.setState({ isInRange });
    this.receiveQueuedContext();
    this.transferOutbox();
  }

  /** Finishes an activity that covered the first `elapsedS` seconds of the route, and ends now. */
  finishActivity(sport: ActivitySport, route: ReplayRoute, elapsedS = route.durationS): void {
    const startTimeMs = Date.now() - elapsedS * 1000;
    const hr = this.state.getState().context?.account?.healthOptIn ? SIMULATED_HEART_RATE : undefined;
    const points = Array.from({ length: elapsedS + 1 }, (_, movingS) => ({
      ...createReplayFix(route, movingS, startTimeMs + movingS * 1000),
      hr,
    }));
    this.addResult({ activity: { sport, points, pauses: [] } });
  }

  finishMatch(matchId: string, events: ScoreEvent[]): void {
    const item = this.state.getState().context?.upcoming.find(({ id }) => id === matchId);
    if (!item?.scoring) throw new Error(`the watch has no scoring rules for match ${matchId}`);
    const { periods, outcome } = calculateScore(item.scoring, events);
    this.addResult({
      match: { matchId, title: item.title, teamNames: item.scoring.teamNames, periods, outcome },
    });
  }

  /** Sends every unacknowledged result of the signed-in account, as the watch app does when it opens. */
  transferOutbox(): void {
    const { isInRange, outbox, context } = this.state.getState();
    if (!isInRange) return;
    for (const result of outbox.filter(({ userId }) => userId === context?.account?.userId))
      this.deliverFile(result.id, JSON.stringify(result));
  }

  deliverFile(resultId: string, json: string): void {
    const fileName = `${resultId}.${crypto.randomUUID()}.json`;
    this.state.setState(({ receivedFiles }) => ({ receivedFiles: { ...receivedFiles, [fileName]: json } }));
    this.listeners.forEach((listener) => listener());
  }

  private addResult(content: { activity: RecordedActivity } | { match: ScoredMatch }): void {
    const { context, outbox } = this.state.getState();
    if (!context?.account) throw new Error('the watch has received no context with an account');
    const { userId } = context.account;
    const result: WatchResult = {
      version: WATCH_PROTOCOL_VERSION,
      id: crypto.randomUUID(),
      userId,
      ...content,
    };
    this.state.setState({ outbox: [...outbox, result] });
    this.transferOutbox();
  }

  private receiveQueuedContext(): void {
    const { isInRange, queuedContextJson, outbox } = this.state.getState();
    if (!isInRange || queuedContextJson === null) return;
    const context = JSON.parse(queuedContextJson) as PhoneContext;
    this.state.setState({
      context,
      queuedContextJson: null,
      outbox: outbox.filter(({ id }) => !context.acknowledgedIds.includes(id)),
    });
    this.transferOutbox();
  }
}
