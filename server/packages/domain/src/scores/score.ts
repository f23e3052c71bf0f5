import { formatCount } from '../format';
import type { MatchFormat } from '../sports';
import { isRaceFormat, type MatchOutcome, type MatchResult } from './match-rules';
import { describeSetRule, getSetRule, getSetStatus, type SetFormat } from './set-formats';

export interface ScoreRules {
  format: MatchFormat;
  /** Null unless `format` is `sets`. */
  setFormat: SetFormat | null;
  maxSetCount: number | null;
}

/** One row per team and one value per period. In a race, an empty row means that the team did not finish. */
export type PeriodTable = number[][];

export interface ScoreSubmission {
  periods: PeriodTable;
  outcome: MatchOutcome;
  /** Required for `retired` and `walkover`, and otherwise ignored. */
  winnerTeamIndex?: number | null;
}

export interface ScoreError {
  code:
    | 'missingScore'
    | 'missingWinner'
    | 'invalidValue'
    | 'impossibleSet'
    | 'unfinishedSet'
    | 'extraSet'
    | 'undecided'
    | 'alreadyDecided'
    | 'unexpectedScore'
    | 'draw';
  /** Shown to the athlete. It names the period and the rule. */
  message: string;
  periodIndex?: number;
}

/** The inclusive upper bound of one period's value, in the format's unit (seconds and metres in a race). */
export const MAX_PERIOD_VALUES: Record<MatchFormat, number> = {
  sets: 99,
  goals: 99,
  points: 299,
  rounds: 99,
  time: 100 * 3600,
  distance: 2_000_000,
};

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function listSets({ setFormat, maxSetCount }: ScoreRules, [firstRow = [], secondRow = []]: PeriodTable) {
  if (setFormat === null || maxSetCount === null) return [];
  return firstRow.map((firstScore, setIndex) => {
    const secondScore = secondRow[setIndex] ?? 0;
    const rule = getSetRule(setFormat, maxSetCount, setIndex);
    const status = getSetStatus(rule, firstScore, secondScore);
    const leaderIndex = firstScore > secondScore ? 0 : 1;
    return {
      rule,
      status,
      label: `${firstScore}–${secondScore}`,
      winnerIndex: status === 'complete' ? leaderIndex : null,
    };
  });
}

/** Returns the team that won each set, or null for a set that is not complete. */
export function listSetWinners(rules: ScoreRules, periods: PeriodTable): (number | null)[] {
  return listSets(rules, periods).map((set) => set.winnerIndex);
}

/** Returns each team's sets won, or the sum of its periods in any other format. */
export function calculateScoreTotals(rules: ScoreRules, periods: PeriodTable): number[] {
  if (rules.format !== 'sets') return periods.map(sumValues);
  const setWinners = listSetWinners(rules, periods);
  return periods.map((_row, teamIndex) => setWinners.filter((winner) => winner === teamIndex).length);
}

export function getRequiredSetCount(maxSetCount: number): number {
  return Math.ceil(maxSetCount / 2);
}

function findSetsError(rules: ScoreRules, { periods, outcome }: ScoreSubmission): ScoreError | undefined {
  const requiredSetCount = getRequiredSetCount(rules.maxSetCount ?? 1);
  const matchRule = `It takes ${formatCount(requiredSetCount, 'set')} to win.`;
  const isDecidedAfter = (setCount: number) =>
    calculateScoreTotals(
      rules,
      periods.map((row) => row.slice(0, setCount)),
    ).includes(requiredSetCount);
  const sets = listSets(rules, periods);

  for (const [periodIndex, { rule, status, label }] of sets.entries()) {
    const setName = `Set ${periodIndex + 1}`;
    const mayBeUnfinished = outcome !== 'completed' && periodIndex === sets.length - 1;
    if (isDecidedAfter(periodIndex)) {
      return {
        code: 'extraSet',
        periodIndex,
        message: `${setName} comes after the match was decided. ${matchRule}`,
      };
    }
    if (status === 'impossible') {
      return {
        code: 'impossibleSet',
        periodIndex,
        message: `${setName} can’t end ${label}. ${describeSetRule(rule)}`,
      };
    }
    if (status === 'inProgress' && !mayBeUnfinished) {
      return {
        code: 'unfinishedSet',
        periodIndex,
        message: `${setName} isn’t over at ${label}. ${describeSetRule(rule)}`,
      };
    }
  }

  const isDecided = isDecidedAfter(sets.length);
  if (outcome === 'completed' && !isDecided) {
    return { code: 'undecided', message: `Set ${sets.length + 1} is missing. ${matchRule}` };
  }
  if (outcome !== 'completed' && isDecided) {
    return {
      code: 'alreadyDecided',
      message: `Set ${sets.length} decided the match, so it was played to the end.`,
    };
  }
  return undefined;
}

function findValueError({ format }: ScoreRules, periods: PeriodTable): ScoreError | undefined {
  const minValue = isRaceFormat(format) ? 1 : 0;
  const maxValue = MAX_PERIOD_VALUES[format];
  if (periods.flat().some((value) => !Number.isInteger(value) || value < minValue || value > maxValue)) {
    return { code: 'invalidValue', message: `Each score is a whole number from ${minValue} to ${maxValue}.` };
  }
  if (!isRaceFormat(format) && periods.some((row) => row.length !== periods[0]?.length)) {
    return { code: 'missingScore', message: 'Enter the score of both sides.' };
  }
  return undefined;
}

/** Returns the first rule that the submission breaks, or undefined if it is a possible result. */
export function findScoreError(rules: ScoreRules, submission: ScoreSubmission): ScoreError | undefined {
  const { periods, outcome, winnerTeamIndex } = submission;
  const hasValues = periods.flat().length > 0;
  const requiresWinner = outcome === 'retired' || outcome === 'walkover';

  if (requiresWinner && periods[winnerTeamIndex ?? -1] === undefined) {
    return { code: 'missingWinner', message: 'Choose who won.' };
  }
  if (outcome === 'walkover') {
    return hasValues ? { code: 'unexpectedScore', message: 'A walkover has no score.' } : undefined;
  }
  if (outcome === 'completed' && !hasValues) return { code: 'missingScore', message: 'Enter the score.' };

  const valueError = findValueError(rules, periods);
  if (valueError) return valueError;
  if (rules.format === 'sets') return findSetsError(rules, submission);
  if (rules.format === 'points' && calculateTeamResults(rules, submission).includes('draw')) {
    return { code: 'draw', message: 'Basketball has no draws. Add the points from overtime.' };
  }
  return undefined;
}

/** Returns each team's result for a valid submission. An unfinished match has null for every team. */
export function calculateTeamResults(rules: ScoreRules, submission: ScoreSubmission): (MatchResult | null)[] {
  const { periods, outcome, winnerTeamIndex } = submission;
  if (outcome === 'unfinished') return periods.map(() => null);
  if (outcome !== 'completed')
    return periods.map((_row, index) => (index === winnerTeamIndex ? 'win' : 'loss'));

  const sortKeys = calculateScoreTotals(rules, periods).map((total, teamIndex) => {
    if (periods[teamIndex]?.length === 0) return -Infinity;
    return rules.format === 'time' ? -total : total;
  });
  const bestKey = Math.max(...sortKeys);
  const bestResult = sortKeys.filter((key) => key === bestKey).length > 1 ? 'draw' : 'win';
  return sortKeys.map((key) => (key === bestKey ? bestResult : 'loss'));
}
