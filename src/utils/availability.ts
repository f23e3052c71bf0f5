import { DAY_PERIOD_HOURS, DAY_PERIODS, findDayPeriod, isAvailable, DAYS_OF_WEEK } from '@outdo/domain';
import { toDateTime } from './dates';

/** An invitation leaves the other athlete this long to answer and get there. */
const MIN_NOTICE_MS = 3 * 60 * 60 * 1000;
/** Today and the 7 days after it, so that a time that has just passed comes up next week. */
const SEARCHED_DAY_COUNT = 8;

/** Tests whether `date`, read in `timeZone`, falls in a slot of `availabilityMask`. */
export function isFreeAt(availabilityMask: number, date: Date, timeZone?: string): boolean {
  const dateTime = toDateTime(date, timeZone);
  const weekday = DAYS_OF_WEEK[dateTime.weekday - 1];
  const period = findDayPeriod(dateTime.hour);
  return weekday !== undefined && period !== undefined && isAvailable(availabilityMask, weekday, period);
}

/** Lists a start time for each slot of `availabilityMask` in the week after `now`, earliest first. */
export function listNextFreeTimes(availabilityMask: number, now: Date, timeZone?: string): Date[] {
  const today = toDateTime(now, timeZone).startOf('day');
  return Array.from({ length: SEARCHED_DAY_COUNT }, (_, dayOffset) => today.plus({ days: dayOffset }))
    .flatMap((day) =>
      DAY_PERIODS.map((period) => day.set({ hour: DAY_PERIOD_HOURS[period].defaultHour }).toJSDate()),
    )
    .filter(
      (date) => date.getTime() - now.getTime() >= MIN_NOTICE_MS && isFreeAt(availabilityMask, date, timeZone),
    );
}
