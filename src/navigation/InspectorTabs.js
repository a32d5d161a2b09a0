import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ClipboardCheckIcon,
  MapIcon,
  NfcIcon,
  StoreIcon,
  UserIcon,
} from '../components/icons';
import {ProfileScreen} from '../screens/account/ProfileScreen';
import {EntitiesScreen} from '../screens/inspection/EntitiesScreen';
import {EntityMapScreen} from '../screens/inspection/EntityMapScreen';
import {EntityTagSheet} from '../screens/inspection/EntityTagSheet';
import {ReportsScreen} from '../screens/inspection/ReportsScreen';
import {RoleTabs} from './RoleTabs';

const TABS = {
  Entities: {component: EntitiesScreen, icon: StoreIcon},
  Map: {component: EntityMapScreen, icon: MapIcon},
  Reports: {component: ReportsScreen, icon: ClipboardCheckIcon},
  Profile: {component: ProfileScreen, icon: UserIcon},
};

export function InspectorTabs() {
  const {t} = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <RoleTabs
        tabs={TABS}
        scanButton={{
          label: t('nfc.scanTrapTag'),
          icon: NfcIcon,
          onPress: () => setIsScanning(true),
        }}
      />
      {isScanning && <EntityTagSheet onClose={() => setIsScanning(false)} />}
    </>
  );
}
