import { HOUR_MS } from '@outdo/domain';
import { useState } from 'react';
import { useSharedFreeTimes } from './useAvailability';
import { toDateTime } from '../utils/dates';

const MAX_SUGGESTION_COUNT = 4;
const MIN_NOTICE_MS = HOUR_MS;

/** Tonight, tomorrow evening and the coming weekend's mornings, without those under an hour away. */
function listDefaultDates(now: Date): Date[] {
  const today = toDateTime(now).startOf('day');
  const dates = [
    today.set({ hour: 19 }),
    today.plus({ days: 1 }).set({ hour: 19 }),
    today.set({ weekday: 6, hour: 10 }),
    today.set({ weekday: 7, hour: 10 }),
  ];
  return dates
    .map((dateTime) => dateTime.toJSDate())
    .filter((date) => date.getTime() > now.getTime() + MIN_NOTICE_MS)
    .sort((left, right) => left.getTime() - right.getTime());
}

/** The next times at which the viewer and the opponent are both free, or else common playing times. */
export function useSuggestedDates(opponentId: string | undefined) {
  const [openedAt] = useState(() => new Date());
  const sharedTimes = useSharedFreeTimes(opponentId);
  const sharedDates = sharedTimes.data ?? [];
  const isShared = sharedDates.length > 0;
  const dates = (isShared ? sharedDates : listDefaultDates(openedAt)).slice(0, MAX_SUGGESTION_COUNT);
  return { dates, firstDate: dates[0] ?? openedAt, openedAt, isShared, isLoading: sharedTimes.isLoading };
}

export type SuggestedDates = ReturnType<typeof useSuggestedDates>;
