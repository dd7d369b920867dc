import type { MapMarker } from '@gabarit/mobile/src/platform/mapView';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

export function PreviewMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactElement {
  const [mapLibreMarker] = useState(() => new Marker({ element: document.createElement('div') }));
  const [lng, lat] = marker.position;
  const isDraggable = marker.onDragEnd !== undefined;
  const reportDragEnd = useEffectEvent(() => marker.onDragEnd?.(mapLibreMarker.getLngLat().toArray()));

  useEffect(() => {
    mapLibreMarker.setLngLat([lng, lat]).setDraggable(isDraggable);
    mapLibreMarker.getElement().style.setProperty('z-index', String(marker.zIndex ?? 0));
  }, [mapLibreMarker, lng, lat, isDraggable, marker.zIndex]);

  useEffect(() => {
    const handleDragEnd = (): void => reportDragEnd();
    mapLibreMarker.addTo(map).on('dragend', handleDragEnd);
    // MapLibre labels every marker "Map marker"; the content below carries the real label.
    mapLibreMarker.getElement().removeAttribute('aria-label');
    mapLibreMarker.getElement().removeAttribute('role');
    return () => {
      mapLibreMarker.off('dragend', handleDragEnd);
      mapLibreMarker.remove();
    };
  }, [map, mapLibreMarker]);

  return createPortal(
    <div
      role="button"
      aria-label={marker.accessibilityLabel}
      data-marker-id={marker.id}
      onClick={() => marker.onPress?.()}
    >
      {marker.content}
    </div>,
    mapLibreMarker.getElement(),
  );
}
