import { expect, it } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';
import type { Page } from '../common/pagination';
import type { CityDto } from './dto/city.dto';
import { LOCAL_CITY_NAMES } from './local-city-names';

const server = useTestServer();

async function findFirstCityName(user: TestUser, query: string): Promise<string | undefined> {
  const path = `/cities?query=${encodeURIComponent(query)}`;
  return (await server.fetchBody<Page<CityDto>>(user, 'get', path)).items[0]?.name;
}

it.each([
  ['lisboa', 'Lisbon'],
  ['Münch', 'Munich'],
  ['東京', 'Tokyo'],
  ['Roma, Italia', 'Rome'],
])('finds "%s" as %s', async (query, expectedName) => {
  expect(await findFirstCityName(await createUser(server), query)).toBe(expectedName);
});

it('finds each listed city by each of its local names', async () => {
  const user = await createUser(server);

  for (const [expectedName, localNames] of Object.entries(LOCAL_CITY_NAMES)) {
    for (const localName of localNames)
      expect.soft(await findFirstCityName(user, localName), localName).toBe(expectedName);
  }
});
