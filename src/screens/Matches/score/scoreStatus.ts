import {
  calculateScoreTotals,
  calculateTeamResults,
  type ScoreError,
  type ScoreSubmission,
} from '@outdo/domain';
import type { Match } from '../../../models/match.model';
import { describeTeam } from '../../../utils/matchText';
import { isBlankPeriod, parseRaceText, type ScoreDraft } from './scoreDraft';

/** Returns the label of the disabled submit button, or undefined when the draft can be sent. */
export function describeMissingStep(
  match: Match,
  draft: ScoreDraft,
  error: ScoreError | undefined,
): string | undefined {
  const hasInvalidText = match.isRace && draft.raceTexts.some((text) => parseRaceText(match, text).error);
  if (hasInvalidText && draft.outcome !== 'walkover')
    return match.format === 'time' ? 'Type times like 25:30' : 'Check the distances';
  if (!error) return undefined;

  const setNumber = (error.periodIndex ?? 0) + 1;
  const labels: Record<ScoreError['code'], string> = {
    missingScore: 'Enter the score',
    missingWinner: 'Choose who won',
    invalidValue: 'Check the score',
    unexpectedScore: 'Check the score',
    impossibleSet: `Check set ${setNumber}`,
    unfinishedSet: `Finish set ${setNumber}`,
    extraSet: `Remove set ${setNumber}`,
    undecided: `Enter set ${draft.periods.filter((period) => !isBlankPeriod(period)).length + 1}`,
    alreadyDecided: 'Choose “Played to the end”',
    draw: 'Enter a winning score',
  };
  return labels[error.code];
}

/** "You win 2–0", "Rui Costa wins", "A draw" */
export function describeSubmission(match: Match, submission: ScoreSubmission, viewerId: string): string {
  if (submission.outcome === 'unfinished') return 'No winner';
  const winnerIndex = calculateTeamResults(match, submission).indexOf('win');
  const winningTeam = match.teams[winnerIndex];
  if (!winningTeam) return 'A draw';

  const verb = winnerIndex === match.viewerTeamIndex || winningTeam.members.length > 1 ? 'win' : 'wins';
  const totals = calculateScoreTotals(match, submission.periods).sort((left, right) => right - left);
  const hasTotals = submission.outcome === 'completed' && !match.isRace;
  return `${describeTeam(winningTeam, viewerId)} ${verb}${hasTotals ? ` ${totals.join('–')}` : ''}`;
}
