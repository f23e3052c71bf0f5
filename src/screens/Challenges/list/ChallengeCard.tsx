import { describeChallengeTarget, formatOrdinal, getFirstName, isChallengeGoalReached } from '@outdo/domain';
import {
  describeParticipants,
  describeTiming,
  formatDateRange,
  formatGap,
  TYPE_LABELS,
} from '../../../components/challenges/challengeText';
import { useOpenChallenge } from '../../../components/challenges/useOpenChallenge';
import { AvatarStack, Card, CoverArt, Pill, Row, Text } from '../../../components/ui';
import type { Challenge } from '../../../models/challenge.model';
import { spacing } from '../../../theme';
import { StandingSummary } from './StandingSummary';

export function ChallengeCard({ challenge }: { challenge: Challenge }) {
  const openChallenge = useOpenChallenge();
  const hasStanding = challenge.isJoined && challenge.state !== 'upcoming';
  return (
    <Card gap={spacing.sm} onPress={() => openChallenge(challenge.id)}>
      <CoverArt sport={challenge.sport} />
      <Row justify="space-between" gap={spacing.sm}>
        <Pill sport={challenge.sport} label={TYPE_LABELS[challenge.type]} />
        <Pill variant="dark" label={describeTiming(challenge)} />
      </Row>
      <Text variant="cardTitle" numberOfLines={2} style={{ paddingTop: spacing.md }}>
        {challenge.title}
      </Text>
      {hasStanding ? (
        <>
          <StandingSummary challenge={challenge} />
          <Text variant="secondary">{describeStanding(challenge)}</Text>
        </>
      ) : (
        <Row gap={spacing.md} justify="space-between">
          <Text variant="secondary">
            {`${describeChallengeTarget(challenge)} · ${formatDateRange(challenge)}\n${describeParticipants(challenge)}`}
          </Text>
          <AvatarStack users={challenge.leaders} />
        </Row>
      )}
    </Card>
  );
}

function describeStanding(challenge: Challenge): string {
  const { viewerEntry, type, isFinal, isWinner, hasEnded } = challenge;
  if (isWinner) return `You won · ${formatDateRange(challenge)}`;
  if (!viewerEntry?.rank) return hasEnded ? 'Nothing of yours counted' : 'Nothing counted yet';
  const { nextRank, value } = viewerEntry;
  const goalText = isChallengeGoalReached(challenge, value) ? 'Goal reached · ' : '';
  if (isFinal) return `${goalText}${formatDateRange(challenge)}`;
  if (!nextRank) return `${goalText}Nobody is ahead of you`;
  const rivalText = nextRank.user ? `${getFirstName(nextRank.user.displayName)} in ` : '';
  return `${goalText}${formatGap(type, nextRank.gap)} behind ${rivalText}${formatOrdinal(nextRank.rank)}`;
}
