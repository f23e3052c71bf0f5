import type { Level } from '@outdo/domain';
import { HOUR_MS } from '../../../src/common/clock';
import type { OwnProfile } from '../../../src/users/dto/user.dto';
import { CORE_ATHLETE_COUNT } from '../athletes';
import { type DemoActivityOptions, uploadDemoActivity } from '../demo-activities';
import type { DemoContext, DemoStep } from '../demo-context';
import type { DemoRouteName } from '../demo-routes';

type PlannedActivity = DemoActivityOptions & { userId: string };

const OWN_WEEK_COUNT = 12;
const OTHER_DAY_COUNT = 35;
const MAX_DURATION_MS = 2 * HOUR_MS;
const RUN_ROUTES: DemoRouteName[] = [
  'riverLoop',
  'riverLoop',
  'parkLoop',
  'parkLoop',
  'gardenLaps',
  'oldTown',
  'cityLong',
];
const RIDE_ROUTES: DemoRouteName[] = ['forestRide', 'riverRide'];
const RUN_SPEEDS_MPS: Record<Level, number> = { beginner: 2.55, intermediate: 3.1, advanced: 3.6 };
const RIDE_SPEED_RATIO = 2.25;

/** Maya trains three or four times a week, and gets a little faster. */
function planOwnActivities({ getAthlete, getLocalDate, random }: DemoContext): PlannedActivity[] {
  const userId = getAthlete('maya').id;
  return Array.from({ length: OWN_WEEK_COUNT }, (_item, weekIndex): PlannedActivity[] => {
    const planActivity = (daysAgo: number, hour: number, routeName: DemoRouteName, speedRatio = 1) => ({
      userId,
      routeName,
      startedAt: getLocalDate(-7 * weekIndex - daysAgo, hour + random.getFloat(0, 0.5)),
      speedMps: (3.5 - 0.1 * Math.sqrt(weekIndex) + random.getFloat(-0.02, 0.02)) * speedRatio,
    });
    const isEvenWeek = weekIndex % 2 === 0;
    return [
      {
        ...planActivity(1, 7, 'riverLoop'),
        title: 'River loop',
        notes:
          weekIndex === 0 ? 'Cool morning, no wind by the river. Held the pace up the last hill.' : undefined,
      },
      {
        ...planActivity(3, 18.5, isEvenWeek ? 'parkLoop' : 'gardenLaps', isEvenWeek ? 1.02 : 0.88),
        visibility: weekIndex % 4 === 1 ? 'private' : 'public',
      },
      { ...planActivity(6, 9, isEvenWeek ? 'cityLong' : 'oldTown', 0.93), source: 'watch' },
      ...(weekIndex % 3 === 2 ? [] : [planActivity(5, 10, isEvenWeek ? 'forestRide' : 'riverRide', 2.15)]),
    ];
  }).flat();
}

function planOtherActivities(
  { athletes, getLocalDate, random }: DemoContext,
  athlete: OwnProfile,
): PlannedActivity[] {
  const isCore = athletes.indexOf(athlete) < CORE_ATHLETE_COUNT;
  return athlete.sports.flatMap(({ sport, level }) => {
    if (sport !== 'run' && sport !== 'ride') return [];
    const isRun = sport === 'run';
    const activityCount = isRun
      ? random.getInteger(isCore ? 8 : 2, isCore ? 12 : 5)
      : random.getInteger(1, isCore ? 4 : 2);
    const speedMps = RUN_SPEEDS_MPS[level] * random.getFloat(0.94, 1.08) * (isRun ? 1 : RIDE_SPEED_RATIO);
    const spacingDays = Math.floor(OTHER_DAY_COUNT / activityCount);
    return Array.from({ length: activityCount }, (_item, index) => {
      const daysAgo = index * spacingDays + random.getInteger(0, spacingDays - 1);
      const hour = isRun ? random.pickItem([6.5, 7.5, 18, 19]) : 11;
      return {
        userId: athlete.id,
        routeName: random.pickItem(isRun ? RUN_ROUTES : RIDE_ROUTES),
        startedAt: getLocalDate(-daysAgo, hour + random.getFloat()),
        speedMps: speedMps * random.getFloat(0.95, 1.05),
        visibility: random.getFloat() < 0.06 ? 'private' : (athlete.defaultVisibility ?? 'private'),
      };
    });
  });
}

export const seedStep: DemoStep = async (demo) => {
  const otherAthletes = demo.athletes.filter((athlete) => athlete !== demo.getAthlete('maya'));
  const plan = [
    ...planOwnActivities(demo),
    ...otherAthletes.flatMap((athlete) => planOtherActivities(demo, athlete)),
  ]
    .filter(({ startedAt }) => startedAt.getTime() + MAX_DURATION_MS < demo.now.getTime())
    .sort((left, right) => left.startedAt.getTime() - right.startedAt.getTime());
  for (const { userId, ...options } of plan) await uploadDemoActivity(demo, userId, options);
};
