import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon, Text, Touchable } from '../../../components/ui';
import { colors, heights, radii, spacing, withOpacity } from '../../../theme';

const HOLD_DURATION_MS = 900;
const HINT_DURATION_MS = 2000;

/** A tap in a pocket cannot end the activity. A screen reader activates it without holding. */
export function HoldToFinishButton({ onFinish }: { onFinish: () => void }) {
  const [wasTapped, setWasTapped] = useState(false);
  useEffect(() => {
    if (!wasTapped) return;
    const timer = setTimeout(() => setWasTapped(false), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [wasTapped]);

  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  // The fill shows how long is left to hold, so it also moves with reduced motion.
  const animateFill = (fraction: number, duration: number) =>
    progress.set(withTiming(fraction, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));

  return (
    <Touchable
      aria-label="Hold to finish"
      accessibilityActions={[{ name: 'activate', label: 'Finish' }]}
      onAccessibilityAction={onFinish}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => animateFill(1, HOLD_DURATION_MS)}
      onPressOut={() => animateFill(0, 150)}
      onPress={() => setWasTapped(true)}
      onLongPress={onFinish}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name="stop" size={17} />
      <Text variant="button" align="center" numberOfLines={2} selectable={false}>
        {wasTapped ? 'Hold longer' : 'Hold to finish'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1.45,
    minHeight: heights.button,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
  fill: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    backgroundColor: withOpacity(colors.accent, 0.45),
  },
});
