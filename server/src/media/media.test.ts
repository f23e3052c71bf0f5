import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { downloadMedia, listStoredFiles, readFixture, uploadMedia } from '../../test/media';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';
import { DAY_MS, HOUR_MS } from '../common/clock';
import type { OwnProfile } from '../users/dto/user.dto';

const server = useTestServer();

const uploadPhoto = async () => uploadMedia(server, await createUser(server));
const setAvatar = (user: TestUser, mediaId: string) =>
  server.sendRequest<OwnProfile>(user, 'put', '/me/avatar', { mediaId });

describe('signed URLs', () => {
  it('serves the file without a token, to any origin', async () => {
    const { status, headers } = await downloadMedia(server, (await uploadPhoto()).url);

    expect(status).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('serves a byte range', async () => {
    const { url } = await uploadPhoto();
    const { content } = await downloadMedia(server, url);

    const response = await downloadMedia(server, url, { range: 'bytes=10-19' });

    expect(response).toMatchObject({ status: 206, content: content.subarray(10, 20) });
    expect(response.headers.get('content-range')).toBe(`bytes 10-19/${content.length}`);
  });

  it('answers a range past the end with 416', async () => {
    const { status } = await downloadMedia(server, (await uploadPhoto()).url, { range: 'bytes=999999-' });

    expect(status).toBe(416);
  });

  it('answers 404 once the URL has expired', async () => {
    const { url } = await uploadPhoto();

    await server.advanceClock(12 * HOUR_MS);

    expect((await downloadMedia(server, url)).status).toBe(404);
  });

  it("answers 404 for another file's signature", async () => {
    const [photo, otherPhoto] = [await uploadPhoto(), await uploadPhoto()];

    const { status } = await downloadMedia(server, photo.url.replace(photo.id, otherPhoto.id));

    expect(status).toBe(404);
  });
});

describe('deletion', () => {
  it('removes the temporary file of an interrupted upload', async () => {
    const temporaryDirectory = await mkdtemp(join(tmpdir(), 'outdo-interrupted-'));
    vi.stubEnv('TMPDIR', temporaryDirectory);
    onTestFinished(async () => {
      vi.unstubAllEnvs();
      await rm(temporaryDirectory, { recursive: true });
    });
    const listTemporaryPaths = () => readdir(temporaryDirectory, { recursive: true });
    const headers = {
      authorization: `Bearer ${await server.getAccessToken(await createUser(server))}`,
      'content-type': 'multipart/form-data; boundary=part',
    };
    const upload = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => undefined);
    upload.write(
      '--part\r\nContent-Disposition: form-data; name="file"; filename="video.mp4"\r\n\r\nfirst bytes',
    );
    await expect.poll(listTemporaryPaths, { timeout: 10_000 }).toHaveLength(2);

    upload.destroy();

    await expect.poll(listTemporaryPaths, { timeout: 10_000 }).toEqual([]);
  });

  it('removes an upload that is unattached after a day', async () => {
    const { id } = await uploadPhoto();

    await server.advanceClock(DAY_MS);

    expect(await listStoredFiles(server, id)).toEqual([]);
  });

  it('keeps an attached upload', async () => {
    const user = await createUser(server);
    const { id } = await uploadMedia(server, user);
    await setAvatar(user, id);

    await server.advanceClock(DAY_MS);

    expect(await listStoredFiles(server, id)).toHaveLength(2);
  });

  it("removes one user's files and no other's", async () => {
    const user = await createUser(server);
    const [ownPhoto, otherPhoto] = [await uploadMedia(server, user), await uploadPhoto()];

    await server.app.modules.media.service.deleteUserMedia(user.id);

    expect(await listStoredFiles(server, ownPhoto.id)).toEqual([]);
    expect(await listStoredFiles(server, otherPhoto.id)).toHaveLength(2);
  });
});

describe('avatars', () => {
  it('serves the photo at avatarUrl', async () => {
    const user = await createUser(server);

    const { body } = await setAvatar(user, (await uploadMedia(server, user)).id);

    expect((await downloadMedia(server, body.avatarUrl)).status).toBe(200);
  });

  it('deletes the files of a removed avatar', async () => {
    const user = await createUser(server);
    const { id } = await uploadMedia(server, user);
    await setAvatar(user, id);

    const profile = await server.fetchBody<OwnProfile>(user, 'delete', '/me/avatar');
    await server.runDueJobs();

    expect(profile.avatarUrl).toBeNull();
    expect(await listStoredFiles(server, id)).toEqual([]);
  });

  it("refuses another athlete's upload", async () => {
    expect((await setAvatar(await createUser(server), (await uploadPhoto()).id)).status).toBe(400);
  });

  it('refuses a video', async () => {
    const user = await createUser(server);
    const video = await uploadMedia(server, user, await readFixture('video-60-s.mp4'));

    expect((await setAvatar(user, video.id)).status).toBe(400);
  });
});
