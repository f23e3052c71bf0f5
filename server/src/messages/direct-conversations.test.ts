import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  countUnreadMessages,
  createDirectConversation,
  listConversations,
  openConversation,
  sendMessage,
} from '../../test/messages';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser } from '../../test/users';

const server = useTestServer();

describe('direct conversations', () => {
  it('gives two athletes who open it at once the same conversation', async () => {
    const [ana, rui] = [await createUser(server), await createUser(server)];

    const [firstId, secondId] = await Promise.all([
      openConversation(server, ana, { userId: rui.id }),
      openConversation(server, rui, { userId: ana.id }),
    ]);

    expect(firstId).toBe(secondId);
  });

  it('refuses a conversation with oneself', async () => {
    const user = await createUser(server);

    expect((await server.sendRequest(user, 'post', '/conversations', { userId: user.id })).status).toBe(400);
  });

  it.each([{}, { userId: 5 }])('answers the body %j with a 400 that names userId', async (body) => {
    const response = await server.sendRequest(await createUser(server), 'post', '/conversations', body);

    expect(response).toMatchObject({
      status: 400,
      body: { fields: { userId: expect.any(String) as string } },
    });
  });

  it('lists no conversation before its first message', async () => {
    const { recipient } = await createDirectConversation(server);

    expect(await listConversations(server, recipient)).toEqual([]);
  });

  it('lists the conversation with the latest message first', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const otherId = await openConversation(server, recipient, { userId: (await createUser(server)).id });
    await sendMessage(server, recipient, otherId);
    await server.advanceClock(1000);

    await sendMessage(server, sender, conversationId, { text: 'Court at 7?' });

    expect(await listConversations(server, recipient)).toMatchObject([
      { id: conversationId, lastMessage: { text: 'Court at 7?' }, unreadCount: 1 },
      { id: otherId, unreadCount: 0 },
    ]);
  });

  it.each([
    ['get', ''],
    ['get', '/messages'],
    ['post', '/messages'],
    ['put', '/read'],
  ] as const)('answers an outsider with 404 for %s /conversations/{id}%s', async (method, suffix) => {
    const { path } = await createDirectConversation(server);
    const body = method === 'get' ? undefined : { id: randomUUID(), text: 'Hello', sequenceNumber: 1 };

    expect((await server.sendRequest(await createUser(server), method, path + suffix, body)).status).toBe(
      404,
    );
  });
});

describe('blocks', () => {
  it.each(['sender', 'recipient'] as const)('refuses a message from the %s after a block', async (role) => {
    const conversation = await createDirectConversation(server);
    await blockUser(server, conversation.recipient, conversation.sender);

    const { status, body } = await server.sendRequest(
      conversation[role],
      'post',
      `${conversation.path}/messages`,
      {
        id: randomUUID(),
        text: 'Hello',
      },
    );

    expect([status, body.code]).toEqual([403, 'conversation_closed']);
  });

  it('hides the conversation', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await sendMessage(server, sender, conversationId);

    await blockUser(server, recipient, sender);

    expect(await listConversations(server, recipient)).toEqual([]);
  });

  it('leaves the messages out of the unread count', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await sendMessage(server, sender, conversationId);

    await blockUser(server, recipient, sender);

    expect(await countUnreadMessages(server, recipient)).toBe(0);
  });

  it('opens no conversation with the blocker', async () => {
    const [blocker, blocked] = [await createUser(server), await createUser(server)];
    await blockUser(server, blocker, blocked);

    expect((await server.sendRequest(blocked, 'post', '/conversations', { userId: blocker.id })).status).toBe(
      404,
    );
  });
});
