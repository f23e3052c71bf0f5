// The dev entry point. `--reset` recreates the database, and `--no-demo-data` leaves it empty.
import { App, serveUntilSignal } from '../src/app';
import { runMigrations } from '../src/data-source';
import { seedDemoData } from './demo-data/seed';
import { createDevDependencies } from './dev-dependencies';
import { createDevRoutes } from './dev-routes';
import {
  createDatabase,
  DEV_DATABASE_URL,
  dropDatabase,
  hasDatabase,
  MIGRATIONS_DIRECTORY,
} from './scratch-database';

async function prepareDatabase(): Promise<void> {
  try {
    if (process.argv.includes('--reset')) await dropDatabase(DEV_DATABASE_URL);
    if (!(await hasDatabase(DEV_DATABASE_URL))) await createDatabase(DEV_DATABASE_URL);
  } catch (error) {
    const { host, username } = new URL(DEV_DATABASE_URL);
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot use PostgreSQL at ${host} as user "${username}" (${message || code}).

Start PostgreSQL, for example with "sudo service postgresql start" or "brew services start postgresql".
If its address, user or password differs, name a user that may create databases:

  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/outdo_dev npm run dev
`);
    process.exit(1);
  }
  await runMigrations(DEV_DATABASE_URL, MIGRATIONS_DIRECTORY);
}

await prepareDatabase();
const dependencies = createDevDependencies();
const app = new App(dependencies);
app.routes.push(...createDevRoutes(app.context, dependencies));
await app.connect();
if (!process.argv.includes('--no-demo-data')) await seedDemoData(app, dependencies);
console.log(`Outdo server: ${dependencies.config.PUBLIC_URL}`);
await serveUntilSignal(app);
