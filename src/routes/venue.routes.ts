export type VenueRoutes = {
  VenueDetail: { venueId: string };
  BookingList: undefined;
};
