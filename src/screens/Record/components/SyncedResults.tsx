import type { ActivityExclusionReason } from '@outdo/domain';
import { ActivityChallengeResults } from '../../../components/challenges';
import { Notice } from '../../../components/ui';
import { useActivity } from '../../../hooks/useActivities';
import { colors } from '../../../theme';

const EXCLUSION_MESSAGES: Record<ActivityExclusionReason, string> = {
  tooFast: "It's too fast to count in challenges or rankings. If the sport is wrong, edit it.",
  duplicate: 'You have another recording from the same time, so only that one counts.',
};

/** What an uploaded activity did in the athlete's challenges, or why it counts nowhere. */
export function SyncedResults({ activityId }: { activityId: string }) {
  const exclusionReason = useActivity(activityId).data?.exclusionReason;
  return exclusionReason ? (
    <Notice icon="alert-circle" color={colors.warning} message={EXCLUSION_MESSAGES[exclusionReason]} />
  ) : (
    <ActivityChallengeResults activityId={activityId} />
  );
}
