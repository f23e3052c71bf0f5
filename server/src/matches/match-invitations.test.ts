import { beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  buildResult,
  createMatch,
  createPlayers,
  getMatch,
  listMatchIds,
  runMatchAction,
  type TestMatch,
} from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';

const server = useTestServer();
let ana: TestUser;
let rui: TestUser;
let eva: TestUser;

beforeEach(async () => {
  [ana, rui, eva] = await createPlayers(server);
});

describe('an invitation', () => {
  let match: TestMatch;

  beforeEach(async () => {
    match = await createMatch(server, [[ana], [rui]]);
  });

  it('is invisible to other athletes', async () => {
    expect((await server.sendRequest(eva, 'get', `/matches/${match.id}`)).status).toBe(404);
  });

  it.each(['accept', 'join', 'result', 'cancel'])('returns 404 to another athlete for %s', async (action) => {
    expect(await attemptMatchAction(server, eva, match, action, buildResult())).toMatchObject({
      status: 404,
    });
  });

  it('has no share page', async () => {
    expect((await server.sendRequest(null, 'get', `/matches/${match.id}/share`)).status).toBe(404);
  });

  it('requires an action of the invitee only', async () => {
    expect(await listMatchIds(server, rui, '/matches?scope=actionRequired')).toEqual([match.id]);
    expect(await listMatchIds(server, ana, '/matches?scope=actionRequired')).toEqual([]);
  });

  it('becomes upcoming once accepted', async () => {
    await runMatchAction(server, rui, match, 'accept');

    expect(await listMatchIds(server, rui, '/matches?scope=upcoming')).toEqual([match.id]);
  });

  it('marks its notification as read once accepted', async () => {
    await runMatchAction(server, rui, match, 'accept');

    expect(await listNotifications(server, rui, 'matchInvited')).toMatchObject([{ isRead: true }]);
  });

  it('asks the organiser for the score after its time', async () => {
    await server.advanceClock(2 * DAY_MS);

    expect(await listMatchIds(server, ana, '/matches?scope=actionRequired')).toEqual([match.id]);
  });

  it('is cancelled when the only opponent declines', async () => {
    await runMatchAction(server, rui, match, 'leave');

    expect(await getMatch(server, ana, match)).toMatchObject({
      state: 'cancelled',
      cancellationReason: 'noOpponent',
    });
  });

  it('is cancelled by a block', async () => {
    await blockUser(server, rui, ana);

    expect((await getMatch(server, ana, match)).state).toBe('cancelled');
  });

  it('returns 403 when the invitee cancels', async () => {
    expect(await attemptMatchAction(server, rui, match, 'cancel')).toEqual({
      status: 403,
      code: 'not_match_organiser',
    });
  });

  it('leaves a vacancy for another invitee when one of two opponents declines', async () => {
    const doubles = await createMatch(server, [[ana], [rui, eva]]);
    await runMatchAction(server, rui, doubles, 'leave');
    const substitute = await createUser(server);

    const { teams } = await runMatchAction(server, ana, doubles, 'participants', {
      userId: substitute.id,
      teamIndex: 1,
    });

    expect(teams[1]?.memberIds).toEqual([eva.id, substitute.id]);
  });
});
