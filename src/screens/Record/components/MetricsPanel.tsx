import {
  type ActivitySport,
  formatDuration,
  formatKilometres,
  formatPace,
  formatSpeed,
  type TrackMetrics,
} from '@outdo/domain';
import { useWindowDimensions } from 'react-native';
import { Column, Row, Stat } from '../../../components/ui';
import { colors, spacing } from '../../../theme';

/** The width of one character of the distance and of the time, at the default text size. */
const DISTANCE_CHARACTER_WIDTH = 34;
const TIME_CHARACTER_WIDTH = 18;
/** The panel's gutters, the unit and the space between the two numerals. */
const RESERVED_WIDTH = 80;
const MAX_NUMERAL_SCALE = 1.2;

interface MetricsPanelProps {
  sport: ActivitySport;
  metrics: Pick<TrackMetrics, 'distanceM' | 'avgPaceSPerKm' | 'avgSpeedMps' | 'elevGainM'>;
  timerS: number;
  currentSpeedMps: number;
  isDimmed: boolean;
}

export function MetricsPanel({ sport, metrics, timerS, currentSpeedMps, isDimmed }: MetricsPanelProps) {
  const { width, fontScale } = useWindowDimensions();
  const color = isDimmed ? colors.textSecondary : colors.text;
  const distance = formatKilometres(metrics.distanceM, 2);
  const time = formatDuration(timerS);
  const numeralsWidth = distance.length * DISTANCE_CHARACTER_WIDTH + time.length * TIME_CHARACTER_WIDTH;
  const fitsLargeNumerals = numeralsWidth * Math.min(fontScale, MAX_NUMERAL_SCALE) + RESERVED_WIDTH <= width;

  return (
    <Column gap={spacing.md} testID="live-metrics">
      <Row justify="space-between" align="flex-end" gap={spacing.md} isWrapping>
        <Stat
          variant={fitsLargeNumerals ? 'liveMetric' : 'hero'}
          value={distance}
          unit="km"
          label="Distance"
          color={color}
        />
        <Stat
          variant={fitsLargeNumerals ? 'hero' : 'title'}
          value={time}
          label="Time"
          align="right"
          color={color}
        />
      </Row>
      <Row justify="space-between" gap={spacing.sm}>
        {sport === 'run' ? (
          <Stat value={formatPace(metrics.avgPaceSPerKm)} unit="/km" label="Pace" color={color} />
        ) : (
          <Stat value={formatSpeed(metrics.avgSpeedMps)} unit="km/h" label="Average" color={color} />
        )}
        <Stat value={formatSpeed(currentSpeedMps)} unit="km/h" label="Speed" align="center" color={color} />
        <Stat value={Math.round(metrics.elevGainM ?? 0)} unit="m" label="Climb" align="right" color={color} />
      </Row>
    </Column>
  );
}
