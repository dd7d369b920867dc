import type { ComponentType } from 'react';

export interface DateInputProps {
  /** The part of `value` that the input changes. The other part is kept. */
  mode: 'date' | 'time';
  /** Read by screen readers. */
  label: string;
  value: Date;
  minimumDate?: Date;
  onChange(value: Date): void;
}

export interface DatePicker {
  /** Shows a date or a time in the phone's time zone, and opens the system's picker when pressed. */
  DateInput: ComponentType<DateInputProps>;
}
