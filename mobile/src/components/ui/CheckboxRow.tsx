import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const checkbox = (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={30}
      color={isChecked ? tones.brand.text : colors.mutedText}
    />
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <ListRow {...rowProps} leading={checkbox} />
    </Touchable>
  );
}
