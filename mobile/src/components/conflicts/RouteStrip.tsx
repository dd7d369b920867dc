import { compareSeverities } from '@gabarit/core/conflicts/severity';
import { isConflict } from '@gabarit/core/guidance/alertTargets';
import type { RouteStructure, Severity } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const CONFLICT_DOT_SIZE = 16;
const TRACK_HEIGHT = 6;
const INTERVAL_COUNT = 30;

interface RouteStripProps {
  structures: RouteStructure[];
  routeDistanceM: number;
  /** Fills the strip up to this distance. */
  traveledDistanceM?: number;
}

/** The worst structure of each interval of the route, mildest first so that the worst are drawn on top. */
function selectDots(structures: RouteStructure[], routeDistanceM: number): [number, RouteStructure][] {
  const worstByInterval = new Map<number, RouteStructure>();
  for (const structure of structures) {
    const intervalIndex = Math.floor((structure.distanceAlongM / routeDistanceM) * INTERVAL_COUNT);
    const worst = worstByInterval.get(intervalIndex);
    if (!worst || compareSeverities(structure.severity, worst.severity) < 0) {
      worstByInterval.set(intervalIndex, structure);
    }
  }
  return [...worstByInterval].sort(([, left], [, right]) => compareSeverities(right.severity, left.severity));
}

/** Shows where structures fall along a route. Screen readers get the same from the list beside it. */
export function RouteStrip({ structures, routeDistanceM, traveledDistanceM = 0 }: RouteStripProps): ReactElement {
  const { colors, tones, map } = useTheme();
  const dotColors: Record<Severity, string> = {
    red: tones.error.solid,
    amber: tones.warning.solid,
    unknown: colors.mutedText,
    none: map.inactiveRoute,
  };
  const toPercentage = (distanceM: number): DimensionValue =>
    `${Math.min(100, (100 * distanceM) / Math.max(1, routeDistanceM))}%`;

  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.track, styles.remainingTrack, { backgroundColor: map.route }]} />
      <View style={[styles.track, { width: toPercentage(traveledDistanceM), backgroundColor: map.route }]} />
      {selectDots(structures, routeDistanceM).map(([intervalIndex, { distanceAlongM, severity }]) => (
        <View
          key={intervalIndex}
          style={[
            styles.dot,
            isConflict({ severity }) && styles.conflictDot,
            { left: toPercentage(distanceAlongM), backgroundColor: dotColors[severity], borderColor: colors.surface },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', height: CONFLICT_DOT_SIZE, marginHorizontal: CONFLICT_DOT_SIZE / 2 },
  track: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: RADII.pill },
  remainingTrack: { width: '100%', opacity: 0.28 },
  dot: {
    position: 'absolute',
    width: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    marginLeft: -TRACK_HEIGHT / 2,
    borderRadius: RADII.pill,
  },
  conflictDot: {
    width: CONFLICT_DOT_SIZE,
    height: CONFLICT_DOT_SIZE,
    marginLeft: -CONFLICT_DOT_SIZE / 2,
    borderWidth: 2,
  },
});
