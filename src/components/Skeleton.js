import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';
import {Card} from './Card';
import {Column} from './Layout';

export function Skeleton({cardCount}) {
  const {t} = useTranslation();
  return (
    <Column
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.title]} />
          <View style={[styles.line, styles.subtitle]} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {borderRadius: radii.plate, backgroundColor: colors.surfaceVariant},
  title: {width: '58%', height: 20},
  subtitle: {width: '82%', height: 16},
});
