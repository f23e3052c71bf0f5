import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { useTestServer } from './test-server';

const server = useTestServer();

it('leaves no difference between the migrations and the entities', async () => {
  const { upQueries } = await server.app.context.database.dataSource.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

it("lets autovacuum, which has an empty search_path, analyze a table's location index", async () => {
  const statistics = await server.app.context.database.runTransaction(async (transaction) => {
    await transaction.execute(sql`SET LOCAL search_path = ''`);
    await transaction.execute(sql`ANALYZE public.cities`);
    return transaction.queryRows(sql`SELECT FROM pg_stats WHERE tablename = 'cities_location'`);
  });

  expect(statistics).toHaveLength(1);
});
