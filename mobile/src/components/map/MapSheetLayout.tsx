import type { Position } from '@gabarit/core/schemas/geometry';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useTeLines } from '../../hooks/map/useTeLines';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { MapHandle, MapMarker, MapViewport } from '../../platform/mapView';
import { IconButton } from '../ui/IconButton';
import { ScreenFooter } from '../ui/ScreenFooter';
import { Sheet } from '../ui/Sheet';

const DETAIL_ZOOM = 15;
const COLLAPSED_SHEET_HEIGHT = 112;
const EXPANDED_SHEET_INDEX = 1;

/** The strip of map between the status bar and the expanded sheet. */
const MAP_STRIP_HEIGHT = 116;

interface DetailMapProps {
  position: Position;
  markers: MapMarker[];
  sheetHeight: number;
}

/** Keeps `position` in the middle of the area above the sheet. */
function DetailMap({ position, markers, sheetHeight }: DetailMapProps): ReactElement {
  const { MapView } = useServices().platform;
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const lines = useTeLines(viewport);
  const isReady = viewport !== null;
  const [lng, lat] = position;

  useEffect(() => {
    if (isReady) mapRef.current?.moveCamera({ center: [lng, lat] });
  }, [isReady, lng, lat, sheetHeight]);

  return (
    <MapView
      ref={mapRef}
      initialCamera={{ center: position, zoom: DETAIL_ZOOM }}
      lines={lines}
      markers={markers}
      padding={{ top: insets.top, right: 0, bottom: sheetHeight, left: 0 }}
      onViewportChange={setViewport}
    />
  );
}

interface MapSheetLayoutProps {
  /** Null while it loads, which leaves the map blank. */
  position: Position | null;
  markers: MapMarker[];
  /** The main action, which stays visible beneath the sheet. */
  footer?: ReactNode;
}

/** A detail screen: a map of one position, a back button, and `children` in a bottom sheet that scrolls. */
export function MapSheetLayout({
  position,
  markers,
  footer,
  children,
}: PropsWithChildren<MapSheetLayoutProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map } = useTheme();
  const insets = useSafeAreaInsets();
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const [sheetIndex, setSheetIndex] = useState(EXPANDED_SHEET_INDEX);
  const bottomInset = footer ? 0 : insets.bottom;
  const sheetHeights = [COLLAPSED_SHEET_HEIGHT + bottomInset, containerHeight - insets.top - MAP_STRIP_HEIGHT];

  return (
    <View style={styles.container}>
      <View
        style={[styles.container, { backgroundColor: map.land }]}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setContainerHeight(layout.height)}
      >
        {position && <DetailMap position={position} markers={markers} sheetHeight={sheetHeights[sheetIndex]} />}
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          style={[styles.backButton, { top: insets.top + SPACING.sm }]}
          onPress={navigation.goBack}
        />
        <Sheet
          index={EXPANDED_SHEET_INDEX}
          snapPoints={sheetHeights}
          animateOnMount={false}
          onChange={(index) => setSheetIndex(Math.max(0, index))}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: SPACING.lg + bottomInset }]}>{children}</View>
          </BottomSheetScrollView>
        </Sheet>
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  backButton: { position: 'absolute', left: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
