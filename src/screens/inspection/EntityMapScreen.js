import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Headers';
import {MapPinOffIcon} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {useServices} from '../../services/useServices';
import {selectIsRegistryLoaded} from '../../store/selectors/entities';
import {EntityMap} from './EntityMap';
import {FirstSyncScreen} from './FirstSyncScreen';

export function EntityMapScreen({navigation}) {
  const {t} = useTranslation();
  const {maps} = useServices();
  const isLoaded = useSelector(selectIsRegistryLoaded);

  if (!maps.isAvailable) {
    return (
      <Screen header={<TabHeader title={t('tabs.Map')} />}>
        <EmptyState
          icon={MapPinOffIcon}
          tone="neutral"
          title={t('map.unavailableTitle')}
          message={t('map.unavailableMessage')}>
          <Button
            label={t('map.openList')}
            onPress={() => navigation.navigate('Entities')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return isLoaded ? <EntityMap /> : <FirstSyncScreen title={t('tabs.Map')} />;
}
