import {
  CHALLENGE_TARGET_RANGES,
  type ChallengeRules,
  type ChallengeRuleViolation,
  getCalendarDate,
  listChallengeRuleViolations,
  listChallengeTypes,
  MAX_CHALLENGE_DAY_COUNT,
} from '@outdo/domain';
import { ValidationError } from '../common/errors';

export const RULE_FIELDS = ['sport', 'type', 'targetValue', 'startDate', 'endDate', 'timeZone'] as const;

export function assertValidRules(rules: ChallengeRules & { timeZone: string }, now: Date): void {
  const today = getCalendarDate(now, rules.timeZone);
  const violations = listChallengeRuleViolations(rules, today);
  if (violations.length === 0) return;

  const { min, max } = CHALLENGE_TARGET_RANGES[rules.type];
  const fieldErrors: Record<ChallengeRuleViolation, [string, string]> = {
    typeUnavailable: [
      'type',
      `must be ${listChallengeTypes(rules.sport).join(' or ')} for sport ${rules.sport}`,
    ],
    targetMissing: ['targetValue', `is required for type ${rules.type}`],
    targetOutOfRange: [
      'targetValue',
      `must be from ${min} to ${max} ${rules.type === 'matchWins' ? 'whole wins' : 'metres'}`,
    ],
    startInPast: ['startDate', `must be ${today} or later`],
    endBeforeStart: ['endDate', 'must not be before startDate'],
    tooManyDays: ['endDate', `must give at most ${MAX_CHALLENGE_DAY_COUNT} days`],
  };
  throw new ValidationError(Object.fromEntries(violations.map((violation) => fieldErrors[violation])));
}
