import { CalendarSlot, NearbyVenue, Venue } from '../models/venue.model';
import { createVenuesService, type VenueFilters } from '../services/venues.service';
import { useService } from './useAccount';
import { useModelQuery } from './useApi';
import { useNearbyCenter } from './useNearbyCenter';
import { usePagedQuery } from './usePagedQuery';

export function useNearbyVenues(filters: VenueFilters) {
  const { center } = useNearbyCenter();
  const venues = useService(createVenuesService);
  return usePagedQuery(NearbyVenue, {
    queryKey: ['venues', 'nearby', center, filters],
    fetchPage: (cursor) => venues.listNearbyVenues(center, filters, cursor),
    enabled: center !== null,
  });
}

export function useVenue(venueId: string) {
  const venues = useService(createVenuesService);
  return useModelQuery(Venue, {
    queryKey: ['venues', 'detail', venueId],
    queryFn: () => venues.getVenue(venueId),
  });
}

/** @param date YYYY-MM-DD in the venue's time zone. */
export function useCalendarSlots(venueId: string, date: string) {
  const venues = useService(createVenuesService);
  return usePagedQuery(CalendarSlot, {
    queryKey: ['venues', 'slots', venueId, date],
    fetchPage: () => venues.listSlots(venueId, date),
  });
}

export function useSlotAlternatives(slotId: string | undefined) {
  const venues = useService(createVenuesService);
  return usePagedQuery(CalendarSlot, {
    queryKey: ['venues', 'alternatives', slotId],
    fetchPage: () => venues.listAlternatives(slotId ?? ''),
    enabled: slotId !== undefined,
  });
}
