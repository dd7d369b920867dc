import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { FocusedStatusBar } from './FocusedStatusBar';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** Text, optionally with an inline icon. */
  subtitle?: ReactNode;
  onBack?(): void;
  action?: { icon: IconName; label: string; onPress(): void };
}

export function ScreenHeader({ title, subtitle, onBack, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { onGradient } = useTheme().colors;
  const insets = useSafeAreaInsets();

  return (
    <BrandGradient style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <FocusedStatusBar />
      <View style={styles.buttonSlot}>
        {onBack && <IconButton variant="header" icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        <AppText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.15}
          color={onGradient}
          isCentered
          numberOfLines={subtitle ? 1 : 2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color={onGradient} isCentered numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.buttonSlot}>{action && <IconButton variant="header" {...action} />}</View>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  buttonSlot: { width: TOUCH_SIZES.regular, height: TOUCH_SIZES.regular },
  titles: { flex: 1 },
});
