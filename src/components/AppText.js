import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';
import {colors, toneColors} from '../theme';

export const MAX_FONT_SCALE = 1.6;

/**
 * @param {object} props
 * @param {keyof typeof import('../theme').textVariants} [props.variant]
 * @param {import('../theme').Tone} [props.tone]
 */
export function AppText({
  variant = 'body',
  tone,
  color = toneColors[tone] ?? colors.text,
  isCentered,
  style,
  ...textProps
}) {
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, {color}, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // As on Android, each paragraph takes the direction of its own script.
  text: {writingDirection: 'auto'},
  centered: {textAlign: 'center'},
});
