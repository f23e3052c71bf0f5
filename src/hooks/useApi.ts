import {
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { useCallback } from 'react';
import { getErrorMessage } from '../services/errorMessages';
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
