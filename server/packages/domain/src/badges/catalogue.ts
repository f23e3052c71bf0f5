import { type Sport, SPORTS } from '../sports';

export const BADGE_METRICS = [
  'activityCount',
  'totalDistanceM',
  'longestDistanceM',
  'totalElevGainM',
  'matchCount',
  'winCount',
] as const;
export type BadgeMetric = (typeof BADGE_METRICS)[number];

export interface BadgeRule {
  metric: BadgeMetric;
  threshold: number;
}

export interface BadgeDefinition {
  /** Stored with each unlock. It derives from the rule, so a changed rule is a new badge. */
  id: string;
  sport: Sport;
  name: string;
  rule: BadgeRule;
}

const BADGE_ROWS: Record<Sport, [name: string, metric: BadgeMetric, threshold: number][]> = {
  run: [
    ['First run', 'activityCount', 1],
    ['10 km', 'totalDistanceM', 10_000],
    ['Five in one go', 'longestDistanceM', 5000],
    ['Hundred club', 'totalDistanceM', 100_000],
    ['Long run', 'longestDistanceM', 21_000],
    ['Hill seeker', 'totalElevGainM', 1000],
    ['Habit formed', 'activityCount', 50],
    ['New shoes due', 'totalDistanceM', 500_000],
    ['Marathon', 'longestDistanceM', 42_000],
    ['Four digits', 'totalDistanceM', 1_000_000],
  ],
  ride: [
    ['First ride', 'activityCount', 1],
    ['Rolling', 'totalDistanceM', 100_000],
    ['Half century', 'longestDistanceM', 50_000],
    ['Road regular', 'totalDistanceM', 500_000],
    ['Gran fondo', 'longestDistanceM', 100_000],
    ['Everest', 'totalElevGainM', 8848],
  ],
  tennis: [
    ['First serve', 'matchCount', 1],
    ['5 wins', 'winCount', 5],
    ['Club regular', 'matchCount', 25],
    ['Game, set, match', 'winCount', 25],
  ],
  padel: [
    ['In the cage', 'matchCount', 1],
    ['Off the glass', 'winCount', 5],
    ['Padel fever', 'matchCount', 25],
    ['Golden point', 'winCount', 25],
  ],
  football: [
    ['Kick-off', 'matchCount', 1],
    ['Hat-trick', 'winCount', 3],
    ['Ever-present', 'matchCount', 20],
  ],
  basketball: [
    ['Tip-off', 'matchCount', 1],
    ['Hot hand', 'winCount', 5],
    ['Gym rat', 'matchCount', 20],
  ],
  swimming: [
    ['First splash', 'matchCount', 1],
    ['Fast lane', 'winCount', 5],
  ],
  badminton: [
    ['First flight', 'matchCount', 1],
    ['Smash hit', 'winCount', 5],
  ],
  tableTennis: [
    ['First rally', 'matchCount', 1],
    ['Spin doctor', 'winCount', 5],
  ],
  pickleball: [
    ['First dink', 'matchCount', 1],
    ['Kitchen boss', 'winCount', 5],
  ],
  volleyball: [
    ['First dig', 'matchCount', 1],
    ['Above the net', 'winCount', 5],
  ],
  boxing: [
    ['First bell', 'matchCount', 1],
    ['Hand raised', 'winCount', 5],
  ],
};

/** Every personal badge, by sport and then roughly by difficulty. */
export const BADGES: readonly BadgeDefinition[] = SPORTS.flatMap((sport) =>
  BADGE_ROWS[sport].map(([name, metric, threshold]) => ({
    id: `${sport}-${metric}-${threshold}`,
    sport,
    name,
    rule: { metric, threshold },
  })),
);
