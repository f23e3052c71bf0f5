import { screen } from '@testing-library/react-native';
import { finishRecording, recordRun, saveAndGetUpload } from '../../../test/recorder';
import { fillField, pressControl } from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

it('uploads the title, visibility and notes of the summary', async () => {
  const device = await recordRun(100);
  await finishRecording();

  await fillField('Title', ' River loop ');
  await pressControl('Followers', 'tab');
  await fillField('Notes', 'Windy');

  expect(await saveAndGetUpload(device)).toMatchObject({
    title: 'River loop',
    visibility: 'followers',
    notes: 'Windy',
    source: 'phone',
  });
});

it('keeps the recording and the typed title when saving fails', async () => {
  const device = await recordRun(100);
  await finishRecording();
  await fillField('Title', 'River loop');
  jest.spyOn(device.gateways.files, 'writeText').mockRejectedValueOnce(new Error('disk full'));

  await pressControl('Save run');
  await screen.findByText(/didn't save/);

  expect(await saveAndGetUpload(device)).toMatchObject({ title: 'River loop' });
});

it('adds heart rate for an athlete who opted in', async () => {
  const device = await recordRun(100, { healthOptIn: true });
  await finishRecording();

  expect((await saveAndGetUpload(device))?.points[0]?.hr).toBe(148);
});

it('does not read the health store without the opt-in', async () => {
  const device = await recordRun(100);
  await finishRecording();

  await saveAndGetUpload(device);

  expect(device.gateways.health.readCount).toBe(0);
});

it('shows why the server refused an activity', async () => {
  const device = await recordRun(100);
  device.server.handle('post', '/activities', () => {
    throw new ApiError(400, 'points_in_future', 'points.0.t is in the future');
  });
  await finishRecording();

  await pressControl('Save run');

  expect(await screen.findByText(/Check your phone's clock.*It stays on this phone/)).toBeOnTheScreen();
});
