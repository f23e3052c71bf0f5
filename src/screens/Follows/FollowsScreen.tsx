import { AthleteRow, FollowButton } from '../../components/athletes';
import {
  EmptyState,
  Gutter,
  Header,
  IconButton,
  PagedList,
  Row,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useOpenPath } from '../../hooks/useAppContext';
import { useFollowList, useRemoveFollower } from '../../hooks/useFollows';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useOpenAthlete } from '../../hooks/useOpenAthlete';
import { useAthleteProfile } from '../../hooks/useUsers';
import type { Athlete } from '../../models/user.model';
import type { ScreenProps } from '../../routes';
import { colors } from '../../theme';

const RELATION_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>) {
  const { userId, relation } = route.params;
  const isOwnList = userId === useAccount().userId;
  const profile = useAthleteProfile(userId).data;
  const athletes = useFollowList(userId, relation);
  const removeFollower = useRemoveFollower();
  const openAthlete = useOpenAthlete();
  const openPath = useOpenPath();
  const isNarrow = useIsNarrowWindow();
  const canRemoveFollowers = isOwnList && relation === 'followers';

  const renderActions = (athlete: Athlete) => (
    <Row>
      <FollowButton athlete={athlete} />
      {canRemoveFollowers && (
        <IconButton
          icon="close"
          variant="plain"
          color={colors.textSecondary}
          label={`Remove ${athlete.displayName}`}
          onPress={() => removeFollower(athlete)}
          style={{ marginRight: -12 }}
        />
      )}
    </Row>
  );

  const emptyState =
    profile && !profile.canViewRecords ? (
      <EmptyState
        icon="lock-closed"
        color={colors.textSecondary}
        title="This list is private"
        message={`${profile.firstName} doesn't share it with you.`}
      />
    ) : (
      <EmptyState
        icon="people"
        title={relation === 'followers' ? 'No followers yet' : 'Not following anyone yet'}
        message="Rivals are more fun when you can see them train."
        action={{
          label: 'Find athletes',
          icon: 'compass-outline',
          onPress: () => openPath('/discover/athletes'),
        }}
      />
    );

  return (
    <Screen header={<Header title={profile?.displayName} />}>
      <Gutter>
        <SegmentedControl
          options={RELATION_OPTIONS}
          value={relation}
          onChange={(value) => navigation.setParams({ relation: value })}
        />
      </Gutter>
      <PagedList
        query={athletes}
        getKey={({ id }) => id}
        empty={emptyState}
        renderItem={(athlete) => (
          <AthleteRow
            athlete={athlete}
            isCompact={isNarrow && canRemoveFollowers}
            onPress={() => openAthlete(athlete.id)}
            trailing={renderActions(athlete)}
          />
        )}
      />
    </Screen>
  );
}
