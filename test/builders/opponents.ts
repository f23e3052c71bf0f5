import type { ApiSchemas } from '../../src/services/api.types';
import { buildUserSummary } from './users';

export function buildPlayingProfile(
  overrides: Partial<ApiSchemas['PlayingProfile']> = {},
): ApiSchemas['PlayingProfile'] {
  return { availabilityMask: 0, hasAnsweredAvailability: true, isOpenToPlay: true, ...overrides };
}

export function buildSuggestion(
  displayName: string,
  overrides: Partial<ApiSchemas['OpponentSuggestion']> = {},
): ApiSchemas['OpponentSuggestion'] {
  return {
    user: buildUserSummary(displayName),
    reasons: [{ type: 'winChance', text: 'Your chance of winning: 48%' }],
    level: 'intermediate',
    cityName: 'Lisbon',
    evenness: 'even',
    rating: 1534,
    isRatingProvisional: false,
    training: null,
    recentResults: [],
    record: { winCount: 0, drawCount: 0, lossCount: 0 },
    lastActiveAt: null,
    sharedAvailabilityMask: 0,
    ...overrides,
  };
}

export function buildRatingHistory(
  overrides: Partial<ApiSchemas['RatingHistory']> = {},
): ApiSchemas['RatingHistory'] {
  return {
    user: buildUserSummary('Maya Lopes'),
    sport: 'tennis',
    level: 'intermediate',
    rating: 1500,
    deviation: 350,
    isProvisional: true,
    matchCount: 0,
    changes: [],
    ...overrides,
  };
}
