import { screen, waitFor } from '@testing-library/react-native';
import { buildActivitySummary } from '../../../test/builders/activities';
import { buildConfirmedMatch } from '../../../test/builders/matches';
import { buildMedia } from '../../../test/builders/media';
import { buildPost, POST_ID } from '../../../test/builders/posts';
import { buildPage, buildUserSummary } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderApp } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

async function renderFeed(posts: ApiSchemas['Post'][]) {
  const device = await createSignedInDevice();
  device.server.handle('get', '/feed', () => buildPage(posts));
  await renderApp(device);
  return device;
}

describe('states', () => {
  it('offers Discover when it is empty', async () => {
    await renderFeed([]);

    expect(await screen.findByText('Follow athletes to see posts')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discover' })).toBeOnTheScreen();
  });

  it('loads on Retry after a connection failure', async () => {
    const device = await createSignedInDevice();
    device.server.handle('get', '/feed', () => buildPage([buildPost()])).isReachable = false;
    await renderApp(device);
    await screen.findByText("Can't connect");

    device.server.isReachable = true;
    await pressControl('Retry');

    expect(await screen.findByText('Cold start, quick finish.')).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  it("shows an activity's distance and route", async () => {
    await renderFeed([buildPost({ attachmentType: 'activity', activity: buildActivitySummary() })]);

    expect(await screen.findByText('8.20 km')).toBeOnTheScreen();
    expect(screen.getByTestId('route-drawing')).toBeOnTheScreen();
  });

  it('says that a route is hidden when no point is left', async () => {
    await renderFeed([
      buildPost({ attachmentType: 'activity', activity: buildActivitySummary({ polyline: '' }) }),
    ]);

    expect(await screen.findByText('Route hidden')).toBeOnTheScreen();
  });

  it("marks a result's winner", async () => {
    await renderFeed([buildPost({ attachmentType: 'match', match: buildConfirmedMatch() })]);

    expect(await screen.findByText('Winner')).toBeOnTheScreen();
  });

  it('explains a deleted attachment', async () => {
    await renderFeed([buildPost({ attachmentType: 'activity' })]);

    expect(await screen.findByText(/activity is no longer available/)).toBeOnTheScreen();
  });

  it('opens the viewer at the pressed file', async () => {
    await renderFeed([buildPost({ media: ['a', 'b', 'c', 'd'].map((id) => buildMedia({ id })) })]);

    await pressControl('Photo 2 of 4');

    expect(await screen.findByText('2 of 4')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('shows a like before the server answers', async () => {
    const { server } = await renderFeed([buildPost()]);
    let answerRequest = () => {};
    server.handle('put', '/posts/{id}/like', () => new Promise<void>((resolve) => (answerRequest = resolve)));

    await pressControl('Like, 2 likes');

    expect(await screen.findByRole('button', { name: 'Unlike, 3 likes' })).toBeOnTheScreen();
    answerRequest();
  });

  it('rolls a failed like back', async () => {
    const { server } = await renderFeed([buildPost()]);
    await screen.findByText('Cold start, quick finish.');
    server.isReachable = false;

    await pressControl('Like, 2 likes');

    await screen.findByText(/Can't connect/);
    expect(await screen.findByRole('button', { name: 'Like, 2 likes' })).toBeOnTheScreen();
  });

  it('shares a link to the post', async () => {
    const { gateways } = await renderFeed([buildPost()]);

    await pressControl('Share post');

    expect(gateways.share.items$.value).toEqual([
      {
        type: 'text',
        message: `Ana Reis on Outdo\nCold start, quick finish.\nhttp://memory.invalid/open?path=%2Fposts%2F${POST_ID}`,
      },
    ]);
  });

  it('deletes an own post after a confirmation', async () => {
    const posts = [buildPost({ author: buildUserSummary('Maya Lopes') })];
    const { server } = await renderFeed(posts);
    server.handle('delete', '/posts/{id}', () => void server.handle('get', '/feed', () => buildPage([])));

    await pressControl('Post options');
    await pressControl('Delete post');
    await pressControl('Delete');

    expect(await screen.findByText('Follow athletes to see posts')).toBeOnTheScreen();
  });

  it("reports another athlete's post with a reason", async () => {
    const { server } = await renderFeed([buildPost()]);
    server.handle('post', '/reports', () => undefined);

    await pressControl('Post options');
    await pressControl('Report post');
    await pressControl('Spam or a scam', 'radio');
    await pressControl('Send report');

    await waitFor(() =>
      expect(server.listRequests('post', '/reports')).toMatchObject([
        { body: { targetType: 'post', targetId: POST_ID, reason: 'spam' } },
      ]),
    );
  });
});
