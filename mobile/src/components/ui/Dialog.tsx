import { BlurView } from 'expo-blur';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Stack';

export interface DialogProps {
  title: string;
  icon: IconName;
  tone?: Tone;
  message?: string;
  /** Buttons, which stay visible while the content scrolls. */
  actions?: ReactNode;
  onClose(): void;
}

/** Visible while mounted. iOS presents one modal at a time, so a dialog never opens over another. */
export function Dialog({
  title,
  icon,
  tone,
  message,
  actions,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <BlurView intensity={20} tint="dark" style={StyleSheet.absoluteFill} />
      <SafeAreaProvider style={{ backgroundColor: colors.backdrop }}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.frame}>
            <View style={[styles.dialog, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}>
              <Row style={styles.header}>
                <IconDisc icon={icon} tone={tone} />
                <AppText variant="title" role="heading" style={styles.fill}>
                  {title}
                </AppText>
                <IconButton variant="plain" icon="close" tone="neutral" label={t('common.close')} onPress={onClose} />
              </Row>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {message ? <AppText isMuted>{message}</AppText> : null}
                {children}
              </ScrollView>
              {actions ? (
                <Column gap="sm" style={styles.actions}>
                  {actions}
                </Column>
              ) : null}
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 440, paddingVertical: SPACING.lg, borderRadius: RADII.sheet },
  header: { paddingLeft: 20, paddingRight: SPACING.sm, paddingBottom: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingVertical: SPACING.sm },
  actions: { paddingHorizontal: 20, paddingTop: SPACING.sm },
});
