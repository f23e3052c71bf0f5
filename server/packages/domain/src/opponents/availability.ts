// An availability mask has one bit per weekday and period: Monday morning is bit 0, Sunday evening bit 20.

export const DAYS_OF_WEEK = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
export type DayOfWeek = (typeof DAYS_OF_WEEK)[number];

export const DAY_PERIODS = ['morning', 'afternoon', 'evening'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

export const WORKING_DAYS = DAYS_OF_WEEK.slice(0, 5);
export const WEEKEND_DAYS = DAYS_OF_WEEK.slice(5);
export const FULL_AVAILABILITY_MASK = 2 ** (DAYS_OF_WEEK.length * DAY_PERIODS.length) - 1;

/** Local hours. `endHour` is exclusive, and an invitation proposes `defaultHour`. */
export const DAY_PERIOD_HOURS: Record<
  DayPeriod,
  { startHour: number; endHour: number; defaultHour: number }
> = {
  morning: { startHour: 6, endHour: 12, defaultHour: 10 },
  afternoon: { startHour: 12, endHour: 17, defaultHour: 15 },
  evening: { startHour: 17, endHour: 23, defaultHour: 19 },
};

const MAX_DESCRIBED_GROUP_COUNT = 2;

/** Returns the mask of every combination of `weekdays` and `periods`. */
export function createAvailabilityMask(
  weekdays: readonly DayOfWeek[],
  periods: readonly DayPeriod[] = DAY_PERIODS,
): number {
  return weekdays
    .flatMap((weekday) =>
      periods.map(
        (period) => DAYS_OF_WEEK.indexOf(weekday) * DAY_PERIODS.length + DAY_PERIODS.indexOf(period),
      ),
    )
    .reduce((mask, bitIndex) => mask | (1 << bitIndex), 0);
}

export function isAvailable(mask: number, weekday: DayOfWeek, period: DayPeriod): boolean {
  return (mask & createAvailabilityMask([weekday], [period])) !== 0;
}

export function countAvailableSlots(mask: number): number {
  return mask.toString(2).replaceAll('0', '').length;
}

/** Returns undefined for an hour of the night. */
export function findDayPeriod(hour: number): DayPeriod | undefined {
  return DAY_PERIODS.find(
    (period) => hour >= DAY_PERIOD_HOURS[period].startHour && hour < DAY_PERIOD_HOURS[period].endHour,
  );
}

/** Summarises a non-zero mask by its two fullest periods: "Tuesday and Thursday evenings". */
export function describeAvailability(mask: number): string {
  if (mask === FULL_AVAILABILITY_MASK) return 'any time';
  const wholeDays = DAYS_OF_WEEK.filter((weekday) =>
    DAY_PERIODS.every((period) => isAvailable(mask, weekday, period)),
  );
  if (mask === createAvailabilityMask(wholeDays)) return `all day on ${describeWeekdays(wholeDays)}`;

  return DAY_PERIODS.map((period) => ({
    period,
    weekdays: DAYS_OF_WEEK.filter((weekday) => isAvailable(mask, weekday, period)),
  }))
    .filter(({ weekdays }) => weekdays.length > 0)
    .sort((left, right) => right.weekdays.length - left.weekdays.length)
    .slice(0, MAX_DESCRIBED_GROUP_COUNT)
    .map(({ period, weekdays }) => describePeriod(period, weekdays))
    .join(', ');
}

function describePeriod(period: DayPeriod, weekdays: DayOfWeek[]): string {
  if (weekdays.length === DAYS_OF_WEEK.length) return `every ${period}`;
  return `${findGroupName(weekdays) ?? joinWeekdays(weekdays)} ${period}s`;
}

function describeWeekdays(weekdays: DayOfWeek[]): string {
  const groupName = findGroupName(weekdays);
  return groupName ? `${groupName}s` : joinWeekdays(weekdays);
}

function findGroupName(weekdays: DayOfWeek[]): string | undefined {
  if (weekdays.join() === WORKING_DAYS.join()) return 'weekday';
  return weekdays.join() === WEEKEND_DAYS.join() ? 'weekend' : undefined;
}

function joinWeekdays(weekdays: DayOfWeek[]): string {
  if (weekdays.length <= 2) return weekdays.join(' and ');
  const abbreviations = weekdays.map((weekday) => weekday.slice(0, 3));
  return `${abbreviations.slice(0, -1).join(', ')} and ${abbreviations.at(-1)}`;
}
