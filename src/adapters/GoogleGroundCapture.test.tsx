import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GoogleGroundCapture } from './GoogleGroundCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: () => Promise.resolve('view') }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  function MapView({ ref, ...props }: { ref: React.Ref<object> }) {
    useImperativeHandle(ref, () => ({ takeSnapshot: () => Promise.resolve('snapshot') }));
    return createElement('View', props);
  }
  return { __esModule: true, default: MapView, PROVIDER_GOOGLE: 'google' };
});

/** 384 dp span this many degrees at zoom 12. */
const SIDE_AT_ZOOM_12 = (360 * 1.5) / 2 ** 12;
const REGIONS = [38, 39].map((lat) => ({ center: { lat, lon: -9 }, sideLonDegrees: SIDE_AT_ZOOM_12 }));

function renderCapture() {
  const onFinish = jest.fn();
  render(<GoogleGroundCapture regions={REGIONS} mapType="satellite" onFinish={onFinish} />);
  return onFinish;
}

const loadMap = () =>
  act(() => Promise.resolve(void fireEvent(screen.getByTestId('ground-map'), 'mapLoaded')));

beforeEach(() => jest.setSystemTime(new Date('2027-06-01')));

it('zooms the map so that the region fills its width', () => {
  renderCapture();

  expect(screen.getByTestId('ground-map').props).toMatchObject({
    mapType: 'satellite',
    initialCamera: { center: { latitude: 38, longitude: -9 }, zoom: 12 },
  });
});

it("returns an image of each region, from the platform's capture method", async () => {
  const onFinish = renderCapture();

  await loadMap();
  await loadMap();

  const expectedUrl = `data:image/jpeg;base64,${Platform.OS === 'ios' ? 'view' : 'snapshot'}`;
  expect(onFinish.mock.calls).toEqual([
    [{ imageUrls: [expectedUrl, expectedUrl], attribution: 'Imagery ©2027 Google' }],
  ]);
});

it('returns no imagery when a region does not load within 10 s', async () => {
  const onFinish = renderCapture();
  await loadMap();

  jest.advanceTimersByTime(10_000);

  expect(onFinish.mock.calls).toEqual([[null]]);
});
