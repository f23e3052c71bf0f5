import { formatCount, formatSpeed } from '../format';
import { type ActivitySport, isActivitySport, LEVELS, type Sport } from '../sports';
import { describeAvailability } from './availability';
import { calculateWinProbability, formatWinProbability } from './rating';
import type { Competitor } from './suggestion-order';

export const REASON_TYPES = [
  'winChance',
  'pace',
  'level',
  'availability',
  'connections',
  'location',
] as const;
export type ReasonType = (typeof REASON_TYPES)[number];

export interface SuggestionReason {
  type: ReasonType;
  text: string;
}

export interface SuggestionFacts {
  sport: Sport;
  viewer: Competitor;
  candidate: Competitor;
  /** Whether either athlete has played a rated match. Otherwise the ratings only repeat the levels. */
  hasRatedMatch: boolean;
  /** The times at which both are free, inside the day and time filter if there is one. */
  sharedAvailabilityMask: number;
  hasAvailabilityFilter: boolean;
  /** The athletes whom the viewer follows, among the opponents of the candidate's last results. */
  followedOpponentCount: number;
  commonFolloweeCount: number;
  cityName: string;
  /** The distance between the two home cities, or null for the same city. */
  cityDistanceM: number | null;
}

const MAX_REASON_COUNT = 3;
const MAX_EQUAL_PACE_GAP_S = 3;
const MAX_EQUAL_SPEED_GAP_MPS = 0.1;

/** Returns two or three reasons. The first always says how even the game would be. */
export function listSuggestionReasons(facts: SuggestionFacts): SuggestionReason[] {
  return [
    createEvennessReason(facts),
    createAvailabilityReason(facts),
    createConnectionsReason(facts),
    createLocationReason(facts),
  ]
    .filter((reason) => reason !== null)
    .slice(0, MAX_REASON_COUNT);
}

function createEvennessReason({
  sport,
  viewer,
  candidate,
  hasRatedMatch,
}: SuggestionFacts): SuggestionReason {
  if (isActivitySport(sport) && viewer.training && candidate.training) {
    return {
      type: 'pace',
      text: describeSpeedGap(sport, viewer.training.speedMps, candidate.training.speedMps),
    };
  }
  if (!isActivitySport(sport) && hasRatedMatch) {
    const chance = formatWinProbability(calculateWinProbability(viewer, candidate));
    return { type: 'winChance', text: `Your chance of winning: ${chance}` };
  }
  const levelGap = LEVELS.indexOf(candidate.level) - LEVELS.indexOf(viewer.level);
  if (levelGap === 0) return { type: 'level', text: 'Same level as you' };
  const amount = Math.abs(levelGap) === 1 ? 'One level' : 'Two levels';
  return { type: 'level', text: `${amount} ${levelGap > 0 ? 'above' : 'below'} you` };
}

function describeSpeedGap(sport: ActivitySport, ownSpeedMps: number, otherSpeedMps: number): string {
  const comparison = `${otherSpeedMps > ownSpeedMps ? 'faster' : 'slower'} than you`;
  if (sport === 'ride') {
    const gapMps = Math.abs(otherSpeedMps - ownSpeedMps);
    return gapMps <= MAX_EQUAL_SPEED_GAP_MPS
      ? 'Rides at your speed'
      : `Rides ${formatSpeed(gapMps)} km/h ${comparison}`;
  }
  const gapS = Math.round(Math.abs(1000 / otherSpeedMps - 1000 / ownSpeedMps));
  return gapS <= MAX_EQUAL_PACE_GAP_S ? 'Runs at your pace' : `Runs ${gapS} s per km ${comparison}`;
}

function createAvailabilityReason(facts: SuggestionFacts): SuggestionReason | null {
  if (facts.sharedAvailabilityMask !== 0) {
    return { type: 'availability', text: `Both free ${describeAvailability(facts.sharedAvailabilityMask)}` };
  }
  // Naming the time would reveal availability outside the overlap.
  return facts.hasAvailabilityFilter ? { type: 'availability', text: 'Free at a time you picked' } : null;
}

function createConnectionsReason(facts: SuggestionFacts): SuggestionReason | null {
  const describeFollowees = (count: number) => `${formatCount(count, 'person', 'people')} you follow`;
  if (facts.followedOpponentCount > 0) {
    return { type: 'connections', text: `Recently played ${describeFollowees(facts.followedOpponentCount)}` };
  }
  return facts.commonFolloweeCount > 0
    ? { type: 'connections', text: `Follows ${describeFollowees(facts.commonFolloweeCount)}` }
    : null;
}

function createLocationReason({ cityName, cityDistanceM }: SuggestionFacts): SuggestionReason {
  const text =
    cityDistanceM === null
      ? `Also based in ${cityName}`
      : `Based in ${cityName}, ${Math.max(1, Math.round(cityDistanceM / 1000))} km away`;
  return { type: 'location', text };
}
