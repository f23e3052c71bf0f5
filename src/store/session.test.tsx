import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAuthResult, buildOwnProfile, buildPage } from '../../test/builders/users';
import {
  createDevice,
  createSignedInDevice,
  fillField,
  pressControl,
  renderApp,
  type TestDevice,
} from '../../test/renderApp';
import { ApiError, ConnectionError } from '../services/ApiError';
import { createAuthService } from '../services/auth.service';
import { createHttpClient } from '../services/httpClient';
import { SessionStore } from './session.store';

function refuseRequest(): never {
  throw new ApiError(401, 'unauthorized', 'the token is invalid or expired');
}

/** Returns the session and the client of a device whose access token has expired. */
async function createExpiredSession() {
  const { server, gateways } = await createSignedInDevice();
  server.handle('get', '/me', ({ accessToken }) =>
    accessToken === 'new-token' ? buildOwnProfile() : refuseRequest(),
  );
  server.handle('post', '/auth/refresh', () => ({ ...buildAuthResult(), accessToken: 'new-token' }));
  const session = new SessionStore(gateways, createAuthService(createHttpClient(server)));
  await session.restoreSession();
  return { server, session, http: createHttpClient(server, session.createCredentials(buildOwnProfile().id)) };
}

describe('an expired access token', () => {
  it('is refreshed once for concurrent requests', async () => {
    const { server, http } = await createExpiredSession();

    await Promise.all([http.get('/me'), http.get('/me'), http.get('/me')]);

    expect(server.listRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  it('ends the session when the refresh is refused', async () => {
    const { server, session, http } = await createExpiredSession();
    server.handle('post', '/auth/refresh', refuseRequest);

    await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(session.state.getState().status).toBe('signedOut');
  });

  it('keeps the session when the refresh cannot connect', async () => {
    const { server, session, http } = await createExpiredSession();
    server.handle('get', '/me', () => {
      server.isReachable = false;
      return refuseRequest();
    });

    await expect(http.get('/me')).rejects.toBeInstanceOf(ConnectionError);

    expect(session.state.getState().status).toBe('signedIn');
  });
});

it("never sends one account's request with another account's token", async () => {
  const { server, session, http } = await createExpiredSession();
  await session.startSession({
    ...buildAuthResult(buildOwnProfile({ id: 'user-rui' })),
    accessToken: 'new-token',
  });

  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(server.listRequests('get', '/me').map(({ accessToken }) => accessToken)).not.toContain('new-token');
});

it('opens the app offline for a signed-in athlete', async () => {
  const device = await createSignedInDevice();
  device.server.isReachable = false;
  device.gateways.network.isOnline$.next(false);

  await renderApp(device);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});

describe('a deep link', () => {
  const openNotificationsLink = ({ server, gateways }: TestDevice) => {
    server.handle('get', '/notifications', () => buildPage([]));
    act(() => gateways.links.openLink('/notifications'));
  };

  it('opens its screen after sign-in', async () => {
    const device = createDevice();
    device.server.handle('post', '/auth/login', () => buildAuthResult());
    await renderApp(device);
    openNotificationsLink(device);

    await pressControl(/Already a member/);
    await fillField('Email', 'maya@example.com');
    await fillField('Password', 'secret password');
    await pressControl('Sign in');

    expect(await screen.findByText('All quiet')).toBeOnTheScreen();
  });

  it('is ignored when no screen has its path', async () => {
    const device = await createSignedInDevice();
    device.gateways.links.openLink('/no-such-screen');

    await renderApp(device);

    await waitFor(() => expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected());
  });
});
