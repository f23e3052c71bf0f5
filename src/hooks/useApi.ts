import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  type UseMutationOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { useCallback } from 'react';
import type { Page } from '../services/api.types';
import { getErrorMessage } from '../services/errorMessages';
import { useToast } from './useAppContext';

// The cache holds JSON, so that it can be stored on the device; models are created when it is read.

/** A query that runs while its screen has focus, and refetches stale data when the screen regains it. */
export function useScreenQuery<Json, Data = Json>(options: UseQueryOptions<Json, Error, Data>) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** Like `useScreenQuery`, for one record that becomes an instance of `model`. */
export function useModelQuery<Json extends object, Model>(
  model: ClassConstructor<Model>,
  options: Omit<UseQueryOptions<Json, Error, Model>, 'select'>,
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

/** A cursor-paged list. `data.items` holds the loaded pages' items as instances of `model`. */
export function usePagedQuery<PageJson extends Page<object>, Model>(
  model: ClassConstructor<Model>,
  { queryKey, fetchPage, enabled, isSearch = false }: PagedQueryOptions<PageJson>,
) {
  const select = useCallback(
    ({ pages }: InfiniteData<PageJson>) => ({
      items: plainToInstance(
        model,
        pages.flatMap((page) => page.items),
      ),
      firstPage: pages[0] as PageJson,
    }),
    [model],
  );
  return useInfiniteQuery({
    queryKey,
    enabled,
    select,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: isSearch ? keepPreviousData : undefined,
    meta: { isPersisted: !isSearch },
    subscribed: useIsFocused(),
  });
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
