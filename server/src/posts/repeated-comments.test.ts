import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createPost, getPost } from '../../test/posts';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';

const server = useTestServer();

async function createCommentedPost() {
  const author = await createUser(server);
  const post = await createPost(server, author);
  const path = `/posts/${post.id}/comments`;
  const body = { id: randomUUID(), text: 'Strong finish' };
  await server.fetchBody(author, 'post', path, body);
  return { author, post, path, body };
}

it('stores a repeated comment once', async () => {
  const { author, post, path, body } = await createCommentedPost();

  await server.fetchBody(author, 'post', path, body);

  expect(await getPost(server, author, post)).toMatchObject({ commentCount: 1 });
});

it("returns 409 for the id of another athlete's comment", async () => {
  const { path, body } = await createCommentedPost();

  const { status } = await server.sendRequest(await createUser(server), 'post', path, body);

  expect(status).toBe(409);
});
