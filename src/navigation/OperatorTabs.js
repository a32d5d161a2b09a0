import {useTranslation} from 'react-i18next';
import {
  ReceiptTextIcon,
  ScanLineIcon,
  TicketIcon,
  TruckIcon,
  UserIcon,
} from '../components/icons';
import {ProfileScreen} from '../screens/account/ProfileScreen';
import {GateScreen} from '../screens/plant/GateScreen';
import {InvoicesScreen} from '../screens/plant/InvoicesScreen';
import {TicketsScreen} from '../screens/plant/TicketsScreen';
import {RoleTabs} from './RoleTabs';

const TABS = {
  Gate: {component: GateScreen, icon: TruckIcon},
  Tickets: {component: TicketsScreen, icon: TicketIcon},
  Invoices: {component: InvoicesScreen, icon: ReceiptTextIcon},
  Profile: {component: ProfileScreen, icon: UserIcon},
};

export function OperatorTabs({navigation}) {
  const {t} = useTranslation();
  return (
    <RoleTabs
      tabs={TABS}
      scanButton={{
        label: t('gate.scan'),
        icon: ScanLineIcon,
        onPress: () => navigation.navigate('ScanTicket'),
      }}
    />
  );
}
