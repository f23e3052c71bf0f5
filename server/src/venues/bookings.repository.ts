import type { CancellationSource } from '@outdo/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../common/pagination';
import { isUserVisibleTo } from '../common/visibility.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { BookingDto, BookingQuery } from './dto/booking.dto';
import type { Booking } from './entities/booking.entity';

export type BookingRow = Booking &
  Pick<BookingDto, 'courtName' | 'startsAt' | 'endsAt' | 'venue'> & { user: UserSummaryRow | null };

export interface Cancellation {
  source: CancellationSource;
  reason?: string;
}

function selectBookings(viewerId: string): Sql {
  return sql`SELECT booking.*, slot.court_name, slot.starts_at, slot.ends_at,
      (SELECT json_build_object('id', id, 'name', name, 'address', address, 'timeZone', time_zone, 'sports', sports)
        FROM venues WHERE id = slot.venue_id) AS venue,
      (SELECT ${selectUserSummary('u')} FROM users u
        WHERE u.id = booking.user_id AND ${isUserVisibleTo(viewerId, 'u')}) AS "user"
    FROM bookings booking JOIN slots slot ON slot.id = booking.slot_id`;
}

function selectSoonestPage(cursor: InstantCursor): Sql {
  return sql`${cursor ? sql`AND (slot.starts_at, booking.id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY slot.starts_at, booking.id LIMIT ${PAGE_QUERY_LIMIT}`;
}

function selectLatestPage(cursor: InstantCursor): Sql {
  return sql`${cursor ? sql`AND (slot.starts_at, booking.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY slot.starts_at DESC, booking.id DESC LIMIT ${PAGE_QUERY_LIMIT}`;
}

/** Inserts the booking and increments the slot's `booked_count`. The caller holds the slot's lock. */
export function insertBooking(
  transaction: Transaction,
  booking: Pick<Booking, 'slotId' | 'userId' | 'state' | 'createdAt'>,
): Promise<{ id: string }> {
  return transaction.queryOne(sql`
    WITH updated_slot AS (UPDATE slots SET booked_count = booked_count + 1 WHERE id = ${booking.slotId})
    INSERT INTO bookings (slot_id, user_id, state, created_at)
    VALUES (${booking.slotId}, ${booking.userId}, ${booking.state}, ${booking.createdAt}) RETURNING id`);
}

/** Cancels the booking and decrements `booked_count`, unless it is cancelled already. The caller holds the slot's lock. */
export async function markBookingCancelled(
  transaction: Transaction,
  bookingId: string,
  { source, reason }: Cancellation,
): Promise<void> {
  await transaction.execute(sql`
    WITH cancelled AS (
      UPDATE bookings SET state = 'cancelled', cancellation_source = ${source}, cancellation_reason = ${reason}
      WHERE id = ${bookingId} AND state <> 'cancelled' RETURNING slot_id)
    UPDATE slots SET booked_count = booked_count - 1 WHERE id = (SELECT slot_id FROM cancelled)`);
}

export async function markBookingConfirmed(transaction: Transaction, bookingId: string): Promise<void> {
  await transaction.execute(sql`UPDATE bookings SET state = 'confirmed' WHERE id = ${bookingId}`);
}

/** Takes the lock of `lockSlot` on the booking's slot. */
export async function lockBookingSlot(transaction: Transaction, bookingId: string): Promise<void> {
  await transaction.execute(sql`
    SELECT FROM slots WHERE id = (SELECT slot_id FROM bookings WHERE id = ${bookingId}) FOR NO KEY UPDATE`);
}

export async function hasActiveBooking(executor: Executor, slotId: string, userId: string): Promise<boolean> {
  const rowCount = await executor.execute(sql`
    SELECT FROM bookings WHERE slot_id = ${slotId} AND user_id = ${userId} AND state <> 'cancelled'`);
  return rowCount > 0;
}

export function findBooking(
  executor: Executor,
  viewerId: string,
  bookingId: string,
): Promise<BookingRow | undefined> {
  return executor.queryFirst(sql`${selectBookings(viewerId)} WHERE booking.id = ${bookingId}`);
}

export function listOwnBookings(
  executor: Executor,
  userId: string,
  { scope, cursor }: BookingQuery,
  now: Date,
): Promise<BookingRow[]> {
  const isUpcoming = sql`(booking.state <> 'cancelled' AND slot.ends_at > ${now})`;
  const page =
    scope === 'upcoming'
      ? sql`${isUpcoming} ${selectSoonestPage(cursor)}`
      : sql`NOT ${isUpcoming} ${selectLatestPage(cursor)}`;
  return executor.queryRows(sql`${selectBookings(userId)} WHERE booking.user_id = ${userId} AND ${page}`);
}

export function listRequestedBookings(
  executor: Executor,
  viewerId: string,
  list: { venueId: string; cursor: InstantCursor },
  now: Date,
): Promise<BookingRow[]> {
  return executor.queryRows(sql`${selectBookings(viewerId)}
    WHERE slot.venue_id = ${list.venueId} AND slot.starts_at > ${now} AND booking.state = 'requested'
    ${selectSoonestPage(list.cursor)}`);
}

export function listActiveSlotBookings(
  executor: Executor,
  viewerId: string,
  slotIds: string[],
): Promise<BookingRow[]> {
  return executor.queryRows(sql`${selectBookings(viewerId)}
    WHERE booking.slot_id = ANY (${slotIds}) AND booking.state <> 'cancelled'
    ORDER BY booking.created_at, booking.id`);
}

/** Returns the user's bookings that count towards a capacity, and takes the lock of `lockSlot` on their slots. */
export function lockActiveUserBookings(transaction: Transaction, userId: string): Promise<BookingRow[]> {
  return transaction.queryRows(sql`${selectBookings(userId)}
    WHERE booking.user_id = ${userId} AND booking.state <> 'cancelled'
    ORDER BY slot.id FOR NO KEY UPDATE OF slot`);
}
