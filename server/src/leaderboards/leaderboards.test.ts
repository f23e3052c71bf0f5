import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, createUsers, followUser, type TestUser } from '../../test/users';
import { DAY_MS } from '../common/clock';
import { type LeaderboardEntryDto, leaderboardQuerySchema } from './dto/leaderboard.dto';
import type { LeaderboardDefinition } from './leaderboards.service';

const server = useTestServer();
let users: TestUser[];

beforeAll(async () => {
  users = await createUsers(server, 45);
});

const getUser = (index: number) => users[index] as TestUser;

/** Gives the user at each index the value at that index. */
function saveValues(
  definition: LeaderboardDefinition,
  values: (number | null)[],
  participants = users,
): Promise<void> {
  const entries = values.map((value, index) => ({
    userId: participants[index]?.id ?? '',
    value,
    sourceCount: 1,
  }));
  return server.app.context.database.runTransaction((transaction) =>
    server.app.modules.leaderboards.service.saveEntries(transaction, definition, entries),
  );
}

async function createLeaderboard(
  values: (number | null)[],
  order: LeaderboardDefinition['order'] = 'highestWins',
  participants = users,
) {
  const definition = { key: `test:${randomUUID()}`, order, timeZone: 'Europe/Lisbon' };
  await saveValues(definition, values, participants);
  return definition;
}

function getPage(viewer: TestUser, { key }: LeaderboardDefinition, query: object = {}) {
  return server.app.modules.leaderboards.service.getPage(viewer.id, key, leaderboardQuerySchema.parse(query));
}

async function listAllEntries(
  viewer: TestUser,
  definition: LeaderboardDefinition,
): Promise<LeaderboardEntryDto[]> {
  const entries: LeaderboardEntryDto[] = [];
  let cursor: string | undefined;
  do {
    const page = await getPage(viewer, definition, { cursor });
    entries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return entries;
}

const getRanks = (entries: LeaderboardEntryDto[]) => entries.map(({ rank }) => rank);

describe('ranks', () => {
  it('ranks 30, 20, 20, 10 as 1, 2, 2, 4', async () => {
    const { items } = await getPage(getUser(0), await createLeaderboard([30, 20, 20, 10]));

    expect(getRanks(items)).toEqual([1, 2, 2, 4]);
  });

  it('shares a rank across a page boundary', async () => {
    const leadingValues = Array.from({ length: 19 }, (_, index) => 100 + index);

    const entries = await listAllEntries(getUser(0), await createLeaderboard([...leadingValues, 20, 20, 10]));

    expect(getRanks(entries).slice(19)).toEqual([20, 20, 22]);
  });

  it('lists an entry without a value last, with no rank', async () => {
    const { items } = await getPage(getUser(0), await createLeaderboard([null, 1500, 1306], 'lowestWins'));

    expect(items).toMatchObject([
      { rank: 1, value: 1306 },
      { rank: 2, value: 1500 },
      { rank: null, value: null },
    ]);
  });

  it('gives every entry one more than the number of better values', async () => {
    const valuesArbitrary = fc.array(fc.option(fc.integer({ min: 0, max: 6 })), {
      minLength: 1,
      maxLength: users.length,
      size: 'max',
    });
    const property = fc.asyncProperty(valuesArbitrary, async (values) => {
      const entries = await listAllEntries(getUser(0), await createLeaderboard(values));

      const countBetterValues = (value: number) =>
        values.filter((other) => other !== null && other > value).length;
      expect(entries).toHaveLength(values.length);
      expect(getRanks(entries)).toEqual(
        entries.map(({ value }) => (value === null ? null : countBetterValues(value) + 1)),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe("the viewer's entry", () => {
  it('holds the gap to the next rank, also when that rank is shared', async () => {
    const { viewerEntry } = await getPage(getUser(3), await createLeaderboard([30, 20, 20, 12]));

    expect(viewerEntry).toMatchObject({ rank: 4, nextRank: { rank: 2, gap: 8 } });
  });

  it('is returned when it is beyond the first page', async () => {
    const page = await getPage(getUser(0), await createLeaderboard(users.map((_user, index) => index)));

    expect(page).toMatchObject({ entryCount: 45, viewerEntry: { rank: 45, value: 0 } });
  });
});

describe('movement', () => {
  it('shows the ranks gained and lost since the start of the day', async () => {
    const definition = await createLeaderboard([10, 20, 30]);
    await server.advanceClock(DAY_MS);

    await saveValues(definition, [40]);

    expect((await getPage(getUser(0), definition)).items.map(({ rankChange }) => rankChange)).toEqual([
      2, -1, -1,
    ]);
  });

  it('shows none on the day after a change', async () => {
    const definition = await createLeaderboard([10, 20]);
    await server.advanceClock(DAY_MS);
    await saveValues(definition, [40]);

    await server.advanceClock(DAY_MS);

    expect((await getPage(getUser(0), definition)).viewerEntry?.rankChange).toBe(0);
  });
});

describe('scopes', () => {
  it('lists the viewer and followed athletes with their ranks among everyone', async () => {
    const viewer = await createUser(server);
    await followUser(server, viewer, getUser(1));
    await followUser(server, viewer, getUser(2));
    const definition = await createLeaderboard([5, 50, 20, 20, 10], 'highestWins', [viewer, ...users]);

    expect(getRanks((await getPage(viewer, definition, { scope: 'following' })).items)).toEqual([2, 2, 5]);
  });

  it('starts three entries above the viewer', async () => {
    const definition = await createLeaderboard(users.map((_user, index) => 100 - index));

    const { items } = await getPage(getUser(29), definition, { scope: 'aroundMe' });

    expect(getRanks(items).slice(0, 5)).toEqual([27, 28, 29, 30, 31]);
  });
});

it("keeps a blocked athlete's rank without their identity", async () => {
  const [viewer, blocked] = [await createUser(server), await createUser(server)];
  await blockUser(server, viewer, blocked);

  const page = await getPage(viewer, await createLeaderboard([10, 20], 'highestWins', [viewer, blocked]));

  expect(page.items[0]).toMatchObject({ rank: 1, user: null });
  expect(JSON.stringify(page)).not.toContain(blocked.id);
});
