import { useNavigation } from '@react-navigation/native';
import { Button, Column, Notice } from '../../../components/ui';
import { useConfirmation, useToast } from '../../../hooks/useAppContext';
import { useCancelBooking } from '../../../hooks/useBookings';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { Booking } from '../../../models/venue.model';
import { spacing } from '../../../theme';
import { formatSlotStart } from '../../../utils/venueTimes';
import { BookingSummary } from './BookingSummary';
import { CancellationHint } from './CancellationHint';
import { useFindOpponent } from './useFindOpponent';

export function BookingCard({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  return (
    <BookingSummary
      booking={booking}
      onOpenVenue={() => navigation.navigate('VenueDetail', { venueId: booking.venue.id })}
    >
      {booking.state === 'cancelled' && <Notice message={describeCancellation(booking)} />}
      {booking.isActive && booking.startsAt > new Date() && (
        <BookingActions key={booking.id} booking={booking} />
      )}
    </BookingSummary>
  );
}

function BookingActions({ booking }: { booking: Booking }) {
  const findOpponent = useFindOpponent();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const cancellation = useCancelBooking();
  const isNarrow = useIsNarrowWindow();
  const noun = booking.state === 'requested' ? 'request' : 'booking';

  const confirmCancellation = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Cancel this ${noun}?`,
      message: `${booking.courtName} at ${booking.venue.name}, ${formatSlotStart(booking.startsAt, booking.venue.timeZone)}. Someone else can then take it.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancellation.mutate(
      { id: booking.id },
      { onSuccess: () => showToast({ message: `Your ${noun} is cancelled.`, tone: 'success' }) },
    );
  };

  return (
    <>
      <CancellationHint startsAt={booking.startsAt} timeZone={booking.venue.timeZone} />
      <Column gap={spacing.xs}>
        <Button
          label="Find an opponent for this slot"
          icon={isNarrow ? undefined : 'people-outline'}
          variant="secondary"
          isSmall
          onPress={() => findOpponent(booking)}
        />
        {new Date() <= booking.cancellationDeadline && (
          <Button
            label={`Cancel ${noun}`}
            variant="text"
            isSmall
            isLoading={cancellation.isPending}
            onPress={confirmCancellation}
            style={{ marginBottom: -spacing.sm }}
          />
        )}
      </Column>
    </>
  );
}

function describeCancellation({ cancellationSource, cancellationReason }: Booking): string {
  if (cancellationSource === 'venue') return `The venue cancelled: “${cancellationReason}”`;
  return cancellationSource === 'lapse' ? "The venue didn't answer before the start." : 'You cancelled it.';
}
