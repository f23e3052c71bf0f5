import { act, screen, waitFor } from '@testing-library/react-native';
import { buildConversation, buildMessage, CONVERSATION_ID } from '../../../test/builders/messages';
import { buildPage, buildUserSummary } from '../../../test/builders/users';
import { createSignedInDevice, fillField, pressControl, renderScreen } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';
import { ApiError } from '../../services/ApiError';

const MESSAGES_PATH = '/conversations/{id}/messages';

/** Opens a thread with one message from Rui. The test can add to the returned `storedMessages`. */
async function renderThread() {
  const device = await createSignedInDevice();
  const storedMessages = [buildMessage(1)];
  device.server
    .handle('get', '/conversations', () => buildPage([buildConversation()]))
    .handle('get', '/conversations/{id}', () => buildConversation())
    .handle('put', '/conversations/{id}/read', () => undefined)
    .handle('get', MESSAGES_PATH, ({ query }) =>
      buildPage(storedMessages.slice(query.afterSequenceNumber ?? 0)),
    );
  await renderScreen(device, 'ConversationList');
  await pressControl(/^Rui Costa/);
  await screen.findByText('Message 1');
  return { ...device, storedMessages };
}

async function submitMessage(text: string): Promise<void> {
  await fillField('Message', text);
  await pressControl('Send');
}

it('marks a message as sending until the server acknowledges it', async () => {
  const { server, storedMessages } = await renderThread();
  let acknowledgeMessage = (_message: ApiSchemas['Message']) => {};
  server.handle('post', MESSAGES_PATH, () => new Promise((resolve) => (acknowledgeMessage = resolve)));
  await submitMessage('See you there');
  expect(await screen.findByText('Sending')).toBeOnTheScreen();

  const message = buildMessage(2, {
    ...server.listRequests('post', MESSAGES_PATH)[0]?.body,
    sender: buildUserSummary('Maya Lopes'),
  });
  storedMessages.push(message);
  act(() => acknowledgeMessage(message));

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(screen.getAllByText('See you there')).toHaveLength(1);
});

it('shows a refused message with its reason', async () => {
  const { server } = await renderThread();
  server.handle('post', MESSAGES_PATH, () => {
    throw new ApiError(403, 'conversation_closed', `conversation ${CONVERSATION_ID} accepts no messages`);
  });

  await submitMessage('Hello?');

  expect(await screen.findByText(/^Not sent\. You can't send messages/)).toBeOnTheScreen();
  expect(screen.getByText('Hello?')).toBeOnTheScreen();
});

it('fetches the messages since the last one it has after a reconnect', async () => {
  const { server, storedMessages } = await renderThread();
  storedMessages.push(buildMessage(2));

  act(() => server.socket.connect());

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  expect(server.listRequests('get', MESSAGES_PATH).at(-1)?.query.afterSequenceNumber).toBe(1);
});

it('fills the gap before a message that skips a sequence number', async () => {
  const { server, storedMessages } = await renderThread();
  storedMessages.push(buildMessage(2), buildMessage(3));

  act(() => server.socket.receiveEvent('message:new', buildMessage(3)));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('reports a message that arrives in the open thread as read', async () => {
  const { server } = await renderThread();

  act(() => server.socket.receiveEvent('message:new', buildMessage(2)));

  await waitFor(() =>
    expect(server.listRequests('put', '/conversations/{id}/read').at(-1)?.body).toEqual({
      sequenceNumber: 2,
    }),
  );
});

it('keeps a text over the limit, and says by how much it is over', async () => {
  await renderThread();

  await fillField('Message', 'a'.repeat(2005));

  expect(screen.getByText("Keep it to 2000 characters. That's 5 over.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('restores the draft when the thread opens again', async () => {
  await renderThread();
  await fillField('Message', 'Half a thought');

  await pressControl('Back');
  await pressControl(/^Rui Costa/);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('counts an emoji as one character of the limit', async () => {
  await renderThread();

  await fillField('Message', '🎾'.repeat(2001));

  expect(screen.getByText(/That's 1 over/)).toBeOnTheScreen();
});

it('offers neither a composer nor a profile in a conversation with a deleted athlete', async () => {
  const device = await createSignedInDevice();
  const conversation = buildConversation({ memberIds: ['user-maya'], otherMembers: [] });
  device.server
    .handle('get', '/conversations', () => buildPage([conversation]))
    .handle('get', '/conversations/{id}', () => conversation)
    .handle('get', MESSAGES_PATH, () =>
      buildPage([buildMessage(1, { sender: buildUserSummary('Maya Lopes') })]),
    );
  await renderScreen(device, 'ConversationList');

  await pressControl(/^Former athlete/);

  expect(await screen.findByText('This conversation is closed.')).toBeOnTheScreen();
  expect(screen.queryByText('View profile')).not.toBeOnTheScreen();
});
