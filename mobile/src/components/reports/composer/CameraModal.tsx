import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import type { PhotoCameraHandle } from '../../../platform/photos';
import { Button } from '../../ui/Button';
import { FullScreenModal } from '../FullScreenModal';

interface CameraModalProps {
  onCapture(uri: string): void;
  onError(): void;
  onClose(): void;
}

export function CameraModal({ onCapture, onError, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const { Camera } = useServices().platform.photos;
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);

  async function takePhoto(): Promise<void> {
    setIsReady(false);
    await cameraRef.current?.takePhoto().then(onCapture, onError);
    onClose();
  }

  function handleCameraError(): void {
    onError();
    onClose();
  }

  return (
    <FullScreenModal
      controls={<Button icon="camera" label={t('reports.photos.take')} isLoading={!isReady} onPress={takePhoto} />}
      onClose={onClose}
    >
      <Camera ref={cameraRef} onReady={() => setIsReady(true)} onError={handleCameraError} />
    </FullScreenModal>
  );
}
