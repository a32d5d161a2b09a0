import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Litres} from '../../components/Litres';
import {PlateBadge} from '../../components/PlateBadge';
import {StatusChip} from '../../components/StatusChip';
import {TitleRow} from '../../components/TitleRow';
import {useNow} from '../../hooks/useNow';
import {isTicketStale} from '../../utils/dates';
import {formatElapsedTime, joinDetails} from '../../utils/format';

function WaitingTimeChip({ticket}) {
  const {t} = useTranslation();
  const now = useNow();
  const status = isTicketStale(ticket, now) ? 'stale' : 'pending';
  return (
    <StatusChip
      status={status}
      label={joinDetails(
        t(`statuses.${status}`),
        formatElapsedTime(ticket.createdAt, now),
      )}
    />
  );
}

/** @param {{ticket: import('../../api/types').Ticket, onPress: () => void}} props */
export function TicketCard({ticket, onPress}) {
  return (
    <Card onPress={onPress}>
      <Row isSpread isWrapping>
        <PlateBadge plate={ticket.tanker.plate} />
        {ticket.status === 'pending' ? (
          <WaitingTimeChip ticket={ticket} />
        ) : (
          <StatusChip status={ticket.status} />
        )}
      </Row>
      <TitleRow
        title={ticket.company.name}
        subtitle={joinDetails(ticket.number, ticket.driver.name)}
        trailing={<Litres value={ticket.measuredL ?? ticket.declaredL} />}
      />
    </Card>
  );
}
