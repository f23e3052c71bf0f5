import { calculateDistance, type Coordinate, offsetCoordinate } from '@outdo/domain';
import { describe, expect, it } from 'vitest';
import { uploadActivity, type UploadOptions } from '../../test/activities';
import { useTestServer } from '../../test/test-server';
import { TRACK_ORIGIN } from '../../test/tracks';
import { blockUser, createUser, followUser, type TestUser } from '../../test/users';
import type { Page } from '../common/pagination';
import type { ActivityAnalysisDto, ActivityDto, ActivitySummary, ActivityTrackDto } from './dto/activity.dto';
import { decodePolyline } from './route-polyline';

const server = useTestServer();
const MIN_HIDDEN_RADIUS_M = 200;

async function readActivity(viewer: TestUser, { id, userId }: { id: string; userId: string }) {
  return {
    activity: await server.fetchBody<ActivityDto>(viewer, 'get', `/activities/${id}`),
    track: await server.fetchBody<ActivityTrackDto>(viewer, 'get', `/activities/${id}/track`),
    analysis: await server.fetchBody<ActivityAnalysisDto>(viewer, 'get', `/activities/${id}/analysis`),
    list: await server.fetchBody<Page<ActivitySummary>>(viewer, 'get', `/users/${userId}/activities`),
  };
}

async function readAsOtherAthlete(options: UploadOptions) {
  const owner = await createUser(server, { healthOptIn: true });
  return readActivity(await createUser(server), await uploadActivity(server, owner, options));
}

describe('visibility', () => {
  it.each([
    ['public', 'outsider', 200],
    ['public', 'blocked', 404],
    ['followers', 'follower', 200],
    ['followers', 'outsider', 404],
    ['private', 'follower', 404],
    ['private', 'owner', 200],
  ] as const)('answers a read of a %s activity by a %s with %i', async (visibility, role, expectedStatus) => {
    const owner = await createUser(server);
    const viewer = role === 'owner' ? owner : await createUser(server);
    if (role === 'follower') await followUser(server, viewer, owner);
    if (role === 'blocked') await blockUser(server, owner, viewer);
    const { id } = await uploadActivity(server, owner, { visibility });

    const responses = await Promise.all(
      ['', '/track', '/analysis'].map((suffix) =>
        server.sendRequest(viewer, 'get', `/activities/${id}${suffix}`),
      ),
    );
    const list = await server.sendRequest(viewer, 'get', `/users/${owner.id}/activities`);

    expect(responses.map(({ status }) => status)).toEqual(Array(3).fill(expectedStatus));
    expect(list.text.includes(id)).toBe(expectedStatus === 200);
  });
});

describe('route ends', () => {
  it('sends another athlete no point near either end, also when the route passes the start again', async () => {
    const { activity, track, analysis, list } = await readAsOtherAthlete({
      waypoints: [
        [0, 0],
        [1500, 0],
        [-1500, 0],
        [-1500, 1500],
      ],
    });
    const ends = [TRACK_ORIGIN, offsetCoordinate(TRACK_ORIGIN, -1500, 1500)];
    const getClearanceM = (points: Coordinate[]) =>
      Math.min(...points.flatMap((point) => ends.map((end) => calculateDistance(point, end))));

    const pointLists = [
      track.points,
      analysis.chartPoints,
      ...[activity, ...list.items].map(({ polyline }) => decodePolyline(polyline)),
    ];

    for (const points of pointLists) {
      expect(getClearanceM(points)).toBeGreaterThan(MIN_HIDDEN_RADIUS_M - 1);
      expect(points.length).toBeGreaterThan(1);
    }
    expect(activity).toMatchObject({ hiddenZones: [], polylineGapIndexes: { length: 1 } });
  });

  it('measures charts and splits from the first visible point', async () => {
    const { analysis } = await readAsOtherAthlete({ distanceM: 5000 });

    expect(analysis.chartPoints[0]?.distanceM).toBe(0);
    expect(analysis.splits.reduce((sumM, split) => sumM + split.distanceM, 0)).toBeLessThan(4600);
  });

  it('sends nothing of a route that lies inside the hidden zones', async () => {
    expect(await readAsOtherAthlete({ distanceM: 350 })).toMatchObject({
      activity: { polyline: '' },
      track: { points: [] },
      analysis: { splits: [], chartPoints: [] },
    });
  });

  it('shifts the zones by the same offset for all activities of an athlete', async () => {
    const owner = await createUser(server);
    const [firstZone = TRACK_ORIGIN] = (await uploadActivity(server, owner)).hiddenZones;

    const { hiddenZones } = await uploadActivity(server, owner, { distanceM: 2000 });

    expect(hiddenZones[0]).toEqual(firstZone);
  });

  it('shifts a zone by at most 100 m', async () => {
    const [firstZone = TRACK_ORIGIN] = (await uploadActivity(server, await createUser(server))).hiddenZones;

    expect(calculateDistance(firstZone, TRACK_ORIGIN)).toBeGreaterThan(0);
    expect(calculateDistance(firstZone, TRACK_ORIGIN)).toBeLessThan(100.1);
  });
});

describe('heart rate and notes', () => {
  const readHeartRates = async (owner: TestUser, uploaded: { id: string; userId: string }) => {
    const { activity, track } = await readActivity(owner, uploaded);
    return [activity.avgHr, track.points[0]?.hr];
  };

  it('sends neither to another athlete', async () => {
    const responses = await readAsOtherAthlete({ hr: 151, notes: 'Sore knee' });

    expect(JSON.stringify(responses)).not.toMatch(/Sore knee|"hr"|"avgHr":\d/);
  });

  it('stores heart rate with healthOptIn', async () => {
    const owner = await createUser(server, { healthOptIn: true });

    expect(await readHeartRates(owner, await uploadActivity(server, owner, { hr: 151 }))).toEqual([151, 151]);
  });

  it('stores no heart rate without healthOptIn', async () => {
    const owner = await createUser(server);

    expect(await readHeartRates(owner, await uploadActivity(server, owner, { hr: 151 }))).toEqual([
      null,
      null,
    ]);
  });

  it('erases heart rate when healthOptIn is turned off', async () => {
    const owner = await createUser(server, { healthOptIn: true });
    const activity = await uploadActivity(server, owner, { hr: 151 });

    await server.fetchBody(owner, 'patch', '/me', { healthOptIn: false });

    expect(await readHeartRates(owner, activity)).toEqual([null, null]);
  });
});
