import { useQuery } from '@tanstack/react-query';
import { plainToInstance } from 'class-transformer';
import { Booking } from '../models/venue.model';
import type { ApiSchemas, Page } from '../services/api.types';
import { type BookingScope, createBookingsService } from '../services/bookings.service';
import { useService } from './useAccount';
import { useApiMutation } from './useApi';
import { usePagedQuery } from './usePagedQuery';

const selectBookings = ({ items }: Page<ApiSchemas['Booking']>) => plainToInstance(Booking, items);

/** The next 20 requested or confirmed bookings. It also works outside the navigator. */
export function useUpcomingBookings() {
  const bookings = useService(createBookingsService);
  return useQuery({
    queryKey: ['bookings', 'next'],
    queryFn: () => bookings.listOwnBookings('upcoming'),
    select: selectBookings,
  });
}

export function useBookingList(scope: BookingScope) {
  const bookings = useService(createBookingsService);
  return usePagedQuery(Booking, {
    queryKey: ['bookings', 'list', scope],
    fetchPage: (cursor) => bookings.listOwnBookings(scope, cursor),
  });
}

export function useBookSlot() {
  const bookings = useService(createBookingsService);
  return useApiMutation({
    mutationFn: async (slotId: string) => plainToInstance(Booking, await bookings.bookSlot(slotId)),
    hasInlineError: true,
  });
}

export function useCancelBooking({ hasInlineError = false } = {}) {
  return useApiMutation({ mutationFn: useService(createBookingsService).cancelBooking, hasInlineError });
}
