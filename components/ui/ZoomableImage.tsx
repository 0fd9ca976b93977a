import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/hooks/useServices';
import type { Photo } from '@/store/api/generated';
import { resolveServerUrl } from '@/utils/links';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  photo: Photo;
  accessibilityLabel: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Fills the window. Pinch or double tap zooms, and dragging pans while `isZoomed`. */
export function ZoomableImage({
  photo,
  accessibilityLabel,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps): ReactElement {
  const { apiUrl } = useServices();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(value: number, length: number): number {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(value, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set({ x: limitOffset(x + changeX, width), y: limitOffset(y + changeY, height) });
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View
        collapsable={false}
        accessible
        accessibilityRole="image"
        accessibilityLabel={accessibilityLabel}
        style={[styles.frame, { height }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={resolveServerUrl(photo.url, apiUrl)}
            placeholder={resolveServerUrl(photo.thumbnailUrl, apiUrl)}
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
