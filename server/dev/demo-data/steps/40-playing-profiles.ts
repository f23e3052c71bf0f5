import { createAvailabilityMask, DAYS_OF_WEEK, WEEKEND_DAYS, WORKING_DAYS } from '@outdo/domain';
import type { Random } from '../../random';
import type { DemoStep } from '../demo-context';

const MAYA_AVAILABILITY_MASK =
  createAvailabilityMask(['Tuesday', 'Thursday'], ['evening']) |
  createAvailabilityMask(WEEKEND_DAYS, ['morning']);

function pickAvailabilityMask(random: Random): number {
  return (
    createAvailabilityMask(random.pickItems(WORKING_DAYS, random.getInteger(2, 4)), ['evening']) |
    createAvailabilityMask(random.pickItems(WEEKEND_DAYS, random.getInteger(0, 1)), [
      'morning',
      'afternoon',
    ]) |
    createAvailabilityMask(random.pickItems(DAYS_OF_WEEK, 1), ['afternoon'])
  );
}

export const seedStep: DemoStep = async ({ modules, athletes, random, getAthlete }) => {
  for (const athlete of athletes) {
    const availabilityMask =
      athlete === getAthlete('maya') ? MAYA_AVAILABILITY_MASK : pickAvailabilityMask(random);
    await modules.opponents.playingProfiles.updateProfile(athlete.id, { availabilityMask });
  }
};
