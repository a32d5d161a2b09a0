import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateTicketMutation} from '../../api/plant';
import {Row} from '../../components/Layout';
import {OfflineBanner} from '../../components/OfflineBanner';
import {OnlineButton} from '../../components/OnlineButton';
import {ReasonDialog} from '../../components/ReasonDialog';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showErrorToast, showSuccessToast} from '../../utils/toasts';
import {IrreversibleButton} from './IrreversibleButton';

const REJECT_REASONS = [
  'solidWaste',
  'contaminated',
  'volumeMismatch',
  'missingPhotos',
];

/** The footer of a pending or approved ticket. */
export function TicketActions({ticket, form}) {
  const {t} = useTranslation();
  const {replaceScreen} = useScreenExit();
  const [updateTicket] = useUpdateTicketMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const sendAction = (action, body) =>
    updateTicket({ticketId: ticket.id, action, body}).unwrap();

  async function approveTicket() {
    if (form.validateForm()) {
      await sendAction('approve', form.body);
    }
  }

  async function dischargeTicket() {
    const {invoiceId} = await sendAction('discharge');
    if (!invoiceId) {
      replaceScreen('Billing', {ticketId: ticket.id});
    }
  }

  async function rejectTicket(reason) {
    try {
      await sendAction('reject', {reason});
    } catch (error) {
      // The reload after a conflict can unmount the dialog that shows the error.
      showErrorToast(error);
      throw error;
    }
    showSuccessToast(t('review.rejected'));
  }

  const isPending = ticket.status === 'pending';
  const MainButton = isPending ? OnlineButton : IrreversibleButton;
  const mainAction = useAsyncAction(
    isPending ? approveTicket : dischargeTicket,
    {onError: showErrorToast},
  );
  return (
    <>
      <OfflineBanner />
      <Row>
        {!ticket.invoiceId && (
          <OnlineButton
            variant="danger"
            label={t('review.reject')}
            onPress={() => setIsRejecting(true)}
          />
        )}
        <MainButton
          isFlexible
          label={isPending ? t('review.approve') : t('review.markDischarged')}
          isLoading={mainAction.isRunning}
          onPress={mainAction.runAction}
        />
      </Row>
      {isRejecting && (
        <ReasonDialog
          isDestructive
          title={t('review.rejectTitle', {number: ticket.number})}
          message={t('review.rejectMessage')}
          presets={REJECT_REASONS.map(reason =>
            t(`review.rejectReasons.${reason}`),
          )}
          confirmLabel={t('review.confirmReject')}
          onConfirm={rejectTicket}
          onDismiss={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
