import { StackActions, useNavigation } from '@react-navigation/native';
import { ActivityRow } from '../../../components/activities';
import { MatchRow } from '../../../components/matches';
import { PostCard } from '../../../components/posts';
import { PendingActivityList } from '../../../components/recording/PendingActivityList';
import { CardsSkeleton, Column, EmptyState, type IconName, PagedList } from '../../../components/ui';
import { useActivityList } from '../../../hooks/useActivities';
import { useMatchHistory } from '../../../hooks/useMatches';
import { useUserPosts } from '../../../hooks/usePosts';
import { usePendingActivities } from '../../../hooks/useUploadQueue';
import { colors, spacing } from '../../../theme';
import { HiddenRecords } from './HiddenRecords';
import type { ProfileTabProps } from './ProfileTabProps';

const getId = ({ id }: { id: string }) => id;

export function ActivitiesTab({ header, ...profile }: ProfileTabProps) {
  const navigation = useNavigation();
  const hasPendingActivities = usePendingActivities().length > 0 && profile.isOwn;
  return (
    <PagedList
      query={useActivityList(profile.athlete.id)}
      getKey={getId}
      gap={spacing.sm}
      header={
        <>
          {header}
          {hasPendingActivities && (
            <Column style={{ paddingBottom: spacing.sm }}>
              <PendingActivityList />
            </Column>
          )}
        </>
      }
      renderItem={(activity) => (
        <ActivityRow
          activity={activity}
          onPress={() =>
            navigation.dispatch(StackActions.push('ActivityDetail', { activityId: activity.id }))
          }
        />
      )}
      skeleton={<CardsSkeleton heights={[100, 100, 100]} />}
      empty={
        !hasPendingActivities && (
          <EmptyRecords
            {...profile}
            icon="map"
            noun="activities"
            ownMessage="Your runs and rides are listed here."
            ownAction={{ label: 'Record an activity', onPress: () => navigation.navigate('Record') }}
          />
        )
      }
    />
  );
}

export function ResultsTab({ header, ...profile }: ProfileTabProps) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useMatchHistory(profile.athlete.id)}
      getKey={getId}
      header={header}
      renderItem={(match) => <MatchRow match={match} userId={profile.athlete.id} />}
      empty={
        <EmptyRecords
          {...profile}
          icon="trophy"
          noun="results"
          ownMessage="Play a match, and its score is kept here."
          ownAction={{
            label: 'Find an opponent',
            onPress: () =>
              navigation.dispatch(
                StackActions.popTo('Tabs', { screen: 'Compete', params: { section: 'opponents' } }),
              ),
          }}
        />
      }
    />
  );
}

export function PostsTab({ header, ...profile }: ProfileTabProps) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useUserPosts(profile.athlete.id)}
      getKey={getId}
      gap={spacing.md}
      header={header}
      renderItem={(post) => <PostCard post={post} />}
      skeleton={<CardsSkeleton heights={[260, 160]} />}
      empty={
        <EmptyRecords
          {...profile}
          icon="images"
          noun="posts"
          ownMessage="Share a photo, a run or a result."
          ownAction={{ label: 'Write a post', onPress: () => navigation.navigate('PostComposer') }}
        />
      }
    />
  );
}

interface EmptyRecordsProps extends Omit<ProfileTabProps, 'header'> {
  icon: IconName;
  noun: string;
  ownMessage: string;
  ownAction: { label: string; onPress: () => void };
}

function EmptyRecords({ athlete, isOwn, icon, noun, ownMessage, ownAction }: EmptyRecordsProps) {
  if (isOwn)
    return (
      <EmptyState isCompact icon={icon} title={`No ${noun} yet`} message={ownMessage} action={ownAction} />
    );
  if (!athlete.canViewRecords) return <HiddenRecords athlete={athlete} />;
  return (
    <EmptyState
      isCompact
      icon={icon}
      color={colors.textSecondary}
      title={`No ${noun} to show`}
      message={`${athlete.firstName} hasn't shared any with you yet.`}
    />
  );
}
