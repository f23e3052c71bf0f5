import { BookingListScreen } from '../../screens/Venues/BookingListScreen';
import { OpeningHoursFormScreen } from '../../screens/Venues/console/OpeningHoursFormScreen';
import { SlotFormScreen } from '../../screens/Venues/console/SlotFormScreen';
import { VenueConsoleScreen } from '../../screens/Venues/console/VenueConsoleScreen';
import { VenueFormScreen } from '../../screens/Venues/console/VenueFormScreen';
import { VenueDetailScreen } from '../../screens/Venues/VenueDetailScreen';
import { FORM_OPTIONS, type ScreenDefinitions } from './ScreenDefinitions';

export const venueScreens: ScreenDefinitions = {
  VenueDetail: { component: VenueDetailScreen, path: 'venues/:venueId' },
  BookingList: { component: BookingListScreen, path: 'bookings' },
  VenueConsole: { component: VenueConsoleScreen, path: 'venues/:venueId/console' },
  VenueForm: { component: VenueFormScreen, options: FORM_OPTIONS },
  OpeningHoursForm: { component: OpeningHoursFormScreen, options: FORM_OPTIONS },
  SlotForm: { component: SlotFormScreen, options: FORM_OPTIONS },
};
