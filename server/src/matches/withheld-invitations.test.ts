import { beforeEach, describe, expect, it } from 'vitest';
import {
  attemptMatchAction,
  buildResult,
  createMatch,
  getMatch,
  listAcceptances,
  listMatchIds,
  runMatchAction,
  type TestMatch,
} from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';

const server = useTestServer();
let organiser: TestUser;
let firstInvitee: TestUser;
let laterInvitee: TestUser;
let match: TestMatch;

const listNotificationTypes = async (user: TestUser) =>
  (await listNotifications(server, user)).map(({ type }) => type);

beforeEach(async () => {
  [organiser, firstInvitee, laterInvitee] = await Promise.all([
    createUser(server),
    createUser(server),
    createUser(server),
  ]);
});

describe('a match with two invitees who have a block', () => {
  beforeEach(async () => {
    await blockUser(server, laterInvitee, firstInvitee);
    match = await createMatch(server, [[organiser], [firstInvitee, laterInvitee]]);
  });

  it('shows the organiser two unanswered invitations', () => {
    expect(listAcceptances(match)).toEqual([true, false, false]);
  });

  it('omits the later invitee for the first one', async () => {
    expect((await getMatch(server, firstInvitee, match)).participantIds).toEqual([
      organiser.id,
      firstInvitee.id,
    ]);
  });

  it('is not listed for the later invitee', async () => {
    expect(await listMatchIds(server, laterInvitee, '/matches?scope=actionRequired')).toEqual([]);
  });

  it('returns 404 when the later invitee accepts', async () => {
    expect(await attemptMatchAction(server, laterInvitee, match, 'accept')).toMatchObject({ status: 404 });
  });

  it('returns 404 when the later invitee opens the conversation', async () => {
    const response = await server.sendRequest(laterInvitee, 'post', '/conversations', { matchId: match.id });

    expect(response.status).toBe(404);
  });

  it('sends the later invitee no notification of a cancellation', async () => {
    await runMatchAction(server, organiser, match, 'cancel');

    expect(await listNotificationTypes(laterInvitee)).toEqual([]);
  });

  it('sends the later invitee no notification of their removal', async () => {
    await server.fetchBody(organiser, 'delete', `/matches/${match.id}/participants/${laterInvitee.id}`);

    expect(await listNotificationTypes(laterInvitee)).toEqual([]);
  });

  it('delivers the later invitation when the first invitee leaves', async () => {
    await runMatchAction(server, firstInvitee, match, 'leave');

    expect(await listNotificationTypes(laterInvitee)).toEqual(['matchInvited']);
  });

  it('asks the later invitee to approve a submitted result', async () => {
    await runMatchAction(server, organiser, match, 'result', buildResult());

    expect(await listNotificationTypes(laterInvitee)).toEqual(['matchResultSubmitted']);
  });
});

it('withholds an invitation to a vacancy from an athlete whom a participant blocked', async () => {
  await blockUser(server, firstInvitee, laterInvitee);
  match = await createMatch(server, [[organiser], [firstInvitee]], { teamSize: 2 });

  await runMatchAction(server, organiser, match, 'participants', { userId: laterInvitee.id });

  expect(await listNotificationTypes(laterInvitee)).toEqual([]);
});
