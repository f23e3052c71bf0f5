import { DAY_MS } from '../time';
import type { ChallengeType } from './rules';
import {
  type ChallengeDates,
  type ChallengeWindow,
  countChallengeDays,
  getCalendarDate,
  subtractCalendarDates,
} from './window';

/** A counted activity or match. */
export interface ChallengeContribution {
  occurredAt: Date;
  /** Metres, seconds, or 1 for a win. */
  value: number;
}

/** Returns the entry's value in whole metres, seconds or wins, or null when nothing counts. */
export function calculateChallengeValue(type: ChallengeType, values: number[]): number | null {
  if (values.length === 0) return null;
  return Math.round(type === 'bestTime' ? Math.min(...values) : values.reduce((sum, value) => sum + value));
}

/** Returns the entry's value at the end of each day, from the first day to that of `now` or the last. */
export function calculateDailyValues(
  challenge: ChallengeDates & { type: ChallengeType; timeZone: string },
  contributions: ChallengeContribution[],
  now: Date,
): (number | null)[] {
  const getDayIndex = (instant: Date) =>
    subtractCalendarDates(getCalendarDate(instant, challenge.timeZone), challenge.startDate);
  const dayCount = Math.max(0, Math.min(getDayIndex(now) + 1, countChallengeDays(challenge)));
  const dayValues = contributions.map(({ occurredAt, value }) => ({
    dayIndex: getDayIndex(occurredAt),
    value,
  }));
  return Array.from({ length: dayCount }, (_, lastDayIndex) =>
    calculateChallengeValue(
      challenge.type,
      dayValues.filter(({ dayIndex }) => dayIndex <= lastDayIndex).map(({ value }) => value),
    ),
  );
}

export interface GoalPace {
  remainingValue: number;
  /** The difference from an even pace towards the goal. Negative when behind. */
  leadValue: number;
  requiredDailyValue: number;
}

export function calculateGoalPace(window: ChallengeWindow, goal: number, value: number, now: Date): GoalPace {
  const durationMs = window.endsAt.getTime() - window.startsAt.getTime();
  const remainingMs = Math.min(durationMs, Math.max(0, window.endsAt.getTime() - now.getTime()));
  const remainingValue = Math.max(0, goal - value);
  return {
    remainingValue,
    leadValue: value - goal * (1 - remainingMs / durationMs),
    requiredDailyValue: remainingValue / Math.max(1, Math.ceil(remainingMs / DAY_MS)),
  };
}
