import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII, SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SLIDE_ANIMATION = { duration: 180 };
const INDICATOR_INSET = SPACING.xs;

interface SegmentedTabsProps<Value> {
  tabs: { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

function TabIndicator({ x, width }: Pick<LayoutRectangle, 'x' | 'width'>): ReactElement {
  const backgroundColor = useTheme().tones.brand.solid;
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x + INDICATOR_INSET, SLIDE_ANIMATION),
    width: withTiming(width - 2 * INDICATOR_INSET, SLIDE_ANIMATION),
  }));
  return <Animated.View style={[styles.indicator, { backgroundColor }, animatedStyle]} />;
}

/** Each tab's width follows its label, so that long translations fit. */
export function SegmentedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>): ReactElement {
  const { colors, tones, shadows } = useTheme();
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[selectedValue];

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surface, boxShadow: shadows.card }]}>
      {selectedLayout && <TabIndicator x={selectedLayout.x} width={selectedLayout.width} />}
      {tabs.map(({ value, label, count }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          style={styles.tab}
          onPress={() => onSelect(value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts((previousLayouts) => ({ ...previousLayouts, [value]: layout }))
          }
        >
          <AppText
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            adjustsFontSizeToFit
            minimumFontScale={0.86}
            color={value === selectedValue ? tones.brand.onSolid : colors.mutedText}
          >
            {count ? `${label} · ${count}` : label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.input },
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    borderRadius: RADII.input - INDICATOR_INSET,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_SIZES.regular,
    paddingHorizontal: SPACING.sm,
  },
});
