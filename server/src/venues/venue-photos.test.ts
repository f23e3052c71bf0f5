import { describe, expect, it } from 'vitest';
import { downloadMedia, listStoredFiles, uploadMedia } from '../../test/media';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';
import { createVenue, getVenue, type TestVenue } from '../../test/venues';

const server = useTestServer();

const setPhotos = ({ id, manager }: TestVenue, photos: { id: string }[]) =>
  server.sendRequest(manager, 'put', `/venues/${id}/photos`, { mediaIds: photos.map((photo) => photo.id) });

describe('photos', () => {
  it('serves the photos in the given order', async () => {
    const venue = await createVenue(server);
    const [first, second] = [
      await uploadMedia(server, venue.manager),
      await uploadMedia(server, venue.manager),
    ];
    await setPhotos(venue, [first, second]);

    await setPhotos(venue, [second, first]);

    const { photos, thumbnailUrl } = await getVenue(server, venue);
    expect(photos).toMatchObject([{ id: second.id, thumbnailUrl }, { id: first.id }]);
    expect((await downloadMedia(server, thumbnailUrl)).status).toBe(200);
  });

  it("deletes a removed photo's files", async () => {
    const venue = await createVenue(server);
    const photo = await uploadMedia(server, venue.manager);
    await setPhotos(venue, [photo]);

    await setPhotos(venue, []);
    await server.runDueJobs();

    expect(await listStoredFiles(server, photo.id)).toEqual([]);
  });

  it("rejects another user's upload", async () => {
    const venue = await createVenue(server);
    const photo = await uploadMedia(server, await createUser(server));

    expect((await setPhotos(venue, [photo])).status).toBe(400);
  });

  it('keeps the venue without the photos of a manager whose account is deleted', async () => {
    const venue = await createVenue(server);
    await setPhotos(venue, [await uploadMedia(server, venue.manager)]);

    await server.fetchBody(venue.manager, 'delete', '/me');
    await server.runDueJobs();

    expect(await server.fetchBody(await createUser(server), 'get', `/venues/${venue.id}`)).toMatchObject({
      photos: [],
      thumbnailUrl: null,
      managerIds: [],
    });
  });
});
