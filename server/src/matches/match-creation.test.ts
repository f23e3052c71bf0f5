import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildNewMatch, createMatch, createPlayers, listAcceptances } from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, type TestUser } from '../../test/users';
import type { NewMatchInput } from './dto/match-input.dto';

const server = useTestServer();
let ana: TestUser;
let rui: TestUser;
let eva: TestUser;

beforeEach(async () => {
  [ana, rui, eva] = await createPlayers(server);
});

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
