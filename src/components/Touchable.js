import {TouchableRipple} from 'react-native-paper';
import {colors, getTint} from '../theme';

/** A pressable area that shows a ripple on Android and a highlight on iOS. */
export function Touchable({
  children,
  role = 'button',
  onPress,
  ...pressableProps
}) {
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={getTint(colors.text)}
      onPress={() => onPress()}
      {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
