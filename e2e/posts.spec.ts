import { uploadRun } from './support/activities';
import { API_URL } from './support/environment';
import { expect, fillField, findText, openLink, pressControl, test } from './support/fixtures';
import { playMatch } from './support/matches';
import {
  addFiles,
  createAuthorAndFollower,
  createPost,
  LONG_VIDEO_PATH,
  openComposer,
  PHOTO_PATH,
  VIDEO_PATH,
} from './support/posts';

test('a follower sees a posted photo and plays a posted video', async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  const authorPage = await openApp(author);
  await openComposer(authorPage);
  await fillField(authorPage, 'Post text', 'Golden hour');
  await addFiles(authorPage, [PHOTO_PATH, VIDEO_PATH]);
  await pressControl(authorPage, 'Post');
  await expect(authorPage.getByTestId('post-card')).toContainText('Golden hour');

  const page = await openApp(follower);
  await pressControl(page, 'Photo 1 of 2');
  const viewer = page.getByRole('dialog');
  await expect(viewer.getByAltText('Photo 1 of 2').last()).toHaveJSProperty('naturalWidth', 1024);
  await pressControl(viewer, 'Next');

  await expect
    .poll(() => viewer.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test("a like and a comment reach the post's author", async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  await createPost(author);
  const page = await openApp(follower);

  await pressControl(page, 'Like, 0 likes');
  await pressControl(page, '0 comments');
  await fillField(page, 'Comment', 'Strong finish');
  await pressControl(page, 'Send comment');
  await expect(page.getByRole('button', { name: '1 comment' })).toBeVisible();

  const authorPage = await openApp(author);
  await pressControl(authorPage, /^Notifications/);
  await pressControl(authorPage, /Rui Costa commented on your post/);
  await expect(findText(authorPage, 'Strong finish')).toBeVisible();
  await expect(authorPage.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();
});

test("a posted run leaves the follower's feed when it becomes private", async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  const { id } = await uploadRun(author, { title: 'River loop' });
  const authorPage = await openApp(author);
  await openComposer(authorPage);
  await pressControl(authorPage, 'Attach an activity');
  await pressControl(authorPage, /River loop/);
  await pressControl(authorPage, 'Post');
  await expect(findText(authorPage, 'Posted')).toBeVisible();
  await expect((await openApp(follower)).getByTestId('post-card')).toContainText('5.00 km');

  await author.api.patch('/activities/{id}', { path: { id }, body: { visibility: 'private' } });

  await expect(findText(await openApp(follower), 'Follow athletes to see posts')).toBeVisible();
});

test('a posted result shows its winner to a follower', async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  await playMatch(author, follower);
  const authorPage = await openApp(author);

  await openComposer(authorPage);
  await pressControl(authorPage, 'Attach a result');
  await pressControl(authorPage, /Rui Costa/);
  await pressControl(authorPage, 'Post');
  await expect(findText(authorPage, 'Posted')).toBeVisible();

  await expect((await openApp(follower)).getByRole('group', { name: /Ana Reis, Winner/ })).toBeVisible();
});

test('a challenge takes 3 taps from the feed', async ({ openApp }) => {
  const { author } = await createAuthorAndFollower();
  const page = await openApp(author);

  await pressControl(page, 'Create');
  await pressControl(page, /^New challenge/);
  await pressControl(page, 'Create and invite');

  await expect
    .poll(async () => (await author.api.get('/challenges', { query: { scope: 'mine' } })).items)
    .toHaveLength(1);
});

test('a failed upload is retried 3 times, and succeeds on Retry', async ({ openApp }) => {
  const page = await openApp((await createAuthorAndFollower()).author);
  let attemptCount = 0;
  await page.route(`${API_URL}/media`, (route) => (++attemptCount <= 4 ? route.abort() : route.continue()));
  await openComposer(page);

  await addFiles(page, PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(attemptCount).toBe(4);
  await pressControl(page, 'Retry');

  await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeEnabled();
});

test('a draft with a photo survives a restart', async ({ openApp }) => {
  const page = await openApp((await createAuthorAndFollower()).author);
  await openComposer(page);
  await fillField(page, 'Post text', 'Golden hour');
  await addFiles(page, PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeEnabled();

  await page.reload();
  await openComposer(page);
  await pressControl(page, 'Post');

  await expect(page.getByTestId('post-card')).toContainText('Golden hour');
  await expect(page.getByRole('button', { name: 'Photo', exact: true })).toBeVisible();
});

test('each refused file gets its own message', async ({ openApp }) => {
  const page = await openApp((await createAuthorAndFollower()).author);
  await openComposer(page);

  await addFiles(page, LONG_VIDEO_PATH);
  await addFiles(page, [
    { name: 'large.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(21 * 1024 * 1024) },
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Training plan') },
  ]);

  await expect(findText(page, 'Video 1 of 3: That video is over 60 seconds')).toBeVisible();
  await expect(findText(page, 'Photo 2 of 3: That photo is over 20 MB')).toBeVisible();
  await expect(findText(page, "Photo 3 of 3: That file isn't a photo or video")).toBeVisible();
});

test('a follower reports a post', async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  await createPost(author);
  const page = await openApp(follower);

  await pressControl(page, 'Post options');
  await pressControl(page, 'Report post');
  await pressControl(page, 'Spam or a scam', 'radio');
  await pressControl(page, 'Send report');

  await expect(findText(page, "We'll review your report")).toBeVisible();
});

test('a deleted post is unavailable through its link', async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  const { id } = await createPost(author);
  const authorPage = await openApp(author, `/posts/${id}`);
  await expect(findText(authorPage, 'No comments yet')).toBeVisible();

  await pressControl(authorPage, 'Post options');
  await pressControl(authorPage, 'Delete post');
  await pressControl(authorPage, 'Delete');
  await expect(findText(authorPage, 'Follow athletes to see posts')).toBeVisible();

  const page = await openApp(follower);
  await openLink(page, `/posts/${id}`);
  await expect(findText(page, 'Not available')).toBeVisible();
});

test('scrolling loads the posts past the first 20', async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  for (let number = 1; number <= 25; number++)
    await createPost(author, { text: `Session number ${number}.` });
  const page = await openApp(follower);
  await findText(page, 'Session number 25.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(findText(page, 'Session number 1.')).toBeVisible({ timeout: 300 });
  }).toPass();
});
