import { DateTime } from 'luxon';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../../src/common/clock';
import { getHandle } from '../athletes';
import { type DemoContext, type DemoStep, LISBON } from '../demo-context';
import {
  arrangeDemoMatch,
  createDemoMatch,
  type DemoMatch,
  type DemoResult,
  generateSets,
  playDemoMatch,
  submitDemoResult,
} from '../matches';

const TENNIS_CLUB = 'Jacaranda Tennis Club';
const PADEL_CLUB = 'Riverside Padel';
const PARK_COURTS = 'Aqueduct Park Courts';
const ARENA = 'Seven Hills Arena';
const MAX_SEASON_DAY_COUNT = 80;

/** Each entry is "winner loser". */
const TENNIS_SEASON = `noah eva, noah tom, noah sara, noah rui, noah li, noah ian, noah maya, eva tom, eva li, eva ana, eva rui,
  eva joao, eva ines, tom sara, tom ian, tom marta, tom ana, tom maya, sara maya, sara li, sara ines, sara joao, li rui,
  li ana, li marta, li ian, rui ana, rui ines, rui joao, maya sara, maya rui, maya ian, ana ines, ana marta, ian joao,
  ines marta`;
const EARLIER_TENNIS = 'rui maya, maya ines, eva maya, maya joao, maya ana, li maya, maya rui, maya marta';
/** Each entry is the winning pair and then the losing pair. */
const PADEL_SEASON = `maya ana tom li, maya ana rui sara, tom li noah eva, noah eva maya ana, rui sara ian ines,
  tom li joao marta, maya rui ian joao, noah eva rui sara, ana ines marta sara, tom noah li ian`;

function parseEntries(text: string): string[][] {
  return text.split(/,\s+/).map((entry) => entry.split(' '));
}

/** A past date in the current calendar year, also on 1 January. */
function pickSeasonDate({ now, random, getLocalDate }: DemoContext): Date {
  const elapsedDayCount = Math.min(
    MAX_SEASON_DAY_COUNT,
    DateTime.fromJSDate(now, { zone: LISBON.timeZone }).ordinal - 1,
  );
  if (elapsedDayCount === 0) return addMilliseconds(now, -MINUTE_MS);
  return getLocalDate(-random.getInteger(1, elapsedDayCount), random.pickItem([8, 12.5, 18, 19, 20]));
}

function listResults(demo: DemoContext): DemoResult[] {
  const { random, getLocalDate } = demo;
  const createSetsResult = (sport: 'tennis' | 'padel', handles: string[], date: Date): DemoResult => ({
    sport,
    date,
    teams: [handles.slice(0, handles.length / 2), handles.slice(handles.length / 2)],
    periods: generateSets(random, 0),
    venueName: sport === 'padel' ? PADEL_CLUB : random.pickItem([TENNIS_CLUB, PARK_COURTS]),
  });
  const otherResults: Omit<DemoResult, 'date'>[] = [
    {
      sport: 'run',
      teams: [['rui'], ['maya'], ['ana'], ['tom']],
      periods: [[1452], [1498], [1611], [1387]],
      locationName: 'Belém riverside, 5 km',
    },
    {
      sport: 'football',
      mode: 'friendly',
      teams: [
        ['maya', 'rui', 'tom', 'li', 'ana'],
        ['noah', 'eva', 'ian', 'sara', 'joao'],
      ],
      periods: [[4], [4]],
      venueName: ARENA,
    },
    {
      sport: 'tennis',
      mode: 'friendly',
      teams: [['maya'], ['eva']],
      periods: [
        [3, 7],
        [6, 5],
      ],
      outcome: 'unfinished',
      venueName: TENNIS_CLUB,
    },
  ];
  return [
    ...parseEntries(EARLIER_TENNIS).map((handles, index) =>
      createSetsResult('tennis', handles, getLocalDate(-170 + index * 12, 19)),
    ),
    ...parseEntries(TENNIS_SEASON).map((handles) =>
      createSetsResult('tennis', handles, pickSeasonDate(demo)),
    ),
    ...parseEntries(PADEL_SEASON).map((handles) => createSetsResult('padel', handles, pickSeasonDate(demo))),
    ...otherResults.map((result) => ({ ...result, date: pickSeasonDate(demo) })),
  ].sort((left, right) => left.date.getTime() - right.date.getTime());
}

function listArrangedMatches(demo: DemoContext): DemoMatch[] {
  const { getLocalDate, now } = demo;
  const nextEvening = getLocalDate(getLocalDate(0, 18.5) > now ? 0 : 1, 19.5);
  const saturdayOffset = 6 - DateTime.fromJSDate(now, { zone: LISBON.timeZone }).weekday;
  const nextSaturdayOffset = saturdayOffset > 0 ? saturdayOffset : saturdayOffset + 7;
  const footballers = demo.listAthletesOfSport('football').map(({ displayName }) => getHandle(displayName));
  const publicMatches: DemoMatch[] = [
    {
      sport: 'padel',
      teams: [['tom', 'ana'], ['li']],
      date: nextEvening,
      venueName: PADEL_CLUB,
      locationName: 'Court 2',
      minLevel: 'intermediate',
      maxLevel: 'advanced',
      note: 'Court is booked for 90 minutes, €7 each. We have spare rackets.',
    },
    {
      sport: 'tennis',
      mode: 'friendly',
      teams: [['noah'], []],
      date: getLocalDate(2, 18),
      venueName: TENNIS_CLUB,
    },
    {
      sport: 'padel',
      mode: 'friendly',
      teamSize: 2,
      teams: [['eva'], []],
      date: getLocalDate(nextSaturdayOffset, 10),
    },
    {
      sport: 'run',
      teams: [['rui'], ['ines'], ['marta'], [], [], []],
      date: getLocalDate(nextSaturdayOffset + 1, 9),
      locationName: 'Belém Tower, 5 km out and back',
    },
    {
      sport: 'tennis',
      teams: [['ian'], []],
      date: getLocalDate(4, 19),
      venueName: PARK_COURTS,
      minLevel: 'intermediate',
      maxLevel: 'intermediate',
    },
    {
      sport: 'football',
      mode: 'friendly',
      teamSize: 5,
      teams: [['joao', ...footballers.slice(0, 3)], footballers.slice(3, 6)],
      date: getLocalDate(3, 21),
      venueName: ARENA,
    },
  ];
  return [
    ...publicMatches.map((match) => ({ ...match, access: 'public' as const })),
    {
      sport: 'tennis',
      teams: [['maya'], ['rui']],
      date: getLocalDate(1, 18),
      venueName: TENNIS_CLUB,
      locationName: 'Court 3',
      note: 'I’ll bring new balls.',
    },
    {
      sport: 'padel',
      teams: [
        ['ana', 'maya'],
        ['noah', 'eva'],
      ],
      date: getLocalDate(3, 19),
      venueName: PADEL_CLUB,
    },
  ];
}

export const seedStep: DemoStep = async (demo) => {
  const { now, runAt, getLocalDate } = demo;
  for (const result of listResults(demo)) await playDemoMatch(demo, result);
  for (const match of listArrangedMatches(demo)) await arrangeDemoMatch(demo, match);

  const pending = await arrangeDemoMatch(demo, {
    sport: 'tennis',
    teams: [['sara'], ['maya']],
    date: addMilliseconds(now, -4 * HOUR_MS),
    venueName: TENNIS_CLUB,
  });
  await runAt(addMilliseconds(now, -2 * HOUR_MS), () =>
    submitDemoResult(demo, pending.organiserId, pending.matchId, {
      periods: [
        [4, 3],
        [6, 6],
      ],
    }),
  );
  await runAt(addMilliseconds(now, -40 * MINUTE_MS), () =>
    createDemoMatch(demo, {
      sport: 'tennis',
      teams: [['tom'], ['maya']],
      date: getLocalDate(5, 10),
      venueName: PARK_COURTS,
      note: 'Time for your revenge?',
    }),
  );
};
