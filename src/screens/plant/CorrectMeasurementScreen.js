import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateTicketMutation} from '../../api/plant';
import {Banner} from '../../components/Banner';
import {ErrorBanner} from '../../components/ErrorBanner';
import {StackHeader} from '../../components/Headers';
import {OfflineBanner} from '../../components/OfflineBanner';
import {OnlineButton} from '../../components/OnlineButton';
import {Screen} from '../../components/Screen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {formatLitres} from '../../utils/format';
import {showSuccessToast} from '../../utils/toasts';
import {MeasurementFields} from './MeasurementFields';
import {UnsavedInputGuard} from './UnsavedInputGuard';
import {useMeasurementForm} from './useMeasurementForm';

export function CorrectMeasurementScreen({navigation, route}) {
  const {ticket} = route.params;
  const {t} = useTranslation();
  const form = useMeasurementForm(ticket);
  const [updateTicket, {isSuccess: isSaved}] = useUpdateTicketMutation();

  const submission = useAsyncAction(async () => {
    if (form.validateForm()) {
      await updateTicket({
        ticketId: ticket.id,
        action: 'correct',
        body: form.body,
      }).unwrap();
      showSuccessToast(t('review.corrected'));
    }
  });

  // The screen closes in an effect, after the render that disables UnsavedInputGuard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const footer = (
    <>
      <OfflineBanner />
      <ErrorBanner error={submission.error} />
      <OnlineButton
        label={t('common.saveCorrection')}
        isLoading={submission.isRunning}
        onPress={submission.runAction}
      />
    </>
  );
  return (
    <Screen
      submitCount={form.submitCount}
      footer={footer}
      header={
        <StackHeader
          title={t('review.correctTitle')}
          subtitle={t('ticket.numbered', {number: ticket.number})}
        />
      }>
      <Banner
        tone="info"
        title={t('review.currentMeasurement', {
          volume: formatLitres(ticket.measuredL),
          grade: ticket.grade,
        })}
        message={t('review.correctionLogged')}
      />
      <MeasurementFields ticket={ticket} form={form} />
      <UnsavedInputGuard hasUnsavedInput={form.hasInput && !isSaved} />
    </Screen>
  );
}
