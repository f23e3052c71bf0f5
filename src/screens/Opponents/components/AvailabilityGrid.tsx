import {
  createAvailabilityMask,
  DAY_PERIOD_HOURS,
  DAY_PERIODS,
  type DayOfWeek,
  type DayPeriod,
  DAYS_OF_WEEK,
  isAvailable,
  WEEKEND_DAYS,
  WORKING_DAYS,
} from '@outdo/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AccentFill,
  Chip,
  ChipGroup,
  Column,
  Icon,
  type IconName,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import { colors, heights, spacing } from '../../../theme';

const CELL_PADDING = 3;
const CELL_RADIUS = 11;
const MIN_ROW_WIDTH = DAYS_OF_WEEK.length * heights.touchTarget;

export const PERIOD_APPEARANCES: Record<DayPeriod, { label: string; icon: IconName }> = {
  morning: { label: 'Morning', icon: 'partly-sunny-outline' },
  afternoon: { label: 'Afternoon', icon: 'sunny-outline' },
  evening: { label: 'Evening', icon: 'moon-outline' },
};

const PRESETS = [
  { label: 'Weekday evenings', mask: createAvailabilityMask(WORKING_DAYS, ['evening']) },
  { label: 'Weekends', mask: createAvailabilityMask(WEEKEND_DAYS) },
];

interface AvailabilityGridProps {
  /** An availability mask. */
  value: number;
  onChange: (mask: number) => void;
}

export function AvailabilityGrid({ value, onChange }: AvailabilityGridProps) {
  const { haptics } = useGateways();
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  // On a narrow phone the rows reach into the gutter, so that each cell stays a full touch target.
  const rowMargin = Math.min(-CELL_PADDING, (contentWidth - MIN_ROW_WIDTH) / 2);

  const includesMask = (mask: number) => (value & mask) === mask;
  const toggleMask = (mask: number) => {
    haptics.playSelection();
    onChange(includesMask(mask) ? value & ~mask : value | mask);
  };

  return (
    <Column gap={spacing.sm}>
      <ChipGroup>
        {PRESETS.map(({ label, mask }) => (
          <Chip key={label} label={label} isSelected={includesMask(mask)} onPress={() => toggleMask(mask)} />
        ))}
      </ChipGroup>
      {DAY_PERIODS.map((period) => (
        <Column key={period} gap={2}>
          <PeriodLabel period={period} />
          <Row style={{ marginHorizontal: rowMargin }}>
            {DAYS_OF_WEEK.map((weekday) => (
              <SlotCell
                key={weekday}
                weekday={weekday}
                period={period}
                isSelected={isAvailable(value, weekday, period)}
                onPress={() => toggleMask(createAvailabilityMask([weekday], [period]))}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

function PeriodLabel({ period }: { period: DayPeriod }) {
  const { label, icon } = PERIOD_APPEARANCES[period];
  const { startHour, endHour } = DAY_PERIOD_HOURS[period];
  return (
    <Row gap={6}>
      <Icon name={icon} size={15} color={colors.textSecondary} />
      <Text variant="secondaryStrong">{label}</Text>
      <Text variant="secondary">{`${startHour}:00–${endHour}:00`}</Text>
    </Row>
  );
}

interface SlotCellProps {
  weekday: DayOfWeek;
  period: DayPeriod;
  isSelected: boolean;
  onPress: () => void;
}

function SlotCell({ weekday, period, isSelected, onPress }: SlotCellProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${weekday} ${period}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.shape, isSelected && styles.selectedShape]}>
        {isSelected && <AccentFill radius={CELL_RADIUS} />}
        <Text
          variant="caption"
          color={isSelected ? colors.textOnAccent : colors.textSecondary}
          maxFontSizeMultiplier={1.3}
        >
          {weekday.slice(0, 3)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, padding: CELL_PADDING },
  shape: {
    height: heights.touchTarget - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedShape: { borderWidth: 0, backgroundColor: colors.accent },
});
