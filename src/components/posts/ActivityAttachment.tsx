import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActivitySummary } from '../../models/activity.model';
import { colors, spacing, sportThemes } from '../../theme';
import { ActivityMetrics } from '../activities';
import { RouteDrawing } from '../map';
import { Pill, Row, Touchable } from '../ui';

const ROUTE_HEIGHT = 196;
const SHORT_ROUTE_HEIGHT = 130;
const TITLE_INSETS = { bottom: spacing.lg };

/** @param isShort For a card that also shows photos. */
export function ActivityAttachment({ activity, isShort }: { activity: ActivitySummary; isShort: boolean }) {
  const navigation = useNavigation();
  const routes = useMemo(() => activity.routes, [activity]);
  const { sport, title, distanceM, movingS, avgSpeedMps } = activity;
  const { color } = sportThemes[sport];
  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push('ActivityDetail', { activityId: activity.id }))}
      style={{ gap: spacing.md }}
    >
      <View style={{ paddingHorizontal: spacing.lg }}>
        <ActivityMetrics sport={sport} metrics={{ distanceM, movingS, avgSpeedMps, elevGainM: null }} />
      </View>
      <View style={[styles.route, { height: isShort ? SHORT_ROUTE_HEIGHT : ROUTE_HEIGHT }]}>
        <RouteDrawing routes={routes} color={color} insets={TITLE_INSETS} style={StyleSheet.absoluteFill} />
        {routes.length === 0 && (
          <Pill icon="eye-off-outline" label="Route hidden" color={colors.textSecondary} variant="dark" />
        )}
        <Row style={styles.title}>
          <Pill sport={sport} label={title} color={color} variant="dark" />
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  route: { alignItems: 'center', justifyContent: 'center' },
  title: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.sm + 2 },
});
