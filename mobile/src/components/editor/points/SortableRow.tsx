import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import { RADII, TOUCH_SIZES } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { Icon } from '../../ui/Icon';

/** Adds a drag handle to a row, and a card beneath it while it is dragged. */
export function SortableRow({ handleId, children }: PropsWithChildren<{ handleId: string }>): ReactElement {
  const { colors, shadows } = useTheme();
  const { activationAnimationProgress } = useItemContext();
  const cardStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));

  return (
    <View style={styles.row}>
      <Animated.View
        style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.floating }, cardStyle]}
      />
      <View style={styles.content}>{children}</View>
      <Sortable.Handle>
        <View testID={handleId} style={styles.handle}>
          <Icon name="reorder-three" size={26} color={colors.mutedText} />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { position: 'absolute', inset: 0, borderRadius: RADII.input },
  content: { flex: 1 },
  handle: { alignItems: 'center', justifyContent: 'center', width: TOUCH_SIZES.regular, height: TOUCH_SIZES.regular },
});
