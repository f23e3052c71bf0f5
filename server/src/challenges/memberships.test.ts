import { beforeEach, describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import {
  advancePastEnd,
  createChallenge,
  getChallenge,
  getChallengeLeaderboard,
  joinChallenge,
  listChallengeIds,
  type TestChallenge,
} from '../../test/challenges';
import { listNotifications, listSentMessages } from '../../test/notifications';
import { connectSocket, subscribeToTopic, waitForEvent } from '../../test/sockets';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';
import { HOUR_MS } from '../common/clock';
import type { Page } from '../common/pagination';
import type { ChallengeMemberDto } from './dto/challenge.dto';

const server = useTestServer();
let owner: TestUser;
let invitee: TestUser;
let outsider: TestUser;
let challenge: TestChallenge;

const sendRequest = (user: TestUser, method: 'get' | 'post' | 'delete', suffix = '', body?: object) =>
  server.sendRequest(user, method, `/challenges/${challenge.id}${suffix}`, body);
const getStatus = async (user: TestUser) => (await sendRequest(user, 'get')).status;
const redeemCode = (user: TestUser, inviteCode: string | null) =>
  server.sendRequest(user, 'post', '/challenges/redeem-code', { inviteCode });

async function listMemberIds(viewer: TestUser, status: string): Promise<string[]> {
  const { items } = await server.fetchBody<Page<ChallengeMemberDto>>(
    viewer,
    'get',
    `/challenges/${challenge.id}/members?status=${status}`,
  );
  return items.map(({ user }) => user.id);
}

beforeEach(async () => {
  [owner, invitee, outsider] = await Promise.all([
    createUser(server, { displayName: 'Rui Costa' }),
    createUser(server),
    createUser(server),
  ]);
  challenge = await createChallenge(server, [owner], { access: 'invite', inviteeIds: [invitee.id] });
});

describe('an outsider to an invite-only challenge', () => {
  it.each([
    ['get', ''],
    ['get', '/leaderboard'],
    ['get', '/progress'],
    ['get', '/sources'],
    ['get', '/members'],
    ['post', '/join'],
    ['post', '/leave'],
    ['delete', ''],
  ] as const)('gets 404 for %s %s', async (method, suffix) => {
    expect((await sendRequest(outsider, method, suffix)).status).toBe(404);
  });

  /** Returns the leaderboard events that `user` receives for an upload, which follows `action`. */
  async function collectUpdates(user: TestUser, action?: () => Promise<unknown>): Promise<unknown[]> {
    const socket = await connectSocket(server, user);
    await subscribeToTopic(socket, challenge.topic);
    await action?.();
    const events: unknown[] = [];
    socket.on('leaderboard:update', (event) => events.push(event));
    await uploadActivity(server, owner);
    // Events arrive in order, so an update would precede this notification.
    const notification = waitForEvent(socket, 'notification:new');
    await server.fetchBody(owner, 'put', `/users/${user.id}/follow`);
    await notification;
    return events;
  }

  it('receives no socket event', async () => {
    expect(await collectUpdates(outsider)).toEqual([]);
  });

  it('receives socket events once invited', async () => {
    expect(await collectUpdates(invitee)).toEqual([{ topic: challenge.topic }]);
  });

  it('receives no socket event after leaving', async () => {
    await joinChallenge(server, outsider, challenge);

    expect(await collectUpdates(outsider, () => sendRequest(outsider, 'post', '/leave'))).toEqual([]);
  });

  it('gets no attachment of it', async () => {
    const references = [{ challengeId: challenge.id, authorId: owner.id }];

    expect(await server.app.modules.challenges.reads.loadAttachments(outsider.id, references)).toEqual([
      null,
    ]);
  });
});

describe('an invitation', () => {
  it('shows the challenge and the inviter, without the code', async () => {
    expect(await getChallenge(server, invitee, challenge)).toMatchObject({
      membership: 'invited',
      inviter: { id: owner.id },
      inviteCode: null,
    });
  });

  it('notifies the invitee', async () => {
    expect(await listNotifications(server, invitee)).toMatchObject([
      { title: 'Rui Costa challenged you', path: `/challenges/${challenge.id}` },
    ]);
  });

  it('is emailed when unread after an hour', async () => {
    await server.advanceClock(HOUR_MS);

    expect(listSentMessages(server, invitee.email)).toHaveLength(1);
  });

  it.each(['/join', '/decline'])('is not emailed after %s', async (suffix) => {
    await sendRequest(invitee, 'post', suffix);
    await server.advanceClock(HOUR_MS);

    expect(listSentMessages(server, invitee.email)).toEqual([]);
  });

  it('is not emailed after the challenge is cancelled', async () => {
    await sendRequest(owner, 'delete');
    await server.advanceClock(HOUR_MS);

    expect(listSentMessages(server, invitee.email)).toEqual([]);
  });

  it('notifies the inviter once when accepted twice at once', async () => {
    await Promise.all([sendRequest(invitee, 'post', '/join'), sendRequest(invitee, 'post', '/join')]);

    expect(await listNotifications(server, owner, 'challengeAccepted')).toHaveLength(1);
  });

  it('is refused with the reason after the end', async () => {
    await advancePastEnd(server, 0);

    expect(await sendRequest(invitee, 'post', '/join')).toMatchObject({
      status: 409,
      body: { code: 'challenge_ended' },
    });
  });

  it('ends the access when declined', async () => {
    await sendRequest(invitee, 'post', '/decline');

    expect(await getStatus(invitee)).toBe(404);
  });

  it('ends the access when withdrawn', async () => {
    await sendRequest(owner, 'delete', `/members/${invitee.id}`);

    expect(await getStatus(invitee)).toBe(404);
  });

  it('is listed as unanswered for the owner, and not for another participant', async () => {
    await joinChallenge(server, outsider, challenge);

    expect([await listMemberIds(owner, 'invited'), await listMemberIds(outsider, 'invited')]).toEqual([
      [invitee.id],
      [],
    ]);
  });

  it('can come from a participant, and not from an invitee', async () => {
    const inviteOutsider = async () =>
      (await sendRequest(invitee, 'post', '/invitations', { userIds: [outsider.id] })).status;

    const statusBeforeJoining = await inviteOutsider();
    await sendRequest(invitee, 'post', '/join');

    expect([statusBeforeJoining, await inviteOutsider()]).toEqual([403, 200]);
  });

  it('disappears with a block', async () => {
    await blockUser(server, invitee, owner);

    expect(await listChallengeIds(server, invitee, 'scope=mine')).toEqual([]);
  });

  it('skips an athlete who has blocked the inviter', async () => {
    await blockUser(server, outsider, owner);

    expect((await sendRequest(owner, 'post', '/invitations', { userIds: [outsider.id] })).body).toEqual({
      invitedCount: 0,
    });
  });
});

describe('an invite code', () => {
  it.each([
    ['in lower case', (code: string) => code.toLowerCase()],
    ['with spaces', (code: string) => ` ${code.slice(0, 4)} ${code.slice(4)} `],
    ['with a dash', (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`],
    ['as the whole link', () => challenge.inviteUrl],
  ])('joins %s', async (_description, formatCode) => {
    const response = await sendRequest(outsider, 'post', '/join', {
      inviteCode: formatCode(challenge.inviteCode ?? ''),
    });

    expect(response.body).toMatchObject({ membership: 'joined' });
  });

  it('does not open another challenge', async () => {
    const other = await createChallenge(server, [invitee], { access: 'invite' });

    expect((await sendRequest(outsider, 'post', '/join', { inviteCode: other.inviteCode })).status).toBe(404);
  });

  it('shows the challenge without joining it', async () => {
    await redeemCode(outsider, challenge.inviteCode);

    expect(await getChallenge(server, outsider, challenge)).toMatchObject({
      membership: 'none',
      participantCount: 1,
    });
  });

  it('stops working once replaced, also for its earlier holders', async () => {
    await redeemCode(outsider, challenge.inviteCode);

    await sendRequest(owner, 'post', '/invite-code');

    expect([(await redeemCode(outsider, challenge.inviteCode)).status, await getStatus(outsider)]).toEqual([
      404, 404,
    ]);
  });

  it('does not work for an athlete whom the owner has blocked', async () => {
    await blockUser(server, owner, outsider);

    expect((await redeemCode(outsider, challenge.inviteCode)).status).toBe(404);
  });
});

describe('the invite page', () => {
  it('links to the app', async () => {
    const { text } = await server.sendRequest(null, 'get', `/c/${challenge.inviteCode}`);

    expect(text).toContain(`href="outdo://c/${challenge.inviteCode}"`);
  });

  it('shows markup and quotes in a title as text', async () => {
    const { inviteCode } = await createChallenge(server, [owner], { title: '<b>"Fast"</b>' });

    expect((await server.sendRequest(null, 'get', `/c/${inviteCode}`)).text).toContain(
      '<h1>&lt;b&gt;&quot;Fast&quot;&lt;/b&gt;</h1>',
    );
  });

  it('answers 404 for an unknown code', async () => {
    expect((await server.sendRequest(null, 'get', '/c/K7M29XQ4')).status).toBe(404);
  });
});

describe('leaving and removal', () => {
  beforeEach(() => joinChallenge(server, invitee, challenge));

  it('removes the entry of an athlete who leaves', async () => {
    await sendRequest(invitee, 'post', '/leave');

    expect(await getChallengeLeaderboard(server, owner, challenge)).toMatchObject({
      entryCount: 1,
      items: [{ user: { id: owner.id } }],
    });
  });

  it('passes the ownership on when the owner leaves', async () => {
    await sendRequest(owner, 'post', '/leave');

    expect(await getChallenge(server, invitee, challenge)).toMatchObject({ ownerId: invitee.id });
  });

  it('refuses to remove one of two participants', async () => {
    expect((await sendRequest(owner, 'delete', `/members/${invitee.id}`)).body.code).toBe(
      'challenge_too_small',
    );
  });

  it('keeps a removed participant from joining with the code', async () => {
    await joinChallenge(server, outsider, challenge);

    await sendRequest(owner, 'delete', `/members/${outsider.id}`);

    expect((await sendRequest(outsider, 'post', '/join', { inviteCode: challenge.inviteCode })).status).toBe(
      404,
    );
  });

  it("readmits a removed participant only by the owner's invitation", async () => {
    await joinChallenge(server, outsider, challenge);
    await sendRequest(owner, 'delete', `/members/${outsider.id}`);
    const inviteOutsider = async (inviter: TestUser) =>
      (await sendRequest(inviter, 'post', '/invitations', { userIds: [outsider.id] })).body;

    expect([await inviteOutsider(invitee), await inviteOutsider(owner)]).toEqual([
      { invitedCount: 0 },
      { invitedCount: 1 },
    ]);
  });
});
