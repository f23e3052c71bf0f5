import { describe, expect, it } from 'vitest';
import { listNotifications } from '../../test/notifications';
import { clearCandidatesBeforeEach, listSuggestedIds, listSuggestions } from '../../test/opponents';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';
import { DAY_MS } from '../common/clock';

const server = useTestServer();
clearCandidatesBeforeEach(server);

describe('skipping', () => {
  async function createSkip() {
    const [viewer, skipped] = [await createUser(server), await createUser(server)];
    await server.fetchBody(viewer, 'put', `/opponents/${skipped.id}/skip`);
    return { viewer, skipped };
  }

  it('hides the athlete until 30 days have passed', async () => {
    const { viewer, skipped } = await createSkip();

    await server.advanceClock(30 * DAY_MS - 1);
    expect(await listSuggestions(server, viewer)).toMatchObject({ items: [], skippedCount: 1 });
    await server.advanceClock(1);
    expect(await listSuggestedIds(server, viewer)).toEqual([skipped.id]);
  });

  it('shows the athlete again after an undo', async () => {
    const { viewer, skipped } = await createSkip();

    await server.fetchBody(viewer, 'delete', `/opponents/${skipped.id}/skip`);

    expect(await listSuggestedIds(server, viewer)).toEqual([skipped.id]);
  });

  it('shows the athlete again after the skips of the sport are undone', async () => {
    const { viewer, skipped } = await createSkip();

    await server.fetchBody(viewer, 'delete', '/opponents/skips?sport=tennis');

    expect(await listSuggestedIds(server, viewer)).toEqual([skipped.id]);
  });

  it('changes nothing for the skipped athlete', async () => {
    const { viewer, skipped } = await createSkip();

    expect(await listSuggestedIds(server, skipped)).toEqual([viewer.id]);
    expect(await listNotifications(server, skipped)).toEqual([]);
  });

  it('returns 404 for an unknown athlete', async () => {
    const { status } = await server.sendRequest(
      await createUser(server),
      'put',
      `/opponents/${crypto.randomUUID()}/skip`,
    );

    expect(status).toBe(404);
  });
});
