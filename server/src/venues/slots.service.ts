import type { Context } from '../common/context';
import { ConflictError, NotFoundError, ValidationError } from '../common/errors';
import type { BookingsService } from './bookings.service';
import type { ScheduledSlot } from './dto/booking.dto';
import type { CalendarSlot, NewSlot, PlannedSlot, SlotDto, SlotPattern, TimeSpan } from './dto/slot.dto';
import {
  findSlot,
  insertSlots,
  listDaySlots,
  listNearestFreeSlots,
  lockSlot,
  markOverlappingSpans,
  markSlotRemoved,
} from './slots.repository';
import { expandSlotPattern, getDaySpan } from './venue-time';
import { findVenue } from './venues.repository';
import type { VenuesService } from './venues.service';

export class SlotsService {
  constructor(
    private readonly context: Context,
    private readonly venues: VenuesService,
    private readonly bookings: BookingsService,
  ) {}

  /** Returns the day's slots that have not started. A venue that does not participate offers none. */
  async listCalendarSlots(viewerId: string, venueId: string, date: string): Promise<CalendarSlot[]> {
    const { database, clock } = this.context;
    const venue = await findVenue(database, venueId);
    if (!venue) throw new NotFoundError('venue', venueId);
    if (!venue.participating) return [];
    const slots = await listDaySlots(database, viewerId, venueId, getDaySpan(date, venue.timeZone));
    const now = clock.getCurrentDate();
    return slots.filter(({ startsAt }) => startsAt > now);
  }

  async listAlternatives(viewerId: string, slotId: string): Promise<CalendarSlot[]> {
    const { database, clock } = this.context;
    const slot = await findSlot(database, slotId);
    if (!slot) throw new NotFoundError('slot', slotId);
    return listNearestFreeSlots(database, viewerId, slot, clock.getCurrentDate());
  }

  async getDaySchedule(managerId: string, venueId: string, date: string): Promise<ScheduledSlot[]> {
    const { database } = this.context;
    const venue = await this.venues.getManagedVenue(database, managerId, venueId);
    const slots = await listDaySlots(database, managerId, venueId, getDaySpan(date, venue.timeZone));
    const bookings = await this.bookings.listSlotBookings(
      managerId,
      slots.map(({ id }) => id),
    );
    return slots.map((slot) => ({ ...slot, bookings: bookings.filter(({ slotId }) => slotId === slot.id) }));
  }

  async createSlot(managerId: string, venueId: string, newSlot: NewSlot): Promise<SlotDto> {
    const { database, clock } = this.context;
    await this.venues.getManagedVenue(database, managerId, venueId);
    if (newSlot.startsAt <= clock.getCurrentDate()) {
      throw new ValidationError({ startsAt: 'must be in the future' }, 'slot_in_past');
    }
    const [slot] = await insertSlots(database, { ...newSlot, venueId }, [newSlot]);
    if (!slot) throw new ConflictError('slot_overlap', `court ${newSlot.courtName} has a slot at that time`);
    return slot;
  }

  async previewPattern(managerId: string, venueId: string, pattern: SlotPattern): Promise<PlannedSlot[]> {
    const spans = await this.listFutureSpans(managerId, venueId, pattern);
    return markOverlappingSpans(this.context.database, { ...pattern, venueId }, spans);
  }

  async createPattern(
    managerId: string,
    venueId: string,
    pattern: SlotPattern,
  ): Promise<{ createdCount: number; skippedCount: number }> {
    const spans = await this.listFutureSpans(managerId, venueId, pattern);
    const slots = await insertSlots(this.context.database, { ...pattern, venueId }, spans);
    return { createdCount: slots.length, skippedCount: spans.length - slots.length };
  }

  /** A slot with bookings is removed only with a `reason`, which cancels them. */
  removeSlot(managerId: string, slotId: string, reason: string | undefined): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const slot = await lockSlot(transaction, slotId);
      if (!slot || slot.removedAt) throw new NotFoundError('slot', slotId);
      await this.venues.getManagedVenue(transaction, managerId, slot.venueId);
      if (slot.bookedCount > 0) {
        if (!reason)
          throw new ConflictError('slot_booked', `slot ${slotId} has bookings, so reason is required`);
        await this.bookings.cancelSlotBookings(transaction, managerId, slotId, reason);
      }
      await markSlotRemoved(transaction, slotId, this.context.clock.getCurrentDate());
    });
  }

  private async listFutureSpans(
    managerId: string,
    venueId: string,
    pattern: SlotPattern,
  ): Promise<TimeSpan[]> {
    const venue = await this.venues.getManagedVenue(this.context.database, managerId, venueId);
    const now = this.context.clock.getCurrentDate();
    return expandSlotPattern(pattern, venue.timeZone).filter(({ startsAt }) => startsAt > now);
  }
}
