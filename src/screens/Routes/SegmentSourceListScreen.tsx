import { ActivityRow } from '../../components/activities';
import { CardsSkeleton, EmptyState, Gutter, Header, PagedList, Screen, Text } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useActivityList } from '../../hooks/useActivities';
import type { ScreenProps } from '../../routes';
import { colors, spacing } from '../../theme';

/** Picks the own activity that a new segment is cut from. */
export function SegmentSourceListScreen({ navigation }: ScreenProps<'SegmentSourceList'>) {
  const activities = useActivityList(useAccount().userId);
  return (
    <Screen header={<Header title="Create a route" />}>
      {activities.data?.items.length !== 0 && (
        <Gutter>
          <Text color={colors.textSecondary}>Pick the run or ride to cut it from.</Text>
        </Gutter>
      )}
      <PagedList
        query={activities}
        gap={spacing.sm}
        getKey={(activity) => activity.id}
        renderItem={(activity) => (
          <ActivityRow
            activity={activity}
            onPress={() => navigation.navigate('SegmentForm', { activityId: activity.id })}
          />
        )}
        skeleton={<CardsSkeleton heights={[98, 98, 98, 98]} />}
        empty={
          <EmptyState
            icon="cut-outline"
            sports={['run', 'ride']}
            title="Record it first"
            message="A route is a stretch of one of your own runs or rides."
            action={{ label: 'Start recording', onPress: () => navigation.navigate('Record') }}
          />
        }
      />
    </Screen>
  );
}
