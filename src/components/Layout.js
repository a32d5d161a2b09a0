import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Lays its children out horizontally, centred on the cross axis. `gap` is a key of `spacing`. */
export function Row({
  gap = 'md',
  isSpread,
  isWrapping,
  isTopAligned,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        {columnGap: spacing[gap]},
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        isTopAligned && styles.topAligned,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Lays its children out vertically. `gap` is a key of `spacing`. */
export function Column({gap, isFlexible, style, ...viewProps}) {
  return (
    <View
      style={[{gap: spacing[gap]}, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrapping: {flexWrap: 'wrap', rowGap: spacing.sm},
  topAligned: {alignItems: 'flex-start'},
  flexible: {flex: 1},
});
