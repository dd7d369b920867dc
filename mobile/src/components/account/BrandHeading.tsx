import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';
import { Column } from '../ui/Stack';
import { LogoMark } from './LogoMark';

/** Gives way to the keyboard, so that the form and its errors stay in view on a small phone. */
export function BrandHeading(): ReactElement | null {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  return (
    <Column gap="xs" style={styles.heading}>
      <BrandGradient style={[styles.tile, { boxShadow: shadows.floating }]}>
        <LogoMark size={72} />
      </BrandGradient>
      <AppText variant="display" role="heading" maxFontSizeMultiplier={1}>
        {t('account.appName')}
      </AppText>
      <AppText isMuted isCentered>
        {t('account.tagline')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  tile: { marginVertical: SPACING.sm, padding: SPACING.md, borderRadius: RADII.sheet },
});
