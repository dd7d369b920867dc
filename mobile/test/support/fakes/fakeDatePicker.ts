import { createElement } from 'react';

/** Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function createFakeDatePicker() {
  return { DateInput: ({ label, ...props }) => createElement('DateInput', { ...props, accessibilityLabel: label }) };
}
