import { screen } from '@testing-library/react-native';
import { buildAuthResult } from '../../../test/builders/users';
import { createDevice, fillField, pressControl, renderApp, type TestDevice } from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

async function submitSignIn(device: TestDevice, email = 'maya@example.com'): Promise<void> {
  await renderApp(device);
  await pressControl(/Already a member/);
  await fillField('Email', email);
  await fillField('Password', 'secret password');
  await pressControl('Sign in');
}

it('sends a typed email trimmed and in lower case', async () => {
  const device = createDevice();
  device.server.handle('post', '/auth/login', () => buildAuthResult());

  await submitSignIn(device, ' Ana@Example.com ');

  await screen.findByRole('tab', { name: 'Feed' });
  expect(device.server.listRequests('post', '/auth/login')[0]?.body.email).toBe('ana@example.com');
});

it('explains a wrong password and keeps the email', async () => {
  const device = createDevice();
  device.server.handle('post', '/auth/login', () => {
    throw new ApiError(401, 'invalid_credentials', 'email and password match no account');
  });

  await submitSignIn(device);

  expect(await screen.findByText(/email and password don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

it('signs in on Retry once the server is reachable again', async () => {
  const device = createDevice();
  device.server.handle('post', '/auth/login', () => buildAuthResult()).isReachable = false;
  await submitSignIn(device);
  await screen.findByText(/Can't connect/);

  device.server.isReachable = true;
  await pressControl('Retry');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});
