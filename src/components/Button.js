import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, getTint, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export const BUTTON_COLORS = {
  primary: {backgroundColor: colors.primary, color: colors.onPrimary},
  secondary: {backgroundColor: getTint(colors.primary), color: colors.primary},
  neutral: {backgroundColor: getTint(colors.textMuted), color: colors.text},
  danger: {backgroundColor: getTint(colors.danger), color: colors.danger},
  text: {backgroundColor: colors.transparent, color: colors.primary},
  dangerText: {backgroundColor: colors.transparent, color: colors.danger},
  plain: {backgroundColor: colors.transparent, color: colors.textMuted},
  overlay: {backgroundColor: colors.scrim, color: colors.white},
  disabled: {
    backgroundColor: colors.surfaceVariant,
    color: colors.textDisabled,
  },
};

/**
 * @param {object} props
 * @param {keyof typeof BUTTON_COLORS} [props.variant]
 * @param {boolean} [props.isFlexible] Fills the free width of a Row.
 * @param {boolean} [props.isPressable] False disables the button and keeps its colours.
 */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isFlexible,
  isLoading = false,
  isDisabled = false,
  isPressable = true,
  ...touchableProps
}) {
  const {backgroundColor, color} =
    BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || !isPressable}
      style={[
        styles.button,
        {backgroundColor},
        isCompact && styles.compact,
        isFlexible && styles.flexible,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator color={color} />}
      {Icon && !isLoading && <Icon size={20} color={color} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg},
  flexible: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
  label: {flexShrink: 1},
});
