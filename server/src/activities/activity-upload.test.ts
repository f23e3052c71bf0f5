import { LIMITS } from '@outdo/domain';
import { describe, expect, it } from 'vitest';
import { buildUpload, getAnalysis, uploadActivity } from '../../test/activities';
import { useTestServer } from '../../test/test-server';
import { TRACK_ORIGIN, TRACK_START_TIME_MS } from '../../test/tracks';
import { createUser } from '../../test/users';
import type { ActivityTrackDto } from './dto/activity.dto';

const server = useTestServer();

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

    const { splits, chartPoints } = await getAnalysis(server, user, ride);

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
