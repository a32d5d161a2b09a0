import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  ChartColumnIcon,
  ClipboardListIcon,
  FactoryIcon,
  NfcIcon,
  UserIcon,
} from '../components/icons';
import {ProfileScreen} from '../screens/account/ProfileScreen';
import {DischargeScreen} from '../screens/collection/DischargeScreen';
import {RequestsScreen} from '../screens/collection/RequestsScreen';
import {SummaryScreen} from '../screens/collection/SummaryScreen';
import {useTrapSelection} from '../screens/collection/useTrapSelection';
import {selectUnresolvedRejections} from '../store/selectors/tickets';
import {RoleTabs} from './RoleTabs';
import {useRejectionNotifications} from './useRejectionNotifications';

const TABS = {
  Requests: {component: RequestsScreen, icon: ClipboardListIcon},
  Discharge: {component: DischargeScreen, icon: FactoryIcon},
  Summary: {component: SummaryScreen, icon: ChartColumnIcon},
  Profile: {component: ProfileScreen, icon: UserIcon},
};

export function CrewTabs({navigation}) {
  const {t} = useTranslation();
  const hasRejection = useSelector(
    state => selectUnresolvedRejections(state).length > 0,
  );
  const {startScan, overlay} = useTrapSelection();
  useRejectionNotifications(navigation);
  return (
    <>
      <RoleTabs
        tabs={TABS}
        alertTabName={hasRejection ? 'Discharge' : undefined}
        scanButton={{
          label: t('nfc.scanTrapTag'),
          icon: NfcIcon,
          onPress: startScan,
        }}
      />
      {overlay}
    </>
  );
}
