import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {StackHeader} from '../../components/Headers';
import {PlaceholderScreen} from '../../components/PlaceholderScreen';
import {Screen} from '../../components/Screen';
import {ShareButton} from '../../components/ShareButton';
import {TicketStatusChip} from '../../components/TicketStatusChip';
import {selectTicket} from '../../store/selectors/tickets';
import {NOT_FOUND_ERROR} from '../../utils/errors';
import {TicketCodeCard} from './TicketCodeCard';
import {TicketTimeline} from './TicketTimeline';

export function TicketScreen({navigation, route}) {
  const {t} = useTranslation();
  const ticket = useSelector(state =>
    selectTicket(state, route.params.ticketId),
  );
  if (!ticket) {
    return (
      <PlaceholderScreen title={t('ticket.title')} error={NOT_FOUND_ERROR} />
    );
  }

  const subtitle =
    ticket.status === 'pending' ? t('ticket.showAtGate') : ticket.plant.name;
  return (
    <Screen
      isRefreshable
      header={
        <StackHeader
          title={t('ticket.title')}
          subtitle={subtitle}
          trailing={<TicketStatusChip ticket={ticket} />}
        />
      }
      footer={
        <ShareButton
          documentType="manifest"
          recordId={ticket.id}
          fileName={`manifest-${ticket.number}`}
        />
      }>
      {ticket.status === 'rejected' && (
        <Banner
          tone="danger"
          title={ticket.rejectReason}
          message={t('ticket.resubmitAdvice')}
          onPress={() => navigation.popTo('Home', {screen: 'Discharge'})}
        />
      )}
      <TicketCodeCard ticket={ticket} />
      <TicketTimeline ticket={ticket} />
    </Screen>
  );
}
