import { screen, waitFor } from '@testing-library/react-native';
import { buildAthlete, buildPage, VIEWER_ID } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen } from '../../../test/renderApp';

it('takes an approved request off the list', async () => {
  const device = await createSignedInDevice();
  const requests = [buildAthlete('Rui Costa')];
  device.server
    .handle('get', '/me/follow-requests', () => buildPage([...requests]))
    .handle('put', '/me/followers/{id}', () => void requests.pop());
  await renderScreen(device, 'FollowRequests');

  await pressControl('Approve Rui Costa');

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

it('removes a follower only after the confirmation', async () => {
  const device = await createSignedInDevice();
  const listRemovals = () => device.server.listRequests('delete', '/me/followers/{id}');
  device.server
    .handle('get', '/users/{id}/followers', () => buildPage([buildAthlete('Rui Costa')]))
    .handle('delete', '/me/followers/{id}', () => undefined);
  await renderScreen(device, 'Follows', { userId: VIEWER_ID, relation: 'followers' });
  await pressControl('Remove Rui Costa');
  expect(listRemovals()).toEqual([]);

  await pressControl(/^Remove$/);

  await waitFor(() => expect(listRemovals()).toMatchObject([{ path: { id: 'user-rui' } }]));
});

it('takes an unblocked athlete off the list', async () => {
  const device = await createSignedInDevice();
  const blockedAthletes = [buildAthlete('Rui Costa')];
  device.server
    .handle('get', '/me/blocks', () => buildPage([...blockedAthletes]))
    .handle('delete', '/users/{id}/block', () => void blockedAthletes.pop());
  await renderScreen(device, 'BlockedAthletes');

  await pressControl('Unblock Rui Costa');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
