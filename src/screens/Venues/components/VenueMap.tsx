import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteMap } from '../../../components/map';
import type { MapMarker } from '../../../gateways/map.gateways';
import type { NearbyVenue } from '../../../models/venue.model';
import { spacing, sportThemes } from '../../../theme';
import { VenueCard } from './VenueCard';
import { getMainSport } from './venueSports';

const CARD_INSET = 190;

/** The venues as pins, over the card of the selected one. */
export function VenueMap({ venues }: { venues: NearbyVenue[] }) {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedVenue = venues.find(({ id }) => id === selectedId) ?? venues[0];
  const markers = venues.map((venue): MapMarker => ({
    id: venue.id,
    kind: 'pin',
    coordinate: { lat: venue.lat, lon: venue.lon },
    label: venue.name,
    color: sportThemes[getMainSport(venue)].color,
    isSelected: venue === selectedVenue,
    onPress: () => setSelectedId(venue.id),
  }));
  return (
    <View style={{ flex: 1 }}>
      <RouteMap markers={markers} insets={{ bottom: CARD_INSET }} isInteractive style={{ flex: 1 }} />
      {selectedVenue && (
        <View style={styles.card}>
          <VenueCard venue={selectedVenue} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, bottom: spacing.xl },
});
