import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAthlete, buildPage, LISBON } from '../../../test/builders/users';
import { createSignedInDevice, fillField, pressControl, renderScreen } from '../../../test/renderApp';

async function renderAthletes() {
  const device = await createSignedInDevice();
  device.server.handle('get', '/users', () => buildPage([buildAthlete('Rui Costa')]));
  await renderScreen(device, 'Tabs', { screen: 'Discover' });
  await screen.findByText('Rui Costa');
  return device;
}

it('lists the home city first', async () => {
  const { server } = await renderAthletes();

  expect(server.listRequests('get', '/users')[0]?.query.cityId).toBe(LISBON.id);
});

it('searches a name in every city', async () => {
  const { server } = await renderAthletes();

  await fillField('Search athletes', 'rui');

  await waitFor(() => expect(server.listRequests('get', '/users').at(-1)?.query).toEqual({ query: 'rui' }));
});

it('shows a follow before the server answers', async () => {
  const { server } = await renderAthletes();
  let answerRequest = () => {};
  server.handle(
    'put',
    '/users/{id}/follow',
    () => new Promise((resolve) => (answerRequest = () => resolve({ followState: 'following' }))),
  );

  await pressControl('Follow Rui Costa');

  expect(await screen.findByRole('button', { name: 'Following Rui Costa' })).toBeOnTheScreen();
  act(answerRequest);
});

it('takes a failed follow back and says why', async () => {
  const { server } = await renderAthletes();
  server.isReachable = false;

  await pressControl('Follow Rui Costa');

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow Rui Costa' })).toBeOnTheScreen();
});
