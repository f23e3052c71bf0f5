import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { hasErrorCode } from '../common/database';
import type { ByteRange, MediaStorage } from './media-storage';

export class DirectoryMediaStorage implements MediaStorage {
  constructor(private readonly rootDirectory: string) {}

  async saveFile(key: string, content: Readable): Promise<void> {
    const path = this.getPath(key);
    await mkdir(dirname(path), { recursive: true });
    await pipeline(content, createWriteStream(path));
  }

  async findFileSize(key: string): Promise<number | undefined> {
    try {
      return (await stat(this.getPath(key))).size;
    } catch (error) {
      if (hasErrorCode(error, 'ENOENT')) return undefined;
      throw error;
    }
  }

  readFile(key: string, range?: ByteRange): Readable {
    return createReadStream(this.getPath(key), range);
  }

  deleteFile(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  /** Keys start with a UUID, so their first two characters spread the files over 256 directories. */
  private getPath(key: string): string {
    return join(this.rootDirectory, key.slice(0, 2), key);
  }
}
