import { act, screen } from '@testing-library/react-native';
import { createSignedInDevice, renderScreen } from '../../../test/renderApp';

describe('settings', () => {
  it('follows the status of the watch', async () => {
    const device = await createSignedInDevice();
    await renderScreen(device, 'Settings');
    await screen.findByText('No Apple Watch paired');

    act(() => device.gateways.watch.setStatus('notInstalled'));

    expect(await screen.findByText("Outdo isn't on your watch yet")).toBeOnTheScreen();
  });

  it('says that Android has no watch app', async () => {
    const device = await createSignedInDevice();
    Object.assign(device.gateways, { watch: null });

    await renderScreen(device, 'Settings');

    expect(await screen.findByText('No watch app on Android')).toBeOnTheScreen();
  });
});
