import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildFixes, START_TIME_MS } from '../../../test/builders/recording';
import { emitFixes, finishRecording, recordRun, saveAndGetUpload } from '../../../test/recorder';
import { createSignedInDevice, pressControl, renderApp, renderScreen } from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

const findMetric = async (text: string) => within(await screen.findByTestId('live-metrics')).findByText(text);

it.each([
  ['denied', 'Outdo needs your location'],
  ['approximate', 'Outdo needs your precise location'],
  ['servicesOff', "Your phone's location is off"],
] as const)('explains %s location, with a settings link and no start button', async (access, title) => {
  const device = await createSignedInDevice();
  device.gateways.location.promptAnswer = access;

  await renderScreen(device, 'Record');

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start run' })).toBeNull();
});

it('offers to start once a denied permission has been given', async () => {
  const device = await createSignedInDevice();
  await device.gateways.location.setAccess('denied');
  await renderScreen(device, 'Record');
  await screen.findByText('Outdo needs your location');

  await device.gateways.location.setAccess('granted');
  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Start run' })).toBeOnTheScreen();
});

it('offers to start on return from switching location on', async () => {
  const device = await createSignedInDevice();
  await device.gateways.location.setAccess('servicesOff');
  await renderScreen(device, 'Record');
  await screen.findByText("Your phone's location is off");

  act(() => focusManager.setFocused(false));
  await device.gateways.location.setAccess('granted');
  act(() => focusManager.setFocused(true));

  expect(await screen.findByRole('button', { name: 'Start run' })).toBeOnTheScreen();
});

it('shows distance, time and pace while recording', async () => {
  await recordRun(360);

  expect(await findMetric('1.20 km')).toBeOnTheScreen();
  expect(await findMetric('6:00')).toBeOnTheScreen();
  expect(await findMetric('5:00 /km')).toBeOnTheScreen();
});

it('keeps the timer running while the signal is lost', async () => {
  const device = await recordRun(60);

  device.gateways.location.simulatedTimeMs = START_TIME_MS + 80_000;

  expect(await screen.findByText('No GPS signal')).toBeOnTheScreen();
  expect(await findMetric('1:20')).toBeOnTheScreen();
});

it('pauses by itself when the athlete stands still', async () => {
  const device = await recordRun(60);

  await emitFixes(device, buildFixes(61, 70, { lat: buildFixes(60, 60)[0]?.lat }));

  expect(await screen.findByText('Auto-paused')).toBeOnTheScreen();
});

it('uploads a pause, and none of the points inside it', async () => {
  const device = await recordRun(100);
  await pressControl('Pause');
  await emitFixes(device, buildFixes(101, 200));
  await pressControl('Resume');
  await screen.findByRole('button', { name: 'Pause' });
  await emitFixes(device, buildFixes(201, 300));
  await finishRecording();

  expect(await saveAndGetUpload(device)).toMatchObject({
    points: [...buildFixes(0, 100), ...buildFixes(201, 300)],
    pauses: [{ startTimeMs: START_TIME_MS + 100_000, endTimeMs: START_TIME_MS + 200_000 }],
  });
});

it('does not finish on a tap of "Hold to finish"', async () => {
  await recordRun(100);

  await pressControl('Hold to finish');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('finishes without holding for a screen reader', async () => {
  await recordRun(100);

  const button = await screen.findByRole('button', { name: 'Hold to finish' });
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

  expect(await screen.findByRole('button', { name: 'Save run' })).toBeOnTheScreen();
});

it('offers to discard a run under 60 seconds, and then leaves no file', async () => {
  const device = await recordRun(59);
  const trackId = device.gateways.location.trackId$.value ?? '';
  await finishRecording();
  await screen.findByText('Discard?');

  await pressControl('Discard');

  await screen.findByRole('button', { name: 'Start run' });
  expect(await device.gateways.location.readTrack(trackId)).toEqual([]);
});

it('offers to resume or save after a kill, with the fixes stored while the app was closed', async () => {
  const device = await recordRun(100);
  screen.unmount();
  await device.gateways.location.emitFixes(buildFixes(101, 300));

  await renderApp(device);

  expect(await findMetric('1.00 km')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('stops tracking when the session ends', async () => {
  const device = await recordRun(100);
  const refuseSession = () => {
    throw new ApiError(401, 'unauthorized', 'session ended');
  };
  device.server.handle('get', '/me', refuseSession).handle('post', '/auth/refresh', refuseSession);
  screen.unmount();

  await renderApp(device);

  await waitFor(() => expect(device.gateways.location.trackId$.value).toBeNull());
});
