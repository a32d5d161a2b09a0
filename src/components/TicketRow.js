import {useTranslation} from 'react-i18next';
import {useNow} from '../hooks/useNow';
import {formatLitres, formatRecentTime, joinDetails} from '../utils/format';
import {ListRow} from './ListRow';
import {TicketStatusChip} from './TicketStatusChip';

/** @param {{ticket: import('../api/types').Ticket, onPress: () => void}} props */
export function TicketRow({ticket, onPress}) {
  const {t} = useTranslation();
  const now = useNow();
  const volume =
    ticket.measuredL === null
      ? formatLitres(ticket.declaredL)
      : t('ticket.measuredVolume', {volume: formatLitres(ticket.measuredL)});
  return (
    <ListRow
      hasChevron
      title={ticket.number}
      subtitle={joinDetails(volume, formatRecentTime(ticket.createdAt, now))}
      trailing={<TicketStatusChip ticket={ticket} />}
      onPress={onPress}
    />
  );
}
