import { randomUUID } from 'node:crypto';
import { type Coordinate, offsetCoordinate } from '@outdo/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { uploadActivity, type UploadOptions } from '../../test/activities';
import { useTestServer } from '../../test/test-server';
import { TRACK_ORIGIN, TRACK_START_TIME_MS, type Waypoint } from '../../test/tracks';
import { createUser, type TestUser } from '../../test/users';
import type { Page } from '../common/pagination';
import type { LeaderboardPage } from '../leaderboards/dto/leaderboard.dto';
import type { ActivityEffort, NearbySegment, OwnEffort, SegmentDto } from './dto/segment.dto';

const server = useTestServer();
const LOOP: Waypoint[] = [
  [0, 0],
  [500, 0],
  [500, 500],
  [0, 500],
  [0, 0],
];

/** Each test has its own area, far from the segments of the others. */
let origin: Coordinate = TRACK_ORIGIN;
let creator: TestUser;
let runner: TestUser;
beforeEach(async () => {
  origin = offsetCoordinate(origin, 0, 50_000);
  [creator, runner] = await Promise.all([createUser(server), createUser(server)]);
});

const uploadRun = (user: TestUser, options: UploadOptions = {}) =>
  uploadActivity(server, user, { origin, distanceM: 3000, ...options });

/** Cuts the middle kilometre out of a private run, so that the leaderboard starts empty. */
async function createSegment(
  options: UploadOptions = {},
  range = { startDistanceM: 1000, endDistanceM: 2000 },
) {
  const activity = await uploadRun(creator, { visibility: 'private', ...options });
  return server.fetchBody<SegmentDto>(creator, 'post', '/segments', {
    activityId: activity.id,
    name: 'Mill road',
    ...range,
  });
}

async function listBestTimes({ id }: { id: string }): Promise<(number | null)[]> {
  const page = await server.fetchBody<LeaderboardPage>(runner, 'get', `/segments/${id}/leaderboard`);
  return page.items.map(({ value }) => value);
}

async function listEfforts(viewer: TestUser, { id }: { id: string }) {
  return (await server.fetchBody<{ items: ActivityEffort[] }>(viewer, 'get', `/activities/${id}/efforts`))
    .items;
}

describe('creating', () => {
  it("returns the trimmed stretch with the creator's time", async () => {
    expect(await createSegment({ visibility: 'public' })).toMatchObject({
      sport: 'run',
      distanceM: expect.closeTo(1000) as number,
      elevGainM: expect.closeTo(10) as number,
      startLat: expect.closeTo(offsetCoordinate(origin, 1000, 0).lat, 6) as number,
      createdBy: creator.id,
      athleteCount: 1,
      recordElapsedS: 300,
    });
  });

  it('hides the creator from other athletes', async () => {
    const { id } = await createSegment();

    const response = await server.sendRequest(runner, 'get', `/segments/${id}`);

    expect([response.status, response.text.includes(creator.id)]).toEqual([200, false]);
  });

  it('matches existing activities in a job', async () => {
    await uploadRun(runner, { durationS: 750 });
    const segment = await createSegment();

    await server.runDueJobs();

    expect(await listBestTimes(segment)).toEqual([250]);
  });

  it("answers 403 for another athlete's activity", async () => {
    const body = {
      activityId: (await uploadRun(runner)).id,
      name: 'Mine',
      startDistanceM: 0,
      endDistanceM: 500,
    };

    expect((await server.sendRequest(creator, 'post', '/segments', body)).status).toBe(403);
  });

  it.each([
    [900, 950, 'invalid_segment_range'],
    [900, 400, 'invalid_segment_range'],
    [900, 9000, 'invalid_segment_range'],
    [100, 900, 'segment_has_gap'],
  ])('refuses the range from %i to %i m with %s', async (startDistanceM, endDistanceM, expectedCode) => {
    const pauses = [{ startTimeMs: TRACK_START_TIME_MS + 90_000, endTimeMs: TRACK_START_TIME_MS + 150_000 }];
    const activity = await uploadRun(creator, { startedAt: new Date(TRACK_START_TIME_MS), pauses });

    const response = await server.sendRequest(creator, 'post', '/segments', {
      activityId: activity.id,
      name: 'Odd',
      startDistanceM,
      endDistanceM,
    });

    expect(response).toMatchObject({ status: 400, body: { code: expectedCode } });
  });
});

describe('leaderboard', () => {
  it('shows one row for three laps, and three efforts in my times', async () => {
    const segment = await createSegment({ waypoints: LOOP }, { startDistanceM: 0, endDistanceM: 1995 });
    await uploadRun(runner, { waypoints: [...LOOP, ...LOOP, ...LOOP] });

    const ownEfforts = await server.fetchBody<Page<OwnEffort>>(
      runner,
      'get',
      `/segments/${segment.id}/efforts`,
    );

    expect([ownEfforts.items.length, (await listBestTimes(segment)).length]).toEqual([3, 1]);
  });

  it.each<[string, UploadOptions]>([
    ['a ride along a run segment', { sport: 'ride' }],
    ['a private run', { visibility: 'private' }],
    ['a run for followers', { visibility: 'followers' }],
    ['a run that is too fast', { durationS: 300 }],
  ])('leaves out %s', async (_name, options) => {
    const segment = await createSegment();

    await uploadRun(runner, options);

    expect(await listBestTimes(segment)).toEqual([]);
  });

  it.each([
    ['made private', 'patch', { visibility: 'private' }],
    ['changed to a ride', 'patch', { sport: 'ride' }],
    ['deleted', 'delete', undefined],
  ] as const)('falls back to the second best time when the best run is %s', async (_name, method, body) => {
    const segment = await createSegment();
    await uploadRun(runner);
    const best = await uploadRun(runner, { durationS: 750 });

    await server.fetchBody(runner, method, `/activities/${best.id}`, body);

    expect(await listBestTimes(segment)).toEqual([300]);
  });

  it('adds a ride that is changed to a run', async () => {
    const segment = await createSegment();
    const ride = await uploadRun(runner, { sport: 'ride' });

    await server.fetchBody(runner, 'patch', `/activities/${ride.id}`, { sport: 'run' });

    expect(await listBestTimes(segment)).toEqual([300]);
  });

  it('drops the time of a run that becomes a duplicate', async () => {
    const segment = await createSegment();
    const startedAt = new Date(TRACK_START_TIME_MS);
    await uploadRun(runner, { startedAt, durationS: 750 });

    await uploadRun(runner, { startedAt, source: 'watch' });

    expect(await listBestTimes(segment)).toEqual([300]);
  });

  it('answers 404 for an unknown segment', async () => {
    expect((await server.sendRequest(runner, 'get', `/segments/${randomUUID()}/leaderboard`)).status).toBe(
      404,
    );
  });
});

describe("an activity's efforts", () => {
  it('marks the personal best for the owner only', async () => {
    await createSegment();
    const run = await uploadRun(runner);

    expect(await listEfforts(runner, run)).toMatchObject([
      { segmentName: 'Mill road', elapsedS: 300, isPersonalBest: true },
    ]);
    expect(await listEfforts(creator, run)).toMatchObject([{ isPersonalBest: false }]);
  });

  it('hides an effort near a route end from other athletes', async () => {
    await createSegment();
    const run = await uploadRun(runner, { distanceM: 2100 });

    expect([(await listEfforts(runner, run)).length, (await listEfforts(creator, run)).length]).toEqual([
      1, 0,
    ]);
  });

  it('answers 404 for a private activity', async () => {
    const run = await uploadRun(runner, { visibility: 'private' });

    expect((await server.sendRequest(creator, 'get', `/activities/${run.id}/efforts`)).status).toBe(404);
  });
});

describe('nearby', () => {
  const listNearby = (query = '') =>
    server.fetchBody<Page<NearbySegment>>(
      runner,
      'get',
      `/segments?lat=${origin.lat}&lon=${origin.lon}${query}`,
    );

  it('lists the segments within 10 km, nearest first', async () => {
    for (const northM of [8900, 0, 9100])
      await createSegment({ origin: offsetCoordinate(origin, northM, 0) });

    expect((await listNearby()).items.map(({ distanceToStartM }) => distanceToStartM)).toEqual([1000, 9900]);
  });

  it('filters by sport', async () => {
    await createSegment();
    const rideSegment = await createSegment({ sport: 'ride' });

    expect((await listNearby('&sport=ride')).items).toMatchObject([{ id: rideSegment.id }]);
  });
});

describe('deleting', () => {
  it("removes the creator's segment", async () => {
    const { id } = await createSegment({ visibility: 'public' });

    await server.fetchBody(creator, 'delete', `/segments/${id}`);
    await server.runDueJobs();

    expect((await server.sendRequest(runner, 'get', `/segments/${id}/leaderboard`)).status).toBe(404);
  });

  it('answers 403 to another athlete', async () => {
    const { id } = await createSegment();

    expect((await server.sendRequest(runner, 'delete', `/segments/${id}`)).status).toBe(403);
  });

  it("keeps a segment and the others' times when its creator's account is deleted", async () => {
    const segment = await createSegment({ visibility: 'public', durationS: 750 });
    await uploadRun(runner);

    await server.fetchBody(creator, 'delete', '/me', {});
    await server.runDueJobs();

    expect(await listBestTimes(segment)).toEqual([300]);
  });
});
