import { beforeEach, describe, expect, it } from 'vitest';
import {
  createChallenge,
  createInviteOnlyFixture,
  getChallenge,
  type TestChallenge,
} from '../../test/challenges';
import { useTestServer } from '../../test/test-server';
import { blockUser, type TestUser } from '../../test/users';

const server = useTestServer();
let owner: TestUser;
let invitee: TestUser;
let outsider: TestUser;
let challenge: TestChallenge;

const sendRequest = (user: TestUser, method: 'get' | 'post' | 'delete', suffix = '', body?: object) =>
  server.sendRequest(user, method, `/challenges/${challenge.id}${suffix}`, body);
const getReadStatus = async (user: TestUser) => (await sendRequest(user, 'get')).status;
const redeemCode = (user: TestUser, inviteCode: string | null) =>
  server.sendRequest(user, 'post', '/challenges/redeem-code', { inviteCode });

beforeEach(async () => {
  ({ owner, invitee, outsider, challenge } = await createInviteOnlyFixture(server));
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

    expect((await redeemCode(outsider, challenge.inviteCode)).status).toBe(404);
    expect(await getReadStatus(outsider)).toBe(404);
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
