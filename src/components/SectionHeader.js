import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Row} from './Layout';

export function SectionHeader({title, detail}) {
  const {i18n} = useTranslation();
  // Letter spacing breaks the joins of Arabic script.
  const isSpaced = i18n.language !== 'ar';
  return (
    <Row isSpread style={styles.header}>
      <AppText
        role="heading"
        variant="label"
        tone="neutral"
        style={[styles.title, isSpaced && styles.spaced]}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" tone="neutral">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: spacing.sm},
  title: {flexShrink: 1, textTransform: 'uppercase'},
  spaced: {letterSpacing: 1},
});
