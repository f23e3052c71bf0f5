import type { HttpClient } from './httpClient';

export type BookingScope = 'upcoming' | 'past';

export function createBookingsService(http: HttpClient) {
  return {
    listOwnBookings: (scope: BookingScope, cursor?: string) =>
      http.get('/me/bookings', { query: { scope, cursor } }),
    listRequests: (id: string, cursor?: string) =>
      http.get('/venues/{id}/booking-requests', { path: { id }, query: { cursor } }),
    bookSlot: (id: string) => http.post('/slots/{id}/bookings', { path: { id } }),
    approveBooking: (id: string) => http.post('/bookings/{id}/approve', { path: { id } }),
    cancelBooking: ({ id, reason }: { id: string; reason?: string }) =>
      http.post('/bookings/{id}/cancel', { path: { id }, body: { reason } }),
  };
}
