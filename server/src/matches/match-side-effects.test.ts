import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildResult,
  createMatch,
  getMatch,
  listMatchIds,
  playMatch,
  runMatchAction,
  buildNewMatch,
} from '../../test/matches';
import { listSentMessages } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, createUsers, type TestUser } from '../../test/users';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../common/clock';
import type { LeaderboardPage } from '../leaderboards/dto/leaderboard.dto';

const server = useTestServer();
let organiser: TestUser;
let invitee: TestUser;

beforeEach(async () => {
  organiser = await createUser(server, { displayName: 'Ana Reis' });
  invitee = await createUser(server);
});

function getFutureDate(offsetMs: number): string {
  return addMilliseconds(server.getDate(), offsetMs).toISOString();
}

async function listEmailSubjectsAfterHour(user: TestUser) {
  await server.advanceClock(HOUR_MS);
  return listSentMessages(server, user.email).map(({ subject }) => subject);
}

describe('an unread request', () => {
  it('is emailed after an hour', async () => {
    await createMatch(server, [[organiser], [invitee]]);

    expect(await listEmailSubjectsAfterHour(invitee)).toEqual(['Ana Reis invited you to play']);
  });

  it('is not emailed after the match is cancelled', async () => {
    await runMatchAction(server, organiser, await createMatch(server, [[organiser], [invitee]]), 'cancel');

    expect(await listEmailSubjectsAfterHour(invitee)).toEqual([]);
  });

  it('is not emailed after the invitee is removed', async () => {
    const match = await createMatch(server, [[organiser], [invitee]], { access: 'public' });

    await server.fetchBody(organiser, 'delete', `/matches/${match.id}/participants/${invitee.id}`);

    expect(await listEmailSubjectsAfterHour(invitee)).toEqual([]);
  });

  it('is not emailed after a block', async () => {
    await createMatch(server, [[organiser], [invitee]]);

    await blockUser(server, invitee, organiser);

    expect(await listEmailSubjectsAfterHour(invitee)).toEqual([]);
  });

  it('is replaced by the approval request once the score is entered', async () => {
    await playMatch(server, organiser, invitee, { isConfirmed: false });

    expect(await listEmailSubjectsAfterHour(invitee)).toEqual(['Ana Reis entered the score']);
  });

  it('is not emailed after a teammate approves the result', async () => {
    await playMatch(server, organiser, [await createUser(server), invitee]);

    expect(await listEmailSubjectsAfterHour(invitee)).toEqual([]);
  });
});

describe('a proposed time that has passed', () => {
  it('is no longer offered to the organiser', async () => {
    const match = await createMatch(server, [[organiser], [invitee]]);
    await runMatchAction(server, invitee, match, 'proposal', { scheduledAt: getFutureDate(HOUR_MS) });

    await server.advanceClock(2 * HOUR_MS);

    const { proposedScheduledAt, viewerActions } = await getMatch(server, organiser, match);
    expect([proposedScheduledAt, viewerActions.includes('answerProposal')]).toEqual([null, false]);
  });

  it('returns the invitation to the proposer', async () => {
    const match = await createMatch(server, [[organiser], [invitee]]);
    await runMatchAction(server, invitee, match, 'proposal', { scheduledAt: getFutureDate(HOUR_MS) });

    await server.advanceClock(2 * HOUR_MS);

    expect(await listMatchIds(server, invitee, '/matches?scope=actionRequired')).toEqual([match.id]);
  });
});

describe('a match that is rescheduled after its time', () => {
  it('gives the points to the city into which the winner has moved since', async () => {
    const match = await createMatch(server, [[organiser], [invitee]]);
    await server.advanceClock(2 * DAY_MS);
    await server.fetchBody(organiser, 'patch', '/me', { cityId: CITY_IDS.porto });
    await server.fetchBody(organiser, 'patch', `/matches/${match.id}`, {
      scheduledAt: getFutureDate(DAY_MS),
    });

    await runMatchAction(server, organiser, match, 'result', buildResult());
    await runMatchAction(server, invitee, match, 'confirm');

    const ranking = await server.fetchBody<LeaderboardPage>(organiser, 'get', '/rankings?sport=tennis');
    expect(ranking.viewerEntry?.value).toBe(3);
  });
});

describe('an invitation that races a block', () => {
  it('leaves no scheduled match', async () => {
    for (const blocker of await createUsers(server, 20)) {
      await Promise.all([
        server.sendRequest(organiser, 'post', '/matches', buildNewMatch(server, [[organiser], [blocker]])),
        blockUser(server, blocker, organiser),
      ]);
    }

    expect(await listMatchIds(server, organiser, '/matches?scope=upcoming')).toEqual([]);
  });
});

describe('a join that races a block', () => {
  it('leaves the athlete outside the match', async () => {
    const match = await createMatch(server, [[organiser], []], { access: 'public' });

    for (const athlete of await createUsers(server, 20)) {
      await Promise.all([
        server.sendRequest(athlete, 'post', `/matches/${match.id}/join`),
        blockUser(server, organiser, athlete),
      ]);
    }

    expect((await getMatch(server, organiser, match)).participantIds).toEqual([organiser.id]);
  });
});
