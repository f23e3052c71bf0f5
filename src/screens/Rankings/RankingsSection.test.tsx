import { screen } from '@testing-library/react-native';
import { buildMatch } from '../../../test/builders/matches';
import { buildPage, buildUserSummary, LISBON } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

const CURRENT_SEASON = new Date().getFullYear();

function buildViewerEntry(gap: number): ApiSchemas['ViewerEntry'] {
  return {
    user: buildUserSummary('Maya Lopes'),
    rank: 9,
    value: 18,
    sourceCount: 8,
    winCount: 6,
    rankChange: 0,
    nextRank: { rank: 6, gap, user: buildUserSummary('Rui Costa') },
  };
}

async function renderRankings(viewerEntry: ApiSchemas['ViewerEntry'] | null) {
  const device = await createSignedInDevice();
  device.server.handle('get', '/rankings', () => ({
    ...buildPage([]),
    viewerEntry,
    entryCount: 9,
    topic: 'ranking:test',
  }));
  await renderScreen(device, 'Tabs', { screen: 'Compete', params: { section: 'rankings' } });
  return () => device.server.listRequests('get', '/rankings').at(-1)?.query;
}

it('opens on the own sport, city and season', async () => {
  const getLastQuery = await renderRankings(buildViewerEntry(3));

  await screen.findByTestId('viewer-row');

  expect(getLastQuery()).toEqual({
    sport: 'tennis',
    metric: 'points',
    cityId: LISBON.id,
    season: CURRENT_SEASON,
  });
});

it.each([
  [3, 'One win from 6th'],
  [4, '2 wins from 6th'],
])('describes a gap of %d points as "%s"', async (gap, expectedText) => {
  await renderRankings(buildViewerEntry(gap));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('ranks runners by distance', async () => {
  const getLastQuery = await renderRankings(buildViewerEntry(1300));

  await pressControl('Sport: Tennis');
  await pressControl('Run', 'checkbox');

  expect(await screen.findByText('1.3 km to pass Rui')).toBeOnTheScreen();
  expect(getLastQuery()).toMatchObject({ sport: 'run', metric: 'distance' });
});

it('offers a way in for the current season only', async () => {
  await renderRankings(null);
  await screen.findByText("You're not ranked yet");

  await pressControl(`Season: ${CURRENT_SEASON}`);
  await pressControl(new RegExp(String(CURRENT_SEASON - 1)), 'radio');

  await screen.findByText('Nobody was ranked');
  expect(screen.queryByText("You're not ranked yet")).toBeNull();
});

it("invites a row's athlete with one more tap", async () => {
  const device = await createSignedInDevice();
  const rival = { ...buildViewerEntry(0), rank: 1, user: buildUserSummary('Rui Costa') };
  device.server
    .handle('get', '/rankings', () => ({
      ...buildPage([rival]),
      viewerEntry: null,
      entryCount: 1,
      topic: 'ranking:test',
    }))
    .handle('post', '/matches', () => buildMatch());
  await renderScreen(device, 'Tabs', { screen: 'Compete', params: { section: 'rankings' } });

  await pressControl(/1st, Rui Costa/);
  await screen.findByText(/^Tennis · /);
  await pressControl('Invite to play');

  expect(device.server.listRequests('post', '/matches')[0]?.body).toMatchObject({
    sport: 'tennis',
    teams: [{ memberIds: ['user-maya'] }, { memberIds: ['user-rui'] }],
  });
});
