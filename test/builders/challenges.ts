import type { MemoryServer } from '../../dev/memoryServer/MemoryServer';
import type { ApiSchemas } from '../../src/services/api.types';
import { buildPage, buildUserSummary, VIEWER_ID } from './users';

type ChallengeJson = ApiSchemas['ChallengeDetail'];

export const CHALLENGE_ID = 'challenge-1';
const DAY_MS = 24 * 3600_000;

/** An active public challenge of 100 km, half over, in which the viewer is 12th of 248. */
export function buildChallenge(overrides: Partial<ChallengeJson> = {}): ChallengeJson {
  const startsAt = new Date(Date.now() - 15 * DAY_MS).toISOString();
  const endsAt = new Date(Date.now() + 15 * DAY_MS).toISOString();
  const owner = buildUserSummary('Ana Reis');
  return {
    id: CHALLENGE_ID,
    title: 'January 100K',
    description: '',
    sport: 'run',
    type: 'distanceTotal',
    targetValue: 100_000,
    access: 'public',
    startDate: startsAt.slice(0, 10),
    endDate: endsAt.slice(0, 10),
    timeZone: 'Europe/Lisbon',
    startsAt,
    endsAt,
    state: 'active',
    isFinal: false,
    participantCount: 248,
    ownerId: owner.id,
    owner,
    inviteCode: 'K7M29XQ4',
    inviteUrl: 'https://outdo.example/c/K7M29XQ4',
    membership: 'joined',
    inviter: null,
    invitationCount: 0,
    isMuted: false,
    isWinner: false,
    winners: [],
    winnerCount: 0,
    leaders: [owner],
    topic: `challenge:${CHALLENGE_ID}`,
    viewerEntry: {
      rank: 12,
      value: 68_400,
      user: { ...buildUserSummary('Maya Lopes'), id: VIEWER_ID },
      sourceCount: 9,
      winCount: 0,
      rankChange: 3,
      nextRank: { rank: 11, gap: 1300, user: buildUserSummary('Inês Faria') },
    },
    ...overrides,
  };
}

export function buildChallengeInvitation(overrides: Partial<ChallengeJson> = {}): ChallengeJson {
  return buildChallenge({
    membership: 'invited',
    inviter: buildUserSummary('Rui Costa'),
    viewerEntry: null,
    inviteCode: null,
    inviteUrl: null,
    ...overrides,
  });
}

export function buildChallengeSource(
  overrides: Partial<ApiSchemas['ChallengeSource']> = {},
): ApiSchemas['ChallengeSource'] {
  return {
    id: 'activity-1',
    title: 'Evening run',
    occurredAt: new Date().toISOString(),
    distanceM: 4000,
    value: 4000,
    exclusionReason: null,
    ...overrides,
  };
}

/** Answers every read of `challenge`. */
export function addChallengeHandlers(server: MemoryServer, challenge: ChallengeJson): void {
  const { viewerEntry, participantCount: entryCount, topic } = challenge;
  server
    .handle('get', '/challenges', ({ query }) =>
      buildPage(query.membership === challenge.membership ? [challenge] : []),
    )
    .handle('get', '/challenges/{id}', () => challenge)
    .handle('get', '/challenges/{id}/leaderboard', () => ({
      ...buildPage(viewerEntry ? [viewerEntry] : []),
      viewerEntry,
      entryCount,
      topic,
    }))
    .handle('get', '/challenges/{id}/progress', () => ({
      value: viewerEntry?.value ?? null,
      sourceCount: 9,
      dailyValues: [],
      rival: null,
    }))
    .handle('get', '/challenges/{id}/sources', () => buildPage([]))
    .handle('get', '/challenges/{id}/members', () => buildPage([]));
}
