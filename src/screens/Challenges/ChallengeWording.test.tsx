import { screen } from '@testing-library/react-native';
import { buildChallenge, CHALLENGE_ID, addChallengeHandlers } from '../../../test/builders/challenges';
import { buildPage, buildUserSummary } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';
import { formatDateRange } from '../../components/challenges/challengeText';

const LEADING_ENTRY = {
  rank: 1,
  value: 5000,
  user: buildUserSummary('Maya Lopes'),
  sourceCount: 1,
  winCount: 0,
  rankChange: 0,
  nextRank: null,
};

let device: TestDevice;

const renderDetail = () => renderScreen(device, 'ChallengeDetail', { challengeId: CHALLENGE_ID });

beforeEach(async () => {
  device = await createSignedInDevice();
});

it('says "Joint first" in the pinned row when rank 1 is shared', async () => {
  addChallengeHandlers(device.server, buildChallenge({ viewerEntry: LEADING_ENTRY }));
  device.server.handle('get', '/challenges/{id}/leaderboard', () => ({
    ...buildPage([LEADING_ENTRY, { ...LEADING_ENTRY, user: buildUserSummary('Rui Costa') }]),
    viewerEntry: LEADING_ENTRY,
    entryCount: 2,
    topic: `challenge:${CHALLENGE_ID}`,
  }));

  await renderDetail();

  expect(await screen.findByText('Joint first')).toBeOnTheScreen();
});

it('claims no sole lead on the card, which does not know of ties', async () => {
  addChallengeHandlers(device.server, buildChallenge({ viewerEntry: LEADING_ENTRY }));

  await renderScreen(device, 'Tabs', { screen: 'Compete' });

  expect(await screen.findByText('Nobody is ahead of you')).toBeOnTheScreen();
});

it('shows the year in the rules of a challenge from an earlier year', async () => {
  addChallengeHandlers(device.server, buildChallenge({ startDate: '2024-05-08', endDate: '2024-05-21' }));
  await renderDetail();

  await pressControl('About', 'tab');

  expect(await screen.findByText(/Wed 8 May 2024 to the end of Tue 21 May 2024/)).toBeOnTheScreen();
});

it('names no run count for the best time that an athlete would start with', async () => {
  const challenge = buildChallenge({
    type: 'bestTime',
    targetValue: 5000,
    membership: 'none',
    viewerEntry: null,
  });
  addChallengeHandlers(device.server, challenge);
  device.server.handle('get', '/challenges/{id}/progress', () => ({
    value: 1438,
    sourceCount: 2,
    dailyValues: [],
    rival: null,
  }));

  await renderDetail();

  expect(await screen.findByText('Join now and you start with 23:58.')).toBeOnTheScreen();
});

it('formats a range of a whole year with both years', () => {
  expect(formatDateRange({ startDate: '2024-02-06', endDate: '2025-02-05' })).toBe('6 Feb 2024 – 5 Feb 2025');
});
