import { act, screen, waitFor } from '@testing-library/react-native';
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
