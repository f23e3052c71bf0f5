import { screen } from '@testing-library/react-native';
import { buildPlayingProfile } from '../../../test/builders/opponents';
import { buildOwnProfile } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen } from '../../../test/renderApp';

async function renderPlayingProfile() {
  const device = await createSignedInDevice({ sports: [{ sport: 'tennis', level: 'intermediate' }] });
  device.server
    .handle('get', '/me/playing-profile', () => buildPlayingProfile())
    .handle('patch', '/me/playing-profile', ({ body }) => buildPlayingProfile(body))
    .handle('patch', '/me', ({ body }) => buildOwnProfile(body));
  await renderScreen(device, 'PlayingProfile');
  return device.server;
}

it('saves the switch and the level together', async () => {
  const server = await renderPlayingProfile();

  await pressControl('Open to play', 'switch');
  await pressControl('Advanced', 'tab');
  await pressControl('Save');

  await screen.findByText('Playing profile saved');
  expect(server.listRequests('patch', '/me/playing-profile')[0]?.body).toEqual({ isOpenToPlay: false });
  expect(server.listRequests('patch', '/me')[0]?.body).toEqual({
    sports: [{ sport: 'tennis', level: 'advanced' }],
  });
});

it('keeps the picked time after a failed save', async () => {
  const server = await renderPlayingProfile();
  await pressControl('Monday evening', 'checkbox');
  server.isReachable = false;

  await pressControl('Save');

  await screen.findByText(/Can't connect/);
  expect(screen.getByRole('checkbox', { name: 'Monday evening' })).toBeChecked();
});
