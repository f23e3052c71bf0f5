import type { Page } from '@playwright/test';
import type { ApiSchemas } from '../../src/services/api.types';
import { uploadRun } from '../support/activities';
import { CITY_IDS, createAthlete, signInAthlete, type TestAthlete } from '../support/api';
import { createChallenge } from '../support/challenges';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, openLink, pressControl, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maria da Conceição Albuquerque de Vasconcelos Lima';
const LONG_TITLE = 'The very long winter kilometre marathon of the Tuesday and Thursday running club';

const capture = (page: Page, name: string) => captureScreen(page, `challenges/${name}`);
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

async function scrollTo(page: Page, text: string): Promise<void> {
  await findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('challenge lists', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/compete/challenges');
  await expect(findText(page, 'Rui challenged you')).toBeVisible();
  await capture(page, 'home');
  await scrollTo(page, 'Open to join');
  await capture(page, 'home-open');

  await pressControl(page, 'Browse open challenges');
  await capture(page, 'search');
  await pressControl(page, 'Filters');
  await pressControl(page, 'Boxing', 'checkbox');
  await capture(page, 'search-filters');
  await pressControl(page, 'Show challenges');
  await expect(findText(page, 'No challenge matches')).toBeVisible();
  await capture(page, 'search-empty');
  await pressControl(page, 'Join with a code');
  await fillField(page, 'Code or link', 'K7M2-9XQ4');
  await pressControl(page, 'Find the challenge');
  await expect(findText(page, 'No challenge has this code')).toBeVisible();
  await capture(page, 'code-unknown');

  await openLink(page, '/compete/challenges');
  await pressControl(page, 'See all');
  await capture(page, 'list-active');
  await pressControl(page, 'Finished', 'tab');
  await capture(page, 'list-finished');
});

test('challenge form', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/compete/challenges');
  await pressControl(page, 'New challenge');
  await capture(page, 'form');
  await pressControl(page, 'Best time', 'radio');
  await fillField(page, 'Race distance', '1,000');
  await pressControl(page, 'Dates', 'checkbox');
  await scrollTo(page, 'How to win');
  await capture(page, 'form-ambiguous-distance');
  await pressControl(page, 'Tennis', 'checkbox');
  await capture(page, 'form-wins');
});

test('an active challenge', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, `/challenges/${await findChallengeId(maya, 'Lisbon 100K')}`);
  await expect(page.getByTestId('viewer-row')).toBeVisible();
  await capture(page, 'leaderboard');
  await pressControl(page, 'Around me', 'checkbox');
  await capture(page, 'leaderboard-around-me');
  await pressControl(page, 'My progress', 'tab');
  await capture(page, 'progress');
  await scrollTo(page, 'What counted');
  await capture(page, 'progress-sources');
  await pressControl(page, 'About', 'tab');
  await capture(page, 'about');

  await openLink(page, `/challenges/${await findChallengeId(maya, 'First to 10')}`);
  await pressControl(page, 'My progress', 'tab');
  await capture(page, 'progress-wins');
  await openLink(page, `/challenges/${await findChallengeId(maya, 'Distance duel')}`);
  await expect(page.getByTestId('head-to-head')).toBeVisible();
  await capture(page, 'head-to-head');
  await pressControl(page, 'More');
  await pressControl(page, 'Edit');
  await capture(page, 'form-edit-started');

  await openLink(page, `/athletes/${(await signInAthlete('sara@outdo.test')).id}`);
  await pressControl(page, 'Challenge');
  await capture(page, 'form-opponent');
});

test('a challenge before joining, before its start and after its end', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, `/challenges/${await findChallengeId(maya, 'Riverside', 'open')}`);
  await expect(findText(page, 'Join now and you start with')).toBeVisible();
  await capture(page, 'before-joining');
  await openLink(page, `/challenges/${await findChallengeId(maya, 'Fastest 5 km in')}`);
  await expect(findText(page, 'The fastest 5 km wins')).toBeVisible();
  await capture(page, 'invitation');

  await openLink(page, `/challenges/${await findChallengeId(maya, 'Long weekend')}`);
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(page, 'upcoming');
  await pressControl(page, 'More');
  await capture(page, 'menu');
  await pressControl(page, /^Who's in/);
  await pressControl(page, /^No answer/, 'tab');
  await capture(page, 'members-invited');
  await pressControl(page, 'Invite athletes');
  await pressControl(page, 'Rui Costa', 'checkbox');
  await capture(page, 'invite');

  await openLink(page, `/challenges/${await findChallengeId(maya, 'Fastest 5K')}`);
  await expect(findText(page, "Time's up")).toBeVisible();
  await capture(page, 'provisional');
  await pressControl(page, 'My progress', 'tab');
  await capture(page, 'progress-best-time');

  await openLink(page, `/challenges/${await findChallengeId(maya, 'Sunrise')}`);
  await expect(findText(page, 'See the result')).toBeVisible();
  await capture(page, 'final');
  await pressControl(page, /See the result/);
  await capture(page, 'result');
  await pressControl(page, 'Run it again');
  await capture(page, 'form-repeat');
});

test('leaderboards of 0, 1 and 2 entries, with ties and long names', async ({ openApp }) => {
  const owner = await createVisitor('Kari Jónsson');
  const rival = await createVisitor(LONG_NAME);
  await uploadRun(owner, { distanceM: 8000 });
  const page = await openApp(owner, '/compete/challenges');
  await expect(findText(page, 'Start your first challenge')).toBeVisible();
  await capture(page, 'home-empty');

  const { id } = await createChallenge(owner, { title: LONG_TITLE });
  const path = { id };
  await owner.api.post('/challenges/{id}/leave', { path });
  await openLink(page, `/challenges/${id}`);
  await pressControl(page, 'Leaderboard', 'tab');
  await expect(findText(page, 'Nobody is in yet')).toBeVisible();
  await capture(page, 'leaderboard-0');

  await pressControl(page, 'Join challenge');
  await expect(findText(page, "You're in the lead")).toBeVisible();
  await capture(page, 'leaderboard-1');

  await uploadRun(rival, { distanceM: 9000 });
  await rival.api.post('/challenges/{id}/join', { path, body: {} });
  await expect(findText(page, '1 km to pass Maria')).toBeVisible();
  await capture(page, 'leaderboard-2');

  for (const name of ['佐藤 健二郎', 'عبد الرحمن بن محمد 🏃']) {
    const athlete = await createVisitor(name);
    await uploadRun(athlete, { distanceM: 8000 });
    await athlete.api.post('/challenges/{id}/join', { path, body: {} });
  }
  await expect(findText(page, '4 runners')).toBeVisible();
  await capture(page, 'leaderboard-ties');

  await openLink(page, `/activities/${(await uploadRun(owner, { distanceM: 1500 })).id}`);
  await scrollTo(page, 'Your challenges');
  await capture(page, 'activity-impact');
  await pressControl(page, 'Back');
  await owner.api.delete('/challenges/{id}', { path });
  await expect(findText(page, 'Not available')).toBeVisible();
  await capture(page, 'cancelled');

  const pending = await createChallenge(owner, {
    title: 'Kari vs Maria',
    access: 'invite',
    inviteeIds: [rival.id],
  });
  await openLink(page, `/challenges/${pending.id}`);
  await expect(findText(page, 'Waiting for Maria')).toBeVisible();
  await capture(page, 'head-to-head-waiting');
  await page.goto(pending.inviteUrl ?? '');
  await capture(page, 'invite-page');
});

// The pages are generated here, because 200 more accounts would appear on every other screenshot.
test('a leaderboard of 200 entries', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const challengeId = await findChallengeId(maya, 'Lisbon 100K');
  const { items: athletes } = await maya.api.get('/users');
  const entries = Array.from({ length: 200 }, (_, index) => ({
    rank: index + 1,
    value: 310_000 - index * 1500,
    user: {
      id: `athlete-${index}`,
      displayName: athletes[index % athletes.length]?.displayName ?? '',
      avatarUrl: null,
    },
    sourceCount: 22 - Math.floor(index / 10),
    winCount: 0,
    rankChange: (index % 5) - 2,
  }));
  const page = await openApp(maya);
  await page.route(`${API_URL}/challenges/${challengeId}/leaderboard*`, async (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const [rival, own] = entries.slice(197);
    const json: ApiSchemas['LeaderboardPage'] = {
      items: entries.slice(offset, offset + 20),
      nextCursor: offset < 180 ? String(offset + 20) : null,
      viewerEntry:
        own && rival ? { ...own, user: maya.session.user, nextRank: { ...rival, gap: 1500 } } : null,
      entryCount: entries.length,
      topic: `challenge:${challengeId}`,
    };
    await route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
  });
  await openLink(page, `/challenges/${challengeId}`);
  await page.getByTestId('podium').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /^200th/ })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  await capture(page, 'leaderboard-200');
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
  await capture(page, 'error');
});
