import { formatChallengeValue, formatOrdinal, isChallengeGoalReached } from '@outdo/domain';
import { splitChallengeValue, VALUE_LABELS } from '../../../components/challenges/challengeText';
import { ProgressBar, Row, Stat } from '../../../components/ui';
import type { Challenge } from '../../../models/challenge.model';
import { colors, spacing, sportThemes } from '../../../theme';

/** The viewer's value and rank, over the progress to the goal. */
export function StandingSummary({ challenge }: { challenge: Challenge }) {
  const { type, goal, sport, participantCount } = challenge;
  const { value = null, rank } = challenge.viewerEntry ?? {};
  const stat = splitChallengeValue(type, value);
  return (
    <>
      <Row justify="space-between" gap={spacing.md}>
        <Stat
          value={stat.value}
          unit={goal === null ? stat.unit : `/ ${formatChallengeValue(type, goal)}`}
          label={VALUE_LABELS[type]}
        />
        <Stat
          value={rank ? formatOrdinal(rank) : '–'}
          unit={`of ${participantCount}`}
          label="Your rank"
          align="right"
        />
      </Row>
      {goal !== null && (
        <ProgressBar
          fraction={(value ?? 0) / goal}
          label="Progress to the goal"
          color={isChallengeGoalReached(challenge, value) ? colors.success : sportThemes[sport].color}
        />
      )}
    </>
  );
}
