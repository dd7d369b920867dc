import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, TOUCH_SIZES, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: 'floating' | 'header' | 'solid' | 'plain';
  tone?: Tone;
  size?: keyof typeof TOUCH_SIZES;
}

export function IconButton({
  icon,
  label,
  variant = 'floating',
  tone,
  size = 'regular',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors, tones, shadows } = useTheme();
  const iconColor = tone ? tones[tone].text : colors.text;
  const solidColors = tones[tone ?? 'brand'];
  const { color, ...surfaceStyle } = {
    floating: { color: iconColor, backgroundColor: colors.surface, boxShadow: shadows.floating },
    header: { color: colors.onGradient, backgroundColor: colors.gradientButton },
    solid: { color: solidColors.onSolid, backgroundColor: solidColors.solid, boxShadow: shadows.floating },
    plain: { color: iconColor },
  }[variant];
  const diameter = TOUCH_SIZES[size];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, surfaceStyle, { width: diameter, height: diameter }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={diameter / 2 - 1} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
