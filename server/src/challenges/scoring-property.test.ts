import { type Visibility, VISIBILITIES } from '@outdo/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import {
  createChallenge,
  getChallengeLeaderboard,
  joinChallenge,
  type TestChallenge,
} from '../../test/challenges';
import { useTestServer } from '../../test/test-server';
import { createUser, createUsers, type TestUser } from '../../test/users';
import { HOUR_MS } from '../common/clock';

const server = useTestServer();
const USER_COUNT = 3;
const RACE_DISTANCE_M = 2000;
const WINDOW_START_MS = Date.parse('2027-01-15T00:00:00Z');

const sportArbitrary = fc.constantFrom('run', 'run', 'ride');
const visibilityArbitrary = fc.constantFrom<Visibility>('public', ...VISIBILITIES);
const userIndex = fc.nat(USER_COUNT - 1);
const uploadArbitrary = fc.record({
  kind: fc.constant('upload'),
  userIndex,
  sport: sportArbitrary,
  visibility: visibilityArbitrary,
  /** Activities of one athlete in the same hour are duplicates, and hour -1 is outside the window. */
  hour: fc.integer({ min: -1, max: 3 }),
  distanceM: fc.constantFrom(1000, 2000, 3000),
  paceSPerKm: fc.constantFrom(240, 300),
});
const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: uploadArbitrary },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('edit'),
      index: fc.nat(),
      sport: sportArbitrary,
      visibility: visibilityArbitrary,
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('delete'), index: fc.nat() }) },
  {
    weight: 4,
    arbitrary: fc.record({ kind: fc.constantFrom('join', 'join', 'leave'), userIndex, index: fc.nat() }),
  },
);

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type ModelActivity = Generated<typeof uploadArbitrary> & { id: string };

interface Model {
  users: TestUser[];
  /** In the order of their upload. */
  activities: ModelActivity[];
  challenges: (TestChallenge & { userIndexes: Set<number> })[];
}

function pickItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

const getDurationS = ({ distanceM, paceSPerKm }: Generated<typeof uploadArbitrary>) =>
  (distanceM / 1000) * paceSPerKm;

async function applyStep(
  { users, activities, challenges }: Model,
  step: Generated<typeof stepArbitrary>,
): Promise<void> {
  if (step.kind === 'upload') {
    const { sport, visibility, distanceM } = step;
    const startedAt = new Date(WINDOW_START_MS + step.hour * HOUR_MS);
    const options = { sport, visibility, distanceM, startedAt, durationS: getDurationS(step) };
    activities.push({
      ...step,
      id: (await uploadActivity(server, pickItem(users, step.userIndex), options)).id,
    });
  } else if (step.kind === 'edit' || step.kind === 'delete') {
    if (activities.length === 0) return;
    const activity = pickItem(activities, step.index);
    const changes = step.kind === 'edit' ? { sport: step.sport, visibility: step.visibility } : undefined;
    await server.fetchBody(
      pickItem(users, activity.userIndex),
      changes ? 'patch' : 'delete',
      `/activities/${activity.id}`,
      changes,
    );
    if (changes) Object.assign(activity, changes);
    else activities.splice(activities.indexOf(activity), 1);
  } else {
    const challenge = pickItem(challenges, step.index);
    const user = pickItem(users, step.userIndex);
    if (step.kind === 'join') {
      await joinChallenge(server, user, challenge);
      challenge.userIndexes.add(step.userIndex);
    } else if (challenge.userIndexes.delete(step.userIndex)) {
      await server.fetchBody(user, 'post', `/challenges/${challenge.id}/leave`);
    }
  }
}

function calculateExpectedValue(challenge: TestChallenge, ownActivities: ModelActivity[]): number | null {
  const longestFirst = ownActivities.toSorted((left, right) => getDurationS(right) - getDurationS(left));
  const counted = ownActivities.filter(
    (activity) =>
      activity === longestFirst.find(({ hour }) => hour === activity.hour) &&
      activity.hour >= 0 &&
      activity.sport === challenge.sport &&
      (activity.visibility === 'public' ||
        (activity.visibility === 'followers' && challenge.access === 'invite')) &&
      (challenge.type !== 'bestTime' || activity.distanceM >= RACE_DISTANCE_M),
  );
  if (counted.length === 0) return null;
  if (challenge.type === 'bestTime')
    return Math.min(...counted.map(({ paceSPerKm }) => (paceSPerKm * RACE_DISTANCE_M) / 1000));
  return counted.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
}

function calculateExpectedEntries({ users, activities }: Model, challenge: Model['challenges'][number]) {
  const values = [...challenge.userIndexes].map((index) => ({
    userId: pickItem(users, index).id,
    value: calculateExpectedValue(
      challenge,
      activities.filter((activity) => activity.userIndex === index),
    ),
  }));
  const direction = challenge.type === 'bestTime' ? -1 : 1;
  const getRank = (value: number) =>
    1 + values.filter((other) => other.value !== null && other.value * direction > value * direction).length;
  return Object.fromEntries(
    values.map(({ userId, value }) => [userId, { value, rank: value === null ? null : getRank(value) }]),
  );
}

it(
  'equals a calculation from scratch after any uploads, edits, deletions, joins and leaves',
  { timeout: 180_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 35 }),
      async (steps) => {
        const owner = await createUser(server);
        const users = await createUsers(server, USER_COUNT);
        const challenges = await Promise.all([
          createChallenge(server, [owner, ...users]),
          createChallenge(server, [owner, ...users], { access: 'invite' }),
          createChallenge(server, [owner, ...users], { type: 'bestTime', targetValue: RACE_DISTANCE_M }),
        ]);
        const model: Model = {
          users,
          activities: [],
          challenges: challenges.map((challenge) => ({ ...challenge, userIndexes: new Set(users.keys()) })),
        };

        for (const step of steps) await applyStep(model, step);

        for (const challenge of model.challenges) {
          const { items } = await getChallengeLeaderboard(server, owner, challenge);
          const entries = items
            .filter(({ user }) => user?.id !== owner.id)
            .map(({ user, value, rank }) => [user?.id, { value, rank }]);
          expect(Object.fromEntries(entries)).toEqual(calculateExpectedEntries(model, challenge));
        }
      },
    );
    await fc.assert(property, { seed: 20270115, numRuns: 15, endOnFailure: true });
  },
);
