import { useNavigation } from '@react-navigation/native';
import { MessagesButton } from '../../components/messages/MessagesButton';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { PostCard, PostsSkeleton } from '../../components/posts';
import { EmptyState, Logo, PagedList, Screen, TabHeader } from '../../components/ui';
import { useFeed } from '../../hooks/usePosts';
import { spacing } from '../../theme';
import { CreateMenu } from './components/CreateMenu';

export function FeedScreen() {
  const feed = useFeed();
  return (
    <Screen
      isTab
      header={
        <TabHeader title={<Logo />}>
          <CreateMenu />
          <NotificationsButton />
          <MessagesButton />
        </TabHeader>
      }
    >
      <PagedList
        query={feed}
        getKey={({ id }) => id}
        getItemType={({ attachmentType }) => attachmentType ?? 'none'}
        gap={spacing.md}
        renderItem={(post) => <PostCard post={post} />}
        skeleton={<PostsSkeleton />}
        empty={<EmptyFeed />}
      />
    </Screen>
  );
}

function EmptyFeed() {
  const navigation = useNavigation();
  return (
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
  );
}
