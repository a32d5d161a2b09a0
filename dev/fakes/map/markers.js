import {Pressable, StyleSheet, View} from 'react-native';
import {
  ClusterBubble,
  PIN_SIZE,
  PinIcon,
  PositionDot,
  SELECTED_PIN_SIZE,
} from '../../../src/services/maps/MapSymbols';
import {colors} from '../../../src/theme';

function getOffsetStyle(position) {
  return {left: position.x, top: position.y};
}

export function StaticPinMarker({position}) {
  return (
    <View style={[styles.bottomAnchor, getOffsetStyle(position)]}>
      <PinIcon color={colors.primary} size={SELECTED_PIN_SIZE} />
    </View>
  );
}

export function PinMarker({pin, position, isSelected, onPress}) {
  return (
    <Pressable
      role="button"
      aria-label={pin.title}
      aria-selected={isSelected}
      style={[styles.bottomAnchor, getOffsetStyle(position)]}
      onPress={onPress}>
      <PinIcon
        color={pin.color}
        size={isSelected ? SELECTED_PIN_SIZE : PIN_SIZE}
      />
    </Pressable>
  );
}

export function ClusterMarker({count, position, onPress}) {
  return (
    <Pressable
      role="button"
      aria-label={`${count} entities`}
      style={[styles.centerAnchor, getOffsetStyle(position)]}
      onPress={onPress}>
      <ClusterBubble count={count} />
    </Pressable>
  );
}

export function UserMarker({position}) {
  return (
    <View
      accessible
      role="img"
      aria-label="Your position"
      style={[styles.centerAnchor, styles.inert, getOffsetStyle(position)]}>
      <PositionDot />
    </View>
  );
}

const styles = StyleSheet.create({
  bottomAnchor: {
    position: 'absolute',
    transform: [{translateX: '-50%'}, {translateY: '-100%'}],
  },
  centerAnchor: {
    position: 'absolute',
    transform: [{translateX: '-50%'}, {translateY: '-50%'}],
  },
  inert: {pointerEvents: 'none'},
});
