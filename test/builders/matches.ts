import type { ApiSchemas } from '../../src/services/api.types';
import { buildUserSummary, LISBON, VIEWER_ID } from './users';

type MatchJson = ApiSchemas['Match'];

export const MATCH_ID = 'match-1';

export function buildMatchTeam(
  displayNames: string[],
  {
    hasAccepted = true,
    result = null,
  }: { hasAccepted?: boolean; result?: ApiSchemas['MatchTeam']['result'] } = {},
): ApiSchemas['MatchTeam'] {
  const users = displayNames.map((displayName) => buildUserSummary(displayName));
  return {
    name: null,
    memberIds: users.map(({ id }) => id),
    members: users.map((user) => ({ user, hasAccepted })),
    result,
  };
}

/** A competitive tennis match in 3 days, which the viewer organises against Rui. */
export function buildMatch(overrides: Partial<MatchJson> = {}): MatchJson {
  const teams = overrides.teams ?? [buildMatchTeam(['Maya Lopes']), buildMatchTeam(['Rui Costa'])];
  const viewerTeamIndex = teams.findIndex(({ memberIds }) => memberIds.includes(VIEWER_ID));
  return {
    id: MATCH_ID,
    sport: 'tennis',
    format: 'sets',
    setFormat: 'standard',
    maxSetCount: 3,
    mode: 'competitive',
    access: 'invite',
    state: 'scheduled',
    organiserId: teams[0]?.memberIds[0] ?? null,
    participantIds: teams.flatMap(({ memberIds }) => memberIds),
    participantCapacity: teams.length * (overrides.teamSize ?? 1),
    teamSize: 1,
    teams,
    minLevel: null,
    maxLevel: null,
    scheduledAt: new Date(Date.now() + 3 * 24 * 3600_000).toISOString(),
    venueId: null,
    venue: null,
    locationName: null,
    note: null,
    shareUrl: null,
    proposedScheduledAt: null,
    proposedBy: null,
    playedAt: null,
    score: [],
    outcome: null,
    winnerTeamIndex: null,
    submittedBy: null,
    submittedAt: null,
    disputedBy: null,
    disputeReason: null,
    responseDeadline: null,
    isVerified: false,
    isCounted: false,
    cancellationReason: null,
    viewerTeamIndex: viewerTeamIndex >= 0 ? viewerTeamIndex : null,
    viewerCityId: viewerTeamIndex >= 0 ? LISBON.id : null,
    viewerActions: ['accept', 'removeParticipant', 'edit', 'cancel', 'submitResult'],
    ...overrides,
  };
}

/** The viewer's counted 6–4 6–3 win against Rui, 2 hours ago. */
export function buildConfirmedMatch(overrides: Partial<MatchJson> = {}): MatchJson {
  const playedAt = new Date(Date.now() - 2 * 3600_000).toISOString();
  return buildMatch({
    state: 'confirmed',
    teams: [
      buildMatchTeam(['Maya Lopes'], { result: 'win' }),
      buildMatchTeam(['Rui Costa'], { result: 'loss' }),
    ],
    scheduledAt: playedAt,
    playedAt,
    score: [
      { team: 0, periods: [6, 6], total: 2 },
      { team: 1, periods: [4, 3], total: 0 },
    ],
    outcome: 'completed',
    winnerTeamIndex: 0,
    submittedBy: 'user-rui',
    submittedAt: playedAt,
    isVerified: true,
    isCounted: true,
    viewerActions: [],
    ...overrides,
  });
}

/** Rui's public singles match, which the viewer may join. */
export function buildPublicMatch(overrides: Partial<MatchJson> = {}): MatchJson {
  return buildMatch({
    access: 'public',
    teams: [buildMatchTeam(['Rui Costa']), buildMatchTeam([])],
    shareUrl: `https://outdo.example/matches/${MATCH_ID}/share`,
    viewerActions: ['join'],
    ...overrides,
  });
}
