export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** ISO 8601 weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** Times are "HH:mm" on the venue's wall clock. A `closesAt` at or before `opensAt` is on the next day. */
export interface OpeningPeriod {
  weekday: number;
  opensAt: string;
  closesAt: string;
}

export interface WallClockTime {
  weekday: number;
  hour: number;
  minute: number;
}

/** Minutes since Monday 00:00, with `endMinute` excluded. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface OpeningStatus {
  isOpen: boolean;
  /** Null for a venue that never closes or has no hours. */
  minutesUntilChange: number | null;
}

/** Converts "HH:mm" to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes since a midnight to "HH:mm". */
export function formatTimeOfDay(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function getMinuteOfWeek({ weekday, hour, minute }: WallClockTime): number {
  return (weekday - 1) * MINUTES_PER_DAY + hour * 60 + minute;
}

/** Returns sorted, disjoint ranges within one week. A period that passes Sunday midnight is split. */
export function listOpenRanges(hours: readonly OpeningPeriod[]): MinuteRange[] {
  const ranges = hours.flatMap(toMinuteRanges).sort((left, right) => left.startMinute - right.startMinute);
  const mergedRanges: MinuteRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.startMinute <= previous.endMinute) {
      previous.endMinute = Math.max(previous.endMinute, range.endMinute);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

export function getOpeningStatus(hours: readonly OpeningPeriod[], time: WallClockTime): OpeningStatus {
  const ranges = listOpenRanges(hours);
  const isOpenAt = (minute: number) =>
    ranges.some(({ startMinute, endMinute }) => {
      const minuteOfWeek = minute % MINUTES_PER_WEEK;
      return startMinute <= minuteOfWeek && minuteOfWeek < endMinute;
    });
  const currentMinute = getMinuteOfWeek(time);
  const isOpen = isOpenAt(currentMinute);
  const boundaries = ranges.flatMap(({ startMinute, endMinute }) => [startMinute, endMinute]);
  const changeMinute = [...boundaries, ...boundaries.map((minute) => minute + MINUTES_PER_WEEK)].find(
    (minute) => minute > currentMinute && isOpenAt(minute) !== isOpen,
  );
  return { isOpen, minutesUntilChange: changeMinute === undefined ? null : changeMinute - currentMinute };
}

function toMinuteRanges({ weekday, opensAt, closesAt }: OpeningPeriod): MinuteRange[] {
  const dayStartMinute = (weekday - 1) * MINUTES_PER_DAY;
  const startMinute = dayStartMinute + parseTimeOfDay(opensAt);
  const endMinute = dayStartMinute + parseTimeOfDay(closesAt) + (closesAt <= opensAt ? MINUTES_PER_DAY : 0);
  if (endMinute <= MINUTES_PER_WEEK) return [{ startMinute, endMinute }];
  return [
    { startMinute, endMinute: MINUTES_PER_WEEK },
    { startMinute: 0, endMinute: endMinute - MINUTES_PER_WEEK },
  ];
}
