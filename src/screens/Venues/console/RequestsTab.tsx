import { Card, CardsSkeleton, EmptyState, PagedList, Text } from '../../../components/ui';
import { useBookingRequests } from '../../../hooks/useVenueConsole';
import type { Venue } from '../../../models/venue.model';
import { colors, spacing } from '../../../theme';
import { formatDay, formatTimeAgo } from '../../../utils/dates';
import { formatTimeSpan } from '../../../utils/venueTimes';
import { GuestBooking } from './GuestBooking';

export function RequestsTab({ venue, onShowSchedule }: { venue: Venue; onShowSchedule: () => void }) {
  const requests = useBookingRequests(venue.id);
  return (
    <PagedList
      query={requests}
      gap={spacing.md}
      getKey={(booking) => booking.id}
      renderItem={(booking) => (
        <Card key={booking.id} style={{ paddingBottom: spacing.sm }}>
          <Text variant="cardTitleSmall">
            {formatDay(booking.startsAt, venue.timeZone)} · {formatTimeSpan(booking, venue.timeZone)}
          </Text>
          <GuestBooking
            booking={booking}
            subtitle={`${booking.courtName} · asked ${formatTimeAgo(booking.createdAt)}`}
          />
        </Card>
      )}
      skeleton={<CardsSkeleton heights={[160, 160]} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          color={colors.success}
          title="No requests waiting"
          message={
            venue.isApprovalRequired
              ? "You're notified of each new one."
              : 'Bookings here are confirmed at once, without approval.'
          }
          action={{ label: 'See the schedule', onPress: onShowSchedule }}
        />
      }
    />
  );
}
