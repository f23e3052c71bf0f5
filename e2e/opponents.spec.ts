import { createAvailabilityMask } from '@outdo/domain';
import { expect, findText, pressControl, test } from './support/fixtures';
import { createPlayer, swipeCard } from './support/opponents';

const SATURDAY_MORNING = createAvailabilityMask(['Saturday'], ['morning']);
const MONDAY_EVENING = createAvailabilityMask(['Monday'], ['evening']);

test('a swipe skips an athlete for later visits too, until it is undone', async ({ openApp }) => {
  const cityName = 'Évora';
  const viewer = await createPlayer('Nora Quint', { cityName, availabilityMask: 0 });
  await createPlayer('Rui Costa', { cityName });
  await createPlayer('Sara Melo', { cityName, level: 'advanced' });
  const listSuggestedNames = async () =>
    (await viewer.api.get('/opponents', { query: { sport: 'tennis' } })).items.map(
      ({ user }) => user.displayName,
    );
  const page = await openApp(viewer, '/compete/opponents');
  const card = page.getByTestId('suggestion-card');
  await expect(card).toContainText('Rui Costa');

  await swipeCard(page, 'left');
  await expect(card).toContainText('Sara Melo');
  await expect.poll(listSuggestedNames).toEqual(['Sara Melo']);

  await pressControl(page, 'Undo');
  await expect(card).toContainText('Rui Costa');
  await expect.poll(listSuggestedNames).toEqual(['Rui Costa', 'Sara Melo']);
});

test('the filters find who at a level is free on Saturday', async ({ openApp }) => {
  const cityName = 'Castelo Branco';
  const viewer = await createPlayer('Nora Quint', { cityName, availabilityMask: SATURDAY_MORNING });
  await createPlayer('Rui Costa', { cityName, availabilityMask: MONDAY_EVENING });
  await createPlayer('Sara Melo', { cityName, availabilityMask: SATURDAY_MORNING });
  await createPlayer('Tom Berg', { cityName, availabilityMask: SATURDAY_MORNING, level: 'advanced' });
  const page = await openApp(viewer, '/compete/opponents');
  const rows = page.getByTestId('suggestion-row').filter({ visible: true });
  await pressControl(page, 'List');
  await expect(rows).toHaveCount(3);

  await pressControl(page, 'Filters');
  await pressControl(page, 'Intermediate', 'checkbox');
  await pressControl(page, 'Saturday', 'checkbox');
  await pressControl(page, 'Show opponents');

  await expect(rows).toHaveText([/Sara Melo.*Both free Saturday mornings/]);
});

test('an athlete in an empty city widens the search and finds a neighbour', async ({ openApp }) => {
  const viewer = await createPlayer('Nora Quint', { cityName: 'Tavira' });
  await createPlayer('Rui Costa', { cityName: 'Olhão' });
  const page = await openApp(viewer, '/compete/opponents');

  await pressControl(page, 'Not now');
  await expect(findText(page, 'No players in Tavira yet')).toBeVisible();
  await pressControl(page, 'Search within 50 km');

  await expect(page.getByTestId('suggestion-card')).toContainText(/Based in Olhão, \d+ km away/);
});

test('a restored suggestion disappears once its athlete is blocked', async ({ openApp }) => {
  const cityName = 'Portalegre';
  const viewer = await createPlayer('Nora Quint', { cityName, availabilityMask: 0 });
  await createPlayer('Rui Costa', { cityName });
  await createPlayer('Sara Melo', { cityName, level: 'advanced' });
  const page = await openApp(viewer, '/compete/opponents');
  await pressControl(page, 'Skip Rui Costa');
  await pressControl(page, 'Undo');

  await pressControl(page, 'Open the profile of Rui Costa');
  await pressControl(page, /^More/);
  await pressControl(page, /^Block/);
  await pressControl(page, /^Block/);

  await expect(page.getByTestId('suggestion-card').filter({ visible: true })).toContainText('Sara Melo');
});
