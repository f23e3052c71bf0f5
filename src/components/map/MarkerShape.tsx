import { View } from 'react-native';
import type { MapMarker } from '../../gateways/map.gateways';
import { colors, heights, withOpacity } from '../../theme';

export const MARKER_SIZE = heights.touchTarget;

function getDotStyle({ kind, color = colors.accent, isSelected }: MapMarker) {
  if (kind === 'start') return { size: 14, fill: colors.success, hasHalo: false };
  if (kind === 'end') return { size: 14, fill: colors.background, hasHalo: false };
  if (kind === 'position') return { size: 18, fill: color, hasHalo: true };
  return { size: isSelected ? 26 : 20, fill: color, hasHalo: isSelected };
}

/** A marker's dot, centred in a square of `MARKER_SIZE`. */
export function MarkerShape({ marker }: { marker: MapMarker }) {
  const { size, fill, hasHalo } = getDotStyle(marker);
  return (
    <View
      style={{
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        borderRadius: MARKER_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: withOpacity(fill, hasHalo ? 0.25 : 0),
      }}
    >
      <View
        style={{
          width: size,
          height: size,
          borderRadius: size / 2,
          borderWidth: 2.5,
          borderColor: colors.text,
          backgroundColor: fill,
        }}
      />
    </View>
  );
}
