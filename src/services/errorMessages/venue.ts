import type { ErrorMessages } from './ErrorMessages';

export const venueErrorMessages: ErrorMessages = {
  slot_full: 'Slot full. Someone else just took it.',
  slot_started: 'That slot has already started. Pick a later one.',
  already_booked: "You've already booked that slot.",
  venue_not_participating: "This venue isn't taking bookings in Outdo right now.",
  cancellation_closed: "It's less than 2 hours to the start, so only the venue can cancel now.",
  booking_not_requested: 'That request was withdrawn, or its slot has started.',
  not_venue_manager: "Only this venue's managers can do that.",
  slot_overlap: 'That court already has a slot at that time.',
  slot_in_past: 'That time has passed. Pick a later one.',
  slot_booked: 'Someone has just booked that slot. Remove it again to tell them why.',
};
