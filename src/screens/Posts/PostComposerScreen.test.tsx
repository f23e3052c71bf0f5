import { screen } from '@testing-library/react-native';
import { buildActivity, buildActivitySummary } from '../../../test/builders/activities';
import { buildLocalMedia, buildMedia } from '../../../test/builders/media';
import { buildPost } from '../../../test/builders/posts';
import { buildPage } from '../../../test/builders/users';
import {
  createSignedInDevice,
  fillField,
  pressControl,
  renderScreen,
  type TestDevice,
} from '../../../test/renderApp';
import type { LocalMedia } from '../../gateways/media.gateways';
import type { RootRoutes } from '../../routes';
import { ApiError } from '../../services/ApiError';

async function renderComposer(params?: RootRoutes['PostComposer']) {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/feed', () => buildPage([]))
    .handle('post', '/media', () => buildMedia())
    .handle('post', '/posts', () => buildPost())
    .handle('get', '/activities/{id}', () => buildActivity({ visibility: 'followers' }))
    .handle('get', '/users/{id}/activities', () => buildPage([buildActivitySummary()]));
  await renderScreen(device, 'PostComposer', params);
  return device;
}

async function pickFiles({ gateways }: TestDevice, files: LocalMedia[]): Promise<void> {
  gateways.mediaPicker.nextSelection = files;
  await pressControl('Add photos or videos');
}

async function publishPost({ server }: TestDevice) {
  await pressControl('Post');
  await screen.findByText('Posted');
  return server.listRequests('post', '/posts').at(-1)?.body;
}

function createRejectingHandler(status: number, code: string) {
  return () => Promise.reject(new ApiError(status, code, code));
}

describe('posting', () => {
  it('says what is missing while the draft is empty', async () => {
    await renderComposer();

    expect(await screen.findByRole('button', { name: 'Write or add something to post' })).toBeDisabled();
  });

  it('sends the text, the upload and the chosen visibility', async () => {
    const device = await renderComposer();

    await fillField('Post text', 'Rest day');
    await pickFiles(device, [buildLocalMedia()]);
    await pressControl('Visibility: Public');
    await pressControl(/Followers/, 'radio');

    expect(await publishPost(device)).toMatchObject({
      text: 'Rest day',
      mediaIds: ['media-1'],
      visibility: 'followers',
    });
  });

  it('attaches an activity from the picker', async () => {
    const device = await renderComposer();

    await pressControl('Attach an activity');
    await pressControl(/River loop/);

    expect(await publishPost(device)).toMatchObject({ activityId: 'activity-1' });
  });

  it("narrows the visibility to the route's activity", async () => {
    await renderComposer({ activityId: 'activity-1' });

    expect(await screen.findByRole('button', { name: 'Visibility: Followers' })).toBeOnTheScreen();
  });

  it("uploads the route's file", async () => {
    const device = await renderComposer({ media: buildLocalMedia({ type: 'video', durationS: 10 }) });

    expect(await publishPost(device)).toMatchObject({ mediaIds: ['media-1'] });
  });

  it('repeats a failed post with the same id', async () => {
    const device = await renderComposer();
    device.server.handle('post', '/posts', createRejectingHandler(500, 'internal_error'));
    await fillField('Post text', 'Rest day');
    await pressControl('Post');
    await screen.findByText(/Something went wrong/);
    const [failedRequest] = device.server.listRequests('post', '/posts');

    device.server.handle('post', '/posts', () => buildPost());

    expect(await publishPost(device)).toEqual(failedRequest?.body);
  });
});

describe('files', () => {
  it('holds at most 10', async () => {
    const device = await renderComposer();

    await pickFiles(
      device,
      Array.from({ length: 12 }, (_item, index) => buildLocalMedia({ uri: `file:///${index}.jpg` })),
    );

    await screen.findByRole('button', { name: 'Post' });
    expect(device.server.listRequests('post', '/media')).toHaveLength(10);
  });

  it.each([
    [{ sizeBytes: 21 * 1024 * 1024 }, /over 20 MB/],
    [{ type: 'video', durationS: 61 }, /over 60 seconds/],
  ] as const)('explains %j without uploading it', async (fields, expectedMessage) => {
    const device = await renderComposer();

    await pickFiles(device, [buildLocalMedia(fields)]);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(device.server.listRequests('post', '/media')).toEqual([]);
  });

  it.each([
    ['unsupported_media', /isn't a photo or video/],
    ['heic_unsupported', /Save it as a JPEG/],
  ])('explains %s without retrying', async (code, expectedMessage) => {
    const device = await renderComposer();
    device.server.handle('post', '/media', createRejectingHandler(400, code));

    await pickFiles(device, [buildLocalMedia()]);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(device.server.listRequests('post', '/media')).toHaveLength(1);
  });

  it('retries an upload 3 times, then shows Retry', async () => {
    const device = await renderComposer();
    device.server.handle('post', '/media', createRejectingHandler(503, 'internal_error'));

    await pickFiles(device, [buildLocalMedia()]);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(device.server.listRequests('post', '/media')).toHaveLength(4);
  });

  it('uploads again when the server has expired an upload', async () => {
    const device = await renderComposer({ media: buildLocalMedia() });
    device.server.handle('post', '/posts', createRejectingHandler(400, 'media_unavailable'));
    await screen.findByRole('button', { name: 'Post' });
    device.server.handle('post', '/media', () => buildMedia({ id: 'media-2' }));
    await pressControl('Post');
    await screen.findByText(/needs to upload again/);

    device.server.handle('post', '/posts', () => buildPost());

    expect(await publishPost(device)).toMatchObject({ mediaIds: ['media-2'] });
  });
});

describe('the draft', () => {
  it('survives a restart, and resumes an interrupted upload', async () => {
    const device = await renderComposer();
    device.server.isReachable = false;
    await fillField('Post text', 'Rest day');
    await pickFiles(device, [buildLocalMedia()]);
    screen.unmount();

    device.server.isReachable = true;
    await renderScreen(device, 'PostComposer');

    expect(await publishPost(device)).toMatchObject({ text: 'Rest day', mediaIds: ['media-1'] });
  });

  it('is empty after it was discarded', async () => {
    await renderComposer();
    await fillField('Post text', 'Rest day');

    await pressControl('Discard draft');
    await pressControl('Discard');
    await pressControl('Create');
    await pressControl(/New post/);

    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
  });
});
