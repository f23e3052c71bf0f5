import { screen } from '@testing-library/react-native';
import { buildConfirmedMatch, buildMatch, buildMatchTeam, MATCH_ID } from '../../../test/builders/matches';
import {
  createSignedInDevice,
  fillField,
  pressControl,
  renderScreen,
  type TestDevice,
} from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

const NO_SETS = { setFormat: null, maxSetCount: null };

async function openScoreEntry(match: ApiSchemas['Match'] = buildMatch()): Promise<TestDevice> {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/matches/{id}', () => match)
    .handle('post', '/matches/{id}/result', () => match);
  await renderScreen(device, 'ScoreEntry', { matchId: MATCH_ID });
  return device;
}

async function fillSet(setNumber: number, ownScore: number, opponentScore: number): Promise<void> {
  await fillField(`Set ${setNumber}, You`, String(ownScore));
  await fillField(`Set ${setNumber}, Rui Costa`, String(opponentScore));
}

async function sendScore({ server }: TestDevice) {
  await pressControl('Send score');
  await screen.findByText('Sent to the other side to confirm');
  return server.listRequests('post', '/matches/{id}/result')[0]?.body;
}

it('sends the sets in the order of the teams when the viewer is in the second', async () => {
  const device = await openScoreEntry(
    buildMatch({ teams: [buildMatchTeam(['Rui Costa']), buildMatchTeam(['Maya Lopes'])] }),
  );
  await fillSet(1, 6, 4);
  await fillSet(2, 6, 3);

  expect((await sendScore(device))?.score).toEqual([{ periods: [4, 3] }, { periods: [6, 6] }]);
});

it('names the set and the rule of an impossible score as it is typed', async () => {
  await openScoreEntry();

  await fillSet(1, 7, 4);

  expect(
    screen.getByText('Set 1 can’t end 7–4. First to 6 games, 2 clear, with a tiebreak at 6–6.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check set 1' })).toBeDisabled();
});

it('offers no third set once the match is decided', async () => {
  await openScoreEntry();

  await fillSet(1, 6, 4);
  await fillSet(2, 6, 3);

  expect(screen.queryByLabelText('Set 3, You')).toBeNull();
});

it('sends one set each as unfinished after "We ran out of time"', async () => {
  const device = await openScoreEntry();
  await fillSet(1, 3, 6);
  await fillSet(2, 7, 5);

  await pressControl('We ran out of time');

  expect(await sendScore(device)).toMatchObject({
    outcome: 'unfinished',
    score: [{ periods: [3, 7] }, { periods: [6, 5] }],
  });
});

it('sends a walkover with its winner and without the typed sets', async () => {
  const device = await openScoreEntry();
  await fillSet(1, 3, 1);

  await pressControl('Walkover', 'checkbox');
  await pressControl(/Rui Costa/, 'radio');

  expect(await sendScore(device)).toEqual({
    outcome: 'walkover',
    winnerTeamIndex: 1,
    score: [{ periods: [] }, { periods: [] }],
  });
});

it('steps goals with the plus button', async () => {
  const device = await openScoreEntry(buildMatch({ sport: 'football', format: 'goals', ...NO_SETS }));

  await pressControl('Increase Goals, You');

  expect((await sendScore(device))?.score).toEqual([{ periods: [1] }, { periods: [0] }]);
});

it.each([
  ['run', 'time', 'Time', '1:05:30', 3930],
  ['run', 'distance', 'Distance', '5,5', 5500],
  ['swimming', 'distance', 'Distance', '1500', 1500],
] as const)('parses the typed %s %s', async (sport, format, label, text, expectedValue) => {
  const device = await openScoreEntry(buildMatch({ sport, format, ...NO_SETS }));

  await fillField(`${label}, You`, text);

  expect((await sendScore(device))?.score).toEqual([{ periods: [expectedValue] }, { periods: [] }]);
});

it('sends the reading of an ambiguous distance that the athlete chooses', async () => {
  const device = await openScoreEntry(buildMatch({ sport: 'ride', format: 'distance', ...NO_SETS }));

  await fillField('Distance, You', '5,125');

  await pressControl('5125 m');

  expect((await sendScore(device))?.score).toEqual([{ periods: [5125] }, { periods: [] }]);
});

it('keeps the score when sending fails', async () => {
  const device = await openScoreEntry();
  await fillSet(1, 6, 4);
  await fillSet(2, 6, 3);
  device.server.isReachable = false;

  await pressControl('Send score');

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Set 2, Rui Costa')).toHaveDisplayValue('3');
});

it('starts a correction from the disputed score', async () => {
  await openScoreEntry(buildConfirmedMatch({ state: 'disputed', viewerActions: ['submitResult'] }));

  expect(await screen.findByLabelText('Set 1, Rui Costa')).toHaveDisplayValue('4');
});
