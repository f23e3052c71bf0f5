import type { Context } from '../common/context';
import type { MediaModule } from '../media/media.module';
import type { NotificationsModule } from '../notifications/notifications.module';
import type { UsersModule } from '../users/users.module';
import { BookingNotifier } from './booking-notifier';
import { createBookingRoutes } from './bookings.controller';
import { BookingsService } from './bookings.service';
import { createSlotRoutes } from './slots.controller';
import { SlotsService } from './slots.service';
import { deleteUserVenuePhotos } from './venue-photos.repository';
import { createVenueRoutes } from './venues.controller';
import { deleteManagerLinks } from './venues.repository';
import { VenuesService } from './venues.service';

export function createVenuesModule(
  context: Context,
  {
    users,
    media,
    notifications,
  }: { users: UsersModule; media: MediaModule; notifications: NotificationsModule },
) {
  const service = new VenuesService(context, media.service);
  const bookings = new BookingsService(context, service, new BookingNotifier(notifications.service));
  const slots = new SlotsService(context, service, bookings);
  users.service.onUserDeactivated.addHandler(async (transaction, { userId }) => {
    await bookings.releaseUserBookings(transaction, userId);
    await deleteManagerLinks(transaction, userId);
    await deleteUserVenuePhotos(transaction, userId);
  });
  return {
    service,
    slots,
    bookings,
    routes: [...createVenueRoutes(service), ...createSlotRoutes(slots), ...createBookingRoutes(bookings)],
  };
}
