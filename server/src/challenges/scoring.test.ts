import { beforeEach, describe, expect, it } from 'vitest';
import { buildTrack, buildUpload, uploadActivity } from '../../test/activities';
import {
  createChallenge,
  getChallenge,
  getOwnValue,
  joinChallenge,
  listExclusionReasons,
} from '../../test/challenges';
import { playMatch, type PlayOptions } from '../../test/matches';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';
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

describe('total distance', () => {
  it('gives 20 km after the second of two rides is deleted', async () => {
    const challenge = await createChallenge(server, [user], { sport: 'ride' });
    await uploadActivity(server, user, { sport: 'ride', distanceM: 20_000, durationS: 2400 });
    const { id } = await uploadActivity(server, user, { sport: 'ride', distanceM: 30_000, durationS: 3600 });

    await server.fetchBody(user, 'delete', `/activities/${id}`);

    expect(await getOwnValue(server, user, challenge)).toBe(20_000);
  });

  it('counts a repeated upload once', async () => {
    const challenge = await createChallenge(server, [user]);
    const upload = buildUpload();

    await server.fetchBody(user, 'post', '/activities', upload);
    await server.fetchBody(user, 'post', '/activities', upload);

    expect(await getOwnValue(server, user, challenge)).toBe(5000);
  });

  it.each([{ visibility: 'private' }, { sport: 'ride' }])(
    'drops an activity from the next read after %j',
    async (changes) => {
      const challenge = await createChallenge(server, [user]);
      const { id } = await uploadActivity(server, user);

      await server.fetchBody(user, 'patch', `/activities/${id}`, changes);

      expect(await getOwnValue(server, user, challenge)).toBeNull();
    },
  );

  it.each([
    ['public', 'followers', 'followersOnly'],
    ['public', 'private', 'private'],
    ['invite', 'followers', null],
    ['invite', 'private', 'private'],
  ] as const)(
    'gives, with access %s, a %s activity the exclusion reason %s',
    async (access, visibility, expectedReason) => {
      const challenge = await createChallenge(server, [user], { access });

      await uploadActivity(server, user, { visibility });

      expect(await listExclusionReasons(server, user, challenge)).toEqual([expectedReason]);
    },
  );

  it('excludes an activity that is too fast', async () => {
    const challenge = await createChallenge(server, [user]);

    await uploadActivity(server, user, { durationS: 500 });

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['tooFast']);
  });

  it('counts only the longer of two overlapping recordings', async () => {
    const challenge = await createChallenge(server, [user]);

    await uploadActivity(server, user, { startedAt: '2027-01-15T08:01:00Z', distanceM: 4000 });
    await uploadActivity(server, user, { startedAt: '2027-01-15T08:00:00Z', distanceM: 5000 });

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['duplicate', null]);
  });

  it('counts a ride of 31 December in Los Angeles for a challenge from 1 January in New York', async () => {
    server.setDate('2026-12-31T12:00:00Z');
    const challenge = await createChallenge(server, [user], {
      sport: 'ride',
      startDate: '2027-01-01',
      timeZone: 'America/New_York',
    });
    server.setDate('2027-01-01T12:00:00Z');

    await uploadActivity(server, user, { sport: 'ride', startedAt: '2026-12-31T22:00:00-08:00' });

    expect(await getOwnValue(server, user, challenge)).toBe(5000);
  });

  it.each([
    ['2027-01-14T23:59:59Z', null],
    ['2027-01-15T00:00:00Z', 5000],
    ['2027-01-21T23:59:59Z', 5000],
    ['2027-01-22T00:00:00Z', null],
  ])('gives a run that starts at %s the value %s', async (startedAt, expectedValue) => {
    const challenge = await createChallenge(server, [user]);
    server.setDate('2027-01-22T02:00:00Z');

    await uploadActivity(server, user, { startedAt });

    expect(await getOwnValue(server, user, challenge)).toBe(expectedValue);
  });

  it('counts what is already inside the window on joining', async () => {
    const challenge = await createChallenge(server, [rival]);
    await uploadActivity(server, user);

    expect(await joinChallenge(server, user, challenge)).toMatchObject({
      viewerEntry: { value: 5000, rank: 1 },
    });
  });

  it('loses none of twenty concurrent uploads', async () => {
    const challenge = await createChallenge(server, [user]);

    await Promise.all(Array.from({ length: 20 }, () => uploadActivity(server, user, { distanceM: 1000 })));

    expect(await getOwnValue(server, user, challenge)).toBe(20_000);
  });

  it('counts an upload that races the join', async () => {
    const challenge = await createChallenge(server, [rival]);

    await Promise.all([uploadActivity(server, user), joinChallenge(server, user, challenge)]);

    expect(await getOwnValue(server, user, challenge)).toBe(5000);
  });
});

describe('best time', () => {
  const createRace = () => createChallenge(server, [user, rival], { type: 'bestTime', targetValue: 5000 });

  it('takes the fastest stretch of the fastest activity', async () => {
    const challenge = await createRace();

    await uploadActivity(server, user, { distanceM: 10_000, durationS: 2800 });
    await uploadActivity(server, user, { distanceM: 5000, durationS: 1500 });

    expect(await getOwnValue(server, user, challenge)).toBe(1400);
  });

  it('scales up the time of an activity that is under 1% short', async () => {
    const challenge = await createRace();

    await uploadActivity(server, user, { distanceM: 4960, durationS: 1488 });

    expect(await getOwnValue(server, user, challenge)).toBe(1500);
  });

  it('excludes an activity that is over 1% short', async () => {
    const challenge = await createRace();

    await uploadActivity(server, user, { distanceM: 4940 });

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['tooShort']);
  });

  it('excludes a track whose time runs backwards', async () => {
    const challenge = await createRace();
    const points = buildTrack({ distanceM: 6000 }).map((point, index) =>
      index < 100 ? point : { ...point, t: point.t - 60_000 },
    );

    await uploadActivity(server, user, { points });

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['unreliableTime']);
  });

  it('ranks the lowest time first', async () => {
    const challenge = await createRace();

    await uploadActivity(server, user, { durationS: 1500 });
    await uploadActivity(server, rival, { durationS: 1400 });

    expect(await getChallenge(server, user, challenge)).toMatchObject({
      viewerEntry: { rank: 2, nextRank: { gap: 100 } },
    });
  });
});

describe('match wins', () => {
  const createLadder = () => createChallenge(server, [user, rival], { sport: 'tennis', type: 'matchWins' });

  it('counts confirmed wins, and leaves an athlete without one unranked', async () => {
    const challenge = await createLadder();

    await playMatch(server, user, rival);
    await playMatch(server, user, await createUser(server));

    expect([await getOwnValue(server, user, challenge), await getOwnValue(server, rival, challenge)]).toEqual(
      [2, null],
    );
  });

  it.each([
    ['friendly', { mode: 'friendly' }],
    ['unconfirmed', { isConfirmed: false }],
    [
      'loss',
      {
        periods: [
          [1, 1],
          [6, 6],
        ],
      },
    ],
    ['unfinished', { periods: [[3], [2]], outcome: 'unfinished' }],
  ] satisfies [string, PlayOptions][])('gives the exclusion reason %s', async (expectedReason, options) => {
    const challenge = await createLadder();

    await playMatch(server, user, rival, options);

    expect(await listExclusionReasons(server, user, challenge)).toEqual([expectedReason]);
  });

  it('excludes an auto-confirmed win against an athlete who never accepted', async () => {
    const challenge = await createLadder();
    await playMatch(server, user, rival, { isConfirmed: false });

    await server.advanceClock(3 * DAY_MS);

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['unaccepted']);
  });

  it('ignores a win in another sport', async () => {
    const challenge = await createLadder();

    await playMatch(server, user, rival, { sport: 'padel' });

    expect(await getOwnValue(server, user, challenge)).toBeNull();
  });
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
