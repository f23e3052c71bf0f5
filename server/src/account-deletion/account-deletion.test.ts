import { describe, expect, it } from 'vitest';
import { readTables } from '../../test/database-state';
import { listStoredFiles } from '../../test/media';
import { type PopulatedAccount, populateAccount } from '../../test/populated-account';
import { useTestServer } from '../../test/test-server';
import { buildEmail, signUp, TEST_PASSWORD } from '../../test/users';
import { ERASURE_DELAY_MS } from './account-deletion.service';

const server = useTestServer();

async function createErasedAccount(): Promise<PopulatedAccount> {
  const account = await populateAccount(server);
  await server.fetchBody(account.user, 'delete', '/me', {});
  await server.advanceClock(ERASURE_DELAY_MS);
  return account;
}

describe('the request', () => {
  it('returns 403 without the password of an account that has one', async () => {
    expect((await server.sendRequest(await signUp(server), 'delete', '/me', {})).status).toBe(403);
  });

  it('ends the session at once', async () => {
    const session = await signUp(server);

    await server.fetchBody(session, 'delete', '/me', { password: TEST_PASSWORD });

    expect((await server.sendRequest(session, 'get', '/me')).status).toBe(401);
  });

  it('frees the email for a new account', async () => {
    const email = buildEmail();
    await server.fetchBody(await signUp(server, email), 'delete', '/me', { password: TEST_PASSWORD });

    expect((await signUp(server, email)).user.email).toBe(email);
  });

  it('removes the athlete from the lists of others before the job runs', async () => {
    const { user, friend, recordIds } = await populateAccount(server);
    const paths = [
      '/users',
      '/feed',
      '/notifications',
      '/conversations',
      '/opponents?sport=tennis',
      '/rankings?sport=tennis',
      '/me/recent-opponents',
      `/users/${friend.id}/followers`,
      `/challenges/${recordIds.challenge}/leaderboard`,
    ];

    await server.fetchBody(user, 'delete', '/me', {});

    const responses = await Promise.all(paths.map((path) => server.fetchBody(friend, 'get', path)));
    expect(paths.filter((_path, index) => JSON.stringify(responses[index]).includes(user.id))).toEqual([]);
  });
});

describe('after the job', () => {
  it("leaves the athlete's id, email and name in no table", async () => {
    const { user } = await createErasedAccount();

    const tables = [...(await readTables(server))];

    const containsAthleteData = (content: string) =>
      [user.id, user.email, user.displayName].some((value) => content.includes(value));
    expect(tables.filter(([, content]) => containsAthleteData(content)).map(([name]) => name)).toEqual([]);
  });

  it('leaves no uploaded file', async () => {
    const { recordIds } = await createErasedAccount();

    expect(await listStoredFiles(server, recordIds.media)).toEqual([]);
  });

  it("keeps the opponent's match", async () => {
    const { friend, recordIds } = await createErasedAccount();

    expect((await server.sendRequest(friend, 'get', `/matches/${recordIds.match}`)).status).toBe(200);
  });

  it("keeps the athlete's challenge for its other participants", async () => {
    const { friend, recordIds } = await createErasedAccount();

    expect(
      await server.fetchBody(friend, 'get', `/challenges/${recordIds.challenge}/leaderboard`),
    ).toMatchObject({ entryCount: 1 });
  });
});
