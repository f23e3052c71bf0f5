import { useState } from 'react';
import { useGateways } from '../../../hooks/useAppContext';
import { useBookSlot } from '../../../hooks/useBookings';
import { useCalendarSlots, useSlotAlternatives } from '../../../hooks/useVenues';
import type { CalendarSlot, Venue } from '../../../models/venue.model';
import { hasErrorCode } from '../../../services/ApiError';
import { toLocalDate } from '../../../utils/venueTimes';

export type BookingFlow = ReturnType<typeof useBookingFlow>;

/** The state of an open booking sheet. It starts on the first day that has a free slot. */
export function useBookingFlow(venue: Venue) {
  const { haptics } = useGateways();
  const [date, setDate] = useState(() => toLocalDate(venue.nextFreeSlotAt ?? new Date(), venue.timeZone));
  const [chosenSlot, setChosenSlot] = useState<CalendarSlot>();
  const request = useBookSlot();
  const isSlotFull = hasErrorCode(request.error, 'slot_full');
  const slots = useCalendarSlots(venue.id, date);
  const alternatives = useSlotAlternatives(isSlotFull ? request.variables : undefined);

  const selectDate = (nextDate: string) => {
    setDate(nextDate);
    setChosenSlot(undefined);
    request.reset();
  };

  return {
    date,
    slots,
    alternatives,
    request,
    isSlotFull,
    selectedSlot: isSlotFull ? undefined : chosenSlot,
    selectDate,
    selectSlot: (slot: CalendarSlot) => {
      selectDate(toLocalDate(slot.startsAt, venue.timeZone));
      setChosenSlot(slot);
      haptics.playSelection();
    },
    bookSlot: (slot: CalendarSlot) => request.mutate(slot.id, { onSuccess: () => haptics.playSuccess() }),
  };
}
