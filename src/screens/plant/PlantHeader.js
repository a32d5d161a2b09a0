import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from '../../components/Chip';
import {TabHeader} from '../../components/Headers';
import {WifiOffIcon} from '../../components/icons';
import {selectIsOnline} from '../../store/slices/connection';
import {selectUser} from '../../store/slices/session';

export function PlantHeader({title}) {
  const {t} = useTranslation();
  const {company} = useSelector(selectUser);
  const isOnline = useSelector(selectIsOnline);
  return (
    <TabHeader
      title={title}
      subtitle={company?.name}
      trailing={
        !isOnline && (
          <Chip tone="warning" icon={WifiOffIcon} label={t('sync.offline')} />
        )
      }
    />
  );
}
