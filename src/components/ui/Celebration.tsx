import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useGateways } from '../../hooks/useAppContext';
import { colors } from '../../theme';

const DURATION_MS = 1400;
const PARTICLE_COUNT = 28;
const PARTICLE_COLORS = [colors.accent, colors.gold, colors.success, colors.opponent];
/** The golden angle spreads any number of particles evenly. */
const ANGLE_STEP = Math.PI * (3 - Math.sqrt(5));

/** One burst of confetti over its parent with a haptic, when it mounts. Touches pass through it. */
export function Celebration() {
  const { haptics } = useGateways();
  const progress = useSharedValue(0);
  useEffect(() => {
    haptics.playSuccess();
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [haptics, progress]);

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none', overflow: 'hidden' }]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const radius = 70 + index * 5;
  const [endX, endY] = [Math.cos(index * ANGLE_STEP) * radius, Math.sin(index * ANGLE_STEP) * radius];
  const motionStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: 1 - fraction ** 4,
      transform: [
        { translateX: endX * fraction },
        { translateY: endY * fraction + 140 * fraction ** 3 },
        { rotate: `${index * 40 + fraction * 420}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.particle,
        { backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length] },
        motionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', left: '50%', top: '30%', width: 7, height: 13, borderRadius: 2 },
});
