import { formatDistance, formatDuration, MIN_SEGMENT_DISTANCE_M } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { CardHeading } from '../../../components/activities';
import {
  Button,
  Card,
  Column,
  Icon,
  Pill,
  type QueryState,
  QueryView,
  RowsSkeleton,
  Text,
  Touchable,
} from '../../../components/ui';
import type { Activity } from '../../../models/activity.model';
import type { ActivityEffort } from '../../../models/segment.model';
import { colors, heights, spacing } from '../../../theme';
import { formatSportSpeed } from '../../../utils/activityFormat';

interface SegmentEffortsCardProps {
  activity: Activity;
  query: QueryState<{ items: ActivityEffort[] }>;
  isOwn: boolean;
}

export function SegmentEffortsCard({ activity, query, isOwn }: SegmentEffortsCardProps) {
  const navigation = useNavigation();
  const canCreateSegment = isOwn && activity.distanceM > MIN_SEGMENT_DISTANCE_M;
  if (!canCreateSegment && !query.data?.items.length) return null;

  const renderEffort = (effort: ActivityEffort) => (
    <Touchable
      key={effort.id}
      onPress={() => navigation.dispatch(StackActions.push('SegmentDetail', { segmentId: effort.segmentId }))}
      style={{
        minHeight: heights.row,
        paddingVertical: spacing.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
      }}
    >
      <Column flex={1} align="flex-start" gap={2}>
        <Text numberOfLines={2}>{effort.segmentName}</Text>
        <Text variant="secondary">
          {formatDistance(effort.distanceM)} ·{' '}
          {formatSportSpeed(activity.sport, effort.distanceM / effort.elapsedS)}
        </Text>
        {effort.isPersonalBest && <Pill label="Your best" icon="medal" color={colors.gold} />}
      </Column>
      <Text variant="cardTitleSmall">{formatDuration(effort.elapsedS)}</Text>
      <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
    </Touchable>
  );

  return (
    <Card gap={spacing.sm}>
      <CardHeading title="Routes on the way" />
      <QueryView query={query} isCompact skeleton={<RowsSkeleton rowCount={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <Column>{items.map(renderEffort)}</Column>
          ) : (
            <Text variant="secondary">
              None yet. Turn a stretch of this {activity.sport} into a route with its own leaderboard.
            </Text>
          )
        }
      </QueryView>
      {canCreateSegment && (
        <Button
          label="Create a route"
          icon="cut-outline"
          variant="secondary"
          isSmall
          onPress={() => navigation.navigate('SegmentForm', { activityId: activity.id })}
        />
      )}
    </Card>
  );
}
