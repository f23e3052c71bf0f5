import { AcceptInvitationButton } from '../../components/matches';
import { Header, EmptyState, IconButton, PagedList, Screen } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useOpenPath } from '../../hooks/useAppContext';
import { useActiveMatches } from '../../hooks/useMatches';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import type { InboxNotification } from '../../models/notification.model';
import { spacing } from '../../theme';
import { NotificationRow } from './components/NotificationRow';

export function NotificationsScreen() {
  const notifications = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const openPath = useOpenPath();
  const { userId } = useAccount();
  const pendingMatches = useActiveMatches('actionRequired').data?.items;

  const renderAction = ({ type, path }: InboxNotification) => {
    if (type !== 'matchInvited') return null;
    const match = pendingMatches?.find(({ id }) => path === `/matches/${id}`);
    return match?.hasInvitationFor(userId) && <AcceptInvitationButton key={match.id} match={match} />;
  };

  const openNotification = ({ id, isRead, path }: InboxNotification) => {
    if (!isRead) markRead.mutate([id]);
    openPath(path);
  };

  return (
    <Screen
      header={
        <Header title="Notifications">
          {unreadCount > 0 && (
            <IconButton
              icon="checkmark-done"
              label="Mark all as read"
              onPress={() => markRead.mutate(undefined)}
            />
          )}
        </Header>
      }
    >
      <PagedList
        query={notifications}
        gap={spacing.xs}
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            action={renderAction(notification)}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications"
            title="All quiet"
            message="Invitations, results and rank changes land here."
            action={{
              label: 'Find a challenge',
              icon: 'trophy-outline',
              onPress: () => openPath('/compete/challenges'),
            }}
          />
        }
      />
    </Screen>
  );
}
