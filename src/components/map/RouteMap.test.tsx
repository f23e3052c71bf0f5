import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createDevice } from '../../../test/renderApp';
import { AppProviders } from '../../AppProviders';
import { MAP_LOAD_TIMEOUT_MS, RouteMap } from './RouteMap';

function UnloadedMapView() {
  return <View testID="map-view" />;
}

async function renderUntilTimeout(): Promise<void> {
  render(
    <AppProviders gateways={{ ...createDevice().gateways, MapView: UnloadedMapView }}>
      <RouteMap routes={[]} />
    </AppProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(MAP_LOAD_TIMEOUT_MS));
}

it('removes a map that does not load within the timeout', async () => {
  focusManager.setFocused(true);

  await renderUntilTimeout();

  expect(screen.queryByTestId('map-view')).toBeNull();
});

it('keeps a map that has not loaded while the phone is locked', async () => {
  focusManager.setFocused(false);

  await renderUntilTimeout();

  expect(screen.getByTestId('map-view')).toBeOnTheScreen();
});
