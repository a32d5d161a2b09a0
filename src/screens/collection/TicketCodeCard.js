import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {Line} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {formatNumber, i18n} from '../../languages/i18n';
import {colors, radii, spacing} from '../../theme';
import {formatLitres} from '../../utils/format';

// A no-break space keeps the digit groups in order in a right-to-left layout.
function groupDigits(number) {
  return number.replace(/\B(?=(\d{3})+$)/g, '\u00a0');
}

export function listTicketDetails(ticket) {
  return [
    [i18n.t('ticket.declared'), formatLitres(ticket.declaredL)],
    [i18n.t('ticket.jobs'), formatNumber(ticket.jobIds.length)],
    [i18n.t('common.tanker'), ticket.tanker.plate],
  ];
}

/** The white card that the crew shows at the gate. */
export function TicketCodeCard({ticket}) {
  const {t} = useTranslation();
  return (
    <Column gap="md" style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('ticket.codeLabel', {number: ticket.number})}
        style={styles.code}>
        <QRCode value={ticket.number} size={196} ecl="H" />
      </View>
      <AppText
        variant="display"
        color={colors.onPrimary}
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.number}>
        {groupDigits(ticket.number)}
      </AppText>
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      </Svg>
      <Row isWrapping style={styles.details}>
        {listTicketDetails(ticket).map(([label, value]) => (
          <Column key={label} accessible>
            <AppText variant="caption" color={colors.onWhiteMuted} isCentered>
              {label}
            </AppText>
            <AppText variant="heading" color={colors.onPrimary} isCentered>
              {value}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  code: {alignSelf: 'center'},
  number: {fontSize: 52, lineHeight: 64, letterSpacing: 2},
  details: {justifyContent: 'space-around'},
});
