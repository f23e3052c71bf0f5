import type { MatchResult } from '@outdo/domain';
import { colors, withOpacity } from '../../theme';
import { Column, Text } from '../ui';
import { RESULT_COLORS } from './resultColors';

const RESULT_LETTERS: Record<MatchResult, string> = { win: 'W', draw: 'D', loss: 'L' };

/** The result's letter on its colour, or a vacant slot. Its parent names the result for screen readers. */
export function ResultBadge({ result, size = 20 }: { result: MatchResult | undefined; size?: number }) {
  const color = result ? RESULT_COLORS[result] : colors.textSecondary;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size + 2,
        borderRadius: size * 0.3,
        backgroundColor: withOpacity(color, result ? 0.16 : 0.1),
      }}
    >
      <Text variant={size > 24 ? 'bodyStrong' : 'tiny'} color={color} allowFontScaling={false}>
        {result ? RESULT_LETTERS[result] : '·'}
      </Text>
    </Column>
  );
}
