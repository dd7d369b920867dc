import type { CodeScanner, ScannerViewProps } from '@gabarit/mobile/src/platform/codeScanner';
import type { ReactElement } from 'react';
import { simulator } from '../simulator';

function ScannerView({ onScan }: ScannerViewProps): ReactElement {
  return (
    <input
      aria-label="Simulated QR code"
      placeholder="Simulated QR text, then Enter"
      onKeyDown={({ key, currentTarget }) => key === 'Enter' && onScan(currentTarget.value)}
      style={{ flex: 1, border: 'none', outline: 'none', textAlign: 'center', color: 'white', background: 'black' }}
    />
  );
}

/** A text input in place of the camera: what is entered counts as a scanned QR code. */
export function createPreviewCodeScanner(): CodeScanner {
  return {
    ScannerView,
    requestPermission: async () => (simulator.getState().hasCameraPermission ? 'granted' : 'denied'),
  };
}
