import { screen, waitFor } from '@testing-library/react-native';
import {
  buildChallenge,
  buildChallengeInvitation,
  CHALLENGE_ID,
  addChallengeHandlers,
} from '../../../test/builders/challenges';
import { buildAthleteProfile } from '../../../test/builders/profile';
import { buildUserSummary } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
});

describe('declining an invitation', () => {
  const listDeclineRequests = () => device.server.listRequests('post', '/challenges/{id}/decline');

  beforeEach(async () => {
    addChallengeHandlers(device.server, buildChallengeInvitation({ access: 'invite' }));
    device.server.handle('post', '/challenges/{id}/decline', () => undefined);
    await renderScreen(device, 'Tabs', { screen: 'Compete' });
    await pressControl('Decline');
    await screen.findByText('Decline this challenge?');
  });

  it('sends no request when the question is dismissed', async () => {
    await pressControl('Not now');

    expect(listDeclineRequests()).toEqual([]);
  });

  it('sends the request after the confirmation', async () => {
    await pressControl('Yes, decline');

    await waitFor(() => expect(listDeclineRequests()).toHaveLength(1));
  });
});

it('offers the invitation screen to the only participant of an invite-only challenge', async () => {
  addChallengeHandlers(device.server, buildChallenge({ access: 'invite', participantCount: 1 }));
  await renderScreen(device, 'ChallengeDetail', { challengeId: CHALLENGE_ID });

  await pressControl(/It's just you so far/);

  expect(await screen.findByText('Invite code')).toBeOnTheScreen();
});

it('preselects a sport that the challenged athlete also plays', async () => {
  device.server.handle('get', '/users/{id}', () =>
    buildAthleteProfile('Tom Berg', { sports: [{ sport: 'tennis', level: 'beginner' }] }),
  );

  await renderScreen(device, 'ChallengeForm', { opponent: buildUserSummary('Tom Berg') });

  expect(await screen.findByRole('checkbox', { name: 'Tennis' })).toBeChecked();
});
