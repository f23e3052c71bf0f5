import type { Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demoAccounts';
import { uploadRun } from '../support/activities';
import { CITY_IDS, createAthlete, signInAthlete, type TestAthlete } from '../support/api';
import { createChallenge } from '../support/challenges';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, openLink, pressControl, scrollToText, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maria da Conceição Albuquerque de Vasconcelos Lima';
const LONG_TITLE = 'The very long winter kilometre marathon of the Tuesday and Thursday running club';

const captureChallengeScreen = (page: Page, name: string) => captureScreen(page, `challenges/${name}`);
const createVisitor = (name: string) => createAthlete(name, { cityId: CITY_IDS.reykjavik });

async function findChallengeId(
  athlete: TestAthlete,
  title: string,
  scope: 'mine' | 'open' = 'mine',
): Promise<string> {
  const { items } = await athlete.api.get('/challenges', { query: { scope, query: title } });
  if (!items[0]) throw new Error(`the demo data has no challenge titled ${title}`);
  return items[0].id;
}

test('challenge lists', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/compete/challenges');
  await expect(findText(page, 'Rui challenged you')).toBeVisible();
  await captureChallengeScreen(page, 'home');
  await scrollToText(page, 'Open to join', 'start');
  await captureChallengeScreen(page, 'home-open');

  await pressControl(page, 'Browse open challenges');
  await captureChallengeScreen(page, 'search');
  await pressControl(page, 'Filters');
  await pressControl(page, 'Boxing', 'checkbox');
  await captureChallengeScreen(page, 'search-filters');
  await pressControl(page, 'Show challenges');
  await expect(findText(page, 'No challenge matches')).toBeVisible();
  await captureChallengeScreen(page, 'search-empty');
  await pressControl(page, 'Join with a code');
  await fillField(page, 'Code or link', 'K7M2-9XQ4');
  await pressControl(page, 'Find the challenge');
  await expect(findText(page, 'No challenge has this code')).toBeVisible();
  await captureChallengeScreen(page, 'code-unknown');

  await openLink(page, '/compete/challenges');
  await pressControl(page, 'See all');
  await captureChallengeScreen(page, 'list-active');
  await pressControl(page, 'Finished', 'tab');
  await captureChallengeScreen(page, 'list-finished');
});

test('challenge form', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/compete/challenges');
  await pressControl(page, 'New challenge');
  await captureChallengeScreen(page, 'form');
  await pressControl(page, 'Best time', 'radio');
  await fillField(page, 'Race distance', '1,000');
  await pressControl(page, 'Dates', 'checkbox');
  await scrollToText(page, 'How to win', 'start');
  await captureChallengeScreen(page, 'form-ambiguous-distance');
  await pressControl(page, 'Tennis', 'checkbox');
  await captureChallengeScreen(page, 'form-wins');
  await pressControl(page, /^Time zone/);
  await fillField(page, 'Search cities', 'new y');
  await findText(page, 'New York City').waitFor();
  await captureChallengeScreen(page, 'form-time-zone');
});

test('an active challenge', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, `/challenges/${await findChallengeId(maya, 'Lisbon 100K')}`);
  await expect(page.getByTestId('viewer-row')).toBeVisible();
  await captureChallengeScreen(page, 'leaderboard');
  await pressControl(page, 'Around me', 'checkbox');
  await captureChallengeScreen(page, 'leaderboard-around-me');
  await pressControl(page, 'My progress', 'tab');
  await captureChallengeScreen(page, 'progress');
  await scrollToText(page, 'What counted', 'start');
  await captureChallengeScreen(page, 'progress-sources');
  await pressControl(page, 'About', 'tab');
  await captureChallengeScreen(page, 'about');

  await openLink(page, `/challenges/${await findChallengeId(maya, 'First to 10')}`);
  await pressControl(page, 'My progress', 'tab');
  await captureChallengeScreen(page, 'progress-wins');
  await openLink(page, `/challenges/${await findChallengeId(maya, 'Distance duel')}`);
  await expect(page.getByTestId('head-to-head')).toBeVisible();
  await captureChallengeScreen(page, 'head-to-head');
  await pressControl(page, 'More');
  await pressControl(page, 'Edit');
  await captureChallengeScreen(page, 'form-edit-started');

  await openLink(page, `/athletes/${(await signInAthlete('sara@outdo.test')).id}`);
  await pressControl(page, 'Challenge');
  await captureChallengeScreen(page, 'form-opponent');
});

test('a challenge before joining, before its start and after its end', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, `/challenges/${await findChallengeId(maya, 'Riverside', 'open')}`);
  await expect(findText(page, 'Join now and you start with')).toBeVisible();
  await captureChallengeScreen(page, 'before-joining');
  await openLink(page, `/challenges/${await findChallengeId(maya, 'Fastest 5 km in')}`);
  await expect(findText(page, 'The fastest 5 km wins')).toBeVisible();
  await captureChallengeScreen(page, 'invitation');

  await openLink(page, `/challenges/${await findChallengeId(maya, 'Long weekend')}`);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureChallengeScreen(page, 'upcoming');
  await pressControl(page, 'More');
  await captureChallengeScreen(page, 'menu');
  await pressControl(page, /^Who's in/);
  await pressControl(page, /^No answer/, 'tab');
  await captureChallengeScreen(page, 'members-invited');
  await pressControl(page, 'Invite athletes');
  await pressControl(page, 'Rui Costa', 'checkbox');
  await captureChallengeScreen(page, 'invite');

  await openLink(page, `/challenges/${await findChallengeId(maya, 'Fastest 5K')}`);
  await expect(findText(page, "Time's up")).toBeVisible();
  await captureChallengeScreen(page, 'provisional');
  await pressControl(page, 'My progress', 'tab');
  await captureChallengeScreen(page, 'progress-best-time');

  await openLink(page, `/challenges/${await findChallengeId(maya, 'Sunrise')}`);
  await expect(findText(page, 'See the result')).toBeVisible();
  await captureChallengeScreen(page, 'final');
  await pressControl(page, /See the result/);
  await captureChallengeScreen(page, 'result');
  await pressControl(page, 'Run it again');
  await captureChallengeScreen(page, 'form-repeat');
});

test('leaderboards of 0, 1 and 2 entries, with ties and long names', async ({ openApp }) => {
  const owner = await createVisitor('Kari Jónsson');
  const rival = await createVisitor(LONG_NAME);
  await uploadRun(owner, { distanceM: 8000 });
  const page = await openApp(owner, '/compete/challenges');
  await expect(findText(page, 'Start your first challenge')).toBeVisible();
  await captureChallengeScreen(page, 'home-empty');

  const { id } = await createChallenge(owner, { title: LONG_TITLE });
  const path = { id };
  await owner.api.post('/challenges/{id}/leave', { path });
  await openLink(page, `/challenges/${id}`);
  await pressControl(page, 'Leaderboard', 'tab');
  await expect(findText(page, 'Nobody is in yet')).toBeVisible();
  await captureChallengeScreen(page, 'leaderboard-0');

  await pressControl(page, 'Join challenge');
  await expect(findText(page, "You're in the lead")).toBeVisible();
  await captureChallengeScreen(page, 'leaderboard-1');

  await uploadRun(rival, { distanceM: 9000 });
  await rival.api.post('/challenges/{id}/join', { path, body: {} });
  await expect(findText(page, '1 km to pass Maria')).toBeVisible();
  await captureChallengeScreen(page, 'leaderboard-2');

  for (const name of ['佐藤 健二郎', 'عبد الرحمن بن محمد 🏃']) {
    const athlete = await createVisitor(name);
    await uploadRun(athlete, { distanceM: 8000 });
    await athlete.api.post('/challenges/{id}/join', { path, body: {} });
  }
  await expect(findText(page, '4 runners')).toBeVisible();
  await captureChallengeScreen(page, 'leaderboard-ties');

  await openLink(page, `/activities/${(await uploadRun(owner, { distanceM: 1500 })).id}`);
  await scrollToText(page, 'Your challenges', 'start');
  await captureChallengeScreen(page, 'activity-impact');
  await pressControl(page, 'Back');
  await owner.api.delete('/challenges/{id}', { path });
  await expect(findText(page, 'Not available')).toBeVisible();
  await captureChallengeScreen(page, 'cancelled');

  const pending = await createChallenge(owner, {
    title: 'Kari vs Maria',
    access: 'invite',
    inviteeIds: [rival.id],
  });
  await openLink(page, `/challenges/${pending.id}`);
  await expect(findText(page, 'Waiting for Maria')).toBeVisible();
  await captureChallengeScreen(page, 'head-to-head-waiting');
  await page.goto(pending.inviteUrl ?? '');
  await captureChallengeScreen(page, 'invite-page');
});

test('a leaderboard of 200 entries', async ({ openApp }) => {
  const { items: demoAthletes } = await (await signInAthlete('maya@outdo.test')).api.get('/users');
  const nameParts = demoAthletes.map(({ displayName }) => displayName.split(' '));
  const getName = (index: number) => {
    const lastNameIndex = (index + Math.floor(index / nameParts.length) + 1) % nameParts.length;
    return `${nameParts[index % nameParts.length]?.[0]} ${nameParts[lastNameIndex]?.[1]}`;
  };
  const viewer = await createVisitor('Kari Jónsson');
  const rivals = await Promise.all(Array.from({ length: 199 }, (_, index) => createVisitor(getName(index))));
  try {
    await uploadRun(viewer, { distanceM: 2150, intervalS: 60 });
    await Promise.all(
      rivals.map((rival, index) => uploadRun(rival, { distanceM: 2000 + index * 100, intervalS: 60 })),
    );
    const { id } = await createChallenge(viewer, { title: 'City week', access: 'invite' }, rivals);
    const page = await openApp(viewer, `/challenges/${id}`);
    await page.getByTestId('podium').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByRole('button', { name: /^200th/ })).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [100], timeout: 60_000 });
    await captureChallengeScreen(page, 'leaderboard-200');
  } finally {
    // The accounts would otherwise appear in the searches of later screenshots.
    await Promise.all(rivals.map(({ api }) => api.delete('/me', { body: { password: DEMO_PASSWORD } })));
  }
});

test('a challenge while loading and without a connection', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya);
  const challengeId = await findChallengeId(maya, 'Lisbon 100K');
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/challenges/${challengeId}`, (route) => failure.then(() => route.abort()));
  await openLink(page, `/challenges/${challengeId}`);
  await captureScreen(page, 'challenges/loading', { isLoading: true });
  failRequests();
  await expect(findText(page, "Can't connect")).toBeVisible();
  await captureChallengeScreen(page, 'error');
});
