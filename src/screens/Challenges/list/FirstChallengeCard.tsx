import { useNavigation } from '@react-navigation/native';
import { Button, Card, Column, CoverArt, Icon, Text } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { colors, spacing } from '../../../theme';

export function FirstChallengeCard() {
  const navigation = useNavigation();
  const { sports } = useCurrentUser();
  return (
    <Card gap={spacing.lg}>
      <CoverArt sport={sports[0]?.sport ?? 'run'} />
      <Icon name="trophy" size={32} color={colors.gold} />
      <Column gap={spacing.xs}>
        <Text variant="cardTitle" role="heading">
          Start your first challenge
        </Text>
        <Text color={colors.textSecondary}>
          Pick a goal and invite your friends. Every run, ride or win moves the leaderboard.
        </Text>
      </Column>
      <Button label="Create a challenge" icon="add" onPress={() => navigation.navigate('ChallengeForm')} />
    </Card>
  );
}
