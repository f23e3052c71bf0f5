import { findExceededMediaLimit } from '@outdo/domain';
import { defer, firstValueFrom, retry, throwError, timer } from 'rxjs';
import type { LocalMedia, MediaGateways } from '../gateways/media.gateways';
import type { Media } from '../models/media.model';
import { ApiError, isTransientError } from './ApiError';
import type { HttpClient } from './httpClient';

const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 500;

interface UploadOptions {
  /** Receives the sent share of the file, from 0 to 1. It restarts with each attempt. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export type MediaService = ReturnType<typeof createMediaService>;

export function createMediaService(http: HttpClient, createUploadBody: MediaGateways['createUploadBody']) {
  /** Retries a transient failure 3 times with backoff. A file over a limit is rejected without a request. */
  async function uploadMedia(file: LocalMedia, { onProgress, signal }: UploadOptions = {}): Promise<Media> {
    const limitCode = findExceededMediaLimit(file);
    if (limitCode) throw new ApiError(413, limitCode, `file ${file.uri} exceeds the limit ${limitCode}`);
    const sendFile = async () =>
      http.post('/media', { body: await createUploadBody(file), onUploadProgress: onProgress, signal });
    const delayRetry = (error: unknown, retryNumber: number) =>
      isTransientError(error) && !signal?.aborted
        ? timer(FIRST_RETRY_DELAY_MS * 2 ** (retryNumber - 1))
        : throwError(() => error);
    return firstValueFrom(defer(sendFile).pipe(retry({ count: RETRY_COUNT, delay: delayRetry })));
  }

  return {
    uploadMedia,
    setAvatar: (mediaId: string) => http.put('/me/avatar', { body: { mediaId } }),
    deleteAvatar: () => http.delete('/me/avatar'),
  };
}
