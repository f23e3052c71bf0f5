import { screen } from '@testing-library/react-native';
import { buildRatingHistory } from '../../../test/builders/opponents';
import { VIEWER_ID } from '../../../test/builders/users';
import { createSignedInDevice, renderScreen } from '../../../test/renderApp';

it('labels the peak as recent when the history omits earlier matches', async () => {
  const device = await createSignedInDevice();
  const change = { playedAt: '2027-01-10T10:00:00.000Z', ratingBefore: 1500, ratingAfter: 1510, match: null };
  device.server.handle('get', '/users/{id}/ratings/{sport}', () =>
    buildRatingHistory({ changes: [change], matchCount: 300 }),
  );

  await renderScreen(device, 'RatingHistory', { userId: VIEWER_ID, sport: 'tennis' });

  expect(await screen.findByText('Recent peak')).toBeOnTheScreen();
});
