import { ChallengeImpactList } from './ChallengeImpactList';

/** What an own activity did in each challenge. It renders nothing when there is none. */
export function ActivityChallengeResults({ activityId }: { activityId: string }) {
  return <ChallengeImpactList kind="activity" sourceId={activityId} />;
}
