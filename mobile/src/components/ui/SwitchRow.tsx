import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, because a native switch is too small for a gloved hand. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const indicator = (
    <View style={[styles.track, { backgroundColor: value ? tones.brand.solid : colors.mutedText }]}>
      <View style={[styles.thumb, value && styles.checkedThumb, { backgroundColor: tones.brand.onSolid }]} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} aria-label={rowProps.title} onPress={() => onChange(!value)}>
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill },
  checkedThumb: { alignSelf: 'flex-end' },
});
