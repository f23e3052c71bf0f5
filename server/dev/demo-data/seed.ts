import { readdir } from 'node:fs/promises';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import type { App } from '../../src/app';
import type { OwnProfile } from '../../src/users/dto/user.dto';
import type { DevDependencies } from '../dev-dependencies';
import { Random } from '../random';
import { runDueJobs } from '../run-due-jobs';
import { createAthletes, getHandle } from './athletes';
import { type DemoContext, type DemoStep, LISBON } from './demo-context';

const STEPS_DIRECTORY = new URL('./steps/', import.meta.url);

/** Fills an empty database through the real services, with dates relative to today. */
export async function seedDemoData(
  { context, modules }: App,
  { clock, outbox }: DevDependencies,
): Promise<void> {
  if (await context.database.queryFirst(sql`SELECT FROM users LIMIT 1`)) return;
  console.log('Creating the demo data.');
  const now = clock.getCurrentDate();
  const athletes: OwnProfile[] = [];
  const today = DateTime.fromJSDate(now, { zone: LISBON.timeZone }).startOf('day');

  const demo: Omit<DemoContext, 'random'> = {
    context,
    modules,
    now,
    athletes,
    getAthlete: (handle) => {
      const athlete = athletes.find(({ displayName }) => getHandle(displayName) === handle);
      if (!athlete) throw new Error(`no demo athlete has the handle ${handle}`);
      return athlete;
    },
    listAthletesOfSport: (sport) =>
      athletes.filter(({ sports }) => sports.some((entry) => entry.sport === sport)),
    getLocalDate: (dayOffset, hour) =>
      today
        .plus({ days: dayOffset })
        .set({ hour: Math.floor(hour), minute: Math.floor((hour % 1) * 60) })
        .toJSDate(),
    runAt: async (date, action) => {
      clock.setFixedDate(date);
      try {
        return await action();
      } finally {
        clock.setFixedDate(null);
      }
    },
  };

  athletes.push(
    ...(await demo.runAt(demo.getLocalDate(-200, 9), () => createAthletes(modules, new Random('athletes')))),
  );
  for (const fileName of (await readdir(STEPS_DIRECTORY)).sort()) {
    const { seedStep } = (await import(new URL(fileName, STEPS_DIRECTORY).href)) as { seedStep: DemoStep };
    await seedStep({ ...demo, random: new Random(fileName) });
    await runDueJobs(context);
  }
  outbox.messages.length = 0;
}
