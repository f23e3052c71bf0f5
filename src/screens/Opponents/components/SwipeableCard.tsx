import { type PropsWithChildren, type Ref, useEffect, useImperativeHandle } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import { colors, radii, spacing } from '../../../theme';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 110;
/** A flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_S = 0.12;
const TRANSITION_DURATION_MS = 180;
const DEGREES_PER_POINT = 0.04;

type SwipeDirection = 'left' | 'right';

const SWIPE_LABELS = {
  left: { text: 'SKIP', color: colors.error, sign: -1 },
  right: { text: 'PLAY', color: colors.success, sign: 1 },
};

export interface SwipeableCardHandle {
  swipeOut: (direction: SwipeDirection) => void;
}

interface SwipeableCardProps extends PropsWithChildren {
  ref: Ref<SwipeableCardHandle>;
  /** Called once the card has left the screen. */
  onSwipe: (direction: SwipeDirection) => void;
}

export function SwipeableCard({ ref, onSwipe, children }: SwipeableCardProps) {
  const { haptics } = useGateways();
  const exitDistance = useWindowDimensions().width * 1.3;
  const translationX = useSharedValue(0);
  const scale = useSharedValue(0.94);
  useEffect(() => scale.set(withTiming(1, { duration: TRANSITION_DURATION_MS })), [scale]);

  const finishSwipe = (direction: SwipeDirection) => {
    haptics.playSelection();
    onSwipe(direction);
  };
  const swipeOut = (direction: SwipeDirection) => {
    'worklet';
    const targetX = direction === 'left' ? -exitDistance : exitDistance;
    translationX.set(
      withTiming(targetX, { duration: TRANSITION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(finishSwipe, direction);
      }),
    );
  };
  useImperativeHandle(ref, () => ({ swipeOut }));

  // A horizontal drag swipes; a vertical one is left to the scroll view.
  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => translationX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const projectedX = event.translationX + event.velocityX * VELOCITY_PROJECTION_S;
      if (isCompleted && Math.abs(projectedX) >= SWIPE_DISTANCE) swipeOut(projectedX < 0 ? 'left' : 'right');
      else translationX.set(withSpring(0));
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translationX.get() },
      { rotate: `${translationX.get() * DEGREES_PER_POINT}deg` },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1 }, cardStyle]}>
        {children}
        <SwipeLabel direction="left" translationX={translationX} />
        <SwipeLabel direction="right" translationX={translationX} />
      </Animated.View>
    </GestureDetector>
  );
}

/** Fades in as the card approaches the swipe distance in `direction`. */
function SwipeLabel({
  direction,
  translationX,
}: {
  direction: SwipeDirection;
  translationX: SharedValue<number>;
}) {
  const { text, color, sign } = SWIPE_LABELS[direction];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (sign * translationX.get()) / SWIPE_DISTANCE)),
  }));
  const position = direction === 'left' ? { right: spacing.xl } : { left: spacing.xl };
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.label,
        position,
        { borderColor: color, transform: [{ rotate: `${-12 * sign}deg` }] },
        fadeStyle,
      ]}
    >
      <Text variant="hero" color={color}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 56,
    paddingHorizontal: spacing.lg,
    borderWidth: 3,
    borderRadius: radii.control,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
