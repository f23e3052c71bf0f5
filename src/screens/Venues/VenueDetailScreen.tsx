import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { RouteMap } from '../../components/map';
import {
  Button,
  Header,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Section,
  Sheet,
  Text,
  useRefreshControl,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useUpcomingBookings } from '../../hooks/useBookings';
import type { Venue } from '../../models/venue.model';
import type { ScreenProps } from '../../routes';
import { radii, spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { BookingSheet } from './booking/BookingSheet';
import { OpeningHoursCard } from './components/OpeningHoursCard';
import { VenueCover } from './components/VenueCover';
import { VenueHero } from './components/VenueHero';
import { VenueLoader } from './components/VenueLoader';
import { VenuePublicMatches } from './components/VenuePublicMatches';
import { VenuePhotos } from './components/VenuePhotos';

export function VenueDetailScreen({ route }: ScreenProps<'VenueDetail'>) {
  return (
    <VenueLoader venueId={route.params.venueId} skeletonHeights={[220, 64, 240]}>
      {(venue, refetch) => <VenueDetail venue={venue} onRefresh={refetch} />}
    </VenueLoader>
  );
}

function VenueDetail({ venue, onRefresh }: { venue: Venue; onRefresh: () => Promise<unknown> }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [openSheet, setOpenSheet] = useState<'booking' | 'map'>();
  const closeSheet = () => setOpenSheet(undefined);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen
      header={
        <>
          <VenueCover venue={venue} scrollOffset={scrollOffset} />
          <Header>
            {venue.managerIds.includes(userId) && (
              <IconButton
                icon="key-outline"
                label="Manager console"
                onPress={() => navigation.navigate('VenueConsole', { venueId: venue.id })}
              />
            )}
            <IconButton icon="map-outline" label="Show on the map" onPress={() => setOpenSheet('map')} />
          </Header>
        </>
      }
      footer={
        venue.participating && <Button label="Book a slot" flex={1} onPress={() => setOpenSheet('booking')} />
      }
    >
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={{
          gap: spacing.xl,
          paddingHorizontal: spacing.gutter,
          paddingBottom: spacing.xxl,
        }}
      >
        <VenueHero venue={venue} />
        {venue.description ? <Text>{venue.description}</Text> : null}
        {venue.participating ? (
          <BookingOverview venue={venue} onBook={() => setOpenSheet('booking')} />
        ) : (
          <Notice message="This venue doesn't take bookings in Outdo." />
        )}
        {venue.photos.length > 0 && <VenuePhotos photos={venue.photos} />}
        <VenuePublicMatches venue={venue} />
        {venue.hours.length > 0 && (
          <Section title="Opening hours">
            <OpeningHoursCard venue={venue} />
          </Section>
        )}
      </Animated.ScrollView>
      {openSheet === 'booking' && <BookingSheet venue={venue} onClose={closeSheet} />}
      <Sheet title={venue.address} isOpen={openSheet === 'map'} onClose={closeSheet}>
        <RouteMap
          markers={[
            { id: venue.id, kind: 'pin', coordinate: { lat: venue.lat, lon: venue.lon }, isSelected: true },
          ]}
          style={{ height: 320, borderRadius: radii.card }}
        />
      </Sheet>
    </Screen>
  );
}

function BookingOverview({ venue, onBook }: { venue: Venue; onBook: () => void }) {
  const navigation = useNavigation();
  const ownBooking = useUpcomingBookings().data?.find((booking) => booking.venue.id === venue.id);
  return (
    <ListCard>
      {ownBooking && (
        <ListRow
          icon={ownBooking.state === 'requested' ? 'hourglass-outline' : 'checkmark-circle-outline'}
          title={ownBooking.state === 'requested' ? 'Your request' : 'Your booking'}
          subtitle={`${formatDayAndTime(ownBooking.startsAt, venue.timeZone)} · ${ownBooking.courtName}`}
          onPress={() => navigation.navigate('BookingList')}
        />
      )}
      <ListRow
        icon="calendar-outline"
        title={
          venue.nextFreeSlotAt
            ? `Next free: ${formatDayAndTime(venue.nextFreeSlotAt, venue.timeZone)}`
            : 'No free slots right now'
        }
        subtitle={
          venue.isApprovalRequired ? 'The venue approves each booking' : 'Bookings are confirmed at once'
        }
        onPress={onBook}
      />
    </ListCard>
  );
}
