import type { Page } from '@playwright/test';
import { CITY_IDS, createAthlete, signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, openLink, pressControl, test } from '../support/fixtures';
import { createMatch, fillSets, submitResult } from '../support/matches';
import { captureScreen } from './captureScreen';

/** These athletes live in Porto, so that their matches stay out of the demo data's rankings and lists. */
function createAthletes() {
  const createLocal = (name: string) => createAthlete(name, { cityId: CITY_IDS.porto });
  return Promise.all([
    createLocal('Carmen Vidal'),
    createLocal('Daniel Okafor'),
    createLocal('Elisa Moreau'),
  ]);
}

async function captureAfterText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(findText(page, text)).toBeVisible();
  await captureScreen(page, `matches/${name}`);
}

test('match lists and details', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, '/compete/matches');
  await captureAfterText(page, 'Needs your answer', 'list');
  await pressControl(page, 'Review');
  await captureAfterText(page, 'Your rating', 'approval');
  await pressControl(page, 'That’s not right');
  await captureAfterText(page, 'Dispute score', 'dispute-sheet');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');

  await page
    .getByRole('button', { name: /^Tennis, Tom Berg/ })
    .first()
    .click();
  await captureAfterText(page, 'Tom invited you', 'invitation');
  await pressControl(page, 'Another time');
  await captureAfterText(page, 'Propose another time', 'propose-time');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');

  await pressControl(page, /^Tennis, Rui Costa, Tomorrow/);
  await captureAfterText(page, 'Everyone is in', 'scheduled');
  await pressControl(page, 'More');
  await captureAfterText(page, 'Cancel match', 'menu');
  await pressControl(page, /Change time or place/);
  await captureAfterText(page, 'Edit match', 'edit');

  await openLink(page, `/athletes/${maya.id}/matches`);
  await captureAfterText(page, 'Won', 'history');
  await pressControl(page, 'Padel', 'checkbox');
  await pressControl(page, /^Padel, Tom & Li/);
  await captureAfterText(page, 'Your rating', 'result-won');
  await pressControl(page, 'Rematch');
  await captureAfterText(page, 'Send invitation', 'form-rematch');
});

test('public matches and the match form', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/public-matches');
  await captureAfterText(page, 'Court 2', 'public-list');
  await pressControl(page, /Court 2/);
  await captureAfterText(page, 'Join this game', 'public-detail');
  await pressControl(page, 'Back');
  await pressControl(page, 'Filters');
  await pressControl(page, 'Football', 'checkbox');
  await captureAfterText(page, 'Show games', 'public-filters');
  await pressControl(page, 'Show games');
  await captureAfterText(page, 'Seven Hills Arena', 'public-list-team');

  await pressControl(page, 'Post a game');
  await pressControl(page, 'Padel', 'checkbox');
  await captureAfterText(page, 'Post game', 'form-public');
  await pressControl(page, 'Invite athletes', 'tab');
  await pressControl(page, 'Run', 'checkbox');
  await captureAfterText(page, 'Add an opponent', 'form-race');
  await pressControl(page, 'Tennis', 'checkbox');
  await pressControl(page, 'Add on side 2');
  await captureAfterText(page, 'Recent opponents', 'form-opponent-picker');
  await pressControl(page, 'Sara Melo', 'checkbox');
  await captureAfterText(page, 'Send invitation', 'form-invitation');
  await page.getByLabel('Note', { exact: true }).scrollIntoViewIfNeeded();
  await pressControl(page, /Choose a venue/);
  await pressControl(page, /Jacaranda Tennis Club/, 'radio');
  await expect(page.getByRole('button', { name: 'Remove venue' })).toBeVisible();
  await captureScreen(page, 'matches/form-details');
});

test('score entry in each format', async ({ openApp }) => {
  const [carmen, daniel, elisa] = await createAthletes();
  const page = await openApp(carmen);
  const openScoreEntry = async (...matchOptions: Parameters<typeof createMatch>) => {
    const { id } = await createMatch(...matchOptions);
    await page.goto(`/matches/${id}/score`);
  };

  await openScoreEntry([[carmen], [daniel]]);
  await fillSets(page, 'Daniel Okafor', [
    [6, 4],
    [7, 4],
  ]);
  await captureAfterText(page, 'Set 2 can’t end 7–4', 'score-sets-impossible');
  await fillSets(page, 'Daniel Okafor', [
    [6, 4],
    [5, 7],
  ]);
  await captureAfterText(page, 'Enter set 3', 'score-sets-undecided');
  await fillSets(page, 'Daniel Okafor', [
    [6, 4],
    [5, 7],
    [7, 6],
  ]);
  await captureAfterText(page, 'You win 2–1', 'score-sets');
  await pressControl(page, 'Walkover', 'checkbox');
  await captureAfterText(page, 'Choose who won', 'score-walkover');

  await openScoreEntry([[carmen, elisa], [daniel]], { sport: 'football' });
  await fillField(page, 'Goals, You & Elisa', '3');
  await pressControl(page, 'Increase Goals, Daniel Okafor');
  await captureAfterText(page, 'win 3–1', 'score-goals');

  await openScoreEntry([[carmen], [daniel]], { sport: 'basketball' });
  await fillField(page, 'Points, You', '21');
  await fillField(page, 'Points, Daniel Okafor', '21');
  await captureAfterText(page, 'no draws', 'score-points');

  await openScoreEntry([[carmen], [daniel]], { sport: 'boxing' });
  await pressControl(page, 'Decrease Round 1, Daniel Okafor');
  await pressControl(page, 'Add a round');
  await captureAfterText(page, 'You win 20–19', 'score-rounds');

  await openScoreEntry([[carmen], [daniel], [elisa]], { sport: 'run' });
  await fillField(page, 'Time, You', '25:30');
  await fillField(page, 'Time, Daniel Okafor', '24:58');
  await captureAfterText(page, 'Daniel Okafor wins', 'score-time');

  await openScoreEntry([[carmen], [daniel]], { sport: 'ride', format: 'distance' });
  await fillField(page, 'Distance, Daniel Okafor', '1,000');
  await fillField(page, 'Distance, You', '42,5');
  await captureAfterText(page, 'Which do you mean?', 'score-distance');
});

test('result states', async ({ openApp }) => {
  const [carmen, daniel, elisa] = await createAthletes();
  const page = await openApp(carmen);
  const captureMatch = async ({ id }: { id: string }, text: string, name: string) => {
    await page.goto(`/matches/${id}`);
    await captureAfterText(page, text, name);
  };
  const confirmResult = ({ id }: { id: string }) =>
    daniel.api.post('/matches/{id}/confirm', { path: { id } });

  const fiveSets = await createMatch([[carmen], [daniel]], { sport: 'tableTennis', maxSetCount: 5 });
  await submitResult(carmen, fiveSets, [
    [11, 9, 12, 7, 11],
    [8, 11, 10, 11, 6],
  ]);
  await captureMatch(fiveSets, 'Score sent', 'result-submitted');
  await daniel.api.post('/matches/{id}/dispute', {
    path: { id: fiveSets.id },
    body: { reason: 'The third set was mine, 12–10.' },
  });
  await captureMatch(fiveSets, 'Correct the score', 'result-disputed');

  const race = await createMatch([[carmen], [daniel], [elisa]], { sport: 'run' });
  await captureMatch(
    await confirmResult(await submitResult(carmen, race, [[1530], [1498], []])),
    'Did not finish',
    'result-race',
  );
  const boxingMatch = await createMatch([[carmen], [daniel]], { sport: 'boxing', mode: 'friendly' });
  await captureMatch(
    await confirmResult(
      await submitResult(carmen, boxingMatch, [
        [10, 9, 10],
        [9, 10, 10],
      ]),
    ),
    'A draw',
    'result-draw',
  );
  const retirement = await submitResult(
    carmen,
    await createMatch([[carmen], [daniel]]),
    [
      [6, 3],
      [2, 1],
    ],
    { outcome: 'retired', winnerTeamIndex: 1 },
  );
  await captureMatch(await confirmResult(retirement), 'Retired', 'result-retired');

  const invitation = await createMatch([[carmen], [daniel]]);
  const path = { id: invitation.id };
  await daniel.api.post('/matches/{id}/proposal', {
    path,
    body: { scheduledAt: new Date(Date.now() + 50 * 3600_000).toISOString() },
  });
  await captureMatch(invitation, 'Accept new time', 'proposal');
  await carmen.api.post('/matches/{id}/cancel', { path });
  await captureAfterText(page, 'called it off', 'cancelled');

  const publicMatch = await createMatch([[carmen, elisa], [daniel]], {
    sport: 'volleyball',
    access: 'public',
    teamSize: 6,
  });
  await captureMatch(publicMatch, 'Share link', 'public-own');
  await page.goto(`${API_URL}/matches/${publicMatch.id}/share`);
  await captureAfterText(page, 'Join in Outdo', 'share-page');
});

test('empty and failed match lists', async ({ openApp }) => {
  const page = await openApp(
    await createAthlete('Freyr Olsen', { cityId: CITY_IDS.reykjavik }),
    '/compete/matches',
  );
  await captureAfterText(page, 'No matches yet', 'list-empty');
  await pressControl(page, /Open games/);
  await captureAfterText(page, 'No open games', 'public-list-empty');
  await page.route(`${API_URL}/public-matches*`, (route) => route.abort());
  await pressControl(page, 'Today', 'checkbox');
  await captureAfterText(page, "Can't connect", 'public-list-error');
});
