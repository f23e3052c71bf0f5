import {
  addCalendarDays,
  type ChallengeDates,
  countChallengeDays,
  getCalendarDate,
  MAX_CHALLENGE_DAY_COUNT,
} from '@outdo/domain';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { formatTimeZone } from '../../../components/challenges/challengeText';
import { CitySheet } from '../../../components/profile/CityPicker';
import { Chip, ChipGroup, Field, ListCard, ListRow } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import { type ChallengeDraft, createDates, findDateError } from './challengeDraft';

const PRESETS = [
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
  { label: '30 days', dayCount: 30 },
];

// The picker works in the device's time zone; only its calendar date is kept.
const toPickerDate = (date: string) => DateTime.fromISO(date).toJSDate();
const toCalendarDate = (date: Date) => DateTime.fromJSDate(date).toISODate() ?? '';

export function DatesField({
  draft,
  onChange,
}: {
  draft: ChallengeDraft;
  onChange: (changes: ChallengeDates & { timeZone?: string }) => void;
}) {
  const { DateTimePicker } = useGateways();
  const { startDate, endDate } = draft;
  const today = getCalendarDate(new Date(), draft.timeZone);
  const dayCount = countChallengeDays(draft);
  const [isCalendarRequested, setIsCalendarRequested] = useState(false);
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const isCustom =
    isCalendarRequested || startDate !== today || !PRESETS.some((preset) => preset.dayCount === dayCount);

  const selectPreset = (presetDayCount: number) => {
    setIsCalendarRequested(false);
    onChange(createDates(today, presetDayCount));
  };
  const pickDates = (dates: ChallengeDates) => {
    setIsCalendarRequested(true);
    onChange(dates);
  };
  const selectTimeZone = (timeZone: string) => {
    // A first day that has already passed in the new time zone moves to its today.
    const localToday = getCalendarDate(new Date(), timeZone);
    const dates =
      startDate < localToday ? createDates(localToday, Math.max(1, dayCount)) : { startDate, endDate };
    setIsCalendarRequested(true);
    onChange({ ...dates, timeZone });
  };

  return (
    <Field label="When" error={findDateError(draft, today)}>
      <ChipGroup>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={!isCustom && preset.dayCount === dayCount}
            onPress={() => selectPreset(preset.dayCount)}
          />
        ))}
        <Chip
          label="Dates"
          icon="calendar-outline"
          isSelected={isCustom}
          onPress={() => setIsCalendarRequested(true)}
        />
      </ChipGroup>
      {isCustom && (
        <ListCard>
          <ListRow
            title="First day"
            trailing={
              <DateTimePicker
                label="First day"
                mode="date"
                value={toPickerDate(startDate)}
                minimumDate={toPickerDate(today)}
                onChange={(date) => pickDates(createDates(toCalendarDate(date), Math.max(1, dayCount)))}
              />
            }
          />
          <ListRow
            title="Last day"
            trailing={
              <DateTimePicker
                label="Last day"
                mode="date"
                value={toPickerDate(endDate)}
                minimumDate={toPickerDate(startDate)}
                maximumDate={toPickerDate(addCalendarDays(startDate, MAX_CHALLENGE_DAY_COUNT - 1))}
                onChange={(date) => pickDates({ startDate, endDate: toCalendarDate(date) })}
              />
            }
          />
          <ListRow
            title="Time zone"
            subtitle={`Days start and end in ${formatTimeZone(draft.timeZone)}`}
            onPress={() => setIsCitySheetOpen(true)}
          />
        </ListCard>
      )}
      <CitySheet
        title="Use the time of"
        isOpen={isCitySheetOpen}
        onClose={() => setIsCitySheetOpen(false)}
        value={null}
        onChange={(city) => selectTimeZone(city.timeZone)}
      />
    </Field>
  );
}
