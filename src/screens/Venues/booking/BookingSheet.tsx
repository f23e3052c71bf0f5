import { useNavigation } from '@react-navigation/native';
import { Button, Column, Notice, Sheet } from '../../../components/ui';
import type { Booking, Venue } from '../../../models/venue.model';
import { colors, spacing } from '../../../theme';
import { BookingSummary } from './BookingSummary';
import { CancellationHint } from './CancellationHint';
import { SlotChooser } from './SlotChooser';
import { useBookingFlow } from './useBookingFlow';
import { useFindOpponent } from './useFindOpponent';

/** Open for as long as it is mounted. */
export function BookingSheet({ venue, onClose }: { venue: Venue; onClose: () => void }) {
  const navigation = useNavigation();
  const findOpponent = useFindOpponent();
  const flow = useBookingFlow(venue);
  const booking = flow.request.data;
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={getTitle(booking)} isOpen hasLightBackdrop onClose={onClose}>
      {booking ? (
        <>
          <BookingSummary booking={booking}>
            <CancellationHint startsAt={booking.startsAt} timeZone={venue.timeZone} />
          </BookingSummary>
          {booking.state === 'requested' && (
            <Notice
              icon="hourglass-outline"
              color={colors.warning}
              message={`The slot is held for you. We'll tell you as soon as ${venue.name} answers.`}
            />
          )}
          <Column gap={spacing.sm}>
            <Button
              label="Find an opponent for this slot"
              icon="people-outline"
              onPress={closeAndRun(() => findOpponent(booking))}
            />
            <Button
              label="See my bookings"
              variant="secondary"
              onPress={closeAndRun(() => navigation.navigate('BookingList'))}
            />
          </Column>
        </>
      ) : (
        <SlotChooser venue={venue} flow={flow} />
      )}
    </Sheet>
  );
}

function getTitle(booking: Booking | undefined): string {
  if (!booking) return 'Pick a time';
  return booking.state === 'requested' ? 'Request sent' : "You're booked";
}
