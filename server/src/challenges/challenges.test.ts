import { beforeEach, describe, expect, it } from 'vitest';
import {
  advancePastEnd,
  buildNewChallenge,
  createChallenge,
  getChallenge,
  getChallengeLeaderboard,
  listChallengeIds,
  getOwnValue,
} from '../../test/challenges';
import { uploadActivity } from '../../test/activities';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, type TestUser } from '../../test/users';
import type { Page } from '../common/pagination';
import type { ChallengeDto } from './dto/challenge.dto';

const server = useTestServer();
const UPCOMING_DATES = { startDate: '2027-01-18', endDate: '2027-01-21' };
let owner: TestUser;
let rival: TestUser;

beforeEach(async () => {
  [owner, rival] = await Promise.all([createUser(server), createUser(server)]);
});

describe('creating', () => {
  it("takes the window from the time zone of the creator's city", async () => {
    const berliner = await createUser(server, { cityId: CITY_IDS.berlin });

    const challenge = await createChallenge(server, [berliner], {
      startDate: '2027-03-22',
      endDate: '2027-03-28',
    });

    expect(challenge).toMatchObject({
      startsAt: '2027-03-21T23:00:00.000Z',
      endsAt: '2027-03-28T22:00:00.000Z',
      state: 'upcoming',
    });
  });

  it('lists the creator with a null value and rank', async () => {
    const challenge = await createChallenge(server, [owner]);

    expect((await getChallengeLeaderboard(server, owner, challenge)).items).toMatchObject([
      { rank: null, value: null, user: { id: owner.id } },
    ]);
  });

  it.each([
    ['title', { title: ' ' }],
    ['title', { title: 'a'.repeat(81) }],
    ['type', { sport: 'tennis' }],
    ['targetValue', { type: 'bestTime' }],
    ['targetValue', { type: 'bestTime', targetValue: 999 }],
    ['targetValue', { type: 'matchWins', targetValue: 2.5 }],
    ['targetValue', { targetValue: 1e300 }],
    ['startDate', { startDate: '2027-01-14' }],
    ['startDate', { startDate: '2027-02-30' }],
    ['endDate', { endDate: '2027-01-14' }],
    ['endDate', { endDate: '2028-01-16' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
  ] as const)('answers 400 naming %s for %j', async (field, fields) => {
    const { status, body } = await server.sendRequest(
      owner,
      'post',
      '/challenges',
      buildNewChallenge(fields),
    );

    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, [field]]);
  });

  it('accepts 366 days', async () => {
    expect(await createChallenge(server, [owner], { endDate: '2028-01-15' })).toMatchObject({
      state: 'active',
    });
  });

  it('invites the participants of a previous challenge', async () => {
    const previous = await createChallenge(server, [owner, rival], { access: 'invite' });

    const repeated = await createChallenge(server, [rival], {
      access: 'invite',
      previousChallengeId: previous.id,
    });

    expect(await getChallenge(server, owner, repeated)).toMatchObject({ membership: 'invited' });
  });

  it('refuses to repeat a challenge that the creator has not joined', async () => {
    const previous = await createChallenge(server, [owner]);

    const response = await server.sendRequest(
      rival,
      'post',
      '/challenges',
      buildNewChallenge({ previousChallengeId: previous.id }),
    );

    expect(response.status).toBe(403);
  });
});

describe('listing', () => {
  it('orders the own list as invitations, active, upcoming and finished', async () => {
    const finished = await createChallenge(server, [owner], { endDate: '2027-01-15' });
    const upcoming = await createChallenge(server, [owner], UPCOMING_DATES);
    const active = await createChallenge(server, [owner]);
    const invitation = await createChallenge(server, [rival], { inviteeIds: [owner.id] });
    server.setDate('2027-01-16T12:00:00Z');

    expect(await listChallengeIds(server, owner, 'scope=mine')).toEqual([
      invitation.id,
      active.id,
      upcoming.id,
      finished.id,
    ]);
  });

  it('orders the public list by own sport, then own city', async () => {
    const berliner = await createUser(server, { cityId: CITY_IDS.berlin });
    const expectedIds: string[] = [];
    for (const [creator, sport] of [
      [rival, 'run'],
      [berliner, 'run'],
      [rival, 'ride'],
      [berliner, 'ride'],
    ] as const) {
      expectedIds.push((await createChallenge(server, [creator], { sport, title: 'Ordered' })).id);
    }

    expect(await listChallengeIds(server, owner, 'scope=open&query=ordered')).toEqual(expectedIds);
  });

  it("omits joined, invite-only and ended challenges and a blocked owner's from the public list", async () => {
    const blocked = await createUser(server);
    const title = 'Omitted';
    await createChallenge(server, [rival, owner], { title });
    await createChallenge(server, [rival], { title, access: 'invite' });
    await createChallenge(server, [rival], { title, endDate: '2027-01-15' });
    await createChallenge(server, [blocked], { title });
    await blockUser(server, owner, blocked);
    server.setDate('2027-01-16T12:00:00Z');

    expect(await listChallengeIds(server, owner, 'scope=open&query=omitted')).toEqual([]);
  });

  it.each(['sao paulo', '100%', "o'neil"])('finds a title by "%s"', async (query) => {
    const challenge = await createChallenge(server, [rival], { title: 'O’Neil gives 100% in São Paulo' });

    expect(await listChallengeIds(server, owner, `scope=open&query=${encodeURIComponent(query)}`)).toContain(
      challenge.id,
    );
  });

  it.each(['mine', 'open'])('pages the scope %s without a gap or a repeat', async (scope) => {
    const title = `Paged${scope}`;
    const creations = Array.from({ length: 25 }, (_, index) =>
      createChallenge(server, [rival], { title, sport: index < 10 ? 'run' : 'ride' }),
    );
    const createdIds = (await Promise.all(creations)).map(({ id }) => id);
    const viewer = scope === 'mine' ? rival : owner;
    const query = `scope=${scope}&query=${title}`;

    const firstPage = await server.fetchBody<Page<ChallengeDto>>(viewer, 'get', `/challenges?${query}`);
    const laterIds = await listChallengeIds(server, viewer, `${query}&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items.map(({ id }) => id), ...laterIds].sort()).toEqual(createdIds.sort());
  });
});

describe('editing', () => {
  it('changes the title after the end', async () => {
    const { id } = await createChallenge(server, [owner]);
    await advancePastEnd(server, 48);

    expect(await server.fetchBody(owner, 'patch', `/challenges/${id}`, { title: 'Renamed' })).toMatchObject({
      title: 'Renamed',
    });
  });

  it('refuses a change of the rules after the start', async () => {
    const { id } = await createChallenge(server, [owner]);

    const { body } = await server.sendRequest(owner, 'patch', `/challenges/${id}`, { targetValue: 5000 });

    expect(body.code).toBe('challenge_started');
  });

  it('notifies the participants of changed rules', async () => {
    const { id } = await createChallenge(server, [owner, rival], UPCOMING_DATES);

    await server.fetchBody(owner, 'patch', `/challenges/${id}`, { targetValue: 5000 });

    expect(await listNotifications(server, rival, 'challengeRulesChanged')).toHaveLength(1);
  });

  it("counts today's activities when the start moves to today", async () => {
    const challenge = await createChallenge(server, [owner, rival], UPCOMING_DATES);
    await uploadActivity(server, rival);

    await server.fetchBody(owner, 'patch', `/challenges/${challenge.id}`, { startDate: '2027-01-15' });

    expect(await getOwnValue(server, rival, challenge)).toBe(5000);
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/invite-code'],
  ] as const)('answers 403 to %s %s from a participant who is not the owner', async (method, suffix) => {
    const { id } = await createChallenge(server, [owner, rival]);

    expect((await server.sendRequest(rival, method, `/challenges/${id}${suffix}`)).status).toBe(403);
  });
});

describe('cancelling', () => {
  it('removes the challenge and tells the participants', async () => {
    const { id } = await createChallenge(server, [owner, rival]);

    await server.fetchBody(owner, 'delete', `/challenges/${id}`);

    expect(await listChallengeIds(server, rival, 'scope=mine')).toEqual([]);
    expect(await listNotifications(server, rival, 'challengeCancelled')).toHaveLength(1);
  });

  it('is refused after the end', async () => {
    const { id } = await createChallenge(server, [owner]);
    await advancePastEnd(server, 0);

    expect((await server.sendRequest(owner, 'delete', `/challenges/${id}`)).status).toBe(409);
  });
});

describe('a deleted owner', () => {
  const deleteAccount = async (user: TestUser) => {
    await server.fetchBody(user, 'delete', '/me', {});
    await server.runDueJobs();
  };

  it('leaves the challenge to the next participant', async () => {
    const challenge = await createChallenge(server, [owner, rival]);

    await deleteAccount(owner);

    expect(await getChallenge(server, rival, challenge)).toMatchObject({
      ownerId: rival.id,
      participantCount: 1,
    });
  });

  it('takes a challenge without another participant with them', async () => {
    const { id } = await createChallenge(server, [owner]);

    await deleteAccount(owner);

    expect((await server.sendRequest(rival, 'get', `/challenges/${id}`)).status).toBe(404);
  });
});
