import type { LatLng, LineString, Point, Position } from '../schemas/geometry';

export function toPosition({ lat, lng }: LatLng): Position {
  return [lng, lat];
}

export function toLatLng(position: Position): LatLng {
  return { lat: position[1], lng: position[0] };
}

export function toPoint(coordinates: Position): Point {
  return { type: 'Point', coordinates };
}

export function toLineString(coordinates: Position[]): LineString {
  return { type: 'LineString', coordinates };
}
