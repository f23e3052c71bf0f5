import { isActivitySport, type Level, type Sport } from '../sports';
import { countAvailableSlots } from './availability';
import { convertSpeedToRating, LEVEL_RATINGS, type RatingEstimate } from './rating';

export const NEARBY_CITY_RADIUS_KM = 50;
export const SKIP_DURATION_DAYS = 30;
export const TRAINING_WINDOW_DAYS = 90;
/** The number of athletes that a search reads above the viewer's strength, and again below it. */
export const CANDIDATE_SCAN_LIMIT = 40;

export const EVENNESS_VALUES = ['weaker', 'even', 'stronger'] as const;
export type Evenness = (typeof EVENNESS_VALUES)[number];

// All in rating points.
const MAX_EVEN_GAP = 75;
const GAP_PER_WEEKLY_DISTANCE_DOUBLING = 50;
const BONUS_BY_SHARED_SLOT_COUNT = [0, 60, 70, 80];
const RECENCY_BONUSES = [
  { maxInactiveDayCount: 7, bonus: 40 },
  { maxInactiveDayCount: 30, bonus: 20 },
];

/** Averages over the last `TRAINING_WINDOW_DAYS`. */
export interface TrainingSummary {
  speedMps: number;
  weeklyDistanceM: number;
}

/** What the viewer may know about an athlete in one sport. */
export interface Competitor extends RatingEstimate {
  level: Level;
  /** Null outside run and ride, and without a visible activity. */
  training: TrainingSummary | null;
  availabilityMask: number;
  /** Null for an athlete with no rated match or public activity. */
  inactiveDayCount: number | null;
}

/** Returns the rating, or for run and ride the rating that the pace or else the level corresponds to. */
export function calculateStrength(
  sport: Sport,
  { rating, level, training }: Pick<Competitor, 'rating' | 'level' | 'training'>,
): number {
  if (!isActivitySport(sport)) return rating;
  return training ? convertSpeedToRating(sport, training.speedMps) : LEVEL_RATINGS[level];
}

/** For run and ride, it compares the levels unless both athletes have a pace, as the card's first reason does. */
export function classifyEvenness(sport: Sport, viewer: Competitor, candidate: Competitor): Evenness {
  const hasBothPaces = viewer.training !== null && candidate.training !== null;
  const getStrength = (competitor: Competitor) =>
    calculateStrength(sport, hasBothPaces ? competitor : { ...competitor, training: null });
  const gap = getStrength(candidate) - getStrength(viewer);
  if (Math.abs(gap) <= MAX_EVEN_GAP) return 'even';
  return gap > 0 ? 'stronger' : 'weaker';
}

/** Returns an integer that is lower for a better suggestion: the gap in strength, less two bonuses. */
export function calculateSuggestionSortKey(sport: Sport, viewer: Competitor, candidate: Competitor): number {
  const strengthGap = Math.abs(calculateStrength(sport, candidate) - calculateStrength(sport, viewer));
  const sharedMask = viewer.availabilityMask & candidate.availabilityMask;
  return Math.round(
    strengthGap +
      calculateWeeklyDistanceGap(viewer.training, candidate.training) -
      getAvailabilityBonus(sharedMask) -
      getRecencyBonus(candidate.inactiveDayCount),
  );
}

function calculateWeeklyDistanceGap(own: TrainingSummary | null, other: TrainingSummary | null): number {
  if (!own || !other) return 0;
  return GAP_PER_WEEKLY_DISTANCE_DOUBLING * Math.abs(Math.log2(other.weeklyDistanceM / own.weeklyDistanceM));
}

function getAvailabilityBonus(sharedMask: number): number {
  const slotCount = Math.min(countAvailableSlots(sharedMask), BONUS_BY_SHARED_SLOT_COUNT.length - 1);
  return BONUS_BY_SHARED_SLOT_COUNT[slotCount] ?? 0;
}

function getRecencyBonus(inactiveDayCount: number | null): number {
  if (inactiveDayCount === null) return 0;
  return (
    RECENCY_BONUSES.find(({ maxInactiveDayCount }) => inactiveDayCount <= maxInactiveDayCount)?.bonus ?? 0
  );
}
