import { render, screen } from '@testing-library/react-native';
import { GoogleMapView } from './GoogleMapView';
import { mapAdapters } from './map.adapters';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual<{ View: unknown }>('react-native');
  return { __esModule: true, default: View, Marker: View, Polyline: View, PROVIDER_GOOGLE: 'google' };
});

it('offers no map in a build without a key', () => {
  expect(mapAdapters.MapView).toBeNull();
});

it("starts Google's map centred on the route", () => {
  const route = [
    { lat: 38, lon: -9 },
    { lat: 39, lon: -8 },
  ];

  render(
    <GoogleMapView routes={[route]} mapType="satellite" isInteractive={false} onLoad={() => undefined} />,
  );

  expect(screen.getByTestId('google-map').props).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    initialRegion: { latitude: 38.5, longitude: -8.5 },
  });
});
