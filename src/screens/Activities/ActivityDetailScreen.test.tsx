import { screen } from '@testing-library/react-native';
import { buildActivity, buildActivityAnalysis } from '../../../test/builders/activities';
import { buildUserSummary } from '../../../test/builders/users';
import {
  createSignedInDevice,
  fillField,
  pressControl,
  renderScreen,
  type TestDevice,
} from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

const OTHER_ATHLETE = { userId: 'user-rui', user: buildUserSummary('Rui Costa') };

async function openActivity(
  overrides: Partial<ApiSchemas['Activity']> = {},
  analysis = buildActivityAnalysis(),
): Promise<TestDevice> {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/activities/{id}', () => buildActivity(overrides))
    .handle('get', '/activities/{id}/analysis', () => analysis)
    .handle('get', '/activities/{id}/efforts', () => ({ items: [], nextCursor: null }));
  await renderScreen(device, 'ActivityDetail', { activityId: 'activity-1' });
  await screen.findByText('Splits');
  return device;
}

it('shows a run with its pace', async () => {
  await openActivity();

  expect(screen.getByText('5:00 /km')).toBeOnTheScreen();
});

it.each([
  ['sameRoute', 'run', { movingS: 2542 }, '1:22 faster than last time'],
  ['sameRoute', 'run', { movingS: 2460 }, 'Just as fast as last time'],
  ['similarDistance', 'run', { avgSpeedMps: 1000 / 288 }, '0:12 /km slower than last time'],
  ['similarDistance', 'ride', { avgSpeedMps: 3 }, '1.2 km/h faster than last time'],
] as const)('compares by %s for a %s with %j', async (basis, sport, values, expectedText) => {
  const earlier = {
    activityId: 'activity-0',
    startedAt: '2027-01-05T07:00:00.000Z',
    movingS: 0,
    avgSpeedMps: 1,
  };

  await openActivity({ sport }, buildActivityAnalysis({ comparison: { ...earlier, basis, ...values } }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [{ exclusionReason: 'tooFast' }, /too fast for a run/],
  [{ exclusionReason: 'duplicate' }, /recorded this twice/],
  [{ visibility: 'private' }, /Private, so it doesn't count/],
] as const)('explains why %j does not count', async (overrides, expectedText) => {
  await openActivity(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says "Route hidden" when nothing remains of a route', async () => {
  await openActivity({ ...OTHER_ATHLETE, polyline: '' });

  expect(screen.getByText('Route hidden')).toBeOnTheScreen();
});

it("offers Report, and no Delete, on another athlete's activity", async () => {
  await openActivity(OTHER_ATHLETE);

  await pressControl('More');

  expect(await screen.findByText('Report')).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).toBeNull();
});

it('shares an image', async () => {
  const { gateways } = await openActivity();

  await pressControl('Share');
  await pressControl('Share image');

  expect(gateways.share.items$.value).toEqual([{ type: 'view' }]);
});

it('leaves the route ends out of the image by default', async () => {
  await openActivity({ polyline: 'k}ikFr_xv@gE?', hiddenZones: [{ lat: 38.7223, lon: -9.1393 }] });

  await pressControl('Share');

  expect(await screen.findByText('Route hidden')).toBeOnTheScreen();
});

it('keeps the typed title when saving fails', async () => {
  const { server } = await openActivity();
  await pressControl('More');
  await pressControl(/Edit/);
  await fillField('Title', 'Sunrise loop');

  server.isReachable = false;
  await pressControl('Save changes');

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunrise loop');
});
