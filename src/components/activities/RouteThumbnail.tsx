import type { ActivitySport, Coordinate } from '@outdo/domain';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sportThemes } from '../../theme';
import { RouteDrawing } from '../map';
import { Icon } from '../ui';

export const THUMBNAIL_SIZE = 72;

export function RouteThumbnail({ sport, routes }: { sport: ActivitySport; routes: Coordinate[][] }) {
  return (
    <View style={styles.frame}>
      <RouteDrawing routes={routes} color={sportThemes[sport].color} style={StyleSheet.absoluteFill} />
      {routes.length === 0 && <Icon name="eye-off-outline" color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
