import type { Coordinate } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteMap } from '../../../components/map';
import { Column, IconButton, type IconName, Pill, Row } from '../../../components/ui';
import type { MapMarker } from '../../../gateways/map.gateways';
import { useGateways } from '../../../hooks/useAppContext';
import type { GpsQuality } from '../../../store/recording/liveMetrics';
import { colors, heights, radii, spacing } from '../../../theme';

const PANEL_GUTTER = 20;
const MIN_MAP_HEIGHT = 150;
const HEADER_HEIGHT = heights.touchTarget + 2 * spacing.sm;

const GPS_PILLS: Record<GpsQuality, { label: string; icon: IconName; color: string }> = {
  searching: { label: 'Searching for GPS', icon: 'navigate-outline', color: colors.text },
  good: { label: 'GPS good', icon: 'navigate', color: colors.success },
  weak: { label: 'GPS weak', icon: 'navigate', color: colors.warning },
  none: { label: 'No GPS signal', icon: 'warning', color: colors.error },
};

interface RecorderLayoutProps extends PropsWithChildren {
  /** The accessibility label of the button that leaves the screen. */
  closeLabel: string;
  /** Null while the receiver is off. */
  gpsQuality: GpsQuality | null;
  routes?: Coordinate[][];
  position: Coordinate | null;
  /** Centred on the panel's top edge, where it does not cover the route. */
  badge?: ReactNode;
  /** The buttons, side by side. Give each a `flex`. */
  controls: ReactNode;
}

/** The map over a panel of metrics and controls. */
export function RecorderLayout(props: RecorderLayoutProps) {
  const { closeLabel, gpsQuality, routes, position, badge, controls, children } = props;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasMap = useGateways().MapView !== null;
  const [isSatellite, setIsSatellite] = useState(false);

  // The timer renders the panel more often than the map changes.
  const map = useMemo(() => {
    const start = routes?.[0]?.[0];
    const markers: MapMarker[] = [];
    if (start) markers.push({ id: 'start', kind: 'start', coordinate: start });
    if (position) markers.push({ id: 'position', kind: 'position', coordinate: position });
    return (
      <RouteMap
        routes={routes}
        markers={markers}
        mapType={isSatellite ? 'satellite' : 'standard'}
        insets={{ top: insets.top + HEADER_HEIGHT, bottom: radii.sheet }}
        style={[StyleSheet.absoluteFill, { bottom: -radii.sheet }]}
      />
    );
  }, [routes, position, isSatellite, insets.top]);

  return (
    <View style={styles.screen}>
      <View style={[styles.mapArea, { paddingTop: insets.top, minHeight: insets.top + MIN_MAP_HEIGHT }]}>
        {map}
        <Row justify="space-between" gap={spacing.sm} style={styles.header}>
          <IconButton
            icon="chevron-down"
            label={closeLabel}
            variant="solid"
            onPress={() => navigation.goBack()}
          />
          {gpsQuality && (
            <View role="status" style={styles.gpsPill}>
              <Pill {...GPS_PILLS[gpsQuality]} variant="dark" />
            </View>
          )}
          <View style={{ width: heights.touchTarget }}>
            {hasMap && (
              <IconButton
                icon={isSatellite ? 'layers' : 'layers-outline'}
                label={isSatellite ? 'Show street map' : 'Show satellite map'}
                variant="solid"
                onPress={() => setIsSatellite(!isSatellite)}
              />
            )}
          </View>
        </Row>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <Column align="center" role="status" style={styles.badge}>
          {badge}
        </Column>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.panelContent}>
          {children}
        </ScrollView>
        <Row gap={10} align="stretch" style={{ paddingHorizontal: PANEL_GUTTER }}>
          {controls}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  mapArea: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  gpsPill: { flexShrink: 1, padding: 3, borderRadius: radii.full, backgroundColor: colors.background },
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  badge: { position: 'absolute', top: -spacing.md, left: 0, right: 0, zIndex: 1, pointerEvents: 'none' },
  panelContent: { gap: spacing.lg, paddingHorizontal: PANEL_GUTTER, paddingVertical: spacing.lg },
});
