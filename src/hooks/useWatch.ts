import { useQuery } from '@tanstack/react-query';
import { plainToInstance } from 'class-transformer';
import { createContext, useContext, useMemo } from 'react';
import { Match } from '../models/match.model';
import type { UpcomingItem } from '../models/watch.model';
import { createMatchesService } from '../services/matches.service';
import type { WatchInbox } from '../store/watchInbox.store';
import { listUpcomingItems } from '../services/watchContext';
import { useAccount, useService } from './useAccount';
import { useUpcomingBookings } from './useBookings';

export const WatchInboxContext = createContext<WatchInbox | null>(null);

/** Returns null on a platform without a watch app. */
export function useWatchInbox(): WatchInbox | null {
  return useContext(WatchInboxContext);
}

/** The items that the watch lists, or null during the first load. It also works outside the navigator. */
export function useWatchUpcomingItems(): UpcomingItem[] | null {
  const { userId } = useAccount();
  const { listActiveMatches } = useService(createMatchesService);
  const { data: bookings, isPending: areBookingsPending } = useUpcomingBookings();
  const { data: matches, isPending: areMatchesPending } = useQuery({
    queryKey: ['matches', 'watch'],
    // A match that has started moves from `upcoming` to `actionRequired` until it has a score.
    queryFn: async () => {
      const pages = await Promise.all([listActiveMatches('upcoming'), listActiveMatches('actionRequired')]);
      return pages.flatMap(({ items }) => items);
    },
  });
  const isPending = areBookingsPending || areMatchesPending;
  return useMemo(
    () =>
      isPending ? null : listUpcomingItems(plainToInstance(Match, matches ?? []), bookings ?? [], userId),
    [isPending, matches, bookings, userId],
  );
}
