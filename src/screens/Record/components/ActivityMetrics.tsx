import {
  type ActivitySport,
  formatDuration,
  formatKilometres,
  formatPace,
  formatSpeed,
  type TrackMetrics,
} from '@outdo/domain';
import { Row, Stat } from '../../../components/ui';
import { spacing } from '../../../theme';

export function ActivityMetrics({ sport, metrics }: { sport: ActivitySport; metrics: TrackMetrics }) {
  return (
    <Row justify="space-between" gap={spacing.sm} isWrapping>
      <Stat value={formatKilometres(metrics.distanceM, 2)} unit="km" label="Distance" />
      <Stat value={formatDuration(metrics.movingS)} label="Time" />
      {sport === 'run' ? (
        <Stat value={formatPace(metrics.avgPaceSPerKm)} unit="/km" label="Pace" />
      ) : (
        <Stat value={formatSpeed(metrics.avgSpeedMps)} unit="km/h" label="Speed" />
      )}
    </Row>
  );
}
