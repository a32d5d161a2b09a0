import {useNavigation} from '@react-navigation/native';
import {BILLABLE_TICKET_STATUSES} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PencilIcon} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {Litres} from '../../components/Litres';
import {StatusChip} from '../../components/StatusChip';
import {useNow} from '../../hooks/useNow';
import {formatDayAndTime} from '../../utils/format';
import {ApprovalNoteBanner} from './ApprovalNoteBanner';
import {BillingButton} from './BillingButton';

function Figure({label, children}) {
  return (
    <Column accessible>
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
      {children}
    </Column>
  );
}

/** The outcome of a ticket's review. */
export function MeasurementSummary({ticket}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const canCorrect =
    BILLABLE_TICKET_STATUSES.includes(ticket.status) && !ticket.invoiceId;
  return (
    <Card>
      <Row isSpread isWrapping>
        <StatusChip status={ticket.status} />
        <AppText variant="caption" tone="neutral">
          {formatDayAndTime(ticket.dischargedAt ?? ticket.reviewedAt, now)}
        </AppText>
      </Row>
      <Row isSpread isWrapping>
        <Figure label={t('ticket.declared')}>
          <Litres value={ticket.declaredL} variant="title" />
        </Figure>
        {ticket.measuredL !== null && (
          <>
            <Figure label={t('review.measured')}>
              <Litres value={ticket.measuredL} variant="title" />
            </Figure>
            <Figure label={t('review.grade')}>
              <AppText variant="title">{ticket.grade}</AppText>
            </Figure>
          </>
        )}
      </Row>
      <ApprovalNoteBanner ticket={ticket} />
      {ticket.status === 'rejected' && (
        <Banner
          tone="danger"
          title={t('common.reason')}
          message={ticket.rejectReason}
        />
      )}
      {(canCorrect || ticket.status === 'approved') && (
        <Row>
          {canCorrect && (
            <Button
              variant="neutral"
              isCompact
              isFlexible
              icon={PencilIcon}
              label={t('review.correct')}
              onPress={() =>
                navigation.navigate('CorrectMeasurement', {ticket})
              }
            />
          )}
          {ticket.status === 'approved' && (
            <BillingButton
              ticket={ticket}
              variant="neutral"
              isCompact
              isFlexible
            />
          )}
        </Row>
      )}
    </Card>
  );
}
