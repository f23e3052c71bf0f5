import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../src/common/clock';
import type { BookingDto } from '../src/venues/dto/booking.dto';
import type { CalendarSlot, NewSlot, SlotDto } from '../src/venues/dto/slot.dto';
import type { NewVenue, VenueChanges, VenueDto } from '../src/venues/dto/venue.dto';
import type { Json, TestServer } from './test-server';
import { createUser, type TestUser } from './users';

export interface TestVenue {
  id: string;
  manager: TestUser;
}

/** Creates a participating tennis venue in Lisbon, with a new manager. */
export async function createVenue(
  server: TestServer,
  { lat = 38.72, lon = -9.14, ...changes }: VenueChanges & Partial<NewVenue> = {},
): Promise<TestVenue> {
  const manager = await createUser(server);
  const id = await server.app.modules.venues.service.createVenue(
    { name: 'Test Club', address: '1 Test Street', lat, lon, sports: ['tennis'] },
    manager.email,
  );
  await server.fetchBody(manager, 'patch', `/venues/${id}`, changes);
  return { id, manager };
}

/** Reads the venue as its manager. */
export function getVenue(server: TestServer, { id, manager }: TestVenue): Promise<Json<VenueDto>> {
  return server.fetchBody<VenueDto>(manager, 'get', `/venues/${id}`);
}

/** Creates a slot of one hour and capacity 1 on a court of its own, 24 hours from now. */
export function createSlot(
  server: TestServer,
  venue: TestVenue,
  slot: Partial<NewSlot> = {},
): Promise<Json<SlotDto>> {
  const { startsAt = addMilliseconds(server.getDate(), DAY_MS) } = slot;
  return server.fetchBody<SlotDto>(venue.manager, 'post', `/venues/${venue.id}/slots`, {
    courtName: randomUUID(),
    capacity: 1,
    startsAt,
    endsAt: addMilliseconds(startsAt, HOUR_MS),
    ...slot,
  });
}

export function bookSlot(
  server: TestServer,
  user: TestUser,
  slot: { id: string },
): Promise<Json<BookingDto>> {
  return server.fetchBody<BookingDto>(user, 'post', `/slots/${slot.id}/bookings`);
}

export async function listSlots(
  server: TestServer,
  venue: TestVenue,
  date: string,
): Promise<Json<CalendarSlot>[]> {
  const path = `/venues/${venue.id}/slots?date=${date}`;
  return (await server.fetchBody<{ items: CalendarSlot[] }>(venue.manager, 'get', path)).items;
}
