import { screen, waitFor } from '@testing-library/react-native';
import {
  buildChallenge,
  buildChallengeInvitation,
  addChallengeHandlers,
} from '../../../test/builders/challenges';
import {
  createSignedInDevice,
  fillField,
  pressControl,
  renderScreen,
  type TestDevice,
} from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

let device: TestDevice;

async function renderSection(challenge = buildChallenge()): Promise<void> {
  addChallengeHandlers(device.server, challenge);
  await renderScreen(device, 'Tabs', { screen: 'Compete' });
}

beforeEach(async () => {
  device = await createSignedInDevice();
});

it('shows the gap to the next rank on the card', async () => {
  await renderSection();

  expect(await screen.findByText('1.3 km behind Inês in 11th')).toBeOnTheScreen();
});

it('removes an accepted invitation before the server answers', async () => {
  device.server.handle('post', '/challenges/{id}/join', () => new Promise(() => {}));
  await renderSection(buildChallengeInvitation());

  await pressControl('Accept');

  await waitFor(() => expect(screen.queryByText('Rui challenged you')).toBeNull());
});

it('restores an invitation whose acceptance failed', async () => {
  await renderSection(buildChallengeInvitation());
  await screen.findByText('Rui challenged you');
  device.server.isReachable = false;

  await pressControl('Accept');

  await screen.findByText(/Can't connect/);
  expect(screen.getByText('Rui challenged you')).toBeOnTheScreen();
});

it('says why an invitation can no longer be accepted', async () => {
  device.server.handle('post', '/challenges/{id}/join', () => {
    throw new ApiError(409, 'challenge_ended', 'challenge ended');
  });
  await renderSection(buildChallengeInvitation());

  await pressControl('Accept');

  expect(await screen.findByText(/This challenge has ended/)).toBeOnTheScreen();
});

it('opens the challenge of a pasted link', async () => {
  device.server.handle('post', '/challenges/redeem-code', () => buildChallenge());
  await renderSection();
  await pressControl('Join with a code');

  await fillField('Code or link', 'https://outdo.example/c/k7m29xq4');
  await pressControl('Find the challenge');

  await screen.findByRole('tab', { name: 'Leaderboard' });
  expect(device.server.listRequests('post', '/challenges/redeem-code')[0]?.body).toEqual({
    inviteCode: 'K7M29XQ4',
  });
});
