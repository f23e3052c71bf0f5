import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listStoredFiles, uploadMedia } from '../../test/media';
import { createDirectConversation, listConversations, listMessages, sendMessage } from '../../test/messages';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser } from '../../test/users';
import { ERASURE_DELAY_MS } from '../account-deletion/account-deletion.service';

const server = useTestServer();

describe('account deletion', () => {
  /** Both athletes write, then the recipient's account is deleted and erased. */
  async function createConversationWithErasedRecipient() {
    const conversation = await createDirectConversation(server);
    await sendMessage(server, conversation.sender, conversation.conversationId, { text: 'Saturday?' });
    await sendMessage(server, conversation.recipient, conversation.conversationId, { text: 'Yes' });
    await server.fetchBody(conversation.recipient, 'delete', '/me', {});
    await server.advanceClock(ERASURE_DELAY_MS);
    return conversation;
  }

  it("keeps only the partner's own messages", async () => {
    const { sender, conversationId } = await createConversationWithErasedRecipient();

    expect(await listMessages(server, sender, conversationId)).toMatchObject([{ text: 'Saturday?' }]);
  });

  it('lists the conversation without the deleted athlete, also for a partner with a block', async () => {
    const { sender } = await createConversationWithErasedRecipient();
    await blockUser(server, sender, await createUser(server));

    expect(await listConversations(server, sender)).toMatchObject([
      { memberIds: [sender.id], otherMembers: [], unreadCount: 0 },
    ]);
  });

  it('refuses a new message', async () => {
    const { sender, path } = await createConversationWithErasedRecipient();

    const { status } = await server.sendRequest(sender, 'post', `${path}/messages`, {
      id: randomUUID(),
      text: 'Hi',
    });

    expect(status).toBe(403);
  });

  it('answers 404 to a third athlete', async () => {
    const { path } = await createConversationWithErasedRecipient();

    expect((await server.sendRequest(await createUser(server), 'get', `${path}/messages`)).status).toBe(404);
  });

  it('removes a conversation in which only the deleted athlete wrote, with its images', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const { id: mediaId } = await uploadMedia(server, sender);
    await sendMessage(server, sender, conversationId, { mediaId });

    await server.fetchBody(sender, 'delete', '/me', {});
    await server.runDueJobs();

    expect(await listConversations(server, recipient)).toEqual([]);
    expect(await listStoredFiles(server, mediaId)).toEqual([]);
  });
});
