import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Chip } from '../components/ui';
import type { DateTimePickerProps } from '../gateways/device.gateways';
import { colors } from '../theme';
import { formatDay, formatTime } from '../utils/dates';

export function NativeDateTimePicker({ label, onChange, ...options }: DateTimePickerProps) {
  const onValueChange = (_event: unknown, value: Date) => onChange(value);
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        onValueChange={onValueChange}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        accessibilityLabel={label}
      />
    );
  }
  const isDate = options.mode === 'date';
  const valueText = isDate ? formatDay(options.value) : formatTime(options.value);
  return (
    <Chip
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      onPress={() => DateTimePickerAndroid.open({ ...options, onValueChange, is24Hour: true })}
    />
  );
}
