import { Button, type PagedQueryState } from '../ui';

/** Loads the next page of a list that does not scroll by itself. It renders nothing on the last page. */
export function ShowMoreButton({ query }: { query: PagedQueryState<unknown> }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label="Show more"
      variant="text"
      isSmall
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
