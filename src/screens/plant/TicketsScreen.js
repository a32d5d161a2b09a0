import {useTranslation} from 'react-i18next';
import {useUnfinishedTicketsQuery} from '../../api/plant';
import {EmptyState} from '../../components/EmptyState';
import {ErrorBanner} from '../../components/ErrorBanner';
import {GroupedList} from '../../components/GroupedList';
import {TicketIcon} from '../../components/icons';
import {LoadPlaceholder} from '../../components/LoadPlaceholder';
import {Screen} from '../../components/Screen';
import {formatNumber} from '../../languages/i18n';
import {PlantHeader} from './PlantHeader';
import {TicketCard} from './TicketCard';
import {usePollingOptions} from './usePollingOptions';

export function TicketsScreen({navigation}) {
  const {t} = useTranslation();
  const {data: ticketsBySection, error} = useUnfinishedTicketsQuery(
    undefined,
    usePollingOptions(),
  );
  const sections = Object.entries(ticketsBySection ?? {}).map(
    ([key, items]) => ({
      key,
      title: t(`tickets.sections.${key}`),
      detail: formatNumber(items.length),
      items,
      renderItem: ticket => (
        <TicketCard
          ticket={ticket}
          onPress={() =>
            navigation.navigate('ReviewTicket', {ticketId: ticket.id})
          }
        />
      ),
    }),
  );

  return (
    <Screen
      isScrollable={false}
      header={<PlantHeader title={t('tickets.title')} />}>
      <GroupedList
        sections={sections}
        header={ticketsBySection && error && <ErrorBanner error={error} />}
        placeholder={
          ticketsBySection ? (
            <EmptyState
              icon={TicketIcon}
              title={t('tickets.emptyTitle')}
              message={t('tickets.emptyMessage')}
            />
          ) : (
            <LoadPlaceholder error={error} />
          )
        }
      />
    </Screen>
  );
}
