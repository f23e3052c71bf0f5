import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  buildResult,
  createMatch,
  getMatch,
  listMatchIds,
  playMatch,
  runMatchAction,
  type TestMatch,
} from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { connectSocket, waitForEvent } from '../../test/sockets';
import { TEST_START_DATE, useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, type TestUser } from '../../test/users';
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

/** Ana organises and submits a win, after Rui has accepted. */
async function submitAcceptedMatch(): Promise<TestMatch> {
  const match = await createMatch(server, [[ana], [rui]]);
  await runMatchAction(server, rui, match, 'accept');
  return runMatchAction(server, ana, match, 'result', buildResult());
}

describe('submitting', () => {
  it('derives the totals and the winner from the score', async () => {
    expect(await submitAcceptedMatch()).toMatchObject({
      state: 'submitted',
      submittedBy: ana.id,
      winnerTeamIndex: 0,
      score: [
        { team: 0, periods: [6, 6], total: 2 },
        { team: 1, periods: [4, 3], total: 0 },
      ],
    });
  });

  it('ignores winnerTeamIndex for a completed match', async () => {
    expect((await playMatch(server, ana, rui, { winnerTeamIndex: 1 })).winnerTeamIndex).toBe(0);
  });

  it('sets playedAt to the current time before the scheduled time', async () => {
    expect((await submitAcceptedMatch()).playedAt).toBe(TEST_START_DATE.toISOString());
  });

  it('keeps the scheduled time as playedAt afterwards', async () => {
    const playedAt = '2027-01-10T18:00:00.000Z';

    expect((await playMatch(server, ana, rui, { playedAt })).playedAt).toBe(playedAt);
  });

  it('returns 400 with the set and the rule for an impossible score', async () => {
    const match = await createMatch(server, [[ana], [rui]]);

    const response = await server.sendRequest(
      ana,
      'post',
      `/matches/${match.id}/result`,
      buildResult([
        [6, 7],
        [4, 4],
      ]),
    );

    expect(response.status).toBe(400);
    expect(response.body.fields?.score).toBe(
      'Set 2 can’t end 7–4. First to 6 games, 2 clear, with a tiebreak at 6–6.',
    );
  });

  it('returns 400 when the score has more rows than teams', async () => {
    const match = await createMatch(server, [[ana], [rui]], { sport: 'football' });

    expect(
      await attemptMatchAction(server, ana, match, 'result', buildResult([[1], [2], [3]])),
    ).toMatchObject({ status: 400 });
  });

  it('returns 400 for a time of a team without members', async () => {
    const match = await createMatch(server, [[ana], [rui], []], { sport: 'run', access: 'public' });

    expect(
      await attemptMatchAction(server, ana, match, 'result', buildResult([[1500], [1600], [1400]])),
    ).toMatchObject({ status: 400 });
  });

  it('accepts a walkover without a score', async () => {
    const match = await playMatch(server, ana, rui, { periods: [], outcome: 'walkover', winnerTeamIndex: 1 });

    expect(match).toMatchObject({ winnerTeamIndex: 1, isCounted: true });
  });

  it('sends the opponent an approval request', async () => {
    await submitAcceptedMatch();

    expect(await listNotifications(server, rui, 'matchResultSubmitted')).toMatchObject([
      { title: 'Ana Reis entered the score' },
    ]);
  });

  it('emits match:update to the participants', async () => {
    const match = await createMatch(server, [[ana], [rui]]);
    const event = waitForEvent(await connectSocket(server, rui), 'match:update');

    await runMatchAction(server, ana, match, 'result', buildResult());

    expect(await event).toMatchObject({ matchId: match.id, state: 'submitted' });
  });
});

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
    const match = await submitAcceptedMatch();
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
    const match = await submitAcceptedMatch();

    await server.advanceClock(72 * HOUR_MS - 1);

    expect((await getMatch(server, ana, match)).state).toBe('submitted');
  });

  it('counts the result of an accepted match after 72 h', async () => {
    const match = await submitAcceptedMatch();

    await server.advanceClock(72 * HOUR_MS);

    expect(await getMatch(server, ana, match)).toMatchObject({ state: 'confirmed', isCounted: true });
  });

  it('restarts the 72 h on resubmission', async () => {
    const match = await submitAcceptedMatch();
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

describe('disputing', () => {
  let match: TestMatch;

  beforeEach(async () => {
    match = await runMatchAction(server, rui, await submitAcceptedMatch(), 'dispute', {
      reason: 'The second set was 7–5',
    });
  });

  it('shows the reason to the organiser', async () => {
    expect(await getMatch(server, ana, match)).toMatchObject({
      state: 'disputed',
      disputeReason: 'The second set was 7–5',
    });
  });

  it('lets the organiser resubmit', async () => {
    const corrected = await runMatchAction(
      server,
      ana,
      match,
      'result',
      buildResult([
        [6, 7],
        [4, 5],
      ]),
    );

    expect(corrected).toMatchObject({
      state: 'submitted',
      disputeReason: null,
      score: [{ periods: [6, 7] }, { periods: [4, 5] }],
    });
  });

  it('returns 403 when the disputing opponent resubmits', async () => {
    expect(await attemptMatchAction(server, rui, match, 'result', buildResult())).toEqual({
      status: 403,
      code: 'not_result_corrector',
    });
  });

  it('does not confirm after 72 h', async () => {
    await server.advanceClock(7 * DAY_MS - 1);

    expect((await getMatch(server, ana, match)).state).toBe('disputed');
  });

  it('cancels the match after 7 days', async () => {
    await server.advanceClock(7 * DAY_MS);

    expect(await getMatch(server, ana, match)).toMatchObject({
      state: 'cancelled',
      cancellationReason: 'disputeExpired',
    });
  });
});

describe('an organiser who lost', () => {
  let match: TestMatch;

  beforeEach(async () => {
    match = await runMatchAction(
      server,
      rui,
      await createMatch(server, [[ana], [rui]]),
      'result',
      buildResult([
        [0, 0],
        [6, 6],
      ]),
    );
  });

  it.each(['cancel', 'leave', 'deny', 'result'])('gets 409 for %s after the submission', async (action) => {
    expect(await attemptMatchAction(server, ana, match, action, buildResult())).toMatchObject({
      status: 409,
    });
  });

  it('cannot remove the winner', async () => {
    expect(
      (await server.sendRequest(ana, 'delete', `/matches/${match.id}/participants/${rui.id}`)).status,
    ).toBe(409);
  });

  it('cannot keep the winner from resubmitting by overwriting the result', async () => {
    await runMatchAction(server, ana, match, 'dispute');
    await runMatchAction(server, ana, match, 'result', buildResult());
    await runMatchAction(server, rui, match, 'dispute');

    expect((await getMatch(server, rui, match)).viewerActions).toContain('submitResult');
  });

  it('still has the pending result after blocking the winner', async () => {
    await blockUser(server, ana, rui);

    expect(await listMatchIds(server, ana, '/matches?scope=actionRequired')).toEqual([match.id]);
  });

  it('gets an anonymous approval request from a blocked winner', async () => {
    await blockUser(server, ana, rui);
    await runMatchAction(server, ana, match, 'dispute');

    await runMatchAction(
      server,
      rui,
      match,
      'result',
      buildResult([
        [0, 0],
        [6, 6],
      ]),
    );

    expect(await listNotifications(server, ana, 'matchResultSubmitted')).toMatchObject([
      { title: 'Your opponent entered the score', actor: null },
    ]);
  });

  it('does not stop the result from counting by deleting the account', async () => {
    await server.fetchBody(ana, 'delete', '/me', {});

    await server.advanceClock(72 * HOUR_MS);

    expect(await getMatch(server, rui, match)).toMatchObject({ isCounted: true, winnerTeamIndex: 1 });
  });
});
