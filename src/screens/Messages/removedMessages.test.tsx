import { act, screen, waitFor } from '@testing-library/react-native';
import { buildConversation, buildMessage, CONVERSATION_ID } from '../../../test/builders/messages';
import { buildPage, buildUserSummary } from '../../../test/builders/users';
import { createSignedInDevice, renderScreen } from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

const MESSAGES_PATH = '/conversations/{id}/messages';
const ownMessage = buildMessage(2, { sender: buildUserSummary('Maya Lopes') });

/** Opens a thread with Rui's "Message 1" and the viewer's "Message 2". */
async function renderThread() {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/conversations/{id}', () => buildConversation())
    .handle('put', '/conversations/{id}/read', () => undefined)
    .handle('get', MESSAGES_PATH, () => buildPage([buildMessage(1), ownMessage]));
  await renderScreen(device, 'Conversation', { conversationId: CONVERSATION_ID });
  await screen.findByText('Message 1');
  return device;
}

it("keeps only the viewer's messages after the partner deletes their account", async () => {
  const { server } = await renderThread();
  server
    .handle('get', '/conversations/{id}', () =>
      buildConversation({ memberIds: ['user-maya'], otherMembers: [] }),
    )
    .handle('get', MESSAGES_PATH, () => buildPage([ownMessage]));

  act(() => server.socket.connect());

  await waitFor(() => expect(screen.queryByText('Message 1')).toBeNull());
  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('hides the cached messages of a conversation that answers 404', async () => {
  const { server } = await renderThread();
  const throwNotFound = () => {
    throw new ApiError(404, 'not_found', `conversation ${CONVERSATION_ID} not found`);
  };
  server.handle('get', '/conversations/{id}', throwNotFound).handle('get', MESSAGES_PATH, throwNotFound);

  act(() => server.socket.connect());

  await screen.findByText('This conversation is closed.');
  expect(screen.queryByText('Message 1')).toBeNull();
});
