import { screen } from '@testing-library/react-native';
import { buildComment, buildPost, POST_ID } from '../../../test/builders/posts';
import { buildPage, buildUserSummary } from '../../../test/builders/users';
import { createSignedInDevice, fillField, pressControl, renderScreen } from '../../../test/renderApp';

async function renderPost(post = buildPost()) {
  const device = await createSignedInDevice();
  let comments = [buildComment()];
  device.server
    .handle('get', '/posts/{id}', () => post)
    .handle('get', '/posts/{id}/comments', () => buildPage(comments))
    .handle('post', '/posts/{id}/comments', ({ body }) => {
      const comment = buildComment({ id: 'comment-2', text: body.text });
      comments = [comment, ...comments];
      return comment;
    })
    .handle('delete', '/comments/{id}', () => void (comments = []));
  await renderScreen(device, 'PostDetail', { postId: POST_ID });
  await screen.findByText('Strong finish');
  return device;
}

it('lists a sent comment and clears the field', async () => {
  await renderPost();

  await fillField('Comment', 'Same loop on Thursday?');
  await pressControl('Send comment');

  expect(await screen.findByText('Same loop on Thursday?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

it('keeps the text of a comment that failed', async () => {
  const { server } = await renderPost();
  server.isReachable = false;

  await fillField('Comment', 'Same loop on Thursday?');
  await pressControl('Send comment');

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Same loop on Thursday?');
});

it("lets the post's author delete another athlete's comment", async () => {
  await renderPost(buildPost({ author: buildUserSummary('Maya Lopes') }));

  await pressControl("Options for Rui Costa's comment");
  await pressControl('Delete comment');
  await pressControl('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

it('offers other athletes only to report a comment', async () => {
  await renderPost();

  await pressControl("Options for Rui Costa's comment");

  expect(screen.getByRole('button', { name: 'Report comment' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete comment' })).toBeNull();
});

it('shows no comment field for a hidden post', async () => {
  await renderScreen(await createSignedInDevice(), 'PostDetail', { postId: POST_ID });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Comment')).toBeNull();
});
