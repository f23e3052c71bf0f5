import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildResult,
  createMatch,
  createPlayers,
  getMatch,
  listMatchIds,
  playMatch,
  runMatchAction,
} from '../../test/matches';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, followUser, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';
import type { Page } from '../common/pagination';
import type { MatchDto, RecentOpponent } from './dto/match.dto';

const server = useTestServer();
let ana: TestUser;
let rui: TestUser;
let eva: TestUser;

beforeEach(async () => {
  [ana, rui, eva] = await createPlayers(server);
});

describe('the history', () => {
  it('hides a result unless every participant allows the viewer', async () => {
    await playMatch(server, ana, await createUser(server, { defaultVisibility: 'followers' }));

    expect(await listMatchIds(server, eva, `/users/${ana.id}/matches`)).toEqual([]);
  });

  it('shows that result to a follower', async () => {
    const opponent = await createUser(server, { defaultVisibility: 'followers' });
    const match = await playMatch(server, ana, opponent);
    await followUser(server, eva, opponent);

    expect(await listMatchIds(server, eva, `/users/${ana.id}/matches`)).toEqual([match.id]);
  });

  it('hides a result with a blocked athlete from a third party', async () => {
    const match = await playMatch(server, ana, rui);
    await blockUser(server, eva, rui);

    expect((await server.sendRequest(eva, 'get', `/matches/${match.id}`)).status).toBe(404);
  });

  it('hides the note and the typed location from a third party', async () => {
    const match = await createMatch(server, [[ana], [rui]], {
      note: 'Gate code 1234',
      locationName: 'My garden',
    });
    await runMatchAction(server, ana, match, 'result', buildResult());
    await runMatchAction(server, rui, match, 'confirm');

    expect(await getMatch(server, eva, match)).toMatchObject({ note: null, locationName: null });
  });

  it('filters by opponent, leaving out matches as teammates', async () => {
    await playMatch(server, [ana, rui], eva);
    const match = await playMatch(server, ana, rui);

    expect(await listMatchIds(server, ana, `/users/${ana.id}/matches?opponentId=${rui.id}`)).toEqual([
      match.id,
    ]);
  });

  it('continues across a page boundary with equal dates', async () => {
    for (let index = 0; index < 21; index++) await playMatch(server, ana, rui, { mode: 'friendly' });
    const path = `/users/${ana.id}/matches`;

    const { items, nextCursor } = await server.fetchBody<Page<MatchDto>>(ana, 'get', path);
    const secondPageIds = await listMatchIds(server, ana, `${path}?cursor=${nextCursor}`);

    expect(new Set([...items.map(({ id }) => id), ...secondPageIds]).size).toBe(21);
  });

  it('lists each recent opponent once, newest first', async () => {
    await playMatch(server, ana, rui, { playedAt: '2027-01-10T10:00:00Z' });
    await playMatch(server, ana, rui, { playedAt: '2027-01-11T10:00:00Z' });
    await playMatch(server, ana, eva);

    const { items } = await server.fetchBody<Page<RecentOpponent>>(ana, 'get', '/me/recent-opponents');

    expect(items.map(({ user }) => user.id)).toEqual([eva.id, rui.id]);
  });

  it('keeps a result with an anonymous member after that account is erased', async () => {
    const match = await playMatch(server, ana, rui);
    await server.fetchBody(ana, 'delete', '/me', {});
    await server.advanceClock(31 * DAY_MS);

    const keptMatch = await getMatch(server, rui, match);

    expect(keptMatch.teams[0]).toMatchObject({ members: [{ user: null }], result: 'win' });
    expect(JSON.stringify(keptMatch)).not.toContain(ana.id);
  });
});
