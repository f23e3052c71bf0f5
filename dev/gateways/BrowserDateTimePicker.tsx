import { DateTime } from 'luxon';
import type { DateTimePickerProps } from '../../src/gateways/device.gateways';
import { colors, fontFamilies, heights, radii } from '../../src/theme';

const FORMATS = { date: 'yyyy-LL-dd', time: 'HH:mm' };

/** The browser's own date and time inputs. Under Jest, fire `change` with `{ target: { value } }`. */
export function BrowserDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const formatValue = (date: Date | undefined, part = mode) =>
    date && DateTime.fromJSDate(date).toFormat(FORMATS[part]);
  const handleChange = (text: string) => {
    const parts = { date: formatValue(value, 'date'), time: formatValue(value, 'time'), [mode]: text };
    const dateTime = DateTime.fromISO(`${parts.date}T${parts.time}`);
    if (dateTime.isValid) onChange(dateTime.toJSDate());
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={formatValue(value)}
      min={formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        height: heights.touchTarget,
        padding: '0 12px',
        colorScheme: 'dark',
        color: colors.text,
        font: `15px ${fontFamilies.semibold}`,
        background: colors.surfaceRaised,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.control,
      }}
    />
  );
}
