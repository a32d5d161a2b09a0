import {StyleSheet} from 'react-native';
import {colors} from '../theme';
import {AppText} from './AppText';
import {Row} from './Layout';

export function IconLabel({icon: Icon, label}) {
  return (
    <Row style={styles.row}>
      <Icon size={16} color={colors.textMuted} />
      <AppText
        variant="caption"
        tone="neutral"
        numberOfLines={1}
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
