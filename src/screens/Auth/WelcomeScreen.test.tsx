import { screen } from '@testing-library/react-native';
import { createDevice, createSignedInDevice, renderApp } from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

const EXPLANATION = /^You were signed out/;

function refuseRequest(): never {
  throw new ApiError(401, 'unauthorized', 'the token is invalid or expired');
}

it('explains a session that the server ended', async () => {
  const device = await createSignedInDevice();
  device.server.handle('get', '/me', refuseRequest).handle('post', '/auth/refresh', refuseRequest);

  await renderApp(device);

  expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
});

it('has no such explanation on a fresh install', async () => {
  await renderApp(createDevice());

  await screen.findByText('Create an account');
  expect(screen.queryByText(EXPLANATION)).toBeNull();
});
