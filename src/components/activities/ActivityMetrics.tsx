import {
  type ActivitySport,
  formatDuration,
  formatKilometres,
  formatSpeed,
  type TrackMetrics,
} from '@outdo/domain';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme';
import { describeSpeed } from '../../utils/activityFormat';
import { Card, Row, Stat } from '../ui';

type MainMetrics = Pick<TrackMetrics, 'distanceM' | 'movingS' | 'avgSpeedMps' | 'elevGainM'>;

interface ActivityMetricsProps {
  sport: ActivitySport;
  metrics: MainMetrics;
  /** Smaller numerals, for a card. */
  isCompact?: boolean;
}

/** Distance, moving time, pace or speed, and climb, in one row. */
export function ActivityMetrics({ sport, metrics, isCompact }: ActivityMetricsProps) {
  const isNarrow = useIsNarrowWindow();
  const variant = isCompact || isNarrow ? 'cardTitleSmall' : 'cardTitle';
  const hasClimb = metrics.elevGainM !== null;
  return (
    <Row justify="space-between" gap={spacing.sm} isWrapping>
      <Stat variant={variant} label="Distance" value={formatKilometres(metrics.distanceM, 2)} unit="km" />
      <Stat
        variant={variant}
        align={hasClimb ? 'left' : 'center'}
        label="Time"
        value={formatDuration(metrics.movingS)}
      />
      <Stat
        variant={variant}
        align={hasClimb ? 'left' : 'right'}
        {...describeSpeed(sport, metrics.avgSpeedMps)}
      />
      {metrics.elevGainM !== null && (
        <Stat variant={variant} label="Climb" value={Math.round(metrics.elevGainM)} unit="m" />
      )}
    </Row>
  );
}

interface ExtraMetricsCardProps {
  metrics: Pick<TrackMetrics, 'durationS' | 'avgSpeedMps' | 'maxSpeedMps' | 'avgHr'>;
  sport: ActivitySport;
}

/** The metrics that `ActivityMetrics` leaves out. */
export function ExtraMetricsCard({ sport, metrics }: ExtraMetricsCardProps) {
  return (
    <Card>
      <Row justify="space-between" gap={spacing.md} isWrapping>
        <Stat variant="cardTitleSmall" label="Elapsed" value={formatDuration(metrics.durationS)} />
        <Stat
          variant="cardTitleSmall"
          {...describeSpeed(sport === 'run' ? 'ride' : 'run', metrics.avgSpeedMps)}
        />
        <Stat
          variant="cardTitleSmall"
          label="Top speed"
          value={formatSpeed(metrics.maxSpeedMps)}
          unit="km/h"
        />
        {metrics.avgHr !== null && (
          <Stat variant="cardTitleSmall" label="Avg HR" value={metrics.avgHr} unit="bpm" />
        )}
      </Row>
    </Card>
  );
}
