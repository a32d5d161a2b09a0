import {useTranslation} from 'react-i18next';
import {
  useChargeQuery,
  useIssueInvoiceMutation,
  useTicketQuery,
} from '../../api/plant';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DetailList} from '../../components/DetailList';
import {ErrorBanner} from '../../components/ErrorBanner';
import {StackHeader} from '../../components/Headers';
import {PencilIcon, ReceiptTextIcon} from '../../components/icons';
import {LoadPlaceholder} from '../../components/LoadPlaceholder';
import {OfflineBanner} from '../../components/OfflineBanner';
import {PlaceholderScreen} from '../../components/PlaceholderScreen';
import {Screen} from '../../components/Screen';
import {StatusChip} from '../../components/StatusChip';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRecordId} from '../../hooks/useRecordId';
import {useScreenExit} from '../../hooks/useScreenExit';
import {isRefusal} from '../../utils/errors';
import {formatDate, formatLitres, formatRate} from '../../utils/format';
import {showSuccessToast} from '../../utils/toasts';
import {AmountCard} from './AmountCard';
import {ApprovalNoteBanner} from './ApprovalNoteBanner';
import {BillingButton} from './BillingButton';
import {IrreversibleButton} from './IrreversibleButton';

function IssueInvoiceFooter({charge}) {
  const {t} = useTranslation();
  const [issueInvoice] = useIssueInvoiceMutation();
  const {replaceScreen} = useScreenExit();
  const {assignId} = useRecordId();
  const submission = useAsyncAction(async () => {
    const invoice = await issueInvoice(
      assignId({ticketId: charge.ticketId, expectedAmount: charge.amount}),
    ).unwrap();
    showSuccessToast(t('billing.issued'));
    replaceScreen('Invoice', {invoiceId: invoice.id});
  });
  return (
    <>
      <OfflineBanner />
      <ErrorBanner error={submission.error} />
      <IrreversibleButton
        icon={ReceiptTextIcon}
        label={t('billing.issue')}
        isLoading={submission.isRunning}
        onPress={submission.runAction}
      />
    </>
  );
}

export function BillingScreen({navigation, route}) {
  const {t} = useTranslation();
  const {currentData: ticket, error: ticketError} = useTicketQuery(
    route.params.ticketId,
  );
  const {currentData: charge, error: chargeError} = useChargeQuery(
    route.params.ticketId,
  );
  if (!ticket) {
    return <PlaceholderScreen title={t('billing.title')} error={ticketError} />;
  }

  const header = (
    <StackHeader
      title={t('billing.title')}
      subtitle={t('ticket.numbered', {number: ticket.number})}
      trailing={<StatusChip status={ticket.status} />}
    />
  );
  if (!charge || (chargeError && isRefusal(chargeError))) {
    return (
      <Screen header={header}>
        <LoadPlaceholder error={chargeError} />
      </Screen>
    );
  }

  const {tariff} = charge;
  const footer = ticket.invoiceId ? (
    <BillingButton ticket={ticket} />
  ) : (
    <IssueInvoiceFooter charge={charge} />
  );
  return (
    <Screen isRefreshable header={header} footer={footer}>
      {ticket.invoiceId && (
        <Banner tone="info" title={t('errors.ticket_already_invoiced')} />
      )}
      <AmountCard
        label={t('billing.charge')}
        amount={charge.amount}
        currency={tariff.currency}
        volumeM3={charge.volumeM3}
        rate={tariff.ratePerM3}
      />
      <DetailList
        rows={[
          [t('billing.billTo'), ticket.company.name],
          [t('common.tanker'), ticket.tanker.plate],
          [t('billing.measuredVolume'), formatLitres(charge.measuredL)],
          [t('review.grade'), tariff.grade],
          [t('billing.rate'), formatRate(tariff.ratePerM3, tariff.currency)],
          [t('billing.tariffValidFrom'), formatDate(tariff.validFrom)],
        ]}
      />
      <ApprovalNoteBanner ticket={ticket} />
      {!ticket.invoiceId && (
        <Button
          variant="text"
          isCompact
          icon={PencilIcon}
          label={t('review.correctTitle')}
          onPress={() => navigation.navigate('CorrectMeasurement', {ticket})}
        />
      )}
    </Screen>
  );
}
