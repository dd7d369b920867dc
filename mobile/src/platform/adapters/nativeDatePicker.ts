import type { DatePicker } from '../datePicker';

export function createNativeDatePicker(): DatePicker {
  return {};
}
