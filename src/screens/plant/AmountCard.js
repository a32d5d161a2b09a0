import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {GradientBackground} from '../../components/GradientBackground';
import {Quantity} from '../../components/Quantity';
import {spacing} from '../../theme';
import {formatAmount, formatCubicMetres} from '../../utils/format';

/** An amount with the multiplication that gives it. All values are the server's decimal strings. */
export function AmountCard({label, amount, currency, volumeM3, rate, isVoid}) {
  return (
    <Card accessible style={styles.card}>
      {!isVoid && <GradientBackground />}
      <AppText variant="caption" tone="neutral" isCentered>
        {label}
      </AppText>
      <Quantity
        variant="display"
        isCentered
        prefix={currency}
        value={formatAmount(amount)}
        tone={isVoid ? 'neutral' : undefined}
      />
      <AppText
        variant="caption"
        tone="neutral"
        isCentered>{`${formatCubicMetres(volumeM3)} × ${formatAmount(rate)}`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.xxl},
});
