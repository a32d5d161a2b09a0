import {OPEN_TICKET_STATUSES} from '@trapline/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTicketQuery} from '../../api/plant';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {StackHeader} from '../../components/Headers';
import {JobRow} from '../../components/JobRow';
import {PlaceholderScreen} from '../../components/PlaceholderScreen';
import {PlateBadge} from '../../components/PlateBadge';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {ShareButton} from '../../components/ShareButton';
import {useNow} from '../../hooks/useNow';
import {formatNumber} from '../../languages/i18n';
import {isTicketStale} from '../../utils/dates';
import {formatElapsedTime, joinDetails} from '../../utils/format';
import {BillingButton} from './BillingButton';
import {MeasurementFields} from './MeasurementFields';
import {MeasurementSummary} from './MeasurementSummary';
import {TicketActions} from './TicketActions';
import {UnsavedInputGuard} from './UnsavedInputGuard';
import {useMeasurementForm} from './useMeasurementForm';

// Memoized so that typing in the form does not render the list again.
const TicketJobs = memo(({jobs}) => (
  <ListCard>
    {jobs.map(job => (
      <JobRow
        key={job.id}
        job={job}
        title={job.entityName}
        detail={job.trapLabel}
      />
    ))}
  </ListCard>
));

function StaleBanner({ticket}) {
  const {t} = useTranslation();
  const now = useNow();
  const title = joinDetails(
    t('statuses.stale'),
    formatElapsedTime(ticket.createdAt, now),
  );
  return (
    isTicketStale(ticket, now) && (
      <Banner tone="danger" title={title} message={t('review.staleMessage')} />
    )
  );
}

function TicketFooter({ticket, form, onDone}) {
  const {t} = useTranslation();
  if (OPEN_TICKET_STATUSES.includes(ticket.status)) {
    return <TicketActions ticket={ticket} form={form} />;
  }
  return ticket.status === 'discharged' ? (
    <BillingButton ticket={ticket} />
  ) : (
    <Button label={t('common.done')} onPress={onDone} />
  );
}

function TicketReview({ticket, onDone}) {
  const {t} = useTranslation();
  const form = useMeasurementForm(ticket);
  const isPending = ticket.status === 'pending';
  return (
    <Screen
      isRefreshable
      submitCount={form.submitCount}
      header={
        <StackHeader
          title={t('ticket.numbered', {number: ticket.number})}
          subtitle={joinDetails(ticket.driver.name, ticket.company.name)}
          trailing={<PlateBadge plate={ticket.tanker.plate} />}
        />
      }
      footer={<TicketFooter ticket={ticket} form={form} onDone={onDone} />}>
      <StaleBanner ticket={ticket} />
      {isPending ? (
        <MeasurementFields ticket={ticket} form={form} />
      ) : (
        <MeasurementSummary ticket={ticket} />
      )}
      <SectionHeader
        title={t('ticket.jobs')}
        detail={formatNumber(ticket.jobs.length)}
      />
      <TicketJobs jobs={ticket.jobs} />
      <ShareButton
        documentType="manifest"
        recordId={ticket.id}
        fileName={`manifest-${ticket.number}`}
      />
      <UnsavedInputGuard hasUnsavedInput={isPending && form.hasInput} />
    </Screen>
  );
}

export function ReviewTicketScreen({navigation, route}) {
  const {t} = useTranslation();
  const {currentData: ticket, error} = useTicketQuery(route.params.ticketId);
  return ticket ? (
    <TicketReview
      key={ticket.id}
      ticket={ticket}
      onDone={navigation.popToTop}
    />
  ) : (
    <PlaceholderScreen title={t('review.title')} error={error} />
  );
}
