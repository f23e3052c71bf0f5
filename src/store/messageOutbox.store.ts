import { createStore } from 'zustand';
import type { LocalMedia } from '../gateways/media.gateways';
import type { StorageGateway } from '../gateways/storage.gateway';
import type { ApiSchemas } from '../services/api.types';
import { ApiError, isTransientError } from '../services/ApiError';
import { getErrorMessage } from '../services/errorMessages';
import type { MediaService } from '../services/media.service';
import type { MessagesService } from '../services/messages.service';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

const getMessageOutboxKey = (userId: string) => `message-outbox.${userId}`;

export interface OutboxEntry {
  id: string;
  conversationId: string;
  text: string;
  image: LocalMedia | null;
  /** Set once `image` is uploaded, so that a retry does not upload it again. */
  mediaId: string | null;
  createdAtMs: number;
  /** Set when sending failed for good. The entry then waits for the athlete, and later ones go on. */
  refusalReason: string | null;
}

interface OutboxState {
  /** In sending order. */
  entries: OutboxEntry[];
  /** The composer's unsent text by conversation id. It is not stored on the device. */
  drafts: Record<string, string>;
}

export interface OutboxDependencies {
  userId: string;
  storage: StorageGateway;
  isOnline: () => boolean;
  uploadMedia: MediaService['uploadMedia'];
  sendMessage: MessagesService['sendMessage'];
  onSent: (message: ApiSchemas['Message']) => void;
  onRefused: (entry: OutboxEntry) => void;
}

/** One account's unsent messages. They are stored before the first attempt and sent one at a time. */
export class MessageOutbox {
  readonly store = createStore<OutboxState>(() => ({ entries: [], drafts: {} }));
  private readonly storageKey: string;
  private readonly restoration: Promise<void>;
  private isRunning = false;
  private isFlushing = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.storageKey = getMessageOutboxKey(dependencies.userId);
    this.restoration = dependencies.storage.getItem(this.storageKey).then((json) => {
      if (json) this.store.setState({ entries: JSON.parse(json) as OutboxEntry[] });
    });
  }

  start(): void {
    this.isRunning = true;
    void this.flushEntries();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  setDraft(conversationId: string, text: string): void {
    this.store.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: text } }));
  }

  async addEntry(message: Pick<OutboxEntry, 'id' | 'conversationId' | 'text' | 'image'>): Promise<void> {
    await this.saveEntries((entries) => [
      ...entries,
      { ...message, mediaId: null, createdAtMs: Date.now(), refusalReason: null },
    ]);
    await this.flushEntries();
  }

  /** Uploads the image again, because the server discards an upload that stays unused. */
  async retryEntry(id: string): Promise<void> {
    await this.updateEntry(id, { refusalReason: null, mediaId: null });
    await this.flushEntries();
  }

  removeEntry(id: string): Promise<void> {
    return this.saveEntries((entries) => entries.filter((entry) => entry.id !== id));
  }

  /** Sends until the outbox is empty or a transient failure schedules a retry. */
  async flushEntries(): Promise<void> {
    await this.restoration;
    if (this.isFlushing) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    try {
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) await this.sendEntry(entry);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch {
      if (this.isRunning) this.retryTimer = setTimeout(() => void this.flushEntries(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    } finally {
      this.isFlushing = false;
    }
  }

  private findNextEntry(): OutboxEntry | undefined {
    if (!this.isRunning || !this.dependencies.isOnline()) return undefined;
    return this.store.getState().entries.find(({ refusalReason }) => refusalReason === null);
  }

  /** Rejects if the same attempt can succeed later. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { id, conversationId, text, image } = entry;
    const { uploadMedia, sendMessage, onSent, onRefused, isOnline } = this.dependencies;
    let { mediaId } = entry;
    try {
      if (image && !mediaId) {
        mediaId = (await uploadMedia(image)).id;
        await this.updateEntry(id, { mediaId });
      }
      onSent(await sendMessage(conversationId, { id, text, mediaId }));
    } catch (error) {
      // An upload has had its own retries. An unreadable file looks like a network fault, and would block the queue.
      const hasUploadFailed = image !== null && mediaId === null && isOnline();
      const isSessionEnded = error instanceof ApiError && error.status === 401;
      if (isSessionEnded || (isTransientError(error) && !hasUploadFailed)) throw error;
      await this.updateEntry(id, { refusalReason: getErrorMessage(error) });
      return onRefused(entry);
    }
    await this.removeEntry(id);
  }

  private updateEntry(id: string, changes: Partial<OutboxEntry>): Promise<void> {
    return this.saveEntries((entries) =>
      entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
    );
  }

  private async saveEntries(changeEntries: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    await this.restoration;
    const entries = changeEntries(this.store.getState().entries);
    this.store.setState({ entries });
    const { storage } = this.dependencies;
    await (entries.length > 0
      ? storage.setItem(this.storageKey, JSON.stringify(entries))
      : storage.removeItem(this.storageKey));
  }
}
