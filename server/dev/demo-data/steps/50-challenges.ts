import { addMilliseconds, HOUR_MS } from '../../../src/common/clock';
import { runDueJobs } from '../../run-due-jobs';
import { CORE_ATHLETE_COUNT } from '../athletes';
import { uploadDemoActivity } from '../demo-activities';
import { createDemoChallenge, type DemoChallenge } from '../demo-challenges';
import type { DemoContext, DemoStep } from '../demo-context';

function planOwnChallenges({ getAthlete, listAthletesOfSport }: DemoContext): DemoChallenge[] {
  const getAthletes = (handles: string) => handles.split(' ').map(getAthlete);
  return [
    {
      owner: getAthlete('sara'),
      title: 'Fastest 5K of the week',
      sport: 'run',
      type: 'bestTime',
      targetValue: 5000,
      access: 'invite',
      dayOffsets: [-7, -1],
      participants: getAthletes('maya ana tom li noah eva'),
    },
    {
      owner: getAthlete('maya'),
      title: 'Distance duel',
      description: 'Loser buys breakfast.',
      sport: 'run',
      type: 'distanceTotal',
      access: 'invite',
      dayOffsets: [-5, 1],
      participants: getAthletes('rui'),
    },
    {
      owner: getAthlete('tom'),
      title: 'First to 10 wins',
      sport: 'tennis',
      type: 'matchWins',
      targetValue: 10,
      access: 'public',
      dayOffsets: [-14, 16],
      participants: listAthletesOfSport('tennis').slice(0, 24),
    },
    {
      owner: getAthlete('maya'),
      title: 'Long weekend 200',
      description: 'Three days, 200 km. Sintra counts as flat.',
      sport: 'ride',
      type: 'distanceTotal',
      targetValue: 200_000,
      access: 'invite',
      dayOffsets: [4, 6],
      participants: getAthletes('ana tom li'),
      invitees: getAthletes('eva noah'),
    },
    {
      owner: getAthlete('rui'),
      title: 'Fastest 5 km in 7 days',
      sport: 'run',
      type: 'bestTime',
      targetValue: 5000,
      access: 'invite',
      dayOffsets: [-1, 5],
      participants: [],
      invitees: getAthletes('maya'),
    },
  ];
}

function planPublicChallenges({ getAthlete, listAthletesOfSport }: DemoContext): DemoChallenge[] {
  const rules = [
    { title: 'Coastal 500', sport: 'ride', type: 'distanceTotal', targetValue: 500_000, dayOffsets: [3, 32] },
    { title: 'Padel ladder', sport: 'padel', type: 'matchWins', dayOffsets: [-10, 19] },
    {
      title: 'Riverside 50',
      sport: 'run',
      type: 'distanceTotal',
      targetValue: 50_000,
      dayOffsets: [-12, 11],
    },
    { title: 'Fastest 20 km', sport: 'ride', type: 'bestTime', targetValue: 20_000, dayOffsets: [-13, 14] },
    { title: 'Five-a-side season', sport: 'football', type: 'matchWins', dayOffsets: [-20, 60] },
  ] satisfies Partial<DemoChallenge>[];
  return rules.map((fields, index) => {
    const athletes = listAthletesOfSport(fields.sport).filter((athlete) => athlete !== getAthlete('maya'));
    const [owner = getAthlete('ian'), ...participants] = athletes.slice(index, 20 - index);
    return { ...fields, access: 'public', owner, participants };
  });
}

/** Maya trains more than the athletes outside the core group, so she wins. */
async function seedFinalChallenge(demo: DemoContext): Promise<void> {
  const owner = demo.getAthlete('maya');
  const challengeId = await createDemoChallenge(demo, {
    owner,
    title: 'Sunrise club',
    sport: 'run',
    type: 'distanceTotal',
    targetValue: 40_000,
    access: 'invite',
    dayOffsets: [-30, -17],
    participants: demo.listAthletesOfSport('run').slice(CORE_ATHLETE_COUNT, CORE_ATHLETE_COUNT + 7),
  });
  await demo.runAt(demo.getLocalDate(-15, 0), () => runDueJobs(demo.context));
  await demo.modules.notifications.service.markPathRead(
    demo.context.database,
    owner.id,
    `/challenges/${challengeId}`,
  );
}

/** Moves a few ranks today. */
async function seedLatestRuns(demo: DemoContext): Promise<void> {
  const { reads, memberships } = demo.modules.challenges;
  const { items } = await reads.listChallenges(demo.getAthlete('ana').id, {
    scope: 'mine',
    query: 'Lisbon 100K',
  });
  for (const challenge of items) {
    for (const { id } of demo.listAthletesOfSport('run')) await memberships.setMuted(id, challenge.id, false);
  }
  for (const handle of ['rui', 'ines', 'eva', 'noah']) {
    const startedAt = addMilliseconds(demo.now, -HOUR_MS);
    await uploadDemoActivity(demo, demo.getAthlete(handle).id, { routeName: 'riverLoop', startedAt });
  }
}

export const seedStep: DemoStep = async (demo) => {
  await seedFinalChallenge(demo);
  const { id: userId } = demo.getAthlete('maya');
  for (const challenge of [...planOwnChallenges(demo), ...planPublicChallenges(demo)]) {
    const challengeId = await createDemoChallenge(demo, challenge);
    if (challenge.owner.id === userId) {
      await demo.modules.notifications.service.markPathRead(
        demo.context.database,
        userId,
        `/challenges/${challengeId}`,
      );
    }
  }
  await seedLatestRuns(demo);
};
