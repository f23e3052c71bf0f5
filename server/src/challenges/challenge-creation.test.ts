import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildNewChallenge,
  createChallenge,
  getChallenge,
  getChallengeLeaderboard,
} from '../../test/challenges';
import { useTestServer } from '../../test/test-server';
import { CITY_IDS, createUser, type TestUser } from '../../test/users';

const server = useTestServer();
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
