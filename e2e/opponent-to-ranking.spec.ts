import { createAthlete } from './support/api';
import { createChallenge, findViewerRow } from './support/challenges';
import { expect, fillField, findText, openLink, pressControl, test } from './support/fixtures';
import { fillSets } from './support/matches';
import { createPlayer } from './support/opponents';

test('a suggestion becomes a confirmed match that moves the ranking, the rating and a match-wins challenge', async ({
  openApp,
}) => {
  test.slow();
  const ana = await createPlayer('Ana Reis', { cityName: 'Ponta Delgada' });
  const rui = await createPlayer('Rui Costa', { cityName: 'Ponta Delgada' });
  // A third participant makes the challenge a leaderboard instead of a duel.
  const tom = await createAthlete('Tom Berg');
  const challenge = await createChallenge(
    ana,
    { title: 'Most wins', sport: 'tennis', type: 'matchWins', access: 'invite' },
    [rui, tom],
  );
  const anaPage = await openApp(ana, '/compete/opponents');
  const ruiPage = await openApp(rui, '/compete/opponents');

  await test.step('both say when they are free', async () => {
    await pressControl(ruiPage, 'Weekends', 'checkbox');
    await pressControl(ruiPage, 'Find opponents');
    await expect(ruiPage.getByTestId('suggestion-card')).toBeVisible();
    await pressControl(anaPage, 'Saturday morning', 'checkbox');
    await pressControl(anaPage, 'Find opponents');
    await expect(anaPage.getByTestId('suggestion-card')).toContainText(
      /Rui Costa.*Both free Saturday mornings/,
    );
  });

  await test.step('Ana invites Rui in two taps, for their shared free time', async () => {
    await pressControl(anaPage, 'Invite to play');
    await pressControl(anaPage, 'Send invitation');
    await expect(anaPage.getByRole('button', { name: 'Enter score' })).toBeVisible();
    const [match] = (await ana.api.get('/matches')).items;
    const localStart = new Date(match?.scheduledAt ?? 0).toLocaleString('en-GB', {
      timeZone: 'Atlantic/Azores',
      weekday: 'long',
      hour: '2-digit',
      minute: '2-digit',
    });
    expect(localStart).toBe('Saturday 10:00');
  });

  await test.step('Rui proposes another time, which Ana accepts', async () => {
    await pressControl(ruiPage, 'Matches', 'tab');
    await pressControl(ruiPage, /^Tennis, .*Ana Reis/);
    await pressControl(ruiPage, 'Another time');
    await fillField(ruiPage, 'Time', '16:30');
    await pressControl(ruiPage, 'Propose this time');
    await pressControl(anaPage, 'Accept new time');
    await expect(findText(ruiPage, 'Everyone is in')).toBeVisible();
  });

  await test.step('Ana enters the score, and Rui sees his rating change before he confirms', async () => {
    await pressControl(anaPage, 'Enter score');
    await fillSets(anaPage, 'Rui Costa', [
      [6, 4],
      [6, 3],
    ]);
    await pressControl(anaPage, 'Send score');
    await expect(ruiPage.getByRole('group', { name: 'From 1500 to 1338' })).toBeVisible();
    await pressControl(ruiPage, 'Confirm score');
    await expect(anaPage.getByRole('group', { name: 'From 1500 to 1662' })).toBeVisible();
    await expect(findText(anaPage, 'You won')).toBeVisible();
  });

  await test.step('the win shows in the ranking, the rating and the challenge', async () => {
    await openLink(anaPage, '/compete/rankings');
    await expect(findViewerRow(anaPage)).toHaveAccessibleName('1st, You, 3 pts, Top of Ponta Delgada');
    await pressControl(anaPage, 'How rankings work');
    await pressControl(anaPage, 'See your tennis rating');
    await expect(findText(anaPage, '+162 last match')).toBeVisible();
    await openLink(anaPage, `/challenges/${challenge.id}`);
    await expect(findText(anaPage, 'Most wins')).toBeVisible();
    await expect(findViewerRow(anaPage)).toHaveAccessibleName(/^1st, You, 1 win/);
  });
});
