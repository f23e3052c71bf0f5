import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds the files that are served. Every server instance must reach the same storage. */
export interface MediaStorage {
  saveFile(key: string, content: Readable): Promise<void>;
  /** Returns undefined for a missing file. */
  findFileSize(key: string): Promise<number | undefined>;
  readFile(key: string, range?: ByteRange): Readable;
  /** Succeeds for a missing file. */
  deleteFile(key: string): Promise<void>;
}
