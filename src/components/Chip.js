import {StyleSheet} from 'react-native';
import {getTint, radii, toneColors} from '../theme';
import {AppText} from './AppText';
import {Row} from './Layout';

export function Chip({label, icon: Icon, tone = 'neutral'}) {
  const color = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.chip, {backgroundColor: getTint(color)}]}>
      {Icon && <Icon size={14} color={color} />}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
  label: {flexShrink: 1},
});
