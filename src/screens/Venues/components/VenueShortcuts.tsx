import { formatCount } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard, ListRow, MenuSheet } from '../../../components/ui';
import { useUpcomingBookings } from '../../../hooks/useBookings';
import { useManagedVenues } from '../../../hooks/useVenueConsole';
import { formatDayAndTime } from '../../../utils/dates';

const describeRequests = (requestCount: number) =>
  requestCount > 0 ? `${formatCount(requestCount, 'request')} waiting` : 'No requests waiting';

/** The entries to the own bookings and, for a manager, to the console. */
export function VenueShortcuts() {
  const navigation = useNavigation();
  const nextBooking = useUpcomingBookings().data?.[0];
  const managedVenues = useManagedVenues().data?.items ?? [];
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [firstVenue] = managedVenues;
  const openConsole = (venueId: string) => navigation.navigate('VenueConsole', { venueId });
  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title="My bookings"
          subtitle={
            nextBooking &&
            `${formatDayAndTime(nextBooking.startsAt, nextBooking.venue.timeZone)} · ${nextBooking.venue.name}`
          }
          onPress={() => navigation.navigate('BookingList')}
        />
        {firstVenue && (
          <ListRow
            icon="key-outline"
            title="Manager console"
            subtitle={describeRequests(
              managedVenues.reduce((sum, { requestCount }) => sum + requestCount, 0),
            )}
            onPress={() => (managedVenues.length === 1 ? openConsole(firstVenue.id) : setIsMenuOpen(true))}
          />
        )}
      </ListCard>
      <MenuSheet
        title="Your venues"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={managedVenues.map(({ id, name, requestCount }) => ({
          label: name,
          subtitle: describeRequests(requestCount),
          icon: 'business-outline',
          onPress: () => openConsole(id),
        }))}
      />
    </>
  );
}
