import { getCancellationDeadline } from '@outdo/domain';
import { Icon, Row, Text } from '../../../components/ui';
import { colors, spacing } from '../../../theme';
import { formatSlotStart } from '../../../utils/venueTimes';

interface CancellationHintProps {
  /** Without it, the hint states the general rule. */
  startsAt?: Date;
  timeZone: string;
}

export function CancellationHint({ startsAt, timeZone }: CancellationHintProps) {
  const deadline = startsAt && getCancellationDeadline(startsAt);
  const isClosed = deadline !== undefined && deadline < new Date();
  const color = isClosed ? colors.warning : colors.textSecondary;
  return (
    <Row gap={spacing.sm}>
      <Icon name="information-circle-outline" size={18} color={color} />
      <Text variant="secondary" color={color}>
        {isClosed
          ? "Under 2 hours to go, so it can't be cancelled"
          : `You can cancel until ${deadline ? formatSlotStart(deadline, timeZone) : '2 hours before the start'}`}
      </Text>
    </Row>
  );
}
