import { beforeEach, describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { advancePastEnd, createChallenge, type TestChallenge } from '../../test/challenges';
import { listNotificationTitles } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';

const server = useTestServer();
let user: TestUser;
let rival: TestUser;
let challenge: TestChallenge;

beforeEach(async () => {
  [user, rival] = await Promise.all([createUser(server, { displayName: 'Maya Lopes' }), createUser(server)]);
});

describe('notifications', () => {
  it('announces the start on the edited date only', async () => {
    const { id } = await createChallenge(server, [user], { startDate: '2027-01-16' });
    await server.fetchBody(user, 'patch', `/challenges/${id}`, { startDate: '2027-01-17' });

    await server.advanceClock(DAY_MS);
    const earlyTitles = await listNotificationTitles(server, user, 'challengeStarted');
    await server.advanceClock(DAY_MS);

    expect([earlyTitles, await listNotificationTitles(server, user, 'challengeStarted')]).toEqual([
      [],
      ['Distance week has started'],
    ]);
  });

  it('announces the last day', async () => {
    await createChallenge(server, [user]);

    await advancePastEnd(server, -24);

    expect(await listNotificationTitles(server, user, 'challengeDayLeft')).toEqual([
      'One day left in Distance week',
    ]);
  });

  it('announces a reached goal once', async () => {
    await createChallenge(server, [user], { targetValue: 5000 });

    await uploadActivity(server, user);
    await uploadActivity(server, user);

    expect(await listNotificationTitles(server, user, 'challengeGoalReached')).toHaveLength(1);
  });

  describe('of being overtaken', () => {
    async function overtakeRival(): Promise<void> {
      await uploadActivity(server, rival, { distanceM: 2000 });
      await uploadActivity(server, user, { distanceM: 2000 });
    }

    beforeEach(async () => {
      challenge = await createChallenge(server, [user, rival]);
      await uploadActivity(server, user, { distanceM: 1000 });
    });

    it('come once a day', async () => {
      await overtakeRival();
      await overtakeRival();

      expect(await listNotificationTitles(server, rival, 'challengeOvertaken')).toEqual([
        'Maya Lopes passed you in Distance week',
      ]);
    });

    it('come again on the next day', async () => {
      await overtakeRival();
      await server.advanceClock(DAY_MS);
      await overtakeRival();

      expect(await listNotificationTitles(server, rival, 'challengeOvertaken')).toHaveLength(2);
    });

    it('do not come from an athlete who was already ahead', async () => {
      await uploadActivity(server, rival, { distanceM: 500 });
      await uploadActivity(server, user);

      expect(await listNotificationTitles(server, rival, 'challengeOvertaken')).toEqual([]);
    });

    it('do not come from a muted challenge', async () => {
      await server.fetchBody(rival, 'put', `/challenges/${challenge.id}/mute`, { isMuted: true });

      await overtakeRival();

      expect(await listNotificationTitles(server, rival, 'challengeOvertaken')).toEqual([]);
    });
  });
});
