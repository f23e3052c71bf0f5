import type { Coordinate } from '@outdo/domain';
import type { Unsubscribe } from './device.gateways';

/** Only `granted` gives positions that are precise enough to record. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

export interface LocationFix extends Coordinate {
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
  accuracyM: number | null;
}

export interface LocationGateway {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, if the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Returns a recent position, which can be approximate. */
  getPosition(): Promise<Coordinate>;
  /** Reports fixes while the app is in the foreground, and stores none. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Appends fixes to the track's file, also while the screen is locked. Call it from the foreground. */
  startTracking(trackId: string): Promise<void>;
  stopTracking(): Promise<void>;
  /** A batch can arrive late or twice. */
  onTrackedFixes(listener: (fixes: LocationFix[]) => void): Unsubscribe;
  /** Returns the track's fixes in the order of arrival. */
  readTrack(trackId: string): Promise<LocationFix[]>;
  deleteTrack(trackId: string): Promise<void>;
  /** Returns the time on the clock that stamps the fixes. */
  getCurrentTimeMs(): number;
}

/** Text files that the system never evicts, for data too large for `StorageGateway`. */
export interface FileGateway {
  /** Resolves to null if the file does not exist. */
  readText(fileName: string): Promise<string | null>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Creates the file if it does not exist. */
  appendText(fileName: string, text: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

export interface HeartRateSample {
  /** Epoch milliseconds. */
  t: number;
  beatsPerMinute: number;
}

export interface HealthGateway {
  /** What athletes call the platform's health store. */
  storeName: string;
  /** HealthKit never reveals a denied read permission: it reports `granted` and returns no samples. */
  requestAccess(): Promise<HealthAccess>;
  /** Returns no samples without permission, and shows no prompt. */
  readHeartRate(startTimeMs: number, endTimeMs: number): Promise<HeartRateSample[]>;
}

export interface RecordingGateways {
  location: LocationGateway;
  files: FileGateway;
  health: HealthGateway;
}
