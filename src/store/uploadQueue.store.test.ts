import { MemoryStorage } from '../../dev/gateways/device.fakes';
import { MemoryFiles } from '../../dev/gateways/recording/file.fakes';
import { buildFinishedActivity } from '../../test/builders/recording';
import { ApiError, ConnectionError } from '../services/ApiError';
import { type FinishedActivity, UploadQueue } from './uploadQueue.store';

const createPhone = () => ({ storage: new MemoryStorage(), files: new MemoryFiles() });
const flushUploads = () => jest.advanceTimersByTimeAsync(0);

// A test can end with a retry pending.
afterEach(() => jest.clearAllTimers());

function startQueue({ phone = createPhone(), userId = 'maya', isOnline = true } = {}) {
  const uploadActivity = jest.fn((_activity: FinishedActivity) => Promise.resolve());
  const onUploaded = jest.fn();
  const queue = new UploadQueue({ ...phone, userId, uploadActivity, onUploaded, isOnline: () => isOnline });
  queue.start();
  const listStates = () => queue.state.getState().activities.map(({ syncState }) => syncState);
  return { queue, phone, uploadActivity, onUploaded, listStates };
}

it('uploads an enqueued activity', async () => {
  const { queue, uploadActivity } = startQueue();
  const activity = buildFinishedActivity({ source: 'watch' });

  await queue.enqueueActivity(activity);
  await flushUploads();

  expect(uploadActivity.mock.calls).toEqual([[activity]]);
});

it('reports an upload once', async () => {
  const { queue, onUploaded } = startQueue();
  const activity = buildFinishedActivity({ source: 'watch' });

  await queue.enqueueActivity(activity);
  await flushUploads();

  expect(onUploaded).toHaveBeenCalledTimes(1);
});

it('deletes the file of an uploaded activity', async () => {
  const { queue, phone } = startQueue();
  const activity = buildFinishedActivity({ source: 'watch' });

  await queue.enqueueActivity(activity);
  await flushUploads();

  expect(phone.files.textByName.size).toBe(0);
});

it('uploads once when the same id is enqueued twice at the same time', async () => {
  const { queue, uploadActivity } = startQueue();

  await Promise.all([
    queue.enqueueActivity(buildFinishedActivity()),
    queue.enqueueActivity(buildFinishedActivity()),
  ]);
  await flushUploads();

  expect(uploadActivity).toHaveBeenCalledTimes(1);
});

it('rejects, and lists nothing, when the activity cannot be stored', async () => {
  const { queue, phone, listStates } = startQueue();
  phone.storage.setItem = () => Promise.reject(new Error('disk full'));

  await expect(queue.enqueueActivity(buildFinishedActivity())).rejects.toThrow('disk full');

  expect(listStates()).toEqual([]);
});

it('doubles the delay after each failed attempt', async () => {
  const { queue, uploadActivity } = startQueue();
  const startTimeMs = Date.now();
  const attemptTimesMs: number[] = [];
  await flushUploads();
  uploadActivity.mockImplementation(() => {
    attemptTimesMs.push(Date.now() - startTimeMs);
    return Promise.reject(new ConnectionError());
  });

  await queue.enqueueActivity(buildFinishedActivity());
  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptTimesMs).toEqual([0, 2000, 6000, 14_000]);
});

it.each([
  ['refused', new ApiError(400, 'points_in_future', 'points.0.t is in the future')],
  ['local', new ApiError(500, 'internal_error', 'upload failed')],
  ['local', new ApiError(401, 'unauthorized', 'session ended')],
])('keeps an activity as %s after "%s", and uploads the next', async (expectedState, error) => {
  const { queue, uploadActivity, listStates } = startQueue();
  uploadActivity.mockImplementation(({ id }) => (id === 'first' ? Promise.reject(error) : Promise.resolve()));

  await queue.enqueueActivity(buildFinishedActivity({ id: 'first' }));
  await queue.enqueueActivity(buildFinishedActivity({ id: 'second' }));
  await flushUploads();

  expect(listStates()).toEqual([expectedState, 'synced']);
});

it('does not retry a refused activity by itself', async () => {
  const { queue, uploadActivity } = startQueue();
  uploadActivity.mockRejectedValue(new ApiError(413, 'payload_too_large', 'body exceeds 12 MB'));

  await queue.enqueueActivity(buildFinishedActivity());
  await jest.advanceTimersByTimeAsync(3600_000);

  expect(uploadActivity).toHaveBeenCalledTimes(1);
});

it('drops an activity that was uploaded before and has been deleted', async () => {
  const { queue, uploadActivity, listStates } = startQueue();
  uploadActivity.mockRejectedValue(new ApiError(409, 'activity_deleted', 'activity was deleted'));

  await queue.enqueueActivity(buildFinishedActivity());
  await flushUploads();

  expect(listStates()).toEqual([]);
});

describe('after a sign-out with an unsent activity', () => {
  async function restoreSession(userId: string) {
    const { queue, phone } = startQueue({ isOnline: false });
    await queue.enqueueActivity(buildFinishedActivity());
    queue.stop();
    const { uploadActivity } = startQueue({ phone, userId });
    await flushUploads();
    return uploadActivity;
  }

  it('uploads it for the account that recorded it', async () => {
    expect(await restoreSession('maya')).toHaveBeenCalledTimes(1);
  });

  it('does not upload it for another account', async () => {
    expect(await restoreSession('rui')).not.toHaveBeenCalled();
  });
});

it('does not overwrite a queue that has another format version', async () => {
  const phone = createPhone();
  const storedJson = JSON.stringify({ version: 2, value: [] });
  await phone.storage.setItem('upload-queue.maya', storedJson);

  await expect(startQueue({ phone }).queue.enqueueActivity(buildFinishedActivity())).rejects.toThrow(
    'version 2',
  );

  expect(await phone.storage.getItem('upload-queue.maya')).toBe(storedJson);
});
