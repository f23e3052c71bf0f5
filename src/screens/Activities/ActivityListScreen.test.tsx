import { screen } from '@testing-library/react-native';
import { buildActivitySummary } from '../../../test/builders/activities';
import { buildPage } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen } from '../../../test/renderApp';

it('offers to record a ride when the filter leaves nothing', async () => {
  const device = await createSignedInDevice();
  device.server.handle('get', '/users/{id}/activities', ({ query }) =>
    buildPage(query?.sport === 'ride' ? [] : [buildActivitySummary()]),
  );
  await renderScreen(device, 'ActivityList');
  await screen.findByText('River loop');

  await pressControl('Ride', 'checkbox');

  expect(await screen.findByRole('button', { name: 'Record a ride' })).toBeOnTheScreen();
});
