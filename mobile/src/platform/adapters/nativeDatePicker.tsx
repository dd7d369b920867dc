import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { DateInputProps, DatePicker } from '../datePicker';

function IosDateInput({ label, onChange, ...pickerProps }: DateInputProps): ReactElement {
  const { isDark, tones } = useTheme();
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      locale={useFormatter().language}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={tones.brand.text}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

/** Android's picker is a dialog with no inline view. */
function AndroidDateInput({ label, onChange, ...pickerProps }: DateInputProps): ReactElement {
  const formatter = useFormatter();
  const timeMs = pickerProps.value.getTime();
  const valueText = pickerProps.mode === 'date' ? formatter.formatDate(timeMs) : formatter.formatTime(timeMs);
  return (
    <Button
      variant="tinted"
      size="regular"
      label={valueText}
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          is24Hour: true,
          onValueChange: (_event, value) => onChange(value),
        })
      }
    />
  );
}

export function createNativeDatePicker(): DatePicker {
  return { DateInput: Platform.OS === 'ios' ? IosDateInput : AndroidDateInput };
}
