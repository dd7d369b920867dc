import type { Position } from '@gabarit/core/schemas/geometry';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_MS = 500;

/** MapLibre has no long-press event. The click that ends a long press is not reported as a press. */
export function addPressListeners(
  map: MapLibreMap,
  onPress: (position: Position) => void,
  onLongPress: (position: Position) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;
  const isOnCanvas = (event: MapMouseEvent | MapTouchEvent): boolean => event.originalEvent.target === map.getCanvas();

  function startTimer(event: MapMouseEvent | MapTouchEvent): void {
    clearTimeout(timer);
    isLongPress = false;
    if (!isOnCanvas(event)) return;
    timer = setTimeout(() => {
      isLongPress = true;
      onLongPress(event.lngLat.toArray());
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  for (const eventName of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove'] as const) {
    map.on(eventName, () => clearTimeout(timer));
  }
  // Otherwise the browser sends a click to the marker that the long press has just put under the finger.
  map.on('touchend', (event) => isLongPress && event.originalEvent.preventDefault());
  map.on('click', (event) => {
    if (!isLongPress && isOnCanvas(event)) onPress(event.lngLat.toArray());
  });
}
