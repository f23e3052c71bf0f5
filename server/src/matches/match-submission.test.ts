import { beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  buildResult,
  createMatch,
  playMatch,
  runMatchAction,
  submitAcceptedMatch,
} from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { connectSocket, waitForEvent } from '../../test/sockets';
import { TEST_START_DATE, useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';

const server = useTestServer();
let ana: TestUser;
let rui: TestUser;

beforeEach(async () => {
  [ana, rui] = await Promise.all([
    createUser(server, { displayName: 'Ana Reis' }),
    createUser(server, { displayName: 'Rui Costa' }),
  ]);
});

describe('submitting', () => {
  it('derives the totals and the winner from the score', async () => {
    expect(await submitAcceptedMatch(server, ana, rui)).toMatchObject({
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
    expect((await submitAcceptedMatch(server, ana, rui)).playedAt).toBe(TEST_START_DATE.toISOString());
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
    await submitAcceptedMatch(server, ana, rui);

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
