import { screen } from '@testing-library/react-native';
import { buildPost, POST_ID } from '../../../../test/builders/posts';
import { buildPage } from '../../../../test/builders/users';
import { createSignedInDevice, fillField, pressControl, renderScreen } from '../../../../test/renderApp';
import { ApiError } from '../../../services/ApiError';

const COMMENTS_PATH = '/posts/{id}/comments';

it('sends a failed comment again under the same id', async () => {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/posts/{id}', () => buildPost())
    .handle('get', COMMENTS_PATH, () => buildPage([]))
    .handle('post', COMMENTS_PATH, () => {
      throw new ApiError(504, 'gateway_timeout', 'the response timed out');
    });
  await renderScreen(device, 'PostDetail', { postId: POST_ID });
  await fillField('Comment', 'Strong finish');
  await pressControl('Send comment');
  await screen.findByText(/Something went wrong/);

  await pressControl('Send comment');

  const [firstRequest, secondRequest] = device.server.listRequests('post', COMMENTS_PATH);
  expect(secondRequest?.body).toEqual({ id: firstRequest?.body.id, text: 'Strong finish' });
});
