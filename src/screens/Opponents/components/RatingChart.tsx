import { formatCount } from '@outdo/domain';
import { useState } from 'react';
import { LineChart } from '../../../components/charts';
import { Column, Row, Text } from '../../../components/ui';
import type { RatingHistory } from '../../../models/rating.model';
import { spacing, sportThemes } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { describeRatedMatch } from './RatingChangeRow';

/** One step per match, so that a busy week is as readable as a quiet month. */
export function RatingChart({ history }: { history: RatingHistory }) {
  const { changes, ratingSeries, sport } = history;
  const [scrubbedX, setScrubbedX] = useState<number | null>(null);
  // Point 0 is the rating before the first change.
  const getChangeAt = (x: number) => changes[Math.max(0, Math.round(x) - 1)];
  const shownChange = getChangeAt(scrubbedX ?? changes.length);

  return (
    <Column gap={spacing.sm}>
      {shownChange && (
        <Row justify="space-between" gap={spacing.md}>
          <Text variant="secondary" numberOfLines={1}>
            {`${formatDate(shownChange.playedAt)} · ${describeRatedMatch(shownChange)}`}
          </Text>
          <Text variant="secondaryStrong" style={{ flexShrink: 0 }}>
            {`${shownChange.ratingBefore} → ${shownChange.ratingAfter}`}
          </Text>
        </Row>
      )}
      <LineChart
        label={`Rating from ${ratingSeries[0]} to ${history.rating} over ${formatCount(changes.length, 'match', 'matches')}`}
        height={170}
        series={[
          {
            points: ratingSeries.map((y, x) => ({ x, y })),
            color: sportThemes[sport].color,
            hasArea: true,
            hasEndDot: true,
          },
        ]}
        xTicks={[0, changes.length]}
        formatX={(x) => formatDate(getChangeAt(x)?.playedAt ?? new Date())}
        formatY={String}
        onScrub={setScrubbedX}
      />
    </Column>
  );
}
