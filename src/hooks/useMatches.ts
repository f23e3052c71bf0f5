import { useQueryClient } from '@tanstack/react-query';
import { Match, RecentOpponent } from '../models/match.model';
import type { ApiSchemas } from '../services/api.types';
import {
  createMatchesService,
  type MatchesService,
  type MatchHistoryFilter,
  type MatchScope,
  type PublicMatchFilter,
} from '../services/matches.service';
import { useService } from './useAccount';
import { useApiMutation, useModelQuery } from './useApi';
import { usePagedQuery } from './usePagedQuery';

const getMatchKey = (matchId: string) => ['matches', 'detail', matchId];

export function useMatch(matchId: string) {
  const { getMatch } = useService(createMatchesService);
  return useModelQuery(Match, { queryKey: getMatchKey(matchId), queryFn: () => getMatch(matchId) });
}

export function useActiveMatches(scope: MatchScope) {
  const { listActiveMatches } = useService(createMatchesService);
  return usePagedQuery(Match, {
    queryKey: ['matches', 'active', scope],
    fetchPage: (cursor) => listActiveMatches(scope, cursor),
  });
}

export function useMatchHistory(userId: string, filter: MatchHistoryFilter = {}) {
  const { listMatchHistory } = useService(createMatchesService);
  return usePagedQuery(Match, {
    queryKey: ['matches', 'history', userId, filter],
    fetchPage: (cursor) => listMatchHistory(userId, filter, cursor),
  });
}

export function usePublicMatches(filter: PublicMatchFilter = {}) {
  const { listPublicMatches } = useService(createMatchesService);
  return usePagedQuery(Match, {
    queryKey: ['matches', 'public', filter],
    fetchPage: (cursor) => listPublicMatches(filter, cursor),
  });
}

export function useRecentOpponents() {
  const { listRecentOpponents } = useService(createMatchesService);
  return usePagedQuery(RecentOpponent, {
    queryKey: ['matches', 'recentOpponents'],
    fetchPage: listRecentOpponents,
  });
}

/** Runs one call of the service. A match in its response replaces the cached one at once. */
export function useMatchMutation<Result extends ApiSchemas['Match'] | void, Variables = void>(
  sendRequest: (matches: MatchesService, variables: Variables) => Promise<Result>,
  {
    hasInlineError = false,
    onSuccess,
  }: { hasInlineError?: boolean; onSuccess?: (result: Result) => void } = {},
) {
  const matches = useService(createMatchesService);
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (variables: Variables) => sendRequest(matches, variables),
    onSuccess: (result) => {
      if (result) queryClient.setQueryData(getMatchKey(result.id), result);
      onSuccess?.(result);
    },
    hasInlineError,
  });
}
