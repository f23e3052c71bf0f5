import { type Coordinate, offsetCoordinate } from '@outdo/domain';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { CITY_IDS, createUser } from '../../test/users';
import { createVenue } from '../../test/venues';
import type { Page } from '../common/pagination';
import type { NearbyVenue } from './dto/venue.dto';
import { listFilteredVenues } from './venues.repository';

const server = useTestServer();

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
