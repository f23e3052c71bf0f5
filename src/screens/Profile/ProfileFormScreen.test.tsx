import { screen } from '@testing-library/react-native';
import { createSignedInDevice, fillField, pressControl, renderScreen } from '../../../test/renderApp';

describe('the profile form', () => {
  it('keeps the typed name after a failed save', async () => {
    const device = await createSignedInDevice();
    await renderScreen(device, 'ProfileForm');
    await fillField('Name', 'Maya Torres');
    device.server.isReachable = false;

    await pressControl('Save');

    expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Torres');
  });

  it('says that a sport is missing', async () => {
    await renderScreen(
      await createSignedInDevice({ sports: [{ sport: 'run', level: 'beginner' }] }),
      'ProfileForm',
    );

    await pressControl('Add or remove sports');
    await pressControl('Run', 'checkbox');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Pick at least one sport' })).toBeDisabled();
  });
});
