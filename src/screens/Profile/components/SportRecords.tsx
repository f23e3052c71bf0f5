import { formatCount, SPORT_CATALOGUE } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, Icon, Row, Section, Stat, Text } from '../../../components/ui';
import { useRatings } from '../../../hooks/useRatings';
import { countMatches, type PersonalBest, type SportStatistics } from '../../../models/statistics.model';
import { colors, radii, spacing, sportThemes } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { createActivityFigures, createBestFigure } from '../statisticsFormat';
import { FigureRow } from './FigureRow';

/** A sport's personal bests, all-time totals and match record. */
export function SportRecords({ userId, statistics }: { userId: string; statistics: SportStatistics }) {
  const { sport, totals, personalBests } = statistics;
  const { label } = SPORT_CATALOGUE[sport];
  return (
    <>
      {personalBests.length > 0 && (
        <Section title={`${label} personal bests`}>
          <Row isWrapping gap={10} align="stretch">
            {personalBests.map((best) => (
              <PersonalBestTile key={`${best.kind}${best.distanceM}`} best={best} />
            ))}
          </Row>
        </Section>
      )}
      {totals.activityCount > 0 && (
        <Section title="All time">
          <Card>
            <FigureRow figures={createActivityFigures(totals, formatCount(totals.activityCount, label))} />
          </Card>
        </Section>
      )}
      {countMatches(totals) > 0 && <MatchRecord userId={userId} statistics={statistics} />}
    </>
  );
}

function PersonalBestTile({ best }: { best: PersonalBest }) {
  const navigation = useNavigation();
  const { label, value, unit } = createBestFigure(best);
  return (
    <Card
      padding={14}
      gap={2}
      style={{ flexBasis: '40%', flexGrow: 1 }}
      onPress={() =>
        navigation.dispatch(StackActions.push('ActivityDetail', { activityId: best.activityId }))
      }
    >
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Icon name="medal-outline" size={16} color={colors.gold} />
      </Row>
      <Stat value={value} unit={unit} />
      <Text variant="secondary">{formatDate(new Date(best.startedAt))}</Text>
    </Card>
  );
}

function MatchRecord({
  userId,
  statistics: { sport, totals },
}: {
  userId: string;
  statistics: SportStatistics;
}) {
  const navigation = useNavigation();
  const rating = useRatings(userId).data?.items.find((candidate) => candidate.sport === sport);
  const shares = [
    { count: totals.winCount, color: sportThemes[sport].color },
    { count: totals.drawCount, color: colors.textSecondary },
    { count: totals.lossCount, color: colors.surfaceSelected },
  ].filter(({ count }) => count > 0);
  return (
    <Section title={`${SPORT_CATALOGUE[sport].label} match record`}>
      <Card gap={spacing.md}>
        <FigureRow
          figures={[
            { value: totals.winCount, label: 'Won' },
            ...(totals.drawCount > 0 ? [{ value: totals.drawCount, label: 'Drawn' }] : []),
            { value: totals.lossCount, label: 'Lost' },
            {
              value: Math.round((100 * totals.winCount) / countMatches(totals)),
              unit: '%',
              label: 'Win rate',
            },
          ]}
        />
        <Row gap={3}>
          {shares.map(({ count, color }) => (
            <View
              key={color}
              style={{ flex: count, height: 8, borderRadius: radii.full, backgroundColor: color }}
            />
          ))}
        </Row>
        {rating && rating.matchCount > 0 && (
          <Button
            label="Rating history"
            icon="trending-up"
            variant="secondary"
            isSmall
            onPress={() => navigation.dispatch(StackActions.push('RatingHistory', { userId, sport }))}
          />
        )}
      </Card>
    </Section>
  );
}
