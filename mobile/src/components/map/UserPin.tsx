import type { Position } from '@gabarit/core/schemas/geometry';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { MapMarker } from '../../platform/mapView';

function UserPin(): ReactElement {
  const { map } = useTheme();
  return (
    <View style={styles.pin}>
      <View style={[styles.halo, { backgroundColor: map.route }]} />
      <View style={[styles.dot, { backgroundColor: map.route, borderColor: map.markerBorder }]} />
    </View>
  );
}

/** It lies beneath the other markers, so that it never takes their taps. */
export function buildUserMarker(position: Position, t: TFunction): MapMarker {
  return {
    id: 'user',
    position,
    content: <UserPin />,
    contentKey: 'user',
    accessibilityLabel: t('map.userPosition'),
    zIndex: 0,
  };
}

const styles = StyleSheet.create({
  pin: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: RADII.pill, opacity: 0.2 },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: RADII.pill },
});
