import type { OpeningPeriod } from '@outdo/domain';
import { Pill } from '../../../components/ui';
import { colors } from '../../../theme';
import { describeOpeningStatus } from '../../../utils/venueTimes';

interface OpeningPillProps {
  venue: { hours: OpeningPeriod[]; timeZone: string };
  variant?: 'tinted' | 'dark';
}

export function OpeningPill({ venue, variant }: OpeningPillProps) {
  const status = describeOpeningStatus(venue);
  if (!status) return null;
  return (
    <Pill label={status.label} color={status.isOpen ? colors.success : colors.warning} variant={variant} />
  );
}
