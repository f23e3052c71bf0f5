import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { createPost, listFeedIds, listIdsByPage } from '../../test/posts';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, createUsers, followUser, type TestUser } from '../../test/users';
import { addMilliseconds, MINUTE_MS } from '../common/clock';
import type { NewPost } from './dto/post.dto';

const server = useTestServer();

async function createFollowedPair() {
  const [viewer, followee] = [await createUser(server), await createUser(server)];
  await followUser(server, viewer, followee);
  return { viewer, followee };
}

/** Posts once for each entry of `authors`, a minute apart, and returns the ids newest first. */
async function postInSequence(authors: TestUser[], fields?: Partial<NewPost>): Promise<string[]> {
  const postIds: string[] = [];
  for (const author of authors) {
    server.setDate(addMilliseconds(server.getDate(), MINUTE_MS));
    postIds.unshift((await createPost(server, author, fields)).id);
  }
  return postIds;
}

const repeatAuthor = (author: TestUser, count: number) => Array.from({ length: count }, () => author);

describe('the feed', () => {
  it("holds own and followed athletes' posts, newest first, and no outsider's", async () => {
    const { viewer, followee } = await createFollowedPair();
    await createPost(server, await createUser(server));

    const expectedIds = await postInSequence([followee, viewer, followee]);

    expect(await listFeedIds(server, viewer)).toEqual(expectedIds);
  });

  it('holds no activity that was not posted', async () => {
    const { viewer, followee } = await createFollowedPair();

    await uploadActivity(server, followee);

    expect(await listFeedIds(server, viewer)).toEqual([]);
  });

  it('pages by 20 across more authors than one batch holds', async () => {
    const viewer = await createUser(server);
    const followees = await createUsers(server, 30);
    await Promise.all(followees.map((followee) => followUser(server, viewer, followee)));
    const postIds = await postInSequence([...followees, ...followees.slice(0, 15)]);

    const pages = await listIdsByPage(server, viewer, '/feed');

    expect(pages).toEqual([postIds.slice(0, 20), postIds.slice(20, 40), postIds.slice(40)]);
  });

  it('lists each of 45 posts of the same instant once', async () => {
    const { viewer, followee } = await createFollowedPair();
    const posts = await Promise.all(repeatAuthor(followee, 45).map((author) => createPost(server, author)));

    expect((await listFeedIds(server, viewer)).sort()).toEqual(posts.map(({ id }) => id).sort());
  });

  it('fills the first page from behind 60 hidden posts', async () => {
    const { viewer, followee } = await createFollowedPair();
    const activity = await uploadActivity(server, followee, { visibility: 'private' });
    const expectedIds = await postInSequence(repeatAuthor(followee, 3));
    await postInSequence(repeatAuthor(followee, 60), { activityId: activity.id });

    expect(await listIdsByPage(server, viewer, '/feed')).toEqual([expectedIds]);
  });

  it('leaves out an own post with a private activity', async () => {
    const author = await createUser(server);
    const activity = await uploadActivity(server, author, { visibility: 'private' });

    await createPost(server, author, { activityId: activity.id });

    expect(await listFeedIds(server, author)).toEqual([]);
  });

  it('leaves out a blocked athlete', async () => {
    const { viewer, followee } = await createFollowedPair();
    await createPost(server, followee);

    await blockUser(server, viewer, followee);

    expect(await listFeedIds(server, viewer)).toEqual([]);
  });
});

describe("an athlete's posts", () => {
  it('pages by 20, newest first', async () => {
    const author = await createUser(server);
    const postIds = await postInSequence(repeatAuthor(author, 22));

    const pages = await listIdsByPage(server, await createUser(server), `/users/${author.id}/posts`);

    expect(pages).toEqual([postIds.slice(0, 20), postIds.slice(20)]);
  });
});
