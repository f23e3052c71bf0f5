import { formatCount, formatDistance, formatDuration } from '../format';
import type { ChallengeRules, ChallengeTarget, ChallengeType } from './rules';
import { countChallengeDays } from './window';

const DURATION_NAMES: Record<number, string> = { 1: 'a day', 14: 'two weeks' };

/** Returns a value for use in a sentence: "68.4 km", "21:46", "7 wins". */
export function formatChallengeValue(type: ChallengeType, value: number): string {
  if (type === 'distanceTotal') return formatDistance(value);
  return type === 'bestTime' ? formatDuration(value) : formatCount(value, 'win');
}

/** "100 km", "Most km", "Fastest 5 km", "10 wins" or "Most wins". */
export function describeChallengeTarget({ type, targetValue }: ChallengeTarget): string {
  if (targetValue === null) return type === 'matchWins' ? 'Most wins' : 'Most km';
  return type === 'bestTime'
    ? `Fastest ${formatDistance(targetValue)}`
    : formatChallengeValue(type, targetValue);
}

/** "Fastest 5 km · 7 days" */
export function summarizeChallengeRules(rules: ChallengeRules): string {
  return `${describeChallengeTarget(rules)} · ${formatCount(countChallengeDays(rules), 'day')}`;
}

/** "50 km in two weeks" */
export function suggestChallengeTitle(rules: ChallengeRules): string {
  const dayCount = countChallengeDays(rules);
  return `${describeChallengeTarget(rules)} in ${DURATION_NAMES[dayCount] ?? `${dayCount} days`}`;
}
