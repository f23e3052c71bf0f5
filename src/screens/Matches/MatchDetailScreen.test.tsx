import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildConfirmedMatch,
  buildMatch,
  buildMatchTeam,
  buildPublicMatch,
  MATCH_ID,
} from '../../../test/builders/matches';
import {
  createSignedInDevice,
  fillField,
  pressControl,
  renderScreen,
  type TestDevice,
} from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';
import { ApiError } from '../../services/ApiError';

type MatchJson = ApiSchemas['Match'];

function buildPendingMatch(overrides: Partial<MatchJson> = {}): MatchJson {
  return buildConfirmedMatch({
    state: 'submitted',
    isVerified: false,
    isCounted: false,
    responseDeadline: new Date(Date.now() + 70 * 3600_000).toISOString(),
    viewerActions: ['confirm', 'dispute'],
    ...overrides,
  });
}

async function openMatch(match: MatchJson, existingDevice?: TestDevice): Promise<TestDevice> {
  const device = existingDevice ?? (await createSignedInDevice());
  device.server.handle('get', '/matches/{id}', () => match);
  await renderScreen(device, 'MatchDetail', { matchId: MATCH_ID });
  return device;
}

it('says what confirming changes', async () => {
  await openMatch(buildPendingMatch());

  expect(await screen.findByText('+3 points')).toBeOnTheScreen();
});

it('says when the result confirms by itself', async () => {
  await openMatch(buildPendingMatch());

  expect(await screen.findByText('Confirms by itself in 70 hours')).toBeOnTheScreen();
});

it('promises no points for a friendly match', async () => {
  await openMatch(buildPendingMatch({ mode: 'friendly' }));

  expect(await screen.findByText(/changes no ranking or rating/)).toBeOnTheScreen();
  expect(screen.queryByText('+3 points')).toBeNull();
});

it('sends the reason of a dispute', async () => {
  const { server } = await openMatch(buildPendingMatch());
  server.handle('post', '/matches/{id}/dispute', () =>
    buildPendingMatch({ state: 'disputed', viewerActions: [] }),
  );

  await pressControl('That’s not right');
  await fillField('Reason', 'It was 7-5');
  await pressControl('Dispute score');

  await waitFor(() =>
    expect(server.listRequests('post', '/matches/{id}/dispute')[0]?.body).toEqual({ reason: 'It was 7-5' }),
  );
});

it('shows a change that arrives through match:update', async () => {
  const { server } = await openMatch(buildMatch());
  await screen.findByText('Everyone is in. Game on.');
  server.handle('get', '/matches/{id}', () => buildPendingMatch());

  act(() => server.socket.receiveEvent('match:update', { matchId: MATCH_ID }));

  expect(await screen.findByText('Is this the score?')).toBeOnTheScreen();
});

it('celebrates a win only the first time that it is opened', async () => {
  const device = await createSignedInDevice();
  const playSuccess = jest.spyOn(device.gateways.haptics, 'playSuccess');
  await openMatch(buildConfirmedMatch(), device);
  await waitFor(() => expect(playSuccess).toHaveBeenCalled());
  screen.unmount();

  await openMatch(buildConfirmedMatch(), device);
  await screen.findByText('You won');

  expect(playSuccess).toHaveBeenCalledTimes(1);
});

it('names a deleted opponent "Former athlete"', async () => {
  const formerTeam = { ...buildMatchTeam([]), members: [{ user: null, hasAccepted: true }] };

  await openMatch(
    buildConfirmedMatch({ teams: [buildMatchTeam(['Maya Lopes'], { result: 'win' }), formerTeam] }),
  );

  expect(await screen.findByText('Former athlete')).toBeOnTheScreen();
});

it('asks before it cancels the match', async () => {
  const { server } = await openMatch(buildMatch());
  server.handle('post', '/matches/{id}/cancel', () => buildMatch({ state: 'cancelled' }));

  await pressControl('More');
  await pressControl(/Cancel match/);
  await pressControl('Keep it');

  expect(server.listRequests('post', '/matches/{id}/cancel')).toEqual([]);
});

it('shows the viewer in the team while joining, and rolls back when the match is full', async () => {
  const { server } = await openMatch(buildPublicMatch());
  let rejectJoin: (error: ApiError) => void;
  server.handle('post', '/matches/{id}/join', () => new Promise((_resolve, reject) => (rejectJoin = reject)));
  await pressControl('Join on side 2');
  await screen.findByText('You');

  act(() => rejectJoin(new ApiError(409, 'match_full', 'the match has reached participantCapacity')));

  expect(await screen.findByText('Someone just took the last spot.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('You')).toBeNull());
});

it('says which level a public match requires when the viewer cannot join', async () => {
  await openMatch(buildPublicMatch({ minLevel: 'advanced', viewerActions: [] }));

  expect(await screen.findByRole('button', { name: 'Advanced only' })).toBeDisabled();
});

it('shares the link of a public match', async () => {
  const match = buildPublicMatch({
    teams: [buildMatchTeam(['Maya Lopes']), buildMatchTeam([])],
    viewerActions: [],
  });
  const { gateways } = await openMatch(match);
  const shareText = jest.spyOn(gateways.share, 'shareText');

  await pressControl('Share link');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(`/matches/${MATCH_ID}/share`));
});
