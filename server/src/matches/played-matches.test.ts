import { expect, it } from 'vitest';
import { getMatch, playMatch, runMatchAction, submitAcceptedMatch } from '../../test/matches';
import { listNotifications } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { CITY_IDS, createUser } from '../../test/users';

const server = useTestServer();

it('keeps viewerCityId after the viewer changes their home city', async () => {
  const winner = await createUser(server);
  const match = await playMatch(server, winner, await createUser(server));

  await server.fetchBody(winner, 'patch', '/me', { cityId: CITY_IDS.porto });

  expect((await getMatch(server, winner, match)).viewerCityId).toBe(CITY_IDS.lisbon);
});

it('names the played date in the confirmation of a match that was scheduled for a later day', async () => {
  const [winner, loser] = await Promise.all([createUser(server), createUser(server)]);
  const match = await submitAcceptedMatch(server, winner, loser);

  await runMatchAction(server, loser, match, 'confirm');

  const [notification] = await listNotifications(server, winner, 'matchResultConfirmed');
  expect(notification?.body).toContain('Fri 15 Jan');
});
