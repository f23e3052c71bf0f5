import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { playMatch, runMatchAction } from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, followUser, type TestUser } from '../../test/users';
import { HOUR_MS } from '../common/clock';
import type { Page } from '../common/pagination';
import type { BadgeDto } from './dto/badge.dto';

const server = useTestServer();

/** Runs the pending evaluations first. */
async function listBadges(user: TestUser, viewer = user) {
  await server.runDueJobs();
  return (await server.fetchBody<Page<BadgeDto>>(viewer, 'get', `/users/${user.id}/badges`)).items;
}

async function findBadge(name: string, user: TestUser, viewer = user) {
  return (await listBadges(user, viewer)).find((badge) => badge.name === name);
}

async function listUnlockedNames(user: TestUser): Promise<string[]> {
  return (await listBadges(user)).filter(({ unlockedAt }) => unlockedAt).map(({ name }) => name);
}

describe('activities', () => {
  it('shows the progress of a locked badge', async () => {
    const runner = await createUser(server);

    await uploadActivity(server, runner, { distanceM: 4000 });

    expect(await findBadge('10 km', runner)).toMatchObject({ unlockedAt: null, value: 4000, progress: 0.4 });
  });

  it('unlocks "10 km" at exactly 10 km in total, counting a private run', async () => {
    const runner = await createUser(server);

    await uploadActivity(server, runner, { distanceM: 6000 });
    await uploadActivity(server, runner, { distanceM: 4000, visibility: 'private' });

    expect(await findBadge('10 km', runner)).toMatchObject({
      unlockedAt: server.getDate().toISOString(),
      progress: 1,
    });
  });

  it('notifies once when several evaluations find the badge earned', async () => {
    const runner = await createUser(server);
    await Promise.all([1, 2, 3].map(() => uploadActivity(server, runner, { distanceM: 11_000 })));

    await Promise.all([server.runDueJobs(), server.runDueJobs()]);

    const notifications = await listNotifications(server, runner, 'badgeUnlocked');
    expect(notifications.filter(({ title }) => title.includes('10 km'))).toHaveLength(1);
  });

  it('unlocks nothing for a run that is too fast', async () => {
    const runner = await createUser(server);

    await uploadActivity(server, runner, { distanceM: 12_000, durationS: 1200 });

    expect(await listUnlockedNames(runner)).toEqual([]);
  });

  it('counts a duplicate once', async () => {
    const runner = await createUser(server);
    const run = { distanceM: 6000, startedAt: '2027-01-15T08:00:00Z' };

    await uploadActivity(server, runner, run);
    await uploadActivity(server, runner, { ...run, source: 'watch' });

    expect(await findBadge('10 km', runner)).toMatchObject({ unlockedAt: null, value: 6000 });
  });

  it('keeps an unlocked badge after its activity is deleted', async () => {
    const runner = await createUser(server);
    const { id } = await uploadActivity(server, runner, { distanceM: 1000 });
    await server.runDueJobs();

    await server.fetchBody(runner, 'delete', `/activities/${id}`);

    expect(await listUnlockedNames(runner)).toEqual(['First run']);
  });
});

describe('matches', () => {
  it('counts a confirmed friendly match for both players, and the win for one', async () => {
    const [winner, loser] = [await createUser(server), await createUser(server)];

    await playMatch(server, winner, loser, { mode: 'friendly' });

    expect(await listUnlockedNames(loser)).toEqual(['First serve']);
    expect([(await findBadge('5 wins', winner))?.value, (await findBadge('5 wins', loser))?.value]).toEqual([
      1, 0,
    ]);
  });

  it('unlocks nothing for an unfinished match', async () => {
    const player = await createUser(server);

    await playMatch(server, player, await createUser(server), { outcome: 'unfinished', periods: [[3], [2]] });

    expect(await listUnlockedNames(player)).toEqual([]);
  });

  it('unlocks nothing for an auto-confirmed match until the opponent approves it', async () => {
    const [player, opponent] = [await createUser(server), await createUser(server)];
    const match = await playMatch(server, player, opponent, { isConfirmed: false });
    await server.advanceClock(73 * HOUR_MS);
    expect(await listUnlockedNames(player)).toEqual([]);

    await runMatchAction(server, opponent, match, 'confirm');

    expect(await listUnlockedNames(player)).toEqual(['First serve']);
  });
});

describe('visibility', () => {
  it.each([
    ['public', { owner: 200, follower: 200, outsider: 200, blocked: 404 }],
    ['followers', { owner: 200, follower: 200, outsider: 404, blocked: 404 }],
    ['private', { owner: 200, follower: 404, outsider: 404, blocked: 404 }],
  ] as const)('answers the viewers of a %s athlete with %o', async (defaultVisibility, expectedStatuses) => {
    const owner = await createUser(server, { defaultVisibility });
    const [follower, outsider, blocked] = [
      await createUser(server),
      await createUser(server),
      await createUser(server),
    ];
    await followUser(server, follower, owner);
    await blockUser(server, owner, blocked);

    const statuses: Record<string, number> = {};
    for (const [role, viewer] of Object.entries({ owner, follower, outsider, blocked })) {
      statuses[role] = (await server.sendRequest(viewer, 'get', `/users/${owner.id}/badges`)).status;
    }

    expect(statuses).toEqual(expectedStatuses);
  });

  it('leaves a private run out of the progress that others see', async () => {
    const runner = await createUser(server);
    await uploadActivity(server, runner, { distanceM: 2000 });
    await uploadActivity(server, runner, { distanceM: 3000, visibility: 'private' });

    expect(await findBadge('10 km', runner, await createUser(server))).toMatchObject({ value: 2000 });
  });
});

it("serves an emblem at a badge's iconUrl", async () => {
  const user = await createUser(server);
  const { items } = await server.fetchBody<Page<BadgeDto>>(user, 'get', `/users/${user.id}/badges`);

  const response = await fetch(server.url + new URL(items[0]?.iconUrl ?? '').pathname);

  expect(await response.text()).toContain('>First run</text>');
});
