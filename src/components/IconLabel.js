import {StyleSheet} from 'react-native';
import {toneColors} from '../theme';
import {AppText} from './AppText';
import {Row} from './Layout';

export function IconLabel({icon: Icon, label, tone = 'neutral'}) {
  return (
    <Row style={styles.row}>
      <Icon size={16} color={toneColors[tone]} />
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={2}
        style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {maxWidth: '100%', columnGap: 6},
  label: {flexShrink: 1},
});
