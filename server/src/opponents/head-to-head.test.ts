import { expect, it } from 'vitest';
import { playMatch } from '../../test/matches';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';
import type { HeadToHead } from './dto/opponent.dto';

const server = useTestServer();

const createPair = async () => ({ viewer: await createUser(server), player: await createUser(server) });

async function listSports(viewer: TestUser, user: TestUser) {
  return (await server.fetchBody<HeadToHead>(viewer, 'get', `/users/${user.id}/head-to-head`)).sports;
}

it('counts wins, draws and losses, with the most played sport first', async () => {
  const { viewer, player } = await createPair();
  await playMatch(server, viewer, player, { sport: 'football', periods: [[2], [2]] });
  await playMatch(server, viewer, player, { sport: 'football', periods: [[3], [1]] });
  await playMatch(server, player, viewer);

  expect(await listSports(viewer, player)).toMatchObject([
    { sport: 'football', record: { winCount: 1, drawCount: 1, lossCount: 0 } },
    { sport: 'tennis', record: { winCount: 0, drawCount: 0, lossCount: 1 } },
    { sport: 'run', record: { winCount: 0, drawCount: 0, lossCount: 0 } },
  ]);
});

it('leaves out a friendly match', async () => {
  const { viewer, player } = await createPair();

  await playMatch(server, viewer, player, { mode: 'friendly' });

  expect((await listSports(viewer, player)).map(({ record }) => record.winCount)).toEqual([0, 0]);
});

it('leaves out a match on the same team', async () => {
  const [partners, opponents] = [await createPair(), await createPair()];

  await playMatch(server, Object.values(partners), Object.values(opponents));

  expect((await listSports(partners.viewer, partners.player)).map(({ record }) => record.winCount)).toEqual([
    0, 0,
  ]);
});

it('shows the record but not the rating of a private athlete', async () => {
  const [viewer, player] = [
    await createUser(server),
    await createUser(server, { defaultVisibility: 'private' }),
  ];

  await playMatch(server, viewer, player);

  expect((await listSports(viewer, player))[0]).toMatchObject({
    record: { winCount: 1 },
    rating: null,
    winProbability: null,
  });
});

it('returns 400 for the own id', async () => {
  const viewer = await createUser(server);

  expect((await server.sendRequest(viewer, 'get', `/users/${viewer.id}/head-to-head`)).status).toBe(400);
});
