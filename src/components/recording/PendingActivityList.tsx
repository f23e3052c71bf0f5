import type { ActivitySport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { usePendingActivities } from '../../hooks/useUploadQueue';
import { spacing } from '../../theme';
import { ActivityRow } from '../activities/ActivityRow';
import { Column, Pill } from '../ui';
import { SYNC_PILLS } from './syncStatus';

/** The athlete's unsent activities, for the top of their own list. It renders nothing without any. */
export function PendingActivityList({ sport }: { sport?: ActivitySport }) {
  const navigation = useNavigation();
  const activities = usePendingActivities().filter((activity) => !sport || activity.sport === sport);
  if (activities.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      {activities.map((activity) => (
        <ActivityRow
          key={activity.id}
          activity={{ ...activity, ...activity.metrics, startedAt: new Date(activity.startTimeMs) }}
          status={<Pill {...SYNC_PILLS[activity.syncState]} />}
          onPress={() => navigation.navigate('PendingActivity', { activityId: activity.id })}
        />
      ))}
    </Column>
  );
}
