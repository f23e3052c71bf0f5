import { execFileSync } from 'node:child_process';
import type { TestProject } from 'vitest/node';
import { createScratchDatabase, dropDatabase } from '../dev/scratch-database';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const databaseUrl = await createScratchDatabase('template');
  execFileSync(process.execPath, ['--import', 'tsx', 'src/commands/migrate.ts'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
