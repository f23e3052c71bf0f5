import { parseTimeOfDay } from '@outdo/domain';
import { DateTime } from 'luxon';
import type { SlotPattern, TimeSpan } from './dto/slot.dto';

/** Returns the calendar day `date` (YYYY-MM-DD), which lasts 23 or 25 hours when the clocks change. */
export function getDaySpan(date: string, timeZone: string): TimeSpan {
  const day = DateTime.fromISO(date, { zone: timeZone });
  return { startsAt: day.toJSDate(), endsAt: day.plus({ days: 1 }).startOf('day').toJSDate() };
}

/** "Sat 23 Jan, 10:30" */
export function formatLocalTime(date: Date, timeZone: string): string {
  return DateTime.fromJSDate(date, { zone: timeZone }).setLocale('en-US').toFormat('ccc d LLL, HH:mm');
}

/**
 * Returns a pattern's slots in order. Each starts at the same wall-clock time every week.
 * When the clocks go forward, a slot whose start does not exist or that overlaps the previous one is omitted.
 */
export function expandSlotPattern(pattern: SlotPattern, timeZone: string): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const wallTime of listWallClockStarts(pattern)) {
    const start = wallTime.setZone(timeZone, { keepLocalTime: true });
    const isExistingTime = start.hour === wallTime.hour && start.minute === wallTime.minute;
    const previousEnd = spans.at(-1)?.endsAt;
    if (!isExistingTime || (previousEnd && start.toJSDate() < previousEnd)) continue;
    spans.push({
      startsAt: start.toJSDate(),
      endsAt: start.plus({ minutes: pattern.durationMin }).toJSDate(),
    });
  }
  return spans;
}

/** UTC represents the wall clock here, because its arithmetic has no daylight saving. */
function listWallClockStarts(pattern: SlotPattern): DateTime[] {
  const firstStart = DateTime.fromISO(pattern.startDate, { zone: 'utc' }).plus({
    minutes: parseTimeOfDay(pattern.startTime),
  });
  return Array.from({ length: pattern.weekCount * 7 }, (_, days) => firstStart.plus({ days }))
    .filter((dayStart) => pattern.weekdays.includes(dayStart.weekday))
    .flatMap((dayStart) =>
      Array.from({ length: pattern.dailySlotCount }, (_, slotIndex) =>
        dayStart.plus({ minutes: slotIndex * pattern.durationMin }),
      ),
    );
}
