import { HOUR_MS, MINUTE_MS } from '@outdo/domain';
import { type PropsWithChildren, useEffect } from 'react';
import type { Reminder } from '../../gateways/device.gateways';
import { useGateways } from '../../hooks/useAppContext';
import { useUpcomingBookings } from '../../hooks/useBookings';
import type { Booking } from '../../models/venue.model';
import { formatTime } from '../../utils/dates';

/** An hour before the cancellation deadline, so that the athlete can still free the slot. */
const EARLY_REMINDER_LEAD_MS = 3 * HOUR_MS;
/** For a booking that was made after the early reminder's time. */
const LATE_REMINDER_LEAD_MS = 30 * MINUTE_MS;

/** Keeps a device reminder for each confirmed booking. */
export function BookingsProvider({ children }: PropsWithChildren) {
  const { localNotifications } = useGateways();
  const { data: bookings } = useUpcomingBookings();

  useEffect(() => {
    if (!bookings) return;
    const reminders = bookings.filter(({ state }) => state === 'confirmed').map(createReminder);
    void localNotifications.replaceReminders('bookings', reminders);
  }, [bookings, localNotifications]);

  return children;
}

function createReminder({
  id,
  venue,
  courtName,
  startsAt,
  createdAt,
  cancellationDeadline,
}: Booking): Reminder {
  const isEarly = startsAt.getTime() - createdAt.getTime() > EARLY_REMINDER_LEAD_MS;
  const detail = isEarly
    ? `You can cancel until ${formatTime(cancellationDeadline, venue.timeZone)}`
    : venue.address;
  return {
    id,
    title: `${venue.name} at ${formatTime(startsAt, venue.timeZone)}`,
    body: `${courtName} · ${detail}`,
    path: '/bookings',
    date: new Date(startsAt.getTime() - (isEarly ? EARLY_REMINDER_LEAD_MS : LATE_REMINDER_LEAD_MS)),
  };
}
