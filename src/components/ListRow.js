import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {ForwardChevron} from './Chevrons';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

/** A row of a ListCard. `overline` stands above the title, and `children` below the whole row. */
export function ListRow({
  leading,
  overline,
  title,
  subtitle,
  trailing,
  hasChevron,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.container} {...containerProps}>
      <Row>
        {leading}
        <Column isFlexible>
          {Boolean(overline) && (
            <AppText variant="caption" tone="neutral">
              {overline}
            </AppText>
          )}
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="neutral" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {trailing}
        {hasChevron && <ForwardChevron size={20} color={colors.textMuted} />}
      </Row>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.iconTile + 2 * spacing.md,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
