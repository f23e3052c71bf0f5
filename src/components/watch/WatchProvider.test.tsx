import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildConfirmedMatch, buildMatch, MATCH_ID } from '../../../test/builders/matches';
import { buildPage, VIEWER_ID } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';
// The Swift code encoded these two files; .ci/check-watch keeps them current.
import matchPayload from '../../../watch/payloads/match.json';
import runPayload from '../../../watch/payloads/run.json';
import type { ApiSchemas } from '../../services/api.types';
import { ApiError } from '../../services/ApiError';

/** A phone with a watch. Its server stores no activity, so each stays in the upload queue. */
async function createWatchDevice(profile: Partial<ApiSchemas['OwnProfile']> = {}): Promise<TestDevice> {
  const device = await createSignedInDevice(profile);
  device.gateways.watch.setStatus('ready');
  device.server
    .handle('get', '/matches', ({ query }) => buildPage(query.scope === 'upcoming' ? [buildMatch()] : []))
    .handle('post', '/matches/{id}/result', () => buildConfirmedMatch({ state: 'submitted' }))
    .handle('post', '/activities', () => new Promise(() => undefined));
  return device;
}

function deliverPayload({ gateways }: TestDevice, payload: { id: string; [key: string]: unknown }): void {
  act(() => gateways.watch.deliverFile(payload.id, JSON.stringify(payload)));
}

const getWatchContext = ({ gateways }: TestDevice) => gateways.watch.state.getState().context;

function waitForAcknowledgement(device: TestDevice, id: string) {
  return waitFor(() => expect(getWatchContext(device)?.acknowledgedIds).toEqual([id]));
}

async function waitForUpload({ server }: TestDevice) {
  await waitFor(() => expect(server.listRequests('post', '/activities')).toHaveLength(1));
  return server.listRequests('post', '/activities')[0]?.body;
}

function refuseResults({ server }: TestDevice, match: ApiSchemas['Match']): void {
  server
    .handle('get', '/matches/{id}', () => match)
    .handle('post', '/matches/{id}/result', () => {
      throw new ApiError(409, 'result_not_accepted', 'state is neither scheduled nor disputed');
    });
}

describe('context', () => {
  it('holds the account and its upcoming match', async () => {
    const device = await createWatchDevice({ healthOptIn: true });

    await renderScreen(device, 'Settings');

    await waitFor(() =>
      expect(getWatchContext(device)).toMatchObject({
        account: { userId: VIEWER_ID, healthOptIn: true },
        upcoming: [{ id: MATCH_ID, title: 'Tennis v Rui Costa' }],
      }),
    );
  });

  it('is cleared on sign-out', async () => {
    const device = await createWatchDevice();
    await renderScreen(device, 'Settings');
    await screen.findByText(/^Tennis v Rui Costa/);

    await pressControl('Sign out');
    fireEvent.press(await screen.findByLabelText('Sign out'));

    await waitFor(() => expect(getWatchContext(device)).toMatchObject({ account: null, upcoming: [] }));
  });
});

describe('activity', () => {
  it('is uploaded with its raw points and the default visibility', async () => {
    const device = await createWatchDevice({ healthOptIn: true, defaultVisibility: 'followers' });
    deliverPayload(device, runPayload);

    await renderScreen(device, 'Settings');

    expect(await waitForUpload(device)).toMatchObject({
      ...runPayload.activity,
      id: runPayload.id,
      source: 'watch',
      visibility: 'followers',
    });
  });

  it('loses its heart rate without healthOptIn', async () => {
    const device = await createWatchDevice({ healthOptIn: false });
    deliverPayload(device, runPayload);

    await renderScreen(device, 'Settings');

    expect((await waitForUpload(device))?.points.filter(({ hr }) => hr)).toEqual([]);
  });

  it('is acknowledged only once the phone has stored it', async () => {
    const device = await createWatchDevice();
    jest.spyOn(device.gateways.files, 'writeText').mockRejectedValue(new Error('disk is full'));
    deliverPayload(device, runPayload);
    await renderScreen(device, 'Settings');
    await screen.findByText(/^1 result from your watch didn't save/);
    await waitFor(() => expect(getWatchContext(device)?.acknowledgedIds).toEqual([]));

    jest.mocked(device.gateways.files).writeText.mockRestore();
    await pressControl('Retry');

    await waitForAcknowledgement(device, runPayload.id);
  });

  it.each([
    ['account', { userId: 'user-rui' }],
    ['protocol version', { version: 2 }],
  ])('of another %s is neither imported nor deleted', async (_name, overrides) => {
    const device = await createWatchDevice();
    const otherId = '11111111-1111-4111-8111-111111111111';
    deliverPayload(device, { ...runPayload, id: otherId, ...overrides });
    deliverPayload(device, runPayload);

    await renderScreen(device, 'Settings');

    await waitForAcknowledgement(device, runPayload.id);
    expect(await device.gateways.watch.listFileNames()).toEqual([expect.stringContaining(otherId)]);
  });
});

describe('score', () => {
  it('is submitted once after a repeated transfer', async () => {
    const device = await createWatchDevice();
    deliverPayload(device, matchPayload);
    deliverPayload(device, matchPayload);

    await renderScreen(device, 'Settings');

    await screen.findByText('Score sent from your watch.');
    expect(device.server.listRequests('post', '/matches/{id}/result')).toMatchObject([
      {
        path: { id: MATCH_ID },
        body: { outcome: 'completed', score: [{ periods: [6, 6] }, { periods: [4, 3] }] },
      },
    ]);
  });

  it('waits through a restart while the server is unreachable', async () => {
    const device = await createWatchDevice();
    device.server.isReachable = false;
    deliverPayload(device, matchPayload);
    await renderScreen(device, 'Settings');
    await screen.findByText('Waiting to sync');
    screen.unmount();

    device.server.isReachable = true;
    await renderScreen(device, 'Settings');

    expect(await screen.findByText('Score sent from your watch.')).toBeOnTheScreen();
  });

  it('counts as sent if the match already has it', async () => {
    const device = await createWatchDevice();
    refuseResults(device, buildConfirmedMatch());
    deliverPayload(device, matchPayload);

    await renderScreen(device, 'Settings');

    expect(await screen.findByText('Score sent from your watch.')).toBeOnTheScreen();
  });

  it('stays with the reason of its refusal until it is discarded', async () => {
    const device = await createWatchDevice();
    refuseResults(device, buildMatch({ state: 'cancelled' }));
    deliverPayload(device, matchPayload);
    await renderScreen(device, 'Settings');
    await screen.findByText('Someone already entered a score, or the match was cancelled.');

    await pressControl('Discard');
    await pressControl('Discard score');

    await waitFor(() => expect(screen.queryByText('Not accepted')).toBeNull());
  });
});
