import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { playMatch } from '../../test/matches';
import { connectSocket, subscribeToTopic, waitForEvent } from '../../test/sockets';
import { useTestServer } from '../../test/test-server';
import { CITY_IDS, createUser, createUsers, type TestUser } from '../../test/users';
import { HOUR_MS } from '../common/clock';
import type { LeaderboardPage } from '../leaderboards/dto/leaderboard.dto';

const server = useTestServer();

const DISTANCE_QUERY = 'sport=run&metric=distance';

const createPair = async () => ({ winner: await createUser(server), loser: await createUser(server) });
const getRanking = (viewer: TestUser, query = 'sport=tennis') =>
  server.fetchBody<LeaderboardPage>(viewer, 'get', `/rankings?${query}`);
const findEntry = async (viewer: TestUser, query?: string) => (await getRanking(viewer, query)).viewerEntry;

describe('the points ranking', () => {
  it('gives 3 points for a win and 0 for a loss', async () => {
    const { winner, loser } = await createPair();

    await playMatch(server, winner, loser);

    expect(await findEntry(winner)).toMatchObject({ value: 3, sourceCount: 1, winCount: 1 });
    expect(await findEntry(loser)).toMatchObject({ value: 0, sourceCount: 1, winCount: 0 });
  });

  it('gives 1 point each for a draw', async () => {
    const { winner: home, loser: away } = await createPair();

    await playMatch(server, home, away, { sport: 'football', periods: [[2], [2]] });

    expect(await findEntry(home, 'sport=football')).toMatchObject({ value: 1 });
    expect(await findEntry(away, 'sport=football')).toMatchObject({ value: 1 });
  });

  it('gives the points to every member of the winning team', async () => {
    const [organiser, partner] = [await createUser(server), await createUser(server)];

    await playMatch(server, [organiser, partner], await createUsers(server, 2));

    expect(await findEntry(partner)).toMatchObject({ value: 3 });
  });

  it('counts five matches that are confirmed at once', async () => {
    const winner = await createUser(server);
    const losers = await createUsers(server, 5);

    await Promise.all(losers.map((loser) => playMatch(server, winner, loser)));

    expect(await findEntry(winner)).toMatchObject({ value: 15, sourceCount: 5 });
  });

  it('ignores a friendly match', async () => {
    const { winner, loser } = await createPair();

    await playMatch(server, winner, loser, { mode: 'friendly' });

    expect(await findEntry(winner)).toBeNull();
  });

  it('ignores an auto-confirmed result against an athlete who never took part', async () => {
    const { winner, loser } = await createPair();
    await playMatch(server, winner, loser, { isConfirmed: false });

    await server.advanceClock(72 * HOUR_MS);

    expect(await findEntry(winner)).toBeNull();
  });

  it('leaves the points in the city of the match day after a move', async () => {
    const { winner, loser } = await createPair();
    await playMatch(server, winner, loser);
    await server.fetchBody(winner, 'patch', '/me', { cityId: CITY_IDS.porto });
    await server.advanceClock(24 * HOUR_MS);

    await playMatch(server, winner, loser);

    expect(await findEntry(winner)).toMatchObject({ value: 3 });
    expect(await findEntry(winner, `sport=tennis&cityId=${CITY_IDS.lisbon}`)).toMatchObject({ value: 3 });
  });

  it("starts the season at midnight in each athlete's city", async () => {
    server.setDate('2026-12-31T23:30:00Z');
    const [parisWinner, lisbonLoser] = [
      await createUser(server, { cityId: CITY_IDS.paris }),
      await createUser(server),
    ];

    await playMatch(server, parisWinner, lisbonLoser);

    expect(await findEntry(parisWinner, 'sport=tennis&season=2027')).toMatchObject({ sourceCount: 1 });
    expect(await findEntry(lisbonLoser, 'sport=tennis&season=2026')).toMatchObject({ sourceCount: 1 });
  });

  it('tells a subscriber about a change', async () => {
    const { winner, loser } = await createPair();
    const socket = await connectSocket(server, loser);
    const { topic } = await getRanking(loser);
    await subscribeToTopic(socket, topic);
    const update = waitForEvent(socket, 'leaderboard:update');

    await playMatch(server, winner, loser);

    expect(await update).toEqual({ topic });
  });
});

describe('the distance ranking', () => {
  it('sums the public runs of the season', async () => {
    const runner = await createUser(server);
    await uploadActivity(server, runner, { distanceM: 2000 });
    await uploadActivity(server, runner, { distanceM: 1000 });
    await uploadActivity(server, runner, { distanceM: 1000, visibility: 'followers' });
    await uploadActivity(server, runner, { distanceM: 1000, startedAt: '2026-12-30T10:00:00Z' });

    expect(await findEntry(runner, DISTANCE_QUERY)).toMatchObject({ value: 3000, sourceCount: 2 });
  });

  it('ignores a run that is too fast', async () => {
    const runner = await createUser(server);

    await uploadActivity(server, runner, { distanceM: 2000, durationS: 200 });

    expect(await findEntry(runner, DISTANCE_QUERY)).toBeNull();
  });

  it('counts one of two recordings of the same run', async () => {
    const runner = await createUser(server);
    const startedAt = '2027-01-10T10:00:00Z';

    await uploadActivity(server, runner, { distanceM: 1000, startedAt });
    await uploadActivity(server, runner, { distanceM: 1200, startedAt });

    expect(await findEntry(runner, DISTANCE_QUERY)).toMatchObject({ value: 1200, sourceCount: 1 });
  });

  it('drops a run that turns private', async () => {
    const runner = await createUser(server);
    const run = await uploadActivity(server, runner);

    await server.fetchBody(runner, 'patch', `/activities/${run.id}`, { visibility: 'private' });

    expect(await findEntry(runner, DISTANCE_QUERY)).toBeNull();
  });

  it('moves the distance when a run becomes a ride', async () => {
    const athlete = await createUser(server);
    const run = await uploadActivity(server, athlete, { distanceM: 2000 });

    await server.fetchBody(athlete, 'patch', `/activities/${run.id}`, { sport: 'ride' });

    expect(await findEntry(athlete, DISTANCE_QUERY)).toBeNull();
    expect(await findEntry(athlete, 'sport=ride&metric=distance')).toMatchObject({ value: 2000 });
  });

  it('takes a deleted run out of the city in which it was uploaded', async () => {
    const runner = await createUser(server);
    await uploadActivity(server, runner, { distanceM: 1000 });
    const run = await uploadActivity(server, runner, { distanceM: 2000 });
    await server.fetchBody(runner, 'patch', '/me', { cityId: CITY_IDS.porto });

    await server.fetchBody(runner, 'delete', `/activities/${run.id}`);

    expect(await findEntry(runner, `${DISTANCE_QUERY}&cityId=${CITY_IDS.lisbon}`)).toMatchObject({
      value: 1000,
    });
  });
});

it.each(['sport=tennis&metric=distance', 'sport=tennis&cityId=1', 'sport=tennis&season=soon', ''])(
  'returns 400 for the query "%s"',
  async (query) => {
    const { status } = await server.sendRequest(await createUser(server), 'get', `/rankings?${query}`);

    expect(status).toBe(400);
  },
);
