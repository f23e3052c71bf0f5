import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildTrack,
  extendTrack,
  TRACK_ORIGIN,
  TRACK_START_TIME_MS,
  type Waypoint,
} from '../../../../test/tracks';
import { offsetCoordinate } from '../geo';
import { processTrack, sliceSamples, type TrackPause, type TrackPoint } from '../tracks';
import { createCheckpoints, findSegmentMatches } from './segment-matching';

const STRAIGHT: Waypoint[] = [
  [0, 0],
  [1000, 0],
];
const LOOP: Waypoint[] = [
  [0, 0],
  [500, 0],
  [500, 500],
  [0, 500],
  [0, 0],
];

/** The tracks move at 0.3 s per metre. */
function findTimes(segment: Waypoint[], points: TrackPoint[], pauses?: TrackPause[]): number[] {
  const checkpoints = createCheckpoints(
    segment.map((waypoint) => offsetCoordinate(TRACK_ORIGIN, ...waypoint)),
  );
  return findSegmentMatches(processTrack(points, pauses), checkpoints).map(({ elapsedS }) =>
    Math.round(elapsedS),
  );
}

it('counts only the second pass when the athlete goes from B to A, then from A to B', () => {
  const points = extendTrack(
    buildTrack({
      waypoints: [
        [1000, 0],
        [0, 0],
      ],
      durationS: 200,
    }),
    { distanceM: 1000 },
  );

  expect(findTimes(STRAIGHT, points)).toEqual([300]);
});

it('interpolates when the start lies midway between fixes 100 m apart', () => {
  expect(
    findTimes(
      STRAIGHT,
      buildTrack({
        waypoints: [
          [-250, 0],
          [1250, 0],
        ],
        intervalS: 30,
      }),
    ),
  ).toEqual([300]);
});

it('finds three efforts in three laps of a loop', () => {
  expect(findTimes(LOOP, buildTrack({ waypoints: [...LOOP, ...LOOP, ...LOOP] }))).toEqual([600, 600, 600]);
});

it.each<[string, Waypoint[], Waypoint[]]>([
  [
    'turns back after 50 m of a 2 km loop',
    LOOP,
    [
      [0, 0],
      [50, 0],
      [0, 0],
    ],
  ],
  [
    'takes a 200 m shortcut between the ends of 5 km',
    [
      [0, 0],
      [2400, 0],
      [2400, 200],
      [0, 200],
    ],
    [
      [0, 0],
      [0, 200],
    ],
  ],
  ['runs the loop in the other direction', LOOP, [...LOOP].reverse()],
  [
    'runs parallel at 40 m',
    STRAIGHT,
    [
      [0, 40],
      [1000, 40],
    ],
  ],
  [
    'makes a 200 m detour',
    STRAIGHT,
    [
      [0, 0],
      [500, 0],
      [500, 200],
      [520, 200],
      [520, 0],
      [1000, 0],
    ],
  ],
  [
    'stops 100 m before the end',
    STRAIGHT,
    [
      [0, 0],
      [900, 0],
    ],
  ],
])('finds no effort when the athlete %s', (_name, segment, waypoints) => {
  expect(findTimes(segment, buildTrack({ waypoints }))).toEqual([]);
});

it('finds an effort that runs parallel at 30 m', () => {
  expect(
    findTimes(
      STRAIGHT,
      buildTrack({
        waypoints: [
          [-100, 30],
          [1100, 30],
        ],
      }),
    ),
  ).toEqual([300]);
});

it('follows a segment through a U-turn', () => {
  const outAndBack: Waypoint[] = [
    [0, 0],
    [500, 0],
    [100, 0],
  ];

  expect(findTimes(outAndBack, buildTrack({ waypoints: outAndBack, intervalS: 1 }))).toEqual([270]);
});

it('leaves out waiting at the start and at the finish', () => {
  const wait = { distanceM: 0, durationS: 120 };

  expect(findTimes(STRAIGHT, extendTrack(extendTrack(buildTrack(wait), { distanceM: 1000 }), wait))).toEqual([
    300,
  ]);
});

it('includes a stop on the way', () => {
  const points = extendTrack(extendTrack(buildTrack({ distanceM: 500 }), { distanceM: 0, durationS: 60 }), {
    distanceM: 500,
  });

  expect(findTimes(STRAIGHT, points)).toEqual([360]);
});

it('finds no effort when a part was covered during a pause', () => {
  const pause = { startTimeMs: TRACK_START_TIME_MS + 100_000, endTimeMs: TRACK_START_TIME_MS + 160_000 };

  expect(findTimes(STRAIGHT, buildTrack({ distanceM: 1000 }), [pause])).toEqual([]);
});

it('finds any slice of a track in that track, with its elapsed time', () => {
  const track = processTrack(buildTrack({ waypoints: LOOP.slice(0, -1), intervalS: 3 }));
  const property = fc.property(
    fc.integer({ min: 0, max: 700 }),
    fc.integer({ min: 100, max: 790 }),
    (startM, lengthM) => {
      const matches = findSegmentMatches(
        track,
        createCheckpoints(sliceSamples(track.samples, startM, startM + lengthM)),
      );

      expect(matches.map(({ elapsedS }) => elapsedS)).toEqual([expect.closeTo(lengthM * 0.3, 0)]);
    },
  );
  fc.assert(property, { seed: 20270115 });
});
