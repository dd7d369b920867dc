import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SPACING, TOUCH_SIZES, type Theme, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'gradient' | 'solid' | 'tinted' | 'floating' | 'text';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: keyof typeof TOUCH_SIZES;
  isLoading?: boolean;
}

function getButtonColors(
  theme: Theme,
  variant: ButtonVariant,
  tone: Tone,
): { color: string; backgroundColor?: string; boxShadow?: string } {
  const toneColors = theme.tones[tone];
  switch (variant) {
    case 'gradient':
      return { color: theme.colors.onGradient, backgroundColor: theme.gradient[0], boxShadow: theme.shadows.floating };
    case 'solid':
      return { color: toneColors.onSolid, backgroundColor: toneColors.solid };
    case 'tinted':
      return { color: toneColors.text, backgroundColor: toneColors.tint };
    case 'floating':
      return { color: toneColors.text, backgroundColor: theme.colors.surface, boxShadow: theme.shadows.floating };
    case 'text':
      return { color: toneColors.text };
  }
}

export function Button({
  label,
  icon,
  variant = 'gradient',
  tone = 'brand',
  size = 'large',
  isLoading,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { color, ...surfaceStyle } = getButtonColors(useTheme(), variant, tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, surfaceStyle, { minHeight: TOUCH_SIZES[size] }, style]}
      {...touchableProps}
    >
      {variant === 'gradient' && <BrandGradient style={styles.gradient} />}
      {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="subtitle" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADII.pill, overflow: 'hidden' },
  label: { flexShrink: 1 },
});
