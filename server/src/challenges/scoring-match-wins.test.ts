import { beforeEach, describe, expect, it } from 'vitest';
import { createChallenge, getOwnValue, listExclusionReasons } from '../../test/challenges';
import { playMatch, type PlayOptions } from '../../test/matches';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';

const server = useTestServer();
let user: TestUser;
let rival: TestUser;

beforeEach(async () => {
  [user, rival] = await Promise.all([createUser(server), createUser(server)]);
});

describe('match wins', () => {
  const createMatchWinsChallenge = () =>
    createChallenge(server, [user, rival], { sport: 'tennis', type: 'matchWins' });

  it('counts confirmed wins, and leaves an athlete without one unranked', async () => {
    const challenge = await createMatchWinsChallenge();

    await playMatch(server, user, rival);
    await playMatch(server, user, await createUser(server));

    expect([await getOwnValue(server, user, challenge), await getOwnValue(server, rival, challenge)]).toEqual(
      [2, null],
    );
  });

  it.each([
    ['friendly', { mode: 'friendly' }],
    ['unconfirmed', { isConfirmed: false }],
    [
      'loss',
      {
        periods: [
          [1, 1],
          [6, 6],
        ],
      },
    ],
    ['unfinished', { periods: [[3], [2]], outcome: 'unfinished' }],
  ] satisfies [string, PlayOptions][])('gives the exclusion reason %s', async (expectedReason, options) => {
    const challenge = await createMatchWinsChallenge();

    await playMatch(server, user, rival, options);

    expect(await listExclusionReasons(server, user, challenge)).toEqual([expectedReason]);
  });

  it('excludes an auto-confirmed win against an athlete who never accepted', async () => {
    const challenge = await createMatchWinsChallenge();
    await playMatch(server, user, rival, { isConfirmed: false });

    await server.advanceClock(3 * DAY_MS);

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['unaccepted']);
  });

  it('ignores a win in another sport', async () => {
    const challenge = await createMatchWinsChallenge();

    await playMatch(server, user, rival, { sport: 'padel' });

    expect(await getOwnValue(server, user, challenge)).toBeNull();
  });
});
