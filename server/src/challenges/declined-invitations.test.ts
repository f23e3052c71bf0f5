import { beforeEach, expect, it } from 'vitest';
import { createChallenge } from '../../test/challenges';
import { listNotificationTitles } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';

const server = useTestServer();
let owner: TestUser;
let invitee: TestUser;

async function declineChallengeOf(participants: [TestUser, ...TestUser[]]): Promise<void> {
  const { id } = await createChallenge(server, participants, { access: 'invite', inviteeIds: [invitee.id] });
  await server.fetchBody(invitee, 'post', `/challenges/${id}/decline`);
}

beforeEach(async () => {
  owner = await createUser(server);
  invitee = await createUser(server, { displayName: 'Tom Berg' });
});

it('notifies an inviter who is the only participant', async () => {
  await declineChallengeOf([owner]);

  expect(await listNotificationTitles(server, owner, 'challengeDeclined')).toEqual([
    'Tom Berg declined your challenge',
  ]);
});

it('sends no notification when the challenge has another participant', async () => {
  await declineChallengeOf([owner, await createUser(server)]);

  expect(await listNotificationTitles(server, owner, 'challengeDeclined')).toEqual([]);
});
