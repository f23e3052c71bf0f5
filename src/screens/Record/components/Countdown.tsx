import type { ActivitySport } from '@outdo/domain';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Button, Column, Screen, Text } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import { accentGlow, colors, spacing } from '../../../theme';

const RING_SIZE = 220;

interface CountdownProps {
  sport: ActivitySport;
  remainingS: number;
  onCancel: () => void;
}

export function Countdown({ sport, remainingS, onCancel }: CountdownProps) {
  const { haptics } = useGateways();
  useEffect(() => {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(String(remainingS));
  }, [haptics, remainingS]);

  return (
    <Screen
      coverSport={sport}
      coverHeight={360}
      footer={<Button label="Cancel" variant="secondary" flex={1} onPress={onCancel} />}
    >
      <Column flex={1} align="center" justify="center" gap={spacing.xl}>
        <Column align="center" justify="center" style={styles.ring}>
          <Animated.View key={remainingS} entering={ZoomIn.duration(220)}>
            <Text variant="liveMetric" allowFontScaling={false} style={styles.numeral}>
              {remainingS}
            </Text>
          </Animated.View>
        </Column>
        <Text variant="title" role="heading">
          Get ready
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 6,
    borderColor: colors.accent,
    backgroundColor: colors.background,
    boxShadow: accentGlow,
  },
  numeral: { fontSize: 140, lineHeight: 166 },
});
