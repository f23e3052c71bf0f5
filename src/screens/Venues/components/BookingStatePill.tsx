import type { BookingState } from '@outdo/domain';
import { type IconName, Pill } from '../../../components/ui';
import { colors } from '../../../theme';

const APPEARANCES: Record<BookingState, { label: string; color: string; icon: IconName }> = {
  requested: { label: 'Requested', color: colors.warning, icon: 'hourglass-outline' },
  confirmed: { label: 'Confirmed', color: colors.success, icon: 'checkmark' },
  cancelled: { label: 'Cancelled', color: colors.error, icon: 'close' },
  completed: { label: 'Completed', color: colors.textSecondary, icon: 'checkmark-done' },
};

export function BookingStatePill({ state }: { state: BookingState }) {
  return <Pill {...APPEARANCES[state]} />;
}
