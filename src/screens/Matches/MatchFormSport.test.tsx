import { screen } from '@testing-library/react-native';
import { createSignedInDevice, pressControl, renderScreen } from '../../../test/renderApp';

beforeEach(async () => {
  await renderScreen(await createSignedInDevice(), 'MatchForm', {
    sport: 'tennis',
    venue: { id: 'venue-quay', name: 'Quay Club', sports: ['tennis', 'padel'] },
  });
});

it('removes a venue that does not offer the new sport', async () => {
  await pressControl('Football', 'checkbox');

  expect(screen.queryByText('Quay Club')).toBeNull();
});

it('keeps a venue that offers the new sport', async () => {
  await pressControl('Padel', 'checkbox');

  expect(screen.getByText('Quay Club')).toBeOnTheScreen();
});

it('keeps the set format when the selected sport is pressed again', async () => {
  await pressControl('Pro set to 8', 'checkbox');

  await pressControl('Tennis', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Pro set to 8' })).toBeChecked();
});
