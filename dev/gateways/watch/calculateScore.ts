import { getRequiredSetCount, getSetStatus } from '@outdo/domain';
import type { ScoredMatch, ScoringRules } from '../../../src/models/watch.model';

export interface ScoreEvent {
  teamIndex: number;
  increment: number;
}

type ScorePair = [number, number];

/** The counterpart of Scorer.swift. `totals` holds sets won, or the sum of the periods. */
export function calculateScore(rules: ScoringRules, events: ScoreEvent[]) {
  const { setRules, roundScores, allowsDraw } = rules;
  const periodScores: ScorePair[] = [];
  const totals: ScorePair = [0, 0];
  let runningScores: ScorePair | null = null;
  const isDecided = () => setRules.length > 0 && totals.includes(getRequiredSetCount(setRules.length));

  for (const event of events) {
    if (isDecided()) break;
    const teamIndex = event.teamIndex === 0 ? 0 : 1;
    if (roundScores) {
      const { winner, loser } = roundScores;
      periodScores.push(teamIndex === 0 ? [winner, loser] : [loser, winner]);
      totals[teamIndex] += winner;
      totals[teamIndex === 0 ? 1 : 0] += loser;
      continue;
    }
    if (!runningScores) periodScores.push((runningScores = [0, 0]));
    runningScores[teamIndex] += event.increment;
    const setRule = setRules[periodScores.length - 1];
    if (!setRule) totals[teamIndex] += event.increment;
    else if (getSetStatus(setRule, ...runningScores) === 'complete') {
      totals[teamIndex] += 1;
      runningScores = null;
    }
  }

  const isCompleted = setRules.length > 0 ? isDecided() : allowsDraw || totals[0] !== totals[1];
  const outcome: ScoredMatch['outcome'] = isCompleted ? 'completed' : 'unfinished';
  const periods = ([0, 1] as const).map((teamIndex) =>
    periodScores.length > 0 ? periodScores.map((scores) => scores[teamIndex]) : [0],
  );
  const displayedScores = setRules.length === 0 || isDecided() ? totals : (runningScores ?? [0, 0]);
  return { periods, outcome, displayedScores, isDecided: isDecided() };
}
