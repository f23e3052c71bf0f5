import type { ActivitySport } from '@outdo/domain';
import { useState } from 'react';
import { ActivityRow, SportFilter } from '../../components/activities';
import { PendingActivityList } from '../../components/recording/PendingActivityList';
import {
  CardsSkeleton,
  Column,
  EmptyState,
  Gutter,
  Header,
  PagedList,
  Screen,
  Text,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useActivityList } from '../../hooks/useActivities';
import { usePendingActivities } from '../../hooks/useUploadQueue';
import type { ActivitySummary } from '../../models/activity.model';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { toDateTime } from '../../utils/dates';

const formatMonth = (activity?: ActivitySummary) =>
  activity && toDateTime(activity.startedAt).toFormat('LLLL yyyy');

export function ActivityListScreen({ route, navigation }: ScreenProps<'ActivityList'>) {
  const { userId: viewerId } = useAccount();
  const userId = route.params?.userId ?? viewerId;
  const isOwn = userId === viewerId;
  const [sport, setSport] = useState<ActivitySport>();
  const activities = useActivityList(userId, sport);
  const hasPendingActivity = usePendingActivities().some(
    (pending) => isOwn && (!sport || pending.sport === sport),
  );
  const pluralNoun = sport ? `${sport}s` : 'activities';

  const renderRow = (activity: ActivitySummary, index: number) => {
    const month = formatMonth(activity);
    return (
      <Column gap={spacing.sm}>
        {month !== formatMonth(activities.data?.items[index - 1]) && (
          <Text variant="label" role="heading" style={{ paddingTop: spacing.sm }}>
            {month}
          </Text>
        )}
        <ActivityRow
          activity={activity}
          onPress={() => navigation.push('ActivityDetail', { activityId: activity.id })}
        />
      </Column>
    );
  };

  const empty = isOwn ? (
    <EmptyState
      icon="map-outline"
      sports={sport ? [sport] : ['run', 'ride']}
      title={`No ${pluralNoun} yet`}
      message="Record one to see your route, splits and best efforts here."
      action={{
        label: `Record a ${sport ?? 'run'}`,
        onPress: () => navigation.navigate('Record', { sport }),
      }}
    />
  ) : (
    <EmptyState
      icon="eye-off-outline"
      title={`No ${pluralNoun} to show`}
      message="This athlete hasn't shared any with you."
      action={{ label: 'View profile', onPress: () => navigation.popTo('AthleteProfile', { userId }) }}
    />
  );

  return (
    <Screen header={<Header title={isOwn ? 'Your activities' : 'Activities'} />}>
      <Gutter>
        <SportFilter sport={sport} onChange={setSport} />
      </Gutter>
      <PagedList
        query={activities}
        gap={spacing.sm}
        getKey={(activity) => activity.id}
        renderItem={renderRow}
        header={isOwn ? <PendingActivityList sport={sport} /> : undefined}
        skeleton={<CardsSkeleton heights={[98, 98, 98, 98, 98]} />}
        empty={!hasPendingActivity && empty}
      />
    </Screen>
  );
}
