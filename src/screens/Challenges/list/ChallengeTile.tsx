import { describeParticipants, describeTiming } from '../../../components/challenges/challengeText';
import { useOpenChallenge } from '../../../components/challenges/useOpenChallenge';
import { AvatarStack, Card, CoverArt, Row, Spacer, SportIcon, Text } from '../../../components/ui';
import type { Challenge } from '../../../models/challenge.model';
import { spacing } from '../../../theme';

/** A public challenge, at half the screen's width. */
export function ChallengeTile({ challenge }: { challenge: Challenge }) {
  const openChallenge = useOpenChallenge();
  return (
    <Card
      padding={spacing.md}
      gap={2}
      style={{ flex: 1, minHeight: 150 }}
      onPress={() => openChallenge(challenge.id)}
    >
      <CoverArt sport={challenge.sport} />
      <SportIcon sport={challenge.sport} size={26} />
      <Spacer style={{ minHeight: spacing.lg }} />
      <Text variant="cardTitleSmall" numberOfLines={2}>
        {challenge.title}
      </Text>
      <Text variant="secondary">{describeTiming(challenge)}</Text>
      <Row gap={6} isWrapping style={{ paddingTop: spacing.xs }}>
        <AvatarStack users={challenge.leaders} size={22} />
        <Text variant="secondary">{describeParticipants(challenge)}</Text>
      </Row>
    </Card>
  );
}
