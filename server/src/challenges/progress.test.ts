import { beforeEach, describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { createChallenge } from '../../test/challenges';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';
import type { Page } from '../common/pagination';
import type { ChallengeImpact, ChallengeProgress } from './dto/progress.dto';

const server = useTestServer();
let user: TestUser;
let rival: TestUser;

const getProgress = ({ id }: { id: string }) =>
  server.fetchBody<ChallengeProgress>(user, 'get', `/challenges/${id}/progress`);

beforeEach(async () => {
  [user, rival] = await Promise.all([createUser(server), createUser(server)]);
});

describe('progress', () => {
  it('shows an athlete who has not joined what would count', async () => {
    const challenge = await createChallenge(server, [rival]);
    await uploadActivity(server, user);

    expect(await getProgress(challenge)).toMatchObject({ value: 5000, sourceCount: 1 });
  });

  it("returns the leader's value day by day", async () => {
    const challenge = await createChallenge(server, [user, rival]);
    await uploadActivity(server, rival);
    server.setDate('2027-01-17T12:00:00Z');
    await uploadActivity(server, rival);

    expect((await getProgress(challenge)).rival).toMatchObject({
      user: { id: rival.id },
      dailyValues: [5000, 5000, 10_000],
    });
  });

  it('hides the name and the days of a blocked leader', async () => {
    const challenge = await createChallenge(server, [user, rival]);
    await uploadActivity(server, rival);
    await blockUser(server, user, rival);

    expect((await getProgress(challenge)).rival).toMatchObject({ user: null, value: 5000, dailyValues: [] });
  });
});

describe('the impact of an activity', () => {
  const listImpacts = async (activityId: string) =>
    (await server.fetchBody<Page<ChallengeImpact>>(user, 'get', `/me/activities/${activityId}/challenges`))
      .items;

  it('holds the rank before and after the upload', async () => {
    await createChallenge(server, [user, rival]);
    await uploadActivity(server, rival, { distanceM: 8000 });
    await uploadActivity(server, user);

    const { id } = await uploadActivity(server, user);

    expect(await listImpacts(id)).toMatchObject([{ rankBefore: 2, rankAfter: 1, exclusionReason: null }]);
  });

  it("is empty for another athlete's activity", async () => {
    await createChallenge(server, [user, rival]);

    expect(await listImpacts((await uploadActivity(server, rival)).id)).toEqual([]);
  });
});
