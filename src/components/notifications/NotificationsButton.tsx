import { useNavigation } from '@react-navigation/native';
import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { IconButton } from '../ui';

export function NotificationsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      unreadCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
