import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteMap } from '../../components/map';
import {
  Button,
  Header,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScrollContent,
  Section,
  Sheet,
  Text,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useUpcomingBookings } from '../../hooks/useBookings';
import type { Venue } from '../../models/venue.model';
import type { ScreenProps } from '../../routes';
import { colors, radii, spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { BookingSheet } from './booking/BookingSheet';
import { OpeningHoursCard } from './components/OpeningHoursCard';
import { PhotoCover } from './components/PhotoCover';
import { VenueHero } from './components/VenueHero';
import { VenueLoader } from './components/VenueLoader';
import { VenueOpenGames } from './components/VenueOpenGames';
import { VenuePhotos } from './components/VenuePhotos';
import { getMainSport } from './components/venueSports';

const COVER_HEIGHT = 330;

export function VenueDetailScreen({ route }: ScreenProps<'VenueDetail'>) {
  return (
    <VenueLoader venueId={route.params.venueId} skeletonHeights={[220, 64, 240]}>
      {(venue, refetch) => <VenueDetail venue={venue} onRefresh={refetch} />}
    </VenueLoader>
  );
}

function VenueDetail({ venue, onRefresh }: { venue: Venue; onRefresh: () => Promise<unknown> }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { userId } = useAccount();
  const [openSheet, setOpenSheet] = useState<'booking' | 'map'>();
  const closeSheet = () => setOpenSheet(undefined);
  const [coverPhoto] = venue.photos;
  return (
    <Screen
      coverSport={coverPhoto ? undefined : getMainSport(venue)}
      coverHeight={COVER_HEIGHT}
      header={
        <>
          {coverPhoto && (
            <PhotoCover
              uri={coverPhoto.url}
              height={insets.top + COVER_HEIGHT}
              fadeColor={colors.background}
            />
          )}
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
      <ScrollContent gap={spacing.xl} onRefresh={onRefresh}>
        <VenueHero venue={venue} />
        {venue.description ? <Text>{venue.description}</Text> : null}
        {venue.participating ? (
          <BookingOverview venue={venue} onBook={() => setOpenSheet('booking')} />
        ) : (
          <Notice message="This venue doesn't take bookings in Outdo." />
        )}
        {coverPhoto && <VenuePhotos photos={venue.photos} />}
        <VenueOpenGames venue={venue} />
        {venue.hours.length > 0 && (
          <Section title="Opening hours">
            <OpeningHoursCard venue={venue} />
          </Section>
        )}
      </ScrollContent>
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
