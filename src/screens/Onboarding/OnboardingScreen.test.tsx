import { screen } from '@testing-library/react-native';
import { buildOwnProfile, buildPage, LISBON } from '../../../test/builders/users';
import { createSignedInDevice, fillField, pressControl, renderApp } from '../../../test/renderApp';

async function renderOnboarding() {
  const device = await createSignedInDevice({
    sports: [],
    city: null,
    cityId: null,
    defaultVisibility: null,
  });
  device.server
    .handle('get', '/cities', () => buildPage([LISBON]))
    .handle('patch', '/me', () => buildOwnProfile());
  await renderApp(device);
  return device;
}

async function advanceToVisibilityStep(): Promise<void> {
  await pressControl('Padel', 'checkbox');
  await pressControl('Continue');
  await pressControl('Advanced', 'tab');
  await pressControl('Continue');
  await fillField('Search cities', 'lis');
  await pressControl(/Lisbon/, 'radio');
  await pressControl('Continue');
}

it('says that a sport is missing until one is picked', async () => {
  await renderOnboarding();

  expect(await screen.findByRole('button', { name: 'Pick at least one sport' })).toBeDisabled();
});

it('preselects no visibility', async () => {
  await renderOnboarding();

  await advanceToVisibilityStep();

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('saves the sports with their levels, the city and the visibility', async () => {
  const { server } = await renderOnboarding();
  await advanceToVisibilityStep();

  await pressControl(/^Followers/, 'radio');
  await pressControl("Let's go");

  await screen.findByRole('tab', { name: 'Feed' });
  expect(server.listRequests('patch', '/me')[0]?.body).toMatchObject({
    sports: [{ sport: 'padel', level: 'advanced' }],
    cityId: LISBON.id,
    defaultVisibility: 'followers',
  });
});
