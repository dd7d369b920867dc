import type { ReactElement } from 'react';
import { Chip } from './Chip';
import type { Choice } from './ChoiceGrid';
import { Row } from './Stack';

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  choices: Omit<Choice<Value>, 'tone'>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

/** Radio chips that share the width of their row. */
export function ChipGroup<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
      {choices.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          isSelected={value === selectedValue}
          isStretched
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
