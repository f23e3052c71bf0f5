import { useLiveChallenge } from '../../hooks/useChallenges';
import type { ScreenProps } from '../../routes';
import { ChallengeLoader } from './ChallengeLoader';
import { GroupChallenge } from './detail/GroupChallenge';
import { HeadToHeadChallenge } from './detail/HeadToHeadChallenge';

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>) {
  const query = useLiveChallenge(route.params.challengeId);
  return (
    <ChallengeLoader query={query}>
      {(challenge) => {
        const Layout = challenge.isHeadToHead ? HeadToHeadChallenge : GroupChallenge;
        return <Layout challenge={challenge} onRefresh={query.refetch} />;
      }}
    </ChallengeLoader>
  );
}
