import { screen } from '@testing-library/react-native';
import { buildActivity } from '../../../test/builders/activities';
import { buildChallenge } from '../../../test/builders/challenges';
import { buildPage, buildUserSummary } from '../../../test/builders/users';
import { createSignedInDevice, renderScreen } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

async function renderImpact(overrides: Partial<ApiSchemas['ChallengeImpact']>): Promise<void> {
  const device = await createSignedInDevice();
  const activity = buildActivity({ user: buildUserSummary('Maya Lopes') });
  const impact = {
    challenge: buildChallenge(),
    value: 8200,
    exclusionReason: null,
    rankBefore: null,
    rankAfter: null,
  };
  device.server
    .handle('get', '/activities/{id}', () => activity)
    .handle('get', '/me/activities/{id}/challenges', () => buildPage([{ ...impact, ...overrides }]));
  await renderScreen(device, 'ActivityDetail', { activityId: activity.id });
}

it('shows the ranks before and after the activity', async () => {
  await renderImpact({ rankBefore: 15, rankAfter: 12 });

  expect(await screen.findByText('15th to 12th')).toBeOnTheScreen();
});

it('says why an activity did not count', async () => {
  await renderImpact({ value: null, exclusionReason: 'followersOnly' });

  expect(await screen.findByText('Followers only, and this challenge is public')).toBeOnTheScreen();
});
