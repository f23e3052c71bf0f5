import { type ActivitySport, type BestEffort, formatDistance, formatDuration } from '@outdo/domain';
import { spacing } from '../../theme';
import { formatSportSpeed } from '../../utils/activityFormat';
import { Card, Row, Text } from '../ui';
import { CardHeading } from './CardHeading';

const DISTANCE_NAMES: Record<number, string> = { 21_097.5: 'Half marathon', 42_195: 'Marathon' };

export function BestEffortsCard({ sport, bestEfforts }: { sport: ActivitySport; bestEfforts: BestEffort[] }) {
  if (bestEfforts.length === 0) return null;
  return (
    <Card gap={spacing.sm}>
      <CardHeading title="Best efforts" />
      {bestEfforts.map(({ distanceM, elapsedS }) => (
        <Row key={distanceM} gap={spacing.md}>
          <Text style={{ flex: 1 }}>{DISTANCE_NAMES[distanceM] ?? formatDistance(distanceM)}</Text>
          <Text variant="secondary">{formatSportSpeed(sport, elapsedS > 0 ? distanceM / elapsedS : 0)}</Text>
          <Text variant="cardTitleSmall" align="right" style={{ minWidth: 60 }}>
            {formatDuration(elapsedS)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
