import { StatusBar } from 'expo-status-bar';
import { createContext, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface Banner {
  icon: IconName;
  message: string;
  onPress?(): void;
}

/** The distance from the top of the window to the screens, which keyboard avoidance needs. */
export const BannerHeightContext = createContext(0);

function BannerContent({ icon, message, onPress }: Banner): ReactElement {
  const color = useTheme().tones.neutral.onSolid;
  const row = (
    <Row gap="sm" role="alert" style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="label" color={color} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={18} color={color} />}
    </Row>
  );
  return onPress ? (
    <Touchable style={styles.button} onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

/** Slides a banner in from the top. It pushes the screens down, so it never covers a header or a maneuver. */
export function BannerLayout({ banner, children }: PropsWithChildren<{ banner: Banner | null }>): ReactElement {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const hasBanner = banner !== null;
  const screenInsets = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [hasBanner, insets]);

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      {banner && (
        <Animated.View
          entering={SlideInUp}
          style={{ paddingTop: insets.top, backgroundColor: tones.neutral.solid }}
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
        >
          <StatusBar style="light" />
          <BannerContent {...banner} />
        </Animated.View>
      )}
      <BannerHeightContext value={hasBanner ? bannerHeight : 0}>
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </BannerHeightContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  button: { minHeight: TOUCH_SIZES.regular, justifyContent: 'center' },
  row: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  message: { flexShrink: 1 },
});
