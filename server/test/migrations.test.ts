import { expect, it } from 'vitest';
import { useTestServer } from './test-server';

const server = useTestServer();

it('leaves no difference between the migrations and the entities', async () => {
  const { upQueries } = await server.app.context.database.dataSource.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
