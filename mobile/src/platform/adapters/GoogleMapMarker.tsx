import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useTheme } from '../../hooks/useTheme';
import type { MapMarker } from '../mapView';
import { fromGoogleCoordinate, toGoogleCoordinate } from './googleCoordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Long enough for the content's layout and icon font. While tracked, a marker is redrawn every 40 ms. */
const TRACKING_DURATION_MS = 500;

export const GoogleMapMarker = memo(function GoogleMapMarker({ marker }: { marker: MapMarker }) {
  const bitmapKey = `${useTheme().isDark}:${marker.contentKey}`;
  const [renderedBitmapKey, setRenderedBitmapKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setRenderedBitmapKey(bitmapKey), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [bitmapKey]);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toGoogleCoordinate(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={renderedBitmapKey !== bitmapKey}
      draggable={marker.onDragEnd !== undefined}
      onPress={() => marker.onPress?.()}
      onDragEnd={(event) => marker.onDragEnd?.(fromGoogleCoordinate(event.nativeEvent.coordinate))}
    >
      {/* Android sizes the bitmap by the first native child, and React Native removes views that only lay out. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
});
