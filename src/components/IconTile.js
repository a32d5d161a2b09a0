import {StyleSheet, View} from 'react-native';
import {getTint, radii, sizes, toneColors} from '../theme';

export function IconTile({
  icon: Icon,
  tone = 'neutral',
  size = sizes.iconTile,
  isRound,
}) {
  const color = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        {width: size, height: size, backgroundColor: getTint(color)},
      ]}>
      <Icon size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  round: {borderRadius: radii.full},
});
