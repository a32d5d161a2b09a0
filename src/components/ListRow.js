import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../theme';
import {ForwardChevron} from './Chevrons';
import {Row} from './Layout';
import {TitleRow} from './TitleRow';
import {Touchable} from './Touchable';

/** A row of a ListCard. `children` is rendered below the whole row. */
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
    <Container
      style={[styles.container, Boolean(children) && styles.tall]}
      {...containerProps}>
      <Row>
        {leading}
        <TitleRow
          overline={overline}
          title={title}
          subtitle={subtitle}
          trailing={trailing}
          style={styles.titleRow}
        />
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
  tall: {paddingBottom: spacing.lg},
  titleRow: {flex: 1},
});
