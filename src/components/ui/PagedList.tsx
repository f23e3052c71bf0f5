import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, spacing } from '../../theme';
import { Button } from './Button';
import { getVisibleData, type QueryState, QueryView } from './QueryView';
import { RowsSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

export interface PagedQueryState<Item> extends QueryState<{ items: Item[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item, index: number) => string;
  /** Rows of one type are recycled for each other. */
  getItemType?: (item: Item) => string;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and stays through loading and errors. */
  header?: ReactElement;
  gap?: number;
}

/** A virtualised list with its loading, empty, error and next-page states, inside the screen's gutter. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  getItemType,
  empty,
  skeleton = <RowsSkeleton />,
  header,
  gap = 0,
}: PagedListProps<Item>) {
  const [{ height }, handleLayout] = useLayoutSize();
  // Without a header, the empty and error states sit a little above the middle of the list.
  const placeholderHeight = header ? undefined : height * 0.85;
  return (
    <View onLayout={handleLayout} style={{ flex: 1 }}>
      <FlashList
        data={getVisibleData(query)?.items ?? []}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
        )}
        keyExtractor={getKey}
        getItemType={getItemType}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={{ minHeight: placeholderHeight }}>
            <QueryView query={query} skeleton={skeleton}>
              {() => empty}
            </QueryView>
          </View>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        refreshControl={useRefreshControl(query.refetch)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl }}
      />
    </View>
  );
}

export function loadNextPage(query: PagedQueryState<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
    void query.fetchNextPage();
}

export function NextPageStatus({ query }: { query: PagedQueryState<unknown> }) {
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading" color={colors.accent} style={{ margin: spacing.lg }} />;
  if (query.isFetchNextPageError)
    return <Button label="Couldn't load more. Retry" variant="text" onPress={() => query.fetchNextPage()} />;
  return null;
}
