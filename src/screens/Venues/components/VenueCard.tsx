import { formatDistance } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { Card, Column, CoverArt, Icon, Pill, Row, SportIcon, Text } from '../../../components/ui';
import type { NearbyVenue } from '../../../models/venue.model';
import { colors, spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dates';
import { OpeningPill } from './OpeningPill';
import { PhotoCover } from './PhotoCover';
import { formatSports, getMainSport } from './venueSports';

const COVER_HEIGHT = 124;

export function VenueCard({ venue }: { venue: NearbyVenue }) {
  const navigation = useNavigation();
  return (
    <Card gap={spacing.sm} onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}>
      {venue.thumbnailUrl ? (
        <PhotoCover uri={venue.thumbnailUrl} height={COVER_HEIGHT} fadeColor={colors.surface} />
      ) : (
        <CoverArt sport={getMainSport(venue)} height={COVER_HEIGHT} />
      )}
      <Row gap={spacing.sm} justify="space-between" style={{ marginBottom: spacing.md }}>
        <Pill icon="navigate" label={formatDistance(venue.distanceM)} variant="dark" />
        <OpeningPill venue={venue} variant="dark" />
      </Row>
      <Column>
        <Text variant="cardTitle" numberOfLines={2}>
          {venue.name}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {venue.address}
        </Text>
      </Column>
      <Row gap={spacing.md} justify="space-between">
        <Availability venue={venue} />
        <Row gap={6} role="img" aria-label={formatSports(venue)}>
          {venue.sports.slice(0, 4).map((sport) => (
            <SportIcon key={sport} sport={sport} size={18} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

function Availability({ venue }: { venue: NearbyVenue }) {
  if (!venue.nextFreeSlotAt) {
    return (
      <Text variant="secondary">
        {venue.participating ? 'No free slots right now' : 'No booking in Outdo'}
      </Text>
    );
  }
  return (
    <Row gap={6} flex={1}>
      <Icon name="calendar-outline" size={15} color={colors.accent} />
      <Text variant="secondaryStrong">
        Next free: {formatDayAndTime(venue.nextFreeSlotAt, venue.timeZone)}
      </Text>
    </Row>
  );
}
