import type { ApiSchemas, Page } from '../../src/services/api.types';

export const LISBON = {
  id: 2267057,
  name: 'Lisbon',
  area: 'Portugal',
  lat: 38.717,
  lon: -9.133,
  timeZone: 'Europe/Lisbon',
};
export const VIEWER_ID = 'user-maya';

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildUserSummary(displayName = 'Rui Costa'): ApiSchemas['UserSummary'] {
  return { id: `user-${displayName.split(' ')[0]?.toLowerCase()}`, displayName, avatarUrl: null };
}

export function buildAthlete(
  displayName?: string,
  overrides: Partial<ApiSchemas['Athlete']> = {},
): ApiSchemas['Athlete'] {
  return {
    ...buildUserSummary(displayName),
    cityName: 'Lisbon',
    sports: [{ sport: 'tennis', level: 'intermediate' }],
    followState: 'none',
    ...overrides,
  };
}

export function buildOwnProfile(overrides: Partial<ApiSchemas['OwnProfile']> = {}): ApiSchemas['OwnProfile'] {
  return {
    ...buildUserSummary('Maya Lopes'),
    email: 'maya@example.com',
    isEmailConfirmed: true,
    phone: null,
    hasPassword: true,
    cityId: LISBON.id,
    city: LISBON,
    sports: [
      { sport: 'run', level: 'intermediate' },
      { sport: 'tennis', level: 'intermediate' },
    ],
    defaultVisibility: 'public',
    healthOptIn: false,
    isEmailReminderEnabled: true,
    createdAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildAuthResult(user = buildOwnProfile()): ApiSchemas['AuthResult'] {
  return { accessToken: 'access-token', refreshToken: 'refresh-token', user };
}
