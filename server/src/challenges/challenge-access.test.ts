import { beforeEach, describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { createInviteOnlyFixture, joinChallenge, type TestChallenge } from '../../test/challenges';
import { connectSocket, subscribeToTopic, waitForEvent } from '../../test/sockets';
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
