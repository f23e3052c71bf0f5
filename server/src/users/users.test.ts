import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, createUsers, type TestUser } from '../../test/users';
import type { CityDto } from '../cities/dto/city.dto';
import type { Page } from '../common/pagination';
import type { Athlete, OwnProfile } from './dto/user.dto';

const server = useTestServer();

const searchAthletes = (viewer: TestUser, query: Record<string, string>) =>
  server.fetchBody<Page<Athlete>>(viewer, 'get', `/users?${new URLSearchParams(query).toString()}`);
const searchNames = async (viewer: TestUser, query: Record<string, string>) =>
  (await searchAthletes(viewer, query)).items.map(({ displayName }) => displayName);

describe('profile', () => {
  it.each(['x'.repeat(50), '山田 太郎', 'فاطمة الزهراء', '🏃'.repeat(50), '<b>"Ana"</b>'])(
    'stores the name %s whole',
    async (displayName) => {
      const user = await createUser(server);

      const profile = await server.fetchBody<OwnProfile>(user, 'patch', '/me', { displayName });

      expect(profile.displayName).toBe(displayName);
    },
  );

  it.each([
    ['displayName', { displayName: 'x'.repeat(51) }],
    ['cityId', { cityId: 1 }],
    ['sports', { sports: [] }],
    ['sports.0.sport', { sports: [{ sport: 'chess', level: 'beginner' }] }],
  ])('returns 400 that names %s', async (expectedField, changes) => {
    const { body } = await server.sendRequest(await createUser(server), 'patch', '/me', changes);

    expect(Object.keys(body.fields ?? {})).toEqual([expectedField]);
  });

  it("leaves the email out of another athlete's profile", async () => {
    const [viewer, athlete] = [await createUser(server), await createUser(server)];

    const { text } = await server.sendRequest(viewer, 'get', `/users/${athlete.id}`);

    expect(text).not.toContain(athlete.email);
  });
});

describe('athlete search', () => {
  it.each([
    ['joao', 'João Duarte'],
    ["o'neil", 'Sam O’Neil'],
    ['100%', '100% Effort'],
    ['weis mar', 'Marta Weiß'],
    ['山田', '山田 花子'],
  ])('finds "%s" in "%s"', async (query, displayName) => {
    await createUser(server, { displayName });

    expect(await searchNames(await createUser(server), { query })).toContain(displayName);
  });

  it.each(['%', '_', '\\', ':* | !'])('treats %s as text', async (query) => {
    expect(await searchNames(await createUser(server), { query })).toEqual([]);
  });

  it('lists names that start with the query before names that contain it', async () => {
    await createUser(server, { displayName: 'Ana Quintela' });
    await createUser(server, { displayName: 'Quinn Zed' });

    expect(await searchNames(await createUser(server), { query: 'quin' })).toEqual([
      'Quinn Zed',
      'Ana Quintela',
    ]);
  });

  it('lists each of 30 matches once across two pages', async () => {
    const viewer = await createUser(server);
    const athletes = [
      ...(await createUsers(server, 15, { displayName: 'Xavier Sá' })),
      ...(await createUsers(server, 15, { displayName: 'Ana Xavier' })),
    ];

    const firstPage = await searchAthletes(viewer, { query: 'xavier' });
    const secondPage = await searchAthletes(viewer, { query: 'xavier', cursor: firstPage.nextCursor ?? '' });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
      athletes.map(({ id }) => id).sort(),
    );
  });

  it('filters by sport and city', async () => {
    const sports = [{ sport: 'boxing', level: 'beginner' } as const];
    await createUser(server, { displayName: 'Porto Boxer', sports, cityId: CITY_IDS.porto });
    await createUser(server, { displayName: 'Lisbon Boxer', sports });
    await createUser(server, { displayName: 'Porto Runner', cityId: CITY_IDS.porto });

    expect(
      await searchNames(await createUser(server), { sport: 'boxing', cityId: String(CITY_IDS.porto) }),
    ).toEqual(['Porto Boxer']);
  });

  it('leaves out an athlete who blocked the viewer', async () => {
    const viewer = await createUser(server);
    await blockUser(server, await createUser(server, { displayName: 'Zelda' }), viewer);

    expect(await searchNames(viewer, { query: 'zelda' })).toEqual([]);
  });
});

describe('city search', () => {
  it.each([
    ['sao paulo', 'São Paulo', 'America/Sao_Paulo'],
    [' LISBON, Portugal', 'Lisbon', 'Europe/Lisbon'],
  ])('lists the largest match for "%s" first', async (query, name, timeZone) => {
    const { items } = await server.fetchBody<Page<CityDto>>(
      await createUser(server),
      'get',
      `/cities?query=${encodeURIComponent(query)}`,
    );

    expect(items[0]).toMatchObject({ name, timeZone });
  });
});
