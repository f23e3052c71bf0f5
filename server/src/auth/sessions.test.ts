import { expect, it } from 'vitest';
import { connectSocket } from '../../test/sockets';
import { useTestServer } from '../../test/test-server';
import { signUp } from '../../test/users';
import { HOUR_MS } from '../common/clock';
import type { AuthResult } from './dto/auth.dto';

const server = useTestServer();

const refreshSession = ({ refreshToken }: { refreshToken: string }) =>
  server.sendRequest<AuthResult>(null, 'post', '/auth/refresh', { refreshToken });

it('returns 401 for an expired access token', async () => {
  const session = await signUp(server);

  await server.advanceClock(HOUR_MS);

  expect((await server.sendRequest(session, 'get', '/me')).status).toBe(401);
});

it('issues a working access token for the refresh token', async () => {
  const session = await signUp(server);
  await server.advanceClock(HOUR_MS);

  const { body: refreshedSession } = await refreshSession(session);

  expect((await server.sendRequest(refreshedSession, 'get', '/me')).status).toBe(200);
});

it('answers a repeated refresh with the same successor', async () => {
  const session = await signUp(server);

  const lostResponse = await refreshSession(session);
  const retryResponse = await refreshSession(session);

  expect(retryResponse.body.refreshToken).toBe(lostResponse.body.refreshToken);
});

it('refuses a refresh token once its successor has been used', async () => {
  const session = await signUp(server);
  await refreshSession((await refreshSession(session)).body);

  expect((await refreshSession(session)).status).toBe(401);
});

it('refuses the access token after sign-out', async () => {
  const session = await signUp(server);

  await server.fetchBody(null, 'post', '/auth/logout', { refreshToken: session.refreshToken });

  expect((await server.sendRequest(session, 'get', '/me')).status).toBe(401);
});

it('disconnects the socket at sign-out', async () => {
  const session = await signUp(server);
  const socket = await connectSocket(server, session);

  await server.fetchBody(null, 'post', '/auth/logout', { refreshToken: session.refreshToken });

  await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
});

it('refuses a socket with an invalid token', async () => {
  await expect(connectSocket(server, { accessToken: 'invalid' })).rejects.toThrow('unauthorized');
});
