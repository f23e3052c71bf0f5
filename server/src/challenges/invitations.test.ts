import { beforeEach, describe, expect, it } from 'vitest';
import {
  advancePastEnd,
  createInviteOnlyFixture,
  getChallenge,
  joinChallenge,
  listChallengeIds,
  type TestChallenge,
} from '../../test/challenges';
import { listNotifications, listSentMessages } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, type TestUser } from '../../test/users';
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
const getReadStatus = async (user: TestUser) => (await sendRequest(user, 'get')).status;

async function listMemberIds(viewer: TestUser, status: string): Promise<string[]> {
  const { items } = await server.fetchBody<Page<ChallengeMemberDto>>(
    viewer,
    'get',
    `/challenges/${challenge.id}/members?status=${status}`,
  );
  return items.map(({ user }) => user.id);
}

beforeEach(async () => {
  ({ owner, invitee, outsider, challenge } = await createInviteOnlyFixture(server));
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

    expect(await getReadStatus(invitee)).toBe(404);
  });

  it('ends the access when withdrawn', async () => {
    await sendRequest(owner, 'delete', `/members/${invitee.id}`);

    expect(await getReadStatus(invitee)).toBe(404);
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
