import { screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../test/builders/users';
import { buildBooking, buildTimeSpan } from '../../../test/builders/venues';
import { createSignedInDevice, pressControl, renderScreen } from '../../../test/renderApp';
import type { ApiSchemas } from '../../services/api.types';

async function renderBookings(bookings: ApiSchemas['Booking'][]) {
  const device = await createSignedInDevice();
  device.server.handle('get', '/me/bookings', () => buildPage([...bookings]));
  await renderScreen(device, 'BookingList');
  return {
    ...device,
    listReminders: () => device.gateways.localNotifications.remindersByGroup.get('bookings'),
  };
}

it('offers no cancellation within 2 hours of the start', async () => {
  await renderBookings([buildBooking(buildTimeSpan(1))]);

  expect(await screen.findByText(/can't be cancelled/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});

it('explains a request that lapsed', async () => {
  await renderBookings([buildBooking({ state: 'cancelled', cancellationSource: 'lapse' })]);

  expect(await screen.findByText(/didn't answer before the start/)).toBeOnTheScreen();
});

it('sets a reminder 3 hours before a confirmed booking, and none for a request', async () => {
  const booking = buildBooking();

  const { listReminders } = await renderBookings([
    booking,
    buildBooking({ id: 'booking-2', state: 'requested' }),
  ]);

  const date = new Date(Date.parse(booking.startsAt) - 3 * 3_600_000);
  await waitFor(() => expect(listReminders()).toMatchObject([{ id: booking.id, date }]));
});

it('removes the reminder of a cancelled booking', async () => {
  const bookings = [buildBooking()];
  const { server, listReminders } = await renderBookings(bookings);
  server.handle('post', '/bookings/{id}/cancel', () =>
    buildBooking({ ...bookings.pop(), state: 'cancelled' }),
  );

  await pressControl('Cancel booking');
  await pressControl('Yes, cancel it');

  await waitFor(() => expect(listReminders()).toEqual([]));
});
