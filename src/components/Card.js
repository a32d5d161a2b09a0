import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {Touchable} from './Touchable';

export function Card({style, ...props}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.surface, styles.padded, style]} {...props} />
  );
}

export function RowDivider() {
  return <View style={styles.divider} />;
}

/** A card whose children are rows with their own padding, separated by dividers. */
export function ListCard({children}) {
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.divider,
  },
});
