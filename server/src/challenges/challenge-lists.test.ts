import { beforeEach, describe, expect, it } from 'vitest';
import { createChallenge, listChallengeIds } from '../../test/challenges';
import { useTestServer } from '../../test/test-server';
import { blockUser, CITY_IDS, createUser, type TestUser } from '../../test/users';
import type { Page } from '../common/pagination';
import type { ChallengeDto } from './dto/challenge.dto';

const server = useTestServer();
const UPCOMING_DATES = { startDate: '2027-01-18', endDate: '2027-01-21' };
let owner: TestUser;
let rival: TestUser;

beforeEach(async () => {
  [owner, rival] = await Promise.all([createUser(server), createUser(server)]);
});

describe('listing', () => {
  it('orders the own list as invitations, active, upcoming and finished', async () => {
    const finished = await createChallenge(server, [owner], { endDate: '2027-01-15' });
    const upcoming = await createChallenge(server, [owner], UPCOMING_DATES);
    const active = await createChallenge(server, [owner]);
    const invitation = await createChallenge(server, [rival], { inviteeIds: [owner.id] });
    server.setDate('2027-01-16T12:00:00Z');

    expect(await listChallengeIds(server, owner, 'scope=mine')).toEqual([
      invitation.id,
      active.id,
      upcoming.id,
      finished.id,
    ]);
  });

  it('orders the public list by own sport, then own city', async () => {
    const berliner = await createUser(server, { cityId: CITY_IDS.berlin });
    const expectedIds: string[] = [];
    for (const [creator, sport] of [
      [rival, 'run'],
      [berliner, 'run'],
      [rival, 'ride'],
      [berliner, 'ride'],
    ] as const) {
      expectedIds.push((await createChallenge(server, [creator], { sport, title: 'Ordered' })).id);
    }

    expect(await listChallengeIds(server, owner, 'scope=open&query=ordered')).toEqual(expectedIds);
  });

  it("omits joined, invite-only and ended challenges and a blocked owner's from the public list", async () => {
    const blocked = await createUser(server);
    const title = 'Omitted';
    await createChallenge(server, [rival, owner], { title });
    await createChallenge(server, [rival], { title, access: 'invite' });
    await createChallenge(server, [rival], { title, endDate: '2027-01-15' });
    await createChallenge(server, [blocked], { title });
    await blockUser(server, owner, blocked);
    server.setDate('2027-01-16T12:00:00Z');

    expect(await listChallengeIds(server, owner, 'scope=open&query=omitted')).toEqual([]);
  });

  it.each(['sao paulo', '100%', "o'neil"])('finds a title by "%s"', async (query) => {
    const challenge = await createChallenge(server, [rival], { title: 'O’Neil gives 100% in São Paulo' });

    expect(await listChallengeIds(server, owner, `scope=open&query=${encodeURIComponent(query)}`)).toContain(
      challenge.id,
    );
  });

  it.each(['mine', 'open'])('pages the scope %s without a gap or a repeat', async (scope) => {
    const title = `Paged${scope}`;
    const creations = Array.from({ length: 25 }, (_, index) =>
      createChallenge(server, [rival], { title, sport: index < 10 ? 'run' : 'ride' }),
    );
    const createdIds = (await Promise.all(creations)).map(({ id }) => id);
    const viewer = scope === 'mine' ? rival : owner;
    const query = `scope=${scope}&query=${title}`;

    const firstPage = await server.fetchBody<Page<ChallengeDto>>(viewer, 'get', `/challenges?${query}`);
    const laterIds = await listChallengeIds(server, viewer, `${query}&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items.map(({ id }) => id), ...laterIds].sort()).toEqual(createdIds.sort());
  });
});
