import type { Sport } from '../sports';

/** The parameters of one set. They are plain JSON, so that a scorer in another language can apply them. */
export interface SetRule {
  unit: 'game' | 'point';
  targetScore: number;
  minLead: number;
  /** The score that wins without `minLead`, or null if play continues until a side has that lead. */
  maxScore: number | null;
}

export interface SetFormatDefinition {
  label: string;
  setRule: SetRule;
  /** Replaces `setRule` in the last possible set of a match of several sets. */
  decidingSetRule: SetRule | null;
  /** The first is the default. */
  maxSetCounts: readonly [number, ...number[]];
}

export const SET_FORMATS = [
  'standard',
  'matchTiebreak',
  'proSet',
  'shortSets',
  'pointsTo21',
  'pointsTo15',
  'pointsTo11',
  'pointsTo25',
] as const;
export type SetFormat = (typeof SET_FORMATS)[number];

function createSetRule(unit: SetRule['unit'], targetScore: number, maxScore: number | null = null): SetRule {
  return { unit, targetScore, minLead: 2, maxScore };
}

export const SET_FORMAT_CATALOGUE: Record<SetFormat, SetFormatDefinition> = {
  standard: {
    label: 'Full sets',
    setRule: createSetRule('game', 6, 7),
    decidingSetRule: null,
    maxSetCounts: [3, 1, 5],
  },
  matchTiebreak: {
    label: 'Match tiebreak',
    setRule: createSetRule('game', 6, 7),
    decidingSetRule: createSetRule('point', 10),
    maxSetCounts: [3, 5],
  },
  proSet: {
    label: 'Pro set to 8',
    setRule: createSetRule('game', 8, 9),
    decidingSetRule: null,
    maxSetCounts: [1],
  },
  shortSets: {
    label: 'Short sets to 4',
    setRule: createSetRule('game', 4, 4),
    decidingSetRule: null,
    maxSetCounts: [3, 1, 5],
  },
  pointsTo21: {
    label: 'To 21',
    setRule: createSetRule('point', 21, 30),
    decidingSetRule: null,
    maxSetCounts: [3, 1, 5],
  },
  pointsTo15: {
    label: 'To 15',
    setRule: createSetRule('point', 15, 21),
    decidingSetRule: null,
    maxSetCounts: [3, 1, 5],
  },
  pointsTo11: {
    label: 'To 11',
    setRule: createSetRule('point', 11),
    decidingSetRule: null,
    maxSetCounts: [3, 1, 5, 7],
  },
  pointsTo25: {
    label: 'To 25',
    setRule: createSetRule('point', 25),
    decidingSetRule: createSetRule('point', 15),
    maxSetCounts: [3, 1, 5],
  },
};

const SPORT_SET_FORMATS: Partial<Record<Sport, SetFormat[]>> = {
  tennis: ['standard', 'matchTiebreak', 'proSet', 'shortSets'],
  padel: ['standard', 'matchTiebreak', 'proSet', 'shortSets'],
  badminton: ['pointsTo21', 'pointsTo15'],
  tableTennis: ['pointsTo11'],
  pickleball: ['pointsTo11'],
  volleyball: ['pointsTo25'],
};

/** The first is the default. The list is empty for a sport that is not played in sets. */
export function listSetFormats(sport: Sport): SetFormat[] {
  return SPORT_SET_FORMATS[sport] ?? [];
}

export function getSetRule(setFormat: SetFormat, maxSetCount: number, setIndex: number): SetRule {
  const { setRule, decidingSetRule } = SET_FORMAT_CATALOGUE[setFormat];
  const isDecidingSet = maxSetCount > 1 && setIndex === maxSetCount - 1;
  return isDecidingSet ? (decidingSetRule ?? setRule) : setRule;
}

export type SetStatus = 'inProgress' | 'complete' | 'impossible';

export function getSetStatus(rule: SetRule, firstScore: number, secondScore: number): SetStatus {
  const highScore = Math.max(firstScore, secondScore);
  const lowScore = Math.min(firstScore, secondScore);
  const isWinningScore = (score: number) =>
    score === rule.maxScore || (score >= rule.targetScore && score - lowScore >= rule.minLead);
  const exceedsMaxScore = rule.maxScore !== null && (highScore > rule.maxScore || lowScore === rule.maxScore);

  if (exceedsMaxScore || isWinningScore(highScore - 1)) return 'impossible';
  return isWinningScore(highScore) ? 'complete' : 'inProgress';
}

export function describeSetRule({ unit, targetScore, minLead, maxScore }: SetRule): string {
  const target = `First to ${targetScore} ${unit}s`;
  if (maxScore === null) return `${target}, ${minLead} clear.`;
  const tiedScore = `${maxScore - 1}–${maxScore - 1}`;
  const tiebreak = `${unit === 'game' ? 'a tiebreak' : 'one deciding point'} at ${tiedScore}`;
  return maxScore === targetScore
    ? `${target}, with ${tiebreak}.`
    : `${target}, ${minLead} clear, with ${tiebreak}.`;
}
