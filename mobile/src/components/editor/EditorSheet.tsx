import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII, SPACING } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTheme } from '../../hooks/useTheme';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { Sheet } from '../ui/Sheet';
import { ConflictsTab } from './conflicts/ConflictsTab';
import { ConvoyTab } from './ConvoyTab';
import { useRouteState, type MapFocusProps } from './editorContext';
import { NetworkTab } from './NetworkTab';
import { PointsTab } from './points/PointsTab';
import { RouteSummary } from './RouteSummary';
import { SHEET_INDEXES } from './sheetLayout';

const TABS = ['points', 'convoy', 'conflicts', 'network'] as const;
type Tab = (typeof TABS)[number];

interface EditorSheetProps extends MapFocusProps {
  heights: number[];
  index: number;
  onIndexChange(index: number): void;
  onSelectPoint(pointId: string): void;
}

/** The whole summary drags the sheet. A tap on it raises the sheet by one step, or collapses it from the top. */
function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { animatedIndex, snapToIndex } = useBottomSheet();

  function resizeSheet(): void {
    const index = Math.round(animatedIndex.get());
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else snapToIndex(index === SHEET_INDEXES.full ? SHEET_INDEXES.collapsed : index + 1);
  }

  return (
    <Pressable
      testID="sheetHandle"
      role="button"
      accessibilityHint={t('editor.resizeSheet')}
      style={styles.handle}
      onPress={resizeSheet}
    >
      <View style={[styles.handleIndicator, { backgroundColor: colors.mutedText }]} />
      <RouteSummary />
    </Pressable>
  );
}

/** The sheet lays its content out at full height. Ending it at the visible edge lets a list scroll to its last row. */
function VisibleArea({ children }: PropsWithChildren): ReactElement {
  const { animatedPosition } = useBottomSheet();
  const animatedStyle = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, animatedPosition.get()) }));
  return <Animated.View style={[styles.visibleArea, animatedStyle]}>{children}</Animated.View>;
}

export function EditorSheet({
  heights,
  index,
  onIndexChange,
  onFocusMap,
  onSelectPoint,
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasRedConflict = useRouteState(({ check }) => check?.structures.some(({ severity }) => severity === 'red'));
  const [tab, setTab] = useState<Tab>(hasRedConflict ? 'conflicts' : 'points');

  function selectTab(selectedTab: Tab): void {
    setTab(selectedTab);
    onIndexChange(selectedTab === 'points' ? SHEET_INDEXES.half : Math.max(index, SHEET_INDEXES.tall));
  }

  return (
    <Sheet
      snapPoints={heights}
      index={index}
      // A drag in the content scrolls or reorders at every height of the sheet.
      enableContentPanningGesture={false}
      handleComponent={SheetHandle}
      onChange={(newIndex) => onIndexChange(Math.max(SHEET_INDEXES.collapsed, newIndex))}
    >
      <VisibleArea>
        {!isKeyboardVisible && (
          <View style={styles.tabs}>
            <SegmentedTabs
              tabs={TABS.map((value) => ({ value, label: t(`editor.tabs.${value}`) }))}
              selectedValue={tab}
              onSelect={selectTab}
            />
          </View>
        )}
        {tab === 'points' && <PointsTab onFocusMap={onFocusMap} onSelectPoint={onSelectPoint} />}
        {tab === 'convoy' && <ConvoyTab onFieldFocus={() => onIndexChange(SHEET_INDEXES.full)} />}
        {tab === 'conflicts' && <ConflictsTab onFocusMap={onFocusMap} onEnterConvoy={() => selectTab('convoy')} />}
        {tab === 'network' && <NetworkTab onFocusMap={onFocusMap} />}
      </VisibleArea>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  handle: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  handleIndicator: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADII.pill, opacity: 0.4 },
  visibleArea: { flex: 1 },
  tabs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
