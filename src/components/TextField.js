import {MAX_NAME_LENGTH, MAX_TEXT_LENGTH} from '@trapline/domain';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useIsRtl} from '../hooks/useIsRtl';
import {colors, spacing} from '../theme';
import {AppText, MAX_FONT_SCALE} from './AppText';
import {FormField, getControlStyle} from './FormField';

/** A labelled text input. `action` is an icon button at its end; other props go to TextInput. */
export function TextField({
  label,
  error,
  icon: Icon,
  unit,
  action,
  textVariant = 'field',
  multiline,
  isOutlined,
  ...inputProps
}) {
  const {fontFamily, fontSize, fontWeight} = useTheme().fonts[textVariant];
  const isRtl = useIsRtl();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} error={error} isFocused={isFocused}>
      <View
        style={getControlStyle({
          isOutlined,
          isFocused,
          hasError: Boolean(error),
        })}>
        {Icon && <Icon size={20} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          multiline={multiline}
          maxLength={multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            {fontFamily, fontSize, fontWeight},
            multiline && styles.multiline,
            isRtl && styles.rightAligned,
          ]}
          {...inputProps}
        />
        {Boolean(unit) && (
          <AppText variant="field" tone="neutral">
            {unit}
          </AppText>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
  multiline: {
    minHeight: 76,
    maxHeight: 160,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
  // Unlike Text, TextInput does not follow the layout direction.
  rightAligned: {textAlign: 'right'},
  action: {marginEnd: -spacing.md},
});
