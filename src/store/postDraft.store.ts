import { type AttachmentType, LIMITS, type Visibility } from '@outdo/domain';
import { mergeMap, Subject } from 'rxjs';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocalMedia } from '../gateways/media.gateways';
import type { StorageGateway } from '../gateways/storage.gateway';
import type { Media } from '../models/media.model';
import { ApiError, isTransientError } from '../services/ApiError';
import { getErrorMessage } from '../services/errorMessages';
import type { MediaService } from '../services/media.service';

/** More parallel uploads would stall each other into the timeout on a slow connection. */
const CONCURRENT_UPLOAD_COUNT = 2;

export type Upload =
  | { state: 'uploading' }
  | { state: 'uploaded'; media: Media }
  /** A `failed` upload can be retried; a `rejected` file can only be removed. */
  | { state: 'failed' | 'rejected'; message: string };

export interface DraftFile {
  key: string;
  file: LocalMedia;
  upload: Upload;
}

export interface DraftAttachment {
  type: AttachmentType;
  id: string;
}

export interface PostDraft {
  /** Becomes the post's id, so that a repeat after a lost response posts nothing twice. */
  id: string;
  text: string;
  /** Null follows the athlete's default. */
  visibility: Visibility | null;
  attachment: DraftAttachment | null;
  files: DraftFile[];
}

interface PostDraftDependencies {
  userId: string;
  storage: StorageGateway;
  createUuid: () => string;
  uploadMedia: MediaService['uploadMedia'];
}

const getPostDraftKey = (userId: string) => `post-draft.${userId}`;

/** The account's one unsent post. It is stored on the device, and its uploads outlive the composer. */
export class PostDraftStore {
  /** The sent fraction by file key. Separate from `draft`, so that progress causes no storage write. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  readonly isRestored = createStore(() => false);
  readonly draft: StoreApi<PostDraft>;
  private readonly restoreFromStorage: () => Promise<void> | void;
  private readonly queuedUpload$ = new Subject<{ draftFile: DraftFile; signal: AbortSignal }>();
  private readonly abortControllers = new Map<string, AbortController>();

  constructor(private readonly dependencies: PostDraftDependencies) {
    const draft = createStore<PostDraft>()(
      persist(() => this.createEmptyDraft(), {
        name: getPostDraftKey(dependencies.userId),
        storage: createJSONStorage(() => dependencies.storage),
        skipHydration: true,
      }),
    );
    this.draft = draft;
    this.restoreFromStorage = draft.persist.rehydrate;
    this.queuedUpload$
      .pipe(mergeMap(({ draftFile, signal }) => this.uploadFile(draftFile, signal), CONCURRENT_UPLOAD_COUNT))
      .subscribe();
  }

  /** Loads the stored draft, and resumes the uploads that a restart interrupted. */
  async restoreDraft(): Promise<void> {
    await this.restoreFromStorage();
    this.isRestored.setState(true);
    this.restartUploads('uploading');
  }

  updateDraft(changes: Partial<Omit<PostDraft, 'id' | 'files'>>): void {
    this.draft.setState(changes);
  }

  /** Ignores files that the draft already holds, and those past the limit. */
  addFiles(localFiles: LocalMedia[]): void {
    const { files } = this.draft.getState();
    const newFiles = localFiles
      .filter(({ uri }) => !files.some(({ file }) => file.uri === uri))
      .slice(0, LIMITS.postMediaCount - files.length)
      .map((file): DraftFile => ({
        key: this.dependencies.createUuid(),
        file,
        upload: { state: 'uploading' },
      }));
    this.draft.setState({ files: [...files, ...newFiles] });
    newFiles.forEach((draftFile) => this.queueUpload(draftFile));
  }

  removeFile(key: string): void {
    this.abortControllers.get(key)?.abort();
    this.draft.setState(({ files }) => ({ files: files.filter((draftFile) => draftFile.key !== key) }));
  }

  /** Uploads every file in this state again. */
  restartUploads(state: Upload['state']): void {
    for (const draftFile of this.draft.getState().files) {
      if (draftFile.upload.state === state) this.queueUpload(draftFile);
    }
  }

  clearDraft(): void {
    this.abortUploads();
    this.draft.setState(this.createEmptyDraft());
  }

  abortUploads(): void {
    this.abortControllers.forEach((controller) => controller.abort());
    this.abortControllers.clear();
  }

  private createEmptyDraft(): PostDraft {
    return { id: this.dependencies.createUuid(), text: '', visibility: null, attachment: null, files: [] };
  }

  private queueUpload(draftFile: DraftFile): void {
    const controller = new AbortController();
    this.abortControllers.get(draftFile.key)?.abort();
    this.abortControllers.set(draftFile.key, controller);
    this.progress.setState({ [draftFile.key]: 0 });
    this.setUpload(draftFile.key, { state: 'uploading' });
    this.queuedUpload$.next({ draftFile, signal: controller.signal });
  }

  private async uploadFile({ key, file }: DraftFile, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const onProgress = (fraction: number) => this.progress.setState({ [key]: fraction });
    const upload = await this.dependencies
      .uploadMedia(file, { onProgress, signal })
      .then((media): Upload => ({ state: 'uploaded', media }), toUnsuccessfulUpload);
    if (!signal.aborted) this.setUpload(key, upload);
  }

  private setUpload(key: string, upload: Upload): void {
    this.draft.setState(({ files }) => ({
      files: files.map((draftFile) => (draftFile.key === key ? { ...draftFile, upload } : draftFile)),
    }));
  }
}

function toUnsuccessfulUpload(error: unknown): Upload {
  const isRejected = error instanceof ApiError && !isTransientError(error);
  return { state: isRejected ? 'rejected' : 'failed', message: getErrorMessage(error) };
}

/** True when the athlete has typed or picked something, which an attachment alone is not. */
export function hasOwnContent({ text, files }: PostDraft): boolean {
  return text.trim() !== '' || files.length > 0;
}
