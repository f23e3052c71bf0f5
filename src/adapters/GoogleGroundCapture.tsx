import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { captureRef } from 'react-native-view-shot';
import type { MapRegion } from '../clipRenderer/routeLayout';
import type { GroundCaptureProps } from '../gateways/clip.gateways';
import type { MapType } from '../gateways/map.gateways';
import { DARK_MAP_STYLE } from './googleMapStyle';

const SIDE_DP = 384;
/** Holds Google's logo below the square. The same margin above keeps the square centred. */
const MARGIN_DP = 36;
/** The width of the world at zoom 0. */
const WORLD_SIDE_DP = 256;
const IMAGE_QUALITY = 0.9;
/** The map has no event for a tile error. */
const LOAD_TIMEOUT_MS = 10_000;
/** Labels would be warped and cut at the edges of the images. */
const MAP_STYLE = [...DARK_MAP_STYLE, { elementType: 'labels', stylers: [{ visibility: 'off' }] }];

export function GoogleGroundCapture({ regions, mapType, onFinish }: GroundCaptureProps) {
  const [imageUrls, setImageUrls] = useState<string[]>([]);
  const region = regions[imageUrls.length];

  useEffect(() => {
    if (!region) {
      const subject = mapType === 'satellite' ? 'Imagery' : 'Map data';
      return onFinish({ imageUrls, attribution: `${subject} ©${new Date().getFullYear()} Google` });
    }
    const timer = setTimeout(() => onFinish(null), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [region, imageUrls, mapType, onFinish]);

  if (!region) return null;
  return (
    <RegionCapture
      // Android reports the load once per mount, so each region has a map of its own.
      key={imageUrls.length}
      region={region}
      mapType={mapType}
      onCapture={(imageUrl) => setImageUrls([...imageUrls, imageUrl])}
      onError={() => onFinish(null)}
    />
  );
}

interface RegionCaptureProps {
  region: MapRegion;
  mapType: MapType;
  onCapture: (imageUrl: string) => void;
  onError: () => void;
}

function RegionCapture({ region, mapType, onCapture, onError }: RegionCaptureProps) {
  const frameRef = useRef<View>(null);
  const mapRef = useRef<MapView>(null);
  const hasLoadedRef = useRef(false);

  const captureImage = async () => {
    if (hasLoadedRef.current || !mapRef.current) return;
    hasLoadedRef.current = true;
    const options = { format: 'jpg', quality: IMAGE_QUALITY, result: 'base64' } as const;
    // On iOS `takeSnapshot` can be blank. On Android a view capture misses the map's surface.
    const base64 = await (Platform.OS === 'ios'
      ? captureRef(frameRef, options)
      : mapRef.current.takeSnapshot(options));
    onCapture(`data:image/jpeg;base64,${base64}`);
  };

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <MapView
        ref={mapRef}
        testID="ground-map"
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialCamera={{
          center: { latitude: region.center.lat, longitude: region.center.lon },
          zoom: Math.log2((SIDE_DP / WORLD_SIDE_DP) * (360 / region.sideLonDegrees)),
          heading: 0,
          pitch: 0,
        }}
        mapType={mapType}
        customMapStyle={MAP_STYLE}
        showsBuildings={false}
        toolbarEnabled={false}
        onMapLoaded={() => void captureImage().catch(onError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: SIDE_DP, height: SIDE_DP + 2 * MARGIN_DP },
});
