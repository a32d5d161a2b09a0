import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../theme';

/** Fills its parent with a tint that fades out from the top. `endOffset` is a fraction of the height. */
export function GradientBackground({
  color = colors.primary,
  startOpacity = 0.2,
  endOffset = 1,
}) {
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={startOpacity} />
            <Stop offset={endOffset} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: {pointerEvents: 'none'},
});
