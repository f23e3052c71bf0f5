import type { Page } from '@playwright/test';
import { signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, openLink, test } from '../support/fixtures';

const CPU_SLOWDOWN = 4;
const NETWORK_LATENCY_MS = 50;
const IDLE_DELAY_MS = 1500;
const SAMPLE_COUNT = 3;

interface ScreenTiming {
  durationMs: number;
  hasShownSkeleton: boolean;
  requestCount: number;
}

type VisitTimings = Record<'first' | 'second', ScreenTiming>;

/** Runs in the page. Opens the path, and waits for the first frame of its screen without a skeleton. */
async function timeScreenInPage({ path, apiUrl }: { path: string; apiUrl: string }): Promise<ScreenTiming> {
  const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  const hasSkeleton = () =>
    [...document.querySelectorAll('[aria-label="Loading"]')].some((element) => element.checkVisibility());
  const previousText = document.body.innerText;
  performance.clearResourceTimings();
  const startMs = performance.now();
  window.outdoGateways.links.openLink(path);

  let hasShownSkeleton = false;
  do {
    await waitForFrame();
    hasShownSkeleton ||= hasSkeleton();
  } while (hasSkeleton() || document.body.innerText === previousText);
  const requestCount = performance
    .getEntriesByType('resource')
    .filter(({ name }) => name.startsWith(apiUrl)).length;
  return { durationMs: Math.round(performance.now() - startMs), hasShownSkeleton, requestCount };
}

/** Times the path from the Feed, once the page is idle. */
async function timeScreen(page: Page, path: string): Promise<ScreenTiming> {
  await openLink(page, '/feed');
  await page.waitForTimeout(IDLE_DELAY_MS);
  return page.evaluate(timeScreenInPage, { path, apiUrl: API_URL });
}

/** Visits the path twice in a newly opened app, and closes the page. */
async function timeVisits(page: Page, path: string): Promise<VisitTimings> {
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: NETWORK_LATENCY_MS,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });

  const first = await timeScreen(page, path);
  await page.waitForTimeout(IDLE_DELAY_MS);
  const second = await timeScreen(page, path);
  await page.close();
  return { first, second };
}

function calculateMedian(values: number[]): number | undefined {
  return values.sort((left, right) => left - right)[Math.floor(values.length / 2)];
}

test('the main screens draw from the cache on a second visit', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const challenges = await maya.api.get('/challenges', { query: { scope: 'mine' } });
  const activities = await maya.api.get('/users/{id}/activities', { path: { id: maya.id } });
  const [largestChallenge] = challenges.items.sort(
    (left, right) => right.participantCount - left.participantCount,
  );
  const paths = {
    Challenges: '/compete/challenges',
    'Challenge leaderboard': `/challenges/${largestChallenge?.id}`,
    Opponents: '/compete/opponents',
    Matches: '/compete/matches',
    Rankings: '/compete/rankings',
    Athletes: '/discover/athletes',
    Routes: '/discover/routes',
    Venues: '/discover/venues',
    Profile: '/profile',
    Activity: `/activities/${activities.items[0]?.id}`,
    Notifications: '/notifications',
  };

  console.log('| Screen | First visit ms | Requests | Second visit ms |\n|---|---|---|---|');
  for (const [name, path] of Object.entries(paths)) {
    const samples: VisitTimings[] = [];
    for (let index = 0; index < SAMPLE_COUNT; index++)
      samples.push(await timeVisits(await openApp(maya), path));

    const columns = [
      samples.map(({ first }) => first.durationMs),
      samples.map(({ first }) => first.requestCount),
      samples.map(({ second }) => second.durationMs),
    ];
    console.log(`| ${[name, ...columns.map(calculateMedian)].join(' | ')} |`);
    const hasShownSkeleton = samples.some(({ second }) => second.hasShownSkeleton);
    expect.soft(hasShownSkeleton, `skeleton on the second visit to ${name}`).toBe(false);
  }
});
