import { screen } from '@testing-library/react-native';
import { buildRatingHistory } from '../../../test/builders/opponents';
import { buildUserSummary, VIEWER_ID } from '../../../test/builders/users';
import { createSignedInDevice, renderScreen } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

const CHANGE = { playedAt: '2027-01-10T10:00:00.000Z', ratingBefore: 1500, ratingAfter: 1662 };

async function renderHistory(changes: ApiSchemas['RatingChange'][]): Promise<void> {
  const device = await createSignedInDevice();
  device.server.handle('get', '/users/{id}/ratings/{sport}', () =>
    buildRatingHistory({ changes, matchCount: changes.length }),
  );
  await renderScreen(device, 'RatingHistory', { userId: VIEWER_ID, sport: 'tennis' });
}

it('names the opponent of a rated match', async () => {
  await renderHistory([
    { ...CHANGE, match: { id: 'match-1', result: 'win', opponents: [buildUserSummary('Rui Costa')] } },
  ]);

  expect(await screen.findByRole('button', { name: /Beat Rui Costa/ })).toBeOnTheScreen();
});

it('lists a hidden match without a link', async () => {
  await renderHistory([{ ...CHANGE, match: null }]);

  await screen.findByText('Private match');
  expect(screen.queryByRole('button', { name: /Private match/ })).toBeNull();
});

it('offers to find an opponent before the first rated match', async () => {
  await renderHistory([]);

  expect(await screen.findByRole('button', { name: 'Find an opponent' })).toBeOnTheScreen();
});
