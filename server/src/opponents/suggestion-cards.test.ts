import { createAvailabilityMask, FULL_AVAILABILITY_MASK } from '@outdo/domain';
import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { playMatch } from '../../test/matches';
import {
  clearCandidatesBeforeEach,
  createPlayer,
  findSuggestion,
  listSuggestedIds,
} from '../../test/opponents';
import { useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, followUser, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';

const server = useTestServer();
clearCandidatesBeforeEach(server);

const createPair = async () => ({ viewer: await createUser(server), player: await createUser(server) });

async function listReasons(viewer: TestUser, candidate: TestUser, query?: string) {
  return (await findSuggestion(server, viewer, candidate, query))?.reasons.map(({ text }) => text);
}

describe('a card', () => {
  it('has reasons for an athlete without any history', async () => {
    const { viewer, player } = await createPair();

    expect(await listReasons(viewer, player)).toEqual(['Same level as you', 'Also based in Lisbon']);
  });

  it('names the distance to a nearby city', async () => {
    const [viewer, player] = [
      await createUser(server),
      await createUser(server, { cityId: CITY_IDS.almada }),
    ];

    expect(await listReasons(viewer, player)).toContain('Based in Almada, 5 km away');
  });

  it('gives the chance of winning once a match is rated', async () => {
    const { viewer, player } = await createPair();

    await playMatch(server, viewer, player);

    expect(await listReasons(viewer, player)).toContain('Your chance of winning: 76%');
  });

  it('shows the last five results, oldest first, and the record from the side of the viewer', async () => {
    const { viewer, player } = await createPair();
    for (const winner of [player, player, viewer, player, player, viewer]) {
      await playMatch(server, winner, winner === viewer ? player : viewer);
    }

    expect(await findSuggestion(server, viewer, player)).toMatchObject({
      recentResults: ['win', 'loss', 'win', 'win', 'loss'],
      record: { winCount: 2, drawCount: 0, lossCount: 4 },
    });
  });

  it('leaves out a result against a private athlete', async () => {
    const { viewer, player } = await createPair();
    const privatePlayer = await createUser(server, { defaultVisibility: 'private' });
    await followUser(server, viewer, privatePlayer);

    await playMatch(server, player, privatePlayer);

    expect(await findSuggestion(server, viewer, player)).toMatchObject({
      recentResults: [],
      lastActiveAt: null,
    });
    expect((await listReasons(viewer, player))?.join()).not.toContain('you follow');
  });

  it('leaves out a result against an athlete whom the viewer blocked', async () => {
    const { viewer, player } = await createPair();
    const blocked = await createUser(server);
    await playMatch(server, player, blocked);

    await blockUser(server, viewer, blocked);

    expect(await findSuggestion(server, viewer, player)).toMatchObject({ recentResults: [] });
  });

  it("shows only a private athlete's results against the viewer", async () => {
    const { viewer, player: other } = await createPair();
    const player = await createPlayer(server, { defaultVisibility: 'private', isOpenToPlay: true });

    await playMatch(server, player, other);
    await playMatch(server, viewer, player);

    expect(await findSuggestion(server, viewer, player)).toMatchObject({ recentResults: ['loss'] });
  });

  it('counts a followed athlete once, however often they played', async () => {
    const { viewer, player } = await createPair();
    const friend = await createUser(server);
    await followUser(server, viewer, friend);

    await playMatch(server, player, friend);
    await playMatch(server, friend, player);

    expect(await listReasons(viewer, player)).toContain('Recently played 1 person you follow');
  });

  it.each([
    ['public', true],
    ['private', false],
  ] as const)('for a %s athlete, mentions common follows: %s', async (defaultVisibility, isMentioned) => {
    const { viewer, player: friend } = await createPair();
    const player = await createPlayer(server, { defaultVisibility, isOpenToPlay: true });
    await followUser(server, viewer, friend);
    await followUser(server, player, friend);

    expect((await listReasons(viewer, player))?.includes('Follows 1 person you follow')).toBe(isMentioned);
  });
});

describe('availability on a card', () => {
  const TUESDAY_EVENING = createAvailabilityMask(['Tuesday'], ['evening']);

  it('is only the overlap', async () => {
    const viewer = await createPlayer(server, { availabilityMask: TUESDAY_EVENING });
    const player = await createPlayer(server, { availabilityMask: FULL_AVAILABILITY_MASK });

    const suggestion = await findSuggestion(server, viewer, player);

    expect(suggestion).toMatchObject({ sharedAvailabilityMask: TUESDAY_EVENING });
    expect(suggestion).not.toHaveProperty('availabilityMask');
    expect(await listReasons(viewer, player)).toContain('Both free Tuesday evenings');
  });

  it('does not grow with the day filter', async () => {
    const viewer = await createUser(server);
    const player = await createPlayer(server, { availabilityMask: TUESDAY_EVENING });
    const query = `sport=tennis&availabilityMask=${FULL_AVAILABILITY_MASK}`;

    expect(await findSuggestion(server, viewer, player, query)).toMatchObject({ sharedAvailabilityMask: 0 });
    expect(await listReasons(viewer, player, query)).toContain('Free at a time you picked');
  });
});

describe('runners', () => {
  const uploadRun = (
    user: TestUser,
    paceSPerKm: number,
    visibility: 'public' | 'followers' | 'private' = 'public',
  ) => uploadActivity(server, user, { distanceM: 2000, durationS: 2 * paceSPerKm, visibility });
  const findTraining = async (viewer: TestUser, player: TestUser) =>
    (await findSuggestion(server, viewer, player, 'sport=run'))?.training;

  it('are ordered by pace, not by stated level', async () => {
    const { viewer, player: slowRunner } = await createPair();
    const evenRunner = await createUser(server, { sports: [{ sport: 'run', level: 'beginner' }] });
    await Promise.all([uploadRun(viewer, 300), uploadRun(slowRunner, 400), uploadRun(evenRunner, 305)]);

    expect(await listSuggestedIds(server, viewer, 'sport=run')).toEqual([evenRunner.id, slowRunner.id]);
  });

  it("are compared with the viewer's private runs too", async () => {
    const { viewer, player } = await createPair();
    await Promise.all([uploadRun(viewer, 300, 'private'), uploadRun(player, 312)]);

    expect(await listReasons(viewer, player, 'sport=run')).toContain('Runs 12 s per km slower than you');
  });

  it('show no pace from a private run, even to a follower', async () => {
    const { viewer, player } = await createPair();
    await followUser(server, viewer, player);

    await uploadRun(player, 300, 'private');

    expect(await findSuggestion(server, viewer, player, 'sport=run')).toMatchObject({
      training: null,
      lastActiveAt: null,
    });
  });

  it('show the pace of a followers run to followers only', async () => {
    const { viewer: follower, player } = await createPair();
    const outsider = await createUser(server);
    await followUser(server, follower, player);

    await uploadRun(player, 250, 'followers');

    expect((await findTraining(follower, player))?.speedMps).toBeCloseTo(4, 1);
    expect(await findTraining(outsider, player)).toBeNull();
  });

  it('lose the pace when the run turns private', async () => {
    const { viewer, player } = await createPair();
    const run = await uploadRun(player, 300);

    await server.fetchBody(player, 'patch', `/activities/${run.id}`, { visibility: 'private' });

    expect(await findTraining(viewer, player)).toBeNull();
  });

  it('lose the pace once the run is 90 days old', async () => {
    const { viewer, player } = await createPair();
    await uploadRun(player, 300);

    await server.advanceClock(89 * DAY_MS);
    expect(await findTraining(viewer, player)).not.toBeNull();
    await server.advanceClock(DAY_MS);
    expect(await findTraining(viewer, player)).toBeNull();
  });
});
