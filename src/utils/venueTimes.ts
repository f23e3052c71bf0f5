import { getOpeningStatus, MINUTES_PER_DAY, type OpeningPeriod } from '@outdo/domain';
import { DateTime } from 'luxon';
import { formatTime, toDateTime } from './dates';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** Returns the YYYY-MM-DD date in `timeZone`. */
export function toLocalDate(date: Date, timeZone?: string): string {
  return toDateTime(date, timeZone).toFormat('yyyy-LL-dd');
}

export function parseLocalDate(localDate: string, timeZone?: string): DateTime {
  return DateTime.fromISO(localDate, { zone: timeZone }).setLocale('en-US');
}

/** "Sat 10:30", or "Sat 23 Jan 10:30" when the weekday alone is ambiguous. */
export function formatSlotStart(date: Date, timeZone: string): string {
  const dateTime = toDateTime(date, timeZone);
  return dateTime.toFormat(dateTime.diffNow('days').days < 6 ? 'ccc HH:mm' : 'ccc d LLL HH:mm');
}

/** "10:30–12:00" */
export function formatTimeSpan(
  { startsAt, endsAt }: { startsAt: Date; endsAt: Date },
  timeZone: string,
): string {
  return `${formatTime(startsAt, timeZone)}–${formatTime(endsAt, timeZone)}`;
}

export function hasDeviceOffset(timeZone: string): boolean {
  return toDateTime(new Date(), timeZone).offset === DateTime.now().offset;
}

export function formatOpeningPeriod({ opensAt, closesAt }: OpeningPeriod): string {
  return opensAt === '00:00' && closesAt === '00:00' ? 'Open 24 hours' : `${opensAt}–${closesAt}`;
}

/** Returns null for a venue that has published no hours. */
export function describeOpeningStatus(
  { hours, timeZone }: { hours: OpeningPeriod[]; timeZone: string },
  now = new Date(),
): { isOpen: boolean; label: string } | null {
  if (hours.length === 0) return null;
  // UTC represents the wall clock here, because its arithmetic has no daylight saving.
  const wallTime = toDateTime(now, timeZone).setZone('utc', { keepLocalTime: true });
  const { isOpen, minutesUntilChange } = getOpeningStatus(hours, wallTime);
  if (minutesUntilChange === null) return { isOpen, label: 'Open 24 hours' };
  const changeTime = wallTime
    .plus({ minutes: minutesUntilChange })
    .toFormat(minutesUntilChange < MINUTES_PER_DAY ? 'HH:mm' : 'ccc HH:mm');
  return { isOpen, label: isOpen ? `Open until ${changeTime}` : `Opens ${changeTime}` };
}
