import { createAvailabilityMask, type Level } from '@outdo/domain';
import { describe, expect, it } from 'vitest';
import { playMatch } from '../../test/matches';
import {
  clearCandidatesBeforeEach,
  createPlayer,
  listSuggestedIds,
  listSuggestions,
} from '../../test/opponents';
import { useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, createUsers, TEST_PASSWORD } from '../../test/users';

const server = useTestServer();
clearCandidatesBeforeEach(server);

const SATURDAY = createAvailabilityMask(['Saturday']);
const MONDAY = createAvailabilityMask(['Monday']);
const createTennisPlayer = (level: Level) => createUser(server, { sports: [{ sport: 'tennis', level }] });

describe('who is suggested', () => {
  it('lists the other athletes of the sport only', async () => {
    const [viewer, player] = [await createUser(server), await createUser(server)];
    await createUser(server, { sports: [{ sport: 'padel', level: 'intermediate' }] });

    expect(await listSuggestedIds(server, viewer)).toEqual([player.id]);
  });

  it('leaves out a block in either direction', async () => {
    const [blocker, blocked] = [await createUser(server), await createUser(server)];

    await blockUser(server, blocker, blocked);

    expect(await listSuggestedIds(server, blocker)).toEqual([]);
    expect(await listSuggestedIds(server, blocked)).toEqual([]);
  });

  it('leaves out an athlete who switched off "Open to play"', async () => {
    const viewer = await createUser(server);
    await createPlayer(server, { isOpenToPlay: false });

    expect(await listSuggestedIds(server, viewer)).toEqual([]);
  });

  it('lists a private athlete only once they switch on "Open to play"', async () => {
    const viewer = await createUser(server);
    await createUser(server, { defaultVisibility: 'private' });
    const openPlayer = await createPlayer(server, { defaultVisibility: 'private', isOpenToPlay: true });

    expect(await listSuggestedIds(server, viewer)).toEqual([openPlayer.id]);
  });

  it.each([
    ['turns private', { defaultVisibility: 'private' }],
    ['drops the sport', { sports: [{ sport: 'run', level: 'beginner' }] }],
    ['moves far away', { cityId: CITY_IDS.porto }],
  ])('drops an athlete who %s', async (_description, changes) => {
    const [viewer, player] = [await createUser(server), await createUser(server)];
    await playMatch(server, viewer, player);

    await server.fetchBody(player, 'patch', '/me', changes);

    expect(await listSuggestedIds(server, viewer)).toEqual([]);
  });

  it('drops a deleted account at once', async () => {
    const [viewer, player] = [await createUser(server), await createUser(server)];
    await playMatch(server, viewer, player);

    await server.fetchBody(player, 'delete', '/me', { password: TEST_PASSWORD });

    expect(await listSuggestedIds(server, viewer)).toEqual([]);
  });

  it('suggests players of a sport that is not on the own profile', async () => {
    const viewer = await createUser(server, { sports: [{ sport: 'run', level: 'advanced' }] });
    const player = await createUser(server);

    expect(await listSuggestedIds(server, viewer)).toEqual([player.id]);
  });
});

describe('order', () => {
  it('puts the closest rating first', async () => {
    const viewer = await createTennisPlayer('advanced');
    const players = [
      await createTennisPlayer('advanced'),
      await createTennisPlayer('intermediate'),
      await createTennisPlayer('beginner'),
    ];

    expect(await listSuggestedIds(server, viewer)).toEqual(players.map(({ id }) => id));
  });

  it('finds the one athlete with a shared free time among 30 equals', async () => {
    const viewer = await createPlayer(server, { availabilityMask: SATURDAY });
    await createUsers(server, 29);
    const freePlayer = await createPlayer(server, { availabilityMask: SATURDAY });

    expect((await listSuggestedIds(server, viewer))[0]).toBe(freePlayer.id);
  });

  it('follows the rating, not the stated level, after a result', async () => {
    const viewer = await createTennisPlayer('advanced');
    const [winner, loser] = [await createTennisPlayer('intermediate'), await createTennisPlayer('advanced')];

    await playMatch(server, winner, loser);

    expect(await listSuggestedIds(server, viewer)).toEqual([winner.id, loser.id]);
  });

  it('puts the own city before a better match in a nearby city', async () => {
    const viewer = await createUser(server);
    const nearbyUser = await createUser(server, { cityId: CITY_IDS.almada });
    const localPlayer = await createTennisPlayer('beginner');

    expect(await listSuggestedIds(server, viewer)).toEqual([localPlayer.id, nearbyUser.id]);
  });

  it('lists each athlete once across the pages of two cities', async () => {
    const viewer = await createUser(server);
    const players = [
      ...(await createUsers(server, 22)),
      ...(await createUsers(server, 3, { cityId: CITY_IDS.almada })),
    ];

    const firstPage = await listSuggestions(server, viewer);
    const laterIds = await listSuggestedIds(server, viewer, `sport=tennis&cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items.map(({ user }) => user.id), ...laterIds];
    expect(listedIds.sort()).toEqual(players.map(({ id }) => id).sort());
  });
});

describe('filters', () => {
  it('keeps one level', async () => {
    const viewer = await createUser(server);
    await createTennisPlayer('intermediate');
    const advancedPlayer = await createTennisPlayer('advanced');

    expect(await listSuggestedIds(server, viewer, 'sport=tennis&level=advanced')).toEqual([
      advancedPlayer.id,
    ]);
  });

  it('keeps the athletes who are free on a day', async () => {
    const viewer = await createUser(server);
    await createPlayer(server, { availabilityMask: MONDAY });
    const freePlayer = await createPlayer(server, {
      availabilityMask: createAvailabilityMask(['Saturday'], ['evening']),
    });

    expect(await listSuggestedIds(server, viewer, `sport=tennis&availabilityMask=${SATURDAY}`)).toEqual([
      freePlayer.id,
    ]);
  });

  it('keeps the own city', async () => {
    const viewer = await createUser(server);
    await createUser(server, { cityId: CITY_IDS.almada });

    expect(await listSuggestedIds(server, viewer, 'sport=tennis&area=city')).toEqual([]);
  });

  it.each([
    '',
    'sport=chess',
    'sport=tennis&availabilityMask=0',
    'sport=tennis&availabilityMask=1e12',
    'sport=tennis&cursor=x',
  ])('returns 400 for the query "%s"', async (query) => {
    const { status } = await server.sendRequest(await createUser(server), 'get', `/opponents?${query}`);

    expect(status).toBe(400);
  });
});
