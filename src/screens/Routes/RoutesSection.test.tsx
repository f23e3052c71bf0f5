import { screen } from '@testing-library/react-native';
import { buildSegment } from '../../../test/builders/activities';
import { buildPage, LISBON } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';

async function openRoutes(device: TestDevice): Promise<void> {
  device.server.handle('get', '/segments', () => buildPage([{ ...buildSegment(), distanceToStartM: 800 }]));
  await renderScreen(device, 'Tabs', { screen: 'Discover', params: { section: 'routes' } });
  await screen.findByText('Riverside mile');
}

it('searches around the home city while location is off', async () => {
  const device = await createSignedInDevice();

  await openRoutes(device);

  expect(device.server.listRequests('get', '/segments')[0]?.query).toMatchObject({
    lat: LISBON.lat,
    lon: LISBON.lon,
  });
});

it('draws the routes and keeps the card without a map key', async () => {
  const device = await createSignedInDevice();
  Object.assign(device.gateways, { MapView: null });
  await openRoutes(device);

  await pressControl('Map');

  expect(screen.getAllByTestId('route-drawing')).toHaveLength(2);
  expect(screen.getByText('Riverside mile')).toBeOnTheScreen();
});
