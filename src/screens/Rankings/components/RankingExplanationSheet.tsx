import { MATCH_RESULT_POINTS, MATCH_RESULTS, SPORT_CATALOGUE } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { RESULT_COLORS } from '../../../components/opponents';
import { Button, Card, Column, ListRow, Row, Sheet, Stat } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useOpponentSearch } from '../../../hooks/useOpponentSearch';
import { colors, spacing } from '../../../theme';

export function RankingExplanationSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { sport } = useOpponentSearch();

  const openRating = () => {
    onClose();
    navigation.navigate('RatingHistory', { userId, sport });
  };

  return (
    <Sheet isOpen title="How rankings work" onClose={onClose}>
      <Row gap={spacing.sm}>
        {MATCH_RESULTS.map((result) => (
          <Card key={result} padding={spacing.md} style={{ flex: 1, backgroundColor: colors.surfaceRaised }}>
            <Stat
              value={MATCH_RESULT_POINTS[result]}
              unit={MATCH_RESULT_POINTS[result] === 1 ? 'pt' : 'pts'}
              label={result}
              variant="title"
              color={RESULT_COLORS[result]}
              align="center"
            />
          </Card>
        ))}
      </Row>
      <Column>
        <ListRow
          icon="checkmark-done-outline"
          title="Confirmed competitive matches"
          subtitle="Friendlies give no points, and neither does a result against someone who never took part."
        />
        <ListRow
          icon="calendar-outline"
          title="One city, one calendar year"
          subtitle="Points go to your home city on the day you play. Equal points share a rank."
        />
        <ListRow
          icon="map-outline"
          title="Run and ride also rank by distance"
          subtitle="Only public activities count. Make one private and it leaves the ranking."
        />
      </Column>
      <Button
        label={`See your ${SPORT_CATALOGUE[sport].label.toLowerCase()} rating`}
        icon="pulse-outline"
        variant="secondary"
        onPress={openRating}
      />
    </Sheet>
  );
}
