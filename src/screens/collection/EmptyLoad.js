import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QrCodeIcon, TruckIcon} from '../../components/icons';

/** @param {{openTicket?: import('../../api/types').Ticket}} props */
export function EmptyLoad({openTicket}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!openTicket) {
    return (
      <EmptyState
        icon={TruckIcon}
        title={t('discharge.emptyTitle')}
        message={t('discharge.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={QrCodeIcon}
      title={t('discharge.submittedTitle')}
      message={t('discharge.submittedMessage')}>
      <Button
        label={t('discharge.showTicket')}
        onPress={() => navigation.navigate('Ticket', {ticketId: openTicket.id})}
      />
    </EmptyState>
  );
}
