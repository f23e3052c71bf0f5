import { NextPageStatus, PagedList, QueryView, ScrollContent, CardsSkeleton } from '../../../components/ui';
import { useOpponentSearch } from '../../../hooks/useOpponentSearch';
import type { OpponentSearch } from '../../../services/opponents.service';
import { spacing } from '../../../theme';
import { useOpenInvitation } from '../useOpenInvitation';
import { useSuggestionQueue } from '../useSuggestionQueue';
import { NoSuggestions } from './NoSuggestions';
import { SuggestionCardSkeleton } from './SuggestionCard';
import { SuggestionCardStack } from './SuggestionCardStack';
import { SuggestionListItem } from './SuggestionListItem';
import { UndoBar } from './UndoBar';

/** One search's suggestions as cards or as a list. Its `key` must change with `search`, which resets the undo history. */
export function SuggestionResults({ search }: { search: OpponentSearch }) {
  const { layout } = useOpponentSearch();
  const queue = useSuggestionQueue(search);
  const openInvitation = useOpenInvitation(search);
  const { query, suggestions, lastDismissal } = queue;
  const [topSuggestion] = suggestions;
  const { sport } = search;

  function renderResults() {
    if (!topSuggestion) {
      // After the last skip, the refetch can bring in athletes from further away in strength.
      const isLoadingMore = query.isFetching && lastDismissal !== undefined;
      return (
        <ScrollContent onRefresh={query.refetch}>
          <QueryView
            query={query}
            skeleton={
              layout === 'cards' ? <SuggestionCardSkeleton /> : <CardsSkeleton heights={[190, 190, 190]} />
            }
          >
            {() => {
              if (query.hasNextPage) return <NextPageStatus query={query} />;
              return isLoadingMore ? <SuggestionCardSkeleton /> : <NoSuggestions queue={queue} />;
            }}
          </QueryView>
        </ScrollContent>
      );
    }
    if (layout === 'list') {
      return (
        <PagedList
          query={{ ...query, data: { items: suggestions } }}
          gap={spacing.md}
          empty={null}
          getKey={({ user }) => user.id}
          renderItem={(suggestion) => (
            <SuggestionListItem
              sport={sport}
              suggestion={suggestion}
              onSkip={() => queue.dismissSuggestion(suggestion, 'skip')}
              onInvite={() => openInvitation(suggestion)}
            />
          )}
        />
      );
    }
    return (
      <SuggestionCardStack
        sport={sport}
        suggestion={topSuggestion}
        hasNextCard={suggestions.length > 1}
        onRefresh={query.refetch}
        onSkip={() => queue.dismissSuggestion(topSuggestion, 'skip')}
        onInvite={() => {
          openInvitation(topSuggestion);
          queue.dismissSuggestion(topSuggestion, 'invite');
        }}
      />
    );
  }

  return (
    <>
      {renderResults()}
      <UndoBar
        dismissal={lastDismissal}
        hasSwipeHint={layout === 'cards' && topSuggestion !== undefined}
        onUndo={queue.undoLastDismissal}
      />
    </>
  );
}
