import { expect, it } from 'vitest';
import { createMatch, playMatch, runMatchAction } from '../../test/matches';
import {
  countUnreadMessages,
  listConversations,
  listMessages,
  openConversation,
  sendMessage,
} from '../../test/messages';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser } from '../../test/users';

const server = useTestServer();

/** A public doubles match with three players and one vacancy. */
async function createMatchConversation() {
  const [organiser, partner, opponent] = [
    await createUser(server),
    await createUser(server),
    await createUser(server),
  ];
  const match = await createMatch(server, [[organiser, partner], [opponent]], {
    teamSize: 2,
    access: 'public',
  });
  const conversationId = await openConversation(server, organiser, { matchId: match.id });
  return { organiser, partner, opponent, match, conversationId };
}

it('lists a message for every player of the match', async () => {
  const { organiser, partner, opponent, match, conversationId } = await createMatchConversation();

  await sendMessage(server, organiser, conversationId);

  for (const player of [partner, opponent]) {
    expect(await listConversations(server, player)).toMatchObject([
      { id: conversationId, match: { id: match.id }, unreadCount: 1 },
    ]);
  }
});

it('answers 404 to an athlete who sees the match but does not play', async () => {
  const { match } = await createMatchConversation();

  const { status } = await server.sendRequest(await createUser(server), 'post', '/conversations', {
    matchId: match.id,
  });

  expect(status).toBe(404);
});

it('shows the earlier messages to a player who joins later', async () => {
  const { organiser, match, conversationId } = await createMatchConversation();
  await sendMessage(server, organiser, conversationId, { text: 'Bring balls' });
  const newMember = await createUser(server);

  await runMatchAction(server, newMember, match, 'join', {});

  expect(await listMessages(server, newMember, conversationId)).toMatchObject([{ text: 'Bring balls' }]);
});

it('closes the conversation to a player who left', async () => {
  const { organiser, opponent, match, conversationId } = await createMatchConversation();
  await sendMessage(server, organiser, conversationId);

  await server.fetchBody(opponent, 'post', `/matches/${match.id}/leave`, {});

  expect(
    (await server.sendRequest(opponent, 'get', `/conversations/${conversationId}/messages`)).status,
  ).toBe(404);
  expect(await countUnreadMessages(server, opponent)).toBe(0);
});

it("hides a blocked player's messages from the blocker only", async () => {
  const { organiser, partner, opponent } = await createMatchConversation();
  // A block separates two athletes in a scheduled match, but not in a played one.
  const match = await playMatch(server, [organiser, partner], [opponent, await createUser(server)]);
  const conversationId = await openConversation(server, organiser, { matchId: match.id });
  await blockUser(server, partner, opponent);

  await sendMessage(server, opponent, conversationId);

  expect(await listMessages(server, partner, conversationId)).toEqual([]);
  expect(await listMessages(server, organiser, conversationId)).toHaveLength(1);
});

it("keeps only the other players' messages after an account deletion", async () => {
  const { organiser, partner, conversationId } = await createMatchConversation();
  await sendMessage(server, organiser, conversationId, { text: 'Court 2' });
  await sendMessage(server, partner, conversationId);

  await server.fetchBody(partner, 'delete', '/me', {});

  expect(await listMessages(server, organiser, conversationId)).toMatchObject([{ text: 'Court 2' }]);
});
