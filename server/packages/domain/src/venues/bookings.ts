import { HOUR_MS } from '../time';

export const BOOKING_STATES = ['requested', 'confirmed', 'cancelled', 'completed'] as const;
export type BookingState = (typeof BOOKING_STATES)[number];

/** `lapse` is a request that the venue had not answered when its slot started. */
export const CANCELLATION_SOURCES = ['athlete', 'venue', 'lapse'] as const;
export type CancellationSource = (typeof CANCELLATION_SOURCES)[number];

const CANCELLATION_NOTICE_MS = 2 * HOUR_MS;
export const VENUE_SEARCH_RADIUS_M = 50_000;

export const VENUE_LIMITS = {
  addressLength: 200,
  courtNameLength: 40,
  reasonLength: 300,
  photoCount: 8,
  openingPeriodCount: 21,
  slotCapacity: 500,
  minSlotDurationMin: 15,
  maxSlotDurationMin: 24 * 60,
  patternDailySlotCount: 16,
  patternWeekCount: 12,
} as const;

/** Returns the last instant at which an athlete can cancel a booking of a slot. */
export function getCancellationDeadline(slotStartsAt: Date): Date {
  return new Date(slotStartsAt.getTime() - CANCELLATION_NOTICE_MS);
}
