import { useIsFetching } from '@tanstack/react-query';
import { HeadToHead, OpponentSuggestion } from '../models/opponent.model';
import { createOpponentsService, type OpponentSearch } from '../services/opponents.service';
import { useService } from './useAccount';
import { useApiMutation, useModelQuery } from './useApi';
import { usePagedQuery } from './usePagedQuery';

const SUGGESTIONS_KEY = ['opponents'];

/** The shared scope sends the requests in order, so that an undo never overtakes its skip. */
const SKIP_OPTIONS = { scope: { id: 'opponentSkips' }, invalidatedKeys: [SUGGESTIONS_KEY] };

export function useSuggestions(search: OpponentSearch) {
  const opponents = useService(createOpponentsService);
  const queryKey = [...SUGGESTIONS_KEY, search];
  const query = usePagedQuery(OpponentSuggestion, {
    queryKey,
    fetchPage: (cursor) => opponents.listSuggestions(search, cursor),
  });
  return { ...query, isFetching: useIsFetching({ queryKey, exact: true }) > 0 };
}

export function useSkipOpponent(onError: (userId: string) => void) {
  return useApiMutation({
    ...SKIP_OPTIONS,
    mutationFn: useService(createOpponentsService).skipOpponent,
    onError: (_error, userId) => onError(userId),
  });
}

export function useUndoSkip() {
  return useApiMutation({ ...SKIP_OPTIONS, mutationFn: useService(createOpponentsService).undoSkip });
}

export function useUndoSportSkips() {
  return useApiMutation({ ...SKIP_OPTIONS, mutationFn: useService(createOpponentsService).undoSportSkips });
}

export function useHeadToHead(userId: string) {
  const opponents = useService(createOpponentsService);
  return useModelQuery(HeadToHead, {
    queryKey: ['matches', 'headToHead', userId],
    queryFn: () => opponents.getHeadToHead(userId),
  });
}
