import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { getVisibleData, loadNextPage } from '../../components/ui';
import { useSkipOpponent, useSuggestions, useUndoSkip, useUndoSportSkips } from '../../hooks/useOpponents';
import type { OpponentSuggestion } from '../../models/opponent.model';
import type { OpponentSearch } from '../../services/opponents.service';

/** The next page loads while this many suggestions remain. */
const PREFETCH_THRESHOLD = 3;

export interface Dismissal {
  suggestion: OpponentSuggestion;
  /** Only a skip is stored on the server. An invitation moves on to the next card for this visit. */
  action: 'skip' | 'invite';
}

export type SuggestionQueue = ReturnType<typeof useSuggestionQueue>;

/** The suggestions of one search that the athlete has not dismissed, with an undo history. */
export function useSuggestionQueue(search: OpponentSearch) {
  const query = useSuggestions(search);
  const [dismissals, setDismissals] = useState<Dismissal[]>([]);
  // Restored suggestions go first, latest on top, and show before the server lists them again.
  const [restoredSuggestions, setRestoredSuggestions] = useState<OpponentSuggestion[]>([]);

  // On another screen the athlete can block or play a restored one, so only the server's list is current then.
  useFocusEffect(useCallback(() => () => setRestoredSuggestions([]), []));
  const removeDismissal = (userId: string) =>
    setDismissals((current) => current.filter(({ suggestion }) => suggestion.user.id !== userId));
  const skipMutation = useSkipOpponent(removeDismissal);
  const undoMutation = useUndoSkip();
  const resetMutation = useUndoSportSkips();

  const dismissedIds = new Set(dismissals.map(({ suggestion }) => suggestion.user.id));
  const listedSuggestions = [...restoredSuggestions, ...(getVisibleData(query)?.items ?? [])];
  const suggestions = [...new Map(listedSuggestions.map((item) => [item.user.id, item])).values()].filter(
    ({ user }) => !dismissedIds.has(user.id),
  );
  const lastDismissal = dismissals.at(-1);

  const isRunningLow = suggestions.length <= PREFETCH_THRESHOLD;
  useEffect(() => {
    if (isRunningLow && !query.isFetching) loadNextPage(query);
  }, [isRunningLow, query]);

  return {
    query,
    suggestions,
    lastDismissal,
    hasHiddenSuggestions: dismissals.length > 0 || Boolean(query.data?.firstPage.skippedCount),

    dismissSuggestion: (suggestion: OpponentSuggestion, action: Dismissal['action']) => {
      setDismissals((current) => [...current, { suggestion, action }]);
      setRestoredSuggestions((current) => current.filter(({ user }) => user.id !== suggestion.user.id));
      if (action === 'skip') skipMutation.mutate(suggestion.user.id);
    },

    undoLastDismissal: () => {
      if (!lastDismissal) return;
      const { suggestion, action } = lastDismissal;
      removeDismissal(suggestion.user.id);
      setRestoredSuggestions((current) => [suggestion, ...current]);
      if (action === 'skip') undoMutation.mutate(suggestion.user.id);
    },

    resetDismissals: () => {
      resetMutation.mutate(search.sport, { onSuccess: () => setDismissals([]) });
    },
  };
}
