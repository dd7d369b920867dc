import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { StatusPill } from '../ui/StatusPill';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_PX = 60;

interface ZoomablePhotoProps {
  source: ImageSource;
  label: string;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe(step: number): void;
}

/** Keeps the scaled photo's edge from entering the screen. */
function clampOffset(offsetPx: number, sizePx: number, scale: number): number {
  'worklet';
  const maxOffsetPx = (sizePx * (scale - 1)) / 2;
  return clamp(offsetPx, -maxOffsetPx, maxOffsetPx);
}

export function ZoomablePhoto({ source, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_PX)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_PX) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.container}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            source={source}
            contentFit="contain"
            accessibilityLabel={label}
            style={StyleSheet.absoluteFill}
            onError={() => setHasFailed(true)}
          />
        </Animated.View>
        {hasFailed && <StatusPill tone="neutral" icon="cloud-offline" label={t('reports.photos.unavailable')} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
