import { createDemoChallenge } from '../demo-challenges';
import type { DemoStep } from '../demo-context';

/** Exists before the activities, so that each of them records how it changed a rank. */
export const seedStep: DemoStep = async (demo) => {
  const challengeId = await createDemoChallenge(demo, {
    owner: demo.getAthlete('ana'),
    title: 'Lisbon 100K',
    description:
      'One month, 100 km, any pace. Everyone who gets there is invited to pastéis in Belém on the last morning.',
    sport: 'run',
    type: 'distanceTotal',
    targetValue: 100_000,
    access: 'public',
    dayOffsets: [-22, 8],
    participants: demo.listAthletesOfSport('run'),
  });
  // Keeps three weeks of overtaking out of the inboxes. A later step unmutes it.
  for (const { id } of demo.listAthletesOfSport('run')) {
    await demo.modules.challenges.memberships.setMuted(id, challengeId, true);
  }
};
