import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  buildResult,
  createMatch,
  getMatch,
  listMatchIds,
  playMatch,
  runMatchAction,
  submitAcceptedMatch,
  type TestMatch,
} from '../../test/matches';
import { TEST_START_DATE, useTestServer } from '../../test/test-server';
import { CITY_IDS, createUser, type TestUser } from '../../test/users';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../common/clock';
import type { MatchEvent } from './matches.service';

const server = useTestServer();
const countedEvents: MatchEvent[] = [];
let ana: TestUser;
let rui: TestUser;

beforeAll(() => {
  server.app.modules.matches.service.onMatchCounted.addHandler((transaction, event) =>
    Promise.resolve(transaction.runAfterCommit(() => countedEvents.push(event))),
  );
});

beforeEach(async () => {
  [ana, rui] = await Promise.all([
    createUser(server, { displayName: 'Ana Reis' }),
    createUser(server, { displayName: 'Rui Costa' }),
  ]);
});

function listCountedEvents(match: TestMatch): MatchEvent[] {
  return countedEvents.filter((event) => event.match.id === match.id);
}

describe('approving', () => {
  it('counts a competitive match with each result and home city', async () => {
    const match = await playMatch(server, ana, rui);

    expect(listCountedEvents(match)[0]?.participants).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ userId: ana.id, result: 'win', cityId: CITY_IDS.lisbon }),
        expect.objectContaining({ userId: rui.id, result: 'loss', cityId: CITY_IDS.lisbon }),
      ]),
    );
  });

  it.each([
    ['after the match', CITY_IDS.lisbon, -HOUR_MS],
    ['before the match', CITY_IDS.porto, HOUR_MS],
  ])('uses the home city on the day when the athlete moves %s', async (_title, expectedCityId, offsetMs) => {
    const scheduledAt = addMilliseconds(TEST_START_DATE, offsetMs).toISOString();
    const match = await createMatch(server, [[ana], [rui]], { scheduledAt });
    await server.fetchBody(ana, 'patch', '/me', { cityId: CITY_IDS.porto });
    await runMatchAction(server, ana, match, 'result', buildResult());

    await runMatchAction(server, rui, match, 'confirm');

    expect(listCountedEvents(match)[0]?.participants).toContainEqual(
      expect.objectContaining({ userId: ana.id, cityId: expectedCityId }),
    );
  });

  it('counts level goals as a draw for both teams', async () => {
    const match = await playMatch(server, ana, rui, { sport: 'football', periods: [[2], [2]] });

    expect(match.winnerTeamIndex).toBeNull();
    expect(listCountedEvents(match)[0]?.participants.map(({ result }) => result)).toEqual(['draw', 'draw']);
  });

  it.each([
    { mode: 'friendly' },
    {
      outcome: 'unfinished',
      periods: [
        [3, 7],
        [6, 5],
      ],
    },
  ] satisfies Parameters<typeof playMatch>[3][])('confirms without counting for %o', async (options) => {
    const match = await playMatch(server, ana, rui, options);

    expect(match).toMatchObject({ state: 'confirmed', isCounted: false });
    expect(listCountedEvents(match)).toEqual([]);
  });

  it.each(['confirm', 'dispute', 'deny'])(
    'returns 403 to the submitter and a teammate for %s',
    async (action) => {
      const teammate = await createUser(server);
      const match = await playMatch(server, [ana, teammate], rui, { isConfirmed: false });

      expect(await attemptMatchAction(server, ana, match, action)).toEqual({
        status: 403,
        code: 'not_result_approver',
      });
      expect(await attemptMatchAction(server, teammate, match, action)).toEqual({
        status: 403,
        code: 'not_result_approver',
      });
    },
  );

  it('counts once when two opponents approve at once', async () => {
    const partner = await createUser(server);
    const match = await playMatch(server, ana, [rui, partner], { isConfirmed: false });

    const responses = await Promise.all(
      [rui, partner].map((user) => attemptMatchAction(server, user, match, 'confirm')),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(listCountedEvents(match)).toHaveLength(1);
  });

  it('counts once when an approval races the auto-confirmation', async () => {
    const match = await submitAcceptedMatch(server, ana, rui);
    server.setDate(addMilliseconds(TEST_START_DATE, 72 * HOUR_MS));

    await Promise.all([
      server.app.modules.matches.results.confirmResult(rui.id, match.id).catch((error: unknown) => error),
      server.app.modules.matches.results.applyDeadline(match.id),
    ]);

    expect(listCountedEvents(match)).toHaveLength(1);
  });
});

describe('auto-confirmation', () => {
  it('leaves the result pending before 72 h', async () => {
    const match = await submitAcceptedMatch(server, ana, rui);

    await server.advanceClock(72 * HOUR_MS - 1);

    expect((await getMatch(server, ana, match)).state).toBe('submitted');
  });

  it('counts the result of an accepted match after 72 h', async () => {
    const match = await submitAcceptedMatch(server, ana, rui);

    await server.advanceClock(72 * HOUR_MS);

    expect(await getMatch(server, ana, match)).toMatchObject({ state: 'confirmed', isCounted: true });
  });

  it('restarts the 72 h on resubmission', async () => {
    const match = await submitAcceptedMatch(server, ana, rui);
    await server.advanceClock(DAY_MS);
    await runMatchAction(server, rui, match, 'dispute');
    await runMatchAction(server, ana, match, 'result', buildResult());

    await server.advanceClock(71 * HOUR_MS);

    expect((await getMatch(server, ana, match)).state).toBe('submitted');
  });
});

describe('a result against an athlete who never took part', () => {
  let match: TestMatch;

  beforeEach(async () => {
    match = await playMatch(server, ana, rui, {
      periods: [
        [6, 6],
        [0, 0],
      ],
      isConfirmed: false,
    });
    await server.advanceClock(72 * HOUR_MS);
  });

  it('is confirmed without counting', async () => {
    expect(await getMatch(server, ana, match)).toMatchObject({ state: 'confirmed', isCounted: false });
    expect(listCountedEvents(match)).toEqual([]);
  });

  it('is hidden from other athletes', async () => {
    expect(await listMatchIds(server, await createUser(server), `/users/${rui.id}/matches`)).toEqual([]);
  });

  it('still awaits the answer of that athlete', async () => {
    expect(await listMatchIds(server, rui, '/matches?scope=actionRequired')).toEqual([match.id]);
  });

  it('counts once that athlete approves it', async () => {
    await runMatchAction(server, rui, match, 'confirm');

    expect(listCountedEvents(match)).toHaveLength(1);
  });

  it('is cancelled when that athlete denies it', async () => {
    expect(await runMatchAction(server, rui, match, 'deny')).toMatchObject({
      state: 'cancelled',
      cancellationReason: 'denied',
    });
  });
});
