import { beforeEach, describe, expect, it } from 'vitest';
import { buildTrack, uploadActivity } from '../../test/activities';
import { createChallenge, getChallenge, getOwnValue, listExclusionReasons } from '../../test/challenges';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';

const server = useTestServer();
let user: TestUser;
let rival: TestUser;

beforeEach(async () => {
  [user, rival] = await Promise.all([createUser(server), createUser(server)]);
});

describe('best time', () => {
  const createBestTimeChallenge = () =>
    createChallenge(server, [user, rival], { type: 'bestTime', targetValue: 5000 });

  it('takes the fastest stretch of the fastest activity', async () => {
    const challenge = await createBestTimeChallenge();

    await uploadActivity(server, user, { distanceM: 10_000, durationS: 2800 });
    await uploadActivity(server, user, { distanceM: 5000, durationS: 1500 });

    expect(await getOwnValue(server, user, challenge)).toBe(1400);
  });

  it('scales up the time of an activity that is under 1% short', async () => {
    const challenge = await createBestTimeChallenge();

    await uploadActivity(server, user, { distanceM: 4960, durationS: 1488 });

    expect(await getOwnValue(server, user, challenge)).toBe(1500);
  });

  it('excludes an activity that is over 1% short', async () => {
    const challenge = await createBestTimeChallenge();

    await uploadActivity(server, user, { distanceM: 4940 });

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['tooShort']);
  });

  it('excludes a track whose time runs backwards', async () => {
    const challenge = await createBestTimeChallenge();
    const points = buildTrack({ distanceM: 6000 }).map((point, index) =>
      index < 100 ? point : { ...point, t: point.t - 60_000 },
    );

    await uploadActivity(server, user, { points });

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['unreliableTime']);
  });

  it('ranks the lowest time first', async () => {
    const challenge = await createBestTimeChallenge();

    await uploadActivity(server, user, { durationS: 1500 });
    await uploadActivity(server, rival, { durationS: 1400 });

    expect(await getChallenge(server, user, challenge)).toMatchObject({
      viewerEntry: { rank: 2, nextRank: { gap: 100 } },
    });
  });
});
