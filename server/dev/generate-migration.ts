// Writes the difference between the entities and the migrations as a new migration.
import { writeFile } from 'node:fs/promises';
import { createDataSource } from '../src/data-source';
import { createScratchDatabase, dropDatabase, MIGRATIONS_DIRECTORY } from './scratch-database';

const name = process.argv[2] ?? '';
if (!/^[A-Z]\w+$/.test(name)) throw new Error('usage: npm run migration:generate -- PascalCaseName');

const databaseUrl = await createScratchDatabase('migration');
const dataSource = await createDataSource(databaseUrl, MIGRATIONS_DIRECTORY).initialize();
await dataSource.runMigrations();
const { upQueries, downQueries } = await dataSource.driver.createSchemaBuilder().log();
await dataSource.destroy();
await dropDatabase(databaseUrl);

const formatStatements = (queries: { query: string }[]) =>
  queries
    .map(({ query }) => `      ${query.replace(/, (?="\w+" [a-z]|CONSTRAINT)/g, ',\n        ')};`)
    .join('\n');
const timestamp = Date.now();
const fileUrl = new URL(`${timestamp}-${name}.ts`, MIGRATIONS_DIRECTORY);
await writeFile(
  fileUrl,
  `import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ${name}${timestamp} implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(\`
${formatStatements(upQueries)}
    \`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(\`
${formatStatements(downQueries.toReversed())}
    \`);
  }
}
`,
);
console.log(`Wrote ${upQueries.length} statements to ${fileUrl.pathname}`);
