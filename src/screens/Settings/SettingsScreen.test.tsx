import { screen, waitFor } from '@testing-library/react-native';
import { buildOwnProfile, VIEWER_ID } from '../../../test/builders/users';
import { createSignedInDevice, fillField, pressControl, renderScreen } from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

it('shows the default visibility that was saved', async () => {
  const device = await createSignedInDevice();
  device.server.handle('patch', '/me', ({ body }) =>
    buildOwnProfile({ defaultVisibility: body.defaultVisibility }),
  );
  await renderScreen(device, 'Settings');

  await pressControl(/Default visibility/);
  await pressControl(/^Private/, 'radio');

  expect(await screen.findByText('Private')).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function submitDeletion(handleDeletion: () => void) {
    const device = await createSignedInDevice();
    await device.gateways.storage.setItem(`draft.${VIEWER_ID}`, 'text');
    device.server.handle('delete', '/me', handleDeletion);
    await renderScreen(device, 'AccountDeletion');
    await fillField('Password', 'secret password');
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    return device;
  }

  it('returns to the welcome screen', async () => {
    await submitDeletion(() => undefined);

    expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
  });

  it("removes the account's data from the device", async () => {
    const { gateways } = await submitDeletion(() => undefined);

    await waitFor(async () =>
      expect((await gateways.storage.getAllKeys()).filter((key) => key.includes(VIEWER_ID))).toEqual([]),
    );
  });

  it('explains a wrong password', async () => {
    await submitDeletion(() => {
      throw new ApiError(403, 'password_incorrect', 'password does not match');
    });

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });
});
