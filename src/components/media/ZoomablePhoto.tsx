import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Media } from '../../models/media.model';

const MAX_SCALE = 5;

interface ZoomablePhotoProps {
  photo: Media;
  label: string;
  onError: () => void;
}

/** Follows a pinch, and returns to fit when the fingers lift. */
export function ZoomablePhoto({ photo, label, onError }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pinch = Gesture.Pinch()
    .onUpdate((event) => scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale))))
    .onFinalize(() => scale.set(withTiming(1)));
  const pan = Gesture.Pan()
    .minPointers(2)
    .onUpdate((event) => {
      offsetX.set(event.translationX);
      offsetY.set(event.translationY);
    })
    .onFinalize(() => {
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)} touchAction="pan-x">
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <Image
          source={photo.url}
          placeholder={photo.thumbnailUrl}
          contentFit="contain"
          placeholderContentFit="contain"
          accessibilityLabel={label}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </GestureDetector>
  );
}
