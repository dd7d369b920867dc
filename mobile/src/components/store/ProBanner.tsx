import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useProAccess } from '../../hooks/account/useProAccess';
import { useTheme } from '../../hooks/useTheme';
import { LogoMark } from '../account/LogoMark';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The entrance to the Store. */
export function ProBanner({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { onGradient } = useTheme().colors;
  const { entitlement } = useProAccess();

  return (
    <Touchable onPress={onPress}>
      <BrandGradient style={styles.banner}>
        <LogoMark size={46} />
        <View style={styles.texts}>
          <AppText variant="subtitle" color={onGradient}>
            {t('store.productName')}
          </AppText>
          <AppText variant="detail" color={onGradient}>
            {t(entitlement ? 'store.banner.active' : 'store.banner.offer')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color={onGradient} />
      </BrandGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});
