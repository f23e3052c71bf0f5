import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runCommand } from '../../test/commands';
import { useTestServer } from '../../test/test-server';
import { createUser } from '../../test/users';
import { createVenue, getVenue } from '../../test/venues';

const server = useTestServer();

describe('the venue:create command', { timeout: 60_000 }, () => {
  const venueOptions = ['--name', 'River Club', '--address', '1 Quay', '--lat=38.7', '--lon=-9.1'];
  const runCreateVenue = (...options: string[]) =>
    runCommand(server, 'create-venue', [...venueOptions, ...options]);

  it('prints only the id of a participating venue with its manager', async () => {
    const manager = await createUser(server);

    const stdout = await runCreateVenue('--sports', 'tennis,padel', '--manager', manager.email);

    expect(await getVenue(server, { id: stdout.trim(), manager })).toMatchObject({
      participating: true,
      sports: ['tennis', 'padel'],
      managerIds: [manager.id],
    });
  });

  it('fails for a manager without an account', async () => {
    await expect(runCreateVenue('--sports', 'tennis', '--manager', 'nobody@example.com')).rejects.toThrow(
      'Option --manager is invalid',
    );
  });
});

describe('the venue:add-manager command', { timeout: 60_000 }, () => {
  it("links a new manager to a venue whose manager's account is deleted, and resumes its bookings", async () => {
    const venue = await createVenue(server);
    await server.fetchBody(venue.manager, 'delete', '/me');
    const manager = await createUser(server);

    await runCommand(server, 'add-venue-manager', ['--id', venue.id, '--manager', manager.email]);

    expect(await getVenue(server, { id: venue.id, manager })).toMatchObject({
      participating: true,
      managerIds: [manager.id],
    });
  });

  it('fails for an unknown venue', async () => {
    const { email } = await createUser(server);

    await expect(
      runCommand(server, 'add-venue-manager', ['--id', randomUUID(), '--manager', email]),
    ).rejects.toThrow('Option --id is invalid');
  });
});
