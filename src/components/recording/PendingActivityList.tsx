import { type ActivitySport, formatDuration, formatKilometres } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { usePendingActivities } from '../../hooks/useUploadQueue';
import type { QueuedActivity } from '../../store/uploadQueue.store';
import { colors, spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { Card, Column, Icon, Pill, Row, SportIcon, Text } from '../ui';
import { describeRefusal, SYNC_PILLS } from './syncStatus';

/** The athlete's unsent activities, for the top of their own list. It renders nothing without any. */
export function PendingActivityList({ sport }: { sport?: ActivitySport }) {
  const activities = usePendingActivities().filter((activity) => !sport || activity.sport === sport);
  if (activities.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      {activities.map((activity) => (
        <PendingActivityCard key={activity.id} activity={activity} />
      ))}
    </Column>
  );
}

function PendingActivityCard({ activity }: { activity: QueuedActivity }) {
  const navigation = useNavigation();
  const { distanceM, movingS } = activity.metrics;
  const facts = [
    formatDayAndTime(new Date(activity.startTimeMs)),
    `${formatKilometres(distanceM, 2)} km`,
    formatDuration(movingS),
  ];
  return (
    <Card padding={spacing.md} onPress={() => navigation.navigate('PendingActivity', { activityId: activity.id })}>
      <Row gap={spacing.md}>
        <SportIcon sport={activity.sport} size={28} />
        <Column flex={1} gap={spacing.xs} align="flex-start">
          <Text variant="bodyStrong" numberOfLines={1}>
            {activity.title}
          </Text>
          <Text variant="secondary">{facts.join(' · ')}</Text>
          <Pill {...SYNC_PILLS[activity.syncState]} />
          {activity.syncState === 'refused' && <Text variant="secondary">{describeRefusal(activity.refusal)}</Text>}
        </Column>
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
