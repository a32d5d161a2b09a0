import {StyleSheet, View} from 'react-native';
import {colors, getTint, radii, sizes, spacing, toneColors} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/**
 * @param {object} props
 * @param {{value: string, label: string, tone?: import('../theme').Tone}[]} props.options
 * @param {boolean} [props.isFormField] Presents the options to screen readers as radio buttons instead of tabs.
 */
export function SegmentedControl({options, value, onChange, isFormField}) {
  return (
    <View role={isFormField ? 'radiogroup' : 'tablist'} style={styles.control}>
      {options.map(({value: optionValue, label, tone = 'primary'}) => {
        const isSelected = optionValue === value;
        const roleProps = isFormField
          ? {role: 'radio', 'aria-checked': isSelected}
          : {role: 'tab', 'aria-selected': isSelected};
        return (
          <Touchable
            key={optionValue}
            {...roleProps}
            onPress={() => onChange(optionValue)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: getTint(toneColors[tone])},
            ]}>
            <AppText
              variant="bodyStrong"
              tone={isSelected ? tone : 'neutral'}
              isCentered
              maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.field,
  },
});
