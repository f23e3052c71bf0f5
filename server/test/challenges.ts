import type { ChallengeDetail, ChallengeDto, NewChallenge } from '../src/challenges/dto/challenge.dto';
import type { ChallengeSource } from '../src/challenges/dto/progress.dto';
import type { Page } from '../src/common/pagination';
import type { LeaderboardPage } from '../src/leaderboards/dto/leaderboard.dto';
import type { Json, TestServer } from './test-server';
import { createUser } from './users';

export type TestChallenge = Json<ChallengeDetail>;
type Identified = { id: string };

/** The end of the default challenge. */
export const CHALLENGE_END_DATE = new Date('2027-01-22T00:00:00Z');

/** A public total-distance run challenge of 7 days, from the day of `TEST_START_DATE`. */
export function buildNewChallenge(fields: Partial<NewChallenge> = {}): NewChallenge {
  return {
    title: 'Distance week',
    sport: 'run',
    type: 'distanceTotal',
    access: 'public',
    startDate: '2027-01-15',
    endDate: '2027-01-21',
    ...fields,
  };
}

/** The first user is the owner, and the others join. */
export async function createChallenge(
  server: TestServer,
  [owner, ...participants]: [Identified, ...Identified[]],
  fields?: Partial<NewChallenge>,
): Promise<TestChallenge> {
  const challenge = await server.fetchBody<ChallengeDetail>(
    owner,
    'post',
    '/challenges',
    buildNewChallenge(fields),
  );
  for (const participant of participants) await joinChallenge(server, participant, challenge);
  return challenge;
}

export function joinChallenge(
  server: TestServer,
  user: Identified,
  { id, inviteCode }: TestChallenge,
): Promise<TestChallenge> {
  return server.fetchBody<ChallengeDetail>(user, 'post', `/challenges/${id}/join`, { inviteCode });
}

export function getChallenge(
  server: TestServer,
  viewer: Identified,
  { id }: Identified,
): Promise<TestChallenge> {
  return server.fetchBody<ChallengeDetail>(viewer, 'get', `/challenges/${id}`);
}

export function getChallengeLeaderboard(server: TestServer, viewer: Identified, { id }: Identified) {
  return server.fetchBody<LeaderboardPage>(viewer, 'get', `/challenges/${id}/leaderboard`);
}

export async function getOwnValue(server: TestServer, user: Identified, challenge: Identified) {
  return (await getChallengeLeaderboard(server, user, challenge)).viewerEntry?.value;
}

export async function listChallengeIds(
  server: TestServer,
  viewer: Identified,
  query: string,
): Promise<string[]> {
  const { items } = await server.fetchBody<Page<ChallengeDto>>(viewer, 'get', `/challenges?${query}`);
  return items.map(({ id }) => id);
}

/** Lists, newest first, why each source does not count: null for one that does. */
export async function listExclusionReasons(server: TestServer, user: Identified, { id }: Identified) {
  const { items } = await server.fetchBody<Page<ChallengeSource>>(user, 'get', `/challenges/${id}/sources`);
  return items.map(({ exclusionReason }) => exclusionReason);
}

/** Moves the clock to this many hours after the end of the default challenge, and runs the due jobs. */
export function advancePastEnd(server: TestServer, hours: number): Promise<void> {
  return server.advanceClock(CHALLENGE_END_DATE.getTime() + hours * 3_600_000 - server.getDate().getTime());
}

/** Creates an invite-only challenge of Rui Costa, with one invited user and one who knows nothing of it. */
export async function createInviteOnlyFixture(server: TestServer) {
  const [owner, invitee, outsider] = await Promise.all([
    createUser(server, { displayName: 'Rui Costa' }),
    createUser(server),
    createUser(server),
  ]);
  const challenge = await createChallenge(server, [owner], { access: 'invite', inviteeIds: [invitee.id] });
  return { owner, invitee, outsider, challenge };
}
