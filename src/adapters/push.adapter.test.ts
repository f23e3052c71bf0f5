import { Subject } from 'rxjs';
import { buildNotification } from '../../test/builders/notifications';
import type { PushMessage } from '../gateways/push.gateway';
import { createSocketPushAdapter } from './push.adapter';

function registerAdapter() {
  const inbox: PushMessage[] = [];
  const source = {
    notification$: new Subject<PushMessage>(),
    connect$: new Subject<void>(),
    listLatestNotifications: () => Promise.resolve(inbox),
  };
  const adapter = createSocketPushAdapter(source);
  const deliveredIds: string[] = [];
  adapter.onMessage(({ id }) => deliveredIds.push(id));
  adapter.register('user-maya');
  const reconnectSocket = async () => {
    source.connect$.next();
    await jest.advanceTimersByTimeAsync(0);
  };
  return { source, inbox, deliveredIds, reconnectSocket };
}

it('delivers a notification that was sent while the socket was down', async () => {
  const { inbox, deliveredIds, reconnectSocket } = registerAdapter();
  inbox.push(buildNotification({ id: 'missed' }));

  await reconnectSocket();

  expect(deliveredIds).toEqual(['missed']);
});

it('does not repeat a delivered notification after a reconnectSocket', async () => {
  const { source, inbox, deliveredIds, reconnectSocket } = registerAdapter();
  const notification = buildNotification({ id: 'live' });
  inbox.push(notification);
  source.notification$.next(notification);

  await reconnectSocket();

  expect(deliveredIds).toEqual(['live']);
});

it('leaves notifications from before the registration to the inbox', async () => {
  const { inbox, deliveredIds, reconnectSocket } = registerAdapter();
  inbox.push(buildNotification({ createdAt: '2020-01-01T00:00:00.000Z' }));

  await reconnectSocket();

  expect(deliveredIds).toEqual([]);
});
