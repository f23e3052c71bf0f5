import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { downloadMedia, listStoredFiles, uploadMedia } from '../../test/media';
import { listNotifications } from '../../test/notifications';
import { createComment, createPost, getPostStatus, listFeedIds } from '../../test/posts';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';

const server = useTestServer();

const sendPost = (author: { id: string }, fields: object) =>
  server.sendRequest(author, 'post', '/posts', { visibility: 'public', ...fields });

describe('creating a post', () => {
  it('stores markup, Arabic and emoji as text', async () => {
    const text = '<b>"أحسنت"</b> 🏃';

    expect(await createPost(server, await createUser(server), { text })).toMatchObject({ text });
  });

  it('keeps 10 files in the given order', async () => {
    const author = await createUser(server);
    const uploads = await Promise.all(Array.from({ length: 10 }, () => uploadMedia(server, author)));

    const post = await createPost(server, author, { mediaIds: uploads.map(({ id }) => id) });

    expect(post.media).toEqual(uploads);
  });

  it.each([
    ['no content', { text: '  ' }, 'text'],
    ['2,001 characters', { text: 'a'.repeat(2001) }, 'text'],
    ['11 files', { mediaIds: Array.from({ length: 11 }, () => randomUUID()) }, 'mediaIds'],
    ['an unknown upload', { mediaIds: [randomUUID()] }, 'mediaIds'],
    ['two attachments', { activityId: randomUUID(), matchId: randomUUID() }, 'matchId'],
  ])('answers %s with 400', async (_description, fields, expectedField) => {
    const { status, body } = await sendPost(await createUser(server), fields);

    expect(status).toBe(400);
    expect(body.fields).toHaveProperty(expectedField);
  });

  it('refuses an upload that another post holds', async () => {
    const author = await createUser(server);
    const mediaIds = [(await uploadMedia(server, author)).id];
    await createPost(server, author, { mediaIds });

    expect((await sendPost(author, { mediaIds })).body.code).toBe('media_unavailable');
  });

  it('posts once when a request is repeated', async () => {
    const author = await createUser(server);
    const fields = { id: randomUUID(), mediaIds: [(await uploadMedia(server, author)).id] };

    const statuses = [(await sendPost(author, fields)).status, (await sendPost(author, fields)).status];

    expect(statuses).toEqual([201, 200]);
    expect(await listFeedIds(server, author)).toEqual([fields.id]);
  });

  it('keeps the last version when a repeated request was edited', async () => {
    const author = await createUser(server);
    const id = randomUUID();
    await sendPost(author, { id, visibility: 'public', mediaIds: [(await uploadMedia(server, author)).id] });

    await sendPost(author, { id, text: 'Just for me', visibility: 'private' });

    expect(await server.fetchBody(author, 'get', `/posts/${id}`)).toMatchObject({
      text: 'Just for me',
      visibility: 'private',
      media: [],
    });
  });

  it("answers the id of another athlete's post with 409", async () => {
    const { id } = await createPost(server, await createUser(server));

    expect((await sendPost(await createUser(server), { id, text: 'Mine' })).status).toBe(409);
  });
});

describe('deleting a post', () => {
  it('removes it', async () => {
    const author = await createUser(server);
    const post = await createPost(server, author);

    await server.fetchBody(author, 'delete', `/posts/${post.id}`);

    expect(await getPostStatus(server, author, post)).toBe(404);
  });

  it('stops serving its files at once, and deletes them', async () => {
    const author = await createUser(server);
    const photo = await uploadMedia(server, author);
    const post = await createPost(server, author, { mediaIds: [photo.id] });

    await server.fetchBody(author, 'delete', `/posts/${post.id}`);

    expect((await downloadMedia(server, photo.url)).status).toBe(404);
    await server.runDueJobs();
    expect(await listStoredFiles(server, photo.id)).toEqual([]);
  });

  it('removes the notifications that link to it', async () => {
    const author = await createUser(server);
    const post = await createPost(server, author);
    await createComment(server, await createUser(server), post);

    await server.fetchBody(author, 'delete', `/posts/${post.id}`);

    expect(await listNotifications(server, author)).toEqual([]);
  });

  it('answers another athlete with 403', async () => {
    const post = await createPost(server, await createUser(server));

    expect((await server.sendRequest(await createUser(server), 'delete', `/posts/${post.id}`)).status).toBe(
      403,
    );
  });
});
