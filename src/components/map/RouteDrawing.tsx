import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapContent } from '../../gateways/map.gateways';
import { mapColors } from '../../theme';
import { coverMotifs } from '../../theme/coverMotifs';
import { RouteOverlay } from './RouteOverlay';

interface RouteDrawingProps extends MapContent {
  color?: string;
  /** Must give the drawing a size. */
  style?: StyleProp<ViewStyle>;
}

/** A route as SVG over contour art, for rows and cards, and wherever no map is available. */
export function RouteDrawing({ style, ...content }: RouteDrawingProps) {
  return (
    <View testID="route-drawing" style={[{ overflow: 'hidden', backgroundColor: mapColors.land }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="130 -60 300 260"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={coverMotifs.ride.path} fill="none" stroke={mapColors.contour} strokeWidth={1} />
      </Svg>
      <RouteOverlay {...content} />
    </View>
  );
}
