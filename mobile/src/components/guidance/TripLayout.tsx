import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useToastTop } from '../ui/Toast';
import type { MapArea } from './map/TripMap';

const SIDE_COLUMN_RATIO = 0.42;

interface TripLayoutProps {
  header: ReactNode;
  alerts: ReactNode;
  controls: ReactNode;
  panel: ReactNode;
  renderMap(area: MapArea): ReactNode;
}

/**
 * A full-screen map under the trip's parts, with toasts below the alerts. In landscape, the header and the panel share a
 * column on the left.
 */
export function TripLayout({ header, alerts, controls, panel, renderMap }: TripLayoutProps): ReactElement {
  const { map } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [heights, setHeights] = useState({ screen: height, header: 0, alerts: 0, panel: 0 });
  const measureHeight =
    (name: keyof typeof heights) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
      setHeights((previousHeights) => ({ ...previousHeights, [name]: layout.height }));

  const isLandscape = width > height;
  const column = isLandscape
    ? { left: insets.left + SPACING.sm, width: width * SIDE_COLUMN_RATIO }
    : { left: 0, width };
  const left = isLandscape ? column.left + column.width : 0;
  const { right } = insets;
  const alertsTop = isLandscape ? insets.top : heights.header;
  const top = alertsTop + heights.alerts;
  const bottom = isLandscape ? insets.bottom : heights.panel;
  const heightPx = heights.screen - top - bottom;
  const area = useMemo(
    () => ({ padding: { top, right, bottom, left }, heightPx }),
    [top, right, bottom, left, heightPx],
  );
  useToastTop(top);

  return (
    <View style={[styles.fill, { backgroundColor: map.land }]} onLayout={measureHeight('screen')}>
      {renderMap(area)}
      <View style={[styles.overlay, column, { top: 0 }]} onLayout={measureHeight('header')}>
        {header}
      </View>
      <View style={[styles.overlay, styles.alerts, { top: alertsTop, left, right }]} onLayout={measureHeight('alerts')}>
        {alerts}
      </View>
      <View style={[styles.overlay, styles.controls, area.padding]}>{controls}</View>
      <View style={[styles.overlay, column, { bottom: 0 }]} onLayout={measureHeight('panel')}>
        {panel}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  alerts: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  controls: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
