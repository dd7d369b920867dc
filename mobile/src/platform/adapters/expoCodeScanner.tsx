import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeScanner, ScannerViewProps } from '../codeScanner';

const QR_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function ScannerView({ onScan, onCameraError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={QR_SETTINGS}
      style={StyleSheet.absoluteFill}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onCameraError}
    />
  );
}

export function createExpoCodeScanner(): CodeScanner {
  return { ScannerView, requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status };
}
