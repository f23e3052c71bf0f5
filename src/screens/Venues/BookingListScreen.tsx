import {
  CardsSkeleton,
  EmptyState,
  Gutter,
  Header,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useBookingList } from '../../hooks/useBookings';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { BookingCard } from './booking/BookingCard';

const SCOPES = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past and cancelled' },
] as const;

const EMPTY_TEXTS = {
  upcoming: {
    title: 'Nothing booked',
    message: 'Pick a court near you, and it shows up here with a reminder.',
  },
  past: { title: 'No past bookings', message: 'Slots that you played or cancelled show up here.' },
};

export function BookingListScreen({ route, navigation }: ScreenProps<'BookingList'>) {
  const scope = route.params?.scope === 'past' ? 'past' : 'upcoming';
  const bookings = useBookingList(scope);
  const openVenues = () => navigation.popTo('Tabs', { screen: 'Discover', params: { section: 'venues' } });
  return (
    <Screen header={<Header title="My bookings" />}>
      <Gutter style={{ paddingBottom: spacing.md }}>
        <SegmentedControl
          options={SCOPES}
          value={scope}
          onChange={(value) => navigation.setParams({ scope: value })}
        />
      </Gutter>
      <PagedList
        key={scope}
        query={bookings}
        gap={spacing.md}
        getKey={(booking) => booking.id}
        renderItem={(booking) => <BookingCard booking={booking} />}
        skeleton={<CardsSkeleton heights={[260, 260]} />}
        empty={
          <EmptyState
            {...EMPTY_TEXTS[scope]}
            icon="calendar-outline"
            sports={['padel', 'tennis', 'basketball']}
            action={{ label: 'Find a venue', onPress: openVenues }}
          />
        }
      />
    </Screen>
  );
}
