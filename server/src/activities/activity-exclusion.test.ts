import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { useTestServer } from '../../test/test-server';
import { TRACK_START_TIME_MS } from '../../test/tracks';
import { createUser, type TestUser } from '../../test/users';
import type { ActivitiesChangedEvent } from './activities.service';
import type { ActivityDto } from './dto/activity.dto';

const server = useTestServer();
const startedAt = new Date(TRACK_START_TIME_MS);

const getActivity = (user: TestUser, { id }: { id: string }) =>
  server.fetchBody<ActivityDto>(user, 'get', `/activities/${id}`);

describe('too-fast rule', () => {
  it('saves a run at 8 m/s as too fast', async () => {
    const run = await uploadActivity(server, await createUser(server), { distanceM: 2000, durationS: 250 });

    expect(run.exclusionReason).toBe('tooFast');
  });

  it('counts it once it is changed to a ride', async () => {
    const user = await createUser(server);
    const { id } = await uploadActivity(server, user, { distanceM: 2000, durationS: 250 });

    const ride = await server.fetchBody<ActivityDto>(user, 'patch', `/activities/${id}`, { sport: 'ride' });

    expect(ride.exclusionReason).toBeNull();
  });
});

describe('duplicate rule', () => {
  it.each([
    ['a longer second', { durationS: 1600 }, ['duplicate', null]],
    ['an equally long second', {}, [null, 'duplicate']],
    ['a second that overlaps by half', { startedAt: new Date(TRACK_START_TIME_MS + 750_000) }, [null, null]],
    ['a longer second that is too fast', { distanceM: 20_000, durationS: 1600 }, [null, 'tooFast']],
  ])('evaluates %s', async (_name, secondOptions, expectedReasons) => {
    const user = await createUser(server);
    const first = await uploadActivity(server, user, { startedAt });

    const second = await uploadActivity(server, user, { startedAt, source: 'watch', ...secondOptions });

    expect([(await getActivity(user, first)).exclusionReason, second.exclusionReason]).toEqual(
      expectedReasons,
    );
  });

  it('counts the duplicate once the longer activity is deleted', async () => {
    const user = await createUser(server);
    const shorter = await uploadActivity(server, user, { startedAt });
    const longer = await uploadActivity(server, user, { startedAt, durationS: 1600 });

    await server.fetchBody(user, 'delete', `/activities/${longer.id}`);

    expect((await getActivity(user, shorter)).exclusionReason).toBeNull();
  });

  it('reports the former duplicate to the handlers when the longer activity is deleted', async () => {
    const user = await createUser(server);
    const shorter = await uploadActivity(server, user, { startedAt });
    const longer = await uploadActivity(server, user, { startedAt, durationS: 1600 });
    const events: ActivitiesChangedEvent[] = [];
    server.app.modules.activities.service.onActivitiesChanged.addHandler((_transaction, event) =>
      Promise.resolve(events.push(event)),
    );

    await server.fetchBody(user, 'delete', `/activities/${longer.id}`);

    expect(events[0]?.activities.map(({ id }) => id)).toEqual([longer.id, shorter.id]);
  });
});
