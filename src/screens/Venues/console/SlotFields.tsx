import { formatTimeOfDay, parseTimeOfDay, VENUE_LIMITS, WEEKDAYS } from '@outdo/domain';
import { type Control, Controller, useController, useWatch } from 'react-hook-form';
import { Chip, ChipGroup, Column, Field, FormField, Row, Stepper, Text } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';
import { getWeekdayName, parseLocalDate, toLocalDate } from '../../../utils/venueTimes';
import type { SlotFormValues } from './slotForm';
import { TimeOfDayPicker } from './TimeOfDayPicker';

const DURATION_STEP_MIN = 15;

interface FieldsProps {
  control: Control<SlotFormValues>;
}

export function CourtField({ control, courtNames }: FieldsProps & { courtNames: string[] }) {
  const { field } = useController({ control, name: 'courtName' });
  return (
    <Column gap={spacing.xs}>
      <FormField control={control} name="courtName" label="Court" placeholder="Court 1" />
      <ChipGroup>
        {courtNames.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={field.value === name}
            onPress={() => field.onChange(name)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

export function TimeFields({ control, isWeekly }: FieldsProps & { isWeekly: boolean }) {
  const { DateTimePicker } = useGateways();
  const { field: dateField } = useController({ control, name: 'startDate' });
  const { field: timeField } = useController({ control, name: 'startTime' });
  const dateLabel = isWeekly ? 'From' : 'Date';
  const timeLabel = isWeekly ? 'First slot' : 'Starts';
  return (
    <>
      <Row gap={spacing.lg} isWrapping>
        <Field label={dateLabel}>
          <DateTimePicker
            label={dateLabel}
            mode="date"
            value={parseLocalDate(dateField.value).toJSDate()}
            onChange={(date) => dateField.onChange(toLocalDate(date))}
          />
        </Field>
        <Field label={timeLabel}>
          <TimeOfDayPicker label={timeLabel} value={timeField.value} onChange={timeField.onChange} />
        </Field>
      </Row>
      <StepperField
        control={control}
        name="durationMin"
        label="Length"
        unit="min"
        step={DURATION_STEP_MIN}
        min={VENUE_LIMITS.minSlotDurationMin}
        max={VENUE_LIMITS.maxSlotDurationMin}
      />
    </>
  );
}

export function WeeklyFields({ control }: FieldsProps) {
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const [startTime, durationMin, dailySlotCount] = useWatch({
    control,
    name: ['startTime', 'durationMin', 'dailySlotCount'],
  });
  return (
    <>
      <Field label="Days" error={fieldState.error?.message}>
        <ChipGroup>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              label={getWeekdayName(weekday).slice(0, 3)}
              accessibilityLabel={getWeekdayName(weekday)}
              isSelected={field.value.includes(weekday)}
              onPress={() => field.onChange(toggleItem(field.value, weekday))}
            />
          ))}
        </ChipGroup>
      </Field>
      <StepperField
        control={control}
        name="dailySlotCount"
        label="Slots a day"
        max={VENUE_LIMITS.patternDailySlotCount}
        hint={`From ${startTime} to ${formatTimeOfDay(parseTimeOfDay(startTime) + durationMin * dailySlotCount)}, back to back.`}
      />
      <StepperField control={control} name="weekCount" label="Weeks" max={VENUE_LIMITS.patternWeekCount} />
    </>
  );
}

interface StepperFieldProps extends FieldsProps {
  name: 'durationMin' | 'capacity' | 'dailySlotCount' | 'weekCount';
  label: string;
  hint?: string;
  unit?: string;
  step?: number;
  min?: number;
  max: number;
}

export function StepperField({ control, name, label, hint, min = 1, ...stepperProps }: StepperFieldProps) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={label} error={fieldState.error?.message}>
          <Stepper
            {...stepperProps}
            label={label.toLowerCase()}
            min={min}
            value={field.value}
            onChange={field.onChange}
          />
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </Field>
      )}
    />
  );
}
