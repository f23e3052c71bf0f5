import { describe, expect, it } from 'vitest';
import { createPlayer } from '../../test/opponents';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';

const server = useTestServer();

const getProfile = (user: TestUser) => server.fetchBody(user, 'get', '/me/playing-profile');
const requestOverlap = (viewer: TestUser, user: TestUser) =>
  server.sendRequest(viewer, 'get', `/users/${user.id}/shared-availability`);

describe('the playing profile', () => {
  it.each([
    ['public', true],
    ['followers', false],
    ['private', false],
  ] as const)('of a new %s athlete has isOpenToPlay %s', async (defaultVisibility, isOpenToPlay) => {
    const user = await createUser(server, { defaultVisibility });

    expect(await getProfile(user)).toEqual({
      availabilityMask: 0,
      hasAnsweredAvailability: false,
      isOpenToPlay,
    });
  });

  it('counts an empty availability as an answer', async () => {
    const user = await createPlayer(server, { availabilityMask: 0 });

    expect(await getProfile(user)).toMatchObject({ hasAnsweredAvailability: true });
  });

  it('keeps the availability when only the switch changes', async () => {
    const user = await createPlayer(server, { availabilityMask: 0b101 });

    await server.fetchBody(user, 'patch', '/me/playing-profile', { isOpenToPlay: false });

    expect(await getProfile(user)).toMatchObject({ availabilityMask: 0b101, isOpenToPlay: false });
  });

  it('keeps a chosen switch when the default visibility changes', async () => {
    const user = await createPlayer(server, { defaultVisibility: 'private', isOpenToPlay: false });

    await server.fetchBody(user, 'patch', '/me', { defaultVisibility: 'public' });

    expect(await getProfile(user)).toMatchObject({ isOpenToPlay: false });
  });

  it.each([-1, 2 ** 21, 1.5])('refuses the availabilityMask %d', async (availabilityMask) => {
    const { status } = await server.sendRequest(await createUser(server), 'patch', '/me/playing-profile', {
      availabilityMask,
    });

    expect(status).toBe(400);
  });
});

describe('shared availability', () => {
  it('is the overlap of the two athletes', async () => {
    const viewer = await createPlayer(server, { availabilityMask: 0b011 });
    const player = await createPlayer(server, { availabilityMask: 0b110 });

    expect((await requestOverlap(viewer, player)).body).toEqual({ sharedAvailabilityMask: 0b010 });
  });

  it('is empty for an athlete who is not open to play', async () => {
    const viewer = await createPlayer(server, { availabilityMask: 0b011 });
    const player = await createPlayer(server, { availabilityMask: 0b011, isOpenToPlay: false });

    expect((await requestOverlap(viewer, player)).body).toEqual({ sharedAvailabilityMask: 0 });
  });

  it('returns 404 after a block', async () => {
    const [viewer, player] = [await createUser(server), await createUser(server)];

    await blockUser(server, player, viewer);

    expect((await requestOverlap(viewer, player)).status).toBe(404);
  });
});
