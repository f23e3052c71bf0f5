import { describe, expect, it } from 'vitest';
import { listSentMessages } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { buildEmail, signUp, TEST_PASSWORD } from '../../test/users';
import { MINUTE_MS } from '../common/clock';
import type { AuthResult } from './dto/auth.dto';

const server = useTestServer({ RATE_LIMIT_MULTIPLIER: 1 });

const signIn = (email: string, password = TEST_PASSWORD) =>
  server.sendRequest<AuthResult>(null, 'post', '/auth/login', { email, password });
const resetPassword = (email: string, code: string) =>
  server.sendRequest(null, 'post', '/auth/password/reset', { email, code, password: 'a new password' });

async function requestResetCode(email: string): Promise<string> {
  await server.fetchBody(null, 'post', '/auth/password/request', { email });
  await server.runDueJobs();
  return /code is (\d{6})/.exec(listSentMessages(server, email).at(-1)?.text ?? '')?.[1] ?? '';
}

describe('sign-up and sign-in', () => {
  it('treats " Ana@Example.com " as the account of ana@example.com', async () => {
    const { user } = await signUp(server, 'ana@example.com');

    const { body } = await signIn(' Ana@Example.com ');

    expect(body.user.id).toBe(user.id);
  });

  it('returns 409 for an email that has an account', async () => {
    const email = buildEmail();
    await signUp(server, email);

    const response = await server.sendRequest(null, 'post', '/auth/signup', {
      email,
      password: TEST_PASSWORD,
      displayName: 'Rui',
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it('returns 400 that names each invalid field', async () => {
    const { status, body } = await server.sendRequest(null, 'post', '/auth/signup', {
      email: 'ana',
      password: 'short',
      displayName: ' ',
    });

    expect(status).toBe(400);
    expect(Object.keys(body.fields ?? {})).toEqual(['email', 'password', 'displayName']);
  });

  it('answers a wrong password like an unknown email', async () => {
    const email = buildEmail();
    await signUp(server, email);

    const wrongPasswordResponse = await signIn(email, 'wrong password');

    expect(wrongPasswordResponse.status).toBe(401);
    expect(wrongPasswordResponse).toEqual(await signIn(buildEmail()));
  });

  it('returns 429 after 20 sign-in attempts for one account', async () => {
    const email = buildEmail();
    await Promise.all(Array.from({ length: 20 }, () => signIn(email)));

    expect((await signIn(email)).status).toBe(429);
  });
});

describe('password reset', () => {
  it('sets the new password with the emailed code', async () => {
    const email = buildEmail();
    await signUp(server, email);

    await resetPassword(email, await requestResetCode(email));

    expect((await signIn(email, 'a new password')).status).toBe(200);
  });

  it('ends the other sessions', async () => {
    const email = buildEmail();
    const session = await signUp(server, email);

    await resetPassword(email, await requestResetCode(email));

    expect((await server.sendRequest(session, 'get', '/me')).status).toBe(401);
  });

  it('refuses the right code after 5 wrong attempts', async () => {
    const email = buildEmail();
    await signUp(server, email);
    const code = await requestResetCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: 5 }, () => resetPassword(email, wrongCode)));

    expect((await resetPassword(email, code)).body.code).toBe('code_expired');
  });

  it('refuses a code after 10 minutes', async () => {
    const email = buildEmail();
    await signUp(server, email);
    const code = await requestResetCode(email);

    await server.advanceClock(10 * MINUTE_MS);

    expect((await resetPassword(email, code)).body.code).toBe('code_expired');
  });

  it('sends nothing to an address without an account', async () => {
    const email = buildEmail();

    await requestResetCode(email);

    expect(listSentMessages(server, email)).toEqual([]);
  });
});

describe('password change', () => {
  it('returns 403 when the current password is wrong', async () => {
    const session = await signUp(server);

    const { status } = await server.sendRequest(session, 'put', '/me/password', {
      currentPassword: 'wrong',
      newPassword: 'a new password',
    });

    expect(status).toBe(403);
  });

  it('keeps only the session that made the change', async () => {
    const email = buildEmail();
    const session = await signUp(server, email);
    const otherSession = (await signIn(email)).body;

    await server.fetchBody(session, 'put', '/me/password', {
      currentPassword: TEST_PASSWORD,
      newPassword: 'a new password',
    });

    expect((await server.sendRequest(session, 'get', '/me')).status).toBe(200);
    expect((await server.sendRequest(otherSession, 'get', '/me')).status).toBe(401);
  });
});
