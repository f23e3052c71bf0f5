import type { Sport } from '@outdo/domain';
import type { Context } from '../../src/common/context';
import type { Modules } from '../../src/modules';
import type { OwnProfile } from '../../src/users/dto/user.dto';
import type { Random } from '../random';

export const LISBON = { cityId: 2267057, lat: 38.7223, lon: -9.1393, timeZone: 'Europe/Lisbon' };

export interface DemoContext {
  context: Context;
  modules: Modules;
  random: Random;
  /** The real time at which seeding started. */
  now: Date;
  athletes: OwnProfile[];
  /** Finds an athlete by lower-case, unaccented first name. `maya` is the main demo account. */
  getAthlete: (handle: string) => OwnProfile;
  listAthletesOfSport: (sport: Sport) => OwnProfile[];
  /** Returns the Lisbon wall-clock time `hour` on the day `dayOffset` days from today. */
  getLocalDate: (dayOffset: number, hour: number) => Date;
  /** Runs `action` with the server clock fixed at `date`. */
  runAt: <Result>(date: Date, action: () => Promise<Result>) => Promise<Result>;
}

/** Each file in steps/ exports one as `seedStep`. They run in the order of their file names. */
export type DemoStep = (demo: DemoContext) => Promise<void>;
