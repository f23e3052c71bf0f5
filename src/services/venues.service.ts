import type { Coordinate, Sport } from '@outdo/domain';
import type { ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export interface VenueFilters {
  sport?: Sport;
  isOpenNow?: boolean;
  isBookable?: boolean;
}

export function createVenuesService(http: HttpClient) {
  return {
    listNearbyVenues: (center: Coordinate | null, filters: VenueFilters, cursor?: string) =>
      http.get('/venues', {
        query: {
          ...center,
          sport: filters.sport,
          isOpenNow: filters.isOpenNow ? 'true' : undefined,
          isBookable: filters.isBookable ? 'true' : undefined,
          cursor,
        },
      }),
    getVenue: (id: string) => http.get('/venues/{id}', { path: { id } }),
    listSlots: (id: string, date: string) =>
      http.get('/venues/{id}/slots', { path: { id }, query: { date } }),
    listAlternatives: (id: string) => http.get('/slots/{id}/alternatives', { path: { id } }),
    listManagedVenues: () => http.get('/me/venues'),
    updateVenue: (id: string, body: ApiSchemas['VenueChanges']) =>
      http.patch('/venues/{id}', { path: { id }, body }),
    setPhotos: (id: string, mediaIds: string[]) =>
      http.put('/venues/{id}/photos', { path: { id }, body: { mediaIds } }),
    getSchedule: (id: string, date: string) =>
      http.get('/venues/{id}/schedule', { path: { id }, query: { date } }),
    createSlot: (id: string, body: ApiSchemas['NewSlot']) =>
      http.post('/venues/{id}/slots', { path: { id }, body }),
    previewPattern: (id: string, body: ApiSchemas['SlotPattern']) =>
      http.post('/venues/{id}/slot-patterns/preview', { path: { id }, body }),
    createPattern: (id: string, body: ApiSchemas['SlotPattern']) =>
      http.post('/venues/{id}/slot-patterns', { path: { id }, body }),
    removeSlot: ({ id, reason }: { id: string; reason?: string }) =>
      http.post('/slots/{id}/remove', { path: { id }, body: { reason } }),
  };
}
