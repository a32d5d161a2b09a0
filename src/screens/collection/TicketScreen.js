import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DetailList} from '../../components/DetailList';
import {StackHeader} from '../../components/Headers';
import {PlaceholderScreen} from '../../components/PlaceholderScreen';
import {Screen} from '../../components/Screen';
import {ShareButton} from '../../components/ShareButton';
import {TicketStatusChip} from '../../components/TicketStatusChip';
import {selectTicket} from '../../store/selectors/tickets';
import {NOT_FOUND_ERROR} from '../../utils/errors';
import {listTicketDetails, TicketCodeCard} from './TicketCodeCard';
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

  const isRejected = ticket.status === 'rejected';
  const subtitle =
    ticket.status === 'pending' ? t('ticket.showAtGate') : ticket.plant.name;
  const shareButton = (
    <ShareButton
      documentType="manifest"
      recordId={ticket.id}
      fileName={`manifest-${ticket.number}`}
    />
  );
  const dischargeButton = (
    <Button
      label={t('ticket.openDischarge')}
      onPress={() => navigation.popTo('Home', {screen: 'Discharge'})}
    />
  );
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
      footer={isRejected ? dischargeButton : shareButton}>
      {isRejected ? (
        <>
          <Banner
            tone="danger"
            title={t('discharge.rejectedTitle', {number: ticket.number})}
            message={`${ticket.rejectReason}\n${t('ticket.resubmitAdvice')}`}
          />
          <DetailList rows={listTicketDetails(ticket)} />
        </>
      ) : (
        <TicketCodeCard ticket={ticket} />
      )}
      <TicketTimeline ticket={ticket} />
      {isRejected && shareButton}
    </Screen>
  );
}
