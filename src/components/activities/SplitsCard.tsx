import { type ActivitySport, formatKilometres, type Split } from '@outdo/domain';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, withOpacity } from '../../theme';
import { describeSpeed, formatSportSpeed } from '../../utils/activityFormat';
import { Button, Card, Column, Row, Text } from '../ui';
import { CardHeading } from './CardHeading';

const FULL_SPLIT_M = 1000;
const COLLAPSED_SPLIT_COUNT = 12;
const MIN_BAR_RATIO = 0.12;

interface SplitsCardProps {
  sport: ActivitySport;
  splits: Split[];
  /** Set for another athlete's activity, whose splits leave out the route's ends. */
  isTrimmed?: boolean;
}

const getSpeed = ({ distanceM, movingS }: Split) => (movingS > 0 ? distanceM / movingS : 0);
const formatElevChange = (changeM: number) =>
  `${changeM < 0 ? '−' : changeM > 0 ? '+' : ''}${Math.abs(changeM)} m`;

export const SplitsCard = memo(function SplitsCard({ sport, splits, isTrimmed }: SplitsCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (splits.length === 0) return null;
  const maxSpeedMps = Math.max(...splits.map(getSpeed)) || 1;
  const bestSpeedMps = Math.max(
    ...splits.filter(({ distanceM }) => distanceM === FULL_SPLIT_M).map(getSpeed),
  );
  const bestIndex = splits.findIndex((split) => getSpeed(split) === bestSpeedMps);

  return (
    <Card gap={spacing.sm}>
      <CardHeading
        title="Splits"
        detail={isTrimmed ? 'Without start and finish' : sport === 'run' ? 'min/km' : 'km/h'}
      />
      <Column gap={6}>
        {splits.slice(0, isExpanded ? undefined : COLLAPSED_SPLIT_COUNT).map((split, index) => {
          const speedMps = getSpeed(split);
          const label =
            split.distanceM === FULL_SPLIT_M ? String(index + 1) : formatKilometres(split.distanceM);
          // Squaring makes a few seconds per kilometre visible.
          const barRatio = Math.max(MIN_BAR_RATIO, (speedMps / maxSpeedMps) ** 2);
          return (
            <Row
              key={index}
              gap={spacing.sm}
              accessible
              role="group"
              aria-label={`Kilometre ${index + 1}, ${formatSportSpeed(sport, speedMps)}`}
            >
              <Text variant="secondary" style={styles.index}>
                {label}
              </Text>
              <Text variant="numeral" style={styles.speed}>
                {describeSpeed(sport, speedMps).value}
              </Text>
              <View style={{ flex: 1 }}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${barRatio * 100}%`,
                      backgroundColor: withOpacity(colors.accent, index === bestIndex ? 1 : 0.4),
                    },
                  ]}
                />
              </View>
              {split.elevChangeM !== null && (
                <Text variant="secondary" align="right" style={styles.elevation}>
                  {formatElevChange(split.elevChangeM)}
                </Text>
              )}
            </Row>
          );
        })}
      </Column>
      {splits.length > COLLAPSED_SPLIT_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${splits.length} splits`}
          variant="text"
          isSmall
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  index: { minWidth: 27, flexShrink: 0 },
  speed: { minWidth: 40, flexShrink: 0 },
  bar: { height: 14, borderRadius: 5 },
  elevation: { minWidth: 54, flexShrink: 0 },
});
