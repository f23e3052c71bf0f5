import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { downloadMedia, uploadMedia } from '../../test/media';
import { createDirectConversation, listMessages, sendMessage } from '../../test/messages';
import { connectSocket, waitForEvent } from '../../test/sockets';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

describe('sending', () => {
  it('delivers message:new to the recipient', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const event = waitForEvent(await connectSocket(server, recipient), 'message:new');

    const message = await sendMessage(server, sender, conversationId);

    expect(await event).toEqual(message);
  });

  it('stores concurrent retries of one id once', async () => {
    const { sender, recipient, conversationId, path } = await createDirectConversation(server);
    const body = { id: randomUUID(), text: 'Hello' };

    const responses = await Promise.all(
      [1, 2, 3].map(() => server.sendRequest(sender, 'post', `${path}/messages`, body)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await listMessages(server, recipient, conversationId)).toHaveLength(1);
  });

  it("answers 409 for the id of another athlete's message", async () => {
    const { sender, recipient, conversationId, path } = await createDirectConversation(server);
    const { id } = await sendMessage(server, sender, conversationId);

    expect((await server.sendRequest(recipient, 'post', `${path}/messages`, { id, text: 'Hi' })).status).toBe(
      409,
    );
  });

  it('numbers 25 concurrent messages without a gap, newest first across pages', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);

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
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const texts = Array.from({ length: 24 }, (_, index) => `Message ${index}`);
    for (const text of texts) await sendMessage(server, sender, conversationId, { text });

    const missedMessages = await listMessages(server, recipient, conversationId, 'afterSequenceNumber=2');

    expect(missedMessages.map(({ text }) => text)).toEqual(texts.slice(2));
  });

  it.each([
    ['blank', '  '],
    ['over 2,000 characters', 'a'.repeat(2001)],
  ])('names the field of a text that is %s', async (_description, text) => {
    const { sender, path } = await createDirectConversation(server);

    const { status, body } = await server.sendRequest(sender, 'post', `${path}/messages`, {
      id: randomUUID(),
      text,
    });

    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, ['text']]);
  });

  it('serves a sent image to the recipient', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await sendMessage(server, sender, conversationId, {
      text: '',
      mediaId: (await uploadMedia(server, sender)).id,
    });

    const [message] = await listMessages(server, recipient, conversationId);

    expect((await downloadMedia(server, message?.imageUrl ?? null)).status).toBe(200);
  });

  it("refuses another athlete's upload with a 400 that names mediaId", async () => {
    const { sender, recipient, path } = await createDirectConversation(server);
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
    const { sender, recipient, conversationId } = await createDirectConversation(server);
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
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const secondInstance = await server.startSecondInstance();
    onTestFinished(() => secondInstance.app.close());
    const event = waitForEvent(await connectSocket(server, recipient), 'message:new');

    const { id } = await sendMessage(secondInstance, sender, conversationId);

    expect(await event).toMatchObject({ id });
  });
});
