import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { colors, radii } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
  color?: string;
  height?: number;
}

export function ProgressBar({ fraction, label, color = colors.accent, height = 6 }: ProgressBarProps) {
  const percent = Math.min(100, Math.max(0, fraction * 100));
  const animatedPercent = useSharedValue(0);
  useEffect(() => animatedPercent.set(withTiming(percent, { duration: 450 })), [animatedPercent, percent]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <Animated.View style={[{ height, borderRadius: radii.full, backgroundColor: color }, fillStyle]} />
    </Track>
  );
}

const Track = styled.View`
  align-self: stretch;
  overflow: hidden;
  border-radius: ${radii.full}px;
  background-color: ${colors.glassBorder};
`;
