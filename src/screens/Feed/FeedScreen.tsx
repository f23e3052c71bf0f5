import { useNavigation } from '@react-navigation/native';
import { MessagesButton } from '../../components/messages/MessagesButton';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { EmptyState, Logo, Screen, TabHeader } from '../../components/ui';

export function FeedScreen() {
  const navigation = useNavigation();
  return (
    <Screen
      isTab
      header={
        <TabHeader title={<Logo />}>
          <NotificationsButton />
          <MessagesButton />
        </TabHeader>
      }
    >
      <EmptyState
        icon="people"
        sports={['tennis', 'ride', 'football']}
        title="Follow athletes to see posts"
        message="Their runs and results show up here."
        action={{
          label: 'Discover',
          icon: 'compass-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover', params: { section: 'athletes' } }),
        }}
      />
    </Screen>
  );
}
