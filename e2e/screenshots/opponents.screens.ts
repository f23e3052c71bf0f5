import { signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, openLink, pressControl, scrollToText, test } from '../support/fixtures';
import { playMatch } from '../support/matches';
import { createPlayer } from '../support/opponents';
import { captureScreen } from './captureScreen';

test('suggestions', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/compete/opponents');
  await expect(page.getByTestId('suggestion-card')).toBeVisible();
  await captureScreen(page, 'opponents/card');
  await pressControl(page, /^Skip /);
  await expect(findText(page, /for 30 days/)).toBeVisible();
  await captureScreen(page, 'opponents/card-after-skip');
  await pressControl(page, 'Undo');

  await pressControl(page, 'List');
  await captureScreen(page, 'opponents/list');
  await pressControl(page, 'Cards');

  await pressControl(page, 'Filters');
  await pressControl(page, 'Saturday', 'checkbox');
  await pressControl(page, 'Morning', 'checkbox');
  await captureScreen(page, 'opponents/filters');
  await pressControl(page, 'Show opponents');
  await captureScreen(page, 'opponents/card-filtered');
  await pressControl(page, 'Clear');

  await pressControl(page, /^Sport:/);
  await captureScreen(page, 'opponents/sport-picker');
  await pressControl(page, 'Run', 'checkbox');
  await expect(findText(page, 'Recent pace')).toBeVisible();
  await captureScreen(page, 'opponents/card-run');
});

test('loading and failed suggestions', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/compete/rankings');
  const suggestionsUrl = `${API_URL}/opponents?*`;
  await page.route(suggestionsUrl, () => undefined);
  await pressControl(page, 'Opponents', 'tab');
  await captureScreen(page, 'opponents/loading', { isLoading: true });

  await page.route(suggestionsUrl, (route) => route.abort());
  await pressControl(page, /^Sport:/);
  await pressControl(page, 'Padel', 'checkbox');
  await expect(findText(page, "Can't connect")).toBeVisible();
  await captureScreen(page, 'opponents/error');
});

test('a new athlete in an empty city', async ({ openApp }) => {
  const athlete = await createPlayer('Nora Quint', { cityName: 'Funchal' });
  await createPlayer('Maria da Conceição Vasconcelos de Albuquerque Lima', {
    cityName: 'Machico',
    level: 'advanced',
  });
  const page = await openApp(athlete, '/compete/opponents');
  await pressControl(page, 'Weekday evenings', 'checkbox');
  await pressControl(page, 'Saturday morning', 'checkbox');
  await captureScreen(page, 'opponents/availability-question');
  await pressControl(page, 'Find opponents');
  await expect(findText(page, 'No players in Funchal yet')).toBeVisible();
  await captureScreen(page, 'opponents/empty-city');

  await pressControl(page, 'Search within 50 km');
  await expect(page.getByTestId('suggestion-card')).toBeVisible();
  await captureScreen(page, 'opponents/card-without-history');
  await pressControl(page, /^Skip /);
  await expect(findText(page, "That's everyone")).toBeVisible();
  await captureScreen(page, 'opponents/all-skipped');

  await pressControl(page, 'Rankings', 'tab');
  await expect(findText(page, 'The top spot is free')).toBeVisible();
  await captureScreen(page, 'rankings/empty');
  await openLink(page, `/athletes/${athlete.id}/ratings/tennis`);
  await expect(findText(page, 'No rated matches yet')).toBeVisible();
  await captureScreen(page, 'opponents/rating-without-matches');
});

test('playing profile and rating', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, '/playing-profile');
  await expect(findText(page, 'When you can play')).toBeVisible();
  await captureScreen(page, 'opponents/playing-profile');

  await openLink(page, `/athletes/${maya.id}/ratings/tennis`);
  await expect(findText(page, 'Your tennis rating')).toBeVisible();
  await captureScreen(page, 'opponents/rating');
  await scrollToText(page, 'Rated matches');
  await captureScreen(page, 'opponents/rating-matches');
});

test('head to head', async ({ openApp }) => {
  const athlete = await createPlayer('Nora Quint', { cityName: 'Bragança' });
  const rival = await createPlayer('Duarte Faria', { cityName: 'Bragança' });
  const page = await openApp(athlete, `/athletes/${rival.id}/head-to-head`);
  await expect(findText(page, "You haven't played yet")).toBeVisible();
  await captureScreen(page, 'opponents/head-to-head-empty');

  const getPastDate = (dayCount: number) => new Date(Date.now() - dayCount * 24 * 3600_000).toISOString();
  await playMatch(athlete, rival, { scheduledAt: getPastDate(9) });
  await playMatch(rival, athlete, {
    scheduledAt: getPastDate(5),
    periods: [
      [7, 3, 6],
      [5, 6, 2],
    ],
  });
  await playMatch(athlete, rival, {
    scheduledAt: getPastDate(1),
    periods: [
      [7, 6],
      [6, 1],
    ],
  });
  const laterPage = await openApp(athlete, `/athletes/${rival.id}/head-to-head`);
  await expect(findText(laterPage, 'You lead by 1')).toBeVisible();
  await captureScreen(laterPage, 'opponents/head-to-head');
});

test('rankings', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/compete/rankings');
  await expect(page.getByRole('button', { name: 'Sport: Tennis' })).toBeVisible();
  await captureScreen(page, 'rankings/points');
  await pressControl(page, 'How rankings work');
  await captureScreen(page, 'rankings/explanation');
  await pressControl(page, 'Close');

  await pressControl(page, /^Sport:/);
  await pressControl(page, 'Run', 'checkbox');
  await expect(page.getByTestId('viewer-row')).toContainText('km');
  await captureScreen(page, 'rankings/distance');
  await page.getByTestId('leaderboard-row').filter({ hasNotText: 'You' }).first().click();
  await captureScreen(page, 'rankings/athlete-actions');
  await pressControl(page, 'Close');

  await pressControl(page, /^Season:/);
  await captureScreen(page, 'rankings/season-picker');
  await pressControl(page, 'Close');
  await pressControl(page, /^City:/);
  await fillField(page, 'Search cities', 'por');
  await expect(findText(page, 'Porto')).toBeVisible();
  await captureScreen(page, 'rankings/city-picker');
});
