import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useInvoiceQuery, useVoidInvoiceMutation} from '../../api/plant';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DetailList} from '../../components/DetailList';
import {StackHeader} from '../../components/Headers';
import {Row} from '../../components/Layout';
import {OfflineBanner} from '../../components/OfflineBanner';
import {OnlineButton} from '../../components/OnlineButton';
import {PlaceholderScreen} from '../../components/PlaceholderScreen';
import {ReasonDialog} from '../../components/ReasonDialog';
import {Screen} from '../../components/Screen';
import {ShareButton} from '../../components/ShareButton';
import {StatusChip} from '../../components/StatusChip';
import {useNow} from '../../hooks/useNow';
import {formatDayAndTime, formatRate, joinDetails} from '../../utils/format';
import {AmountCard} from './AmountCard';

const VOID_REASONS = ['wrongVolume', 'wrongGrade', 'issuedByMistake'];

export function InvoiceScreen({navigation, route}) {
  const {invoiceId} = route.params;
  const {t} = useTranslation();
  const now = useNow();
  const {currentData: invoice, error} = useInvoiceQuery(invoiceId);
  const [voidInvoice] = useVoidInvoiceMutation();
  const [isVoiding, setIsVoiding] = useState(false);
  if (!invoice) {
    return <PlaceholderScreen title={t('invoice.title')} error={error} />;
  }

  const isVoid = invoice.status === 'void';
  const footer = (
    <Row>
      <ShareButton
        isFlexible
        documentType="invoice"
        recordId={invoiceId}
        fileName={invoice.number}
      />
      <Button
        isFlexible
        label={t('common.done')}
        onPress={navigation.popToTop}
      />
    </Row>
  );
  return (
    <Screen
      isRefreshable
      footer={footer}
      header={
        <StackHeader
          title={invoice.number}
          subtitle={t('ticket.numbered', {number: invoice.ticketNumber})}
          trailing={<StatusChip status={invoice.status} />}
        />
      }>
      <OfflineBanner />
      {isVoid && (
        <Banner
          tone="warning"
          title={joinDetails(
            t('invoice.voided'),
            formatDayAndTime(invoice.voidedAt, now),
          )}
          message={invoice.voidReason}
        />
      )}
      <AmountCard
        label={t('invoice.amount')}
        amount={invoice.amount}
        currency={invoice.currency}
        volumeM3={invoice.volumeM3}
        rate={invoice.rate}
        isVoid={isVoid}
      />
      <DetailList
        rows={[
          [t('billing.billTo'), invoice.companyName],
          [t('common.tanker'), invoice.tankerPlate],
          [t('review.grade'), invoice.grade],
          [t('billing.rate'), formatRate(invoice.rate, invoice.currency)],
          [t('invoice.issuedAt'), formatDayAndTime(invoice.issuedAt, now)],
          [t('invoice.issuedBy'), invoice.issuedByName],
        ]}
      />
      <Row>
        <Button
          variant="neutral"
          isCompact
          isFlexible
          label={t('invoice.viewTicket')}
          onPress={() =>
            navigation.push('ReviewTicket', {ticketId: invoice.ticketId})
          }
        />
        {!isVoid && (
          <OnlineButton
            variant="danger"
            isCompact
            isFlexible
            label={t('invoice.void')}
            onPress={() => setIsVoiding(true)}
          />
        )}
      </Row>
      {isVoiding && (
        <ReasonDialog
          isDestructive
          title={t('invoice.voidTitle', {number: invoice.number})}
          message={t('invoice.voidMessage')}
          presets={VOID_REASONS.map(reason =>
            t(`invoice.voidReasons.${reason}`),
          )}
          confirmLabel={t('invoice.confirmVoid')}
          onConfirm={reason => voidInvoice({invoiceId, reason}).unwrap()}
          onDismiss={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
}
