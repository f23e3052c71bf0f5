import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { StorageGateway } from '../gateways/storage.gateway';
import { isTransientError } from './ApiError';

const CACHE_LIFETIME_MS = 7 * 24 * 3600_000;
/** AsyncStorage on Android cannot read an entry over 2 MB, and a character can take 3 bytes. */
const MAX_CACHE_LENGTH = 600_000;
/** Change it when a cached response changes shape. The cache holds nothing that the server lacks. */
const CACHE_VERSION = '2';

export const getQueryCacheKey = (userId: string) => `query-cache.${userId}`;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
        // Offline, a request fails at once, so a screen shows its cache or an error instead of waiting.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Returns a paged list's data without its further pages, and any other data unchanged. */
export function selectFirstPage(data: unknown): unknown {
  return isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Keeps the most recently updated queries that fit in one storage entry, and of a list only its first page. */
function serializeNewestQueries(client: PersistedClient): string {
  let totalLength = 0;
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: selectFirstPage(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .filter((query) => (totalLength += JSON.stringify(query).length) <= MAX_CACHE_LENGTH);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: StorageGateway,
  userId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const accountStorage: StorageGateway = {
    getItem: (key) => storage.getItem(key),
    // Writes are throttled, so one can follow the sign-out that removed the cache.
    setItem: (key, value) => (isSignedIn() ? storage.setItem(key, value) : Promise.resolve()),
    removeItem: (key) => storage.removeItem(key),
  };
  return {
    persister: createAsyncStoragePersister({
      storage: accountStorage,
      key: getQueryCacheKey(userId),
      serialize: serializeNewestQueries,
    }),
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      // Data whose refetch failed offline is still worth keeping.
      shouldDehydrateQuery: (query: Query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}
