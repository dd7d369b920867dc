import type { Position } from '@gabarit/core/schemas/geometry';
import type { LatLng } from 'react-native-maps';

export function toGoogleCoordinate(position: Position): LatLng {
  return { longitude: position[0], latitude: position[1] };
}

export function fromGoogleCoordinate({ longitude, latitude }: LatLng): Position {
  return [longitude, latitude];
}
