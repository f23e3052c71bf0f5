import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  type Query,
  type QueryKey,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { useCallback, useEffect, useMemo } from 'react';
import type { Page } from '../services/api.types';
import { selectFirstPage } from '../services/queryClient';
import { useFocusCheck } from './useFocusCheck';

interface PagedQueryOptions<PageJson> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<PageJson>;
  enabled?: boolean;
  /** For a search: the previous results stay until the new ones arrive, and none is stored on the device. */
  isSearch?: boolean;
}

/** The cache keeps the identity of unchanged JSON, so a like or a further page converts only what is new. */
function createPageSelector<PageJson extends Page<object>, Model>(model: ClassConstructor<Model>) {
  const instances = new WeakMap<object, Model>();
  const getInstance = (json: object) => {
    const instance = instances.get(json) ?? plainToInstance(model, json);
    instances.set(json, instance);
    return instance;
  };
  return ({ pages }: InfiniteData<PageJson>) => ({
    items: pages.flatMap((page) => page.items).map(getInstance),
    firstPage: pages[0] as PageJson,
  });
}

function dropFurtherPages(query: Query | undefined): void {
  if (!query?.state.data) return;
  // A fetch in flight would restore the pages that it started with.
  void query.cancel({ revert: true });
  query.setState({ data: selectFirstPage(query.state.data) });
}

/**
 * A cursor-paged list. `data.items` holds the loaded pages' items as instances of `model`.
 *
 * A stale list requests each of its cached pages in turn, so a reopened or refreshed one restarts at the first.
 */
export function usePagedQuery<PageJson extends Page<object>, Model>(
  model: ClassConstructor<Model>,
  { queryKey, fetchPage, enabled = true, isSearch = false }: PagedQueryOptions<PageJson>,
) {
  const hasFocus = useFocusCheck();
  const select = useMemo(() => createPageSelector<PageJson, Model>(model), [model]);
  const query = useInfiniteQuery({
    queryKey,
    enabled: enabled && hasFocus,
    select,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: isSearch ? keepPreviousData : undefined,
    meta: { isPersisted: !isSearch },
  });

  const queryCache = useQueryClient().getQueryCache();
  const queryHash = hashKey(queryKey);
  useEffect(
    () => () => {
      const cachedQuery = queryCache.get(queryHash);
      if (cachedQuery?.getObserversCount() === 0) dropFurtherPages(cachedQuery);
    },
    [queryCache, queryHash],
  );

  const { data, error, isError, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } =
    query;
  // By default a further page cancels a refetch in flight, which leaves the earlier pages outdated.
  const fetchNextPageAfterRefetch = useCallback(async () => {
    await queryCache.get(queryHash)?.promise?.catch(() => undefined);
    return fetchNextPage({ cancelRefetch: false });
  }, [queryCache, queryHash, fetchNextPage]);

  return {
    data,
    error,
    isError,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage: fetchNextPageAfterRefetch,
    refetch: () => {
      dropFurtherPages(queryCache.get(queryHash));
      return query.refetch();
    },
  };
}
