import {useNavigation} from '@react-navigation/native';
import {ListCard} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {TicketRow} from '../../components/TicketRow';

/** Renders nothing without tickets. */
export function TicketListSection({title, tickets}) {
  const navigation = useNavigation();
  if (tickets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {tickets.map(ticket => (
          <TicketRow
            key={ticket.id}
            ticket={ticket}
            onPress={() => navigation.navigate('Ticket', {ticketId: ticket.id})}
          />
        ))}
      </ListCard>
    </>
  );
}
