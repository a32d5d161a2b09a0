import {StyleSheet, Text, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {colors, fontFamilies, getTint, radii, sizes} from '../../theme';

export const PIN_SIZE = 36;
export const SELECTED_PIN_SIZE = 52;

const HALO_WIDTH = 6;
const BUBBLE_BASE_SIZE = 28;
const BUBBLE_SIZE_PER_DIGIT = 7;

/** A square icon whose tip is at the centre of its bottom edge. */
export function PinIcon({color, size}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12 23C8.5 19 3.5 14.5 3.5 9.5a8.5 8.5 0 0 1 17 0C20.5 14.5 15.5 19 12 23Z"
        fill={color}
        stroke={colors.background}
        strokeLinejoin="round"
      />
      <Circle cx={12} cy={9.5} r={3} fill={colors.background} />
    </Svg>
  );
}

export function ClusterBubble({count}) {
  const size = BUBBLE_BASE_SIZE + BUBBLE_SIZE_PER_DIGIT * String(count).length;

  return (
    <View style={[styles.circle, styles.bubbleHalo]}>
      <View style={[styles.circle, styles.bubble, {width: size, height: size}]}>
        <Text allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function PositionDot() {
  return (
    <View style={[styles.circle, styles.dotHalo]}>
      <View style={[styles.circle, styles.dot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  bubbleHalo: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: HALO_WIDTH,
    backgroundColor: getTint(colors.text),
  },
  bubble: {backgroundColor: colors.text},
  count: {
    color: colors.background,
    fontFamily: fontFamilies.bold,
    fontSize: 14,
  },
  dotHalo: {width: 36, height: 36, backgroundColor: getTint(colors.info)},
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.info,
  },
});
