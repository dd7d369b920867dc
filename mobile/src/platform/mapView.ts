import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import type { ReactElement, Ref } from 'react';

export interface MapLine {
  id: string;
  coordinates: Position[];
  color: string;
  widthPx: number;
  isDashed?: boolean;
  zIndex?: number;
}

export interface MapMarker {
  id: string;
  position: Position;
  /** Centered on `position`. */
  content: ReactElement;
  /** The native map draws `content` into a bitmap once, and again only when this key changes. */
  contentKey: string;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(position: Position): void;
}

export interface MapCamera {
  center: Position;
  /** Web Mercator zoom with 256 px tiles, as in Google Maps. */
  zoom: number;
  headingDeg?: number;
}

export interface MapViewport extends MapCamera {
  /** Includes the edges that `padding` covers. */
  boundingBox: BoundingBox;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  /** A duration of 0 jumps. iOS replaces any other duration with its own. */
  moveCamera(camera: Partial<MapCamera>, durationMs?: number): void;
  fitBoundingBox(boundingBox: BoundingBox): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  lines: MapLine[];
  markers: MapMarker[];
  /** The edges that other views cover. The camera centers on the remaining area. */
  padding?: MapPadding;
  /** Called once. The map accepts camera moves from then on. */
  onReady?(): void;
  onPress?(position: Position): void;
  onLongPress?(position: Position): void;
  onUserPan?(): void;
  /** Called when the map is ready and each time the camera comes to rest. */
  onViewportChange?(viewport: MapViewport): void;
}
