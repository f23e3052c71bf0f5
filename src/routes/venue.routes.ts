export type VenueRoutes = {
  VenueDetail: { venueId: string };
  BookingList: { scope?: 'upcoming' | 'past' } | undefined;
  /** With a `bookingId`, the console opens on the requests. */
  VenueConsole: { venueId: string; bookingId?: string };
  VenueForm: { venueId: string };
  OpeningHoursForm: { venueId: string };
  /** `date` is YYYY-MM-DD in the venue's time zone. */
  SlotForm: { venueId: string; date: string; courtNames: string[] };
};
