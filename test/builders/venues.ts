import type { ApiSchemas } from '../../src/services/api.types';
import { buildUserSummary, VIEWER_ID } from './users';

const HOUR_MS = 3_600_000;

export function buildTimeSpan(hoursFromNow: number): { startsAt: string; endsAt: string } {
  const startMs = Date.now() + hoursFromNow * HOUR_MS;
  return { startsAt: new Date(startMs).toISOString(), endsAt: new Date(startMs + HOUR_MS).toISOString() };
}

export function buildVenue(overrides: Partial<ApiSchemas['Venue']> = {}): ApiSchemas['Venue'] {
  return {
    id: 'venue-riverside',
    name: 'Riverside Padel',
    description: '',
    address: '14 Harbour Road',
    lat: 38.7,
    lon: -9.14,
    timeZone: 'Europe/Lisbon',
    sports: ['padel'],
    hours: [],
    isOpenNow: false,
    participating: true,
    isApprovalRequired: false,
    managerIds: [],
    photos: [],
    thumbnailUrl: null,
    nextFreeSlotAt: null,
    lastSlotAt: null,
    ...overrides,
  };
}

export function buildSlot(overrides: Partial<ApiSchemas['CalendarSlot']> = {}): ApiSchemas['CalendarSlot'] {
  return {
    id: 'slot-1',
    venueId: 'venue-riverside',
    courtName: 'Court 1',
    ...buildTimeSpan(24),
    capacity: 1,
    bookedCount: 0,
    isBookedByViewer: false,
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<ApiSchemas['Booking']> = {}): ApiSchemas['Booking'] {
  const { id, name, address, timeZone, sports } = buildVenue();
  return {
    id: 'booking-1',
    slotId: 'slot-1',
    userId: VIEWER_ID,
    user: buildUserSummary('Maya Lopes'),
    state: 'confirmed',
    cancellationSource: null,
    cancellationReason: null,
    createdAt: new Date().toISOString(),
    courtName: 'Court 1',
    ...buildTimeSpan(24),
    venue: { id, name, address, timeZone, sports },
    ...overrides,
  };
}
