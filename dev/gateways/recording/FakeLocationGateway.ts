import { BehaviorSubject } from 'rxjs';
import { TrackLog } from '../../../src/adapters/TrackLog';
import type {
  FileGateway,
  LocationAccess,
  LocationFix,
  LocationGateway,
} from '../../../src/gateways/recording.gateways';
import type { StorageGateway } from '../../../src/gateways/storage.gateway';
import { REPLAY_START } from './replayFixes';

const ACCESS_KEY = 'fake-location.access';

/** A receiver that reports the fixes passed to `emitFixes`, through the same track files as a phone. */
export class FakeLocationGateway implements LocationGateway {
  /** The id of the track that is being recorded. */
  readonly trackId$ = new BehaviorSubject<string | null>(null);
  /** What the athlete answers to the system prompt. */
  promptAnswer: LocationAccess = 'granted';
  /** Replaces the system clock while it is not null. It follows the emitted fixes. */
  simulatedTimeMs: number | null = null;
  positionReadCount = 0;
  private readonly trackLog: TrackLog;

  constructor(
    files: FileGateway,
    private readonly storage: StorageGateway,
  ) {
    this.trackLog = new TrackLog(files);
  }

  setAccess = (access: LocationAccess) => this.storage.setItem(ACCESS_KEY, access);

  async emitFixes(fixes: LocationFix[]): Promise<void> {
    this.simulatedTimeMs = fixes.reduce((timeMs, { t }) => Math.max(timeMs, t), this.simulatedTimeMs ?? 0);
    await this.trackLog.appendFixes(fixes);
  }

  async getAccess(): Promise<LocationAccess> {
    return ((await this.storage.getItem(ACCESS_KEY)) as LocationAccess | null) ?? 'undetermined';
  }

  async requestAccess(): Promise<LocationAccess> {
    if ((await this.getAccess()) === 'undetermined') await this.setAccess(this.promptAnswer);
    return this.getAccess();
  }

  getPosition() {
    this.positionReadCount += 1;
    return Promise.resolve(REPLAY_START);
  }

  watchPosition(listener: (fix: LocationFix) => void) {
    this.positionReadCount += 1;
    const reportFix = () => listener({ ...REPLAY_START, t: this.getCurrentTimeMs(), altM: 60, accuracyM: 5 });
    const timer = setInterval(reportFix, 1000);
    reportFix();
    return () => clearInterval(timer);
  }

  async startTracking(trackId: string): Promise<void> {
    const access = await this.getAccess();
    if (access !== 'granted') throw new Error(`tracking needs granted access, not ${access}`);
    await this.trackLog.openTrack(trackId);
    this.trackId$.next(trackId);
  }

  async stopTracking(): Promise<void> {
    this.trackId$.next(null);
    await this.trackLog.closeTrack();
  }

  onTrackedFixes = (listener: (fixes: LocationFix[]) => void) => this.trackLog.onFixes(listener);
  readTrack = (trackId: string) => this.trackLog.readTrack(trackId);
  deleteTrack = (trackId: string) => this.trackLog.deleteTrack(trackId);
  getCurrentTimeMs = () => this.simulatedTimeMs ?? Date.now();
}
