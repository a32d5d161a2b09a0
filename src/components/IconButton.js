import {StyleSheet} from 'react-native';
import {radii, sizes} from '../theme';
import {BUTTON_COLORS} from './Button';
import {Touchable} from './Touchable';

export function IconButton({
  label,
  icon: Icon,
  variant = 'neutral',
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const {backgroundColor, color} = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        {backgroundColor},
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      <Icon size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: 0.4},
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
