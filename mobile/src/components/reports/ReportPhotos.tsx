import type { Report } from '@gabarit/core/schemas/report';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Stack';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoSources } from './usePhotoSources';

export function ReportPhotos({ report }: { report: Report }): ReactElement | null {
  const sources = usePhotoSources(report);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (sources.length === 0) return null;

  return (
    <Row gap="sm" isWrapping>
      {sources.map((source, index) => (
        <PhotoThumbnail
          key={index}
          source={source}
          index={index}
          style={[styles.thumbnail, sources.length <= 2 && styles.largeThumbnail]}
          onPress={() => setViewedIndex(index)}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer sources={sources} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flexBasis: '30%', flexGrow: 1, height: 104 },
  largeThumbnail: { height: 168 },
});
