import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'md', style, ...viewProps }: StackProps): ReactElement {
  return <View style={[{ gap: SPACING[gap] }, style]} {...viewProps} />;
}

export function Row({ isWrapping, style, ...stackProps }: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column style={[styles.row, isWrapping && styles.wrapping, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
