import type { MatchResult } from '@outdo/domain';
import { colors } from '../../theme';

export const RESULT_COLORS: Record<MatchResult, string> = {
  win: colors.success,
  draw: colors.textSecondary,
  loss: colors.error,
};

export function getDifferenceColor(difference: number): string {
  if (difference === 0) return RESULT_COLORS.draw;
  return difference > 0 ? RESULT_COLORS.win : RESULT_COLORS.loss;
}
