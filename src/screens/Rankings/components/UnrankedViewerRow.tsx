import { isActivitySport, type RankingMetric, type Sport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Card, Column, Icon, Row, Text } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { colors, spacing } from '../../../theme';

/** Takes the pinned row's position for an athlete without an entry, and leads to the way in. */
export function UnrankedViewerRow({ metric, sport }: { metric: RankingMetric; sport: Sport }) {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const handlePress = () =>
    metric === 'points'
      ? navigation.navigate('Tabs', { screen: 'Compete', params: { section: 'opponents' } })
      : navigation.navigate('Record', isActivitySport(sport) ? { sport } : undefined);
  return (
    <Card
      onPress={handlePress}
      padding={spacing.md}
      borderColor={colors.accent}
      style={{
        marginHorizontal: 10,
        marginTop: spacing.xs,
        marginBottom: spacing.md,
        backgroundColor: colors.accentSurface,
      }}
    >
      <Row gap={spacing.md}>
        <Avatar user={currentUser} size={38} />
        <Column flex={1}>
          <Text variant="bodyStrong">You're not ranked yet</Text>
          <Text variant="secondary" color={colors.text}>
            {metric === 'points' ? 'Find an opponent and play a match' : `Record a public ${sport} to get in`}
          </Text>
        </Column>
        <Icon name="chevron-forward" color={colors.accent} />
      </Row>
    </Card>
  );
}
