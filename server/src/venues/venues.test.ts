import { randomUUID } from 'node:crypto';
import { type Coordinate, offsetCoordinate } from '@outdo/domain';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { runCommand } from '../../test/commands';
import { downloadMedia, listStoredFiles, uploadMedia } from '../../test/media';
import { useTestServer } from '../../test/test-server';
import { CITY_IDS, createUser } from '../../test/users';
import { createSlot, createVenue, type TestVenue } from '../../test/venues';
import type { Page } from '../common/pagination';
import type { NearbyVenue, VenueDto } from './dto/venue.dto';
import { listFilteredVenues } from './venues.repository';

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

  it('reads about one page of rows for a filter that 500 nearby venues match', async () => {
    const { database } = server.app.context;
    await database.execute(sql`
      INSERT INTO venues (name, address, lat, lon, time_zone, sports, participating, created_at)
      SELECT 'Club', 'Street', -30 + index / 10000.0, 20, 'UTC', '{padel}', true, now() FROM generate_series(1, 500) index`);
    const countReadRows = sql`
      SELECT seq_tup_read + idx_tup_fetch AS row_count FROM pg_stat_xact_user_tables WHERE relname = 'venues'`;

    const readRowCount = await database.runTransaction(async (transaction) => {
      const before = await transaction.queryOne<{ rowCount: number }>(countReadRows);
      await listFilteredVenues(transaction, { lat: -30, lon: 20 }, { sport: 'padel' }, server.getDate());
      return (await transaction.queryOne<{ rowCount: number }>(countReadRows)).rowCount - before.rowCount;
    });

    expect(readRowCount).toBeLessThan(50);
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

describe("the deletion of a manager's account", () => {
  it('stops the bookings of a venue that has no other manager', async () => {
    const venue = await createVenue(server);
    const slot = await createSlot(server, venue);

    await server.fetchBody(venue.manager, 'delete', '/me');

    const { status } = await server.sendRequest(
      await createUser(server),
      'post',
      `/slots/${slot.id}/bookings`,
    );
    expect(status).toBe(409);
  });

  it('leaves a venue with another manager participating', async () => {
    const venue = await createVenue(server);
    const manager = await createUser(server);
    await server.app.modules.venues.service.addManager(venue.id, manager.email);

    await server.fetchBody(venue.manager, 'delete', '/me');

    expect(await getVenue({ id: venue.id, manager })).toMatchObject({ participating: true });
  });
});

describe('the venue:create command', { timeout: 60_000 }, () => {
  const venueOptions = ['--name', 'River Club', '--address', '1 Quay', '--lat=38.7', '--lon=-9.1'];
  const runCreateVenue = (...options: string[]) =>
    runCommand(server, 'create-venue', [...venueOptions, ...options]);

  it('prints only the id of a participating venue with its manager', async () => {
    const manager = await createUser(server);

    const stdout = await runCreateVenue('--sports', 'tennis,padel', '--manager', manager.email);

    expect(await getVenue({ id: stdout.trim(), manager })).toMatchObject({
      participating: true,
      sports: ['tennis', 'padel'],
      managerIds: [manager.id],
    });
  });

  it('fails for a manager without an account', async () => {
    await expect(runCreateVenue('--sports', 'tennis', '--manager', 'nobody@example.com')).rejects.toThrow(
      'Option --manager is invalid',
    );
  });
});

describe('the venue:add-manager command', { timeout: 60_000 }, () => {
  it("links a new manager to a venue whose manager's account is deleted, and resumes its bookings", async () => {
    const venue = await createVenue(server);
    await server.fetchBody(venue.manager, 'delete', '/me');
    const manager = await createUser(server);

    await runCommand(server, 'add-venue-manager', ['--id', venue.id, '--manager', manager.email]);

    expect(await getVenue({ id: venue.id, manager })).toMatchObject({
      participating: true,
      managerIds: [manager.id],
    });
  });

  it('fails for an unknown venue', async () => {
    const { email } = await createUser(server);

    await expect(
      runCommand(server, 'add-venue-manager', ['--id', randomUUID(), '--manager', email]),
    ).rejects.toThrow('Option --id is invalid');
  });
});
