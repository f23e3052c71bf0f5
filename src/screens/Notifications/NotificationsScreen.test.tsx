import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMatch, buildMatchTeam, MATCH_ID } from '../../../test/builders/matches';
import { buildNotification } from '../../../test/builders/notifications';
import { buildPage } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderApp, renderScreen } from '../../../test/renderApp';

async function openFirstNotification() {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/notifications', () => buildPage([buildNotification()]))
    .handle('post', '/notifications/read', () => undefined);
  await renderScreen(device, 'Notifications');
  await pressControl(/Rui Costa asked to follow you/);
  return device;
}

it("opens the screen of a notification's path", async () => {
  await openFirstNotification();

  expect(await screen.findByRole('heading', { name: 'Follow requests' })).toBeOnTheScreen();
});

it('marks an opened notification as read', async () => {
  const { server } = await openFirstNotification();

  await waitFor(() =>
    expect(server.listRequests('post', '/notifications/read')[0]?.body).toEqual({ ids: ['notification-1'] }),
  );
});

async function renderInvitation({ hasAccepted }: { hasAccepted: boolean }) {
  const device = await createSignedInDevice();
  const match = buildMatch({
    teams: [buildMatchTeam(['Rui Costa']), buildMatchTeam(['Maya Lopes'], { hasAccepted })],
  });
  const notification = buildNotification({
    category: 'match',
    type: 'matchInvited',
    path: `/matches/${MATCH_ID}`,
  });
  device.server
    .handle('get', '/notifications', () => buildPage([notification]))
    .handle('get', '/matches', () => buildPage([match]))
    .handle('post', '/matches/{id}/accept', () => match);
  await renderScreen(device, 'Notifications');
  await screen.findByText(notification.title);
  return device;
}

it('accepts a match invitation from its row', async () => {
  const { server } = await renderInvitation({ hasAccepted: false });

  await pressControl('Accept');

  await waitFor(() => expect(server.listRequests('post', '/matches/{id}/accept')).toHaveLength(1));
});

it('offers no button for an invitation that was accepted', async () => {
  await renderInvitation({ hasAccepted: true });

  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('updates the unread count when the socket delivers a notification', async () => {
  const device = await createSignedInDevice();
  await renderApp(device);
  await screen.findByRole('button', { name: 'Notifications' });
  device.server.handle('get', '/notifications/unread', () => ({ unreadCount: 1 }));

  act(() => device.server.socket.receiveEvent('notification:new', buildNotification()));

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('shows a scripted push as a toast', async () => {
  const device = await createSignedInDevice();
  await renderApp(device);
  await screen.findByRole('tab', { name: 'Feed' });

  act(() => device.gateways.scriptedPush.emitMessage(buildNotification({ title: 'Rui challenged you' })));

  expect(await screen.findByText('Rui challenged you')).toBeOnTheScreen();
});
