import { createStore } from 'zustand';
import type { StorageGateway } from '../gateways/storage.gateway';
import type { WatchGateway, WatchStatus } from '../gateways/watch.gateways';
import {
  parseWatchResult,
  type RecordedActivity,
  type ScoredMatch,
  type WatchResult,
} from '../models/watch.model';
import { ApiError, hasErrorCode, isTransientError } from '../services/ApiError';
import { getErrorMessage } from '../services/errorMessages';
import type { MatchesService } from '../services/matches.service';
import { StoredValue } from './StoredValue';

const FORMAT_VERSION = 1;
const MAX_ACKNOWLEDGED_ID_COUNT = 200;
const RETRY_DELAY_MS = 30_000;

/** A score that the server does not have. A refused one stays until the athlete discards it. */
export interface PendingScore extends ScoredMatch {
  id: string;
  refusalMessage: string | null;
}

interface StoredState {
  /** The ids of the latest results that are stored on this phone. */
  acknowledgedIds: string[];
  pendingScores: PendingScore[];
  lastImportTimeMs: number | null;
}

interface WatchInboxState extends StoredState {
  /** Null until the stored state is loaded. */
  status: WatchStatus | null;
  /** The number of received results that could not be read or stored. */
  failedResultCount: number;
}

interface WatchInboxDependencies {
  watch: WatchGateway;
  storage: StorageGateway;
  userId: string;
  matches: Pick<MatchesService, 'getMatch' | 'submitResult'>;
  /** Must be idempotent by `id`, and resolve only once the activity is on the device. */
  storeActivity: (id: string, activity: RecordedActivity) => Promise<void>;
  onScoreAnswered: (score: PendingScore) => void;
}

/**
 * Imports the account's results from the watch. Each is stored, then acknowledged, then its file is deleted,
 * so an interruption at any step only repeats an idempotent one.
 */
export class WatchInbox {
  readonly state = createStore<WatchInboxState>(() => ({
    status: null,
    acknowledgedIds: [],
    pendingScores: [],
    lastImportTimeMs: null,
    failedResultCount: 0,
  }));
  private readonly storedState: StoredValue<StoredState>;
  private lastTask: Promise<unknown> = Promise.resolve();
  private isLoaded = false;
  private isStarted = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: WatchInboxDependencies) {
    const { storage, userId } = dependencies;
    this.storedState = new StoredValue(storage, `watch-inbox.${userId}`, FORMAT_VERSION);
  }

  start(): Promise<void> {
    this.isStarted = true;
    return this.syncResults();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  /** Never rejects: whatever failed is tried again after `RETRY_DELAY_MS`. */
  async syncResults(): Promise<void> {
    const isComplete = await this.runExclusively(async () => {
      this.state.setState({ status: await this.dependencies.watch.getStatus() });
      await this.importFiles();
      await this.submitScores();
      return this.state.getState().failedResultCount === 0;
    }).catch(() => false);
    clearTimeout(this.retryTimer);
    if (!isComplete && this.isStarted)
      this.retryTimer = setTimeout(() => void this.syncResults(), RETRY_DELAY_MS);
  }

  async retryScore(id: string): Promise<void> {
    await this.runExclusively(() => this.setRefusalMessage(id, null));
    await this.syncResults();
  }

  discardScore(id: string): Promise<void> {
    return this.runExclusively(() => this.removeScore(id));
  }

  private async importFiles(): Promise<void> {
    const failedIds = new Set<string | undefined>();
    for (const fileName of await this.dependencies.watch.listFileNames()) {
      if (this.isStarted) await this.importFile(fileName).catch(() => failedIds.add(fileName.split('.')[0]));
    }
    this.state.setState({ failedResultCount: failedIds.size });
  }

  private async importFile(fileName: string): Promise<void> {
    const { watch, userId } = this.dependencies;
    const result = parseWatchResult(await watch.readFile(fileName));
    if (!result) throw new Error(`${fileName} is not a valid watch result`);
    // The file waits for its own account to sign in.
    if (result.userId !== userId) return;

    const { acknowledgedIds } = this.state.getState();
    const changes = acknowledgedIds.includes(result.id) ? {} : await this.storeResult(result);
    // A repeated result also replaces the list, which sends its acknowledgement again.
    const otherIds = acknowledgedIds.filter((id) => id !== result.id);
    await this.saveState({
      ...changes,
      acknowledgedIds: [...otherIds, result.id].slice(-MAX_ACKNOWLEDGED_ID_COUNT),
    });
    await watch.deleteFile(fileName);
  }

  /** Returns the changes to save in the same write as the acknowledgement. */
  private async storeResult(result: WatchResult): Promise<Partial<StoredState>> {
    const lastImportTimeMs = Date.now();
    if ('activity' in result) {
      await this.dependencies.storeActivity(result.id, result.activity);
      return { lastImportTimeMs };
    }
    const score = { ...result.match, id: result.id, refusalMessage: null };
    return { lastImportTimeMs, pendingScores: [...this.state.getState().pendingScores, score] };
  }

  private async submitScores(): Promise<void> {
    for (const score of this.state.getState().pendingScores) {
      if (score.refusalMessage !== null || !this.isStarted) continue;
      const refusalMessage = await this.submitScore(score).then(() => null, describeRefusal);
      await (refusalMessage ? this.setRefusalMessage(score.id, refusalMessage) : this.removeScore(score.id));
      this.dependencies.onScoreAnswered({ ...score, refusalMessage });
    }
  }

  /** Succeeds if the match already has this score, as after a lost response or from the opponent. */
  private async submitScore({ matchId, periods, outcome }: PendingScore): Promise<void> {
    const { matches } = this.dependencies;
    try {
      await matches.submitResult(matchId, { score: periods.map((row) => ({ periods: row })), outcome });
    } catch (error) {
      if (!hasErrorCode(error, 'result_not_accepted')) throw error;
      const match = await matches.getMatch(matchId);
      const hasSamePeriods =
        JSON.stringify(match.score.map((row) => row.periods)) === JSON.stringify(periods);
      if (match.state === 'cancelled' || match.outcome !== outcome || !hasSamePeriods) throw error;
    }
  }

  private setRefusalMessage(id: string, refusalMessage: string | null): Promise<void> {
    const { pendingScores } = this.state.getState();
    return this.saveState({
      pendingScores: pendingScores.map((score) => (score.id === id ? { ...score, refusalMessage } : score)),
    });
  }

  private removeScore(id: string): Promise<void> {
    const { pendingScores } = this.state.getState();
    return this.saveState({ pendingScores: pendingScores.filter((score) => score.id !== id) });
  }

  private async saveState(changes: Partial<StoredState>): Promise<void> {
    const { acknowledgedIds, pendingScores, lastImportTimeMs } = { ...this.state.getState(), ...changes };
    await this.storedState.write({ acknowledgedIds, pendingScores, lastImportTimeMs });
    this.state.setState(changes);
  }

  /** Runs tasks one at a time, and only after the stored state is loaded. */
  private runExclusively<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(async () => {
      if (!this.isLoaded) this.state.setState((await this.storedState.read()) ?? {});
      this.isLoaded = true;
      return runTask();
    });
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}

/** Rethrows `error` if the same request can succeed later, which includes after signing in again. */
function describeRefusal(error: unknown): string {
  if (!(error instanceof ApiError) || isTransientError(error) || error.status === 401) throw error;
  return getErrorMessage(error);
}
