import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityMetrics } from '../../../components/activities';
import { RouteDrawing } from '../../../components/map';
import { Button, Column, Logo, Row, Sheet, Text, ToggleRow } from '../../../components/ui';
import { useGateways, useToast } from '../../../hooks/useAppContext';
import type { Activity } from '../../../models/activity.model';
import { colors, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { removeHiddenParts } from '../../../utils/polyline';

const DRAWING_SHARE_OF_WINDOW = 0.3;

/** Previews an image of the activity. It leaves out the route's ends unless the athlete shows them. */
export function ActivityShareSheet({ activity, onClose }: { activity: Activity; onClose: () => void }) {
  const navigation = useNavigation();
  const { share } = useGateways();
  const showToast = useToast();
  const drawingHeight = useWindowDimensions().height * DRAWING_SHARE_OF_WINDOW;
  const imageRef = useRef<View>(null);
  const [areEndsHidden, setAreEndsHidden] = useState(true);
  const routes = useMemo(
    () => (areEndsHidden ? removeHiddenParts(activity.routes, activity.hiddenZones) : activity.routes),
    [activity, areEndsHidden],
  );

  const shareImage = async () => {
    try {
      if (imageRef.current) await share.shareView(imageRef.current);
    } catch {
      showToast({ message: "Couldn't share the image. Try again.", tone: 'error' });
    }
  };

  const openComposer = () => {
    onClose();
    navigation.navigate('PostComposer', { activityId: activity.id });
  };

  return (
    <Sheet title={`Share your ${activity.sport}`} isOpen onClose={onClose}>
      <View ref={imageRef} collapsable={false} style={styles.image}>
        <View style={[styles.drawing, { height: drawingHeight }]}>
          <RouteDrawing routes={routes} insets={{ top: spacing.xl }} style={StyleSheet.absoluteFill} />
          {routes.length === 0 && <Text variant="secondary">Route hidden</Text>}
          <Row justify="space-between" style={styles.brand}>
            <Logo />
            <Text variant="secondaryStrong">{formatDate(activity.startedAt)}</Text>
          </Row>
        </View>
        <Column gap={spacing.sm} style={{ padding: spacing.lg }}>
          <Text variant="cardTitle" numberOfLines={2}>
            {activity.title}
          </Text>
          <ActivityMetrics sport={activity.sport} metrics={activity} isCompact />
        </Column>
      </View>
      <ToggleRow
        title="Hide start and finish"
        subtitle="Keeps where you set off private."
        value={areEndsHidden}
        onChange={setAreEndsHidden}
      />
      <Row gap={spacing.sm}>
        {activity.visibility !== 'private' && (
          <Button label="Post to feed" variant="secondary" flex={1} onPress={openComposer} />
        )}
        <Button label="Share image" flex={1} onPress={shareImage} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  drawing: { alignItems: 'center', justifyContent: 'center' },
  brand: { position: 'absolute', top: spacing.md, left: spacing.lg, right: spacing.lg },
});
