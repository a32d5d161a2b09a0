import {useNow} from '../hooks/useNow';
import {formatLitres, formatRecentTime, joinDetails} from '../utils/format';
import {ListRow} from './ListRow';
import {TicketStatusChip} from './TicketStatusChip';

/** @param {{ticket: import('../api/types').Ticket, onPress: () => void}} props */
export function TicketRow({ticket, onPress}) {
  const now = useNow();
  return (
    <ListRow
      hasChevron
      title={ticket.number}
      subtitle={joinDetails(
        formatLitres(ticket.declaredL),
        formatRecentTime(ticket.createdAt, now),
      )}
      trailing={<TicketStatusChip ticket={ticket} />}
      onPress={onPress}
    />
  );
}
