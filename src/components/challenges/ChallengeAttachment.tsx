import { formatOrdinal, getChallengeGoal } from '@outdo/domain';
import type { ApiSchemas } from '../../services/api.types';
import { spacing, sportThemes } from '../../theme';
import { Card, Column, CoverArt, Pill, ProgressBar, Row, Stat, Text } from '../ui';
import {
  describeParticipants,
  describeTiming,
  formatDateRange,
  splitChallengeValue,
  TYPE_LABELS,
} from './challengeText';
import { useOpenChallenge } from './useOpenChallenge';

type SharedField =
  | 'id'
  | 'title'
  | 'sport'
  | 'type'
  | 'targetValue'
  | 'startDate'
  | 'endDate'
  | 'state'
  | 'isFinal'
  | 'participantCount';

interface ChallengeAttachmentProps {
  /** A post's attachment, or a challenge from `useMyChallenges` for a preview. */
  challenge: Pick<ApiSchemas['Challenge'], SharedField> & {
    startsAt: Date | string;
    endsAt: Date | string;
    authorEntry?: { rank: number; value: number } | null;
  };
  /** False for a preview, which does not open the challenge. */
  isPressable?: boolean;
}

export function ChallengeAttachment({ challenge, isPressable = true }: ChallengeAttachmentProps) {
  const openChallenge = useOpenChallenge();
  const { id, title, sport, type, authorEntry, participantCount } = challenge;
  const goal = getChallengeGoal(challenge);
  return (
    <Card gap={spacing.md} onPress={isPressable ? () => openChallenge(id) : undefined}>
      <CoverArt sport={sport} />
      <Row justify="space-between" gap={spacing.sm}>
        <Pill sport={sport} label={TYPE_LABELS[type]} />
        <Pill variant="dark" label={describeTiming(challenge)} />
      </Row>
      <Column style={{ paddingTop: spacing.sm }}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary">{`${formatDateRange(challenge)} · ${describeParticipants(challenge)}`}</Text>
      </Column>
      {authorEntry && (
        <Row justify="space-between" gap={spacing.md}>
          <Stat {...splitChallengeValue(type, authorEntry.value)} />
          <Stat value={formatOrdinal(authorEntry.rank)} unit={`of ${participantCount}`} align="right" />
        </Row>
      )}
      {authorEntry && goal !== null && (
        <ProgressBar
          fraction={authorEntry.value / goal}
          label="Progress to the goal"
          color={sportThemes[sport].color}
        />
      )}
    </Card>
  );
}
