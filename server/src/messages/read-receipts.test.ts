import { describe, expect, it } from 'vitest';
import {
  countUnreadMessages,
  createDirectConversation,
  listMessages,
  sendMessage,
} from '../../test/messages';
import { connectSocket, waitForEvent } from '../../test/sockets';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

describe('reading', () => {
  it('counts only the messages after the read position as unread', async () => {
    const { sender, recipient, conversationId, path } = await createDirectConversation(server);
    for (const text of ['One', 'Two', 'Three']) await sendMessage(server, sender, conversationId, { text });

    await server.fetchBody(recipient, 'put', `${path}/read`, { sequenceNumber: 1 });

    expect(await countUnreadMessages(server, recipient)).toBe(2);
  });

  it('keeps a received message unread when the recipient sends one', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await sendMessage(server, sender, conversationId);

    await sendMessage(server, recipient, conversationId);

    expect(await countUnreadMessages(server, recipient)).toBe(1);
  });

  it('marks no future message as read', async () => {
    const { sender, recipient, conversationId, path } = await createDirectConversation(server);
    await server.fetchBody(recipient, 'put', `${path}/read`, { sequenceNumber: 1000 });

    await sendMessage(server, sender, conversationId);

    expect(await countUnreadMessages(server, recipient)).toBe(1);
  });

  it('sends the receipt as message:read', async () => {
    const { sender, recipient, conversationId, path } = await createDirectConversation(server);
    await sendMessage(server, sender, conversationId);
    const event = waitForEvent(await connectSocket(server, sender), 'message:read');

    await server.fetchBody(recipient, 'put', `${path}/read`, { sequenceNumber: 1 });

    expect(await event).toEqual({ conversationId, userId: recipient.id, sequenceNumber: 1 });
  });

  it('lists the reader in readBy', async () => {
    const { sender, recipient, conversationId, path } = await createDirectConversation(server);
    await sendMessage(server, sender, conversationId);

    await server.fetchBody(recipient, 'put', `${path}/read`, { sequenceNumber: 1 });

    expect(await listMessages(server, sender, conversationId)).toMatchObject([{ readBy: [recipient.id] }]);
  });
});
