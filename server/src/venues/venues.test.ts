import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { type Coordinate, offsetCoordinate } from '@outdo/domain';
import { describe, expect, it } from 'vitest';
import { downloadMedia, listStoredFiles, uploadMedia } from '../../test/media';
import { useTestServer } from '../../test/test-server';
import { CITY_IDS, createUser } from '../../test/users';
import { createVenue, type TestVenue } from '../../test/venues';
import type { Page } from '../common/pagination';
import type { NearbyVenue, VenueDto } from './dto/venue.dto';

const server = useTestServer();

const getVenue = ({ id, manager }: TestVenue) => server.fetchBody<VenueDto>(manager, 'get', `/venues/${id}`);
const setPhotos = ({ id, manager }: TestVenue, photos: { id: string }[]) =>
  server.sendRequest(manager, 'put', `/venues/${id}/photos`, { mediaIds: photos.map((photo) => photo.id) });

async function listNearby({ lat, lon }: Coordinate, query = '') {
  const user = await createUser(server);
  return server.fetchBody<Page<NearbyVenue>>(user, 'get', `/venues?lat=${lat}&lon=${lon}&${query}`);
}

describe('nearby venues', () => {
  it('lists the nearest first and omits one beyond 50 km', async () => {
    const center = { lat: 45, lon: 5 };
    for (const northM of [9000, 51_000, 1000]) await createVenue(server, offsetCoordinate(center, northM, 0));

    expect((await listNearby(center)).items.map(({ distanceM }) => distanceM)).toEqual([1000, 9000]);
  });

  it('lists each of 22 venues at one address once across two pages', async () => {
    const center = { lat: 47, lon: 5 };
    await Promise.all(Array.from({ length: 22 }, () => createVenue(server, center)));

    const firstPage = await listNearby(center);
    const secondPage = await listNearby(center, `cursor=${firstPage.nextCursor}`);

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(22);
  });

  it('searches around the home city without a position', async () => {
    const venue = await createVenue(server, { lat: 52.52, lon: 13.4 });
    const user = await createUser(server, { cityId: CITY_IDS.berlin });

    expect(await server.fetchBody(user, 'get', '/venues')).toMatchObject({ items: [{ id: venue.id }] });
  });

  it.each<[string, number, Parameters<typeof createVenue>[1]]>([
    ['sport=padel', 10, { sports: ['padel'] }],
    ['isOpenNow=true', 12, { hours: [{ weekday: 5, opensAt: '08:00', closesAt: '22:00' }] }],
    ['isBookable=true', 14, { participating: true }],
  ])('keeps only the venue that matches %s', async (query, lon, properties) => {
    const center = { lat: 49, lon };
    await createVenue(server, { ...center, participating: false });
    const expected = await createVenue(server, { ...center, ...properties });

    expect((await listNearby(center, query)).items).toMatchObject([{ id: expected.id }]);
  });
});

describe('opening hours', () => {
  it.each([
    ['2027-01-17T22:59:00Z', false],
    ['2027-01-17T23:00:00Z', true],
    ['2027-01-18T06:59:00Z', true],
    ['2027-01-18T07:00:00Z', false],
  ])(
    'reports a New York venue with Sunday hours 18:00 to 02:00 at %s as open: %s',
    async (date, isOpenNow) => {
      const hours = [{ weekday: 7, opensAt: '18:00', closesAt: '02:00' }];
      const venue = await createVenue(server, { lat: 40.71, lon: -74, hours });

      server.setDate(date);

      expect(await getVenue(venue)).toMatchObject({ timeZone: 'America/New_York', isOpenNow });
    },
  );

  it('rejects a time that is not HH:mm', async () => {
    const { id, manager } = await createVenue(server);

    const { status } = await server.sendRequest(manager, 'patch', `/venues/${id}`, {
      hours: [{ weekday: 1, opensAt: '25:00', closesAt: '02:00' }],
    });

    expect(status).toBe(400);
  });
});

describe('photos', () => {
  it('serves the photos in the given order', async () => {
    const venue = await createVenue(server);
    const [first, second] = [
      await uploadMedia(server, venue.manager),
      await uploadMedia(server, venue.manager),
    ];
    await setPhotos(venue, [first, second]);

    await setPhotos(venue, [second, first]);

    const { photos, thumbnailUrl } = await getVenue(venue);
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

describe('the venue:create command', { timeout: 60_000 }, () => {
  function runCommand(...options: string[]) {
    const { DATABASE_URL, JWT_SECRET, PUBLIC_URL, MEDIA_DIRECTORY, SMTP_URL } = server.dependencies.config;
    const venueOptions = ['--name', 'River Club', '--address', '1 Quay', '--lat=38.7', '--lon=-9.1'];
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/commands/create-venue.ts', ...venueOptions, ...options],
      { env: { DATABASE_URL, JWT_SECRET, PUBLIC_URL, MEDIA_DIRECTORY, SMTP_URL } },
    );
  }

  it('prints only the id of a participating venue with its manager', async () => {
    const manager = await createUser(server);

    const { stdout } = await runCommand('--sports', 'tennis,padel', '--manager', manager.email);

    expect(await getVenue({ id: stdout.trim(), manager })).toMatchObject({
      participating: true,
      sports: ['tennis', 'padel'],
      managerIds: [manager.id],
    });
  });

  it('fails for a manager without an account', async () => {
    await expect(runCommand('--sports', 'tennis', '--manager', 'nobody@example.com')).rejects.toThrow(
      'Option --manager is invalid',
    );
  });
});
