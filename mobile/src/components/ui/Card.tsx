import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?(): void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, boxShadow: shadows.card }, style];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
});
