import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { openConversation, sendMessage } from '../../test/messages';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';

// Lowers the limit of 300 messages a minute to 3.
const server = useTestServer({ RATE_LIMIT_MULTIPLIER: 0.01 });

it('answers 429 to a message over the rate limit', async () => {
  const sender = await createUser(server);
  const conversationId = await openConversation(server, sender, { userId: (await createUser(server)).id });
  for (const text of ['One', 'Two', 'Three']) await sendMessage(server, sender, conversationId, { text });

  const { status } = await server.sendRequest(sender, 'post', `/conversations/${conversationId}/messages`, {
    id: randomUUID(),
    text: 'Four',
  });

  expect(status).toBe(429);
});
