import type { FileGateway } from '../../../src/gateways/recording.gateways';

export class MemoryFiles implements FileGateway {
  readonly textByName = new Map<string, string>();
  readText = (fileName: string) => Promise.resolve(this.textByName.get(fileName) ?? null);
  writeText = (fileName: string, text: string) => Promise.resolve(void this.textByName.set(fileName, text));
  appendText = (fileName: string, text: string) =>
    this.writeText(fileName, (this.textByName.get(fileName) ?? '') + text);
  deleteFile = (fileName: string) => Promise.resolve(void this.textByName.delete(fileName));
}

const STORE_NAME = 'chunks';

const getChunkRange = (fileName: string) => IDBKeyRange.bound([fileName, 0], [fileName, Infinity]);

/**
 * Files that outlive a reload, in IndexedDB because localStorage is too small for a long ride.
 * Each append is one record, so its cost does not grow with the file.
 */
export class BrowserFiles implements FileGateway {
  private lastChunkNumber = 0;
  private readonly database = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open('outdo-files');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`IndexedDB did not open: ${request.error?.message}`));
  });

  async readText(fileName: string): Promise<string | null> {
    const chunks = await this.runTransaction((store) => store.getAll(getChunkRange(fileName)));
    return chunks.length > 0 ? chunks.join('') : null;
  }

  async writeText(fileName: string, text: string): Promise<void> {
    await this.runTransaction((store) => {
      store.delete(getChunkRange(fileName));
      return store.add(text, [fileName, 0]);
    });
  }

  async appendText(fileName: string, text: string): Promise<void> {
    // The clock keeps the numbers ascending across reloads.
    const chunkNumber = (this.lastChunkNumber = Math.max(this.lastChunkNumber + 1, Date.now() * 1000));
    await this.runTransaction((store) => store.add(text, [fileName, chunkNumber]));
  }

  async deleteFile(fileName: string): Promise<void> {
    await this.runTransaction((store) => store.delete(getChunkRange(fileName)));
  }

  private async runTransaction<Result>(sendRequest: (store: IDBObjectStore) => IDBRequest<Result>) {
    const transaction = (await this.database).transaction(STORE_NAME, 'readwrite');
    const request = sendRequest(transaction.objectStore(STORE_NAME));
    return new Promise<Result>((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(new Error(`IndexedDB aborted: ${transaction.error?.message}`));
    });
  }
}
