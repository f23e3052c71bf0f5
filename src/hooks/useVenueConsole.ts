import { plainToInstance } from 'class-transformer';
import type { LocalMedia } from '../gateways/media.gateways';
import { Booking, ManagedVenue, PlannedSlot, ScheduledSlot } from '../models/venue.model';
import type { ApiSchemas } from '../services/api.types';
import { createBookingsService } from '../services/bookings.service';
import { createVenuesService } from '../services/venues.service';
import { useService } from './useAccount';
import { useApiMutation } from './useApi';
import { useMediaService } from './useMedia';
import { usePagedQuery } from './usePagedQuery';

export function useManagedVenues() {
  const venues = useService(createVenuesService);
  return usePagedQuery(ManagedVenue, {
    queryKey: ['venues', 'managed'],
    fetchPage: venues.listManagedVenues,
  });
}

/** @param date YYYY-MM-DD in the venue's time zone. */
export function useSchedule(venueId: string, date: string) {
  const venues = useService(createVenuesService);
  return usePagedQuery(ScheduledSlot, {
    queryKey: ['venues', 'schedule', venueId, date],
    fetchPage: () => venues.getSchedule(venueId, date),
  });
}

export function useBookingRequests(venueId: string) {
  const bookings = useService(createBookingsService);
  return usePagedQuery(Booking, {
    queryKey: ['bookings', 'requests', venueId],
    fetchPage: (cursor) => bookings.listRequests(venueId, cursor),
  });
}

export function useApproveBooking() {
  return useApiMutation({ mutationFn: useService(createBookingsService).approveBooking });
}

export function useUpdateVenue(venueId: string) {
  const venues = useService(createVenuesService);
  return useApiMutation({
    mutationFn: (changes: ApiSchemas['VenueChanges']) => venues.updateVenue(venueId, changes),
    hasInlineError: true,
  });
}

/** Keeps the photos of `mediaIds` in that order, and uploads `newFiles` after them. */
export function useSetVenuePhotos(venueId: string) {
  const venues = useService(createVenuesService);
  const media = useMediaService();
  return useApiMutation({
    mutationFn: async ({ mediaIds, newFiles = [] }: { mediaIds: string[]; newFiles?: LocalMedia[] }) => {
      const uploads = await Promise.all(newFiles.map((file) => media.uploadMedia(file)));
      return venues.setPhotos(venueId, [...mediaIds, ...uploads.map(({ id }) => id)]);
    },
  });
}

export function useCreateSlot(venueId: string) {
  const venues = useService(createVenuesService);
  return useApiMutation({
    mutationFn: (slot: ApiSchemas['NewSlot']) => venues.createSlot(venueId, slot),
    hasInlineError: true,
  });
}

export function usePreviewPattern(venueId: string) {
  const venues = useService(createVenuesService);
  return useApiMutation({
    mutationFn: async (pattern: ApiSchemas['SlotPattern']) =>
      plainToInstance(PlannedSlot, (await venues.previewPattern(venueId, pattern)).items),
    invalidatedKeys: [],
    hasInlineError: true,
  });
}

export function useCreatePattern(venueId: string) {
  const venues = useService(createVenuesService);
  return useApiMutation({
    mutationFn: (pattern: ApiSchemas['SlotPattern']) => venues.createPattern(venueId, pattern),
    hasInlineError: true,
  });
}

export function useRemoveSlot({ hasInlineError = false } = {}) {
  return useApiMutation({ mutationFn: useService(createVenuesService).removeSlot, hasInlineError });
}
