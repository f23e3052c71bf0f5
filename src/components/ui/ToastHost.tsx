import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppContext } from '../../hooks/useAppContext';
import { colors, heights, radii, spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 4500;
const HEADER_HEIGHT = 60;

const TONES = {
  success: { name: 'checkmark-circle', color: colors.success },
  error: { name: 'alert-circle', color: colors.error },
  info: { name: 'notifications', color: colors.accent },
} as const;

/** Shows the toast that `useToast` requested. Touches pass through it, except on its action. */
export function ToastHost() {
  const { toast, hideToast } = useStore(useAppContext().overlays);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <Animated.View
      key={toast.message}
      entering={FadeInUp.duration(180)}
      role="status"
      pointerEvents="box-none"
      style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}
    >
      <Icon {...TONES[toast.tone ?? 'success']} />
      <Text variant="secondaryStrong" style={styles.message}>
        {toast.message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="text"
          isSmall
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: heights.button,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0px 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1, paddingVertical: 10, paddingRight: spacing.xs, pointerEvents: 'none' },
});
