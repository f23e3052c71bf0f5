import { getCancellationDeadline } from '@outdo/domain';
import type { Context } from '../common/context';
import type { Executor, Transaction } from '../common/database';
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from '../common/errors';
import type { Job } from '../common/job-queue';
import { createPage, type InstantCursor, type Page } from '../common/pagination';
import { toUserSummary } from '../users/user.mapper';
import { findUser, lockUsers } from '../users/users.repository';
import type { BookingNotifier } from './booking-notifier';
import {
  type BookingRow,
  type Cancellation,
  findBooking,
  hasActiveBooking,
  insertBooking,
  listActiveSlotBookings,
  listOwnBookings,
  listRequestedBookings,
  lockActiveUserBookings,
  lockBookingSlot,
  markBookingCancelled,
  markBookingConfirmed,
} from './bookings.repository';
import type { BookingDto, BookingQuery } from './dto/booking.dto';
import { lockSlot } from './slots.repository';
import { findVenue, listManagerIds } from './venues.repository';
import type { VenuesService } from './venues.service';

export class BookingsService {
  private readonly lapseJob: Job<{ userId: string; bookingId: string }>;

  constructor(
    private readonly context: Context,
    private readonly venues: VenuesService,
    private readonly notifier: BookingNotifier,
  ) {
    this.lapseJob = context.jobs.defineJob('lapse-booking-request', ({ userId, bookingId }) =>
      this.expireRequest(userId, bookingId),
    );
  }

  bookSlot(userId: string, slotId: string): Promise<BookingDto> {
    return this.context.database.runTransaction(async (transaction) => {
      // The lock keeps a concurrent account deletion from missing this booking.
      await lockUsers(transaction, [userId]);
      if (!(await findUser(transaction, userId))) throw new NotFoundError('user', userId);
      const slot = await lockSlot(transaction, slotId);
      if (!slot || slot.removedAt) throw new NotFoundError('slot', slotId);
      const venue = await findVenue(transaction, slot.venueId);
      const now = this.context.clock.getCurrentDate();
      if (!venue?.participating) {
        throw new ConflictError('venue_not_participating', `venue ${slot.venueId} takes no bookings`);
      }
      if (slot.startsAt <= now) throw new ConflictError('slot_started', `slot ${slotId} has started`);
      if (await hasActiveBooking(transaction, slotId, userId)) {
        throw new ConflictError('already_booked', `user ${userId} has a booking of slot ${slotId}`);
      }
      if (slot.bookedCount >= slot.capacity) throw new ConflictError('slot_full', 'slot full');

      const state = venue.isApprovalRequired ? 'requested' : 'confirmed';
      const { id } = await insertBooking(transaction, { slotId, userId, state, createdAt: now });
      const booking = await getBooking(transaction, userId, id);
      if (state === 'requested') {
        await this.notifier.notifyRequested(transaction, booking);
        await this.lapseJob.enqueue(transaction, { userId, bookingId: id }, slot.startsAt);
      }
      return this.toDto(booking);
    });
  }

  approveBooking(managerId: string, bookingId: string): Promise<BookingDto> {
    return this.context.database.runTransaction(async (transaction) => {
      const { booking, isManager } = await lockVisibleBooking(transaction, managerId, bookingId);
      if (!isManager)
        throw new ForbiddenError('not_venue_manager', `only a manager can approve booking ${bookingId}`);
      if (booking.state === 'confirmed') return this.toDto(booking);
      if (booking.state === 'cancelled' || booking.startsAt <= this.context.clock.getCurrentDate()) {
        throw new ConflictError('booking_not_requested', `booking ${bookingId} was cancelled or has lapsed`);
      }
      await markBookingConfirmed(transaction, bookingId);
      await this.notifier.dismissRequest(transaction, booking);
      await this.notifier.notifyConfirmed(transaction, booking);
      return this.toDto({ ...booking, state: 'confirmed' });
    });
  }

  /** The athlete cancels until the deadline; a manager cancels at any time, with a `reason`. */
  cancelBooking(userId: string, bookingId: string, reason: string | undefined): Promise<BookingDto> {
    return this.context.database.runTransaction(async (transaction) => {
      const { booking, isManager } = await lockVisibleBooking(transaction, userId, bookingId);
      if (booking.state === 'cancelled') return this.toDto(booking);

      if (isManager && reason) {
        await this.cancelAsVenue(transaction, booking, reason);
      } else if (booking.userId === userId) {
        this.assertBeforeDeadline(booking);
        await this.releaseCapacity(transaction, booking, { source: 'athlete' });
      } else {
        throw new ValidationError({ reason: 'is required when a manager cancels' });
      }
      return this.toDto(await getBooking(transaction, userId, bookingId));
    });
  }

  /** The caller has checked the manager's access and holds the slot's lock. */
  async cancelSlotBookings(
    transaction: Transaction,
    managerId: string,
    slotId: string,
    reason: string,
  ): Promise<void> {
    for (const booking of await listActiveSlotBookings(transaction, managerId, [slotId])) {
      await this.cancelAsVenue(transaction, booking, reason);
    }
  }

  /** Includes past bookings, so that `bookedCount` stays exact when the user's rows are erased. */
  async releaseUserBookings(transaction: Transaction, userId: string): Promise<void> {
    for (const booking of await lockActiveUserBookings(transaction, userId)) {
      await this.releaseCapacity(transaction, booking, { source: 'athlete' });
    }
  }

  async listOwnBookings(userId: string, query: BookingQuery): Promise<Page<BookingDto>> {
    const { database, clock } = this.context;
    return this.toPage(await listOwnBookings(database, userId, query, clock.getCurrentDate()));
  }

  async listRequests(managerId: string, venueId: string, cursor: InstantCursor): Promise<Page<BookingDto>> {
    const { database, clock } = this.context;
    await this.venues.getManagedVenue(database, managerId, venueId);
    return this.toPage(
      await listRequestedBookings(database, managerId, { venueId, cursor }, clock.getCurrentDate()),
    );
  }

  /** The caller has checked the manager's access. */
  async listSlotBookings(managerId: string, slotIds: string[]): Promise<BookingDto[]> {
    const rows = await listActiveSlotBookings(this.context.database, managerId, slotIds);
    return rows.map((row) => this.toDto(row));
  }

  private expireRequest(userId: string, bookingId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await lockBookingSlot(transaction, bookingId);
      const booking = await findBooking(transaction, userId, bookingId);
      if (booking?.state !== 'requested') return;
      await this.releaseCapacity(transaction, booking, { source: 'lapse' });
      await this.notifier.notifyLapsed(transaction, booking);
    });
  }

  private assertBeforeDeadline(booking: BookingRow): void {
    const deadline = getCancellationDeadline(booking.startsAt);
    if (this.context.clock.getCurrentDate() > deadline) {
      throw new ConflictError(
        'cancellation_closed',
        `booking ${booking.id} could be cancelled until ${deadline.toISOString()}`,
      );
    }
  }

  private async cancelAsVenue(transaction: Transaction, booking: BookingRow, reason: string): Promise<void> {
    await this.releaseCapacity(transaction, booking, { source: 'venue', reason });
    await this.notifier.notifyCancelled(transaction, booking, reason);
  }

  private async releaseCapacity(
    transaction: Transaction,
    booking: BookingRow,
    cancellation: Cancellation,
  ): Promise<void> {
    await markBookingCancelled(transaction, booking.id, cancellation);
    if (booking.state === 'requested') await this.notifier.dismissRequest(transaction, booking);
  }

  private toPage(rows: BookingRow[]): Page<BookingDto> {
    return createPage(
      rows,
      (row) => [row.startsAt, row.id],
      (row) => this.toDto(row),
    );
  }

  private toDto(row: BookingRow): BookingDto {
    const isCompleted = row.state === 'confirmed' && row.endsAt <= this.context.clock.getCurrentDate();
    return {
      ...row,
      state: isCompleted ? 'completed' : row.state,
      user: row.user && toUserSummary(row.user, this.context.mediaUrls),
    };
  }
}

async function getBooking(executor: Executor, viewerId: string, bookingId: string): Promise<BookingRow> {
  const booking = await findBooking(executor, viewerId, bookingId);
  if (!booking) throw new NotFoundError('booking', bookingId);
  return booking;
}

/** Throws `NotFoundError` unless the viewer is the booking's athlete or a manager of its venue. */
async function lockVisibleBooking(
  transaction: Transaction,
  viewerId: string,
  bookingId: string,
): Promise<{ booking: BookingRow; isManager: boolean }> {
  await lockBookingSlot(transaction, bookingId);
  const booking = await getBooking(transaction, viewerId, bookingId);
  const isManager = (await listManagerIds(transaction, booking.venue.id)).includes(viewerId);
  if (!isManager && booking.userId !== viewerId) throw new NotFoundError('booking', bookingId);
  return { booking, isManager };
}
