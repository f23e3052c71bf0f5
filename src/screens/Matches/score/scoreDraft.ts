import {
  findScoreError,
  formatDuration,
  formatTypedDistance,
  type MatchOutcome,
  MAX_PERIOD_VALUES,
  parseDuration,
  parseTypedDistance,
  type PeriodTable,
  type ScoreError,
  type ScoreSubmission,
} from '@outdo/domain';
import type { Match } from '../../../models/match.model';
import { getRaceDistanceUnit } from '../../../utils/matchText';

/** One value per team, null while it is blank. */
export type PeriodDraft = (number | null)[];

export interface ScoreDraft {
  outcome: MatchOutcome;
  winnerTeamIndex: number | null;
  /** Used by the formats with two teams. */
  periods: PeriodDraft[];
  /** Used by a race: the typed time or distance of each team. */
  raceTexts: string[];
}

export interface ScoreEditorProps {
  match: Match;
  draft: ScoreDraft;
  error: ScoreError | undefined;
  onChange: (changes: Partial<ScoreDraft>) => void;
}

const BLANK_PERIOD: PeriodDraft = [null, null];
export const EVEN_ROUND: PeriodDraft = [10, 10];
const TEAM_INDEXES = [0, 1];

const INITIAL_PERIODS: Partial<Record<Match['format'], PeriodDraft[]>> = {
  goals: [[0, 0]],
  points: [BLANK_PERIOD],
  rounds: [EVEN_ROUND],
};

/** Returns text that `parseRaceText` parses back into `value`. */
export function formatRaceValue(match: Match, value: number | undefined): string {
  if (!value) return '';
  if (match.format === 'time') return formatDuration(value);
  return getRaceDistanceUnit(match.sport) === 'm' ? String(value) : formatTypedDistance(value);
}

/** Starts from the submitted score when there is one to correct. */
export function createScoreDraft(match: Match): ScoreDraft {
  const submittedPeriods = (match.score[0]?.periods ?? []).map((_value, index) =>
    match.score.map(({ periods }) => periods[index] ?? 0),
  );
  return {
    outcome: match.outcome ?? 'completed',
    winnerTeamIndex: match.outcome === 'completed' ? null : match.winnerTeamIndex,
    periods: submittedPeriods.length > 0 ? submittedPeriods : (INITIAL_PERIODS[match.format] ?? []),
    raceTexts: match.teams.map((_team, teamIndex) => formatRaceValue(match, match.score[teamIndex]?.total)),
  };
}

/** Blank text has neither a value nor an error: that team did not finish. */
export function parseRaceText(
  match: Match,
  text: string,
): { value?: number; error?: string; candidatesM?: number[] } {
  if (text.trim() === '') return {};
  if (match.format === 'time') {
    const value = parseDuration(text);
    return value === null ? { error: 'Type a time like 25:30 or 1:05:30.' } : { value };
  }
  const isInMetres = getRaceDistanceUnit(match.sport) === 'm' && !/[km]/i.test(text);
  const distance = parseTypedDistance(isInMetres ? `${text} m` : text);
  if (distance.status === 'ambiguous') {
    return { error: 'Which do you mean?', candidatesM: distance.candidatesM };
  }
  const isValid =
    distance.status === 'valid' && distance.distanceM > 0 && distance.distanceM <= MAX_PERIOD_VALUES.distance;
  return isValid
    ? { value: distance.distanceM }
    : { error: `Type a distance like ${isInMetres ? '1500' : '5.5'}.` };
}

export function replaceItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

export function isBlankPeriod(period: PeriodDraft): boolean {
  return period.every((value) => value === null);
}

/** Leaves out blank periods at the end, and reads any other blank value as 0. */
function toPeriodTable(periods: PeriodDraft[]): PeriodTable {
  const periodCount = periods.map(isBlankPeriod).lastIndexOf(false) + 1;
  return TEAM_INDEXES.map((teamIndex) =>
    periods.slice(0, periodCount).map((period) => period[teamIndex] ?? 0),
  );
}

export function toScoreSubmission(
  match: Match,
  { outcome, winnerTeamIndex, periods, raceTexts }: ScoreDraft,
): ScoreSubmission {
  if (outcome === 'walkover') return { outcome, winnerTeamIndex, periods: match.teams.map(() => []) };
  if (!match.isRace) return { outcome, winnerTeamIndex, periods: toPeriodTable(periods) };
  const values = raceTexts.map((text) => parseRaceText(match, text).value);
  return { outcome, winnerTeamIndex, periods: values.map((value) => (value === undefined ? [] : [value])) };
}

/** Returns the sets to show: those entered, and a blank one while the match needs another. */
export function listVisibleSets(match: Match, periods: PeriodDraft[]): PeriodDraft[] {
  const code = findScoreError(match, { outcome: 'completed', periods: toPeriodTable(periods) })?.code;
  const isLastSetFilled = periods.at(-1)?.every((value) => value !== null) ?? false;
  return periods.length === 0 || (code === 'undecided' && isLastSetFilled)
    ? [...periods, BLANK_PERIOD]
    : periods;
}
