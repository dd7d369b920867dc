import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  isStretched?: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function Chip({ label, icon, isSelected, isStretched, role = 'radio', onPress }: ChipProps): ReactElement {
  const { brand, neutral } = useTheme().tones;
  const color = isSelected ? brand.onSolid : neutral.text;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[
        styles.chip,
        isStretched && styles.stretchedChip,
        { backgroundColor: isSelected ? brand.solid : neutral.tint },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: TOUCH_SIZES.regular,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  stretchedChip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
