import { formatCount } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { AvatarStack, ListCard, ListRow } from '../../../components/ui';
import { useFollowRequests } from '../../../hooks/useFollows';

const MAX_AVATAR_COUNT = 3;

/** Renders nothing without an unanswered request. */
export function FollowRequestsCard() {
  const navigation = useNavigation();
  const { data, hasNextPage } = useFollowRequests();
  if (!data?.items.length) return null;
  return (
    <ListCard>
      <ListRow
        leading={<AvatarStack users={data.items.slice(0, MAX_AVATAR_COUNT)} />}
        title={
          hasNextPage
            ? `${data.items.length}+ follow requests`
            : formatCount(data.items.length, 'follow request')
        }
        onPress={() => navigation.navigate('FollowRequests')}
      />
    </ListCard>
  );
}
