import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/outdo_dev';
export const MIGRATIONS_DIRECTORY = new URL('../src/migrations/', import.meta.url);

/** Returns the URL of another database on the PostgreSQL server of `DEV_DATABASE_URL`. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rows } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  return rows.length > 0;
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? `TEMPLATE ${pg.escapeIdentifier(getDatabaseName(templateUrl))}` : '';
  await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} ${template}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

/** Creates a database with a unique name and returns its URL. */
export async function createScratchDatabase(purpose: string, templateUrl?: string): Promise<string> {
  const databaseUrl = getDatabaseUrl(`outdo_${purpose}_${randomBytes(5).toString('hex')}`);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}
