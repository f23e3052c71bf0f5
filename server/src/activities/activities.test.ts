import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';
import type { Page } from '../common/pagination';
import type { ActivitySummary } from './dto/activity.dto';

const server = useTestServer();
const listActivities = (user: TestUser, query = '') =>
  server.fetchBody<Page<ActivitySummary>>(user, 'get', `/users/${user.id}/activities${query}`);

describe('editing and listing', () => {
  it('keeps one activity, and no run, after a repeat and a change to ride', async () => {
    const user = await createUser(server);
    const id = randomUUID();
    await uploadActivity(server, user, { id });
    await uploadActivity(server, user, { id });

    await server.fetchBody(user, 'patch', `/activities/${id}`, { sport: 'ride' });

    expect((await listActivities(user)).items).toMatchObject([{ id, sport: 'ride' }]);
    expect((await listActivities(user, '?sport=run')).items).toEqual([]);
  });

  it.each(['patch', 'delete'] as const)('answers 403 to a %s by another athlete', async (method) => {
    const { id } = await uploadActivity(server, await createUser(server));

    const response = await server.sendRequest(await createUser(server), method, `/activities/${id}`, {});

    expect(response.status).toBe(403);
  });

  it('pages newest first', async () => {
    const user = await createUser(server);
    const ids: string[] = [];
    for (let index = 0; index < 21; index++)
      ids.push((await uploadActivity(server, user, { distanceM: 200 })).id);

    const firstPage = await listActivities(user);
    const secondPage = await listActivities(user, `?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids);
  });
});
