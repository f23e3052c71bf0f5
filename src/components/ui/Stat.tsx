import type { TextVariant } from '../../theme';
import { Column } from './Layout';
import { Text } from './Text';

const ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface StatProps {
  value: string | number;
  unit?: string;
  label?: string;
  variant?: TextVariant;
  color?: string;
  align?: keyof typeof ALIGNMENTS;
}

/** A heavy numeral with its unit, over an optional label. */
export function Stat({ value, unit, label, variant = 'cardTitle', color, align = 'left' }: StatProps) {
  return (
    <Column align={ALIGNMENTS[align]}>
      <Text variant={variant} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {value}
        {unit ? <Text variant="unit">{` ${unit}`}</Text> : null}
      </Text>
      {label ? (
        <Text variant="label" numberOfLines={1}>
          {label}
        </Text>
      ) : null}
    </Column>
  );
}
