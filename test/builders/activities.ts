import type { ApiSchemas } from '../../src/services/api.types';
import { buildUserSummary, VIEWER_ID } from './users';

/** Three points in Lisbon. */
const POLYLINE = 'k}ikFr_xv@gw@??gw@';

export function buildActivitySummary(
  overrides: Partial<ApiSchemas['ActivitySummary']> = {},
): ApiSchemas['ActivitySummary'] {
  return {
    id: 'activity-1',
    userId: VIEWER_ID,
    sport: 'run',
    title: 'River loop',
    visibility: 'public',
    source: 'phone',
    startedAt: '2027-01-12T07:12:00.000Z',
    distanceM: 8200,
    durationS: 2520,
    movingS: 2460,
    avgPaceSPerKm: 300,
    avgSpeedMps: 8200 / 2460,
    elevGainM: 64,
    exclusionReason: null,
    polyline: POLYLINE,
    polylineGapIndexes: [],
    ...overrides,
  };
}

export function buildActivity(overrides: Partial<ApiSchemas['Activity']> = {}): ApiSchemas['Activity'] {
  return {
    ...buildActivitySummary(),
    user: buildUserSummary('Maya Lopes'),
    syncState: 'synced',
    maxSpeedMps: 4.2,
    avgHr: null,
    notes: null,
    hiddenZones: [],
    ...overrides,
  };
}

export function buildActivityAnalysis(
  overrides: Partial<ApiSchemas['ActivityAnalysis']> = {},
): ApiSchemas['ActivityAnalysis'] {
  return {
    splits: [312, 288].map((movingS) => ({ distanceM: 1000, movingS, elevChangeM: 4 })),
    chartPoints: [0, 1000, 2000].map((distanceM) => ({
      lat: 38.72 + distanceM / 111_195,
      lon: -9.14,
      distanceM,
      altM: 12 + distanceM / 250,
      speedMps: 3.3,
    })),
    bestEfforts: [{ distanceM: 1000, elapsedS: 285 }],
    comparison: null,
    ...overrides,
  };
}

export function buildSegment(overrides: Partial<ApiSchemas['Segment']> = {}): ApiSchemas['Segment'] {
  return {
    id: 'segment-1',
    name: 'Riverside mile',
    sport: 'run',
    polyline: POLYLINE,
    distanceM: 1600,
    elevGainM: 12,
    altitudesM: [4, 10, 16],
    startLat: 38.7223,
    startLon: -9.1393,
    endLat: 38.7313,
    endLon: -9.1303,
    athleteCount: 0,
    recordElapsedS: null,
    viewerBestElapsedS: null,
    createdBy: null,
    ...overrides,
  };
}
