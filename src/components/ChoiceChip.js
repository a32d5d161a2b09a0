import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export function ChoiceChip({label, dotColor, isSelected, onPress}) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {dotColor && <View style={[styles.dot, {backgroundColor: dotColor}]} />}
      <AppText
        variant="bodyStrong"
        color={isSelected ? colors.onPrimary : colors.text}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  selected: {backgroundColor: colors.text},
  dot: {width: spacing.sm, height: spacing.sm, borderRadius: radii.full},
  label: {flexShrink: 1},
});
