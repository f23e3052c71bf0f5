import { type BookingState, formatCount } from '@outdo/domain';
import { Fragment, useState } from 'react';
import { Card, Column, Divider, IconButton, Pill, Row, Text } from '../../../components/ui';
import { useConfirmation } from '../../../hooks/useAppContext';
import { useRemoveSlot } from '../../../hooks/useVenueConsole';
import type { ScheduledSlot } from '../../../models/venue.model';
import { colors, spacing } from '../../../theme';
import { formatSlotStart, formatTimeSpan } from '../../../utils/venueTimes';
import { GuestBooking } from './GuestBooking';
import { ReasonSheet } from './ReasonSheet';

const STATE_LABELS: Record<BookingState, string> = {
  requested: 'Waiting for your answer',
  confirmed: 'Confirmed',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export function ScheduledSlotCard({ slot, timeZone }: { slot: ScheduledSlot; timeZone: string }) {
  const requestConfirmation = useConfirmation();
  const [isReasonPromptOpen, setIsReasonPromptOpen] = useState(false);
  const removal = useRemoveSlot({ hasInlineError: isReasonPromptOpen });
  const closeSheet = () => setIsReasonPromptOpen(false);
  const slotName = `${slot.courtName}, ${formatSlotStart(slot.startsAt, timeZone)}`;

  const confirmRemoval = async () => {
    if (slot.bookedCount > 0) return setIsReasonPromptOpen(true);
    const isConfirmed = await requestConfirmation({
      title: 'Remove this slot?',
      message: `${slotName}. Nobody has booked it.`,
      confirmLabel: 'Remove slot',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ id: slot.id });
  };

  return (
    <Card padding={spacing.xs} style={{ paddingHorizontal: spacing.lg }}>
      <Row gap={spacing.sm} style={{ paddingVertical: spacing.sm }}>
        <Column flex={1}>
          <Text variant="cardTitleSmall">{formatTimeSpan(slot, timeZone)}</Text>
          <Text variant="secondary">{slot.courtName}</Text>
        </Column>
        <Pill
          label={slot.bookedCount > 0 ? `${slot.bookedCount} of ${slot.capacity}` : 'Free'}
          color={slot.bookedCount > 0 ? colors.success : colors.textSecondary}
        />
        {slot.endsAt > new Date() && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${slotName}`}
            variant="plain"
            color={colors.textSecondary}
            onPress={confirmRemoval}
          />
        )}
      </Row>
      {slot.bookings.map((booking) => (
        <Fragment key={booking.id}>
          <Divider />
          <GuestBooking booking={booking} subtitle={STATE_LABELS[booking.state]} />
        </Fragment>
      ))}
      {isReasonPromptOpen && (
        <ReasonSheet
          title="Remove a booked slot?"
          message={`${slotName} has ${formatCount(slot.bookedCount, 'booking')}. Everyone who booked loses their spot, and is told why.`}
          submitLabel="Remove slot"
          request={removal}
          onSubmit={(reason) => removal.mutate({ id: slot.id, reason }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
