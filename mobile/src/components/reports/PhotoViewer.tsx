import type { ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { FullScreenModal } from './FullScreenModal';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  sources: ImageSource[];
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const moveIndex = (step: number): void => setIndex((index + step + sources.length) % sources.length);

  const controls = sources.length > 1 && (
    <Row style={styles.controls}>
      <IconButton icon="chevron-back" label={t('reports.photos.previous')} onPress={() => moveIndex(-1)} />
      <StatusPill tone="neutral" label={t('reports.photos.count', { number: index + 1, total: sources.length })} />
      <IconButton icon="chevron-forward" label={t('reports.photos.next')} onPress={() => moveIndex(1)} />
    </Row>
  );

  return (
    <FullScreenModal controls={controls} onClose={onClose}>
      <ZoomablePhoto
        key={index}
        source={sources[index]}
        label={t('reports.photos.label', { number: index + 1 })}
        onSwipe={moveIndex}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between' },
});
