import type { ActivitySport, Level } from '../sports';

export const LEVEL_RATINGS: Record<Level, number> = { beginner: 1200, intermediate: 1500, advanced: 1800 };
/** The level of an athlete in a sport that is not on their profile. */
export const DEFAULT_LEVEL: Level = 'intermediate';
export const INITIAL_DEVIATION = 350;
const MAX_ESTABLISHED_DEVIATION = 110;

/** Converts between rating points and Glicko-2's internal scale. */
const GLICKO_SCALE = 173.7178;
/** The average speed of an intermediate athlete: 5:40 /km and 24 km/h. */
const INTERMEDIATE_SPEEDS_MPS: Record<ActivitySport, number> = { run: 2.94, ride: 6.67 };
/** Makes one level (300 points) about 24% faster. */
const POINTS_PER_LOG_SPEED = 1400;

export interface RatingEstimate {
  rating: number;
  deviation: number;
}

export function isProvisionalRating({ deviation }: RatingEstimate): boolean {
  return deviation > MAX_ESTABLISHED_DEVIATION;
}

/** Returns Glicko's expected score of `player`, from 0 to 1. Uncertain ratings pull it towards 0.5. */
export function calculateWinProbability(player: RatingEstimate, opponent: RatingEstimate): number {
  const deviation = Math.hypot(player.deviation, opponent.deviation) / GLICKO_SCALE;
  const weight = 1 / Math.sqrt(1 + (3 * deviation ** 2) / Math.PI ** 2);
  return 1 / (1 + Math.exp((-weight * (player.rating - opponent.rating)) / GLICKO_SCALE));
}

/** No game is certain, so the percentage never rounds to 0% or 100%. */
export function formatWinProbability(probability: number): string {
  return `${Math.min(99, Math.max(1, Math.round(100 * probability)))}%`;
}

/** Puts an average speed on the rating scale, so that it compares with an athlete who only has a level. */
export function convertSpeedToRating(sport: ActivitySport, speedMps: number): number {
  return (
    LEVEL_RATINGS.intermediate + POINTS_PER_LOG_SPEED * Math.log(speedMps / INTERMEDIATE_SPEEDS_MPS[sport])
  );
}
