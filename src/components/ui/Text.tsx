import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, textStyles, type TextVariant } from '../../theme';

export const MAX_FONT_SCALE = 1.5;
const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'label', 'unit'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

/** Shrinks inside a row, so that long text wraps or truncates instead of overflowing. */
export function Text({ variant = 'body', color, align = 'left', style, ...props }: TextProps) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[textStyles[variant], { color: color ?? defaultColor, textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
