import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ReceiptTextIcon} from '../../components/icons';

/** Opens the ticket's invoice, or Billing when it has none. */
export function BillingButton({ticket, ...buttonProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: ticketId, invoiceId} = ticket;
  return invoiceId ? (
    <Button
      icon={ReceiptTextIcon}
      label={t('billing.viewInvoice')}
      onPress={() => navigation.navigate('Invoice', {invoiceId})}
      {...buttonProps}
    />
  ) : (
    <Button
      icon={ReceiptTextIcon}
      label={t('billing.title')}
      onPress={() => navigation.navigate('Billing', {ticketId})}
      {...buttonProps}
    />
  );
}
