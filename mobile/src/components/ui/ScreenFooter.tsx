import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column } from './Stack';

/** The bar that holds a screen's main action, clear of the home indicator. */
export function ScreenFooter({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = Math.max(SPACING.md, isAboveTabBar ? 0 : insets.bottom + SPACING.xs);
  return (
    <Column
      gap="sm"
      style={[styles.footer, { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg, borderTopWidth: StyleSheet.hairlineWidth },
});
