import { useMatchRating } from '../../hooks/useRatings';
import { colors, spacing } from '../../theme';
import { ListRow, Row, Text } from '../ui';
import { getDifferenceColor } from './resultColors';

/** "Your rating 1520 → 1538", before and after the result counts. Renders nothing for an unrated match. */
export function MatchRatingRow({ matchId }: { matchId: string }) {
  const change = useMatchRating(matchId).data?.change;
  if (!change) return null;
  const { ratingBefore, ratingAfter } = change;
  return (
    <ListRow
      icon="pulse-outline"
      title="Your rating"
      trailing={
        <Row gap={spacing.sm} accessible role="group" aria-label={`From ${ratingBefore} to ${ratingAfter}`}>
          <Text variant="secondary" color={colors.textSecondary}>{`${ratingBefore} →`}</Text>
          <Text variant="section" color={getDifferenceColor(ratingAfter - ratingBefore)}>
            {ratingAfter}
          </Text>
        </Row>
      }
    />
  );
}
