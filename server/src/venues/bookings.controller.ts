import { createPageSchema, instantPageQuerySchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import type { BookingsService } from './bookings.service';
import { bookingQuerySchema, bookingSchema, cancellationSchema } from './dto/booking.dto';

const bookingAction = {
  method: 'post',
  access: 'user',
  params: idParamsSchema,
  response: bookingSchema,
} as const;
const bookingList = { method: 'get', access: 'user', response: createPageSchema(bookingSchema) } as const;

export function createBookingRoutes(bookings: BookingsService): Route[] {
  return [
    defineRoute({
      ...bookingAction,
      operationId: 'bookSlot',
      summary: 'Book a slot, or request it if the venue requires approval',
      path: '/slots/{id}/bookings',
      rateLimit: { name: 'bookings', requestCount: 120, windowS: 3600 },
      successStatuses: [201],
      handle: ({ userId, params }) => bookings.bookSlot(userId, params.id),
    }),
    defineRoute({
      ...bookingAction,
      operationId: 'cancelBooking',
      summary: "Cancel a booking, as its athlete or the venue's manager",
      path: '/bookings/{id}/cancel',
      body: cancellationSchema,
      handle: ({ userId, params, body }) => bookings.cancelBooking(userId, params.id, body.reason),
    }),
    defineRoute({
      ...bookingAction,
      operationId: 'approveBooking',
      summary: "Approve a requested booking, as the venue's manager",
      path: '/bookings/{id}/approve',
      handle: ({ userId, params }) => bookings.approveBooking(userId, params.id),
    }),
    defineRoute({
      ...bookingList,
      operationId: 'listOwnBookings',
      summary: 'List the own bookings',
      path: '/me/bookings',
      query: bookingQuerySchema,
      handle: ({ userId, query }) => bookings.listOwnBookings(userId, query),
    }),
    defineRoute({
      ...bookingList,
      operationId: 'listBookingRequests',
      summary: "List the bookings that wait for approval, as the venue's manager",
      path: '/venues/{id}/booking-requests',
      params: idParamsSchema,
      query: instantPageQuerySchema,
      handle: ({ userId, params, query }) => bookings.listRequests(userId, params.id, query.cursor),
    }),
  ];
}
