import { screen, waitFor } from '@testing-library/react-native';
import { buildOwnProfile } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';

const findSwitch = (name: string, checked: boolean) => screen.findByRole('switch', { name, checked });
const listProfileChanges = ({ server }: TestDevice) =>
  server.listRequests('patch', '/me').map(({ body }) => body);

async function restartOnScreen(device: TestDevice, name: 'Settings' | 'Record'): Promise<void> {
  screen.unmount();
  await renderScreen(device, name);
}

async function openSettings(healthOptIn: boolean): Promise<TestDevice> {
  const device = await createSignedInDevice({ healthOptIn });
  device.server.handle('patch', '/me', () => buildOwnProfile({ healthOptIn: !healthOptIn }));
  await renderScreen(device, 'Settings');
  return device;
}

it('turns the location toggle on when the recorder is first allowed', async () => {
  const device = await createSignedInDevice();
  await renderScreen(device, 'Record');
  await screen.findByRole('button', { name: 'Start run' });

  await restartOnScreen(device, 'Settings');

  expect(await findSwitch('Location', true)).toBeOnTheScreen();
});

it('reads no position in the recorder after the location toggle is turned off', async () => {
  const device = await openSettings(false);
  await pressControl('Location', 'switch');
  await findSwitch('Location', true);
  await pressControl('Location', 'switch');
  await findSwitch('Location', false);

  await restartOnScreen(device, 'Record');

  await screen.findByText('Location is off in Outdo');
  expect(device.gateways.location.positionReadCount).toBe(0);
});

it('opts in to heart rate once the health store allows it', async () => {
  const device = await openSettings(false);

  await pressControl('Heart rate', 'switch');

  await findSwitch('Heart rate', true);
  expect(listProfileChanges(device)).toEqual([{ healthOptIn: true }]);
});

it('does not opt in when the health store denies access', async () => {
  const device = await openSettings(false);
  device.gateways.health.access = 'denied';

  await pressControl('Heart rate', 'switch');

  await screen.findByText(/Allow Outdo to read heart rate/);
  expect(listProfileChanges(device)).toEqual([]);
});

it('opts out of heart rate only after a confirmation', async () => {
  const device = await openSettings(true);
  await pressControl('Heart rate', 'switch');
  await screen.findByText(/erases the heart rate/);
  expect(listProfileChanges(device)).toEqual([]);

  await pressControl('Turn off and erase');

  await waitFor(() => expect(listProfileChanges(device)).toEqual([{ healthOptIn: false }]));
});
