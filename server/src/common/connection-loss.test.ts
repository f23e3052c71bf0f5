import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { connectSocket } from '../../test/sockets';
import { useTestServer } from '../../test/test-server';
import { createUser, followUser } from '../../test/users';

const server = useTestServer({ LOG_LEVEL: 'silent' });

it('passes events between instances again after the listening connections were lost', async () => {
  const followee = await createUser(server);
  const otherInstance = await server.startSecondInstance();
  const socket = await connectSocket(otherInstance, followee);
  let eventCount = 0;
  socket.on('notification:new', () => eventCount++);

  await server.app.context.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`);

  const followAndCountEvents = async () => {
    await followUser(server, await createUser(server), followee);
    return eventCount;
  };
  await expect.poll(followAndCountEvents, { timeout: 20_000, interval: 500 }).toBeGreaterThan(0);
  await otherInstance.app.close();
});
