/** The system's date and time pickers: an inline control on iOS, a dialog on Android. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';

import { createTimestamp, formatDate } from '@/domain/dates';
import type { DateTimeInputProps } from '@/services/ports/platform';

/** Any day with no clock change; the time picker needs one, and only its time is read. */
const TIME_PICKER_DATE = '2024-01-15';

export function DateTimeInput({
  label,
  mode,
  value,
  valueText,
  onChange,
  onError,
  colorScheme,
  children,
}: DateTimeInputProps): ReactNode {
  const pickerProps = {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_PICKER_DATE}T${value}:00`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatDate(createTimestamp(date), mode === 'date' ? 'isoDate' : 'isoTime')),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={colorScheme}
        accessibilityLabel={label}
        style={{ alignSelf: 'flex-start', marginLeft: -10 }}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onError })}
      android_ripple={{ borderless: false }}
      style={{ minHeight: 48, justifyContent: 'center' }}
    >
      {children}
    </Pressable>
  );
}
