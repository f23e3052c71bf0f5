import { DAY_MS, MINUTE_MS } from '../time';

const MAX_UTC_OFFSET_MINUTES = 15 * 60;

export const CHALLENGE_STATES = ['upcoming', 'active', 'finished'] as const;
export type ChallengeState = (typeof CHALLENGE_STATES)[number];

/** The first and the last day, as YYYY-MM-DD. */
export interface ChallengeDates {
  startDate: string;
  endDate: string;
}

export interface ChallengeWindow {
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

export function calculateChallengeWindow(dates: ChallengeDates, timeZone: string): ChallengeWindow {
  return {
    startsAt: findStartOfDay(dates.startDate, timeZone),
    endsAt: findStartOfDay(addCalendarDays(dates.endDate, 1), timeZone),
  };
}

export function getChallengeState({ startsAt, endsAt }: ChallengeWindow, now: Date): ChallengeState {
  if (now < startsAt) return 'upcoming';
  return now < endsAt ? 'active' : 'finished';
}

/** Returns the instant from which an upload or a submitted result is too late. */
export function getSubmissionDeadline({ endsAt }: ChallengeWindow): Date {
  return new Date(endsAt.getTime() + DAY_MS);
}

/** Returns the instant at which the standings become final even if a result is unconfirmed. */
export function getConfirmationDeadline({ endsAt }: ChallengeWindow): Date {
  return new Date(endsAt.getTime() + 4 * DAY_MS);
}

/** Counts calendar days, so that a change of daylight saving time has no effect. */
export function countChallengeDays({ startDate, endDate }: ChallengeDates): number {
  return subtractCalendarDates(endDate, startDate) + 1;
}

export function subtractCalendarDates(laterDate: string, earlierDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Returns the date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const formatterKey = timeZone.toLowerCase();
  const formatter =
    formatters.get(formatterKey) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formatters.set(formatterKey, formatter);
  const [month, day, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Uses a binary search, because a day on which daylight saving time starts can lack a midnight. */
function findStartOfDay(date: string, timeZone: string): Date {
  const getInstant = (offsetMinutes: number) => new Date(Date.parse(date) + offsetMinutes * MINUTE_MS);
  let lowMinutes = -MAX_UTC_OFFSET_MINUTES;
  let highMinutes = MAX_UTC_OFFSET_MINUTES;
  while (lowMinutes < highMinutes) {
    const middleMinutes = Math.floor((lowMinutes + highMinutes) / 2);
    if (getCalendarDate(getInstant(middleMinutes), timeZone) < date) lowMinutes = middleMinutes + 1;
    else highMinutes = middleMinutes;
  }
  return getInstant(lowMinutes);
}
