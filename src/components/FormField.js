import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {useFieldRef} from './FormScrollView';

/** Puts a label above a control and its error below. */
export function FormField({label, error, isFocused, style, children}) {
  const fieldRef = useFieldRef({hasError: Boolean(error), isFocused});
  useAnnouncement(error);
  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

/** Returns the style of the box around a text, select or date control. */
export function getControlStyle({isOutlined, isFocused, hasError}) {
  return [
    styles.control,
    isOutlined && styles.outlined,
    isFocused && styles.focused,
    hasError && styles.invalid,
  ];
}

const styles = StyleSheet.create({
  field: {gap: 6},
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  outlined: {borderColor: colors.outline},
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
});
