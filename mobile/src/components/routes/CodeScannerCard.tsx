import { parseShareCode } from '@gabarit/core/routes/shareCode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SectionCard } from '../ui/SectionCard';

type ScannerState = 'closed' | 'scanning' | 'foreignCode' | 'denied' | 'cameraFailed';

/** Asks for the camera only when the user chooses to scan, and closes it at the first share code. */
export function CodeScannerCard({ onCode }: { onCode(code: string): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { requestPermission, ScannerView } = useServices().platform.codeScanner;
  const [state, setState] = useState<ScannerState>('closed');
  const isCameraOpen = state === 'scanning' || state === 'foreignCode';

  function openCamera(): void {
    Keyboard.dismiss();
    requestPermission().then(
      (permission) => setState(permission === 'granted' ? 'scanning' : 'denied'),
      () => setState('cameraFailed'),
    );
  }

  function handleScan(text: string): void {
    const code = parseShareCode(text);
    setState(code ? 'closed' : 'foreignCode');
    if (code) onCode(code);
  }

  return (
    <SectionCard icon="qr-code" tone="accent" title={t('routes.scan.title')} subtitle={t('routes.scan.subtitle')}>
      {isCameraOpen && (
        <View style={styles.camera}>
          <ScannerView onScan={handleScan} onCameraError={() => setState('cameraFailed')} />
          <View style={[styles.viewfinder, { borderColor: colors.onGradient }]} />
        </View>
      )}
      {(state === 'foreignCode' || state === 'cameraFailed') && (
        <Notice tone="error" message={t(`routes.scan.${state}`)} />
      )}
      {state === 'denied' && (
        <Notice tone="neutral" message={t('routes.scan.denied')}>
          <Button
            variant="floating"
            size="regular"
            label={t('common.openPhoneSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      )}
      {isCameraOpen ? (
        <Button variant="tinted" tone="neutral" label={t('routes.scan.stop')} onPress={() => setState('closed')} />
      ) : (
        <Button variant="tinted" icon="scan" label={t('routes.scan.start')} onPress={openCamera} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  camera: { height: 240, borderRadius: RADII.input, overflow: 'hidden' },
  viewfinder: {
    position: 'absolute',
    inset: SPACING.xl,
    borderWidth: 3,
    borderRadius: RADII.input,
    pointerEvents: 'none',
  },
});
