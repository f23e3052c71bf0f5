import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';
import type { ApiSchemas } from '../../src/services/api.types';
import { createAthlete, type TestAthlete } from './api';
import { ROOT_DIRECTORY } from './environment';
import { pressControl } from './fixtures';

export const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.png');
export const VIDEO_PATH = path.join(ROOT_DIRECTORY, 'server/dev/demo-data/forest-trail.mp4');
export const LONG_VIDEO_PATH = path.join(ROOT_DIRECTORY, 'server/test/fixtures/video-61-s.mp4');

export async function createAuthorAndFollower() {
  const [author, follower] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  await follower.api.put('/users/{id}/follow', { path: { id: author.id } });
  return { author, follower };
}

export function createPost(author: TestAthlete, fields: Partial<ApiSchemas['NewPost']> = {}) {
  return author.api.post('/posts', {
    body: { text: 'Cold start, quick finish.', visibility: 'public', ...fields },
  });
}

/** Opens the composer from the feed. */
export async function openComposer(page: Page): Promise<void> {
  await pressControl(page, 'Create');
  await pressControl(page, /^New post/);
}

export async function addFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Add photos or videos');
  await (await chooser).setFiles(files);
}
