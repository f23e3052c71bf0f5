import { useNavigation } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { asyncScheduler, EMPTY, Observable, takeUntil, throttleTime } from 'rxjs';
import { LeaderboardEntry, type LeaderboardPage } from '../models/leaderboard.model';
import { useAccount } from './useAccount';
import { useFocusCheck } from './useFocusCheck';
import { usePagedQuery } from './usePagedQuery';
import { useSubscription } from './useSubscription';

/** A busy leaderboard changes many times a second; each viewer refetches it at most this often. */
const MIN_REFETCH_INTERVAL_MS = 1000;

/** Calls `listener` when the leaderboard may have changed, while the screen has focus. */
export function useLeaderboardUpdates(topic: string | undefined, listener: () => void): void {
  const { socket } = useAccount();
  const navigation = useNavigation();
  const hasFocus = useFocusCheck();
  const update$ = useMemo(() => {
    if (!topic || !hasFocus()) return EMPTY;
    const blur$ = new Observable<void>((subscriber) =>
      navigation.addListener('blur', () => subscriber.next()),
    );
    return socket
      .observeTopic(topic)
      .pipe(
        throttleTime(MIN_REFETCH_INTERVAL_MS, asyncScheduler, { leading: true, trailing: true }),
        takeUntil(blur$),
      );
  }, [socket, navigation, topic, hasFocus]);
  useSubscription(update$, listener);
}

/** A paged leaderboard that stays live. `data.firstPage` holds `viewerEntry` and `entryCount`. */
export function useLeaderboard<Page extends LeaderboardPage>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page>,
) {
  const queryClient = useQueryClient();
  const query = usePagedQuery(LeaderboardEntry, { queryKey, fetchPage });
  useLeaderboardUpdates(query.data?.firstPage.topic, () => void queryClient.invalidateQueries({ queryKey }));
  return query;
}
