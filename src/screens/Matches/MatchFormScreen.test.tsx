import { screen, waitFor } from '@testing-library/react-native';
import { buildMatch } from '../../../test/builders/matches';
import { buildUserSummary, VIEWER_ID } from '../../../test/builders/users';
import {
  createSignedInDevice,
  fillField,
  pressControl,
  renderScreen,
  type TestDevice,
} from '../../../test/renderApp';
import type { MatchRoutes } from '../../routes/match.routes';
import { listNextFreeTimes } from '../../utils/availability';

const RUI = buildUserSummary('Rui Costa');
const SHARED_AVAILABILITY_MASK = 1 << 15;

async function openForm(params: MatchRoutes['MatchForm']): Promise<TestDevice> {
  const device = await createSignedInDevice();
  device.server
    .handle('post', '/matches', () => buildMatch())
    .handle('get', '/users/{id}/shared-availability', () => ({
      sharedAvailabilityMask: SHARED_AVAILABILITY_MASK,
    }));
  await renderScreen(device, 'MatchForm', params);
  return device;
}

async function submitForm({ server }: TestDevice, buttonLabel: string) {
  await waitFor(() => expect(screen.getByRole('button', { name: buttonLabel })).toBeEnabled());
  await pressControl(buttonLabel);
  await waitFor(() => expect(server.listRequests('post', '/matches')).toHaveLength(1));
  return server.listRequests('post', '/matches')[0]?.body;
}

it('invites the given opponent at the next shared free time with one press', async () => {
  const device = await openForm({ opponent: RUI, sport: 'padel' });
  const [expectedDate] = listNextFreeTimes(SHARED_AVAILABILITY_MASK, new Date(), 'Europe/Lisbon');

  expect(await submitForm(device, 'Send invitation')).toMatchObject({
    sport: 'padel',
    teamSize: 1,
    teams: [{ memberIds: [VIEWER_ID] }, { memberIds: [RUI.id] }],
    scheduledAt: expectedDate?.toISOString(),
  });
});

it('says that an opponent is missing', async () => {
  await openForm(undefined);

  expect(await screen.findByRole('button', { name: 'Add an opponent' })).toBeDisabled();
});

it('posts a public doubles match with a level range', async () => {
  const device = await openForm({ access: 'public', sport: 'tennis' });

  await pressControl('Doubles', 'tab');
  await pressControl('Intermediate', 'checkbox');
  await pressControl('Advanced', 'checkbox');

  expect(await submitForm(device, 'Post game')).toMatchObject({
    access: 'public',
    teamSize: 2,
    minLevel: 'intermediate',
    maxLevel: 'advanced',
  });
});

it('posts a public race with one team per athlete', async () => {
  const device = await openForm({ access: 'public', sport: 'run' });

  await pressControl('Increase number of athletes');

  expect((await submitForm(device, 'Post game'))?.teams).toHaveLength(5);
});

it('replaces the set format when the sport changes', async () => {
  const device = await openForm({ opponent: RUI, sport: 'tennis' });
  await pressControl('Pro set to 8', 'checkbox');

  await pressControl('Badminton', 'checkbox');

  expect(await submitForm(device, 'Send invitation')).toMatchObject({
    setFormat: 'pointsTo21',
    maxSetCount: 3,
  });
});

it('asks before it discards a typed note', async () => {
  await openForm({ opponent: RUI, sport: 'tennis' });
  await fillField('Note', 'Bring balls');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
