import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

export function AdvisoryBanner(): ReactElement {
  const { t } = useTranslation();
  const { colors, tones, shadows } = useTheme();
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors.surface, boxShadow: shadows.card }]}>
      <Icon name="information-circle" size={16} color={tones.brand.text} />
      <AppText variant="caption" style={styles.message}>
        {t('editor.advisory')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
  message: { flex: 1 },
});
