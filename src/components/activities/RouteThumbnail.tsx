import type { ActivitySport, Coordinate } from '@outdo/domain';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors, radii, sportThemes } from '../../theme';
import { RouteDrawing } from '../map';
import { Icon } from '../ui';

const REGULAR_SIZE = 72;
const NARROW_SIZE = 52;

export function RouteThumbnail({ sport, routes }: { sport: ActivitySport; routes: Coordinate[][] }) {
  const size = useIsNarrowWindow() ? NARROW_SIZE : REGULAR_SIZE;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <RouteDrawing routes={routes} color={sportThemes[sport].color} style={StyleSheet.absoluteFill} />
      {routes.length === 0 && <Icon name="eye-off-outline" color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.control,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
