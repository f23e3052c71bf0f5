import { randomUUID } from 'node:crypto';
import type { AuthResult } from '../src/auth/dto/auth.dto';
import type { OwnProfile, ProfileChanges } from '../src/users/dto/user.dto';
import { insertUser } from '../src/users/users.repository';
import type { Json, TestServer } from './test-server';

export const CITY_IDS = {
  lisbon: 2267057,
  almada: 2271961,
  porto: 2735943,
  berlin: 2950159,
  paris: 2988507,
  newYork: 5128581,
};
export const TEST_PASSWORD = 'correct horse battery';

export type TestUser = OwnProfile & { email: string };

export function buildEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Creates an onboarded, public athlete in Lisbon with a confirmed email and no password. */
export async function createUser(server: TestServer, profile: ProfileChanges = {}): Promise<TestUser> {
  const { context, modules } = server.app;
  const email = buildEmail();
  const user = await insertUser(context.database, {
    displayName: 'Test Athlete',
    email,
    phone: null,
    passwordHash: null,
    createdAt: server.getDate(),
  });
  if (!user) throw new Error(`email ${email} is taken`);
  await context.database.manager.update('users', user.id, { emailConfirmedAt: server.getDate() });
  const ownProfile = await modules.users.service.updateProfile(user.id, {
    cityId: CITY_IDS.lisbon,
    sports: [
      { sport: 'run', level: 'intermediate' },
      { sport: 'tennis', level: 'intermediate' },
    ],
    defaultVisibility: 'public',
    ...profile,
  });
  return { ...ownProfile, email };
}

export function createUsers(
  server: TestServer,
  userCount: number,
  profile?: ProfileChanges,
): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: userCount }, () => createUser(server, profile)));
}

export function signUp(server: TestServer, email = buildEmail()): Promise<Json<AuthResult>> {
  return server.fetchBody<AuthResult>(null, 'post', '/auth/signup', {
    email,
    password: TEST_PASSWORD,
    displayName: 'Ana Reis',
  });
}

/** Follows, and approves the request if one is needed. */
export async function followUser(server: TestServer, follower: TestUser, followee: TestUser): Promise<void> {
  const { followState } = await server.fetchBody<{ followState: string }>(
    follower,
    'put',
    `/users/${followee.id}/follow`,
  );
  if (followState === 'requested') await server.fetchBody(followee, 'put', `/me/followers/${follower.id}`);
}

export async function blockUser(server: TestServer, blocker: TestUser, blocked: TestUser): Promise<void> {
  await server.fetchBody(blocker, 'put', `/users/${blocked.id}/block`);
}
