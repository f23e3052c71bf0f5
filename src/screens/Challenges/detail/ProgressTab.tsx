import {
  calculateGoalPace,
  type ChallengeType,
  formatChallengeValue,
  isChallengeGoalReached,
} from '@outdo/domain';
import { Card, CardsSkeleton, Notice, QueryView } from '../../../components/ui';
import { useChallengeProgress } from '../../../hooks/useChallenges';
import type { Challenge } from '../../../models/challenge.model';
import { colors, spacing } from '../../../theme';
import { StandingSummary } from '../list/StandingSummary';
import { ProgressChart } from './ProgressChart';
import { SourceList } from './SourceList';

export function ProgressTab({ challenge }: { challenge: Challenge }) {
  const progress = useChallengeProgress(challenge.id);
  return (
    <>
      <Card gap={spacing.md}>
        <StandingSummary challenge={challenge} />
        <GoalPaceNotice challenge={challenge} />
      </Card>
      <QueryView query={progress} skeleton={<CardsSkeleton heights={[200]} />} isCompact>
        {(data) => <ProgressChart challenge={challenge} progress={data} />}
      </QueryView>
      <SourceList challenge={challenge} />
    </>
  );
}

/** Compares the viewer's value with an even pace towards the goal. It renders nothing without a goal. */
export function GoalPaceNotice({ challenge }: { challenge: Challenge }) {
  const { type, goal } = challenge;
  const value = challenge.viewerEntry?.value ?? 0;
  if (goal === null) return null;
  if (isChallengeGoalReached(challenge, value)) {
    return (
      <Notice
        icon="checkmark-circle"
        color={colors.success}
        message={`Goal of ${formatChallengeValue(type, goal)} reached.`}
      />
    );
  }

  const { leadValue, remainingValue, requiredDailyValue } = calculateGoalPace(
    challenge,
    goal,
    value,
    new Date(),
  );
  const remainingText = formatChallengeValue(type, remainingValue);
  if (challenge.hasEnded)
    return <Notice icon="flag-outline" message={`${remainingText} short of the goal.`} />;
  const isBehind = Math.round(leadValue) < 0;
  const planText =
    type === 'matchWins'
      ? `${remainingText} to go.`
      : `${formatChallengeValue(type, requiredDailyValue)} a day gets you there.`;
  return (
    <Notice
      icon={isBehind ? 'trending-down' : 'trending-up'}
      color={isBehind ? colors.warning : colors.success}
      message={`${describeLead(type, Math.round(leadValue))} ${planText}`}
    />
  );
}

function describeLead(type: ChallengeType, leadValue: number): string {
  if (leadValue === 0) return 'Right on pace.';
  return `${formatChallengeValue(type, Math.abs(leadValue))} ${leadValue > 0 ? 'ahead of' : 'behind'} pace.`;
}
