import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsOnline} from '../store/slices/connection';
import {Banner} from './Banner';
import {WifiOffIcon} from './icons';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({message}) {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      tone="warning"
      icon={WifiOffIcon}
      title={t('common.connectToContinue')}
      message={message}
    />
  );
}
