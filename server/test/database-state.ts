import sql, { join, raw } from 'sql-template-tag';
import type { TestServer } from './test-server';

/** Authenticating and rate limiting write to these whatever the request does. */
const IGNORED_TABLES = ['sessions', 'rate_limits'];

/** Maps every table of the schema, except the static city list, to its rows as text. */
export async function readTables(server: TestServer): Promise<Map<string, string>> {
  const { database } = server.app.context;
  const tables = await database.queryRows<{ name: string }>(sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'cities'`);
  const selects = tables.map(
    ({ name }) => sql`
    SELECT ${name}::text AS name, coalesce(string_agg(t::text, E'\n' ORDER BY t::text), '') AS content FROM "${raw(name)}" t`,
  );
  const rows = await database.queryRows<{ name: string; content: string }>(join(selects, ' UNION ALL '));
  return new Map(rows.map(({ name, content }) => [name, content]));
}

/** Runs `action` and returns the names of the tables that it changed. */
export async function listChangedTables(
  server: TestServer,
  action: () => Promise<unknown>,
): Promise<string[]> {
  const tablesBefore = await readTables(server);
  await action();
  const changedTables = [...(await readTables(server))].filter(
    ([name, content]) => content !== tablesBefore.get(name),
  );
  return changedTables.map(([name]) => name).filter((name) => !IGNORED_TABLES.includes(name));
}
