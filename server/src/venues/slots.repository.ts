import sql, { type Sql } from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import type { CalendarSlot, NewSlot, PlannedSlot, TimeSpan } from './dto/slot.dto';
import type { Slot } from './entities/slot.entity';

const MAX_DAILY_SLOT_COUNT = 2000;
const ALTERNATIVE_COUNT = 3;

type Court = Pick<Slot, 'venueId' | 'courtName'>;

function isBookedBy(viewerId: string): Sql {
  return sql`(slot.booked_count > 0 AND EXISTS (
    SELECT FROM bookings WHERE slot_id = slot.id AND user_id = ${viewerId} AND state <> 'cancelled'))`;
}

function unnestSpans(spans: TimeSpan[]): Sql {
  return sql`unnest(${spans.map(({ startsAt }) => startsAt)}::timestamptz[],
    ${spans.map(({ endsAt }) => endsAt)}::timestamptz[]) AS span (starts_at, ends_at)`;
}

/** Returns the inserted slots. A span that overlaps a slot of the court is skipped. */
export function insertSlots(
  executor: Executor,
  court: Court & Pick<NewSlot, 'capacity'>,
  spans: TimeSpan[],
): Promise<Slot[]> {
  return executor.queryRows(sql`
    INSERT INTO slots (venue_id, court_name, capacity, starts_at, ends_at)
    SELECT ${court.venueId}, ${court.courtName}, ${court.capacity}, starts_at, ends_at FROM ${unnestSpans(spans)}
    ON CONFLICT DO NOTHING RETURNING *`);
}

export function markOverlappingSpans(
  executor: Executor,
  court: Court,
  spans: TimeSpan[],
): Promise<PlannedSlot[]> {
  return executor.queryRows(sql`
    SELECT span.*, EXISTS (SELECT FROM slots slot
      WHERE slot.venue_id = ${court.venueId} AND lower(slot.court_name) = lower(${court.courtName})
        AND tstzrange(slot.starts_at, slot.ends_at) && tstzrange(span.starts_at, span.ends_at)
        AND slot.removed_at IS NULL) AS is_overlapping
    FROM ${unnestSpans(spans)} ORDER BY span.starts_at`);
}

/** Also finds a removed slot. */
export function findSlot(executor: Executor, slotId: string): Promise<Slot | undefined> {
  return executor.queryFirst(sql`SELECT * FROM slots WHERE id = ${slotId}`);
}

/** Every change to a slot's bookings holds this lock, which serialises them across server instances. */
export function lockSlot(transaction: Transaction, slotId: string): Promise<Slot | undefined> {
  return transaction.queryFirst(sql`SELECT * FROM slots WHERE id = ${slotId} FOR NO KEY UPDATE`);
}

export async function markSlotRemoved(executor: Executor, slotId: string, removedAt: Date): Promise<void> {
  await executor.execute(sql`UPDATE slots SET removed_at = ${removedAt} WHERE id = ${slotId}`);
}

/** Returns the slots that start within `day`. */
export function listDaySlots(
  executor: Executor,
  viewerId: string,
  venueId: string,
  day: TimeSpan,
): Promise<CalendarSlot[]> {
  return executor.queryRows(sql`
    SELECT id, venue_id, court_name, starts_at, ends_at, capacity, booked_count,
      ${isBookedBy(viewerId)} AS is_booked_by_viewer
    FROM slots slot
    WHERE venue_id = ${venueId} AND starts_at >= ${day.startsAt} AND starts_at < ${day.endsAt} AND removed_at IS NULL
    ORDER BY starts_at, court_name LIMIT ${MAX_DAILY_SLOT_COUNT}`);
}

/** Returns the slots of the same venue that the viewer can book and that start closest to `target`. */
export function listNearestFreeSlots(
  executor: Executor,
  viewerId: string,
  target: Slot,
  now: Date,
): Promise<CalendarSlot[]> {
  const freeSlots = sql`SELECT * FROM slots slot
    WHERE venue_id = ${target.venueId} AND id <> ${target.id} AND starts_at > ${now}
      AND removed_at IS NULL AND booked_count < capacity AND NOT ${isBookedBy(viewerId)}`;
  return executor.queryRows(sql`
    SELECT *, false AS is_booked_by_viewer FROM (
      (${freeSlots} AND starts_at >= ${target.startsAt} ORDER BY starts_at LIMIT ${ALTERNATIVE_COUNT})
      UNION ALL
      (${freeSlots} AND starts_at < ${target.startsAt} ORDER BY starts_at DESC LIMIT ${ALTERNATIVE_COUNT})
    ) candidate
    ORDER BY abs(date_part('epoch', starts_at - ${target.startsAt}::timestamptz)), starts_at, court_name
    LIMIT ${ALTERNATIVE_COUNT}`);
}
