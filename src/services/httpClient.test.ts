import { CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { MemoryServer } from '../../dev/memoryServer/MemoryServer';
import { createHttpClient } from './httpClient';

/** Starts a file upload that the server never answers. */
async function startUnansweredUpload() {
  let requestConfig: InternalAxiosRequestConfig | undefined;
  const server = new MemoryServer();
  server.httpAdapter = (config) => {
    requestConfig = config;
    return new Promise((_resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    });
  };
  createHttpClient(server)
    .post('/media', { body: new FormData() })
    .catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
  return {
    isAborted: () => requestConfig?.signal?.aborted,
    reportProgress: (progress: number) =>
      requestConfig?.onUploadProgress?.({ progress, loaded: 0, bytes: 0, lengthComputable: true }),
  };
}

it('aborts an upload after 10 s without progress', async () => {
  const upload = await startUnansweredUpload();

  jest.advanceTimersByTime(10_000);

  expect(upload.isAborted()).toBe(true);
});

it('keeps an upload that made progress within 10 s', async () => {
  const upload = await startUnansweredUpload();
  jest.advanceTimersByTime(9000);

  upload.reportProgress(0.5);
  jest.advanceTimersByTime(9000);

  expect(upload.isAborted()).toBe(false);
});

it('waits longer for the server to process a file that was sent whole', async () => {
  const upload = await startUnansweredUpload();

  upload.reportProgress(1);
  jest.advanceTimersByTime(30_000);

  expect(upload.isAborted()).toBe(false);
});
