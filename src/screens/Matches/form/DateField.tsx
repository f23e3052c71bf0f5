import { Chip, ChipRow, Field, Icon, Row, Text } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import { colors, spacing } from '../../../theme';
import { formatMatchDate } from '../../../utils/matchText';
import type { SuggestedDates } from '../../../hooks/useSuggestedDates';

interface DateFieldProps {
  value: Date;
  onChange: (date: Date) => void;
  suggestions: SuggestedDates;
  /** For a match that was already played. */
  isPastAllowed?: boolean;
}

export function DateField({ value, onChange, suggestions, isPastAllowed }: DateFieldProps) {
  const { DateTimePicker } = useGateways();
  const { dates, openedAt, isShared } = suggestions;
  const isSelected = (date: Date) => date.getTime() === value.getTime();
  return (
    <Field label="When">
      <ChipRow>
        {dates.map((date) => (
          <Chip
            key={date.getTime()}
            label={formatMatchDate(date)}
            isSelected={isSelected(date)}
            onPress={() => onChange(date)}
          />
        ))}
        {isPastAllowed && (
          <Chip label="We just played" isSelected={isSelected(openedAt)} onPress={() => onChange(openedAt)} />
        )}
      </ChipRow>
      <Row isWrapping gap={spacing.sm}>
        <DateTimePicker
          label="Date"
          mode="date"
          value={value}
          minimumDate={isPastAllowed ? undefined : openedAt}
          onChange={onChange}
        />
        <DateTimePicker label="Time" mode="time" value={value} onChange={onChange} />
      </Row>
      {isShared && dates.some(isSelected) && (
        <Row gap={6}>
          <Icon name="checkmark-circle" size={16} color={colors.success} />
          <Text variant="secondary" color={colors.success}>
            {"You're both free then"}
          </Text>
        </Row>
      )}
    </Field>
  );
}
