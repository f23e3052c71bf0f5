import { uploadRun } from './support/activities';
import { createAthlete } from './support/api';
import { expect, fillField, findText, pressControl, test } from './support/fixtures';
import { playMatch } from './support/matches';
import { pickPhoto } from './support/messages';
import { recordRun } from './support/recording';

test('acceptance 8: the first 10 km of running unlock the "10 km" badge once, with a notification', async ({
  openApp,
}) => {
  const runner = await createAthlete('Ana Reis');
  const dayMs = 24 * 3600_000;
  await uploadRun(runner, { distanceM: 9000, startTimeMs: Date.now() - dayMs });
  const page = await openApp(runner, '/profile');
  await expect(page.getByRole('button', { name: '10 km, locked, 9 of 10 km' })).toBeVisible();

  const celebration = page.getByRole('status', { name: /unlocked/ }).filter({ hasText: '10 km' });
  await Promise.all([
    celebration.waitFor({ timeout: 60_000 }),
    recordRun(page, { distanceM: 1200, durationS: 360 }),
  ]);
  await pressControl(page, 'Done');
  await expect(page.getByRole('button', { name: '10 km, unlocked' })).toBeVisible();

  // The half marathon's badge shows that a later evaluation has run.
  await uploadRun(runner, { distanceM: 21_100, startTimeMs: Date.now() - 2 * dayMs });
  await expect(page.getByRole('button', { name: 'Long run, unlocked' })).toBeVisible();
  await pressControl(page, 'Feed', 'tab');
  await pressControl(page, /^Notifications/);
  await expect(page.getByText('Badge unlocked: 10 km')).toHaveCount(1);
  await findText(page, 'Badge unlocked: 10 km').click();
  await expect(page.getByRole('dialog')).toContainText('Run 10 km in total');
});

test('an athlete edits their name, photo, city and sports', async ({ openApp }) => {
  const athlete = await createAthlete('Ana Reis');
  const page = await openApp(athlete, '/profile');
  await pressControl(page, 'Edit profile');

  await pickPhoto(page, 'Add a photo');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await fillField(page, 'Name', 'Ana Torres');
  await pressControl(page, /^Lisbon/);
  await fillField(page, 'Search cities', 'berlin');
  await page
    .getByRole('radio', { name: /Berlin Germany/ })
    .first()
    .click();
  await pressControl(page, 'Add or remove sports');
  await pressControl(page, 'Boxing', 'checkbox');
  await pressControl(page, 'Done');
  await pressControl(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Ana Torres' })).toBeVisible();
  await expect(findText(page, 'Berlin')).toBeVisible();
  await expect(findText(page, 'Boxing')).toBeVisible();
});

test("an athlete's hidden records show once they approve the follow request", async ({ openApp }) => {
  const [viewer, owner] = [
    await createAthlete('Ana Reis'),
    await createAthlete('Rui Costa', { defaultVisibility: 'followers' }),
  ];
  await uploadRun(owner, { title: 'River loop', visibility: 'followers' });
  await playMatch(owner, await createAthlete('Tom Berg'));
  const page = await openApp(viewer, `/athletes/${owner.id}`);
  await pressControl(page, 'Follow Rui Costa');
  await expect(findText(page, "Rui hasn't approved your follow request yet.")).toBeVisible();

  await owner.api.put('/me/followers/{id}', { path: { id: viewer.id } });

  await expect(findText(page, 'Run · 5:00 /km')).toBeVisible();
  await pressControl(page, 'Activities', 'tab');
  await expect(findText(page, 'River loop')).toBeVisible();
  await pressControl(page, 'Results', 'tab');
  await expect(page.getByRole('button', { name: /Tom Berg.*Won/ })).toBeVisible();
});

test('an athlete is reported from their profile', async ({ openApp }) => {
  const [viewer, athlete] = [await createAthlete('Ana Reis'), await createAthlete('Rui Costa')];
  const page = await openApp(viewer, `/athletes/${athlete.id}`);

  await pressControl(page, 'More options');
  await pressControl(page, 'Report');
  await pressControl(page, 'Harassment or hate', 'radio');
  await pressControl(page, 'Send report');

  await expect(findText(page, "We'll review your report.")).toBeVisible();
});

for (const [controlName, expectedText] of [
  ['Challenge', 'Gets your challenge straight away'],
  ['Invite to play', 'Competitive'],
  ['Head to head Your record against Rui', "You haven't played yet"],
] as const) {
  test(`"${controlName}" on a profile opens its screen`, async ({ openApp }) => {
    const [viewer, athlete] = [await createAthlete('Ana Reis'), await createAthlete('Rui Costa')];
    const page = await openApp(viewer, `/athletes/${athlete.id}`);

    await pressControl(page, controlName);

    await expect(findText(page, expectedText)).toBeVisible();
  });
}
