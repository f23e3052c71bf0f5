import type { ActivitySport } from '@outdo/domain';
import { createStore } from 'zustand';
import type { Gateways } from '../gateways';
import type { Unsubscribe } from '../gateways/device.gateways';
import type { LocationFix } from '../gateways/recording.gateways';
import { Recording, type RecordingStatus, type StoredRecording } from './recording/Recording';
import { StoredValue } from './StoredValue';

export const COUNTDOWN_S = 3;
const FORMAT_VERSION = 1;

type RecordingState =
  { status: 'restoring' | 'idle'; recording: null } | { status: RecordingStatus; recording: Recording };

/** The account's current recording. It stays on the device until it is cleared. */
export class RecordingStore {
  readonly state = createStore<RecordingState>(() => ({ status: 'restoring', recording: null }));
  private readonly storedRecording: StoredValue<StoredRecording>;
  /** Fixes that a surviving location task delivers while its file is being read. */
  private earlyFixes: LocationFix[] = [];

  constructor(
    private readonly gateways: Pick<Gateways, 'location' | 'storage' | 'createUuid'>,
    userId: string,
  ) {
    this.storedRecording = new StoredValue(gateways.storage, `recording.${userId}`, FORMAT_VERSION);
  }

  listenForFixes(): Unsubscribe {
    return this.gateways.location.onTrackedFixes((fixes) => {
      const { status, recording } = this.state.getState();
      if (status === 'restoring') this.earlyFixes.push(...fixes);
      else recording?.addFixes(fixes);
    });
  }

  /** Loads a recording that a kill or a sign-out left on the device. */
  async restoreRecording(): Promise<void> {
    const { location } = this.gateways;
    let recording: Recording | null = null;
    try {
      const stored = await this.storedRecording.read();
      if (!stored) return await location.stopTracking();
      const storedFixes = await location.readTrack(stored.id);
      recording = new Recording(stored, 'interrupted', () => location.getCurrentTimeMs());
      recording.addFixes([...storedFixes, ...this.earlyFixes]);
    } finally {
      this.earlyFixes = [];
      this.publishState(recording);
    }
  }

  /** Tracking starts before the countdown, because Android refuses to start it once the screen is locked. */
  async startRecording(sport: ActivitySport): Promise<void> {
    const { location } = this.gateways;
    const id = this.gateways.createUuid();
    try {
      await location.startTracking(id);
      const startTimeMs = location.getCurrentTimeMs() + COUNTDOWN_S * 1000;
      const stored = { id, sport, timeline: { startTimeMs, pauses: [], pauseTimeMs: null } };
      await this.storedRecording.write(stored);
      this.publishState(new Recording(stored, 'recording', () => location.getCurrentTimeMs()));
    } catch (error) {
      await location.stopTracking();
      throw error;
    }
  }

  /** Tracking continues, so the receiver has a fix as soon as the athlete resumes. */
  pauseRecording(): Promise<void> {
    return this.changeRecording((recording) => recording.pause());
  }

  /** Pauses and stops tracking. The recording can still be resumed. */
  async stopRecording(): Promise<void> {
    try {
      await this.pauseRecording();
    } finally {
      await this.gateways.location.stopTracking();
    }
  }

  async resumeRecording(): Promise<void> {
    await this.gateways.location.startTracking(this.getRecording().id);
    await this.changeRecording((recording) => recording.resume());
  }

  /** Removes the recording from the device, once it is in the upload queue or discarded. */
  async clearRecording(): Promise<void> {
    const { recording } = this.state.getState();
    if (!recording) return;
    await this.gateways.location.stopTracking();
    await this.storedRecording.remove();
    await this.gateways.location.deleteTrack(recording.id);
    this.publishState(null);
  }

  private getRecording(): Recording {
    const { status, recording } = this.state.getState();
    if (!recording) throw new Error(`there is no recording in status ${status}`);
    return recording;
  }

  private async changeRecording(applyChange: (recording: Recording) => void): Promise<void> {
    const recording = this.getRecording();
    applyChange(recording);
    this.publishState(recording);
    await this.storedRecording.write(recording.toStoredRecording());
  }

  private publishState(recording: Recording | null): void {
    this.state.setState(
      recording ? { status: recording.status, recording } : { status: 'idle', recording: null },
      true,
    );
  }
}
