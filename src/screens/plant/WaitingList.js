import {useTranslation} from 'react-i18next';
import {useTicketsQuery} from '../../api/plant';
import {EmptyState} from '../../components/EmptyState';
import {ErrorBanner} from '../../components/ErrorBanner';
import {GroupedList} from '../../components/GroupedList';
import {TruckIcon} from '../../components/icons';
import {LoadPlaceholder} from '../../components/LoadPlaceholder';
import {TicketCard} from './TicketCard';
import {usePollingOptions} from './usePollingOptions';

export function WaitingList({onTicketPress}) {
  const {t} = useTranslation();
  const {data: tickets, error} = useTicketsQuery(
    {status: 'pending'},
    usePollingOptions(),
  );
  const section = {
    key: 'waiting',
    title: t('gate.waiting'),
    detail: t('gate.oldestFirst'),
    items: tickets ?? [],
    renderItem: ticket => (
      <TicketCard ticket={ticket} onPress={() => onTicketPress(ticket)} />
    ),
  };
  return (
    <GroupedList
      sections={[section]}
      header={tickets && error && <ErrorBanner error={error} />}
      placeholder={
        tickets ? (
          <EmptyState
            icon={TruckIcon}
            title={t('gate.emptyTitle')}
            message={t('gate.emptyMessage')}
          />
        ) : (
          <LoadPlaceholder error={error} />
        )
      }
    />
  );
}
