import pg from 'pg';
import type { Logger } from 'pino';

/**
 * Creates the pool of the Socket.IO adapter. The adapter keeps one client for LISTEN, and neither handles
 * that client's errors nor returns it when PostgreSQL restarts. The first would end the process, and the
 * second would use up the pool.
 */
export function createSocketPool(databaseUrl: string, logger: Logger): pg.Pool {
  // One client listens, so every message is published on the other and arrives in order.
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
  const acquiredClients = new Set<pg.PoolClient>();
  const logError = (error: Error) => logger.error({ err: error }, 'socket pool connection failed');

  pool.on('error', logError);
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', logError);
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
  return pool;
}
