import { randomUUID } from 'node:crypto';
import { LIMITS } from '@outdo/domain';
import { describe, expect, it } from 'vitest';
import { buildTrack, buildUpload, uploadActivity } from '../../test/activities';
import { useTestServer } from '../../test/test-server';
import { TRACK_ORIGIN, TRACK_START_TIME_MS } from '../../test/tracks';
import { createUser, type TestUser } from '../../test/users';
import { MINUTE_MS } from '../common/clock';
import type { Page } from '../common/pagination';
import type { ActivitiesChangedEvent } from './activities.service';
import type { ActivityAnalysisDto, ActivityDto, ActivitySummary, ActivityTrackDto } from './dto/activity.dto';

const server = useTestServer();
const startedAt = new Date(TRACK_START_TIME_MS);

const getActivity = (user: TestUser, { id }: { id: string }) =>
  server.fetchBody<ActivityDto>(user, 'get', `/activities/${id}`);
const getAnalysis = (user: TestUser, { id }: { id: string }) =>
  server.fetchBody<ActivityAnalysisDto>(user, 'get', `/activities/${id}/analysis`);
const listActivities = (user: TestUser, query = '') =>
  server.fetchBody<Page<ActivitySummary>>(user, 'get', `/users/${user.id}/activities${query}`);

describe('upload', () => {
  it('answers 201 with metrics calculated from the points', async () => {
    const upload = buildUpload({ distanceM: 1200, durationS: 360 });

    const response = await server.sendRequest(await createUser(server), 'post', '/activities', upload);

    expect(response).toMatchObject({
      status: 201,
      body: { id: upload.id, distanceM: expect.closeTo(1200, 1) as number, movingS: 360, avgPaceSPerKm: 300 },
    });
  });

  it('answers 200 to a repeat and changes nothing', async () => {
    const user = await createUser(server);
    const activity = await uploadActivity(server, user);

    const repeat = await server.sendRequest(
      user,
      'post',
      '/activities',
      buildUpload({ id: activity.id, title: 'Other' }),
    );

    expect(repeat).toMatchObject({ status: 200, body: activity });
  });

  it('stores one activity for two concurrent uploads of an id', async () => {
    const user = await createUser(server);
    const upload = buildUpload();

    const responses = await Promise.all(
      [1, 2].map(() => server.sendRequest(user, 'post', '/activities', upload)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });

  it('answers 409 for the id of a deleted activity', async () => {
    const user = await createUser(server);
    const { id } = await uploadActivity(server, user);
    await server.fetchBody(user, 'delete', `/activities/${id}`);

    const response = await server.sendRequest(user, 'post', '/activities', buildUpload({ id }));

    expect(response).toMatchObject({ status: 409, body: { code: 'activity_deleted' } });
  });

  it("answers 409 for the id of another athlete's activity", async () => {
    const { id } = await uploadActivity(server, await createUser(server));

    const response = await server.sendRequest(
      await createUser(server),
      'post',
      '/activities',
      buildUpload({ id }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'activity_id_taken' } });
  });

  it('returns the raw points and pauses to the owner', async () => {
    const user = await createUser(server);
    const points = [{ ...TRACK_ORIGIN, t: TRACK_START_TIME_MS, altM: null, hr: null, accuracyM: 45 }];
    const pauses = [{ startTimeMs: 1, endTimeMs: 2 }];
    const { id } = await uploadActivity(server, user, { points, pauses });

    expect(await server.fetchBody<ActivityTrackDto>(user, 'get', `/activities/${id}/track`)).toEqual({
      points,
      pauses,
    });
  });

  it('stores a 10-hour ride of 36,000 points with a small analysis', async () => {
    const user = await createUser(server);
    const ride = await uploadActivity(server, user, {
      sport: 'ride',
      distanceM: 250_000,
      durationS: 36_000,
      intervalS: 1,
    });

    const { splits, chartPoints } = await getAnalysis(user, ride);

    expect([splits.length, chartPoints.length]).toEqual([250, 121]);
  });

  it.each([
    ['points', { points: [] }],
    ['points.0.lat', { points: [{ lat: 91, lon: 0, t: 1 }] }],
    ['points.0.t', { points: [{ lat: 0, lon: 0, t: Date.parse('2027-01-15T12:05:01Z') }] }],
    ['pauses.0.endTimeMs', { pauses: [{ startTimeMs: 2, endTimeMs: 1 }] }],
    ['title', { title: 'x'.repeat(LIMITS.titleLength + 1) }],
    ['sport', { sport: 'tennis' }],
  ])('answers 400 that names %s', async (field, overrides) => {
    const body = { ...buildUpload(), ...overrides };

    const response = await server.sendRequest(await createUser(server), 'post', '/activities', body);

    expect([response.status, Object.keys(response.body.fields ?? {})]).toEqual([400, [field]]);
  });

  it('refuses too many points without reading them', async () => {
    const body = { ...buildUpload(), points: Array<object>(LIMITS.activityPointCount + 1).fill({}) };

    const response = await server.sendRequest(await createUser(server), 'post', '/activities', body);

    expect(response.body.fields).toEqual({ points: 'must have at most 100000 items' });
  });

  it('accepts extreme coordinates and times', async () => {
    const points = [
      { lat: 90, lon: 180, t: 0 },
      { lat: 90, lon: -180, t: 0 },
      { lat: -90, lon: 0, t: TRACK_START_TIME_MS },
    ];

    expect(await uploadActivity(server, await createUser(server), { points })).toMatchObject({
      avgPaceSPerKm: null,
    });
  });
});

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

  it('counts the duplicate, and reports it, once the longer activity is deleted', async () => {
    const user = await createUser(server);
    const shorter = await uploadActivity(server, user, { startedAt });
    const longer = await uploadActivity(server, user, { startedAt, durationS: 1600 });
    const events: ActivitiesChangedEvent[] = [];
    server.app.modules.activities.service.onActivitiesChanged.addHandler((_transaction, event) =>
      Promise.resolve(events.push(event)),
    );

    await server.fetchBody(user, 'delete', `/activities/${longer.id}`);

    expect((await getActivity(user, shorter)).exclusionReason).toBeNull();
    expect(events[0]?.activities.map(({ id }) => id)).toEqual([longer.id, shorter.id]);
  });
});

describe('editing and listing', () => {
  it('keeps one activity, and no run, after a repeat and a change to ride', async () => {
    const user = await createUser(server);
    const id = randomUUID();
    await uploadActivity(server, user, { id });
    await uploadActivity(server, user, { id });

    await server.fetchBody(user, 'patch', `/activities/${id}`, { sport: 'ride' });

    expect((await listActivities(user)).items).toMatchObject([{ id, sport: 'ride' }]);
    expect((await listActivities(user, '?sport=run')).items).toEqual([]);
  });

  it.each(['patch', 'delete'] as const)('answers 403 to a %s by another athlete', async (method) => {
    const { id } = await uploadActivity(server, await createUser(server));

    const response = await server.sendRequest(await createUser(server), method, `/activities/${id}`, {});

    expect(response.status).toBe(403);
  });

  it('pages newest first', async () => {
    const user = await createUser(server);
    const ids: string[] = [];
    for (let index = 0; index < 21; index++)
      ids.push((await uploadActivity(server, user, { distanceM: 200 })).id);

    const firstPage = await listActivities(user);
    const secondPage = await listActivities(user, `?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids);
  });
});

describe('comparison', () => {
  const otherOrigin = { lat: 38.8, lon: -9.2 };
  const hoursAgo = (hourCount: number) => new Date(server.getDate().getTime() - hourCount * 60 * MINUTE_MS);

  it('prefers the same route to a more recent similar distance', async () => {
    const user = await createUser(server);
    const sameRoute = await uploadActivity(server, user, { startedAt: hoursAgo(72), durationS: 1582 });
    await uploadActivity(server, user, { startedAt: hoursAgo(48), origin: otherOrigin });

    const { comparison } = await getAnalysis(user, await uploadActivity(server, user));

    expect(comparison).toMatchObject({ basis: 'sameRoute', activityId: sameRoute.id, movingS: 1582 });
  });

  it('falls back to a similar distance', async () => {
    const user = await createUser(server);
    const points = buildTrack({ distanceM: 5300, origin: otherOrigin });
    const similar = await uploadActivity(server, user, { points });

    const { comparison } = await getAnalysis(user, await uploadActivity(server, user));

    expect(comparison).toMatchObject({ basis: 'similarDistance', activityId: similar.id });
  });

  it('ignores a later activity', async () => {
    const user = await createUser(server);
    const earlier = await uploadActivity(server, user, { startedAt: hoursAgo(48) });
    await uploadActivity(server, user);

    expect((await getAnalysis(user, earlier)).comparison).toBeNull();
  });
});
