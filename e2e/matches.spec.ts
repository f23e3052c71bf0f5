import { createAthlete, setServerClockOffset, type TestAthlete } from './support/api';
import { expect, fillField, findText, pressControl, test } from './support/fixtures';
import { createMatch, fillSets, submitResult } from './support/matches';

const HOUR_MS = 3600_000;

async function getRankingPoints(athlete: TestAthlete): Promise<number | null | undefined> {
  const { viewerEntry } = await athlete.api.get('/rankings', { query: { sport: 'tennis' } });
  return viewerEntry?.value;
}

test('acceptance 6: an approved 6-4 6-3 confirms the match and gives the winner 3 points', async ({
  openApp,
}) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  await ana.api.put('/users/{id}/follow', { path: { id: rui.id } });
  const anaPage = await openApp(ana, '/compete/matches');
  const ruiPage = await openApp(rui, '/compete/matches');

  await pressControl(anaPage, 'New match');
  await pressControl(anaPage, 'Add on side 2');
  await pressControl(anaPage, 'Rui Costa', 'checkbox');
  await pressControl(anaPage, 'Send invitation');
  await pressControl(anaPage, 'Enter score');
  await fillSets(anaPage, 'Rui Costa', [
    [6, 4],
    [6, 3],
  ]);
  await pressControl(anaPage, 'Send score');
  await pressControl(ruiPage, 'Review');
  await expect(findText(ruiPage, 'Is this the score?')).toBeVisible();
  await pressControl(ruiPage, 'Confirm score');

  await expect(findText(ruiPage, 'Ana Reis won')).toBeVisible();
  await expect(findText(anaPage, 'You won')).toBeVisible();
  await expect(findText(anaPage, '+3 points')).toBeVisible();
  expect(await getRankingPoints(ana)).toBe(3);
});

test('an invitation is accepted in two taps from the Feed', async ({ openApp }) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  await createMatch([[ana], [rui]]);
  const page = await openApp(rui);

  await pressControl(page, /^Notifications/);
  await pressControl(page, 'Accept');

  await expect(findText(page, /You're on/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeHidden();
});

test('acceptance 7: a rejected score is disputed, and the organiser can edit it', async ({ openApp }) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  const { id } = await submitResult(ana, await createMatch([[ana], [rui]]));
  const anaPage = await openApp(ana, `/matches/${id}`);
  const ruiPage = await openApp(rui, `/matches/${id}`);

  await pressControl(ruiPage, 'That’s not right');
  await fillField(ruiPage, 'Reason', 'The second set was 7-5');
  await pressControl(ruiPage, 'Dispute score');
  await expect(findText(anaPage, 'Score disputed')).toBeVisible();
  expect((await ana.api.get('/matches/{id}', { path: { id } })).state).toBe('disputed');
  await pressControl(anaPage, 'Correct the score');
  await fillSets(anaPage, 'Rui Costa', [
    [6, 4],
    [7, 5],
  ]);
  await pressControl(anaPage, 'Send corrected score');

  await expect(findText(ruiPage, 'Is this the score?')).toBeVisible();
  await expect(ruiPage.getByRole('group', { name: 'You, 4–6 5–7' })).toBeVisible();
});

test('an invitee proposes another time, which the organiser accepts', async ({ openApp }) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  const { id } = await createMatch([[ana], [rui]]);
  const anaPage = await openApp(ana, `/matches/${id}`);
  const ruiPage = await openApp(rui, `/matches/${id}`);

  await pressControl(ruiPage, 'Another time');
  await fillField(ruiPage, 'Time', '21:17');
  await pressControl(ruiPage, 'Propose this time');
  await pressControl(anaPage, 'Accept new time');

  await expect(findText(ruiPage, 'Everyone is in')).toBeVisible();
  await expect(ruiPage.getByRole('heading', { name: /21:17/ })).toBeVisible();
});

test('a posted public match is joined from the list, and reopens when that athlete leaves', async ({
  openApp,
}) => {
  const profile = { sports: [{ sport: 'badminton' as const, level: 'advanced' as const }] };
  const [ana, rui] = await Promise.all([
    createAthlete('Ana Reis', profile),
    createAthlete('Rui Costa', profile),
  ]);
  const anaPage = await openApp(ana, '/public-matches');

  await pressControl(anaPage, 'Post a game');
  await pressControl(anaPage, 'Advanced', 'checkbox');
  await fillField(anaPage, 'Location', 'School gym');
  await pressControl(anaPage, 'Post game');
  await expect(findText(anaPage, 'Waiting for 1 more player')).toBeVisible();
  const ruiPage = await openApp(rui, '/public-matches');
  await expect(findText(ruiPage, 'School gym')).toBeVisible();
  await pressControl(ruiPage, 'Join on side 2');
  await expect(findText(anaPage, 'Everyone is in')).toBeVisible();
  await pressControl(ruiPage, 'More');
  await pressControl(ruiPage, /Leave match/);
  await pressControl(ruiPage, 'Leave');

  await expect(findText(anaPage, 'Waiting for 1 more player')).toBeVisible();
  await expect(ruiPage.getByRole('button', { name: 'Join on side 2' })).toBeVisible();
});

test('an auto-confirmed result against an absent athlete gives no points and can be denied', async ({
  openApp,
}) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  const { id } = await submitResult(ana, await createMatch([[ana], [rui]]));
  await setServerClockOffset(73 * HOUR_MS);
  const anaPage = await openApp(ana, `/matches/${id}`);
  const ruiPage = await openApp(rui, `/matches/${id}`);
  await expect(findText(anaPage, 'No points yet')).toBeVisible();

  await pressControl(ruiPage, 'I didn’t play this');
  await pressControl(ruiPage, 'Cancel match');

  await expect(findText(anaPage, 'they didn’t play this match')).toBeVisible();
  expect(await getRankingPoints(ana)).toBeFalsy();
});

test('a match that was just played goes from the form straight to its score', async ({ openApp }) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  const { id } = await submitResult(ana, await createMatch([[ana], [rui]], { sport: 'run' }), [
    [1530],
    [1600],
  ]);
  await rui.api.post('/matches/{id}/confirm', { path: { id } });
  const page = await openApp(ana, `/matches/${id}`);

  await pressControl(page, 'Rematch');
  await pressControl(page, 'We just played', 'checkbox');
  await pressControl(page, 'Continue to the score');
  await fillField(page, 'Time, You', '25:30');
  await fillField(page, 'Time, Rui Costa', '1:05:30');
  await pressControl(page, 'Send score');

  await expect(findText(page, 'Waiting for Rui Costa to confirm')).toBeVisible();
});

test('the organiser of a public match removes one athlete and invites another', async ({ openApp }) => {
  const [ana, rui, eva] = await Promise.all([
    createAthlete('Ana Reis'),
    createAthlete('Rui Costa'),
    createAthlete('Eva Lind'),
  ]);
  await ana.api.put('/users/{id}/follow', { path: { id: eva.id } });
  const { id } = await createMatch([[ana], [rui]], { access: 'public' });
  const page = await openApp(ana, `/matches/${id}`);

  await pressControl(page, 'Rui Costa, invited');
  await pressControl(page, /Remove from the match/);
  await pressControl(page, 'Remove');
  await pressControl(page, 'Invite on side 2');
  await pressControl(page, 'Eva Lind', 'checkbox');

  await expect(findText(page, 'Waiting for Eva Lind to accept')).toBeVisible();
});

test('an edited location reaches the other athlete live', async ({ openApp }) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  const { id } = await createMatch([[ana], [rui]]);
  const anaPage = await openApp(ana, `/matches/${id}`);
  const ruiPage = await openApp(rui, `/matches/${id}`);

  await pressControl(anaPage, 'More');
  await pressControl(anaPage, /Change time or place/);
  await fillField(anaPage, 'Location', 'Court 5');
  await pressControl(anaPage, 'Save changes');

  await expect(findText(ruiPage, 'Court 5')).toBeVisible();
});

test("the message button opens the match's conversation", async ({ openApp }) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  const { id } = await createMatch([[ana], [rui]]);
  const page = await openApp(rui, `/matches/${id}`);

  await pressControl(page, 'Message the players');

  await expect(page.getByRole('button', { name: 'Add a photo' })).toBeVisible();
});
