import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';
import { createSlot, createVenue, getVenue } from '../../test/venues';

const server = useTestServer();

describe('opening hours', () => {
  it.each([
    ['2027-01-17T22:59:00Z', false],
    ['2027-01-17T23:00:00Z', true],
    ['2027-01-18T06:59:00Z', true],
    ['2027-01-18T07:00:00Z', false],
  ])(
    'reports a New York venue with Sunday hours 18:00 to 02:00 at %s as open: %s',
    async (date, isOpenNow) => {
      const hours = [{ weekday: 7, opensAt: '18:00', closesAt: '02:00' }];
      const venue = await createVenue(server, { lat: 40.71, lon: -74, hours });

      server.setDate(date);

      expect(await getVenue(server, venue)).toMatchObject({ timeZone: 'America/New_York', isOpenNow });
    },
  );

  it('rejects a time that is not HH:mm', async () => {
    const { id, manager } = await createVenue(server);

    const { status } = await server.sendRequest(manager, 'patch', `/venues/${id}`, {
      hours: [{ weekday: 1, opensAt: '25:00', closesAt: '02:00' }],
    });

    expect(status).toBe(400);
  });
});

describe("the deletion of a manager's account", () => {
  it('stops the bookings of a venue that has no other manager', async () => {
    const venue = await createVenue(server);
    const slot = await createSlot(server, venue);

    await server.fetchBody(venue.manager, 'delete', '/me');

    const { status } = await server.sendRequest(
      await createUser(server),
      'post',
      `/slots/${slot.id}/bookings`,
    );
    expect(status).toBe(409);
  });

  it('leaves a venue with another manager participating', async () => {
    const venue = await createVenue(server);
    const manager = await createUser(server);
    await server.app.modules.venues.service.addManager(venue.id, manager.email);

    await server.fetchBody(venue.manager, 'delete', '/me');

    expect(await getVenue(server, { id: venue.id, manager })).toMatchObject({ participating: true });
  });
});
