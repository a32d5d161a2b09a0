import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Litres} from '../../components/Litres';
import {PlateBadge} from '../../components/PlateBadge';
import {TicketStatusChip} from '../../components/TicketStatusChip';
import {TitleRow} from '../../components/TitleRow';
import {joinDetails} from '../../utils/format';

/** @param {{ticket: import('../../api/types').Ticket, onPress: () => void}} props */
export function TicketCard({ticket, onPress}) {
  return (
    <Card onPress={onPress}>
      <Row isSpread isWrapping>
        <PlateBadge plate={ticket.tanker.plate} />
        <TicketStatusChip ticket={ticket} hasWaitingTime />
      </Row>
      <TitleRow
        title={ticket.company.name}
        subtitle={joinDetails(ticket.number, ticket.driver.name)}
        trailing={<Litres value={ticket.measuredL ?? ticket.declaredL} />}
      />
    </Card>
  );
}
