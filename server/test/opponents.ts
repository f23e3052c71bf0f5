import { beforeEach } from 'vitest';
import sql from 'sql-template-tag';
import type { SuggestionPage } from '../src/opponents/dto/opponent.dto';
import type { PlayingProfileChanges } from '../src/opponents/dto/playing-profile.dto';
import type { ProfileChanges } from '../src/users/dto/user.dto';
import type { Json, TestServer } from './test-server';
import { createUser, type TestUser } from './users';

/** Takes the athletes of earlier tests out of the suggestions, since a file's tests share one database. */
export function clearCandidatesBeforeEach(server: TestServer): void {
  beforeEach(async () => {
    await server.app.context.database.execute(sql`DELETE FROM opponent_candidates`);
  });
}

export async function createPlayer(
  server: TestServer,
  { availabilityMask, isOpenToPlay, ...profile }: ProfileChanges & PlayingProfileChanges = {},
): Promise<TestUser> {
  const user = await createUser(server, profile);
  await server.fetchBody(user, 'patch', '/me/playing-profile', { availabilityMask, isOpenToPlay });
  return user;
}

export function listSuggestions(
  server: TestServer,
  viewer: TestUser,
  query = 'sport=tennis',
): Promise<Json<SuggestionPage>> {
  return server.fetchBody<SuggestionPage>(viewer, 'get', `/opponents?${query}`);
}

export async function listSuggestedIds(
  server: TestServer,
  viewer: TestUser,
  query?: string,
): Promise<string[]> {
  return (await listSuggestions(server, viewer, query)).items.map(({ user }) => user.id);
}

export async function findSuggestion(
  server: TestServer,
  viewer: TestUser,
  candidate: TestUser,
  query?: string,
) {
  return (await listSuggestions(server, viewer, query)).items.find(({ user }) => user.id === candidate.id);
}
