import { Booking } from './booking.entity';
import { Slot } from './slot.entity';
import { Venue, VenueManager } from './venue.entity';

export const venueEntities = [Booking, Slot, Venue, VenueManager];
