import { beforeEach, describe, expect, it } from 'vitest';
import {
  advancePastEnd,
  createChallenge,
  getChallenge,
  listChallengeIds,
  getOwnValue,
} from '../../test/challenges';
import { uploadActivity } from '../../test/activities';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';

const server = useTestServer();
const UPCOMING_DATES = { startDate: '2027-01-18', endDate: '2027-01-21' };
let owner: TestUser;
let rival: TestUser;

beforeEach(async () => {
  [owner, rival] = await Promise.all([createUser(server), createUser(server)]);
});

describe('editing', () => {
  it('changes the title after the end', async () => {
    const { id } = await createChallenge(server, [owner]);
    await advancePastEnd(server, 48);

    expect(await server.fetchBody(owner, 'patch', `/challenges/${id}`, { title: 'Renamed' })).toMatchObject({
      title: 'Renamed',
    });
  });

  it('refuses a change of the rules after the start', async () => {
    const { id } = await createChallenge(server, [owner]);

    const { body } = await server.sendRequest(owner, 'patch', `/challenges/${id}`, { targetValue: 5000 });

    expect(body.code).toBe('challenge_started');
  });

  it('notifies the participants of changed rules', async () => {
    const { id } = await createChallenge(server, [owner, rival], UPCOMING_DATES);

    await server.fetchBody(owner, 'patch', `/challenges/${id}`, { targetValue: 5000 });

    expect(await listNotifications(server, rival, 'challengeRulesChanged')).toHaveLength(1);
  });

  it("counts today's activities when the start moves to today", async () => {
    const challenge = await createChallenge(server, [owner, rival], UPCOMING_DATES);
    await uploadActivity(server, rival);

    await server.fetchBody(owner, 'patch', `/challenges/${challenge.id}`, { startDate: '2027-01-15' });

    expect(await getOwnValue(server, rival, challenge)).toBe(5000);
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/invite-code'],
  ] as const)('answers 403 to %s %s from a participant who is not the owner', async (method, suffix) => {
    const { id } = await createChallenge(server, [owner, rival]);

    expect((await server.sendRequest(rival, method, `/challenges/${id}${suffix}`)).status).toBe(403);
  });
});

describe('cancelling', () => {
  it('removes the challenge', async () => {
    const { id } = await createChallenge(server, [owner, rival]);

    await server.fetchBody(owner, 'delete', `/challenges/${id}`);

    expect(await listChallengeIds(server, rival, 'scope=mine')).toEqual([]);
  });

  it('notifies the participants', async () => {
    const { id } = await createChallenge(server, [owner, rival]);

    await server.fetchBody(owner, 'delete', `/challenges/${id}`);

    expect(await listNotifications(server, rival, 'challengeCancelled')).toHaveLength(1);
  });

  it('is refused after the end', async () => {
    const { id } = await createChallenge(server, [owner]);
    await advancePastEnd(server, 0);

    expect((await server.sendRequest(owner, 'delete', `/challenges/${id}`)).status).toBe(409);
  });
});

describe('a deleted owner', () => {
  const deleteAccount = async (user: TestUser) => {
    await server.fetchBody(user, 'delete', '/me', {});
    await server.runDueJobs();
  };

  it('leaves the challenge to the next participant', async () => {
    const challenge = await createChallenge(server, [owner, rival]);

    await deleteAccount(owner);

    expect(await getChallenge(server, rival, challenge)).toMatchObject({
      ownerId: rival.id,
      participantCount: 1,
    });
  });

  it('takes a challenge without another participant with them', async () => {
    const { id } = await createChallenge(server, [owner]);

    await deleteAccount(owner);

    expect((await server.sendRequest(rival, 'get', `/challenges/${id}`)).status).toBe(404);
  });
});
