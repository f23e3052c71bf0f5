import type { ReactNode } from 'react';
import { ApiError } from '../../services/ApiError';
import { ErrorState } from './EmptyState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Cached data stays visible after a failed refetch, unless the server says that it is gone. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return error instanceof ApiError && error.status === 404 ? undefined : data;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** For a query that fills a section of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, its error with Retry, or its skeleton. */
export function QueryView<Data>({ query, skeleton, isCompact, children }: QueryViewProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />
  ) : (
    skeleton
  );
}
