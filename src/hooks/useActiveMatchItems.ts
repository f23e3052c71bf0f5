import { useQuery } from '@tanstack/react-query';
import { createMatchesService, type MatchScope } from '../services/matches.service';
import { useService } from './useAccount';

/** The first page of a scope, for background work outside the navigator. */
export function useActiveMatchItems(scope: MatchScope) {
  const { listActiveMatches } = useService(createMatchesService);
  return useQuery({
    queryKey: ['matches', 'activeItems', scope],
    queryFn: async () => (await listActiveMatches(scope)).items,
  });
}
