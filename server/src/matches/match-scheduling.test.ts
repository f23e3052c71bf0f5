import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  buildNewMatch,
  buildResult,
  createMatch,
  getMatch,
  listMatchIds,
  playMatch,
  runMatchAction,
  type TestMatch,
} from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, followUser, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';
import type { Page } from '../common/pagination';
import type { NewMatchInput } from './dto/match-input.dto';
import type { MatchDto, RecentOpponent } from './dto/match.dto';

const LATER_DATE = '2027-01-20T18:00:00.000Z';

const server = useTestServer();
let ana: TestUser;
let rui: TestUser;
let eva: TestUser;

beforeEach(async () => {
  [ana, rui, eva] = await Promise.all([
    createUser(server, { displayName: 'Ana Reis' }),
    createUser(server),
    createUser(server),
  ]);
});

function listAcceptances(match: TestMatch): boolean[] {
  return match.teams.flatMap(({ members }) => members.map(({ hasAccepted }) => hasAccepted));
}

describe('creating', () => {
  it("applies the sport's default set format", async () => {
    expect(await createMatch(server, [[ana], [rui]])).toMatchObject({
      state: 'scheduled',
      access: 'invite',
      setFormat: 'standard',
      maxSetCount: 3,
      teamSize: 1,
    });
  });

  it('counts only the organiser as accepted', async () => {
    expect(listAcceptances(await createMatch(server, [[ana], [rui]]))).toEqual([true, false]);
  });

  it("notifies the invitee with the time in the organiser's city", async () => {
    await createMatch(server, [[ana], [rui]], {
      scheduledAt: '2027-07-03T09:00:00Z',
      locationName: 'Court 2',
    });

    expect(await listNotifications(server, rui, 'matchInvited')).toMatchObject([
      { title: 'Ana Reis invited you to play', body: 'Tennis · Sat 3 Jul, 10:00 · Court 2' },
    ]);
  });

  it.each<[string, Partial<NewMatchInput>]>([
    ['format', { format: 'goals' }],
    ['setFormat', { setFormat: 'pointsTo21' }],
    ['setFormat', { sport: 'football', setFormat: 'standard' }],
    ['maxSetCount', { maxSetCount: 2 }],
    ['teamSize', { teamSize: 3 }],
    ['minLevel', { minLevel: 'advanced', maxLevel: 'beginner' }],
    ['scheduledAt', { scheduledAt: '2029-01-01T00:00:00Z' }],
    ['scheduledAt', { access: 'public', scheduledAt: '2027-01-14T00:00:00Z' }],
    ['venueId', { venueId: randomUUID() }],
  ])('returns 400 naming %s for %o', async (expectedField, fields) => {
    const { status, body } = await server.sendRequest(
      ana,
      'post',
      '/matches',
      buildNewMatch(server, [[ana], [rui]], fields),
    );

    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, [expectedField]]);
  });

  it.each<[string, () => { id: string }[][]]>([
    ['omit the organiser', () => [[rui], [eva]]],
    ['repeat a member', () => [[ana], [ana]]],
    ['leave an invited side empty', () => [[ana], []]],
    ['number three outside a race', () => [[ana], [rui], [eva]]],
    ['list an unknown user', () => [[ana], [{ id: randomUUID() }]]],
  ])('returns 400 when teams %s', async (_title, buildTeams) => {
    const { status, body } = await server.sendRequest(
      ana,
      'post',
      '/matches',
      buildNewMatch(server, buildTeams()),
    );

    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, ['teams']]);
  });

  it('returns 400 for an invitee who blocked the organiser', async () => {
    await blockUser(server, rui, ana);

    expect(
      (await server.sendRequest(ana, 'post', '/matches', buildNewMatch(server, [[ana], [rui]]))).status,
    ).toBe(400);
  });
});

describe('an invitation', () => {
  let match: TestMatch;

  beforeEach(async () => {
    match = await createMatch(server, [[ana], [rui]]);
  });

  it('is invisible to other athletes', async () => {
    expect((await server.sendRequest(eva, 'get', `/matches/${match.id}`)).status).toBe(404);
  });

  it.each(['accept', 'join', 'result', 'cancel'])('returns 404 to another athlete for %s', async (action) => {
    expect(await attemptMatchAction(server, eva, match, action, buildResult())).toMatchObject({
      status: 404,
    });
  });

  it('has no share page', async () => {
    expect((await server.sendRequest(null, 'get', `/matches/${match.id}/share`)).status).toBe(404);
  });

  it('requires an action of the invitee only', async () => {
    expect(await listMatchIds(server, rui, '/matches?scope=actionRequired')).toEqual([match.id]);
    expect(await listMatchIds(server, ana, '/matches?scope=actionRequired')).toEqual([]);
  });

  it('becomes upcoming once accepted', async () => {
    await runMatchAction(server, rui, match, 'accept');

    expect(await listMatchIds(server, rui, '/matches?scope=upcoming')).toEqual([match.id]);
  });

  it('marks its notification as read once accepted', async () => {
    await runMatchAction(server, rui, match, 'accept');

    expect(await listNotifications(server, rui, 'matchInvited')).toMatchObject([{ isRead: true }]);
  });

  it('asks the organiser for the score after its time', async () => {
    await server.advanceClock(2 * DAY_MS);

    expect(await listMatchIds(server, ana, '/matches?scope=actionRequired')).toEqual([match.id]);
  });

  it('is cancelled when the only opponent declines', async () => {
    await runMatchAction(server, rui, match, 'leave');

    expect(await getMatch(server, ana, match)).toMatchObject({
      state: 'cancelled',
      cancellationReason: 'noOpponent',
    });
  });

  it('is cancelled by a block', async () => {
    await blockUser(server, rui, ana);

    expect((await getMatch(server, ana, match)).state).toBe('cancelled');
  });

  it('returns 403 when the invitee cancels', async () => {
    expect(await attemptMatchAction(server, rui, match, 'cancel')).toEqual({
      status: 403,
      code: 'not_match_organiser',
    });
  });

  it('leaves a vacancy for another invitee when one of two opponents declines', async () => {
    const doubles = await createMatch(server, [[ana], [rui, eva]]);
    await runMatchAction(server, rui, doubles, 'leave');
    const substitute = await createUser(server);

    const { teams } = await runMatchAction(server, ana, doubles, 'participants', {
      userId: substitute.id,
      teamIndex: 1,
    });

    expect(teams[1]?.memberIds).toEqual([eva.id, substitute.id]);
  });
});

describe('a time proposal', () => {
  let match: TestMatch;

  beforeEach(async () => {
    match = await createMatch(server, [[ana, eva], [rui]]);
    await runMatchAction(server, eva, match, 'accept');
    await runMatchAction(server, rui, match, 'proposal', { scheduledAt: LATER_DATE });
  });

  it('passes the required action from the proposer to the organiser', async () => {
    expect(await listMatchIds(server, ana, '/matches?scope=actionRequired')).toEqual([match.id]);
    expect(await listMatchIds(server, rui, '/matches?scope=awaitingOpponent')).toEqual([match.id]);
  });

  it('moves the match once accepted', async () => {
    expect(await runMatchAction(server, ana, match, 'proposal/accept')).toMatchObject({
      scheduledAt: LATER_DATE,
      proposedScheduledAt: null,
    });
  });

  it('counts the proposer as accepted and asks the others again', async () => {
    expect(listAcceptances(await runMatchAction(server, ana, match, 'proposal/accept'))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('keeps the time once declined', async () => {
    expect(await runMatchAction(server, ana, match, 'proposal/decline')).toMatchObject({
      scheduledAt: match.scheduledAt,
      proposedScheduledAt: null,
    });
  });

  it('cannot be accepted once its time has passed', async () => {
    server.setDate(LATER_DATE);

    expect(await attemptMatchAction(server, ana, match, 'proposal/accept')).toEqual({
      status: 409,
      code: 'no_time_proposal',
    });
  });

  it('cannot be accepted by the proposer', async () => {
    expect(await attemptMatchAction(server, rui, match, 'proposal/accept')).toMatchObject({ status: 403 });
  });
});

describe('editing', () => {
  it('changes only the given fields, and keeps the acceptances', async () => {
    const match = await runMatchAction(
      server,
      rui,
      await createMatch(server, [[ana], [rui]], { note: 'Bring balls' }),
      'accept',
    );

    const edited = await server.fetchBody<MatchDto>(ana, 'patch', `/matches/${match.id}`, {
      locationName: 'Court 5',
    });

    expect(edited).toMatchObject({ locationName: 'Court 5', note: 'Bring balls' });
    expect(listAcceptances(edited)).toEqual([true, true]);
  });

  it('asks the others again after a change of time', async () => {
    const match = await runMatchAction(server, rui, await createMatch(server, [[ana], [rui]]), 'accept');

    await server.fetchBody(ana, 'patch', `/matches/${match.id}`, { scheduledAt: LATER_DATE });

    expect(await listMatchIds(server, rui, '/matches?scope=actionRequired')).toEqual([match.id]);
  });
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
