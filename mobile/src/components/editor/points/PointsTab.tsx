import { toPosition } from '@gabarit/core/geometry/position';
import { canAddPoint, hasStartAndEnd, reorderVia } from '@gabarit/core/routes/editPoints';
import { numberPoints, type NumberedPoint } from '@gabarit/core/routes/numberPoints';
import { MAX_VIA_COUNT } from '@gabarit/core/schemas/routePlan';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { SPACING } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Stack';
import { useRouteEditor, useRouteState, type MapFocusProps } from '../editorContext';
import { PlanningNotice } from '../PlanningNotice';
import { tabStyles } from '../sheetLayout';
import { AddPointButtons } from './AddPointButtons';
import { MissingPointRow, PointRow } from './PointRow';
import { SortableRow } from './SortableRow';

/** The default of 75 would cover most of the list in a half-height sheet. */
const AUTO_SCROLL_EDGE_PX = 32;

interface PointsTabProps extends MapFocusProps {
  onSelectPoint(pointId: string): void;
}

/** Only the vias are sortable, so a via dragged above the start becomes the first via. */
export function PointsTab({ onFocusMap, onSelectPoint }: PointsTabProps): ReactElement {
  const { t } = useTranslation();
  const editor = useRouteEditor();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const points = useRouteState(({ route }) => route.points);
  const [[start], vias, [end]] = useMemo(
    () => ['start', 'via', 'end'].map((kind) => numberPoints(points).filter((point) => point.kind === kind)),
    [points],
  );

  const renderPoint = useCallback(
    (point: NumberedPoint) => (
      <PointRow
        point={point}
        onPress={() => onFocusMap([toPosition(point)])}
        onOpenOptions={() => onSelectPoint(point.id)}
      />
    ),
    [onFocusMap, onSelectPoint],
  );
  const renderVia = useCallback(
    ({ item }: { item: NumberedPoint }) => (
      <SortableRow handleId={`viaHandle${item.viaNumber}`}>{renderPoint(item)}</SortableRow>
    ),
    [renderPoint],
  );

  function handleDragEnd({ key, fromIndex, toIndex }: SortableGridDragEndParams<NumberedPoint>): void {
    if (toIndex !== fromIndex) editor.editPoints((current) => reorderVia(current, key, toIndex));
  }

  return (
    <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={tabStyles.content}>
      <PlanningNotice />
      {!hasStartAndEnd(points) && (
        <View style={tabStyles.listItem}>
          <AddPointButtons onFocusMap={onFocusMap} />
        </View>
      )}
      {start ? renderPoint(start) : <MissingPointRow kind="start" />}
      {vias.length > 0 && (
        <Sortable.Grid
          data={vias}
          renderItem={renderVia}
          customHandle
          hapticsEnabled
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.03}
          activeItemShadowOpacity={0}
          inactiveItemOpacity={0.7}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollRef}
          autoScrollActivationOffset={AUTO_SCROLL_EDGE_PX}
          onDragEnd={handleDragEnd}
        />
      )}
      {end ? renderPoint(end) : <MissingPointRow kind="end" />}
      {hasStartAndEnd(points) && (
        <Column gap="sm" style={styles.footer}>
          <AppText variant="caption" isMuted isCentered>
            {canAddPoint(points)
              ? t('editor.instructions.via')
              : t('editor.points.viaLimit', { maxCount: MAX_VIA_COUNT })}
          </AppText>
          {canAddPoint(points) && <AddPointButtons onFocusMap={onFocusMap} />}
        </Column>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.sm },
});
