import { useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { RouteCard } from './RouteCard';

interface SwipeableRouteCardProps extends ComponentProps<typeof RouteCard> {
  onPress(): void;
  onSwipe(): void;
}

function DeleteIndicator(): ReactElement {
  const { solid, onSolid } = useTheme().tones.error;
  return (
    <View style={[styles.indicator, { backgroundColor: solid }]}>
      <Icon name="trash" size={28} color={onSolid} />
    </View>
  );
}

/** A swipe to the left calls `onSwipe`, and the card slides back. */
export function SwipeableRouteCard({ onPress, onSwipe, ...cardProps }: SwipeableRouteCardProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The card moves with the finger, so the release that ends a swipe still lands on it.
  const isSwipingRef = useRef(false);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      childrenContainerStyle={styles.card}
      renderRightActions={() => <DeleteIndicator />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={handleSwipe}
    >
      <RouteCard {...cardProps} onPress={() => !isSwipingRef.current && onPress()} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  indicator: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.lg,
    marginVertical: 6,
    borderRadius: RADII.card,
  },
});
