import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  type Query,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  type UseMutationOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { useCallback, useEffect, useMemo } from 'react';
import type { Page } from '../services/api.types';
import { getErrorMessage } from '../services/errorMessages';
import { selectFirstPage } from '../services/queryClient';
import { useToast } from './useAppContext';
import { useFocusCheck } from './useFocusCheck';

// The cache holds JSON, so that it can be stored on the device; models are created when it is read.

type ScreenQueryOptions<Json, Data> = Omit<UseQueryOptions<Json, Error, Data>, 'enabled'> & {
  enabled?: boolean;
};

/** A query that runs while its screen has focus, and refetches stale data when the screen regains it. */
export function useScreenQuery<Json, Data = Json>({
  enabled = true,
  ...options
}: ScreenQueryOptions<Json, Data>) {
  const hasFocus = useFocusCheck();
  return useQuery({ ...options, enabled: enabled && hasFocus });
}

/** Like `useScreenQuery`, for one record that becomes an instance of `model`. */
export function useModelQuery<Json extends object, Model>(
  model: ClassConstructor<Model>,
  options: Omit<ScreenQueryOptions<Json, Model>, 'select'>,
) {
  const select = useCallback((json: Json) => plainToInstance(model, json), [model]);
  return useScreenQuery({ ...options, select });
}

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
    // Reading a property subscribes the screen to it, and this one changes with every request.
    get isFetching() {
      return query.isFetching;
    },
    refetch: () => {
      dropFurtherPages(queryCache.get(queryHash));
      return query.refetch();
    },
  };
}

interface ApiMutationOptions<Result, Variables, Rollback> extends Omit<
  UseMutationOptions<Result, Error, Variables, Rollback>,
  'onSettled'
> {
  /** By default every query becomes stale, which refetches only those of the focused screen. */
  invalidatedKeys?: QueryKey[];
  /** Set it when the caller shows `error` itself, as a form does. Otherwise a toast shows it. */
  hasInlineError?: boolean;
}

export function useApiMutation<Result, Variables = void, Rollback = unknown>({
  invalidatedKeys = [[]],
  hasInlineError = false,
  ...options
}: ApiMutationOptions<Result, Variables, Rollback>) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    ...options,
    onSettled: (_result, error) => {
      if (error && !hasInlineError) showToast({ message: getErrorMessage(error), tone: 'error' });
      for (const queryKey of invalidatedKeys) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
