import { isActivitySport, type Sport } from '../sports';
import { countChallengeDays, type ChallengeDates } from './window';

export const CHALLENGE_TYPES = ['distanceTotal', 'bestTime', 'matchWins'] as const;
export type ChallengeType = (typeof CHALLENGE_TYPES)[number];

export const CHALLENGE_ACCESS_LEVELS = ['public', 'invite'] as const;
export type ChallengeAccess = (typeof CHALLENGE_ACCESS_LEVELS)[number];

/** Why an activity or a match inside a challenge's window does not count. */
export const CHALLENGE_EXCLUSION_REASONS = [
  'private',
  'followersOnly',
  'tooFast',
  'duplicate',
  'tooShort',
  'unreliableTime',
  'tooLate',
  'resultsFinal',
  'friendly',
  'unconfirmed',
  'unaccepted',
  'unfinished',
  'draw',
  'loss',
] as const;
export type ChallengeExclusionReason = (typeof CHALLENGE_EXCLUSION_REASONS)[number];

export const MAX_CHALLENGE_DAY_COUNT = 366;

/** Inclusive bounds of `targetValue`, in metres or wins. */
export const CHALLENGE_TARGET_RANGES: Record<ChallengeType, { min: number; max: number }> = {
  distanceTotal: { min: 1, max: 100_000_000 },
  bestTime: { min: 1000, max: 1_000_000 },
  matchWins: { min: 1, max: 1000 },
};

export interface ChallengeTarget {
  type: ChallengeType;
  /** The optional goal in metres or wins, or the required distance of a `bestTime` challenge. */
  targetValue: number | null;
}

export interface ChallengeRules extends ChallengeTarget, ChallengeDates {
  sport: Sport;
}

export type ChallengeRuleViolation =
  'typeUnavailable' | 'targetMissing' | 'targetOutOfRange' | 'startInPast' | 'endBeforeStart' | 'tooManyDays';

/** The first type is the default. */
export function listChallengeTypes(sport: Sport): [ChallengeType, ...ChallengeType[]] {
  return isActivitySport(sport) ? [...CHALLENGE_TYPES] : ['matchWins'];
}

/** Returns the value that completes the challenge. The target of a `bestTime` challenge is not a goal. */
export function getChallengeGoal({ type, targetValue }: ChallengeTarget): number | null {
  return type === 'bestTime' ? null : targetValue;
}

export function isChallengeGoalReached(target: ChallengeTarget, value: number | null): boolean {
  const goal = getChallengeGoal(target);
  return goal !== null && value !== null && value >= goal;
}

/** @param today The current date in the challenge's time zone, as YYYY-MM-DD. */
export function listChallengeRuleViolations(rules: ChallengeRules, today: string): ChallengeRuleViolation[] {
  const violations: ChallengeRuleViolation[] = [];
  if (!listChallengeTypes(rules.sport).includes(rules.type)) violations.push('typeUnavailable');
  if (rules.type === 'bestTime' && rules.targetValue === null) violations.push('targetMissing');
  if (!isTargetInRange(rules)) violations.push('targetOutOfRange');
  if (rules.startDate < today) violations.push('startInPast');
  if (rules.endDate < rules.startDate) violations.push('endBeforeStart');
  if (countChallengeDays(rules) > MAX_CHALLENGE_DAY_COUNT) violations.push('tooManyDays');
  return violations;
}

export function isTargetInRange({ type, targetValue }: ChallengeTarget): boolean {
  if (targetValue === null) return true;
  const { min, max } = CHALLENGE_TARGET_RANGES[type];
  return targetValue >= min && targetValue <= max && (type !== 'matchWins' || Number.isInteger(targetValue));
}
