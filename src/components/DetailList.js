import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {ListCard} from './Card';
import {Row} from './Layout';

/**
 * A card of labels and values. Rows with no value are left out.
 *
 * @param {{rows: [label: string, value: string | null | undefined][]}} props
 */
export function DetailList({rows}) {
  return (
    <ListCard>
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Row key={label} accessible isSpread isWrapping style={styles.row}>
            <AppText tone="neutral">{label}</AppText>
            <AppText variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
          </Row>
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: {flexShrink: 1},
});
