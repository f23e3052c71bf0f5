import { StyleSheet, View } from 'react-native';
import { Column, Field, Text, Touchable } from '../../../components/ui';
import type { CalendarSlot } from '../../../models/venue.model';
import { colors, radii, spacing } from '../../../theme';
import { formatTime } from '../../../utils/dates';

interface SlotGridProps {
  slots: CalendarSlot[];
  timeZone: string;
  selectedId: string | undefined;
  onSelect: (slot: CalendarSlot) => void;
}

/** A day's slots under the name of each court. */
export function SlotGrid({ slots, timeZone, selectedId, onSelect }: SlotGridProps) {
  const getGroupLabel = ({ courtName, durationMin }: CalendarSlot) => `${courtName} · ${durationMin} min`;
  const groupLabels = [...new Set(slots.map(getGroupLabel))].sort((left, right) =>
    left.localeCompare(right, 'en', { numeric: true }),
  );
  return (
    <Column gap={spacing.lg}>
      {groupLabels.map((groupLabel) => (
        <Field key={groupLabel} label={groupLabel}>
          <View style={styles.grid}>
            {slots
              .filter((slot) => getGroupLabel(slot) === groupLabel)
              .map((slot) => (
                <SlotTile
                  key={slot.id}
                  slot={slot}
                  time={formatTime(slot.startsAt, timeZone)}
                  isSelected={slot.id === selectedId}
                  onPress={() => onSelect(slot)}
                />
              ))}
          </View>
        </Field>
      ))}
    </Column>
  );
}

interface SlotTileProps {
  slot: CalendarSlot;
  time: string;
  isSelected: boolean;
  onPress: () => void;
}

function SlotTile({ slot, time, isSelected, onPress }: SlotTileProps) {
  const status = describeSlotAvailability(slot);
  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${slot.courtName}, ${time}, ${status}`}
        disabled={!slot.isBookable}
        onPress={onPress}
        style={[styles.tile, slot.isBookable && styles.freeTile, isSelected && styles.selectedTile]}
      >
        <Text variant="numeral" color={slot.isBookable ? colors.text : colors.textSecondary}>
          {time}
        </Text>
        <Text
          variant="tiny"
          color={slot.isBookedByViewer ? colors.success : colors.textSecondary}
          numberOfLines={1}
        >
          {status}
        </Text>
      </Touchable>
    </View>
  );
}

function describeSlotAvailability({ isBookedByViewer, remainingCapacity }: CalendarSlot): string {
  if (isBookedByViewer) return 'Yours';
  return remainingCapacity > 0 ? `${remainingCapacity} left` : 'Full';
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: {
    minHeight: 52,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  freeTile: { backgroundColor: colors.surfaceRaised },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
