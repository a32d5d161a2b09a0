import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Zooms its content by pinch or double tap, and pans it by drag. */
export function ZoomableView({children}) {
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  // The offsets are multiplied by (scale - 1), so zooming out also centres the content.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({scaleChange}) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const pan = Gesture.Pan().onChange(({changeX, changeY}) => {
    const overflow = scale.get() - 1;
    if (overflow > 0) {
      offsetX.set(
        clamp(offsetX.get() + changeX / overflow, -width / 2, width / 2),
      );
      offsetY.set(
        clamp(offsetY.get() + changeY / overflow, -height / 2, height / 2),
      );
    }
  });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get() * (scale.get() - 1)},
      {translateY: offsetY.get() * (scale.get() - 1)},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
});
