import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { accentGlow, accentGradient, colors, heights, radii, spacing, withOpacity } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { color: colors.textOnAccent, style: { backgroundColor: colors.accent, boxShadow: accentGlow } },
  secondary: {
    color: colors.text,
    style: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassBorder },
  },
  tinted: {
    color: colors.accent,
    style: {
      backgroundColor: colors.accentSurface,
      borderWidth: 1,
      borderColor: withOpacity(colors.accent, 0.4),
    },
  },
  destructive: { color: colors.error, style: { backgroundColor: withOpacity(colors.error, 0.14) } },
  text: { color: colors.accent, style: {} },
} satisfies Record<string, { color: string; style: ViewStyle }>;

const DISABLED = { color: colors.textSecondary, style: { backgroundColor: colors.surfaceRaised } };

interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  /** While the button is disabled, the label says what is missing. */
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The button's share of its row. */
  flex?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isSmall,
  isLoading,
  isDisabled,
  flex,
  style,
  ...props
}: ButtonProps) {
  const appearance = isDisabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...props}
      style={[
        styles.button,
        flex !== undefined && styles.flexButton,
        { flex, minHeight: isSmall ? heights.touchTarget : heights.button },
        appearance.style,
        style,
      ]}
    >
      {appearance === VARIANTS.primary && <AccentFill radius={radii.control} />}
      {isLoading ? (
        <ActivityIndicator color={appearance.color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 16 : 19} color={appearance.color} />
      )}
      <Text
        variant={isSmall ? 'bodyStrong' : 'button'}
        color={appearance.color}
        align="center"
        numberOfLines={2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Fills its parent with the primary gradient. */
export function AccentFill({ radius }: { radius: number }) {
  return (
    <LinearGradient
      colors={accentGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  /** `flex` sets the width, so less padding only lets a longer label fit on one line. */
  flexButton: { paddingHorizontal: spacing.sm },
});
