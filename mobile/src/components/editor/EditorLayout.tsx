import type { Position } from '@gabarit/core/schemas/geometry';
import { use, useCallback, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { BannerHeightContext } from '../ui/BannerLayout';
import { useToastTop } from '../ui/Toast';
import { AdvisoryBanner } from './AdvisoryBanner';
import { EditorActionBar } from './EditorActionBar';
import { EditorHeader } from './EditorHeader';
import { EditorMap, listRoutePositions } from './EditorMap';
import { EditorMapControls, getControlsWidth } from './EditorMapControls';
import { EditorSheet } from './EditorSheet';
import { useRouteEditor } from './editorContext';
import { PointDialog } from './points/PointDialog';
import { getSheetHeights, SHEET_INDEXES } from './sheetLayout';

/** The map lies beneath the header, the disclaimer and the sheet. Neither the sheet nor a toast covers the disclaimer. */
export function EditorLayout(): ReactElement {
  const { colors } = useTheme();
  const { openRoute } = useRouteEditor();
  const estimatedSheetArea = { y: 0, height: useWindowDimensions().height / 2 };
  const [measuredSheetArea, setMeasuredSheetArea] = useState<LayoutRectangle | null>(null);
  const sheetArea = measuredSheetArea ?? estimatedSheetArea;
  const [sheetIndex, setSheetIndex] = useState<number>(SHEET_INDEXES.half);
  const [focusedPositions, setFocusedPositions] = useState(() => listRoutePositions(openRoute.getState().route));
  const [selectedPointId, setSelectedPointId] = useState<string | null>(null);
  const sheetHeights = getSheetHeights(sheetArea.height);
  const mapPadding = {
    top: sheetArea.y,
    right: getControlsWidth(sheetArea.height - sheetHeights[SHEET_INDEXES.half]),
    bottom: sheetHeights[Math.min(sheetIndex, SHEET_INDEXES.tall)],
    left: 0,
  };

  useToastTop(sheetArea.y);

  const focusMap = useCallback((positions: Position[]) => {
    setSheetIndex((index) => Math.min(index, SHEET_INDEXES.half));
    setFocusedPositions(positions);
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={use(BannerHeightContext)}
      style={[styles.container, { backgroundColor: colors.background }]}
    >
      <View style={styles.container}>
        {/* A route fitted to the estimated padding would end beneath the header. */}
        <EditorMap
          padding={mapPadding}
          focusedPositions={measuredSheetArea ? focusedPositions : []}
          onSelectPoint={setSelectedPointId}
        />
        <EditorHeader />
        <AdvisoryBanner />
        <View
          style={styles.sheetArea}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasuredSheetArea(layout)}
        >
          {sheetIndex <= SHEET_INDEXES.half && (
            <EditorMapControls mapHeight={sheetArea.height - sheetHeights[sheetIndex]} onFocusMap={focusMap} />
          )}
          <EditorSheet
            heights={sheetHeights}
            index={sheetIndex}
            onIndexChange={setSheetIndex}
            onFocusMap={focusMap}
            onSelectPoint={setSelectedPointId}
          />
        </View>
      </View>
      <EditorActionBar />
      {selectedPointId && <PointDialog pointId={selectedPointId} onClose={() => setSelectedPointId(null)} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  sheetArea: { flex: 1, pointerEvents: 'box-none' },
});
