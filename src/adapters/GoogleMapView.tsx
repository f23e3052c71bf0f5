import type { Coordinate } from '@outdo/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { MarkerShape } from '../components/map/MarkerShape';
import type { MapViewProps } from '../gateways/map.gateways';
import { colors } from '../theme';
import { findBounds, downsampleRoute } from '../utils/mapGeometry';
import { DARK_MAP_STYLE } from './googleMapStyle';

const REGION_MARGIN_FACTOR = 1.25;
const CAMERA_DURATION_MS = 400;

const toLatLng = ({ lat, lon }: Coordinate) => ({ latitude: lat, longitude: lon });

export function GoogleMapView({ mapType, isInteractive, onLoad, ...content }: MapViewProps) {
  const { routes = [], mutedRoutes = [], markers = [], insets: { top = 0, bottom = 0 } = {} } = content;
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasPanned, setHasPanned] = useState(false);

  const bounds = findBounds(content);
  const [latitude, longitude, latSpan, lonSpan] = bounds
    ? [bounds.center.lat, bounds.center.lon, bounds.latSpan, bounds.lonSpan]
    : [0, 0, 90, 180];
  const region = useMemo(
    () => ({
      latitude,
      longitude,
      latitudeDelta: latSpan * REGION_MARGIN_FACTOR,
      longitudeDelta: lonSpan * REGION_MARGIN_FACTOR,
    }),
    [latitude, longitude, latSpan, lonSpan],
  );

  // Android does not report the load while the camera moves, so the camera waits for it.
  useEffect(() => {
    if (isLoaded && !hasPanned) mapRef.current?.animateToRegion(region, CAMERA_DURATION_MS);
  }, [region, isLoaded, hasPanned]);

  const renderLines = (lines: Coordinate[][], color: string, zIndex: number) =>
    lines.map((route, index) => (
      <Polyline
        key={index}
        coordinates={downsampleRoute(route).map(toLatLng)}
        strokeColor={color}
        strokeWidth={4}
        zIndex={zIndex}
      />
    ));

  return (
    <MapView
      ref={mapRef}
      testID="google-map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapType={mapType}
      customMapStyle={DARK_MAP_STYLE}
      // Android applies padding only to a map that is ready.
      mapPadding={isLoaded ? { top, bottom, left: 0, right: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPanDrag={() => setHasPanned(isInteractive)}
      onMapLoaded={() => {
        setIsLoaded(true);
        onLoad();
      }}
    >
      {renderLines(mutedRoutes, colors.textSecondary, 1)}
      {renderLines(routes, colors.accent, 2)}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker.coordinate)}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          <MarkerShape marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
