import { screen, waitFor } from '@testing-library/react-native';
import { buildConfirmedMatch, buildMatch, buildMatchTeam, MATCH_ID } from '../../../test/builders/matches';
import { buildPage } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';
import type { MatchScope } from '../../services/matches.service';

async function createMatchesDevice(
  matches: Partial<Record<MatchScope | 'history', ApiSchemas['Match'][]>>,
): Promise<TestDevice> {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/matches', ({ query }) => buildPage(matches[query.scope ?? 'upcoming'] ?? []))
    .handle('get', '/users/{id}/matches', () => buildPage(matches.history ?? []));
  return device;
}

function renderSection(device: TestDevice): Promise<void> {
  return renderScreen(device, 'Tabs', { screen: 'Compete', params: { section: 'matches' } });
}

it('offers to set up a match when there is none', async () => {
  await renderSection(await createMatchesDevice({}));

  expect(await screen.findByRole('button', { name: 'Set up a match' })).toBeOnTheScreen();
});

it('accepts an invitation from its row', async () => {
  const invitation = buildMatch({
    teams: [buildMatchTeam(['Rui Costa']), buildMatchTeam(['Maya Lopes'], { hasAccepted: false })],
  });
  const device = await createMatchesDevice({ actionRequired: [invitation] });
  device.server.handle('post', '/matches/{id}/accept', () => buildMatch());
  await renderSection(device);

  await pressControl('Accept');

  expect(await screen.findByText(/You're on/)).toBeOnTheScreen();
});

it("shows a result from the viewer's side", async () => {
  const teams = [
    buildMatchTeam(['Rui Costa'], { result: 'win' }),
    buildMatchTeam(['Maya Lopes'], { result: 'loss' }),
  ];

  await renderSection(await createMatchesDevice({ history: [buildConfirmedMatch({ teams })] }));

  expect(await screen.findByRole('button', { name: /Rui Costa.*Lost 4–6 3–6/ })).toBeOnTheScreen();
});

it('schedules a reminder an hour before an upcoming match', async () => {
  const device = await createMatchesDevice({
    upcoming: [buildMatch({ scheduledAt: '2099-05-01T18:00:00.000Z' })],
  });

  await renderSection(device);

  await waitFor(() =>
    expect(device.gateways.localNotifications.remindersByGroup.get('matches')).toMatchObject([
      { path: `/matches/${MATCH_ID}`, date: new Date('2099-05-01T17:00:00.000Z') },
    ]),
  );
});
