import { offsetCoordinate } from '@outdo/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { buildTrack, TRACK_ORIGIN } from '../../../server/test/tracks';
import { buildActivity, buildSegment } from '../../../test/builders/activities';
import {
  createSignedInDevice,
  fillField,
  pressControl,
  renderScreen,
  type TestDevice,
} from '../../../test/renderApp';

/** Fixes are 50 m apart, so the visible part of 3 km reaches from 350 m to 2,650 m. */
async function openForm(distanceM = 3000): Promise<TestDevice> {
  const device = await createSignedInDevice();
  const hiddenZones = [10, distanceM - 10].map((northM) => offsetCoordinate(TRACK_ORIGIN, northM, 0));
  device.server
    .handle('get', '/activities/{id}', () => buildActivity({ hiddenZones }))
    .handle('get', '/activities/{id}/track', () => ({
      points: buildTrack({ distanceM, intervalS: 15 }),
      pauses: [],
    }))
    .handle('post', '/segments', () => buildSegment());
  await renderScreen(device, 'SegmentForm', { activityId: 'activity-1' });
  await fillField('Name', 'Riverside mile');
  return device;
}

async function submitRange({ server }: TestDevice): Promise<number[]> {
  await pressControl('Create route');
  await waitFor(() => expect(server.listRequests('post', '/segments')).toHaveLength(1));
  return server
    .listRequests('post', '/segments')
    .flatMap(({ body }) => [body.startDistanceM, body.endDistanceM].map(Math.round));
}

it('starts with the stretch outside the hidden zones', async () => {
  expect(await submitRange(await openForm())).toEqual([350, 2650]);
});

it.each([
  ['Keep it hidden', 350],
  ['Include it', 300],
])('starts after "%s" at %i m', async (answer, expectedStartM) => {
  const device = await openForm();

  await pressControl('Move start back');
  await pressControl(answer);

  expect(await submitRange(device)).toEqual([expectedStartM, 2650]);
});

it('asks before it creates a route from an activity that is hidden entirely', async () => {
  const { server } = await openForm(400);

  await pressControl('Create route');

  expect(await screen.findByText('Show where you started or finished?')).toBeOnTheScreen();
  expect(server.listRequests('post', '/segments')).toEqual([]);
});
