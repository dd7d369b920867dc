import type { DatePicker } from '@gabarit/mobile/src/platform/datePicker';

export function createPreviewDatePicker(): DatePicker {
  return {};
}
