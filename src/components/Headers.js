import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useScreenExit} from '../hooks/useScreenExit';
import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {BackChevron} from './Chevrons';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';

function Header({leading, title, titleVariant, subtitle, trailing}) {
  return (
    <Row style={styles.header}>
      {leading}
      <Column isFlexible>
        <AppText
          role="heading"
          variant={titleVariant}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

export function TabHeader(headerProps) {
  return <Header titleVariant="title" {...headerProps} />;
}

export function StackHeader(headerProps) {
  const {t} = useTranslation();
  const {goBack} = useScreenExit();
  return (
    <Header
      titleVariant="heading"
      leading={
        <IconButton
          icon={BackChevron}
          label={t('common.back')}
          onPress={goBack}
        />
      }
      {...headerProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
