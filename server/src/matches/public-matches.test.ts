import { beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  buildResult,
  createMatch,
  createPlayers,
  getMatch,
  listMatchIds,
  runMatchAction,
  type TestMatch,
} from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, createUsers, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';
import type { NewMatchInput } from './dto/match-input.dto';

const server = useTestServer();
let ana: TestUser;
let rui: TestUser;
let eva: TestUser;

beforeEach(async () => {
  await server.app.context.database.manager.query('DELETE FROM matches');
  [ana, rui, eva] = await createPlayers(server);
});

function createPublicMatch(fields: Partial<NewMatchInput> = {}): Promise<TestMatch> {
  return createMatch(server, [[ana], []], { access: 'public', ...fields });
}

function listPublicMatchIds(viewer: TestUser, query = ''): Promise<string[]> {
  return listMatchIds(server, viewer, `/public-matches?${query}`);
}

describe('the list', () => {
  it('includes a match in a city within 50 km', async () => {
    const match = await createPublicMatch();

    expect(await listPublicMatchIds(await createUser(server, { cityId: CITY_IDS.almada }))).toEqual([
      match.id,
    ]);
  });

  it('excludes a match in a distant city', async () => {
    await createPublicMatch();

    expect(await listPublicMatchIds(await createUser(server, { cityId: CITY_IDS.porto }))).toEqual([]);
  });

  it('excludes a full match', async () => {
    await runMatchAction(server, rui, await createPublicMatch(), 'join');

    expect(await listPublicMatchIds(eva)).toEqual([]);
  });

  it('excludes a cancelled match', async () => {
    await runMatchAction(server, ana, await createPublicMatch(), 'cancel');

    expect(await listPublicMatchIds(eva)).toEqual([]);
  });

  it('excludes a match past its time', async () => {
    await createPublicMatch();
    await server.advanceClock(DAY_MS);

    expect(await listPublicMatchIds(eva)).toEqual([]);
  });

  it('excludes a match with a blocked participant', async () => {
    await runMatchAction(server, rui, await createPublicMatch({ teamSize: 2 }), 'join');
    await blockUser(server, rui, eva);

    expect(await listPublicMatchIds(eva)).toEqual([]);
  });

  it('includes a full match again once a participant leaves', async () => {
    const match = await runMatchAction(server, rui, await createPublicMatch(), 'join');

    await runMatchAction(server, rui, match, 'leave');

    expect(await listPublicMatchIds(eva)).toEqual([match.id]);
  });

  it.each<[string, Partial<NewMatchInput>]>([
    ['sport=tennis', { sport: 'padel' }],
    ['isOwnSport=true', { sport: 'padel' }],
    ['level=beginner', { minLevel: 'intermediate' }],
    ['isOwnLevel=true', { maxLevel: 'beginner' }],
    ['scheduledBefore=2027-01-17T00:00:00Z', { scheduledAt: '2027-01-17T00:00:00Z' }],
    ['scheduledFrom=2027-01-16T00:00:00Z', { scheduledAt: '2027-01-15T20:00:00Z' }],
  ])('with %s excludes %o', async (query, excludedFields) => {
    const match = await createPublicMatch();
    await createPublicMatch(excludedFields);

    expect(await listPublicMatchIds(rui, query)).toEqual([match.id]);
  });

  it('with venueId lists the matches of that venue from any city', async () => {
    const venueId = await server.app.modules.venues.service.createVenue(
      { name: 'Park Courts', address: 'Park Lane 1', lat: 38.72, lon: -9.14, sports: ['tennis'] },
      eva.email,
    );
    const match = await createPublicMatch({ venueId });
    await createPublicMatch();

    expect(
      await listPublicMatchIds(await createUser(server, { cityId: CITY_IDS.porto }), `venueId=${venueId}`),
    ).toEqual([match.id]);
  });
});

describe('joining', () => {
  it('gives the last vacancy to one of 20 simultaneous athletes', async () => {
    const match = await createPublicMatch();
    const athletes = await createUsers(server, 20);

    const responses = await Promise.all(
      athletes.map((athlete) => attemptMatchAction(server, athlete, match, 'join')),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ code }) => code === 'match_full')).toHaveLength(19);
    expect((await getMatch(server, ana, match)).participantIds).toHaveLength(2);
  });

  it('adds the athlete to the requested team', async () => {
    const { teams } = await runMatchAction(server, rui, await createPublicMatch({ teamSize: 2 }), 'join', {
      teamIndex: 0,
    });

    expect(teams.map(({ memberIds }) => memberIds)).toEqual([[ana.id, rui.id], []]);
  });

  it.each([
    [0, 409],
    [5, 400],
  ])('answers teamIndex %i of a singles match with %i', async (teamIndex, expectedStatus) => {
    expect(
      await attemptMatchAction(server, rui, await createPublicMatch(), 'join', { teamIndex }),
    ).toMatchObject({ status: expectedStatus });
  });

  it('returns 409 to a participant', async () => {
    expect(await attemptMatchAction(server, ana, await createPublicMatch(), 'join')).toEqual({
      status: 409,
      code: 'already_match_participant',
    });
  });

  it('returns 403 outside the level range', async () => {
    expect(
      await attemptMatchAction(server, rui, await createPublicMatch({ minLevel: 'advanced' }), 'join'),
    ).toEqual({ status: 403, code: 'level_out_of_range' });
  });

  it('returns 404 to a blocked athlete', async () => {
    await blockUser(server, ana, rui);

    expect(await attemptMatchAction(server, rui, await createPublicMatch(), 'join')).toMatchObject({
      status: 404,
    });
  });

  it('returns 403 to an athlete whom the organiser removed', async () => {
    const match = await runMatchAction(server, rui, await createPublicMatch(), 'join');
    await server.fetchBody(ana, 'delete', `/matches/${match.id}/participants/${rui.id}`);

    expect(await attemptMatchAction(server, rui, match, 'join')).toEqual({
      status: 403,
      code: 'removed_from_match',
    });
  });

  it('notifies every participant when the match fills', async () => {
    await runMatchAction(server, rui, await createPublicMatch(), 'join');

    expect(await listNotifications(server, ana, 'matchFilled')).toHaveLength(1);
    expect(await listNotifications(server, rui, 'matchFilled')).toHaveLength(1);
  });

  it('tells everyone when an invitee takes the last vacancy', async () => {
    const match = await createPublicMatch();
    await runMatchAction(server, ana, match, 'participants', { userId: rui.id });

    await runMatchAction(server, rui, match, 'accept');

    expect(await listNotifications(server, ana, 'matchFilled')).toHaveLength(1);
  });
});

describe('a public match', () => {
  it('accepts no result while one team is empty', async () => {
    expect(await attemptMatchAction(server, ana, await createPublicMatch(), 'result', buildResult())).toEqual(
      { status: 409, code: 'match_without_opponent' },
    );
  });

  it('hides its pending result from other athletes', async () => {
    const match = await runMatchAction(server, rui, await createPublicMatch(), 'join');
    await runMatchAction(server, ana, match, 'result', buildResult());

    expect((await server.sendRequest(eva, 'get', `/matches/${match.id}`)).status).toBe(404);
  });

  it('returns 403 when a participant removes another', async () => {
    const match = await runMatchAction(server, rui, await createPublicMatch(), 'join');

    expect(
      (await server.sendRequest(rui, 'delete', `/matches/${match.id}/participants/${ana.id}`)).status,
    ).toBe(403);
  });

  it('releases the position of a deleted account', async () => {
    const match = await runMatchAction(server, rui, await createPublicMatch(), 'join');

    await server.fetchBody(rui, 'delete', '/me', {});

    expect(await listPublicMatchIds(eva)).toEqual([match.id]);
  });

  it('passes to another participant when the organiser deletes the account', async () => {
    const match = await runMatchAction(server, rui, await createPublicMatch(), 'join');

    await server.fetchBody(ana, 'delete', '/me', {});

    expect(await getMatch(server, rui, match)).toMatchObject({ state: 'scheduled', organiserId: rui.id });
  });

  it('has a share page that opens the app', async () => {
    const match = await createPublicMatch();

    const { text } = await server.sendRequest(null, 'get', new URL(match.shareUrl ?? '').pathname);

    expect(text).toContain(`outdo://matches/${match.id}`);
  });

  it('names no athlete on its share page', async () => {
    const match = await createPublicMatch();

    const { text } = await server.sendRequest(null, 'get', new URL(match.shareUrl ?? '').pathname);

    expect(text).not.toContain('Ana');
  });
});
