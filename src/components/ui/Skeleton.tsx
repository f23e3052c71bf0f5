import { type PropsWithChildren, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme';
import { Column, Row } from './Layout';

/** Pulses its `SkeletonBlock`s, and announces that the screen is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  height,
  width,
  radius = radii.card,
}: {
  height: number;
  width?: DimensionValue;
  radius?: number;
}) {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.surfaceRaised }} />;
}

export function RowsSkeleton({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={spacing.md} style={{ paddingVertical: spacing.xs }}>
          <SkeletonBlock width={40} height={40} />
          <Column flex={1} gap={spacing.sm}>
            <SkeletonBlock width="55%" height={13} />
            <SkeletonBlock width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

export function CardsSkeleton({ heights }: { heights: number[] }) {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}
