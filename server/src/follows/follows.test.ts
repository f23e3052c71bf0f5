import { describe, expect, it } from 'vitest';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, createUsers, followUser, type TestUser } from '../../test/users';
import type { Page } from '../common/pagination';
import type { Athlete, AthleteProfile } from '../users/dto/user.dto';

const server = useTestServer();

const getProfile = (viewer: TestUser, user: TestUser) =>
  server.fetchBody<AthleteProfile>(viewer, 'get', `/users/${user.id}`);
const listAthletes = (viewer: TestUser, path: string) => server.fetchBody<Page<Athlete>>(viewer, 'get', path);

describe('following', () => {
  it.each([
    ['public', 'following'],
    ['followers', 'requested'],
    ['private', 'requested'],
  ] as const)('answers a follow of a %s athlete with %s', async (defaultVisibility, expectedState) => {
    const follower = await createUser(server);
    const followee = await createUser(server, { defaultVisibility });

    const body = await server.fetchBody(follower, 'put', `/users/${followee.id}/follow`);

    expect(body).toEqual({ followState: expectedState });
  });

  it('leaves no follow when a request is approved and withdrawn at once', async () => {
    const followee = await createUser(server, { defaultVisibility: 'followers' });

    for (const follower of await createUsers(server, 10)) {
      await server.fetchBody(follower, 'put', `/users/${followee.id}/follow`);
      await Promise.all([
        server.sendRequest(followee, 'put', `/me/followers/${follower.id}`),
        server.sendRequest(follower, 'delete', `/users/${followee.id}/follow`),
      ]);
    }

    expect((await getProfile(followee, followee)).followerCount).toBe(0);
  });

  it('shows records once the request is approved', async () => {
    const follower = await createUser(server);
    const followee = await createUser(server, { defaultVisibility: 'followers' });

    await followUser(server, follower, followee);

    expect(await getProfile(follower, followee)).toMatchObject({
      followState: 'following',
      canViewRecords: true,
    });
  });

  it('hides records from a removed follower', async () => {
    const follower = await createUser(server);
    const followee = await createUser(server, { defaultVisibility: 'followers' });
    await followUser(server, follower, followee);

    await server.fetchBody(followee, 'delete', `/me/followers/${follower.id}`);

    expect(await getProfile(follower, followee)).toMatchObject({
      followState: 'none',
      canViewRecords: false,
    });
  });

  it('returns 404 for the approval of a request that was never made', async () => {
    const [user, outsider] = [await createUser(server), await createUser(server)];

    const { status } = await server.sendRequest(user, 'put', `/me/followers/${outsider.id}`);

    expect(status).toBe(404);
  });

  it('notifies once when an athlete follows, unfollows and follows again', async () => {
    const [follower, followee] = [await createUser(server), await createUser(server)];

    await followUser(server, follower, followee);
    await server.fetchBody(follower, 'delete', `/users/${followee.id}/follow`);
    await followUser(server, follower, followee);

    expect(await listNotifications(server, followee)).toHaveLength(1);
  });

  it('lists each of 25 followers once across two pages', async () => {
    const followee = await createUser(server);
    const followers = await createUsers(server, 25);
    await Promise.all(followers.map((follower) => followUser(server, follower, followee)));

    const firstPage = await listAthletes(followee, `/users/${followee.id}/followers`);
    const secondPage = await listAthletes(
      followee,
      `/users/${followee.id}/followers?cursor=${firstPage.nextCursor}`,
    );

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(followers.map(({ id }) => id).sort());
  });
});

describe('blocking', () => {
  it('hides each profile from the other athlete', async () => {
    const [blocker, blocked] = [await createUser(server), await createUser(server)];

    await blockUser(server, blocker, blocked);

    expect((await server.sendRequest(blocker, 'get', `/users/${blocked.id}`)).status).toBe(404);
    expect((await server.sendRequest(blocked, 'get', `/users/${blocker.id}`)).status).toBe(404);
  });

  it('ends follows in both directions, also after an unblock', async () => {
    const [blocker, blocked] = [await createUser(server), await createUser(server)];
    await followUser(server, blocker, blocked);
    await followUser(server, blocked, blocker);

    await blockUser(server, blocker, blocked);
    await server.fetchBody(blocker, 'delete', `/users/${blocked.id}/block`);

    expect(await getProfile(blocker, blocked)).toMatchObject({
      followState: 'none',
      isFollowingViewer: false,
    });
  });

  it('lists the blocked athlete for the blocker', async () => {
    const [blocker, blocked] = [await createUser(server), await createUser(server)];

    await blockUser(server, blocker, blocked);

    expect((await listAthletes(blocker, '/me/blocks')).items).toMatchObject([{ id: blocked.id }]);
  });
});
