import { type Level, LEVEL_LABELS, LEVELS, type MatchFormat, type Sport } from '../sports';

export const MATCH_MODES = ['competitive', 'friendly'] as const;
export type MatchMode = (typeof MATCH_MODES)[number];

export const MATCH_STATES = ['scheduled', 'submitted', 'confirmed', 'disputed', 'cancelled'] as const;
export type MatchState = (typeof MATCH_STATES)[number];

export const MATCH_OUTCOMES = ['completed', 'retired', 'walkover', 'unfinished'] as const;
export type MatchOutcome = (typeof MATCH_OUTCOMES)[number];

export const MATCH_RESULTS = ['win', 'draw', 'loss'] as const;
export type MatchResult = (typeof MATCH_RESULTS)[number];

export const MATCH_RESULT_POINTS: Record<MatchResult, number> = { win: 3, draw: 1, loss: 0 };

export const MATCH_LIMITS = {
  raceTeamCount: 8,
  teamSize: 11,
  periodCount: 15,
  disputeReasonLength: 500,
  /** How far `scheduledAt` may lie from the current time, in either direction. */
  scheduleRangeDays: 366,
  autoConfirmationHours: 72,
  disputeExpiryDays: 7,
} as const;

/** The usual team sizes of each sport. The first is the default, and the largest is the limit. */
export const MATCH_TEAM_SIZES: Record<Sport, readonly [number, ...number[]]> = {
  run: [1],
  ride: [1],
  swimming: [1],
  tennis: [1, 2],
  padel: [2, 1],
  badminton: [1, 2],
  tableTennis: [1, 2],
  pickleball: [2, 1],
  volleyball: [6, 1, 2, 4],
  football: [5, 1, 7, 11],
  basketball: [3, 1, 2, 5],
  boxing: [1],
};

export interface LevelRange {
  minLevel: Level | null;
  maxLevel: Level | null;
}

/** A race has 2 to 8 teams; every other format has exactly 2. */
export function isRaceFormat(format: MatchFormat): format is 'time' | 'distance' {
  return format === 'time' || format === 'distance';
}

export function listLevelsInRange({ minLevel, maxLevel }: LevelRange): Level[] {
  return LEVELS.slice(LEVELS.indexOf(minLevel ?? 'beginner'), LEVELS.indexOf(maxLevel ?? 'advanced') + 1);
}

export function formatLevelRange(range: LevelRange): string {
  const levels = listLevelsInRange(range);
  const [lowestLevel = 'beginner'] = levels;
  if (levels.length === LEVELS.length) return 'Any level';
  if (levels.length === 1) return LEVEL_LABELS[lowestLevel];
  return lowestLevel === 'beginner' ? 'Up to intermediate' : 'Intermediate+';
}
