import { plainToInstance } from 'class-transformer';
import { createContext, useContext, useMemo } from 'react';
import { Match } from '../models/match.model';
import type { UpcomingItem } from '../models/watch.model';
import type { WatchInbox } from '../store/watchInbox.store';
import { listUpcomingItems } from '../services/watchContext';
import { useAccount } from './useAccount';
import { useActiveMatchItems } from './useActiveMatchItems';
import { useUpcomingBookings } from './useBookings';

export const WatchInboxContext = createContext<WatchInbox | null>(null);

/** Returns null on a platform without a watch app. */
export function useWatchInbox(): WatchInbox | null {
  return useContext(WatchInboxContext);
}

/** The items that the watch lists, or null during the first load. It also works outside the navigator. */
export function useWatchUpcomingItems(): UpcomingItem[] | null {
  const { userId } = useAccount();
  const bookings = useUpcomingBookings();
  const upcomingMatches = useActiveMatchItems('upcoming');
  // A match that has started moves from `upcoming` to `actionRequired` until it has a score.
  const startedMatches = useActiveMatchItems('actionRequired');
  const isPending = bookings.isPending || upcomingMatches.isPending || startedMatches.isPending;
  return useMemo(() => {
    if (isPending) return null;
    const matches = plainToInstance(Match, [...(upcomingMatches.data ?? []), ...(startedMatches.data ?? [])]);
    return listUpcomingItems(matches, bookings.data ?? [], userId);
  }, [isPending, upcomingMatches.data, startedMatches.data, bookings.data, userId]);
}
