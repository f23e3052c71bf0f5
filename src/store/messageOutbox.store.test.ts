import { MemoryStorage } from '../../dev/gateways/device.fakes';
import { buildLocalMedia, buildMedia } from '../../test/builders/media';
import { buildMessage, CONVERSATION_ID } from '../../test/builders/messages';
import { ApiError, ConnectionError } from '../services/ApiError';
import { MessageOutbox, type OutboxDependencies } from './messageOutbox.store';

function startOutbox(overrides: Partial<OutboxDependencies> = {}) {
  const sendMessage = jest.fn<
    ReturnType<OutboxDependencies['sendMessage']>,
    Parameters<OutboxDependencies['sendMessage']>
  >();
  sendMessage.mockResolvedValue(buildMessage(1));
  const uploadMedia = jest.fn().mockResolvedValue(buildMedia());
  const outbox = new MessageOutbox({
    userId: 'user-maya',
    storage: new MemoryStorage(),
    isOnline: () => true,
    uploadMedia,
    sendMessage,
    onSent: jest.fn(),
    onRefused: jest.fn(),
    ...overrides,
  });
  outbox.start();
  return {
    outbox,
    sendMessage,
    uploadMedia,
    listAttemptedIds: () => sendMessage.mock.calls.map(([, { id }]) => id),
  };
}

const buildEntry = (id: string) => ({ id, conversationId: CONVERSATION_ID, text: 'Hello', image: null });

// A test can end with a retry pending.
afterEach(() => jest.clearAllTimers());

it('holds later messages until a failed one is acknowledged', async () => {
  const { outbox, sendMessage, listAttemptedIds } = startOutbox();
  sendMessage
    .mockRejectedValueOnce(new ConnectionError())
    .mockRejectedValueOnce(new ApiError(503, 'internal_error', ''));

  await outbox.addEntry(buildEntry('first'));
  await outbox.addEntry(buildEntry('second'));
  await jest.runAllTimersAsync();

  expect(listAttemptedIds()).toEqual(['first', 'first', 'first', 'second']);
});

it.each([
  ['the same account', 'user-maya', ['first', 'second']],
  ['another account', 'user-rui', []],
])(
  'after a restart as %s, sends only the messages of that account',
  async (_description, userId, expectedIds) => {
    const storage = new MemoryStorage();
    const { outbox } = startOutbox({ storage, isOnline: () => false });
    await Promise.all([outbox.addEntry(buildEntry('first')), outbox.addEntry(buildEntry('second'))]);
    outbox.stop();

    const { listAttemptedIds } = startOutbox({ storage, userId });
    await jest.runAllTimersAsync();

    expect(listAttemptedIds()).toEqual(expectedIds);
  },
);

it('keeps a refused message and sends the next', async () => {
  const { outbox, sendMessage } = startOutbox();
  sendMessage.mockRejectedValueOnce(new ApiError(403, 'conversation_closed', ''));

  await outbox.addEntry(buildEntry('refused'));
  await outbox.addEntry(buildEntry('next'));
  await jest.runAllTimersAsync();

  expect(outbox.store.getState().entries).toMatchObject([
    { id: 'refused', refusalReason: expect.any(String) as string },
  ]);
});

it('keeps a message waiting when the session has ended', async () => {
  const { outbox, sendMessage } = startOutbox();
  sendMessage.mockRejectedValue(new ApiError(401, 'unauthorized', ''));

  await outbox.addEntry(buildEntry('first'));
  await jest.advanceTimersByTimeAsync(5000);

  expect(outbox.store.getState().entries).toMatchObject([{ id: 'first', refusalReason: null }]);
});

it('uploads a photo once when its message needs a retry', async () => {
  const { outbox, sendMessage, uploadMedia } = startOutbox();
  sendMessage.mockRejectedValueOnce(new ConnectionError());

  await outbox.addEntry({ ...buildEntry('photo'), image: buildLocalMedia() });
  await jest.runAllTimersAsync();

  expect([uploadMedia.mock.calls.length, sendMessage.mock.calls.length]).toEqual([1, 2]);
});

it('sends the next message after an upload that failed online', async () => {
  const { outbox, uploadMedia, listAttemptedIds } = startOutbox();
  uploadMedia.mockRejectedValue(new ConnectionError());

  await outbox.addEntry({ ...buildEntry('photo'), image: buildLocalMedia() });
  await outbox.addEntry(buildEntry('next'));
  await jest.runAllTimersAsync();

  expect(listAttemptedIds()).toEqual(['next']);
});
