import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { BannerHeightContext } from '../ui/BannerLayout';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

interface SignInLayoutProps {
  /** Shown in the top right corner. */
  action?: ReactNode;
  onBack?(): void;
}

export function SignInLayout({ action, onBack, children }: PropsWithChildren<SignInLayoutProps>): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={use(BannerHeightContext)}
      style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      <View style={styles.backdrop}>
        <View style={[styles.circle, styles.topCircle, { backgroundColor: tones.brand.tint }]} />
        <View style={[styles.circle, styles.bottomCircle, { backgroundColor: tones.accent.tint }]} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <Row style={styles.topBar}>
          <View>{onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}</View>
          {action}
        </Row>
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: { position: 'absolute', width: 320, height: 320, borderRadius: RADII.pill, opacity: 0.7 },
  topCircle: { top: -110, right: -90 },
  bottomCircle: { bottom: -130, left: -100 },
  scrollContent: { flexGrow: 1, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  topBar: { justifyContent: 'space-between' },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 440 },
});
