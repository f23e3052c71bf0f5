import { Booking } from './booking.entity';
import { Slot } from './slot.entity';
import { VenuePhoto } from './venue-photo.entity';
import { Venue, VenueManager } from './venue.entity';

export const venueEntities = [Booking, Slot, Venue, VenueManager, VenuePhoto];
