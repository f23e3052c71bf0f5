import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteOverlay } from '../../src/components/map/RouteOverlay';
import type { MapViewProps } from '../../src/gateways/map.gateways';
import { StreetGrid } from './StreetGrid';

export function createMapFakes() {
  /** While `isAvailable` is false, a map that mounts never loads. */
  const mapTiles = { isAvailable: true };

  function MapView({ mapType, isInteractive: _isInteractive, onLoad, ...content }: MapViewProps) {
    useEffect(() => {
      if (mapTiles.isAvailable) onLoad();
    }, [onLoad]);
    if (!mapTiles.isAvailable) return null;
    return (
      <View testID="map" style={StyleSheet.absoluteFill}>
        <StreetGrid mapType={mapType} />
        <RouteOverlay {...content} />
      </View>
    );
  }

  return { MapView, mapTiles };
}
