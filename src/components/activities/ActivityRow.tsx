import {
  type ActivityExclusionReason,
  type ActivitySport,
  type Coordinate,
  formatDuration,
  formatKilometres,
  type Visibility,
} from '@outdo/domain';
import { type ReactNode, useMemo } from 'react';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors, spacing } from '../../theme';
import { describeSpeed } from '../../utils/activityFormat';
import { formatDayAndTime } from '../../utils/dates';
import { VISIBILITY_OPTIONS } from '../profile/VisibilityPicker';
import { Card, Column, Pill, Row, SportIcon, Stat, Text } from '../ui';
import { RouteThumbnail } from './RouteThumbnail';

const EXCLUSION_LABELS: Record<ActivityExclusionReason, string> = {
  tooFast: 'Too fast to count',
  duplicate: 'Recorded twice',
};

/** An `ActivitySummary`, or the same fields of an activity that is not uploaded yet. */
interface ActivityRowData {
  sport: ActivitySport;
  title: string;
  visibility: Visibility;
  source: 'phone' | 'watch';
  startedAt: Date;
  distanceM: number;
  movingS: number;
  avgSpeedMps: number;
  routes: Coordinate[][];
  exclusionReason?: ActivityExclusionReason | null;
}

interface ActivityRowProps {
  activity: ActivityRowData;
  /** A pill under the metrics, such as the sync state. */
  status?: ReactNode;
  onPress?: () => void;
}

export function ActivityRow({ activity, status, onPress }: ActivityRowProps) {
  const { sport, visibility, exclusionReason } = activity;
  const routes = useMemo(() => activity.routes, [activity]);
  const isNarrow = useIsNarrowWindow();
  const numeralVariant = isNarrow ? 'numeral' : 'cardTitleSmall';
  const speed = describeSpeed(sport, activity.avgSpeedMps);
  const { icon: visibilityIcon, title: visibilityTitle } = VISIBILITY_OPTIONS[visibility];
  return (
    <Card padding={spacing.md} onPress={onPress}>
      <Row gap={spacing.md}>
        <RouteThumbnail sport={sport} routes={routes} />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {activity.title}
          </Text>
          <Row gap={spacing.xs}>
            <SportIcon sport={sport} size={14} />
            <Text variant="secondary" numberOfLines={1}>
              {formatDayAndTime(activity.startedAt)}
            </Text>
          </Row>
          <Row isWrapping style={{ columnGap: isNarrow ? spacing.sm : spacing.md }}>
            <Stat variant={numeralVariant} value={formatKilometres(activity.distanceM, 2)} unit="km" />
            <Stat variant={numeralVariant} value={formatDuration(activity.movingS)} />
            <Stat variant={numeralVariant} value={speed.value} unit={speed.unit} />
          </Row>
          <Row isWrapping gap={spacing.xs}>
            {status}
            {visibility !== 'public' && (
              <Pill label={visibilityTitle} icon={visibilityIcon} color={colors.textSecondary} />
            )}
            {activity.source === 'watch' && (
              <Pill label="Watch" icon="watch-outline" color={colors.textSecondary} />
            )}
            {exclusionReason && (
              <Pill label={EXCLUSION_LABELS[exclusionReason]} icon="alert-circle" color={colors.warning} />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
