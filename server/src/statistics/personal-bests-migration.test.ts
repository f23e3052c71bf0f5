import { expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';
import { IndexPersonalBests1799642589902 } from '../migrations/1799642589902-IndexPersonalBests';
import type { Statistics } from './dto/statistics.dto';

const server = useTestServer();

it('keeps the best times that were stored before they had an owner column', async () => {
  const user = await createUser(server);
  await uploadActivity(server, user, { distanceM: 1200, durationS: 360 });
  const migration = new IndexPersonalBests1799642589902();
  const queryRunner = server.app.context.database.dataSource.createQueryRunner();
  await migration.down(queryRunner);

  await migration.up(queryRunner);
  await queryRunner.release();

  const { sports } = await server.fetchBody<Statistics>(user, 'get', `/users/${user.id}/statistics`);
  expect(sports[0]?.personalBests).toContainEqual(
    expect.objectContaining({ kind: 'time', distanceM: 1000, value: 300 }),
  );
});
