import { type ActivitySport, formatDistance, getFirstName } from '@outdo/domain';
import { useMyChallenges } from '../../hooks/useChallenges';
import type { Challenge } from '../../models/challenge.model';
import { colors, spacing } from '../../theme';
import { Card, Icon, ProgressBar, Row, Text } from '../ui';
import { describeGoalProgress } from './challengeText';

interface LiveChallengeProgressProps {
  sport: ActivitySport;
  /** The distance of the recording so far. */
  distanceM: number;
}

/** Adds the recording to one active challenge of its sport, preferring one with a goal. */
export function LiveChallengeProgress({ sport, distanceM }: LiveChallengeProgressProps) {
  const challenges = (useMyChallenges().data?.items ?? []).filter(
    (candidate) =>
      candidate.state === 'active' && candidate.sport === sport && candidate.type !== 'matchWins',
  );
  const challenge = challenges.find(({ goal }) => goal !== null) ?? challenges[0];
  if (!challenge) return null;

  const { fraction, summary } = calculateProgress(challenge, distanceM);
  const rivalText = describeRival(challenge, distanceM);
  return (
    <Card padding={spacing.md} gap={spacing.sm}>
      <Row gap={spacing.sm}>
        <Icon name="trophy" size={15} color={colors.gold} />
        <Text variant="secondaryStrong" numberOfLines={1} style={{ flex: 1 }}>
          {challenge.title}
        </Text>
        <Text variant="secondary">{summary}</Text>
      </Row>
      {fraction !== null && <ProgressBar fraction={fraction} label={`Progress in ${challenge.title}`} />}
      {rivalText && <Text variant="secondary">{rivalText}</Text>}
    </Card>
  );
}

function calculateProgress({ type, targetValue, viewerEntry }: Challenge, distanceM: number) {
  const countedM = type === 'bestTime' ? distanceM : (viewerEntry?.value ?? 0) + distanceM;
  if (targetValue === null) return { fraction: null, summary: formatDistance(countedM) };
  return { fraction: countedM / targetValue, summary: describeGoalProgress(type, countedM, targetValue) };
}

function describeRival({ type, viewerEntry }: Challenge, distanceM: number): string | null {
  const nextRank = viewerEntry?.nextRank;
  if (type !== 'distanceTotal' || !nextRank?.user) return null;
  const name = getFirstName(nextRank.user.displayName);
  return distanceM > nextRank.gap
    ? `You've passed ${name}`
    : `${formatDistance(nextRank.gap - distanceM)} to pass ${name}`;
}
