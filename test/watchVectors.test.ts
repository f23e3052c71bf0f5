import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  createTrackCalculator,
  findScoreError,
  formatPace,
  formatSpeed,
  offsetCoordinate,
  type ScoreRules,
  SET_FORMAT_CATALOGUE,
  SET_FORMATS,
  type TrackPause,
  type TrackPoint,
} from '@outdo/domain';
import { plainToInstance } from 'class-transformer';
import { calculateScore } from '../dev/gateways/watch/calculateScore';
import { Match } from '../src/models/match.model';
import { Booking } from '../src/models/venue.model';
import { createScoringRules, encodePhoneContext, listUpcomingItems } from '../src/services/watchContext';
import { buildMatch } from './builders/matches';
import { START_TIME_MS } from './builders/recording';
import { LISBON, VIEWER_ID } from './builders/users';
import { buildBooking } from './builders/venues';

/** The Swift tests read these files. With UPDATE_WATCH_FIXTURES set, the committed file is rewritten. */
function expectCommittedVectors(fileName: string, vectors: unknown): void {
  const filePath = path.join(__dirname, '../watch/vectors', fileName);
  if (process.env.UPDATE_WATCH_FIXTURES) writeFileSync(filePath, JSON.stringify(vectors));
  expect(JSON.parse(readFileSync(filePath, 'utf8'))).toEqual(vectors);
}

/** Each step is the time in seconds, the metres north, and optionally the metres east and the accuracy. */
type Step = [timeS: number, northM: number, eastM?: number, accuracyM?: number];

function buildTrackVector(name: string, steps: Step[], pauses: TrackPause[] = []) {
  const points = steps.map(([timeS, northM, eastM = 0, accuracyM = 5]): TrackPoint => {
    const { lat, lon } = offsetCoordinate(LISBON, northM, eastM);
    return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)), t: timeS * 1000, accuracyM };
  });
  const calculator = createTrackCalculator(points, pauses);
  const { distanceM, movingS, avgPaceSPerKm, avgSpeedMps } = calculator.getMetrics();
  return {
    name,
    points,
    pauses,
    distanceM: Number(distanceM.toFixed(4)),
    movingS,
    isAutoPaused: calculator.isAutoPaused(),
    paceText: formatPace(avgPaceSPerKm),
    speedText: formatSpeed(avgSpeedMps),
  };
}

/** 6 fixes, 2 s apart. */
function buildLeg(startS: number, startM: number, speedMps = 3.3): Step[] {
  return Array.from({ length: 6 }, (_, index) => [startS + 2 * index, startM + 2 * index * speedMps]);
}

const SCORE_RULES: ScoreRules[] = [
  ...SET_FORMATS.map((setFormat) => ({
    format: 'sets' as const,
    setFormat,
    maxSetCount: SET_FORMAT_CATALOGUE[setFormat].maxSetCounts[0],
  })),
  ...(['goals', 'points', 'rounds'] as const).map((format) => ({
    format,
    setFormat: null,
    maxSetCount: null,
  })),
];

/** Each digit is the team that scores. Long ties reach the tiebreaks and caps, and the runs end the sets. */
const SET_SEQUENCES = [
  '0'.repeat(60),
  '01'.repeat(31) + '1'.repeat(27) + '0'.repeat(60),
  '0110'.repeat(25),
  '010',
];
const TOTAL_SEQUENCES = ['', '0101', '011'];

const scoreCases = SCORE_RULES.flatMap((scoreRules) =>
  (scoreRules.format === 'sets' ? SET_SEQUENCES : TOTAL_SEQUENCES).map((teamIndexes, index) => {
    const rules = createScoringRules(scoreRules, ['You', 'Rui'], 0);
    const increment = Math.max(...rules.increments);
    const events = [...teamIndexes].map((digit) => ({ teamIndex: Number(digit), increment }));
    const { periods, outcome } = calculateScore(rules, events);
    const name = `${scoreRules.setFormat ?? scoreRules.format} ${index}`;
    return { scoreRules, vector: { name, rules, increment, teamIndexes, periods, outcome } };
  }),
);

afterEach(() => jest.restoreAllMocks());

it('keeps the track vectors equal to the results of TrackCalculator', () => {
  expectCommittedVectors('tracks.json', [
    buildTrackVector('single fix', [[0, 0]]),
    buildTrackVector('even pace', buildLeg(0, 0)),
    buildTrackVector('inaccurate fix', [...buildLeg(0, 0), [12, 40, 20, 31], ...buildLeg(14, 46)]),
    buildTrackVector('outlier', [...buildLeg(0, 0), [12, 40, 400], ...buildLeg(14, 46)]),
    buildTrackVector('stop with drift', [...buildLeg(0, 0), ...buildLeg(12, 33, 0.2), ...buildLeg(24, 40)]),
    buildTrackVector('current stop', [...buildLeg(0, 0), ...buildLeg(12, 33, 0.1)]),
    buildTrackVector('sparse scatter', [...buildLeg(0, 0), [15, 36], [20, 33], [25, 36], [30, 60]]),
    buildTrackVector('short signal gap', [...buildLeg(0, 0), ...buildLeg(130, 430)]),
    buildTrackVector('signal gap over 5 min', [...buildLeg(0, 0), ...buildLeg(320, 900)]),
    buildTrackVector('signal gap over 1 km', [...buildLeg(0, 0), ...buildLeg(200, 1100)]),
    buildTrackVector(
      'manual pause',
      [...buildLeg(0, 0), ...buildLeg(12, 40), ...buildLeg(24, 80)],
      [{ startTimeMs: 11_000, endTimeMs: 23_000 }],
    ),
  ]);
});

it('keeps the score vectors current', () => {
  expectCommittedVectors(
    'scores.json',
    scoreCases.map(({ vector }) => vector),
  );
});

it.each(scoreCases)('accepts the score of vector $vector.name as a result', ({ scoreRules, vector }) => {
  expect(findScoreError(scoreRules, vector)).toBeUndefined();
});

it('keeps the context vector equal to what the phone encodes', () => {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME_MS);
  const upcoming = listUpcomingItems(
    [plainToInstance(Match, buildMatch({ scheduledAt: '2026-06-10T18:00:00Z' }))],
    [
      plainToInstance(
        Booking,
        buildBooking({ startsAt: '2026-06-11T09:00:00Z', endsAt: '2026-06-11T10:00:00Z' }),
      ),
    ],
    VIEWER_ID,
  );

  const json = encodePhoneContext({
    account: { userId: VIEWER_ID, healthOptIn: true },
    upcoming,
    acknowledgedIds: [],
  });

  expectCommittedVectors('context.json', JSON.parse(json));
});
