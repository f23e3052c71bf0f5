import { describe, expect, it } from 'vitest';
import { listNotifications } from '../../test/notifications';
import { createComment, createPost, getPost, likePost, listIdsByPage } from '../../test/posts';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, createUsers } from '../../test/users';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../common/clock';

const server = useTestServer();

async function publishPost() {
  const author = await createUser(server);
  const reader = await createUser(server, { displayName: 'Rui Costa' });
  return { author, reader, post: await createPost(server, author) };
}

describe('likes', () => {
  it('counts a repeated like once', async () => {
    const { reader, post } = await publishPost();

    await Promise.all([likePost(server, reader, post), likePost(server, reader, post)]);

    expect(await getPost(server, reader, post)).toMatchObject({ likeCount: 1, isLiked: true });
  });

  it('counts 20 simultaneous likes', async () => {
    const { author, post } = await publishPost();

    await Promise.all((await createUsers(server, 20)).map((user) => likePost(server, user, post)));

    expect(await getPost(server, author, post)).toMatchObject({ likeCount: 20, isLiked: false });
  });

  it('counts a repeated withdrawal once', async () => {
    const { reader, post } = await publishPost();
    await likePost(server, reader, post);

    await server.fetchBody(reader, 'delete', `/posts/${post.id}/like`);
    await server.fetchBody(reader, 'delete', `/posts/${post.id}/like`);

    expect(await getPost(server, reader, post)).toMatchObject({ likeCount: 0, isLiked: false });
  });

  it('notifies the author once when a like is withdrawn and given again', async () => {
    const { author, reader, post } = await publishPost();

    await likePost(server, reader, post);
    await server.fetchBody(reader, 'delete', `/posts/${post.id}/like`);
    await likePost(server, reader, post);

    expect(await listNotifications(server, author)).toMatchObject([
      { title: 'Rui Costa liked your post', path: `/posts/${post.id}` },
    ]);
  });
});

describe('comments', () => {
  it('pages by 20, newest first', async () => {
    const { reader, post } = await publishPost();
    const commentIds: string[] = [];
    while (commentIds.length < 22) {
      server.setDate(addMilliseconds(server.getDate(), MINUTE_MS));
      commentIds.unshift((await createComment(server, reader, post)).id);
    }

    const pages = await listIdsByPage(server, reader, `/posts/${post.id}/comments`);

    expect(pages).toEqual([commentIds.slice(0, 20), commentIds.slice(20)]);
  });

  it.each([
    [0, 400],
    [500, 201],
    [501, 400],
  ])('answers %i characters with %i', async (length, expectedStatus) => {
    const { reader, post } = await publishPost();

    const { status } = await server.sendRequest(reader, 'post', `/posts/${post.id}/comments`, {
      text: 'a'.repeat(length),
    });

    expect(status).toBe(expectedStatus);
  });

  it("notifies the author of other athletes' comments only", async () => {
    const { author, reader, post } = await publishPost();

    await createComment(server, reader, post, 'Strong finish');
    await createComment(server, author, post, 'Thanks');

    expect(await listNotifications(server, author)).toMatchObject([
      { title: 'Rui Costa commented on your post', body: 'Strong finish' },
    ]);
  });

  it.each(['author', 'reader'] as const)(
    "lets the %s delete the reader's comment, with its notification",
    async (role) => {
      const published = await publishPost();
      const comment = await createComment(server, published.reader, published.post);

      await server.fetchBody(published[role], 'delete', `/comments/${comment.id}`);

      expect(await getPost(server, published.author, published.post)).toMatchObject({ commentCount: 0 });
      expect(await listNotifications(server, published.author)).toEqual([]);
    },
  );

  it("answers a third athlete's deletion with 403", async () => {
    const { reader, post } = await publishPost();
    const comment = await createComment(server, reader, post);

    expect(
      (await server.sendRequest(await createUser(server), 'delete', `/comments/${comment.id}`)).status,
    ).toBe(403);
  });

  it("hides two athletes' comments from each other after a block", async () => {
    const { reader, post } = await publishPost();
    const blocked = await createUser(server);
    const [readerComment, blockedComment] = [
      await createComment(server, reader, post),
      await createComment(server, blocked, post),
    ];

    await blockUser(server, reader, blocked);

    expect(await listIdsByPage(server, reader, `/posts/${post.id}/comments`)).toEqual([[readerComment.id]]);
    expect(await listIdsByPage(server, blocked, `/posts/${post.id}/comments`)).toEqual([[blockedComment.id]]);
  });
});

describe('a deleted account', () => {
  it.each([
    ['at once', 0],
    ['after the erasure', HOUR_MS],
  ])('leaves the counts right %s', async (_description, elapsedMs) => {
    const { author, reader, post } = await publishPost();
    for (const user of [reader, author]) await likePost(server, user, post);
    for (const user of [reader, reader, author]) await createComment(server, user, post);

    await server.fetchBody(reader, 'delete', '/me');
    await server.advanceClock(elapsedMs);

    expect(await getPost(server, author, post)).toMatchObject({ likeCount: 1, commentCount: 1 });
  });

  it('has its posts hidden at once', async () => {
    const { author, reader, post } = await publishPost();

    await server.fetchBody(author, 'delete', '/me');

    expect((await server.sendRequest(reader, 'get', `/posts/${post.id}`)).status).toBe(404);
  });
});
