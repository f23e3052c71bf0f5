import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Text, Touchable } from '../../../components/ui';
import type { Venue } from '../../../models/venue.model';
import { colors, radii, spacing } from '../../../theme';
import { toDateTime } from '../../../utils/dates';

const DAY_WIDTH = 53;
const MIN_DAY_COUNT = 14;
const MAX_DAY_COUNT = 120;

interface DayStripProps {
  /** The strip runs to the venue's last slot. */
  venue: Venue;
  /** YYYY-MM-DD in the venue's time zone. */
  value: string;
  onChange: (date: string) => void;
  pastDayCount?: number;
}

export function DayStrip({ venue, value, onChange, pastDayCount = 0 }: DayStripProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const days = listDays(venue, pastDayCount);
  const selectedIndex = days.findIndex((day) => day.toISODate() === value);
  const centeredOffset = Math.max(
    0,
    selectedIndex * (DAY_WIDTH + spacing.sm) + spacing.gutter - (width - DAY_WIDTH) / 2,
  );

  useEffect(() => scrollRef.current?.scrollTo({ x: centeredOffset }), [centeredOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: centeredOffset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map((day, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? colors.textOnAccent : colors.text;
        return (
          <Touchable
            key={day.toMillis()}
            role="tab"
            aria-selected={isSelected}
            aria-label={day.toFormat('cccc d LLLL')}
            onPress={() => onChange(day.toFormat('yyyy-LL-dd'))}
            style={[styles.day, isSelected && { backgroundColor: colors.accent }]}
          >
            <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
              {day.toFormat(day.day === 1 ? 'LLL' : 'ccc')}
            </Text>
            <Text variant="cardTitleSmall" color={color} maxFontSizeMultiplier={1.3}>
              {day.day}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

function listDays({ timeZone, lastSlotAt }: Venue, pastDayCount: number) {
  const today = toDateTime(new Date(), timeZone).startOf('day');
  const slotDayCount = lastSlotAt
    ? Math.floor(toDateTime(lastSlotAt, timeZone).diff(today, 'days').days) + 1
    : 0;
  const dayCount = Math.min(MAX_DAY_COUNT, Math.max(MIN_DAY_COUNT, slotDayCount));
  return Array.from({ length: pastDayCount + dayCount }, (_, index) =>
    today.plus({ days: index - pastDayCount }),
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  day: {
    width: DAY_WIDTH,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
