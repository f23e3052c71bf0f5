import { describe, expect, it } from 'vitest';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';
import { bookSlot, createSlot, createVenue, listSlots, type TestVenue } from '../../test/venues';
import type { Page } from '../common/pagination';
import type { Route } from '../common/route';
import type { PlannedSlot, SlotDto, SlotPattern } from './dto/slot.dto';

const server = useTestServer();

const SATURDAY = '2027-01-16';
const PATTERN: SlotPattern = {
  courtName: 'Court 1',
  capacity: 1,
  startDate: SATURDAY,
  weekCount: 2,
  weekdays: [6],
  startTime: '18:00',
  durationMin: 60,
  dailySlotCount: 1,
};

const getSaturdayAt = (time: string) => new Date(`${SATURDAY}T${time}:00Z`);
const buildSlot = (startTime: string, endTime: string, courtName = 'Court 1') => ({
  courtName,
  capacity: 1,
  startsAt: getSaturdayAt(startTime),
  endsAt: getSaturdayAt(endTime),
});
const createPattern = ({ id, manager }: TestVenue, pattern: Partial<SlotPattern>) =>
  server.fetchBody(manager, 'post', `/venues/${id}/slot-patterns`, { ...PATTERN, ...pattern });

async function previewPattern({ id, manager }: TestVenue, pattern: Partial<SlotPattern>) {
  const path = `/venues/${id}/slot-patterns/preview`;
  return (await server.fetchBody<Page<PlannedSlot>>(manager, 'post', path, { ...PATTERN, ...pattern })).items;
}

describe('a single slot', () => {
  it.each([
    ['an overlap on the court', 409, buildSlot('10:30', '11:30')],
    ['an overlap on the court in other letter case', 409, buildSlot('10:30', '11:30', 'court 1')],
    ['a slot that starts as the other ends', 201, buildSlot('11:00', '12:00')],
    ['the same time on another court', 201, buildSlot('10:00', '11:00', 'Court 2')],
    ['an end before the start', 400, buildSlot('13:00', '12:00')],
    ['a start that is not a date', 400, { ...buildSlot('13:00', '14:00'), startsAt: 'soon' }],
  ])('answers %s with %i', async (_description, expectedStatus, slot) => {
    const venue = await createVenue(server);
    await createSlot(server, venue, buildSlot('10:00', '11:00'));

    const { status } = await server.sendRequest(venue.manager, 'post', `/venues/${venue.id}/slots`, slot);

    expect(status).toBe(expectedStatus);
  });

  it("belongs to the day of the venue's time zone", async () => {
    const venue = await createVenue(server, { lat: 40.71, lon: -74 });
    const slot = await createSlot(server, venue, { startsAt: new Date('2027-01-17T03:00:00Z') });

    expect(await listSlots(server, venue, SATURDAY)).toMatchObject([{ id: slot.id }]);
  });

  it('offers the three free slots that start closest to a full one', async () => {
    const venue = await createVenue(server);
    const athlete = await createUser(server);
    const createSlotAt = (time: string) => createSlot(server, venue, { startsAt: getSaturdayAt(time) });
    const fullSlot = await createSlotAt('12:00');
    await bookSlot(server, athlete, await createSlotAt('12:30'));
    for (const time of ['08:00', '11:00', '14:00', '15:00']) await createSlotAt(time);

    const { items } = await server.fetchBody<Page<SlotDto>>(
      venue.manager,
      'get',
      `/slots/${fullSlot.id}/alternatives`,
    );

    expect(items.map(({ startsAt }) => startsAt.slice(11, 16))).toEqual(['11:00', '14:00', '15:00']);
  });
});

describe('a weekly pattern', () => {
  it('stays at 18:00 in Lisbon when the clocks go forward', async () => {
    const venue = await createVenue(server);

    await createPattern(venue, { startDate: '2027-03-27' });

    expect(await listSlots(server, venue, '2027-03-27')).toMatchObject([
      { startsAt: '2027-03-27T18:00:00.000Z' },
    ]);
    expect(await listSlots(server, venue, '2027-04-03')).toMatchObject([
      { startsAt: '2027-04-03T17:00:00.000Z' },
    ]);
  });

  it('stays at 18:00 in Lisbon when the clocks go back', async () => {
    const slots = await previewPattern(await createVenue(server), { startDate: '2027-10-30' });

    expect(slots.map(({ startsAt }) => startsAt)).toEqual([
      '2027-10-30T17:00:00.000Z',
      '2027-11-06T18:00:00.000Z',
    ]);
  });

  it('omits the hour that does not exist when the clocks go forward', async () => {
    const pattern = { startDate: '2027-03-27', weekCount: 1, startTime: '23:00', dailySlotCount: 4 };

    const slots = await previewPattern(await createVenue(server), pattern);

    expect(slots.map(({ startsAt }) => startsAt.slice(11, 16))).toEqual(['23:00', '00:00', '01:00']);
  });

  it('marks an overlap in the preview', async () => {
    const venue = await createVenue(server);
    await createSlot(server, venue, buildSlot('17:30', '18:30'));

    expect(await previewPattern(venue, {})).toMatchObject([
      { isOverlapping: true },
      { isOverlapping: false },
    ]);
  });

  it('skips an overlap on creation', async () => {
    const venue = await createVenue(server);
    await createSlot(server, venue, buildSlot('17:30', '18:30'));

    expect(await createPattern(venue, {})).toEqual({ createdCount: 1, skippedCount: 1 });
  });
});

describe('removing a slot', () => {
  async function createBookedSlot() {
    const [venue, athlete] = [await createVenue(server), await createUser(server)];
    const slot = await createSlot(server, venue, buildSlot('10:00', '11:00'));
    await bookSlot(server, athlete, slot);
    const removeSlot = (body: object) =>
      server.sendRequest(venue.manager, 'post', `/slots/${slot.id}/remove`, body);
    return { venue, athlete, removeSlot };
  }

  it('refuses a booked slot without a reason', async () => {
    const { removeSlot } = await createBookedSlot();

    expect(await removeSlot({})).toMatchObject({ status: 409, body: { code: 'slot_booked' } });
  });

  it('tells the athlete the reason', async () => {
    const { athlete, removeSlot } = await createBookedSlot();

    await removeSlot({ reason: 'Resurfacing' });

    expect(await listNotifications(server, athlete, 'bookingCancelled')).toMatchObject([
      { body: 'Court 1 · Sat 16 Jan, 10:00. “Resurfacing”' },
    ]);
  });

  it('frees the court for a new slot', async () => {
    const { venue, removeSlot } = await createBookedSlot();
    await removeSlot({ reason: 'Resurfacing' });

    const slot = await createSlot(server, venue, buildSlot('10:00', '11:00'));

    expect(await listSlots(server, venue, SATURDAY)).toMatchObject([{ id: slot.id }]);
  });
});

describe.each([
  ['an athlete', () => createUser(server)],
  ["another venue's manager", async () => (await createVenue(server)).manager],
])('the console, for %s', (_description, createCaller) => {
  it.each<[Route['method'], string, number, object?]>([
    ['patch', '/venues/{venue}', 403, { name: 'Mine' }],
    ['put', '/venues/{venue}/photos', 403, { mediaIds: [] }],
    ['get', `/venues/{venue}/schedule?date=${SATURDAY}`, 403],
    ['get', '/venues/{venue}/booking-requests', 403],
    ['post', '/venues/{venue}/slots', 403, buildSlot('08:00', '09:00')],
    ['post', '/venues/{venue}/slot-patterns', 403, PATTERN],
    ['post', '/venues/{venue}/slot-patterns/preview', 403, PATTERN],
    ['post', '/slots/{slot}/remove', 403, { reason: 'Mine' }],
    ['post', '/bookings/{booking}/approve', 404],
    ['post', '/bookings/{booking}/cancel', 404, { reason: 'Mine' }],
  ])('answers %s %s with %i', async (method, pathTemplate, expectedStatus, body = undefined) => {
    const venue = await createVenue(server, { isApprovalRequired: true });
    const slot = await createSlot(server, venue);
    const booking = await bookSlot(server, await createUser(server), slot);
    const path = pathTemplate
      .replace('{venue}', venue.id)
      .replace('{slot}', slot.id)
      .replace('{booking}', booking.id);

    const { status } = await server.sendRequest(await createCaller(), method, path, body);

    expect(status).toBe(expectedStatus);
  });
});
