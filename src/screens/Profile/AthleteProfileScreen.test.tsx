import { screen, waitFor } from '@testing-library/react-native';
import { buildAthleteProfile, buildBadges, buildStatistics } from '../../../test/builders/profile';
import { buildPage } from '../../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

async function renderAthlete(overrides: Partial<ApiSchemas['AthleteProfile']> = {}) {
  const device = await createSignedInDevice();
  const athlete = buildAthleteProfile('Rui Costa', overrides);
  device.server
    .handle('get', '/users/{id}', () => athlete)
    .handle('get', '/users/{id}/statistics', () =>
      athlete.canViewRecords ? buildStatistics() : { timeZone: 'UTC', sports: [] },
    )
    .handle('get', '/users/{id}/badges', () =>
      buildPage(buildBadges({ '10 km': 10_000, 'New shoes due': 312_000 })),
    );
  await renderScreen(device, 'AthleteProfile', { userId: athlete.id });
  return device;
}

describe('an athlete profile', () => {
  it('shows the recent pace beside the sport', async () => {
    await renderAthlete();

    expect(await screen.findByText('Run · 5:04 /km')).toBeOnTheScreen();
  });

  it("shows a pressed bar's week", async () => {
    await renderAthlete();

    await pressControl('Last week, 20.0 km', 'radio');

    expect(screen.getByText('20.0 km')).toBeOnTheScreen();
  });

  it('switches the chart to months', async () => {
    await renderAthlete();

    await pressControl('Months', 'checkbox');

    expect(screen.getByText('51.2 km')).toBeOnTheScreen();
  });

  it('previews the newest badge and the closest locked one', async () => {
    await renderAthlete();

    expect(await screen.findByRole('button', { name: '10 km, unlocked' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New shoes due, locked, 312 of 500 km' })).toBeOnTheScreen();
  });

  it('opens the badge list, with global achievements as coming later', async () => {
    await renderAthlete();

    await pressControl('1 of 42');

    expect(await screen.findByText('Coming later')).toBeOnTheScreen();
  });

  it('explains hidden records', async () => {
    await renderAthlete({ canViewRecords: false });

    expect(await screen.findByText(/Ask to follow Rui/)).toBeOnTheScreen();
  });

  it('blocks the athlete after a confirmation', async () => {
    const { server } = await renderAthlete();
    server.handle('put', '/users/{id}/block', () => undefined);

    await pressControl('More options');
    await pressControl('Block');
    await screen.findByText('Block this athlete?');
    await pressControl('Block');

    await waitFor(() => expect(server.listRequests('put', '/users/{id}/block')).toHaveLength(1));
  });
});
