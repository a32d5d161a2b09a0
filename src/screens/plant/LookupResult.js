import {useTranslation} from 'react-i18next';
import {useTicketLookupQuery} from '../../api/plant';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {SearchXIcon, TruckIcon, UserIcon} from '../../components/icons';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {LoadPlaceholder} from '../../components/LoadPlaceholder';
import {PlateBadge} from '../../components/PlateBadge';
import {TicketRow} from '../../components/TicketRow';
import {uniqueById} from '../../utils/collections';
import {formatLitres, joinDetails} from '../../utils/format';
import {usePollingOptions} from './usePollingOptions';

function TankerIdentity({tickets}) {
  const {t} = useTranslation();
  const [{tanker, company}] = tickets;
  const drivers = uniqueById(tickets.map(ticket => ticket.driver));
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={TruckIcon} tone="primary" />}
        title={company.name}
        subtitle={t('common.capacity', {
          capacity: formatLitres(tanker.capacityL),
        })}
        trailing={<PlateBadge plate={tanker.plate} />}
      />
      <ListRow
        leading={<IconTile icon={UserIcon} />}
        overline={t('roles.driver')}
        title={joinDetails(...drivers.map(driver => driver.name))}
      />
    </ListCard>
  );
}

/** The tanker that a plate, ticket number or tag identifies, with its tickets. */
export function LookupResult({lookup, onTicketPress, onClear}) {
  const {t} = useTranslation();
  const {currentData: tickets, error} = useTicketLookupQuery(
    lookup,
    usePollingOptions(),
  );
  const clearButton = (
    <Button variant="text" label={t('gate.showAllWaiting')} onPress={onClear} />
  );
  const section = {
    key: 'tickets',
    title: t('gate.tankerTickets'),
    isGrouped: true,
    items: tickets ?? [],
    renderItem: ticket => (
      <TicketRow ticket={ticket} onPress={() => onTicketPress(ticket)} />
    ),
  };
  const noMatch = (
    <EmptyState
      icon={SearchXIcon}
      tone="warning"
      title={t('gate.noMatchTitle')}
      message={t('gate.noMatchMessage')}>
      {clearButton}
    </EmptyState>
  );
  return (
    <GroupedList
      sections={[section]}
      header={tickets?.length > 0 && <TankerIdentity tickets={tickets} />}
      ListFooterComponent={clearButton}
      placeholder={
        tickets ? noMatch : <LoadPlaceholder error={error} isCompact />
      }
    />
  );
}
