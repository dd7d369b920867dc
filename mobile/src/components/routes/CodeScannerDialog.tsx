import { parseShareCode } from '@gabarit/core/routes/shareCode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

interface CodeScannerDialogProps {
  onCode(code: string): void;
  onClose(): void;
}

/** Shows the camera until it reads a share code. */
export function CodeScannerDialog({ onCode, onClose }: CodeScannerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ScannerView } = useServices().platform.codeScanner;
  const [errorKey, setErrorKey] = useState<'foreignCode' | 'cameraFailed' | null>(null);

  function handleScan(text: string): void {
    const code = parseShareCode(text);
    if (!code) return setErrorKey('foreignCode');
    onClose();
    onCode(code);
  }

  return (
    <Dialog
      icon="scan"
      title={t('routes.scan.start')}
      actions={errorKey && <Notice tone="error" message={t(`routes.scan.${errorKey}`)} />}
      onClose={onClose}
    >
      <View style={styles.camera}>
        <ScannerView onScan={handleScan} onCameraError={() => setErrorKey('cameraFailed')} />
        <View style={[styles.viewfinder, { borderColor: colors.onGradient }]} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1, borderRadius: RADII.input, overflow: 'hidden' },
  viewfinder: {
    position: 'absolute',
    inset: SPACING.xl,
    borderWidth: 3,
    borderRadius: RADII.input,
    pointerEvents: 'none',
  },
});
