import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useMemo } from 'react';
import { AppState } from 'react-native';
import { Observable, share } from 'rxjs';
import type { PushMessage } from '../../gateways/push.gateway';
import { useAccount, useService } from '../../hooks/useAccount';
import { useGateways, useOpenPath, useToast } from '../../hooks/useAppContext';
import { useMarkNotificationsRead } from '../../hooks/useNotifications';
import { PushMessagesContext } from '../../hooks/usePushMessage';
import { useSubscription } from '../../hooks/useSubscription';
import { createNotificationsService } from '../../services/notifications.service';

/** Receives notifications through the push gateway, and shows each as a toast or a system notification. */
export function NotificationsProvider({ children }: PropsWithChildren) {
  const gateways = useGateways();
  const { userId, socket } = useAccount();
  const notifications = useService(createNotificationsService);
  const markRead = useMarkNotificationsRead();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const openPath = useOpenPath();

  const message$ = useMemo(() => {
    const push = gateways.createPushGateway({
      notification$: socket.observeEvent('notification:new'),
      connect$: socket.connect$,
      listLatestNotifications: async () => (await notifications.listNotifications()).items,
    });
    return new Observable<PushMessage>((subscriber) => {
      subscriber.add(push.onMessage((message) => subscriber.next(message)));
      return push.register(userId);
    }).pipe(share());
  }, [gateways, socket, notifications, userId]);

  useSubscription(message$, (message) => {
    // A notification means that something changed on the server.
    void queryClient.invalidateQueries();
    if (AppState.currentState === 'background')
      return void gateways.localNotifications.showNotification(message);
    // A badge gets a celebration instead.
    if (message.category === 'badge') return;
    const openMessage = () => {
      markRead.mutate([message.id]);
      openPath(message.path);
    };
    showToast({ message: message.title, tone: 'info', action: { label: 'View', onPress: openMessage } });
  });

  return <PushMessagesContext value={message$}>{children}</PushMessagesContext>;
}
