import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { DateTime } from 'luxon';
import type { TestAthlete } from './api';
import { ROOT_DIRECTORY, SERVER_ENVIRONMENT } from './environment';

/** The command validates these settings, but uses none of them. */
const UNUSED_SETTINGS = {
  JWT_SECRET: 'secret-for-development-and-tests-only',
  MEDIA_DIRECTORY: '.media',
  SMTP_URL: 'smtp://localhost',
};

export const getTomorrow = () => DateTime.now().setZone('Europe/Lisbon').plus({ days: 1 }).startOf('day');

/** Creates a tennis venue in Lisbon with the operator command, and returns its id. */
export async function createVenue(manager: TestAthlete, name: string): Promise<string> {
  const options = [
    '--name',
    name,
    '--address',
    '2 Quay Street',
    '--lat=38.71',
    '--lon=-9.14',
    '--sports',
    'tennis',
  ];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/create-venue.ts', ...options, '--manager', manager.email],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: { ...process.env, ...UNUSED_SETTINGS, ...SERVER_ENVIRONMENT },
    },
  );
  return stdout.trim();
}

/** Creates a slot of one hour and capacity 1 on Court 1, tomorrow at `hour`. */
export function createSlot(manager: TestAthlete, venueId: string, hour: number) {
  const getInstant = (atHour: number) => getTomorrow().set({ hour: atHour }).toJSDate().toISOString();
  return manager.api.post('/venues/{id}/slots', {
    path: { id: venueId },
    body: { courtName: 'Court 1', capacity: 1, startsAt: getInstant(hour), endsAt: getInstant(hour + 1) },
  });
}
