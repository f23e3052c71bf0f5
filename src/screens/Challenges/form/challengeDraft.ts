import {
  addCalendarDays,
  CHALLENGE_TARGET_RANGES,
  type ChallengeAccess,
  type ChallengeDates,
  type ChallengeRules,
  type ChallengeType,
  formatDistance,
  formatTypedDistance,
  isTargetInRange,
  listChallengeRuleViolations,
  listChallengeTypes,
  MAX_CHALLENGE_DAY_COUNT,
  parseTypedDistance,
  type Sport,
} from '@outdo/domain';
import type { ChallengeDetail } from '../../../models/challenge.model';

const DEFAULT_DAY_COUNT = 14;

/** The form's input. */
export interface ChallengeDraft extends ChallengeDates {
  /** Null while the suggested title applies. */
  title: string | null;
  description: string;
  sport: Sport;
  type: ChallengeType;
  /** Kilometres or wins as typed. Empty for no goal. */
  targetText: string;
  access: ChallengeAccess;
  timeZone: string;
}

interface ParsedTarget {
  targetValue: number | null;
  error?: string;
  /** The possible readings of an ambiguous distance, in metres. */
  candidatesM?: number[];
}

export function createDates(startDate: string, dayCount: number): ChallengeDates {
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) };
}

/** Returns the target in the unit of the form's field: kilometres or wins. */
export function toFieldValue(type: ChallengeType, targetValue: number): number {
  return type === 'matchWins' ? targetValue : targetValue / 1000;
}

export function formatTargetText(type: ChallengeType, targetValue: number | null): string {
  if (targetValue === null) return '';
  return type === 'matchWins' ? String(targetValue) : formatTypedDistance(targetValue);
}

export function getDefaultTargetText(sport: Sport, type: ChallengeType): string {
  if (type === 'matchWins') return '5';
  if (type === 'bestTime') return sport === 'ride' ? '20' : '5';
  return sport === 'ride' ? '200' : '50';
}

export function createDefaultDraft(sport: Sport, today: string, timeZone: string): ChallengeDraft {
  const [type] = listChallengeTypes(sport);
  const targetText = getDefaultTargetText(sport, type);
  return {
    title: null,
    description: '',
    sport,
    type,
    targetText,
    access: 'invite',
    timeZone,
    ...createDates(today, DEFAULT_DAY_COUNT),
  };
}

export function copyToDraft(challenge: ChallengeDetail): ChallengeDraft {
  const { title, description, sport, type, access, timeZone, startDate, endDate } = challenge;
  return {
    title,
    description,
    sport,
    type,
    access,
    timeZone,
    startDate,
    endDate,
    targetText: formatTargetText(type, challenge.targetValue),
  };
}

/** Keeps the type if the sport offers it, and a target that the athlete has changed if the type stays. */
export function changeSport(draft: ChallengeDraft, sport: Sport): ChallengeDraft {
  const types = listChallengeTypes(sport);
  const type =
    types.includes(draft.type) && listChallengeTypes(draft.sport).length === types.length
      ? draft.type
      : types[0];
  const isTargetKept = type === draft.type && draft.targetText !== getDefaultTargetText(draft.sport, type);
  return {
    ...draft,
    sport,
    type,
    targetText: isTargetKept ? draft.targetText : getDefaultTargetText(sport, type),
  };
}

export function parseTarget({ type, targetText }: ChallengeDraft): ParsedTarget {
  const text = targetText.trim();
  if (text === '')
    return { targetValue: null, error: type === 'bestTime' ? 'Enter the distance to race.' : undefined };
  if (type === 'matchWins') {
    return /^\d+$/.test(text)
      ? checkTargetRange(type, Number(text))
      : { targetValue: null, error: 'Enter a whole number of wins.' };
  }
  const distance = parseTypedDistance(text);
  if (distance.status === 'valid') return checkTargetRange(type, distance.distanceM);
  if (distance.status === 'invalid') return { targetValue: null, error: 'Enter a distance, like 5 or 21.1.' };
  return { targetValue: null, error: 'Which do you mean?', candidatesM: distance.candidatesM };
}

export function toRules(draft: ChallengeDraft): ChallengeRules {
  const { sport, type, startDate, endDate } = draft;
  return { sport, type, startDate, endDate, targetValue: parseTarget(draft).targetValue };
}

export function findDateError(draft: ChallengeDraft, today: string): string | undefined {
  const violations = listChallengeRuleViolations(toRules(draft), today);
  if (violations.includes('startInPast')) return 'Start today or later.';
  if (violations.includes('endBeforeStart')) return "The last day can't be before the first.";
  return violations.includes('tooManyDays') ? `Keep it to ${MAX_CHALLENGE_DAY_COUNT} days.` : undefined;
}

function checkTargetRange(type: ChallengeType, targetValue: number): ParsedTarget {
  if (isTargetInRange({ type, targetValue })) return { targetValue };
  const { min, max } = CHALLENGE_TARGET_RANGES[type];
  const rangeText =
    type === 'matchWins' ? `${min} to ${max} wins` : `${formatDistance(min)} to ${formatDistance(max)}`;
  return { targetValue: null, error: `Choose from ${rangeText}.` };
}
