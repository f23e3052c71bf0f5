import { beforeEach, describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import {
  advancePastEnd,
  CHALLENGE_END_DATE,
  createChallenge,
  getChallenge,
  getOwnValue,
  listExclusionReasons,
  type TestChallenge,
} from '../../test/challenges';
import { buildResult, createMatch, playMatch, runMatchAction } from '../../test/matches';
import { listNotificationTitles } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';
import { addMilliseconds, DAY_MS } from '../common/clock';

const server = useTestServer();
const LAST_DAY_START = '2027-01-21T10:00:00Z';
let user: TestUser;
let rival: TestUser;
let challenge: TestChallenge;

const readChallenge = () => getChallenge(server, user, challenge);

beforeEach(async () => {
  [user, rival] = await Promise.all([createUser(server, { displayName: 'Maya Lopes' }), createUser(server)]);
});

describe('the end of a distance challenge', () => {
  beforeEach(async () => {
    challenge = await createChallenge(server, [user, rival]);
  });

  it.each([
    [0, false],
    [23.9, false],
    [24, true],
  ])('is finished %s h after the end, with isFinal %s', async (hours, isFinal) => {
    await advancePastEnd(server, hours);

    expect(await readChallenge()).toMatchObject({ state: 'finished', isFinal });
  });

  it.each([
    [23.9, null],
    [24, 'tooLate'],
  ])('gives an upload %s h after the end the exclusion reason %s', async (hours, expectedReason) => {
    await advancePastEnd(server, hours);

    await uploadActivity(server, user, { startedAt: LAST_DAY_START });

    expect(await listExclusionReasons(server, user, challenge)).toEqual([expectedReason]);
  });

  it('announces the result once to the winner and once to the others', async () => {
    await uploadActivity(server, user);

    await advancePastEnd(server, 100);

    expect([
      await listNotificationTitles(server, user, 'challengeFinished'),
      await listNotificationTitles(server, rival, 'challengeFinished'),
    ]).toEqual([['You won Distance week'], ['The results of Distance week are in']]);
  });

  it('shares the win on a tie', async () => {
    await uploadActivity(server, user);
    await uploadActivity(server, rival);

    await advancePastEnd(server, 24);

    expect(await readChallenge()).toMatchObject({ isWinner: true, winnerCount: 2 });
  });

  it('has no winner when nothing counted', async () => {
    await advancePastEnd(server, 24);

    expect(await readChallenge()).toMatchObject({ isFinal: true, winners: [] });
  });

  it('is finalized by a server instance that started after the challenge was created', async () => {
    const instance = await server.startSecondInstance();

    await advancePastEnd(instance, 24);
    await instance.app.close();

    expect(await readChallenge()).toMatchObject({ isFinal: true });
  });

  it.each([
    [{ visibility: 'private' }, null],
    [{ sport: 'ride' }, 5000],
  ])('gives a final entry after %j the value %s', async (changes, expectedValue) => {
    const { id } = await uploadActivity(server, user);
    await advancePastEnd(server, 24);

    await server.fetchBody(user, 'patch', `/activities/${id}`, changes);

    expect(await getOwnValue(server, user, challenge)).toBe(expectedValue);
  });

  it('adds nothing to a final entry when an activity becomes public', async () => {
    const { id } = await uploadActivity(server, user, { visibility: 'private' });
    await advancePastEnd(server, 24);

    await server.fetchBody(user, 'patch', `/activities/${id}`, { visibility: 'public' });

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['resultsFinal']);
  });

  it('keeps a final entry when a late upload makes its activity a duplicate', async () => {
    await uploadActivity(server, user, { startedAt: '2027-01-15T08:00:00Z' });
    await advancePastEnd(server, 24);

    await uploadActivity(server, user, { startedAt: '2027-01-15T08:00:00Z', distanceM: 6000 });

    expect(await getOwnValue(server, user, challenge)).toBe(5000);
  });
});

describe('the end of a match-wins challenge', () => {
  async function submitLateResult() {
    challenge = await createChallenge(server, [user, rival], { sport: 'tennis', type: 'matchWins' });
    await advancePastEnd(server, 23);
    return playMatch(server, user, rival, { playedAt: LAST_DAY_START, isConfirmed: false });
  }

  it('stays provisional while a result is unconfirmed', async () => {
    await submitLateResult();

    await advancePastEnd(server, 48);

    expect(await readChallenge()).toMatchObject({ isFinal: false });
  });

  it('becomes final with the win once that result is confirmed', async () => {
    const match = await submitLateResult();
    await advancePastEnd(server, 48);

    await runMatchAction(server, rival, match, 'confirm');
    await server.runDueJobs();

    expect(await readChallenge()).toMatchObject({ isFinal: true, isWinner: true });
  });

  it('becomes final 96 h after the end despite a dispute', async () => {
    await runMatchAction(server, rival, await submitLateResult(), 'dispute', { reason: 'Wrong score' });

    await advancePastEnd(server, 96);

    expect(await readChallenge()).toMatchObject({ isFinal: true, winnerCount: 0 });
  });

  it('counts a result that was submitted in time and corrected after a late dispute', async () => {
    const match = await submitLateResult();
    await advancePastEnd(server, 30);
    await runMatchAction(server, rival, match, 'dispute');

    await runMatchAction(server, user, match, 'result', buildResult());
    await runMatchAction(server, rival, match, 'confirm');
    await server.runDueJobs();

    expect(await readChallenge()).toMatchObject({ isFinal: true, isWinner: true });
  });

  it('counts an overdue auto-confirmation when the last deadline runs first after an outage', async () => {
    challenge = await createChallenge(server, [user, rival], { sport: 'tennis', type: 'matchWins' });
    const match = await createMatch(server, [[user], [rival]]);
    await runMatchAction(server, rival, match, 'accept');
    await runMatchAction(server, user, match, 'result', buildResult());
    const dueDate = addMilliseconds(CHALLENGE_END_DATE, 4 * DAY_MS);
    server.setDate(dueDate);

    await server.app.context.jobs.runJob({
      type: 'handle-challenge-deadline',
      payload: { challengeId: challenge.id, deadline: 'confirmation', dueTimeMs: dueDate.getTime() },
    });

    expect(await readChallenge()).toMatchObject({ isFinal: true, isWinner: true });
  });

  it('excludes a result that was submitted over a day after the end', async () => {
    await submitLateResult();
    await advancePastEnd(server, 25);

    await playMatch(server, user, rival, { playedAt: '2027-01-21T18:00:00Z' });

    expect(await listExclusionReasons(server, user, challenge)).toEqual(['tooLate', 'unconfirmed']);
  });
});
