import { screen } from '@testing-library/react-native';
import { buildChallenge, CHALLENGE_ID, addChallengeHandlers } from '../../../test/builders/challenges';
import { buildPage, buildUserSummary, LISBON } from '../../../test/builders/users';
import {
  createSignedInDevice,
  fillField,
  pressControl,
  renderScreen,
  type TestDevice,
} from '../../../test/renderApp';

let device: TestDevice;

async function submitForm(label = 'Create and invite') {
  await pressControl(label);
  await screen.findAllByText('January 100K');
  return device.server.listRequests('post', '/challenges')[0]?.body;
}

async function pickTokyoTime() {
  device.server.handle('get', '/cities', () =>
    buildPage([{ ...LISBON, name: 'Tokyo', timeZone: 'Asia/Tokyo' }]),
  );
  await pressControl('Dates', 'checkbox');
  await pressControl(/Time zone/);
  await fillField('Search cities', 'tok');
  await pressControl(/Tokyo/, 'radio');
}

beforeEach(async () => {
  device = await createSignedInDevice();
  addChallengeHandlers(device.server, buildChallenge());
  device.server.handle('post', '/challenges', () => buildChallenge());
});

it('creates a challenge from the defaults with one tap', async () => {
  await renderScreen(device, 'ChallengeForm');

  expect(await submitForm()).toMatchObject({
    title: '50 km in two weeks',
    sport: 'run',
    type: 'distanceTotal',
    targetValue: 50_000,
    access: 'invite',
  });
});

it('sends the time zone of the picked city', async () => {
  await renderScreen(device, 'ChallengeForm');

  await pickTokyoTime();

  expect(await submitForm()).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

it('sends a challenge to the prefilled opponent with one tap', async () => {
  await renderScreen(device, 'ChallengeForm', { opponent: buildUserSummary('Rui Costa'), sport: 'tennis' });

  expect(await submitForm('Send challenge')).toMatchObject({
    title: 'Maya vs Rui',
    type: 'matchWins',
    inviteeIds: ['user-rui'],
  });
});

it('reads a goal with a decimal comma', async () => {
  await renderScreen(device, 'ChallengeForm');

  await fillField('Goal', '5,5');

  expect(await submitForm()).toMatchObject({ targetValue: 5500 });
});

it('asks which distance "1,000" means, and sends the answer', async () => {
  await renderScreen(device, 'ChallengeForm');
  await fillField('Goal', '1,000');
  await screen.findByText('Which do you mean?');

  await pressControl('1000 km');

  expect(await submitForm()).toMatchObject({ targetValue: 1_000_000 });
});

it('disables the button while a best-time challenge has no distance', async () => {
  await renderScreen(device, 'ChallengeForm');

  await pressControl('Best time', 'radio');
  await fillField('Race distance', '');

  expect(screen.getByRole('button', { name: 'Check the distance' })).toBeDisabled();
});

it('keeps a typed title when the rules change', async () => {
  await renderScreen(device, 'ChallengeForm');
  await fillField('Title', 'Coffee run');

  await pressControl('Tennis', 'checkbox');

  expect(await submitForm()).toMatchObject({ title: 'Coffee run', type: 'matchWins' });
});

it('keeps the input after a failed request', async () => {
  await renderScreen(device, 'ChallengeForm');
  await fillField('Title', 'Coffee run');
  device.server.isReachable = false;

  await pressControl('Create and invite');

  await screen.findByText(/Can't connect/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Coffee run');
});

it('sends a changed time zone when editing an upcoming challenge', async () => {
  addChallengeHandlers(device.server, buildChallenge({ state: 'upcoming' }));
  device.server.handle('patch', '/challenges/{id}', () => buildChallenge());
  await renderScreen(device, 'ChallengeEdit', { challengeId: CHALLENGE_ID });

  await pickTokyoTime();
  await pressControl('Save changes');

  await screen.findByRole('tab', { name: 'Feed' });
  expect(device.server.listRequests('patch', '/challenges/{id}')[0]?.body).toMatchObject({
    timeZone: 'Asia/Tokyo',
  });
});

it('sends only the text when editing a challenge that has started', async () => {
  device.server.handle('patch', '/challenges/{id}', () => buildChallenge());
  await renderScreen(device, 'ChallengeEdit', { challengeId: CHALLENGE_ID });

  await fillField('Title', 'Renamed');
  await pressControl('Save changes');

  await screen.findByRole('tab', { name: 'Feed' });
  expect(device.server.listRequests('patch', '/challenges/{id}')[0]?.body).toEqual({
    title: 'Renamed',
    description: '',
  });
});
