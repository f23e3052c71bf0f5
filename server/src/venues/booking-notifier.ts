import type { Transaction } from '../common/database';
import type { NotificationsService } from '../notifications/notifications.service';
import type { BookingRow } from './bookings.repository';
import { formatLocalTime } from './venue-time';
import { listManagerIds } from './venues.repository';

const describeSlot = ({ courtName, startsAt, venue }: BookingRow) =>
  `${courtName} · ${formatLocalTime(startsAt, venue.timeZone)}`;

// The booking id makes the path unique, so that an answer marks only this request's notification as read.
const getRequestPath = ({ id, venue }: BookingRow) => `/venues/${venue.id}/console?bookingId=${id}`;

/** The notifications name the venue and no person, so a block never withholds one. */
export class BookingNotifier {
  constructor(private readonly notifications: NotificationsService) {}

  async notifyRequested(transaction: Transaction, booking: BookingRow): Promise<void> {
    await this.notifications.sendNotification(transaction, {
      userIds: await listManagerIds(transaction, booking.venue.id),
      category: 'booking',
      type: 'bookingRequested',
      title: `New booking request at ${booking.venue.name}`,
      body: describeSlot(booking),
      path: getRequestPath(booking),
      isEmailedWhenUnread: true,
    });
  }

  /** Marks the managers' notification of a request as read, so that no reminder email follows. */
  async dismissRequest(transaction: Transaction, booking: BookingRow): Promise<void> {
    for (const managerId of await listManagerIds(transaction, booking.venue.id)) {
      await this.notifications.markPathRead(transaction, managerId, getRequestPath(booking));
    }
  }

  notifyConfirmed(transaction: Transaction, booking: BookingRow): Promise<void> {
    return this.notifications.sendNotification(transaction, {
      userIds: [booking.userId],
      category: 'booking',
      type: 'bookingConfirmed',
      title: `${booking.venue.name} confirmed your booking`,
      body: describeSlot(booking),
      path: '/bookings',
    });
  }

  notifyCancelled(transaction: Transaction, booking: BookingRow, reason: string): Promise<void> {
    const action = booking.state === 'requested' ? 'declined your request' : 'cancelled your booking';
    return this.notifications.sendNotification(transaction, {
      userIds: [booking.userId],
      category: 'booking',
      type: 'bookingCancelled',
      title: `${booking.venue.name} ${action}`,
      body: `${describeSlot(booking)}. “${reason}”`,
      path: '/bookings?scope=past',
    });
  }

  notifyLapsed(transaction: Transaction, booking: BookingRow): Promise<void> {
    return this.notifications.sendNotification(transaction, {
      userIds: [booking.userId],
      category: 'booking',
      type: 'bookingLapsed',
      title: `${booking.venue.name} didn't answer your request in time`,
      body: describeSlot(booking),
      path: '/bookings?scope=past',
    });
  }
}
