import { formatCount, formatDistance } from '../format';
import { type Sport, SPORT_CATALOGUE } from '../sports';
import type { BadgeDefinition, BadgeMetric, BadgeRule } from './catalogue';

/** An athlete's value of one metric in one sport. */
export interface BadgeMetricValue {
  sport: Sport;
  metric: BadgeMetric;
  value: number;
}

/** Returns the value of the badge's metric, rounded to a whole unit and capped at its threshold. */
export function calculateBadgeValue(
  { sport, rule }: BadgeDefinition,
  metricValues: BadgeMetricValue[],
): number {
  const metricValue = metricValues.find(
    (candidate) => candidate.sport === sport && candidate.metric === rule.metric,
  );
  return Math.min(rule.threshold, Math.round(metricValue?.value ?? 0));
}

export function isBadgeEarned(badge: BadgeDefinition, metricValues: BadgeMetricValue[]): boolean {
  return calculateBadgeValue(badge, metricValues) === badge.rule.threshold;
}

/** Returns what unlocks the badge: "Run 10 km in total". */
export function describeBadge({
  sport,
  rule: { metric, threshold },
}: Pick<BadgeDefinition, 'sport' | 'rule'>): string {
  const { label } = SPORT_CATALOGUE[sport];
  const sportName = label.toLowerCase();
  const confirmedMatches = formatCount(
    threshold,
    `confirmed ${sportName} match`,
    `confirmed ${sportName} matches`,
  );
  return {
    activityCount: `Record ${formatCount(threshold, sportName)}`,
    totalDistanceM: `${label} ${formatDistance(threshold)} in total`,
    longestDistanceM: `${label} ${formatDistance(threshold)} in one go`,
    totalElevGainM: `Climb ${threshold} m in total on your ${sportName}s`,
    matchCount: `Complete ${confirmedMatches}`,
    winCount: `Win ${confirmedMatches}`,
  }[metric];
}

/** Returns "312 of 500 km". Kilometres round down, so that a locked badge never reads as complete. */
export function formatBadgeProgress({ metric, threshold }: BadgeRule, value: number): string {
  if (metric === 'totalDistanceM' || metric === 'longestDistanceM') {
    const kilometres = threshold < 100_000 ? Math.floor(value / 100) / 10 : Math.floor(value / 1000);
    return `${kilometres} of ${threshold / 1000} km`;
  }
  const units: Partial<Record<BadgeMetric, string>> = { totalElevGainM: ' m', winCount: ' wins' };
  return `${value} of ${threshold}${units[metric] ?? ''}`;
}
