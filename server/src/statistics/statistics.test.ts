import type { Sport } from '@outdo/domain';
import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { playMatch } from '../../test/matches';
import { useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, followUser, type TestUser } from '../../test/users';
import type { Statistics } from './dto/statistics.dto';

const server = useTestServer();

async function findSport(sport: Sport, user: TestUser, viewer = user) {
  const { sports } = await server.fetchBody<Statistics>(viewer, 'get', `/users/${user.id}/statistics`);
  return sports.find((candidate) => candidate.sport === sport);
}

describe('periods', () => {
  it.each([
    ['Paris', CITY_IDS.paris, '2025-01-01'],
    ['Lisbon', CITY_IDS.lisbon, '2024-12-01'],
  ])(
    'puts a run at 2024-12-31T23:00Z of an athlete in %s in the local month',
    async (_cityName, cityId, expectedStartDate) => {
      server.setDate('2025-01-15T12:00:00Z');
      const runner = await createUser(server, { cityId });

      await uploadActivity(server, runner, { startedAt: '2024-12-31T23:00:00Z' });

      const activeMonths = (await findSport('run', runner))?.months.filter(
        ({ activityCount }) => activityCount > 0,
      );
      expect(activeMonths).toMatchObject([{ startDate: expectedStartDate, distanceM: 5000 }]);
    },
  );

  it('counts a run from three years ago in the total and in no month', async () => {
    server.setDate('2025-01-15T12:00:00Z');
    const runner = await createUser(server);

    await uploadActivity(server, runner, { startedAt: '2022-01-10T08:00:00Z' });

    const statistics = await findSport('run', runner);
    expect(statistics?.totals.activityCount).toBe(1);
    expect(statistics?.months.filter(({ activityCount }) => activityCount > 0)).toEqual([]);
  });

  it('starts a week at local midnight on Monday', async () => {
    const runner = await createUser(server, { cityId: CITY_IDS.newYork });

    await uploadActivity(server, runner, { distanceM: 1000, startedAt: '2027-01-11T04:30:00Z' });
    await uploadActivity(server, runner, { distanceM: 2000, startedAt: '2027-01-11T05:00:00Z' });

    expect((await findSport('run', runner))?.weeks.slice(-2)).toMatchObject([
      { startDate: '2027-01-04', distanceM: 1000 },
      { startDate: '2027-01-11', distanceM: 2000 },
    ]);
  });

  it('counts a run older than 90 days in the totals but not in the recent pace', async () => {
    const runner = await createUser(server);

    await uploadActivity(server, runner, { durationS: 2400, startedAt: '2025-06-01T08:00:00Z' });
    await uploadActivity(server, runner, { durationS: 1500 });

    expect(await findSport('run', runner)).toMatchObject({
      totals: { activityCount: 2, movingS: 3900 },
      recentPaceSPerKm: expect.closeTo(300) as number,
    });
  });
});

describe('personal bests', () => {
  it('takes each best from the activity that set it', async () => {
    const runner = await createUser(server);
    const fastRun = await uploadActivity(server, runner, { distanceM: 2000, durationS: 480 });
    const longRun = await uploadActivity(server, runner, { distanceM: 6000, durationS: 1800 });

    expect((await findSport('run', runner))?.personalBests).toMatchObject([
      { kind: 'time', distanceM: 1000, value: 240, activityId: fastRun.id },
      { kind: 'time', distanceM: 5000, value: 1500, activityId: longRun.id },
      { kind: 'elevGain', activityId: longRun.id },
      { kind: 'distance', activityId: longRun.id },
    ]);
  });

  it('gives an outsider the fastest public time, not a faster private one', async () => {
    const runner = await createUser(server);
    await uploadActivity(server, runner, { distanceM: 2000, durationS: 480, visibility: 'private' });
    const publicRun = await uploadActivity(server, runner, { distanceM: 2000, durationS: 600 });

    const statistics = await findSport('run', runner, await createUser(server));

    expect(statistics?.personalBests[0]).toMatchObject({
      kind: 'time',
      value: 300,
      activityId: publicRun.id,
    });
  });

  it('leaves a record with the earlier of two equal runs', async () => {
    server.setDate('2025-01-15T12:00:00Z');
    const runner = await createUser(server);
    await uploadActivity(server, runner, { startedAt: '2025-01-10T08:00:00Z' });
    const earlierRun = await uploadActivity(server, runner, { startedAt: '2025-01-03T08:00:00Z' });

    const personalBests = (await findSport('run', runner))?.personalBests ?? [];

    expect(new Set(personalBests.map(({ activityId }) => activityId))).toEqual(new Set([earlierRun.id]));
  });

  it('moves an activity and its bests when its sport changes', async () => {
    const athlete = await createUser(server);
    const { id } = await uploadActivity(server, athlete, { distanceM: 6000 });

    await server.fetchBody(athlete, 'patch', `/activities/${id}`, { sport: 'ride' });

    expect(await findSport('run', athlete)).toBeUndefined();
    expect(
      (await findSport('ride', athlete))?.personalBests.filter(({ kind }) => kind === 'time'),
    ).toMatchObject([{ distanceM: 5000 }]);
  });

  it('ignores a run that is too fast', async () => {
    const runner = await createUser(server);

    await uploadActivity(server, runner, { durationS: 500 });

    expect(await findSport('run', runner)).toBeUndefined();
  });
});

describe('match record', () => {
  it('counts confirmed results only', async () => {
    const [player, opponent] = [await createUser(server), await createUser(server)];

    await playMatch(server, player, opponent);
    await playMatch(server, opponent, player);
    await playMatch(server, player, opponent, { isConfirmed: false });

    expect((await findSport('tennis', player))?.totals).toMatchObject({
      winCount: 1,
      drawCount: 0,
      lossCount: 1,
    });
  });

  it('hides a result against a private athlete from an outsider', async () => {
    const player = await createUser(server);

    await playMatch(server, player, await createUser(server, { defaultVisibility: 'private' }));

    expect(await findSport('tennis', player, await createUser(server))).toBeUndefined();
  });
});

describe('visibility', () => {
  it.each([
    ['owner', 7000, 4000],
    ['follower', 3000, 2000],
    ['outsider', 1000, 1000],
  ] as const)(
    'gives the %s a total of %i m and a longest run of %i m',
    async (role, expectedTotalM, expectedLongestM) => {
      const viewers = {
        owner: await createUser(server),
        follower: await createUser(server),
        outsider: await createUser(server),
      };
      await followUser(server, viewers.follower, viewers.owner);
      await uploadActivity(server, viewers.owner, { distanceM: 1000, visibility: 'public' });
      await uploadActivity(server, viewers.owner, { distanceM: 2000, visibility: 'followers' });
      await uploadActivity(server, viewers.owner, { distanceM: 4000, visibility: 'private' });

      const statistics = await findSport('run', viewers.owner, viewers[role]);

      expect(statistics?.totals.distanceM).toBe(expectedTotalM);
      expect(statistics?.personalBests.find(({ kind }) => kind === 'distance')?.value).toBeCloseTo(
        expectedLongestM,
      );
    },
  );

  it('answers a blocked athlete with 404', async () => {
    const [owner, blocked] = [await createUser(server), await createUser(server)];
    await blockUser(server, owner, blocked);

    expect((await server.sendRequest(blocked, 'get', `/users/${owner.id}/statistics`)).status).toBe(404);
  });
});
