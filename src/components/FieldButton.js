import {StyleSheet} from 'react-native';
import {colors} from '../theme';
import {AppText} from './AppText';
import {getControlStyle} from './FormField';
import {ChevronDownIcon} from './icons';
import {Touchable} from './Touchable';

/** The chosen value of a select or date field, or its placeholder. */
export function FieldValue({icon: Icon, valueText, placeholder}) {
  return (
    <>
      {Icon && <Icon size={20} color={colors.textMuted} />}
      <AppText
        variant="field"
        tone={valueText ? undefined : 'neutral'}
        numberOfLines={2}
        style={styles.value}>
        {valueText ?? placeholder}
      </AppText>
      <ChevronDownIcon size={20} color={colors.textMuted} />
    </>
  );
}

/** A field that opens a chooser when pressed. */
export function FieldButton({label, hasError, onPress, ...valueProps}) {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueProps.valueText}
      onPress={onPress}
      style={getControlStyle({hasError})}>
      <FieldValue {...valueProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1},
});
