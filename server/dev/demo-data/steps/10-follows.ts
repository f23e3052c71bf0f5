import { CORE_ATHLETE_COUNT } from '../athletes';
import type { DemoStep } from '../demo-context';

export const seedStep: DemoStep = async ({ modules, athletes, random, runAt, getLocalDate }) => {
  const coreAthletes = athletes.slice(0, CORE_ATHLETE_COUNT);
  for (const follower of athletes) {
    const followees = new Set([
      ...random.pickItems(coreAthletes, coreAthletes.includes(follower) ? 12 : 5),
      ...random.pickItems(athletes, 6),
    ]);
    followees.delete(follower);
    for (const followee of followees) {
      await runAt(getLocalDate(-random.getInteger(100, 190), random.getFloat(8, 22)), () =>
        modules.follows.service.followUser(follower.id, followee.id),
      );
    }
  }
  for (const athlete of athletes) await modules.notifications.service.markRead(athlete.id, undefined);
};
