import { describe, expect, it } from 'vitest';
import { buildResult, createMatch, playMatch, runMatchAction } from '../../test/matches';
import { useTestServer } from '../../test/test-server';
import { createUser, createUsers, type TestUser } from '../../test/users';
import { HOUR_MS } from '../common/clock';
import type { Page } from '../common/pagination';
import type { MatchRating, RatingDto, RatingHistory } from './dto/rating.dto';

const server = useTestServer();

const createPair = async () => ({ winner: await createUser(server), loser: await createUser(server) });
const getHistory = (user: TestUser, viewer = user, sport = 'tennis') =>
  server.fetchBody<RatingHistory>(viewer, 'get', `/users/${user.id}/ratings/${sport}`);
const listRatings = async (user: TestUser, viewer = user) =>
  (await server.fetchBody<Page<RatingDto>>(viewer, 'get', `/users/${user.id}/ratings`)).items;
const getMatchChange = async (viewer: TestUser, match: { id: string }) =>
  (await server.fetchBody<MatchRating>(viewer, 'get', `/matches/${match.id}/rating`)).change;

describe('a rating', () => {
  it.each([
    ['beginner', 1200],
    ['intermediate', 1500],
    ['advanced', 1800],
  ] as const)('starts provisional for the level %s at %d', async (level, rating) => {
    const user = await createUser(server, { sports: [{ sport: 'padel', level }] });

    expect(await listRatings(user)).toEqual([
      { sport: 'padel', level, rating, deviation: 350, isProvisional: true, matchCount: 0 },
    ]);
  });

  it('moves both sides from their ratings before the match', async () => {
    const { winner, loser } = await createPair();

    await playMatch(server, winner, loser);

    expect(await getHistory(winner)).toMatchObject({ rating: 1662, matchCount: 1 });
    expect(await getHistory(loser)).toMatchObject({ rating: 1338, matchCount: 1 });
  });

  it('ignores a change of level after the first rated match', async () => {
    const { winner, loser } = await createPair();
    await playMatch(server, winner, loser);

    await server.fetchBody(winner, 'patch', '/me', { sports: [{ sport: 'tennis', level: 'beginner' }] });

    expect(await getHistory(winner)).toMatchObject({ rating: 1662 });
  });

  it('stops being provisional after 15 even matches', async () => {
    const { winner, loser } = await createPair();

    for (let index = 0; index < 15; index++)
      await playMatch(server, winner, loser, { sport: 'football', periods: [[1], [1]] });

    expect(await getHistory(winner, winner, 'football')).toMatchObject({ isProvisional: false });
  });

  it('applies each of five matches that are confirmed at once', async () => {
    const winner = await createUser(server);
    const losers = await createUsers(server, 5);

    await Promise.all(losers.map((loser) => playMatch(server, winner, loser)));

    const { changes } = await getHistory(winner);
    expect(changes).toHaveLength(5);
    expect(changes.slice(1).map(({ ratingBefore }) => ratingBefore)).toEqual(
      changes.slice(0, -1).map(({ ratingAfter }) => ratingAfter),
    );
  });

  it('does not move on a friendly match', async () => {
    const { winner, loser } = await createPair();

    await playMatch(server, winner, loser, { mode: 'friendly' });

    expect(await getHistory(winner)).toMatchObject({ rating: 1500, changes: [] });
  });

  it('does not move on an auto-confirmed result against an athlete who never took part', async () => {
    const { winner, loser } = await createPair();
    await playMatch(server, winner, loser, { isConfirmed: false });

    await server.advanceClock(72 * HOUR_MS);

    expect(await getHistory(winner)).toMatchObject({ rating: 1500, changes: [] });
  });

  it('does not move on a race with three sides', async () => {
    const { winner, loser } = await createPair();
    const third = await createUser(server);
    const race = await createMatch(server, [[winner], [loser], [third]], { sport: 'run' });
    await runMatchAction(server, third, race, 'accept');
    await runMatchAction(server, winner, race, 'result', buildResult([[1200], [1300], [1400]]));

    const { isCounted } = await runMatchAction(server, loser, race, 'confirm');

    expect(isCounted).toBe(true);
    expect(await getHistory(winner, winner, 'run')).toMatchObject({ changes: [] });
  });
});

describe('the history', () => {
  it('names the opponent of a visible result', async () => {
    const { winner, loser } = await createPair();
    const match = await playMatch(server, winner, loser);

    const { changes } = await getHistory(winner, await createUser(server));

    expect(changes).toMatchObject([
      { ratingBefore: 1500, match: { id: match.id, result: 'win', opponents: [{ id: loser.id }] } },
    ]);
  });

  it('hides the match against a private athlete from others', async () => {
    const winner = await createUser(server);
    await playMatch(server, winner, await createUser(server, { defaultVisibility: 'private' }));

    expect((await getHistory(winner, await createUser(server))).changes).toMatchObject([{ match: null }]);
  });

  it('of a followers-only athlete is hidden from an outsider', async () => {
    const [user, outsider] = [
      await createUser(server, { defaultVisibility: 'followers' }),
      await createUser(server),
    ];

    expect(await listRatings(user, outsider)).toEqual([]);
    expect((await server.sendRequest(outsider, 'get', `/users/${user.id}/ratings/tennis`)).status).toBe(404);
  });
});

describe('the preview', () => {
  it('equals the change that confirming applies', async () => {
    const { winner, loser } = await createPair();
    const match = await playMatch(server, winner, loser, { isConfirmed: false });
    const preview = await getMatchChange(loser, match);

    await runMatchAction(server, loser, match, 'confirm');

    expect(preview).toEqual({ ratingBefore: 1500, ratingAfter: 1338, isApplied: false });
    expect(await getMatchChange(loser, match)).toEqual({ ...preview, isApplied: true });
  });

  it('is null for a friendly match', async () => {
    const { winner, loser } = await createPair();

    const match = await playMatch(server, winner, loser, { mode: 'friendly', isConfirmed: false });

    expect(await getMatchChange(loser, match)).toBeNull();
  });

  it('is null for a spectator', async () => {
    const { winner, loser } = await createPair();

    const match = await playMatch(server, winner, loser);

    expect(await getMatchChange(await createUser(server), match)).toBeNull();
  });
});
