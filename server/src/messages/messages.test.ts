import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { downloadMedia, listStoredFiles, uploadMedia } from '../../test/media';
import {
  countUnreadMessages,
  listConversations,
  listMessages,
  openConversation,
  sendMessage,
} from '../../test/messages';
import { connectSocket, waitForEvent } from '../../test/sockets';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser } from '../../test/users';
import { ERASURE_DELAY_MS } from '../account-deletion/account-deletion.service';

const server = useTestServer();

async function createPair() {
  const [sender, recipient] = [await createUser(server), await createUser(server)];
  const conversationId = await openConversation(server, sender, { userId: recipient.id });
  return { sender, recipient, conversationId, path: `/conversations/${conversationId}` };
}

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
    const { recipient } = await createPair();

    expect(await listConversations(server, recipient)).toEqual([]);
  });

  it('lists the conversation with the latest message first', async () => {
    const { sender, recipient, conversationId } = await createPair();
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
    const { path } = await createPair();
    const body = method === 'get' ? undefined : { id: randomUUID(), text: 'Hello', sequenceNumber: 1 };

    expect((await server.sendRequest(await createUser(server), method, path + suffix, body)).status).toBe(
      404,
    );
  });
});

describe('sending', () => {
  it('delivers message:new to the recipient', async () => {
    const { sender, recipient, conversationId } = await createPair();
    const event = waitForEvent(await connectSocket(server, recipient), 'message:new');

    const message = await sendMessage(server, sender, conversationId);

    expect(await event).toEqual(message);
  });

  it('stores concurrent retries of one id once', async () => {
    const { sender, recipient, conversationId, path } = await createPair();
    const body = { id: randomUUID(), text: 'Hello' };

    const responses = await Promise.all(
      [1, 2, 3].map(() => server.sendRequest(sender, 'post', `${path}/messages`, body)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await listMessages(server, recipient, conversationId)).toHaveLength(1);
  });

  it("answers 409 for the id of another athlete's message", async () => {
    const { sender, recipient, conversationId, path } = await createPair();
    const { id } = await sendMessage(server, sender, conversationId);

    expect((await server.sendRequest(recipient, 'post', `${path}/messages`, { id, text: 'Hi' })).status).toBe(
      409,
    );
  });

  it('numbers 25 concurrent messages without a gap, newest first across pages', async () => {
    const { sender, recipient, conversationId } = await createPair();

    await Promise.all(
      Array.from({ length: 25 }, (_, index) =>
        sendMessage(server, index % 2 ? sender : recipient, conversationId),
      ),
    );

    const sequenceNumbers = (await listMessages(server, sender, conversationId)).map(
      ({ sequenceNumber }) => sequenceNumber,
    );
    expect(sequenceNumbers).toEqual(Array.from({ length: 25 }, (_, index) => 25 - index));
  });

  it('catches up on 22 missed messages, oldest first', async () => {
    const { sender, recipient, conversationId } = await createPair();
    const texts = Array.from({ length: 24 }, (_, index) => `Message ${index}`);
    for (const text of texts) await sendMessage(server, sender, conversationId, { text });

    const missedMessages = await listMessages(server, recipient, conversationId, 'afterSequenceNumber=2');

    expect(missedMessages.map(({ text }) => text)).toEqual(texts.slice(2));
  });

  it.each([
    ['blank', '  '],
    ['over 2,000 characters', 'a'.repeat(2001)],
  ])('names the field of a text that is %s', async (_description, text) => {
    const { sender, path } = await createPair();

    const { status, body } = await server.sendRequest(sender, 'post', `${path}/messages`, {
      id: randomUUID(),
      text,
    });

    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, ['text']]);
  });

  it('serves a sent image to the recipient', async () => {
    const { sender, recipient, conversationId } = await createPair();
    await sendMessage(server, sender, conversationId, {
      text: '',
      mediaId: (await uploadMedia(server, sender)).id,
    });

    const [message] = await listMessages(server, recipient, conversationId);

    expect((await downloadMedia(server, message?.imageUrl ?? null)).status).toBe(200);
  });

  it("refuses another athlete's upload with a 400 that names mediaId", async () => {
    const { sender, recipient, path } = await createPair();
    const body = { id: randomUUID(), mediaId: (await uploadMedia(server, recipient)).id };

    const response = await server.sendRequest(sender, 'post', `${path}/messages`, body);

    expect(response).toMatchObject({
      status: 400,
      body: { fields: { mediaId: expect.any(String) as string } },
    });
  });
});

describe('several instances', () => {
  it('keeps messages once and in order when the sender retries after a restart', async () => {
    const { sender, recipient, conversationId } = await createPair();
    const outbox = ['One', 'Two', 'Three'].map((text) => ({ id: randomUUID(), text }));
    const stoppedInstance = await server.startSecondInstance();
    for (const message of outbox.slice(0, 2))
      await sendMessage(stoppedInstance, sender, conversationId, message);
    await stoppedInstance.app.close();

    for (const message of outbox.slice(1)) await sendMessage(server, sender, conversationId, message);

    expect(await listMessages(server, recipient, conversationId, 'afterSequenceNumber=0')).toMatchObject(
      outbox,
    );
  });

  it('delivers message:new to a socket on another instance', async () => {
    const { sender, recipient, conversationId } = await createPair();
    const secondInstance = await server.startSecondInstance();
    onTestFinished(() => secondInstance.app.close());
    const event = waitForEvent(await connectSocket(server, recipient), 'message:new');

    const { id } = await sendMessage(secondInstance, sender, conversationId);

    expect(await event).toMatchObject({ id });
  });
});

describe('reading', () => {
  it('counts only the messages after the read position as unread', async () => {
    const { sender, recipient, conversationId, path } = await createPair();
    for (const text of ['One', 'Two', 'Three']) await sendMessage(server, sender, conversationId, { text });

    await server.fetchBody(recipient, 'put', `${path}/read`, { sequenceNumber: 1 });

    expect(await countUnreadMessages(server, recipient)).toBe(2);
  });

  it('keeps a received message unread when the recipient sends one', async () => {
    const { sender, recipient, conversationId } = await createPair();
    await sendMessage(server, sender, conversationId);

    await sendMessage(server, recipient, conversationId);

    expect(await countUnreadMessages(server, recipient)).toBe(1);
  });

  it('marks no future message as read', async () => {
    const { sender, recipient, conversationId, path } = await createPair();
    await server.fetchBody(recipient, 'put', `${path}/read`, { sequenceNumber: 1000 });

    await sendMessage(server, sender, conversationId);

    expect(await countUnreadMessages(server, recipient)).toBe(1);
  });

  it('sends the receipt as message:read and lists it in readBy', async () => {
    const { sender, recipient, conversationId, path } = await createPair();
    await sendMessage(server, sender, conversationId);
    const event = waitForEvent(await connectSocket(server, sender), 'message:read');

    await server.fetchBody(recipient, 'put', `${path}/read`, { sequenceNumber: 1 });

    expect(await event).toEqual({ conversationId, userId: recipient.id, sequenceNumber: 1 });
    expect(await listMessages(server, sender, conversationId)).toMatchObject([{ readBy: [recipient.id] }]);
  });
});

describe('blocks', () => {
  it.each(['sender', 'recipient'] as const)('refuses a message from the %s after a block', async (role) => {
    const pair = await createPair();
    await blockUser(server, pair.recipient, pair.sender);

    const { status, body } = await server.sendRequest(pair[role], 'post', `${pair.path}/messages`, {
      id: randomUUID(),
      text: 'Hello',
    });

    expect([status, body.code]).toEqual([403, 'conversation_closed']);
  });

  it('hides the conversation and its unread messages', async () => {
    const { sender, recipient, conversationId } = await createPair();
    await sendMessage(server, sender, conversationId);

    await blockUser(server, recipient, sender);

    expect(await listConversations(server, recipient)).toEqual([]);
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

describe('account deletion', () => {
  /** Both athletes write, then the recipient's account is deleted and erased. */
  async function createPairWithErasedRecipient() {
    const pair = await createPair();
    await sendMessage(server, pair.sender, pair.conversationId, { text: 'Saturday?' });
    await sendMessage(server, pair.recipient, pair.conversationId, { text: 'Yes' });
    await server.fetchBody(pair.recipient, 'delete', '/me', {});
    await server.advanceClock(ERASURE_DELAY_MS);
    return pair;
  }

  it("keeps only the partner's own messages", async () => {
    const { sender, conversationId } = await createPairWithErasedRecipient();

    expect(await listMessages(server, sender, conversationId)).toMatchObject([{ text: 'Saturday?' }]);
  });

  it('lists the conversation without the deleted athlete, also for a partner with a block', async () => {
    const { sender } = await createPairWithErasedRecipient();
    await blockUser(server, sender, await createUser(server));

    expect(await listConversations(server, sender)).toMatchObject([
      { memberIds: [sender.id], otherMembers: [], unreadCount: 0 },
    ]);
  });

  it('refuses a new message', async () => {
    const { sender, path } = await createPairWithErasedRecipient();

    const { status } = await server.sendRequest(sender, 'post', `${path}/messages`, {
      id: randomUUID(),
      text: 'Hi',
    });

    expect(status).toBe(403);
  });

  it('answers 404 to a third athlete', async () => {
    const { path } = await createPairWithErasedRecipient();

    expect((await server.sendRequest(await createUser(server), 'get', `${path}/messages`)).status).toBe(404);
  });

  it('removes a conversation in which only the deleted athlete wrote, with its images', async () => {
    const { sender, recipient, conversationId } = await createPair();
    const { id: mediaId } = await uploadMedia(server, sender);
    await sendMessage(server, sender, conversationId, { mediaId });

    await server.fetchBody(sender, 'delete', '/me', {});
    await server.runDueJobs();

    expect(await listConversations(server, recipient)).toEqual([]);
    expect(await listStoredFiles(server, mediaId)).toEqual([]);
  });
});
