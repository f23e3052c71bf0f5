import { screen, waitFor } from '@testing-library/react-native';
import {
  buildChallenge,
  buildChallengeSource,
  CHALLENGE_ID,
  addChallengeHandlers,
} from '../../../test/builders/challenges';
import { buildPage } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

let device: TestDevice;

async function renderChallenge(
  overrides: Partial<ApiSchemas['ChallengeDetail']> = {},
  sources: ApiSchemas['ChallengeSource'][] = [],
) {
  device = await createSignedInDevice();
  addChallengeHandlers(device.server, buildChallenge(overrides));
  device.server.handle('get', '/challenges/{id}/sources', () => buildPage(sources));
  await renderScreen(device, 'ChallengeDetail', { challengeId: CHALLENGE_ID });
}

it('pins the own row with the distance to the next rank', async () => {
  await renderChallenge();

  expect(await screen.findByText('1.3 km to pass Inês')).toBeOnTheScreen();
});

it('says how far the athlete is ahead of the pace that the goal needs', async () => {
  await renderChallenge();

  await pressControl('My progress', 'tab');

  expect(await screen.findByText(/^18.4 km ahead of pace/)).toBeOnTheScreen();
});

it('offers the narrowest visibility with which a private activity counts', async () => {
  await renderChallenge({ access: 'invite' }, [
    buildChallengeSource({ value: null, exclusionReason: 'private' }),
  ]);

  await pressControl('My progress', 'tab');

  expect(await screen.findByRole('button', { name: 'Show to followers' })).toBeOnTheScreen();
});

it('offers no change of visibility once the results are final', async () => {
  await renderChallenge({ state: 'finished', isFinal: true }, [
    buildChallengeSource({ value: null, exclusionReason: 'private' }),
  ]);

  await pressControl('My progress', 'tab');

  await screen.findByText("Private, so it doesn't count");
  expect(screen.queryByRole('button', { name: 'Make public' })).toBeNull();
});

it('names a former athlete as the winner after that account is deleted', async () => {
  await renderChallenge({ state: 'finished', isFinal: true, winners: [], winnerCount: 0 });

  expect(await screen.findByText('A former athlete won')).toBeOnTheScreen();
});

it('shows an invite-only challenge of two as head to head', async () => {
  await renderChallenge({ access: 'invite', participantCount: 2 });

  expect(await screen.findByTestId('head-to-head')).toBeOnTheScreen();
});

it('shares the link and the code', async () => {
  await renderChallenge();

  await pressControl('Share link');

  expect(JSON.stringify(device.gateways.share.items$.value)).toMatch(/outdo.example\/c\/K7M29XQ4.*K7M2-9XQ4/);
});

it('leaves only after a confirmation', async () => {
  await renderChallenge();
  device.server.handle('post', '/challenges/{id}/leave', () => {});
  const listLeaveRequests = () => device.server.listRequests('post', '/challenges/{id}/leave');
  await pressControl('More');

  await pressControl('Leave challenge');
  expect(listLeaveRequests()).toEqual([]);
  await pressControl('Leave');

  await waitFor(() => expect(listLeaveRequests()).toHaveLength(1));
});

it("offers a participant none of the owner's actions", async () => {
  await renderChallenge();

  await pressControl('More');

  expect(screen.queryByRole('button', { name: /Edit|Cancel challenge|Replace the code/ })).toBeNull();
});
