import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import {
  Button,
  CardsSkeleton,
  Column,
  EmptyState,
  FormError,
  Icon,
  QueryView,
  Row,
  Text,
} from '../../../components/ui';
import type { Venue } from '../../../models/venue.model';
import { colors, radii, spacing, withOpacity } from '../../../theme';
import { formatSlotStart, hasDeviceOffset } from '../../../utils/venueTimes';
import { DayStrip } from '../components/DayStrip';
import { CancellationHint } from './CancellationHint';
import { SlotGrid } from './SlotGrid';
import type { BookingFlow } from './useBookingFlow';

const MIN_GRID_HEIGHT = 166;
/** The slots scroll within this share of the window, which keeps the Book button in view. */
const MAX_GRID_HEIGHT_RATIO = 0.34;

interface SlotChooserProps {
  venue: Venue;
  flow: BookingFlow;
}

export function SlotChooser({ venue, flow }: SlotChooserProps) {
  const { timeZone } = venue;
  const { selectedSlot, request } = flow;
  const maxHeight = useWindowDimensions().height * MAX_GRID_HEIGHT_RATIO;
  const verb = venue.isApprovalRequired ? 'Request' : 'Book';
  const bookSelectedSlot = () => selectedSlot && flow.bookSlot(selectedSlot);
  return (
    <>
      <DayStrip venue={venue} value={flow.date} onChange={flow.selectDate} />
      {flow.isSlotFull && <SlotFullNotice venue={venue} flow={flow} />}
      <ScrollView nestedScrollEnabled tabIndex={0} style={{ minHeight: MIN_GRID_HEIGHT, maxHeight }}>
        <QueryView query={flow.slots} skeleton={<CardsSkeleton heights={[74, 74]} />} isCompact>
          {({ items }) =>
            items.length > 0 ? (
              <SlotGrid
                slots={items}
                timeZone={timeZone}
                selectedId={selectedSlot?.id}
                onSelect={flow.selectSlot}
              />
            ) : (
              <EmptyState
                isCompact
                icon="calendar-clear-outline"
                title="No slots on this day"
                message={
                  venue.nextFreeSlotAt
                    ? `The next free one is ${formatSlotStart(venue.nextFreeSlotAt, timeZone)}.`
                    : 'Check back when the venue adds more.'
                }
              />
            )
          }
        </QueryView>
      </ScrollView>
      <Column gap={spacing.xs}>
        <CancellationHint startsAt={selectedSlot?.startsAt} timeZone={timeZone} />
        {!hasDeviceOffset(timeZone) && <Text variant="secondary">Times are local to the venue.</Text>}
      </Column>
      {!flow.isSlotFull && <FormError error={request.error} onRetry={bookSelectedSlot} />}
      <Button
        label={
          selectedSlot
            ? `${verb} ${selectedSlot.courtName} · ${formatSlotStart(selectedSlot.startsAt, timeZone)}`
            : 'Pick a slot'
        }
        isDisabled={!selectedSlot}
        isLoading={request.isPending}
        onPress={bookSelectedSlot}
      />
    </>
  );
}

function SlotFullNotice({ venue, flow }: SlotChooserProps) {
  const alternatives = flow.alternatives.data?.items ?? [];
  return (
    <Column
      gap={spacing.xs}
      style={{
        padding: spacing.md,
        borderRadius: radii.control,
        backgroundColor: withOpacity(colors.warning, 0.12),
      }}
    >
      <Row gap={spacing.sm} role="alert">
        <Icon name="alert-circle" color={colors.warning} />
        <Text variant="bodyStrong">Slot full</Text>
      </Row>
      <Text variant="secondary" color={colors.text}>
        Someone just beat you to it.{alternatives.length > 0 && ' The nearest free slots:'}
      </Text>
      <Row gap={spacing.sm} isWrapping style={{ marginTop: spacing.xs }}>
        {alternatives.map((slot) => (
          <Button
            variant="secondary"
            isSmall
            style={{ flexGrow: 1, paddingHorizontal: spacing.md }}
            key={slot.id}
            label={`${formatSlotStart(slot.startsAt, venue.timeZone)} · ${slot.courtName}`}
            onPress={() => flow.selectSlot(slot)}
          />
        ))}
      </Row>
    </Column>
  );
}
