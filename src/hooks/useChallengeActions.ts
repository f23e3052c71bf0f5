import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { ApiSchemas, Page } from '../services/api.types';
import { createChallengesService } from '../services/challenges.service';
import { useService } from './useAccount';
import { useApiMutation } from './useApi';
import { useGateways } from './useAppContext';
import { CHALLENGE_LISTS_KEY, getChallengeKey } from './useChallenges';

type ChallengeJson = ApiSchemas['Challenge'];
type ChallengeDetailJson = ApiSchemas['ChallengeDetail'];

/** Returns a function that caches a response, so that the challenge's screen opens without a skeleton. */
function useStoreChallenge() {
  const queryClient = useQueryClient();
  return (challenge: ChallengeDetailJson) =>
    void queryClient.setQueryData(getChallengeKey(challenge.id), challenge);
}

/** Changes the cached membership at once, and returns the function that restores it. */
async function setCachedMembership(
  queryClient: QueryClient,
  challengeId: string,
  membership: ChallengeJson['membership'],
) {
  const detailFilter = { queryKey: getChallengeKey(challengeId), exact: true };
  const listFilter = { queryKey: CHALLENGE_LISTS_KEY };
  await Promise.all([queryClient.cancelQueries(detailFilter), queryClient.cancelQueries(listFilter)]);
  const snapshots = [...queryClient.getQueriesData(detailFilter), ...queryClient.getQueriesData(listFilter)];

  queryClient.setQueriesData<ChallengeDetailJson>(
    detailFilter,
    (challenge) => challenge && { ...challenge, membership },
  );
  const updatePage = (page: Page<ChallengeJson>) => ({
    ...page,
    items: page.items.map((item) => (item.id === challengeId ? { ...item, membership } : item)),
  });
  queryClient.setQueriesData<InfiniteData<Page<ChallengeJson>>>(
    listFilter,
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
  return () => snapshots.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
}

export function useJoinChallenge(challengeId: string) {
  const queryClient = useQueryClient();
  const challenges = useService(createChallengesService);
  const storeChallenge = useStoreChallenge();
  const { haptics } = useGateways();
  return useApiMutation({
    mutationFn: () => challenges.joinChallenge(challengeId),
    onMutate: () => setCachedMembership(queryClient, challengeId, 'joined'),
    onError: (_error, _variables, restoreMembership) => restoreMembership?.(),
    onSuccess: (challenge) => {
      storeChallenge(challenge);
      haptics.playSuccess();
    },
  });
}

export function useDeclineChallenge(challengeId: string) {
  const queryClient = useQueryClient();
  const challenges = useService(createChallengesService);
  return useApiMutation({
    mutationFn: () => challenges.declineChallenge(challengeId),
    onMutate: () => setCachedMembership(queryClient, challengeId, 'none'),
    onError: (_error, _variables, restoreMembership) => restoreMembership?.(),
  });
}

export function useCreateChallenge() {
  const { createChallenge } = useService(createChallengesService);
  return useApiMutation({
    mutationFn: createChallenge,
    onSuccess: useStoreChallenge(),
    hasInlineError: true,
  });
}

export function useUpdateChallenge(challengeId: string) {
  const challenges = useService(createChallengesService);
  return useApiMutation({
    mutationFn: (changes: ApiSchemas['ChallengeChanges']) => challenges.updateChallenge(challengeId, changes),
    onSuccess: useStoreChallenge(),
    hasInlineError: true,
  });
}

export function useRedeemInviteCode() {
  const { redeemInviteCode } = useService(createChallengesService);
  return useApiMutation({
    mutationFn: redeemInviteCode,
    onSuccess: useStoreChallenge(),
    hasInlineError: true,
  });
}

export function useReplaceInviteCode() {
  const { replaceInviteCode } = useService(createChallengesService);
  return useApiMutation({ mutationFn: replaceInviteCode, onSuccess: useStoreChallenge() });
}

export function useCancelChallenge() {
  return useApiMutation({ mutationFn: useService(createChallengesService).cancelChallenge });
}

export function useLeaveChallenge() {
  return useApiMutation({ mutationFn: useService(createChallengesService).leaveChallenge });
}

export function useInviteToChallenge(challengeId: string) {
  const challenges = useService(createChallengesService);
  return useApiMutation({ mutationFn: (userIds: string[]) => challenges.inviteUsers(challengeId, userIds) });
}

export function useRemoveChallengeMember(challengeId: string) {
  const challenges = useService(createChallengesService);
  return useApiMutation({ mutationFn: (userId: string) => challenges.removeMember(challengeId, userId) });
}

export function useMuteChallenge(challengeId: string) {
  const challenges = useService(createChallengesService);
  return useApiMutation({ mutationFn: (isMuted: boolean) => challenges.setMuted(challengeId, isMuted) });
}
