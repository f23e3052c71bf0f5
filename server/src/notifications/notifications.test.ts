import { expect, it } from 'vitest';
import { listNotifications, listSentMessages } from '../../test/notifications';
import { connectSocket, waitForEvent } from '../../test/sockets';
import { useTestServer } from '../../test/test-server';
import { blockUser, buildEmail, createUser, signUp } from '../../test/users';
import { HOUR_MS } from '../common/clock';
import type { NewNotification } from './notifications.repository';

const server = useTestServer();

function sendInvitation(userId: string, overrides: Partial<NewNotification> = {}): Promise<void> {
  const notification = {
    userIds: [userId],
    category: 'challenge',
    type: 'challengeInvited',
    title: 'Rui challenged you',
    body: '<b>5 km</b>',
    path: '/challenges/1',
    isEmailedWhenUnread: true,
  } satisfies NewNotification;
  return server.app.context.database.runTransaction((transaction) =>
    server.app.modules.notifications.service.sendNotification(transaction, { ...notification, ...overrides }),
  );
}

it('counts a notification as unread until it is marked', async () => {
  const user = await createUser(server);
  await sendInvitation(user.id);
  await sendInvitation(user.id);
  const [notification] = await listNotifications(server, user);

  await server.fetchBody(user, 'post', '/notifications/read', { ids: [notification?.id] });

  expect(await server.fetchBody(user, 'get', '/notifications/unread')).toEqual({ unreadCount: 1 });
});

it("does not let an athlete mark another's notification", async () => {
  const user = await createUser(server);
  await sendInvitation(user.id);
  const [notification] = await listNotifications(server, user);

  await server.fetchBody(await createUser(server), 'post', '/notifications/read', {
    ids: [notification?.id],
  });

  expect(await listNotifications(server, user)).toMatchObject([{ isRead: false }]);
});

it('skips a recipient who blocked the actor', async () => {
  const [user, actor] = [await createUser(server), await createUser(server)];
  await blockUser(server, user, actor);

  await sendInvitation(user.id, { actorId: actor.id });

  expect(await listNotifications(server, user)).toEqual([]);
});

it('delivers to a socket on another server instance', async () => {
  const user = await createUser(server);
  const otherInstance = await server.startSecondInstance();
  const event = waitForEvent(await connectSocket(otherInstance, user), 'notification:new');

  await sendInvitation(user.id);

  expect(await event).toMatchObject({ title: 'Rui challenged you' });
  await otherInstance.app.close();
});

it('emails an invitation that is unread after an hour, as plain text', async () => {
  const user = await createUser(server);
  await sendInvitation(user.id);

  await server.advanceClock(HOUR_MS);

  expect(listSentMessages(server, user.email)).toEqual([
    { to: user.email, subject: 'Rui challenged you', text: expect.stringContaining('<b>5 km</b>') as string },
  ]);
});

it('does not email an invitation that was read', async () => {
  const user = await createUser(server);
  await sendInvitation(user.id);
  await server.fetchBody(user, 'post', '/notifications/read', {});

  await server.advanceClock(HOUR_MS);

  expect(listSentMessages(server, user.email)).toEqual([]);
});

it('does not email an athlete who switched reminders off', async () => {
  const user = await createUser(server, { isEmailReminderEnabled: false });
  await sendInvitation(user.id);

  await server.advanceClock(HOUR_MS);

  expect(listSentMessages(server, user.email)).toEqual([]);
});

it('does not email an unconfirmed address', async () => {
  const email = buildEmail();
  await sendInvitation((await signUp(server, email)).user.id);

  await server.advanceClock(HOUR_MS);

  expect(listSentMessages(server, email).map(({ subject }) => subject)).toEqual([
    'Confirm your email for Outdo',
  ]);
});
