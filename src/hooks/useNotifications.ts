import { InboxNotification } from '../models/notification.model';
import { createNotificationsService } from '../services/notifications.service';
import { useService } from './useAccount';
import { useApiMutation, useScreenQuery } from './useApi';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery(InboxNotification, {
    queryKey: ['notifications', 'list'],
    fetchPage: useService(createNotificationsService).listNotifications,
  });
}

export function useUnreadNotificationCount(): number {
  const { countUnread } = useService(createNotificationsService);
  return (
    useScreenQuery({ queryKey: ['notifications', 'unread'], queryFn: countUnread }).data?.unreadCount ?? 0
  );
}

export function useMarkNotificationsRead() {
  const { markRead } = useService(createNotificationsService);
  return useApiMutation({
    mutationFn: (ids: string[] | undefined) => markRead(ids),
    invalidatedKeys: [['notifications']],
  });
}
