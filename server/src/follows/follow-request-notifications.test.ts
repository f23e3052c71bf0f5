import { expect, it } from 'vitest';
import { listNotifications, listSentMessages } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { createUser, followUser, type TestUser } from '../../test/users';
import { HOUR_MS } from '../common/clock';

const server = useTestServer();

const requestFollow = (follower: TestUser, followee: TestUser) =>
  server.fetchBody(follower, 'put', `/users/${followee.id}/follow`);

async function createRequest() {
  const follower = await createUser(server, { displayName: 'Rui Costa' });
  const followee = await createUser(server, { defaultVisibility: 'followers' });
  await requestFollow(follower, followee);
  return { follower, followee };
}

it('emails a request that is unread after an hour', async () => {
  const { followee } = await createRequest();

  await server.advanceClock(HOUR_MS);

  expect(listSentMessages(server, followee.email)).toMatchObject([
    { subject: 'Rui Costa asked to follow you' },
  ]);
});

it('does not email a request that was approved', async () => {
  const { follower, followee } = await createRequest();
  await server.fetchBody(followee, 'put', `/me/followers/${follower.id}`);

  await server.advanceClock(HOUR_MS);

  expect(listSentMessages(server, followee.email)).toEqual([]);
});

it('removes the notification of a withdrawn request', async () => {
  const { follower, followee } = await createRequest();

  await server.fetchBody(follower, 'delete', `/users/${followee.id}/follow`);

  expect(await listNotifications(server, followee)).toEqual([]);
});

it('notifies once of a repeated request that is still open', async () => {
  const { follower, followee } = await createRequest();

  await requestFollow(follower, followee);

  expect(await listNotifications(server, followee)).toHaveLength(1);
});

it('notifies of a new request after a declined one', async () => {
  const { follower, followee } = await createRequest();
  await server.fetchBody(followee, 'post', '/notifications/read', {});
  await server.fetchBody(followee, 'delete', `/me/followers/${follower.id}`);

  await requestFollow(follower, followee);

  expect(await listNotifications(server, followee)).toMatchObject([
    { type: 'followRequested', isRead: false },
  ]);
});

it('notifies of the approval of a second request', async () => {
  const { follower, followee } = await createRequest();
  await followUser(server, follower, followee);
  await server.fetchBody(follower, 'delete', `/users/${followee.id}/follow`);

  await followUser(server, follower, followee);

  expect(await listNotifications(server, follower, 'followApproved')).toHaveLength(2);
});
