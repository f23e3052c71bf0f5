import type { Page } from '@playwright/test';
import { type DemoScene, drawDemoPhoto } from '../../server/dev/demo-data/demo-photos';
import { uploadRun } from '../support/activities';
import { createAthlete, signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, openLink, pressControl, test } from '../support/fixtures';
import { addFiles, createPost, LONG_VIDEO_PATH, openComposer, VIDEO_PATH } from '../support/posts';
import { captureScreen } from './captureScreen';

async function scrollToPost(page: Page, text: string): Promise<void> {
  const card = page.getByTestId('post-card').filter({ hasText: text });
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(card).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await card.evaluate((element) => element.scrollIntoView());
}

async function addDemoPhotos(page: Page, scenes: DemoScene[]): Promise<void> {
  const createFile = async (scene: DemoScene) => ({
    name: `${scene}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await drawDemoPhoto(scene),
  });
  await addFiles(page, await Promise.all(scenes.map(createFile)));
}

test('feed and media viewer', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'));
  await expect(findText(page, 'Cold start')).toBeVisible();
  await captureScreen(page, 'posts/feed');
  await pressControl(page, 'Create');
  await captureScreen(page, 'posts/feed-create-menu');
  await pressControl(page, 'Close');

  await scrollToPost(page, 'Noah Kim');
  await captureScreen(page, 'posts/feed-result');
  await scrollToPost(page, 'Four sports');
  await captureScreen(page, 'posts/feed-photos');
  await pressControl(page, 'Photo 2 of 4');
  await captureScreen(page, 'posts/viewer-photo');
  await pressControl(page, 'Close');

  await scrollToPost(page, 'Who is joining');
  await captureScreen(page, 'posts/feed-challenge');
  await scrollToPost(page, 'golden hour');
  await captureScreen(page, 'posts/feed-video');
  await pressControl(page, 'Video');
  await captureScreen(page, 'posts/viewer-video');
});

test('post, comments and report', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'));
  await pressControl(page, '5 comments');
  await expect(findText(page, 'Two coffees')).toBeVisible();
  await captureScreen(page, 'posts/detail');
  await page.getByRole('button', { name: 'Post options' }).click();
  await captureScreen(page, 'posts/post-menu');
  await pressControl(page, 'Report post');
  await pressControl(page, 'Cheating or a fake result', 'radio');
  await captureScreen(page, 'posts/report');
});

test('feed and post states', async ({ openApp }) => {
  const athlete = await createAthlete('Maximiliana Alexandrina de Vasconcelos Albuquerque');
  const page = await openApp(athlete);
  await expect(findText(page, 'Follow athletes to see posts')).toBeVisible();
  await captureScreen(page, 'posts/feed-empty');

  const shortRun = await uploadRun(athlete, { distanceM: 400 });
  await expect(findText(page, 'Badge unlocked')).toBeVisible();
  const post = await createPost(athlete, { activityId: shortRun.id, visibility: 'followers' });
  await openLink(page, `/posts/${post.id}`);
  await expect(findText(page, 'No comments yet')).toBeVisible();
  await expect(findText(page, 'Badge unlocked')).toBeHidden();
  await captureScreen(page, 'posts/detail-no-comments');
  await pressControl(page, 'Post options');
  await pressControl(page, 'Delete post');
  await captureScreen(page, 'posts/delete-confirmation');
  await pressControl(page, 'Delete');
  await expect(findText(page, 'Post deleted')).toBeVisible();
  await openLink(page, `/posts/${post.id}`);
  await expect(findText(page, 'Not available')).toBeVisible();
  await captureScreen(page, 'posts/detail-unavailable');

  await page.route(`${API_URL}/feed*`, () => undefined);
  await page.evaluate(
    (userId) => addEventListener('pagehide', () => localStorage.removeItem(`query-cache.${userId}`)),
    athlete.id,
  );
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'posts/feed-loading', { isLoading: true });
  await page.route(`${API_URL}/feed*`, (route) => route.abort());
  await page.reload();
  await expect(findText(page, "Can't connect")).toBeVisible();
  await captureScreen(page, 'posts/feed-error');
});

test('composer', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'));
  await openComposer(page);
  await captureScreen(page, 'posts/composer-empty');
  await fillField(page, 'Post text', 'Held the pace all the way along the river.');
  await pressControl(page, /^Visibility/);
  await captureScreen(page, 'posts/composer-visibility');
  await pressControl(page, /Followers/, 'radio');

  await pressControl(page, 'Attach a result');
  await captureScreen(page, 'posts/attach-result');
  await pressControl(page, 'Back');
  await pressControl(page, 'Attach a challenge');
  await captureScreen(page, 'posts/attach-challenge');
  await pressControl(page, 'Back');
  await pressControl(page, 'Attach an activity');
  await captureScreen(page, 'posts/attach-activity');
  await page
    .getByRole('button', { name: /River loop/ })
    .first()
    .click();

  await addDemoPhotos(page, ['bridge', 'hills']);
  await addFiles(page, VIDEO_PATH);
  await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeEnabled();
  await captureScreen(page, 'posts/composer-ready');
});

test('composer upload states', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));
  await openComposer(page);
  await pressControl(page, 'Attach an activity');
  await captureScreen(page, 'posts/attach-empty');
  await pressControl(page, 'Back to your post');

  await addFiles(page, LONG_VIDEO_PATH);
  await expect(findText(page, 'over 60 seconds')).toBeVisible();
  await page.route(`${API_URL}/media`, (route) => route.abort());
  await addDemoPhotos(page, ['track', 'clayCourt']);
  await expect(findText(page, "The upload didn't finish")).toBeVisible();
  await captureScreen(page, 'posts/composer-failed');

  await page.route(`${API_URL}/media`, () => undefined);
  await pressControl(page, 'Remove Video 1 of 3');
  await pressControl(page, 'Retry');
  await captureScreen(page, 'posts/composer-uploading');
});
