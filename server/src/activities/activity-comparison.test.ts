import { describe, expect, it } from 'vitest';
import { buildTrack, getAnalysis, uploadActivity } from '../../test/activities';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';
import { HOUR_MS } from '../common/clock';

const server = useTestServer();

describe('comparison', () => {
  const otherOrigin = { lat: 38.8, lon: -9.2 };
  const getDateHoursAgo = (hourCount: number) => new Date(server.getDate().getTime() - hourCount * HOUR_MS);

  it('prefers the same route to a more recent similar distance', async () => {
    const user = await createUser(server);
    const sameRoute = await uploadActivity(server, user, { startedAt: getDateHoursAgo(72), durationS: 1582 });
    await uploadActivity(server, user, { startedAt: getDateHoursAgo(48), origin: otherOrigin });

    const { comparison } = await getAnalysis(server, user, await uploadActivity(server, user));

    expect(comparison).toMatchObject({ basis: 'sameRoute', activityId: sameRoute.id, movingS: 1582 });
  });

  it('falls back to a similar distance', async () => {
    const user = await createUser(server);
    const points = buildTrack({ distanceM: 5300, origin: otherOrigin });
    const similar = await uploadActivity(server, user, { points });

    const { comparison } = await getAnalysis(server, user, await uploadActivity(server, user));

    expect(comparison).toMatchObject({ basis: 'similarDistance', activityId: similar.id });
  });

  it('ignores a later activity', async () => {
    const user = await createUser(server);
    const earlier = await uploadActivity(server, user, { startedAt: getDateHoursAgo(48) });
    await uploadActivity(server, user);

    expect((await getAnalysis(server, user, earlier)).comparison).toBeNull();
  });
});
