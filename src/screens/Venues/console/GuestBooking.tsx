import { useState } from 'react';
import { Avatar, Button, Column, IconButton, ListRow, Row } from '../../../components/ui';
import { useCancelBooking } from '../../../hooks/useBookings';
import { useApproveBooking } from '../../../hooks/useVenueConsole';
import type { Booking } from '../../../models/venue.model';
import { colors, spacing } from '../../../theme';
import { formatSlotStart } from '../../../utils/venueTimes';
import { ReasonSheet } from './ReasonSheet';

/** An athlete's booking as the manager sees it, with the actions of its state. */
export function GuestBooking({ booking, subtitle }: { booking: Booking; subtitle: string }) {
  const approval = useApproveBooking();
  const cancellation = useCancelBooking({ hasInlineError: true });
  const [isReasonPromptOpen, setIsReasonPromptOpen] = useState(false);
  const openReasonPrompt = () => setIsReasonPromptOpen(true);
  const closeSheet = () => setIsReasonPromptOpen(false);
  const name = booking.user?.displayName ?? 'An athlete';
  const isRequest = booking.state === 'requested';
  return (
    <Column>
      <ListRow
        leading={<Avatar user={booking.user} size={36} />}
        title={name}
        subtitle={subtitle}
        trailing={
          booking.state === 'confirmed' && (
            <IconButton
              icon="close-circle-outline"
              label={`Cancel the booking of ${name}`}
              variant="plain"
              color={colors.textSecondary}
              onPress={openReasonPrompt}
            />
          )
        }
      />
      {isRequest && (
        <Row gap={spacing.sm} style={{ paddingBottom: spacing.sm }}>
          <Button
            label="Decline"
            aria-label={`Decline ${name}`}
            variant="secondary"
            isSmall
            flex={1}
            onPress={openReasonPrompt}
          />
          <Button
            label="Approve"
            aria-label={`Approve ${name}`}
            isSmall
            flex={1}
            isLoading={approval.isPending}
            onPress={() => approval.mutate(booking.id)}
          />
        </Row>
      )}
      {isReasonPromptOpen && (
        <ReasonSheet
          title={isRequest ? 'Decline this request?' : 'Cancel this booking?'}
          message={`${name} loses ${booking.courtName} on ${formatSlotStart(booking.startsAt, booking.venue.timeZone)}, and is told why.`}
          submitLabel={isRequest ? 'Decline request' : 'Cancel booking'}
          request={cancellation}
          onSubmit={(reason) => cancellation.mutate({ id: booking.id, reason }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
