import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { DARK_THEME, SPACING } from '../../constants/theme';
import { IconButton } from '../ui/IconButton';

interface FullScreenModalProps {
  /** Floats over the bottom of the content. */
  controls?: ReactNode;
  onClose(): void;
}

/** Fills the screen with a viewfinder, a photo or a map. Visible while mounted. */
export function FullScreenModal({
  controls,
  onClose,
  children,
}: PropsWithChildren<FullScreenModalProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.container}>
        <SafeAreaProvider>
          <View style={StyleSheet.absoluteFill}>{children}</View>
          <SafeAreaView style={styles.overlay} pointerEvents="box-none">
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            {controls}
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: DARK_THEME.colors.background },
  overlay: { flex: 1, justifyContent: 'space-between', padding: SPACING.lg },
});
