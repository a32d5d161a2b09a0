import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {getTint, radii, sizes, spacing, toneColors} from '../theme';
import {AppText} from './AppText';
import {ForwardChevron} from './Chevrons';
import {
  CircleCheckIcon,
  CircleXIcon,
  InfoIcon,
  TriangleAlertIcon,
} from './icons';
import {Column} from './Layout';
import {Touchable} from './Touchable';

const ICONS_BY_TONE = {
  neutral: InfoIcon,
  info: InfoIcon,
  primary: CircleCheckIcon,
  warning: TriangleAlertIcon,
  danger: CircleXIcon,
};

/** A tinted message. With `onPress`, the whole banner is a button. */
export function Banner({
  tone,
  icon: Icon = ICONS_BY_TONE[tone],
  title,
  message,
  onPress,
}) {
  useAnnouncement(tone === 'danger' ? title : null);
  const color = toneColors[tone];
  const style = [styles.banner, {backgroundColor: getTint(color)}];
  const content = (
    <>
      <Icon size={20} color={color} />
      <Column isFlexible>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {Boolean(message) && <AppText>{message}</AppText>}
      </Column>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <ForwardChevron size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  pressable: {minHeight: sizes.touchTarget},
});
