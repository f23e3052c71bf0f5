import {
  useChallengeLeaderboard,
  useChallengeProgress,
  useChallengeSources,
  useLiveChallenge,
} from '../../hooks/useChallenges';
import type { ScreenProps } from '../../routes';
import { ChallengeLoader } from './ChallengeLoader';
import { GroupChallenge } from './detail/GroupChallenge';
import { HeadToHeadChallenge } from './detail/HeadToHeadChallenge';

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>) {
  const { challengeId } = route.params;
  const query = useLiveChallenge(challengeId);
  return (
    <>
      {!query.data && <ContentPrefetcher challengeId={challengeId} />}
      <ChallengeLoader query={query}>
        {(challenge) => {
          const Layout = challenge.isHeadToHead ? HeadToHeadChallenge : GroupChallenge;
          return <Layout challenge={challenge} onRefresh={query.refetch} />;
        }}
      </ChallengeLoader>
    </>
  );
}

/** Starts the requests of both layouts, so that they do not wait for the challenge's. */
function ContentPrefetcher({ challengeId }: { challengeId: string }) {
  useChallengeLeaderboard(challengeId, 'everyone');
  useChallengeProgress(challengeId);
  useChallengeSources(challengeId);
  return null;
}
