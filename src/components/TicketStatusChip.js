import {useNow} from '../hooks/useNow';
import {isTicketStale} from '../utils/dates';
import {StatusChip} from './StatusChip';

/** @param {{ticket: import('../api/types').Ticket}} props */
export function TicketStatusChip({ticket}) {
  const now = useNow();
  return (
    <StatusChip status={isTicketStale(ticket, now) ? 'stale' : ticket.status} />
  );
}
