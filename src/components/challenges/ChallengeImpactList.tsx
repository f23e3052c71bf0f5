import { formatChallengeValue, formatDistance, formatOrdinal } from '@outdo/domain';
import { useChallengeImpacts } from '../../hooks/useChallenges';
import type { ChallengeImpact } from '../../models/challenge.model';
import { colors } from '../../theme';
import { Icon, ListCard, ListRow, Row, Section, Text } from '../ui';
import { describeGoalProgress, EXCLUSION_MESSAGES } from './challengeText';
import { SportTile } from './SportTile';
import { useOpenChallenge } from './useOpenChallenge';

export function ChallengeImpactList({ kind, sourceId }: { kind: 'activity' | 'match'; sourceId: string }) {
  const openChallenge = useOpenChallenge();
  const impacts = useChallengeImpacts(kind, sourceId).data?.items ?? [];
  if (impacts.length === 0) return null;
  return (
    <Section title="Your challenges">
      <ListCard>
        {impacts.map((impact) => (
          <ListRow
            key={impact.challenge.id}
            leading={<SportTile sport={impact.challenge.sport} />}
            title={impact.challenge.title}
            subtitle={describeImpact(impact)}
            onPress={() => openChallenge(impact.challenge.id)}
            trailing={impact.value === null ? undefined : <RankMovement impact={impact} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function RankMovement({ impact: { challenge, rankBefore, rankAfter } }: { impact: ChallengeImpact }) {
  const rank = rankAfter ?? challenge.viewerEntry?.rank;
  if (!rank) return null;
  const hasImproved = rankBefore !== null && rank < rankBefore;
  return (
    <Row gap={2}>
      {hasImproved && <Icon name="caret-up" size={13} color={colors.success} />}
      <Text variant="cardTitleSmall" color={hasImproved ? colors.success : colors.text}>
        {hasImproved ? `${formatOrdinal(rankBefore)} to ${formatOrdinal(rank)}` : formatOrdinal(rank)}
      </Text>
    </Row>
  );
}

function describeImpact({ challenge, value, exclusionReason }: ChallengeImpact): string {
  const { type, goal, targetValue } = challenge;
  const entryValue = challenge.viewerEntry?.value ?? 0;
  const total =
    goal === null
      ? `${formatChallengeValue(type, entryValue)} in all`
      : describeGoalProgress(type, entryValue, goal);
  if (exclusionReason === 'unconfirmed') return `${total} · a win counts once confirmed`;
  if (exclusionReason) return EXCLUSION_MESSAGES[exclusionReason];

  const formattedValue = formatChallengeValue(type, value ?? 0);
  if (type !== 'bestTime') return `+${formattedValue} · ${total}`;
  const comparison =
    Math.round(value ?? 0) <= entryValue
      ? 'your best'
      : `your best is ${formatChallengeValue(type, entryValue)}`;
  return `${formatDistance(targetValue ?? 0)} in ${formattedValue} · ${comparison}`;
}
