import { beforeEach, describe, expect, it } from 'vitest';
import {
  createInviteOnlyFixture,
  getChallenge,
  getChallengeLeaderboard,
  joinChallenge,
  type TestChallenge,
} from '../../test/challenges';
import { useTestServer } from '../../test/test-server';
import { type TestUser } from '../../test/users';

const server = useTestServer();
let owner: TestUser;
let invitee: TestUser;
let outsider: TestUser;
let challenge: TestChallenge;

const sendRequest = (user: TestUser, method: 'get' | 'post' | 'delete', suffix = '', body?: object) =>
  server.sendRequest(user, method, `/challenges/${challenge.id}${suffix}`, body);

beforeEach(async () => {
  ({ owner, invitee, outsider, challenge } = await createInviteOnlyFixture(server));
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
