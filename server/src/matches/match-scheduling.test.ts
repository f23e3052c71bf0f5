import { beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  createMatch,
  createPlayers,
  listAcceptances,
  listMatchIds,
  runMatchAction,
  type TestMatch,
} from '../../test/matches';
import { useTestServer } from '../../test/test-server';
import { type TestUser } from '../../test/users';
import type { MatchDto } from './dto/match.dto';

const LATER_DATE = '2027-01-20T18:00:00.000Z';

const server = useTestServer();
let ana: TestUser;
let rui: TestUser;
let eva: TestUser;

beforeEach(async () => {
  [ana, rui, eva] = await createPlayers(server);
});

describe('a time proposal', () => {
  let match: TestMatch;

  beforeEach(async () => {
    match = await createMatch(server, [[ana, eva], [rui]]);
    await runMatchAction(server, eva, match, 'accept');
    await runMatchAction(server, rui, match, 'proposal', { scheduledAt: LATER_DATE });
  });

  it('passes the required action from the proposer to the organiser', async () => {
    expect(await listMatchIds(server, ana, '/matches?scope=actionRequired')).toEqual([match.id]);
    expect(await listMatchIds(server, rui, '/matches?scope=awaitingOpponent')).toEqual([match.id]);
  });

  it('moves the match once accepted', async () => {
    expect(await runMatchAction(server, ana, match, 'proposal/accept')).toMatchObject({
      scheduledAt: LATER_DATE,
      proposedScheduledAt: null,
    });
  });

  it('counts the proposer as accepted and asks the others again', async () => {
    expect(listAcceptances(await runMatchAction(server, ana, match, 'proposal/accept'))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('keeps the time once declined', async () => {
    expect(await runMatchAction(server, ana, match, 'proposal/decline')).toMatchObject({
      scheduledAt: match.scheduledAt,
      proposedScheduledAt: null,
    });
  });

  it('cannot be accepted once its time has passed', async () => {
    server.setDate(LATER_DATE);

    expect(await attemptMatchAction(server, ana, match, 'proposal/accept')).toEqual({
      status: 409,
      code: 'no_time_proposal',
    });
  });

  it('cannot be accepted by the proposer', async () => {
    expect(await attemptMatchAction(server, rui, match, 'proposal/accept')).toMatchObject({ status: 403 });
  });
});

describe('editing', () => {
  it('changes only the given fields', async () => {
    const match = await runMatchAction(
      server,
      rui,
      await createMatch(server, [[ana], [rui]], { note: 'Bring balls' }),
      'accept',
    );

    const edited = await server.fetchBody<MatchDto>(ana, 'patch', `/matches/${match.id}`, {
      locationName: 'Court 5',
    });

    expect(edited).toMatchObject({ locationName: 'Court 5', note: 'Bring balls' });
  });

  it('keeps the acceptances after a change of location', async () => {
    const match = await runMatchAction(
      server,
      rui,
      await createMatch(server, [[ana], [rui]], { note: 'Bring balls' }),
      'accept',
    );

    const edited = await server.fetchBody<MatchDto>(ana, 'patch', `/matches/${match.id}`, {
      locationName: 'Court 5',
    });

    expect(listAcceptances(edited)).toEqual([true, true]);
  });

  it('asks the others again after a change of time', async () => {
    const match = await runMatchAction(server, rui, await createMatch(server, [[ana], [rui]]), 'accept');

    await server.fetchBody(ana, 'patch', `/matches/${match.id}`, { scheduledAt: LATER_DATE });

    expect(await listMatchIds(server, rui, '/matches?scope=actionRequired')).toEqual([match.id]);
  });
});
