import { beforeEach, describe, expect, it } from 'vitest';
import { buildUpload, uploadActivity } from '../../test/activities';
import { createChallenge, getOwnValue, joinChallenge, listExclusionReasons } from '../../test/challenges';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';

const server = useTestServer();
let user: TestUser;
let rival: TestUser;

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
