import type { Unsubscribe } from './device.gateways';

export type WatchStatus = 'notPaired' | 'notInstalled' | 'ready';

/** The link to the watch app. docs/watch.md describes the payloads. */
export interface WatchGateway {
  getStatus(): Promise<WatchStatus>;
  /** Replaces the previous context. The system delivers it once the watch is in range. */
  sendContext(json: string): void;
  /** A received file stays on the phone until `deleteFile`. Its name starts with `<result id>.`. */
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
  /** Reports a received file or a change of status. */
  onChange(listener: () => void): Unsubscribe;
}

export interface WatchGateways {
  /** Null on a platform without a watch app. */
  watch: WatchGateway | null;
}
