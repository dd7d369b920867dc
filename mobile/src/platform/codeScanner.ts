import type { ComponentType } from 'react';
import type { PermissionStatus } from './location';

export interface ScannerViewProps {
  /** Called for each camera frame that shows a QR code, so many times for one code. */
  onScan(text: string): void;
  onCameraError(): void;
}

export interface CodeScanner {
  requestPermission(): Promise<PermissionStatus>;
  /** The rear camera's picture. It fills its parent, and runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
