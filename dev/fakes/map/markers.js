import {Pressable, StyleSheet, Text, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors, fontFamilies, getTint, radii} from '../../../src/theme';

const PIN_SIZE = 40;
const LARGE_PIN_SIZE = 58;
const USER_HALO_SIZE = 40;
const CLUSTER_HALO_WIDTH = 6;

/** Positions a square so that `position` is `anchorY` of the way down its centre line. */
function getMarkerStyle(position, size, anchorY) {
  return {
    position: 'absolute',
    left: position.x - size / 2,
    top: position.y - size * anchorY,
    width: size,
    height: size,
  };
}

function PinIcon({color}) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 40 40">
      <Path
        d="M20 38.5C14 31 7 23.5 7 15a13 13 0 0 1 26 0c0 8.5-7 16-13 23.5Z"
        fill={color}
        stroke={colors.background}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={20} cy={15} r={4.6} fill={colors.background} />
    </Svg>
  );
}

export function StaticPinMarker({position}) {
  return (
    <View style={getMarkerStyle(position, LARGE_PIN_SIZE, 1)}>
      <PinIcon color={colors.primary} />
    </View>
  );
}

export function PinMarker({pin, position, isSelected, onPress}) {
  const size = isSelected ? LARGE_PIN_SIZE : PIN_SIZE;
  return (
    <Pressable
      role="button"
      aria-label={pin.title}
      aria-selected={isSelected}
      style={getMarkerStyle(position, size, 1)}
      onPress={onPress}>
      <PinIcon color={pin.color} />
    </Pressable>
  );
}

export function ClusterMarker({count, position, onPress}) {
  const size = 40 + 9 * Math.log10(count);
  return (
    <Pressable
      role="button"
      aria-label={`${count} entities`}
      style={[getMarkerStyle(position, size, 0.5), styles.clusterHalo]}
      onPress={onPress}>
      <View style={styles.cluster}>
        <Text style={styles.count}>{count}</Text>
      </View>
    </Pressable>
  );
}

export function UserMarker({position}) {
  return (
    <View
      accessible
      role="img"
      aria-label="Your position"
      style={[getMarkerStyle(position, USER_HALO_SIZE, 0.5), styles.userHalo]}>
      <View style={styles.userDot} />
    </View>
  );
}

const styles = StyleSheet.create({
  clusterHalo: {
    padding: CLUSTER_HALO_WIDTH,
    borderRadius: radii.full,
    backgroundColor: getTint(colors.text),
  },
  cluster: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  count: {
    color: colors.background,
    fontFamily: fontFamilies.bold,
    fontSize: 14,
  },
  userHalo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: getTint(colors.info),
    pointerEvents: 'none',
  },
  userDot: {
    width: 18,
    height: 18,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.info,
  },
});
