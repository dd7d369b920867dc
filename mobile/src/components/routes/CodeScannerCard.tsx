import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { PermissionNotice } from '../ui/PermissionNotice';
import { SectionCard } from '../ui/SectionCard';
import { CodeScannerDialog } from './CodeScannerDialog';

/** Asks for the camera only when the user chooses to scan. */
export function CodeScannerCard({ onCode }: { onCode(code: string): void }): ReactElement {
  const { t } = useTranslation();
  const { codeScanner } = useServices().platform;
  const showErrorToast = useErrorToast();
  const [state, setState] = useState<'closed' | 'scanning' | 'denied'>('closed');

  async function openScanner(): Promise<void> {
    Keyboard.dismiss();
    setState((await codeScanner.requestPermission()) === 'granted' ? 'scanning' : 'denied');
  }

  return (
    <SectionCard icon="qr-code" tone="accent" title={t('routes.scan.title')} subtitle={t('routes.scan.subtitle')}>
      {state === 'denied' && <PermissionNotice message={t('routes.scan.denied')} />}
      <Button
        variant="tinted"
        icon="scan"
        label={t('routes.scan.start')}
        onPress={() => void openScanner().catch(showErrorToast)}
      />
      {state === 'scanning' && <CodeScannerDialog onCode={onCode} onClose={() => setState('closed')} />}
    </SectionCard>
  );
}
