import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

interface ChoiceGridProps<Value> {
  choices: Choice<Value>[];
  /** Null while nothing is selected. When omitted, the cards are buttons instead of radio buttons. */
  selectedValue?: Value | null;
  onSelect(value: Value): void;
}

/** A two-column grid of icon cards. */
export function ChoiceGrid<Value extends string>({
  choices,
  selectedValue,
  onSelect,
}: ChoiceGridProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  const isRadioGroup = selectedValue !== undefined;
  const selectedStyle = { borderColor: tones.brand.text, backgroundColor: colors.surface };
  const unselectedStyle = { borderColor: colors.border, backgroundColor: colors.background };

  return (
    <View role={isRadioGroup ? 'radiogroup' : undefined} style={styles.grid}>
      {choices.map(({ value, label, icon, tone }) => (
        <Touchable
          key={value}
          role={isRadioGroup ? 'radio' : 'button'}
          aria-label={label}
          aria-checked={isRadioGroup ? value === selectedValue : undefined}
          style={[styles.card, value === selectedValue ? selectedStyle : unselectedStyle]}
          onPress={() => onSelect(value)}
        >
          {icon && <IconDisc icon={icon} tone={tone} />}
          <AppText variant="label" isCentered color={value === selectedValue ? tones.brand.text : colors.text}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
});
