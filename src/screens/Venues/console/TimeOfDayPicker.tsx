import { useGateways } from '../../../hooks/useAppContext';
import { formatTime } from '../../../utils/dates';
import { parseLocalDate } from '../../../utils/venueTimes';

/** A day on which no time zone changes its clocks, so that every time of day exists. */
const REFERENCE_DATE = '2020-06-17';

interface TimeOfDayPickerProps {
  label: string;
  /** "HH:mm", independent of the device's time zone. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeOfDayPicker({ label, value, onChange }: TimeOfDayPickerProps) {
  const { DateTimePicker } = useGateways();
  return (
    <DateTimePicker
      label={label}
      mode="time"
      value={parseLocalDate(`${REFERENCE_DATE}T${value}`).toJSDate()}
      onChange={(date) => onChange(formatTime(date))}
    />
  );
}
