import { useQueryClient } from '@tanstack/react-query';
import {
  Challenge,
  ChallengeDetail,
  ChallengeImpact,
  ChallengeMember,
  ChallengeSource,
} from '../models/challenge.model';
import {
  type ChallengeFilter,
  createChallengesService,
  type LeaderboardScope,
  type MemberStatus,
} from '../services/challenges.service';
import { useService } from './useAccount';
import { useModelQuery, useScreenQuery } from './useApi';
import { useLeaderboard, useLeaderboardUpdates } from './useLeaderboard';
import { usePagedQuery } from './usePagedQuery';

export const CHALLENGE_LISTS_KEY = ['challenges', 'list'];
/** The key of a challenge, and the prefix of the keys of its progress, sources and members. */
export const getChallengeKey = (challengeId: string) => ['challenges', 'detail', challengeId];

export function useChallengeList(filter: ChallengeFilter) {
  const challenges = useService(createChallengesService);
  return usePagedQuery(Challenge, {
    queryKey: [...CHALLENGE_LISTS_KEY, filter],
    fetchPage: (cursor) => challenges.listChallenges(filter, cursor),
    isSearch: Boolean(filter.query),
  });
}

/** The joined challenges: active, then upcoming, then finished. */
export function useMyChallenges() {
  return useChallengeList({ scope: 'mine', membership: 'joined' });
}

export function useChallenge(challengeId: string) {
  const challenges = useService(createChallengesService);
  return useModelQuery(ChallengeDetail, {
    queryKey: getChallengeKey(challengeId),
    queryFn: () => challenges.getChallenge(challengeId),
  });
}

/** Like `useChallenge`, and reads the challenge with its progress again whenever it changes on the server. */
export function useLiveChallenge(challengeId: string) {
  const queryClient = useQueryClient();
  const query = useChallenge(challengeId);
  const refetch = () => queryClient.invalidateQueries({ queryKey: getChallengeKey(challengeId) });
  useLeaderboardUpdates(query.data?.topic, () => void refetch());
  return { data: query.data, error: query.error, refetch };
}

export function useChallengeLeaderboard(challengeId: string, scope: LeaderboardScope) {
  const challenges = useService(createChallengesService);
  return useLeaderboard(['challenges', 'leaderboard', challengeId, scope], (cursor) =>
    challenges.getLeaderboard(challengeId, scope, cursor),
  );
}

export function useChallengeProgress(challengeId: string) {
  const challenges = useService(createChallengesService);
  return useScreenQuery({
    queryKey: [...getChallengeKey(challengeId), 'progress'],
    queryFn: () => challenges.getProgress(challengeId),
  });
}

export function useChallengeSources(challengeId: string) {
  const challenges = useService(createChallengesService);
  return usePagedQuery(ChallengeSource, {
    queryKey: [...getChallengeKey(challengeId), 'sources'],
    fetchPage: (cursor) => challenges.listSources(challengeId, cursor),
  });
}

export function useChallengeMembers(challengeId: string, status: MemberStatus) {
  const challenges = useService(createChallengesService);
  return usePagedQuery(ChallengeMember, {
    queryKey: [...getChallengeKey(challengeId), 'members', status],
    fetchPage: (cursor) => challenges.listMembers(challengeId, status, cursor),
  });
}

/** What an own activity or match did in each joined challenge. */
export function useChallengeImpacts(kind: 'activity' | 'match', sourceId: string) {
  const challenges = useService(createChallengesService);
  const listImpacts = kind === 'activity' ? challenges.listActivityImpacts : challenges.listMatchImpacts;
  return usePagedQuery(ChallengeImpact, {
    queryKey: ['challenges', 'impacts', kind, sourceId],
    fetchPage: () => listImpacts(sourceId),
  });
}
