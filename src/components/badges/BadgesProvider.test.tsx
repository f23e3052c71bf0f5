import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { createSignedInDevice, renderApp, type TestDevice } from '../../../test/renderApp';

function emitUnlock({ gateways }: TestDevice, badgeId: string): void {
  const path = `/athletes/user-maya/badges/${badgeId}`;
  act(() =>
    gateways.scriptedPush.emitMessage({
      category: 'badge',
      type: 'badgeUnlocked',
      title: '',
      body: '',
      path,
    }),
  );
}

it('celebrates badges that arrive together as one, and then ends by itself', async () => {
  const device = await createSignedInDevice();
  await renderApp(device);
  await screen.findByRole('tab', { name: 'Feed' });

  emitUnlock(device, 'run-activityCount-1');
  emitUnlock(device, 'run-totalDistanceM-10000');

  expect(screen.getByLabelText('2 badges unlocked')).toHaveTextContent(/First run.*10 km/);
  await waitForElementToBeRemoved(() => screen.queryByText('2 badges unlocked'));
});
