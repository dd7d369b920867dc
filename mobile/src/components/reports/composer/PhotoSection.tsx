import { MAX_REPORT_PHOTO_COUNT } from '@gabarit/core/schemas/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { Button } from '../../ui/Button';
import { IconDisc } from '../../ui/IconDisc';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { SectionCard } from '../../ui/SectionCard';
import { Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { PhotoViewer } from '../PhotoViewer';
import { CameraModal } from './CameraModal';
import type { DraftPhotos } from './useDraftPhotos';

function PhotoGrid({ photos, removePhoto }: Pick<DraftPhotos, 'photos' | 'removePhoto'>): ReactElement {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const sources = photos.map(({ uri }) => ({ uri }));

  return (
    <Row gap="sm" isWrapping>
      {photos.map(({ id }, index) => (
        <View key={id} style={styles.cell}>
          <PhotoThumbnail
            source={sources[index]}
            index={index}
            style={styles.thumbnail}
            onPress={() => setViewedIndex(index)}
          />
          <Touchable
            aria-label={t('reports.photos.remove', { number: index + 1 })}
            style={styles.removeButton}
            onPress={() => removePhoto(id)}
          >
            <IconDisc icon="close" tone="neutral" size={32} />
          </Touchable>
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer sources={sources} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </Row>
  );
}

export function PhotoSection({
  photos,
  isImporting,
  error,
  setError,
  importImages,
  removePhoto,
}: DraftPhotos): ReactElement {
  const { t } = useTranslation();
  const { requestCameraPermission, pickImages } = useServices().platform.photos;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const buttonProps = { variant: 'tinted', size: 'regular', isLoading: isImporting, style: styles.button } as const;

  async function openCamera(): Promise<void> {
    const hasPermission = await requestCameraPermission();
    setError(hasPermission ? null : 'cameraDenied');
    setIsCameraOpen(hasPermission);
  }

  return (
    <SectionCard
      icon="camera"
      title={t('reports.photos.title')}
      subtitle={t('reports.photos.count', { number: photos.length, total: MAX_REPORT_PHOTO_COUNT })}
    >
      {photos.length > 0 && <PhotoGrid photos={photos} removePhoto={removePhoto} />}
      {photos.length < MAX_REPORT_PHOTO_COUNT && (
        <Row gap="sm" isWrapping>
          <Button {...buttonProps} icon="camera" label={t('reports.photos.camera')} onPress={openCamera} />
          <Button
            {...buttonProps}
            icon="images"
            label={t('reports.photos.library')}
            onPress={() => importImages(pickImages)}
          />
        </Row>
      )}
      {error === 'cameraDenied' ? (
        <PermissionNotice message={t('reports.photos.errors.cameraDenied')} />
      ) : (
        error && <Notice tone="error" message={t(`reports.photos.errors.${error}`)} />
      )}
      {isCameraOpen && (
        <CameraModal
          onCapture={(uri) => void importImages(async () => [uri])}
          onError={() => setError('cameraFailed')}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  cell: { width: '31%' },
  thumbnail: { aspectRatio: 1 },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: 4, paddingLeft: 12, paddingBottom: 12 },
  button: { flexGrow: 1 },
});
