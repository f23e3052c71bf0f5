import { beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  buildResult,
  createMatch,
  getMatch,
  listMatchIds,
  runMatchAction,
  submitAcceptedMatch,
  type TestMatch,
} from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';
import { DAY_MS, HOUR_MS } from '../common/clock';

const server = useTestServer();
let ana: TestUser;
let rui: TestUser;

beforeEach(async () => {
  [ana, rui] = await Promise.all([
    createUser(server, { displayName: 'Ana Reis' }),
    createUser(server, { displayName: 'Rui Costa' }),
  ]);
});

describe('disputing', () => {
  let match: TestMatch;

  beforeEach(async () => {
    match = await runMatchAction(server, rui, await submitAcceptedMatch(server, ana, rui), 'dispute', {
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
