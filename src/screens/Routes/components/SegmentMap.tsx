import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteMap } from '../../../components/map';
import type { MapMarker } from '../../../gateways/map.gateways';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { NearbySegment } from '../../../models/segment.model';
import { spacing, sportThemes } from '../../../theme';
import { decodeRoutes } from '../../../utils/polyline';
import { SegmentCard } from './SegmentCard';

/** The segments as lines with a pin at each start, over the card of the selected one. */
export function SegmentMap({ segments }: { segments: NearbySegment[] }) {
  const [selectedId, setSelectedId] = useState<string>();
  const [cardSize, handleCardLayout] = useLayoutSize();
  const allRoutes = useMemo(() => segments.flatMap(({ polyline }) => decodeRoutes(polyline)), [segments]);
  const selected = segments.find(({ id }) => id === selectedId) ?? segments[0];
  if (!selected) return null;

  const markers = segments.map(({ id, name, sport, startLat, startLon }): MapMarker => ({
    id,
    kind: 'pin',
    coordinate: { lat: startLat, lon: startLon },
    label: name,
    color: sportThemes[sport].color,
    isSelected: id === selected.id,
    onPress: () => setSelectedId(id),
  }));
  return (
    <View style={{ flex: 1 }}>
      <RouteMap
        routes={decodeRoutes(selected.polyline)}
        mutedRoutes={allRoutes}
        markers={markers}
        insets={{ bottom: cardSize.height + spacing.xl }}
        isInteractive
        style={{ flex: 1 }}
      />
      <View onLayout={handleCardLayout} style={styles.card}>
        <SegmentCard segment={selected} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, bottom: spacing.xl },
});
