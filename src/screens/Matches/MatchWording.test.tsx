import { screen } from '@testing-library/react-native';
import { buildConfirmedMatch, buildMatch, buildPublicMatch, MATCH_ID } from '../../../test/builders/matches';
import { createSignedInDevice, renderScreen } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

const PORTO_CITY_ID = 2735943;

async function renderMatch(
  routeName: 'MatchDetail' | 'ScoreEntry',
  match: ApiSchemas['Match'],
): Promise<void> {
  const device = await createSignedInDevice();
  device.server.handle('get', '/matches/{id}', () => match);
  await renderScreen(device, routeName, { matchId: MATCH_ID });
}

it('does not credit the home city with points that went to another city', async () => {
  await renderMatch('MatchDetail', buildConfirmedMatch({ viewerCityId: PORTO_CITY_ID }));

  expect(await screen.findByText('Ranking in your previous city')).toBeOnTheScreen();
});

it('shows no vacancy count after the start of a public match', async () => {
  const scheduledAt = new Date(Date.now() - 60_000).toISOString();

  await renderMatch('MatchDetail', buildPublicMatch({ scheduledAt, viewerActions: [] }));

  await screen.findByRole('button', { name: 'This game has started' });
  expect(screen.queryByText('1 spot left')).toBeNull();
});

it('takes two digits in a pro set, so that 10 is not read as 1', async () => {
  await renderMatch('ScoreEntry', buildMatch({ setFormat: 'proSet', maxSetCount: 1 }));

  expect(await screen.findByLabelText('Set 1, You')).toHaveProp('maxLength', 2);
});
