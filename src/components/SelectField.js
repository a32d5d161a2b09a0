import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {colors} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {FieldButton, FieldValue} from './FieldButton';
import {FormField, getControlStyle} from './FormField';
import {Sheet} from './Sheet';

const PLACEHOLDER_VALUE = '';

// Without a placeholder item, the first option looks selected and choosing it fires no event.
function OptionPicker({
  label,
  placeholder,
  options,
  value,
  onChange,
  ...pickerProps
}) {
  const items = placeholder
    ? [{value: PLACEHOLDER_VALUE, label: placeholder}, ...options]
    : options;
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value ?? PLACEHOLDER_VALUE}
      onValueChange={selected =>
        onChange(selected === PLACEHOLDER_VALUE ? null : selected)
      }
      {...pickerProps}>
      {items.map(item => (
        <Picker.Item
          key={item.value}
          {...item}
          color={colors.text}
          style={styles.item}
        />
      ))}
    </Picker>
  );
}

// The native control is transparent and covers the field, so the field keeps the app's font.
function DropdownSelect({valueText, hasError, ...selectProps}) {
  return (
    <View style={getControlStyle({hasError})}>
      <FieldValue valueText={valueText} placeholder={selectProps.placeholder} />
      <OptionPicker
        {...selectProps}
        mode="dropdown"
        style={[StyleSheet.absoluteFill, styles.dropdown]}
      />
    </View>
  );
}

function WheelSelect({valueText, hasError, ...selectProps}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {label, placeholder} = selectProps;
  return (
    <>
      <FieldButton
        label={label}
        valueText={valueText}
        placeholder={placeholder}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          onClose={() => setIsOpen(false)}
          enableContentPanningGesture={false}>
          <AppText role="heading" variant="heading">
            {label}
          </AppText>
          <OptionPicker {...selectProps} />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/**
 * A dropdown on Android and a wheel in a sheet on iOS.
 *
 * @param {object} props
 * @param {{value: string, label: string}[]} props.options
 * @param {string | null} props.value Null selects the placeholder.
 */
export function SelectField({error, ...selectProps}) {
  const {label, options, value} = selectProps;
  const Select = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;
  return (
    <FormField label={label} error={error}>
      <Select
        {...selectProps}
        valueText={options.find(option => option.value === value)?.label}
        hasError={Boolean(error)}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  dropdown: {
    width: '100%',
    height: '100%',
    opacity: 0.01,
    backgroundColor: colors.surfaceVariant,
  },
  item: {color: colors.text, backgroundColor: colors.surfaceVariant},
});
