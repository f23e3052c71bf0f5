import { formatCount } from '@outdo/domain';
import {
  Button,
  Column,
  FormError,
  ListCard,
  Notice,
  Pill,
  Row,
  Sheet,
  Stat,
  Text,
} from '../../../components/ui';
import type { PlannedSlot } from '../../../models/venue.model';
import { colors, spacing } from '../../../theme';
import { formatDay, formatTime } from '../../../utils/dates';

interface PatternPreviewSheetProps {
  slots: PlannedSlot[];
  timeZone: string;
  request: { isPending: boolean; error: Error | null };
  onCreate: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. The button comes before the days, which can fill several screens. */
export function PatternPreviewSheet({
  slots,
  timeZone,
  request,
  onCreate,
  onClose,
}: PatternPreviewSheetProps) {
  const skippedCount = slots.filter(({ isOverlapping }) => isOverlapping).length;
  const newCount = slots.length - skippedCount;
  const slotsByDay = groupByDay(slots, timeZone);
  return (
    <Sheet title="Preview" isOpen onClose={onClose}>
      <Row gap={spacing.xxl}>
        <Stat value={newCount} label="New slots" variant="title" />
        <Stat value={slotsByDay.size} label="Days" variant="title" />
        <Stat
          value={skippedCount}
          label="Skipped"
          variant="title"
          color={skippedCount > 0 ? colors.warning : undefined}
        />
      </Row>
      {skippedCount > 0 && (
        <Notice color={colors.warning} message="Times at which the court already has a slot are skipped." />
      )}
      <FormError error={request.error} />
      <Button
        label={newCount > 0 ? `Create ${formatCount(newCount, 'slot')}` : 'Pick other times to create slots'}
        isDisabled={newCount === 0}
        isLoading={request.isPending}
        onPress={onCreate}
      />
      {slots.length > 0 && (
        <ListCard>
          {[...slotsByDay].map(([day, daySlots]) => (
            <Column key={day} gap={spacing.sm} style={{ paddingVertical: spacing.md }}>
              <Text variant="bodyStrong">{day}</Text>
              <Row gap={6} isWrapping>
                {daySlots.map(({ startsAt, isOverlapping }) => (
                  <Pill
                    key={startsAt.getTime()}
                    label={`${formatTime(startsAt, timeZone)}${isOverlapping ? ' taken' : ''}`}
                    color={isOverlapping ? colors.warning : undefined}
                  />
                ))}
              </Row>
            </Column>
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

function groupByDay(slots: PlannedSlot[], timeZone: string): Map<string, PlannedSlot[]> {
  const slotsByDay = new Map<string, PlannedSlot[]>();
  for (const slot of slots) {
    const day = formatDay(slot.startsAt, timeZone);
    slotsByDay.set(day, [...(slotsByDay.get(day) ?? []), slot]);
  }
  return slotsByDay;
}
