import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '../../constants/theme';

/** A neutral base map, so that only TE networks, the route and conflicts carry color. */
export function buildGoogleMapStyle({ map }: Theme): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: map.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: map.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: map.road }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: map.roadCasing }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: map.railway }] },
    { featureType: 'transit.station', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: map.water }] },
  ];
}
