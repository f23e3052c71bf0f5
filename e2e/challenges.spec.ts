import type { Page } from '@playwright/test';
import { uploadRun } from './support/activities';
import { createAthlete, setServerClockOffset } from './support/api';
import { createChallenge, findDaytimeCityId, findViewerRow } from './support/challenges';
import { expect, fillField, findText, openLink, pressControl, test } from './support/fixtures';
import { playMatch } from './support/matches';
import { completeOnboarding, signUpOnScreen } from './support/onboarding';
import { recordRun } from './support/recording';

const DAY_MS = 24 * 3600_000;

const findEntry = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

function readSharedText(page: Page): Promise<string> {
  return page.evaluate(() => {
    const item = window.outdoGateways.share.items$.value.at(-1);
    return item?.type === 'text' ? item.message : '';
  });
}

test('a recorded run shows on the leaderboards of both participants', async ({ openApp }) => {
  const [ana, bruno] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Bruno Teles')]);
  const { id } = await createChallenge(ana, { title: 'Harbour week' });
  const anaPage = await openApp(ana, `/challenges/${id}`);
  const brunoPage = await openApp(bruno, '/compete/challenges');
  await pressControl(brunoPage, /Harbour week/);
  await pressControl(brunoPage, 'Join challenge');
  await expect(findViewerRow(brunoPage)).toContainText('Nothing counted yet');

  await recordRun(brunoPage, { distanceM: 3000, durationS: 900 });
  await expect(findText(brunoPage, '+3 km')).toBeVisible();
  await pressControl(brunoPage, 'Done');

  await expect(findEntry(brunoPage, '1st, You, 3.0 km')).toBeVisible();
  await expect(findEntry(anaPage, '1st, Bruno Teles, 3.0 km')).toBeVisible();
});

test('three athletes go from the invitation to the final result, and run it again', async ({ openApp }) => {
  test.slow();
  const [maya, rui] = await Promise.all([
    createAthlete('Maya Lopes', { cityId: findDaytimeCityId() }),
    createAthlete('Rui Quintela'),
  ]);
  const mayaPage = await openApp(maya);
  const ruiPage = await openApp(rui);

  await test.step('Maya creates a challenge in 3 taps, and invites Rui from the picker', async () => {
    await pressControl(mayaPage, 'Create');
    await pressControl(mayaPage, /^New challenge/);
    await pressControl(mayaPage, 'Create and invite');
    await fillField(mayaPage, 'Search athletes', 'quintela');
    await pressControl(mayaPage, 'Rui Quintela', 'checkbox');
    await pressControl(mayaPage, 'Share link');
    await pressControl(mayaPage, 'Invite 1 athlete');
    await expect(findText(mayaPage, 'Waiting for Rui to accept')).toBeVisible();
  });

  await test.step('Rui accepts in 2 taps', async () => {
    await pressControl(ruiPage, 'Compete', 'tab');
    await pressControl(ruiPage, 'Accept');
    await pressControl(ruiPage, /50 km in two weeks.*Your rank/i);
    await expect(ruiPage.getByTestId('head-to-head')).toContainText('Maya');
  });

  const saraPage = await test.step('Sara follows the link, signs up and lands on the challenge', async () => {
    const page = await openApp(null);
    const appUrl = page.url();
    await page.goto(/http\S+/.exec(await readSharedText(mayaPage))?.[0] ?? '');
    const appLink = await page.getByRole('link', { name: 'Open in Outdo' }).getAttribute('href');
    await page.goto(appUrl);
    await openLink(page, appLink?.replace('outdo:/', '') ?? '');
    await signUpOnScreen(page, 'Sara Melo');
    await completeOnboarding(page);
    await pressControl(page, 'Join challenge');
    await expect(findText(mayaPage, '3 runners')).toBeVisible();
    return page;
  });

  await test.step('Maya sees Sara overtake her', async () => {
    await uploadRun(maya, { distanceM: 400 });
    await expect(findViewerRow(mayaPage)).toContainText("You're in the lead");
    await recordRun(saraPage, { distanceM: 1000, durationS: 240 });
    await expect(findViewerRow(mayaPage)).toContainText(/m to pass Sara/);
    await pressControl(saraPage, 'Done');
  });

  await test.step('the standings turn provisional, then final', async () => {
    const [challenge] = (await maya.api.get('/challenges')).items;
    const remainingMs = Date.parse(challenge?.endsAt ?? '') - Date.now();
    await setServerClockOffset(remainingMs + 60_000);
    await saraPage.reload();
    await openLink(saraPage, `/challenges/${challenge?.id}`);
    await expect(findText(saraPage, 'Late uploads can still change the standings')).toBeVisible();
    await setServerClockOffset(remainingMs + DAY_MS + 60_000);
    await pressControl(saraPage, /You won See the result/);
    await pressControl(saraPage, 'Share image');
    await expect
      .poll(() => saraPage.evaluate(() => window.outdoGateways.share.items$.value))
      .toEqual([{ type: 'view' }]);
  });

  await test.step('Sara runs it again with the same people', async () => {
    // The form takes its dates from the phone's clock, which was not shifted.
    await setServerClockOffset(0);
    await pressControl(saraPage, 'Run it again');
    await pressControl(saraPage, 'Create and invite');
    await expect(findText(saraPage, 'Challenge sent')).toBeVisible();
    await openLink(ruiPage, '/compete/challenges');
    await expect(findText(ruiPage, 'Sara challenged you')).toBeVisible();
  });
});

test('one tap makes a private run count', async ({ openApp }) => {
  const ana = await createAthlete('Ana Reis');
  const { id } = await createChallenge(ana);
  await uploadRun(ana, { visibility: 'private' });
  const page = await openApp(ana, `/challenges/${id}`);
  await pressControl(page, 'My progress', 'tab');
  await expect(findText(page, "Private, so it doesn't count")).toBeVisible();

  await pressControl(page, 'Make public');

  await expect(findText(page, '+5.0 km')).toBeVisible();
});

test('a challenge sent from a profile counts a confirmed win', async ({ openApp }) => {
  const sports = [{ sport: 'tennis', level: 'intermediate' } as const];
  const [ana, tom] = await Promise.all([
    createAthlete('Ana Reis', { sports }),
    createAthlete('Tom Berg', { sports }),
  ]);
  const anaPage = await openApp(ana, `/athletes/${tom.id}`);
  await pressControl(anaPage, 'Challenge');
  await pressControl(anaPage, 'Send challenge');
  await expect(findText(anaPage, 'Waiting for Tom to accept')).toBeVisible();
  await pressControl(await openApp(tom, '/compete/challenges'), 'Accept');

  await playMatch(ana, tom);

  await expect(findText(anaPage, 'You lead by 1 win')).toBeVisible();
  await expect(findText(anaPage, 'vs Tom Berg')).toBeVisible();
});

test("a decline reaches the challenger's open screen", async ({ openApp }) => {
  const [ana, tom] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Tom Berg')]);
  const { id } = await createChallenge(ana, { access: 'invite', inviteeIds: [tom.id] });

  const anaPage = await openApp(ana, `/challenges/${id}`);
  await expect(findText(anaPage, 'Waiting for Tom to accept')).toBeVisible();
  const tomPage = await openApp(tom, '/compete/challenges');

  await pressControl(tomPage, 'Decline');
  await pressControl(tomPage, 'Yes, decline');

  await expect(findText(anaPage, "It's just you so far")).toBeVisible();
});
