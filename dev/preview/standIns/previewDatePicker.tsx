import { RADII, SPACING, TOUCH_SIZES } from '@gabarit/mobile/src/constants/theme';
import { useTheme } from '@gabarit/mobile/src/hooks/useTheme';
import type { DateInputProps, DatePicker } from '@gabarit/mobile/src/platform/datePicker';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import type { ReactElement } from 'react';

function DateInput({ mode, label, value, minimumDate, onChange }: DateInputProps): ReactElement {
  const { isDark, tones } = useTheme();
  const valueTexts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange(text: string): void {
    const newTexts = { ...valueTexts, [mode]: text };
    const newValue = new Date(`${newTexts.date}T${newTexts.time}`);
    if (isValid(newValue)) onChange(newValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={valueTexts[mode]}
      min={minimumDate && format(minimumDate, 'yyyy-MM-dd')}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        height: TOUCH_SIZES.regular,
        padding: `0 ${SPACING.lg}px`,
        border: 'none',
        borderRadius: RADII.pill,
        font: '600 16px -apple-system, Roboto, sans-serif',
        color: tones.brand.text,
        background: tones.brand.tint,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

/** The browser's own date and time inputs. */
export function createPreviewDatePicker(): DatePicker {
  return { DateInput };
}
