import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { DataSource } from 'typeorm';
import { SnakeCaseNamingStrategy } from './common/snake-case-naming-strategy';
import { entities } from './entities';

// A calendar date has no time zone, so it stays a YYYY-MM-DD string.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/** @param migrationsDirectory Needed only to run migrations. */
export function createDataSource(databaseUrl: string, migrationsDirectory?: URL): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    entities,
    migrations: migrationsDirectory ? [`${fileURLToPath(migrationsDirectory)}*.{ts,js}`] : [],
    namingStrategy: new SnakeCaseNamingStrategy(),
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    parseInt8: true,
    poolSize: 16,
    connectTimeoutMS: 10_000,
    // Compiling a statement takes longer than any of these statements runs.
    extra: { options: '-c jit=off', idleTimeoutMillis: 300_000 },
  });
}

export async function runMigrations(databaseUrl: string, migrationsDirectory: URL): Promise<number> {
  const dataSource = await createDataSource(databaseUrl, migrationsDirectory).initialize();
  try {
    return (await dataSource.runMigrations()).length;
  } finally {
    await dataSource.destroy();
  }
}
