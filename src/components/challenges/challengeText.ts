import {
  type ChallengeDates,
  type ChallengeExclusionReason,
  type ChallengeState,
  type ChallengeType,
  countChallengeDays,
  formatChallengeValue,
  formatCount,
  formatDistance,
  formatDuration,
  formatKilometres,
  HOUR_MS,
  type Sport,
  SPORT_CATALOGUE,
} from '@outdo/domain';
import { DateTime } from 'luxon';

/** From this length, a range without years, such as "5 Jan – 4 Jan", is ambiguous. */
const MIN_DAY_COUNT_FOR_YEARS = 330;

export const TYPE_LABELS: Record<ChallengeType, string> = {
  distanceTotal: 'Total distance',
  bestTime: 'Best time',
  matchWins: 'Match wins',
};

export const VALUE_LABELS: Record<ChallengeType, string> = {
  distanceTotal: 'Your distance',
  bestTime: 'Your best time',
  matchWins: 'Your wins',
};

export const EXCLUSION_MESSAGES: Record<ChallengeExclusionReason, string> = {
  private: "Private, so it doesn't count",
  followersOnly: 'Followers only, and this challenge is public',
  tooFast: "Too fast for this sport, so it doesn't count",
  duplicate: 'Overlaps another recording, so only that one counts',
  tooShort: 'Shorter than the challenge distance',
  unreliableTime: 'Its clock jumps back, so it has no best time',
  tooLate: 'Arrived more than a day after the end',
  resultsFinal: 'The results were already final',
  friendly: "A friendly, so it doesn't count",
  unconfirmed: 'Waiting for the result to be confirmed',
  unaccepted: 'Counts only if your opponent approves it',
  unfinished: 'Unfinished, so nobody won',
  draw: 'A draw, and only wins count',
  loss: 'A loss, and only wins count',
};

/** Splits a value into its numeral and its unit, for a `Stat`. */
export function splitChallengeValue(
  type: ChallengeType,
  value: number | null,
): { value: string; unit?: string } {
  if (type === 'distanceTotal') return { value: formatKilometres(value ?? 0), unit: 'km' };
  if (type === 'bestTime') return { value: value === null ? '–:––' : formatDuration(value) };
  return { value: String(value ?? 0), unit: value === 1 ? 'win' : 'wins' };
}

/** Formats the difference between two values: "1.3 km", "12 s", "1:05", "2 wins". */
export function formatGap(type: ChallengeType, gap: number): string {
  return type === 'bestTime' && gap < 60 ? `${gap} s` : formatChallengeValue(type, gap);
}

/** "68.4 of 100 km" or "7 of 10" */
export function describeGoalProgress(type: ChallengeType, value: number, goal: number): string {
  return type === 'matchWins'
    ? `${value} of ${goal}`
    : `${formatKilometres(value)} of ${formatDistance(goal)}`;
}

/** "run", "ride" or "win" */
export function getSourceNoun({ type, sport }: { type: ChallengeType; sport: Sport }): string {
  return type === 'matchWins' ? 'win' : SPORT_CATALOGUE[sport].label.toLowerCase();
}

/** "248 runners" */
export function describeParticipants({
  sport,
  participantCount,
}: {
  sport: Sport;
  participantCount: number;
}): string {
  return formatCount(participantCount, SPORT_CATALOGUE[sport].athleteNoun);
}

export function formatCalendarDate(date: string, format = 'd LLL'): string {
  return DateTime.fromISO(date, { locale: 'en-US' }).toFormat(format);
}

/** Like `formatCalendarDate`, and appends the year unless it is the current one. */
export function formatDateWithYear(date: string, format = 'd LLL'): string {
  const isThisYear = DateTime.fromISO(date).hasSame(DateTime.now(), 'year');
  return formatCalendarDate(date, isThisYear ? format : `${format} yyyy`);
}

/** "1–31 Jan" or "25 Jan – 7 Feb", with the year of the end if that is not the current one. */
export function formatDateRange({ startDate, endDate }: ChallengeDates): string {
  const endText = formatDateWithYear(endDate);
  if (startDate === endDate) return endText;
  if (
    countChallengeDays({ startDate, endDate }) >= MIN_DAY_COUNT_FOR_YEARS &&
    startDate.slice(0, 4) !== endDate.slice(0, 4)
  )
    return `${formatCalendarDate(startDate, 'd LLL yyyy')} – ${formatCalendarDate(endDate, 'd LLL yyyy')}`;
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isOneMonth
    ? `${formatCalendarDate(startDate, 'd')}–${endText}`
    : `${formatCalendarDate(startDate)} – ${endText}`;
}

/** "Europe/Lisbon" becomes "Lisbon time". */
export function formatTimeZone(timeZone: string): string {
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ')} time`;
}

interface ChallengeTiming {
  state: ChallengeState;
  isFinal: boolean;
  startsAt: Date | string;
  endsAt: Date | string;
}

/** "Starts in 3 days", "9 days left", "5 h left", "Provisional" or "Final". */
export function describeTiming({ state, isFinal, startsAt, endsAt }: ChallengeTiming): string {
  if (state === 'upcoming') return `Starts in ${formatTimeUntil(startsAt)}`;
  if (state === 'active') return `${formatTimeUntil(endsAt)} left`;
  return isFinal ? 'Final' : 'Provisional';
}

/** "9 days", "5 h" or "12 min" */
export function formatTimeUntil(instant: Date | string): string {
  const hours = (new Date(instant).getTime() - Date.now()) / HOUR_MS;
  if (hours < 1) return `${Math.max(1, Math.floor(hours * 60))} min`;
  return hours < 24 ? `${Math.floor(hours)} h` : formatCount(Math.ceil(hours / 24), 'day');
}
