import { ChallengeImpactList } from './ChallengeImpactList';

/** What the result of an own match means for each challenge. It renders nothing when there is none. */
export function MatchChallengeRows({ matchId }: { matchId: string }) {
  return <ChallengeImpactList kind="match" sourceId={matchId} />;
}
