import { useNavigation } from '@react-navigation/native';
import { useUnreadMessageCount } from '../../hooks/useMessages';
import { IconButton } from '../ui';

export function MessagesButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chatbubble-outline"
      label="Messages"
      unreadCount={useUnreadMessageCount()}
      onPress={() => navigation.navigate('ConversationList')}
    />
  );
}
