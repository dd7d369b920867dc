import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isMuted,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = isMuted ? colors.mutedText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: color ?? defaultColor }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
