import { BADGES } from '@outdo/domain';
import type { ApiSchemas } from '../../src/services/api.types';
import { buildAthlete } from './users';

export function buildAthleteProfile(
  displayName?: string,
  overrides: Partial<ApiSchemas['AthleteProfile']> = {},
): ApiSchemas['AthleteProfile'] {
  return {
    ...buildAthlete(displayName, { sports: [{ sport: 'run', level: 'intermediate' }] }),
    followerCount: 128,
    followingCount: 96,
    isFollowingViewer: false,
    canViewRecords: true,
    createdAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  };
}

/** @param valuesByName A badge whose value reaches its threshold is unlocked. */
export function buildBadges(valuesByName: Record<string, number> = {}): ApiSchemas['Badge'][] {
  return BADGES.map((badge) => {
    const value = valuesByName[badge.name] ?? 0;
    const progress = value / badge.rule.threshold;
    return {
      ...badge,
      iconUrl: `http://memory.invalid/badges/${badge.id}/icon`,
      value,
      progress,
      unlockedAt: progress === 1 ? '2026-12-20T09:00:00.000Z' : null,
    };
  });
}

function buildRunTotals(distanceM: number): ApiSchemas['StatisticsTotals'] {
  return {
    activityCount: 3,
    distanceM,
    movingS: distanceM * 0.304,
    elevGainM: 212,
    winCount: 0,
    drawCount: 0,
    lossCount: 0,
  };
}

/** A runner with 31.2 km this week, 20 km last week and 51.2 km this month. */
export function buildStatistics(): ApiSchemas['Statistics'] {
  const run: ApiSchemas['SportStatistics'] = {
    sport: 'run',
    totals: buildRunTotals(131_200),
    weeks: [
      { startDate: '2027-01-04', ...buildRunTotals(20_000) },
      { startDate: '2027-01-11', ...buildRunTotals(31_200) },
    ],
    months: [
      { startDate: '2026-12-01', ...buildRunTotals(80_000) },
      { startDate: '2027-01-01', ...buildRunTotals(51_200) },
    ],
    recentPaceSPerKm: 304,
    personalBests: [
      {
        kind: 'time',
        distanceM: 5000,
        value: 1306,
        activityId: 'activity-1',
        startedAt: '2027-01-05T08:00:00.000Z',
      },
    ],
  };
  return { timeZone: 'Europe/Lisbon', sports: [run] };
}
