import { createAvailabilityMask, WEEKEND_DAYS } from '@outdo/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPublicMatch } from '../../../test/builders/matches';
import { buildPlayingProfile, buildSuggestion } from '../../../test/builders/opponents';
import { buildPage } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

async function createOpponentsDevice(
  suggestions = [buildSuggestion('Sara Melo'), buildSuggestion('Rui Costa')],
) {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/me/playing-profile', () => buildPlayingProfile())
    .handle('get', '/opponents', () => ({ ...buildPage(suggestions), skippedCount: 0 }))
    .handle('put', '/opponents/{id}/skip', () => undefined)
    .handle('delete', '/opponents/{id}/skip', () => undefined);
  return device;
}

const renderOpponents = (device: TestDevice) =>
  renderScreen(device, 'Tabs', { screen: 'Compete', params: { section: 'opponents' } });
const getLastSearch = (device: TestDevice) => device.server.listRequests('get', '/opponents').at(-1)?.query;

describe('the first visit', () => {
  async function renderQuestion() {
    const device = await createOpponentsDevice();
    let profile = buildPlayingProfile({ hasAnsweredAvailability: false });
    device.server
      .handle('get', '/me/playing-profile', () => profile)
      .handle('patch', '/me/playing-profile', ({ body }) => (profile = buildPlayingProfile(body)));
    await renderOpponents(device);
    return () => device.server.listRequests('patch', '/me/playing-profile')[0]?.body;
  }

  it('saves the picked times, and not the untouched switch', async () => {
    const getSavedChanges = await renderQuestion();

    await pressControl('Weekends', 'checkbox');
    await pressControl('Find opponents');

    await screen.findByText('Sara Melo');
    expect(getSavedChanges()).toEqual({ availabilityMask: createAvailabilityMask(WEEKEND_DAYS) });
  });

  it('shows suggestions after the question is skipped', async () => {
    await renderQuestion();

    await pressControl('Not now');

    expect(await screen.findByText('Sara Melo')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  it("shows the record from the other athlete's side", async () => {
    const record = { winCount: 1, drawCount: 0, lossCount: 2 };
    await renderOpponents(await createOpponentsDevice([buildSuggestion('Sara Melo', { record })]));

    expect(await screen.findByRole('button', { name: /^2–1 against you/ })).toBeOnTheScreen();
  });

  it('shows the pace of a runner', async () => {
    const training = { speedMps: 1000 / 312, weeklyDistanceM: 24_000 };
    await renderOpponents(await createOpponentsDevice([buildSuggestion('Sara Melo', { training })]));

    await pressControl('Sport: Tennis');
    await pressControl('Run', 'checkbox');

    expect(await screen.findByText('5:12 /km')).toBeOnTheScreen();
  });
});

describe('skipping', () => {
  it('undoes two skips in reverse order', async () => {
    const device = await createOpponentsDevice();
    await renderOpponents(device);
    await pressControl('Skip Sara Melo');
    await pressControl('Skip Rui Costa');

    await pressControl('Undo');
    await pressControl('Undo');

    expect(await screen.findByText('Sara Melo')).toBeOnTheScreen();
    await waitFor(() =>
      expect(device.server.listRequests('delete', '/opponents/{id}/skip').map(({ path }) => path.id)).toEqual(
        ['user-rui', 'user-sara'],
      ),
    );
  });

  it('brings the card back when the skip fails', async () => {
    const device = await createOpponentsDevice();
    device.server.handle('put', '/opponents/{id}/skip', () => {
      throw new ApiError(429, 'rate_limited', 'opponentSkips exceeded its limit');
    });
    await renderOpponents(device);

    await pressControl('Skip Sara Melo');

    await waitFor(() => expect(device.server.listRequests('put', '/opponents/{id}/skip')).toHaveLength(1));
    expect(await screen.findByText('Sara Melo')).toBeOnTheScreen();
  });

  it('loads the next page before the cards run out', async () => {
    const device = await createOpponentsDevice();
    device.server.handle('get', '/opponents', ({ query }) => ({
      ...(query?.cursor
        ? buildPage([buildSuggestion('Tom Berg')])
        : buildPage([buildSuggestion('Sara Melo')], 'page-2')),
      skippedCount: 0,
    }));
    await renderOpponents(device);

    await pressControl('Skip Sara Melo');

    expect(await screen.findByText('Tom Berg')).toBeOnTheScreen();
  });
});

it('searches a whole day when no time of day is picked', async () => {
  const device = await createOpponentsDevice();
  await renderOpponents(device);

  await pressControl('Filters');
  await pressControl('Saturday', 'checkbox');
  await pressControl('Show opponents');

  await screen.findByText('Free on Saturday');
  await waitFor(() =>
    expect(getLastSearch(device)).toMatchObject({ availabilityMask: createAvailabilityMask(['Saturday']) }),
  );
});

it('counts the open games on their chip', async () => {
  const device = await createOpponentsDevice();
  device.server.handle('get', '/public-matches', () => buildPage([buildPublicMatch()]));

  await renderOpponents(device);

  expect(await screen.findByRole('button', { name: /games · 1$/i })).toBeOnTheScreen();
});

describe('an empty city', () => {
  it('widens the search to nearby cities', async () => {
    const device = await createOpponentsDevice([]);
    await renderOpponents(device);

    await pressControl('Search within 50 km');

    await screen.findByText('No players around Lisbon yet');
    expect(getLastSearch(device)).toMatchObject({ area: 'nearby' });
  });

  it("shares a link to the server's open page", async () => {
    const device = await createOpponentsDevice([]);
    const shareText = jest.spyOn(device.gateways.share, 'shareText');
    await renderOpponents(device);

    await pressControl(/Invite a friend/);

    expect(shareText).toHaveBeenCalledWith(expect.stringContaining(`${device.server.url}/open`));
  });
});
