import {useTranslation} from 'react-i18next';
import {useNow} from '../hooks/useNow';
import {isTicketStale} from '../utils/dates';
import {formatElapsedTime, joinDetails} from '../utils/format';
import {StatusChip} from './StatusChip';

/** @param {{ticket: import('../api/types').Ticket, hasWaitingTime?: boolean}} props */
export function TicketStatusChip({ticket, hasWaitingTime}) {
  const {t} = useTranslation();
  const now = useNow();
  const status = isTicketStale(ticket, now) ? 'stale' : ticket.status;
  const statusTime =
    ticket.dischargedAt ?? ticket.reviewedAt ?? ticket.createdAt;
  const waitingTime = hasWaitingTime && formatElapsedTime(statusTime, now);
  return (
    <StatusChip
      status={status}
      label={joinDetails(t(`statuses.${status}`), waitingTime)}
    />
  );
}
