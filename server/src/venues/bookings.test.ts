import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listNotifications, listSentMessages } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, createUsers, type TestUser } from '../../test/users';
import { bookSlot, createSlot, createVenue, listSlots, type TestVenue } from '../../test/venues';
import { HOUR_MS } from '../common/clock';
import type { Page } from '../common/pagination';
import type { BookingDto } from './dto/booking.dto';
import type { VenueChanges } from './dto/venue.dto';

const server = useTestServer();

const SLOT_DATE = '2027-01-16';

/** The slot starts in 24 hours and lasts one. */
async function createBooking(venueChanges: VenueChanges = {}, capacity = 1) {
  const [venue, athlete] = [await createVenue(server, venueChanges), await createUser(server)];
  const slot = await createSlot(server, venue, { capacity });
  return { venue, athlete, slot, booking: await bookSlot(server, athlete, slot) };
}

const sendBooking = (user: TestUser, slot: { id: string }) =>
  server.sendRequest(user, 'post', `/slots/${slot.id}/bookings`);
const cancelBooking = (user: TestUser, booking: { id: string }, body?: object) =>
  server.sendRequest(user, 'post', `/bookings/${booking.id}/cancel`, body);
const approveBooking = (user: TestUser, booking: { id: string }) =>
  server.sendRequest(user, 'post', `/bookings/${booking.id}/approve`);
const getBookedCount = async (venue: TestVenue) =>
  (await listSlots(server, venue, SLOT_DATE))[0]?.bookedCount;
const listBookings = async (user: TestUser, scope: string) =>
  (await server.fetchBody<Page<BookingDto>>(user, 'get', `/me/bookings?scope=${scope}`)).items;

describe('booking', () => {
  it('is confirmed at once', async () => {
    const { athlete } = await createBooking();

    expect(await listBookings(athlete, 'upcoming')).toMatchObject([{ state: 'confirmed' }]);
  });

  it('accepts 3 of 50 concurrent requests through two instances', { timeout: 60_000 }, async () => {
    const secondInstance = await server.startSecondInstance();
    onTestFinished(() => secondInstance.app.close());
    const venue = await createVenue(server);
    const slot = await createSlot(server, venue, { capacity: 3 });
    const athletes = await createUsers(server, 50);
    const accessTokens = await Promise.all(athletes.map((athlete) => server.getAccessToken(athlete)));

    const responses = await Promise.all(
      accessTokens.map((accessToken, index) =>
        (index % 2 === 0 ? server : secondInstance).sendRequest(
          { accessToken },
          'post',
          `/slots/${slot.id}/bookings`,
        ),
      ),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
    expect(
      responses.filter(({ status, body }) => status === 409 && body.message === 'slot full'),
    ).toHaveLength(47);
    expect(await getBookedCount(venue)).toBe(3);
  });

  it('has a database constraint against exceeding the capacity', async () => {
    const { slot } = await createBooking();

    const update = server.app.context.database.execute(
      sql`UPDATE slots SET booked_count = 2 WHERE id = ${slot.id}`,
    );

    await expect(update).rejects.toThrow('slots_within_capacity');
  });

  it('refuses a second booking of one slot by one athlete', async () => {
    const { athlete, slot } = await createBooking({}, 2);

    expect(await sendBooking(athlete, slot)).toMatchObject({ status: 409, body: { code: 'already_booked' } });
  });

  it('refuses a venue that does not participate', async () => {
    const slot = await createSlot(server, await createVenue(server, { participating: false }));

    expect((await sendBooking(await createUser(server), slot)).body.code).toBe('venue_not_participating');
  });

  it('refuses a slot that has started', async () => {
    const slot = await createSlot(server, await createVenue(server));
    await server.advanceClock(24 * HOUR_MS);

    expect((await sendBooking(await createUser(server), slot)).body.code).toBe('slot_started');
  });

  it('is completed when its slot ends', async () => {
    const { athlete } = await createBooking();

    await server.advanceClock(25 * HOUR_MS);

    expect(await listBookings(athlete, 'past')).toMatchObject([{ state: 'completed' }]);
  });

  it("is released when the athlete's account is deleted", async () => {
    const { venue, athlete } = await createBooking();

    await server.fetchBody(athlete, 'delete', '/me');

    expect(await getBookedCount(venue)).toBe(0);
  });

  it('shows in the schedule without the name of an athlete who blocked the manager', async () => {
    const { venue, athlete, booking } = await createBooking();
    await blockUser(server, athlete, venue.manager);

    const schedule = await server.fetchBody(
      venue.manager,
      'get',
      `/venues/${venue.id}/schedule?date=${SLOT_DATE}`,
    );

    expect(schedule).toMatchObject({ items: [{ bookings: [{ id: booking.id, user: null }] }] });
  });
});

describe('cancelling', () => {
  it('lets the athlete book the slot again', async () => {
    const { athlete, slot, booking } = await createBooking();

    await cancelBooking(athlete, booking);

    expect((await sendBooking(athlete, slot)).status).toBe(201);
  });

  it('decrements the booked count once when it is sent twice', async () => {
    const { venue, athlete, slot, booking } = await createBooking({}, 2);
    await bookSlot(server, await createUser(server), slot);

    await Promise.all([cancelBooking(athlete, booking), cancelBooking(athlete, booking)]);

    expect(await getBookedCount(venue)).toBe(1);
  });

  it.each([
    ['exactly 2 hours', 200, 22 * HOUR_MS],
    ['under 2 hours', 409, 22 * HOUR_MS + 1],
  ])('answers the athlete %s before the start with %i', async (_description, expectedStatus, elapsedMs) => {
    const { athlete, booking } = await createBooking();
    await server.advanceClock(elapsedMs);

    expect((await cancelBooking(athlete, booking)).status).toBe(expectedStatus);
  });

  it('requires a reason from the manager', async () => {
    const { venue, booking } = await createBooking();

    expect((await cancelBooking(venue.manager, booking)).status).toBe(400);
  });

  it("shows the athlete the reason of a manager's cancellation after the deadline", async () => {
    const { venue, athlete, booking } = await createBooking();
    await server.advanceClock(23 * HOUR_MS);

    await cancelBooking(venue.manager, booking, { reason: 'Storm' });

    expect(await listBookings(athlete, 'past')).toMatchObject([
      { state: 'cancelled', cancellationSource: 'venue', cancellationReason: 'Storm' },
    ]);
  });
});

describe('approval', () => {
  const createRequest = () => createBooking({ isApprovalRequired: true });

  it('keeps the slot full while the booking is requested', async () => {
    const { slot, booking } = await createRequest();

    expect(booking.state).toBe('requested');
    expect((await sendBooking(await createUser(server), slot)).body.message).toBe('slot full');
  });

  it('confirms the booking, also when repeated', async () => {
    const { venue, athlete, booking } = await createRequest();

    await approveBooking(venue.manager, booking);
    await approveBooking(venue.manager, booking);

    expect(await listBookings(athlete, 'upcoming')).toMatchObject([{ state: 'confirmed' }]);
  });

  it('notifies the athlete once when repeated', async () => {
    const { venue, athlete, booking } = await createRequest();

    await approveBooking(venue.manager, booking);
    await approveBooking(venue.manager, booking);

    expect(await listNotifications(server, athlete, 'bookingConfirmed')).toHaveLength(1);
  });

  it('emails the manager a request that is unread after an hour', async () => {
    const { venue } = await createRequest();

    await server.advanceClock(HOUR_MS);

    expect(listSentMessages(server, venue.manager.email)).toHaveLength(1);
  });

  it('emails nothing about a withdrawn request', async () => {
    const { venue, athlete, booking } = await createRequest();
    await cancelBooking(athlete, booking);

    await server.advanceClock(HOUR_MS);

    expect(listSentMessages(server, venue.manager.email)).toEqual([]);
  });

  it("lapses an unanswered request at the slot's start", async () => {
    const { athlete } = await createRequest();

    await server.advanceClock(24 * HOUR_MS);

    expect(await listBookings(athlete, 'past')).toMatchObject([
      { state: 'cancelled', cancellationSource: 'lapse' },
    ]);
  });

  it("is refused at the slot's start, before the lapse job has run", async () => {
    const { venue, slot, booking } = await createRequest();
    server.setDate(slot.startsAt);

    expect((await approveBooking(venue.manager, booking)).status).toBe(409);
  });
});
