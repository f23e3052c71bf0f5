import type { Coordinate } from '@outdo/domain';
import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { MapContent, MapMarker, MapType } from '../../gateways/map.gateways';
import { useGateways } from '../../hooks/useAppContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { RouteDrawing } from './RouteDrawing';

/** The map reports no tile error, so this long without a load counts as a failure. */
export const MAP_LOAD_TIMEOUT_MS = 10_000;

interface RouteMapProps extends MapContent {
  mapType?: MapType;
  /** Leave it off inside a scroll view. */
  isInteractive?: boolean;
  /** Must give the map a size. */
  style?: StyleProp<ViewStyle>;
}

/** A live map fitted to its content. Until its tiles load, and if they never do, it shows the drawing. */
export function RouteMap({ mapType = 'standard', isInteractive = false, style, ...content }: RouteMapProps) {
  const { MapView } = useGateways();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const isAppActive = useIsAppActive();

  useEffect(() => {
    // A map renders no tiles while the phone is locked, as it often is when a recording starts.
    if (status !== 'loading' || !isAppActive) return;
    const timer = setTimeout(() => setStatus('failed'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isAppActive]);

  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      {MapView && status !== 'failed' && (
        <MapView
          {...content}
          mapType={mapType}
          isInteractive={isInteractive}
          onLoad={() => setStatus('loaded')}
        />
      )}
      {status !== 'loaded' && <RouteDrawing {...content} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

export function createEndMarkers(routes: Coordinate[][]): MapMarker[] {
  const start = routes[0]?.[0];
  const end = routes.at(-1)?.at(-1);
  return start && end
    ? [
        { id: 'end', kind: 'end', coordinate: end },
        { id: 'start', kind: 'start', coordinate: start },
      ]
    : [];
}
