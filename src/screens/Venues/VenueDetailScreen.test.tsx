import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/builders/users';
import { buildBooking, buildSlot, buildTimeSpan, buildVenue } from '../../../test/builders/venues';
import { createSignedInDevice, pressControl, renderScreen } from '../../../test/renderApp';
import { ApiError } from '../../services/ApiError';

async function renderVenue(venue = buildVenue(), slot = buildSlot()) {
  const device = await createSignedInDevice();
  device.server
    .handle('get', '/venues/{id}', () => venue)
    .handle('get', '/venues/{id}/slots', () => buildPage([slot]));
  await renderScreen(device, 'VenueDetail', { venueId: venue.id });
  return device;
}

async function selectSlot(): Promise<void> {
  await pressControl('Book a slot');
  await pressControl(/^Court 1, /, 'radio');
}

it('shows no Book button for a venue that does not participate', async () => {
  await renderVenue(buildVenue({ participating: false }));

  expect(await screen.findByText(/doesn't take bookings/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book a slot' })).toBeNull();
});

it('warns that a slot within 2 hours cannot be cancelled', async () => {
  await renderVenue(buildVenue(), buildSlot(buildTimeSpan(1)));

  await selectSlot();

  expect(screen.getByText(/can't be cancelled/)).toBeOnTheScreen();
});

it('offers the nearest free slot when the chosen one is full', async () => {
  const { server } = await renderVenue();
  server.handle('get', '/slots/{id}/alternatives', () =>
    buildPage([buildSlot({ id: 'slot-2', courtName: 'Court 2' })]),
  );
  server.handle('post', '/slots/{id}/bookings', () => {
    throw new ApiError(409, 'slot_full', 'slot full');
  });
  await selectSlot();

  await pressControl(/^Book Court 1/);
  await pressControl(/· Court 2$/);

  expect(screen.getByRole('button', { name: /^Book Court 2/ })).toBeEnabled();
});

it('books the chosen slot on Retry once the server is reachable again', async () => {
  const { server } = await renderVenue();
  server.handle('post', '/slots/{id}/bookings', () => buildBooking());
  await selectSlot();
  server.isReachable = false;
  await pressControl(/^Book Court 1/);
  await screen.findByText(/Can't connect/);

  server.isReachable = true;
  await pressControl('Retry');

  expect(await screen.findByText("You're booked")).toBeOnTheScreen();
});
