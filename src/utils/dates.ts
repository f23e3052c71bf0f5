import { DateTime } from 'luxon';

// Each function uses the device's time zone unless `timeZone` names another.

export function toDateTime(date: Date, timeZone?: string): DateTime {
  return DateTime.fromJSDate(date, { zone: timeZone }).setLocale('en-US');
}

/** "19:30" */
export function formatTime(date: Date, timeZone?: string): string {
  return toDateTime(date, timeZone).toFormat('HH:mm');
}

/** "26 Jan", with the year if it is not the current one. */
export function formatDate(date: Date, timeZone?: string): string {
  const dateTime = toDateTime(date, timeZone);
  return dateTime.toFormat(dateTime.hasSame(DateTime.now(), 'year') ? 'd LLL' : 'd LLL yyyy');
}

/** "Today", "Tomorrow", "Yesterday" or "Tue 26 Jan". */
export function formatDay(date: Date, timeZone?: string): string {
  const dateTime = toDateTime(date, timeZone);
  const today = toDateTime(new Date(), timeZone).startOf('day');
  const dayOffset = Math.round(dateTime.startOf('day').diff(today, 'days').days);
  return (
    ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ??
    `${dateTime.toFormat('ccc')} ${formatDate(date, timeZone)}`
  );
}

/** "Today, 07:12" */
export function formatDayAndTime(date: Date, timeZone?: string): string {
  return `${formatDay(date, timeZone)}, ${formatTime(date, timeZone)}`;
}

/** "just now", "35 min ago", "2 h ago", "3 d ago", then the date. */
export function formatTimeAgo(date: Date): string {
  const minutes = Math.floor((Date.now() - date.getTime()) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  if (minutes < 7 * 24 * 60) return `${Math.floor(minutes / (24 * 60))} d ago`;
  return formatDate(date);
}
